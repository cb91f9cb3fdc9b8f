import type { EntryFilter } from '@mileage/core/books/filter';
import type { Id } from '@mileage/core/id';
import { isUndefined, mapValues, omitBy } from 'es-toolkit';

/** Opens the entries behind a figure, with a way back to it. */
export const entriesHref = (filter: EntryFilter) => ({
  pathname: '/entries',
  params: mapValues(omitBy(filter, isUndefined), String),
});

export const entryHref = (id: Id) => `/transaction/${id}`;
