import type { LedgerEntry } from '../../books/ledger';
import type { Id } from '../../id';
import { magnitude, plainAmount } from '../../money';
import type { Receipt } from '../../records/receipt';
import type { Transaction } from '../../records/transaction';
import { slug } from '../report';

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

export type ReceiptFormats = ReadonlyMap<Id, Receipt['format']>;

/** The name of an entry's receipt in the year's archive: `2026-03-14_Home-Depot_45.20_1a2b3c4d.jpg`. */
export function receiptFileName(entry: Entry, formats: ReceiptFormats) {
  const extension = entry.receiptId && formats.get(entry.receiptId);
  if (!extension) return null;
  const parts = [
    entry.date,
    slug(payeeOf(entry)),
    plainAmount(magnitude(entry.amountCents)),
    referenceOf(entry),
  ];
  return `${parts.filter(Boolean).join('_')}.${extension}`;
}
