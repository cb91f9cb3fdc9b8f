import type { LedgerEntry } from '../../books/ledger';
import type { Transaction } from '../../records/transaction';

/** What the year's records read of a transaction. */
export type Entry = LedgerEntry &
  Pick<
    Transaction,
    | 'id'
    | 'date'
    | 'paymentId'
    | 'merchant'
    | 'descriptor'
    | 'note'
    | 'otherTaxCents'
    | 'original'
    | 'accountId'
    | 'vehicleId'
    | 'receiptId'
  >;

export const payeeOf = (entry: Entry) => entry.merchant ?? entry.descriptor ?? '';

/** Short enough to read off a page, and the start of the id that the CSV gives in full. */
export const referenceOf = (entry: Entry) => entry.id.slice(0, 8);
