import { isEqual, pick } from 'es-toolkit';
import { update } from '../records/changes';
import type { Transaction } from '../records/transaction';
import type { EntryFields } from './entry-form';

const bookingOf = (entry: EntryFields) => pick(entry, ['categoryKey', 'isBusiness', 'splits']);

/** Those of a merchant's other entries that were booked just as this one was. */
export const bookedAlike = (entry: Transaction, others: readonly Transaction[]) =>
  others.filter(
    (other) =>
      other.id !== entry.id && !other.paymentId && isEqual(bookingOf(other), bookingOf(entry)),
  );

/** Gives entries the category and business share of one that was just edited. */
export const bookLike = (edited: EntryFields, entries: readonly Transaction[]) =>
  entries.map(({ id }) => update('transactions', id, bookingOf(edited)));
