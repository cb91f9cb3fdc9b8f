import { COUNTRIES } from '../country';
import type { Day } from '../day';
import { derivedId, type Id } from '../id';
import { negate, sumCents, ZERO } from '../money';
import type { Business } from '../records/business';
import { type Change, create } from '../records/changes';
import type { Receipt } from '../records/receipt';
import type { Transaction } from '../records/transaction';
import type { Reading } from './reading';

/** The reading and the owner's own typing share this id, so a receipt never makes two entries. */
export const receiptEntryId = (receiptId: Id) => derivedId('transactions', 'receipt', receiptId);

/** Elsewhere than in Québec, a business isn't registered for QST, so it is like any provincial tax. */
export function printedTaxes({ gstCents, qstCents, otherTaxCents }: Reading, { region }: Business) {
  return region && region !== 'QC'
    ? { gstCents, qstCents: ZERO, otherTaxCents: sumCents([qstCents, otherTaxCents]) }
    : { gstCents, qstCents, otherTaxCents };
}

/** The fields of a transaction that a reading has something to say about. */
export function readFields(reading: Reading, business: Business): Partial<Transaction> {
  const { merchant, totalCents, date, category, currency } = reading;
  return {
    ...(merchant && { merchant }),
    ...(date && { date }),
    ...(category && { categoryKey: category }),
    ...(totalCents && {
      amountCents: reading.isRefund ? totalCents : negate(totalCents),
      // Another country's taxes can't be recovered here, so they are just part of the price.
      ...(currency === COUNTRIES[business.country].currency
        ? printedTaxes(reading, business)
        : { original: { amountCents: totalCents, currency } }),
    }),
  };
}

/**
 * Puts a scanned receipt in the review queue, with no amount if it couldn't be read. It does
 * nothing once the owner has saved the entry, so a late reading overwrites nothing.
 */
export const pendingEntryFor = (receipt: Receipt, business: Business, scannedOn: Day): Change =>
  create('transactions', {
    date: scannedOn,
    amountCents: ZERO,
    ...(receipt.extracted && readFields(receipt.extracted, business)),
    id: receiptEntryId(receipt.id),
    businessId: receipt.businessId,
    receiptId: receipt.id,
    status: 'pending',
    source: 'receipt',
  });
