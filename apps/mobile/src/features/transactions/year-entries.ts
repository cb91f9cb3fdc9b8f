import { yearPeriod } from '@mileage/core/day';
import type { Entry } from '@mileage/core/export/year/entry';
import type { Id } from '@mileage/core/id';
import type { Progress } from '@mileage/core/progress';
import { bulkReader } from '../../db/read-in-bulk';
import type { Reader } from '../../db/store';

const readEntries = bulkReader('transactions', {
  date: true,
  amountCents: true,
  categoryKey: true,
  status: true,
  merchant: true,
  accountId: true,
  deletedAt: 'false',
  isBusiness: 'not isBusiness',
  gstCents: 'gstCents > 0',
  qstCents: 'qstCents > 0',
  otherTaxCents: 'otherTaxCents > 0',
  splits: 'splits is not null',
  note: 'note is not null',
  original: 'original is not null',
  vehicleId: 'vehicleId is not null',
  receiptId: 'receiptId is not null',
  paymentId: 'paymentId is not null',
  // The records show it only for these.
  descriptor: 'merchant is null or paymentId is not null',
});

/** Oldest first. */
export const listYearEntries = (
  reader: Reader,
  businessId: Id,
  year: number,
  progress: Progress,
): Promise<Entry[]> => readEntries(reader, businessId, yearPeriod(year), progress);
