import { type EntryFilter, filterParams } from '@mileage/core/books/filter';
import type { Id } from '@mileage/core/id';

/** Opens the entries behind a figure, with a way back to it. */
export const entriesHref = (filter: EntryFilter) => ({
  pathname: '/entries',
  params: filterParams(filter),
});

export const entryHref = (id: Id) => `/transaction/${id}`;
