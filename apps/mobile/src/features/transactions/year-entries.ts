import { yearPeriod } from '@mileage/core/day';
import type { Entry } from '@mileage/core/export/year/entry';
import type { Id } from '@mileage/core/id';
import { ZERO } from '@mileage/core/money';
import type { Progress } from '@mileage/core/progress';
import { type BulkRead, jsonRow, readInBulk } from '../../db/read-in-bulk';
import type { Reader } from '../../db/store';

type PlainEntry = [
  Entry['id'],
  Entry['amountCents'],
  Entry['categoryKey'],
  Entry['status'],
  Entry['merchant'],
  Entry['accountId'],
  Entry['receiptId'],
];

/** Most entries use few of their fields. Those travel as a short array, which halves the time. */
const PACKED_ENTRIES: BulkRead<PlainEntry | Entry, Entry> = {
  table: 'transactions',
  pack: `iif(
    isBusiness and merchant is not null and gstCents + qstCents + otherTaxCents = 0
      and coalesce(splits, note, original, vehicleId, paymentId) is null,
    json_array(id, amountCents, categoryKey, status, merchant, accountId, receiptId),
    ${jsonRow('transactions')})`,
  unpack: (packed, date) =>
    Array.isArray(packed)
      ? {
          id: packed[0],
          amountCents: packed[1],
          categoryKey: packed[2],
          status: packed[3],
          merchant: packed[4],
          accountId: packed[5],
          receiptId: packed[6],
          date,
          isBusiness: true,
          gstCents: ZERO,
          qstCents: ZERO,
          otherTaxCents: ZERO,
          splits: null,
          note: null,
          original: null,
          vehicleId: null,
          paymentId: null,
          descriptor: null,
          deletedAt: null,
        }
      : packed,
};

/** Oldest first. */
export const listYearEntries = (reader: Reader, businessId: Id, year: number, progress: Progress) =>
  readInBulk(reader, PACKED_ENTRIES, businessId, yearPeriod(year), progress);
