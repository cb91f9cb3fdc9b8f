import { isEqual, pick } from 'es-toolkit';
import { update } from '../records/changes';
import type { Transaction } from '../records/transaction';
import { categoryKind } from '../tax/categories';
import type { EntryFields } from './entry-form';
import { directionOf } from './ledger';
import { type Sharing, sharingOf } from './sharing';

const bookingOf = (entry: EntryFields) => pick(entry, ['categoryKey', 'isBusiness', 'splits']);

/** A refund goes with what it refunds. Other money that moved the other way is something else. */
const isSameDealing = ({ amountCents, categoryKey, isBusiness }: Transaction, other: Transaction) =>
  directionOf(amountCents) === directionOf(other.amountCents) ||
  (isBusiness && categoryKey !== null && categoryKind(categoryKey) !== 'outside');

/** Those of a merchant's other entries that were booked just as this one was. */
export const bookedAlike = (entry: Transaction, others: readonly Transaction[]) =>
  others.filter(
    (other) =>
      other.id !== entry.id &&
      !other.paymentId &&
      isSameDealing(entry, other) &&
      isEqual(bookingOf(other), bookingOf(entry)),
  );

type TypedSharing = { [Name in keyof Sharing]: Sharing[Name] | null };

/** Parts in dollars suit only one amount, so they are never passed on. */
export function isRebooked(opened: Transaction, values: TypedSharing) {
  const before = sharingOf(opened);
  const isChanged = (['categoryKey', 'use', 'businessPercent'] as const).some(
    (name) => values[name] !== before[name],
  );
  return opened.status === 'confirmed' && isChanged && !values.parts?.length;
}

/** Gives entries the category and business share of one that was just edited. */
export const bookLike = (edited: EntryFields, entries: readonly Transaction[]) =>
  entries.map(({ id }) => update('transactions', id, bookingOf(edited)));
