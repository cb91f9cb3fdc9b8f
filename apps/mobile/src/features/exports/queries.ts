import { postingsOf } from '@mileage/core/books/ledger';
import { yearOf, yearPeriod } from '@mileage/core/day';
import type { ReportHead } from '@mileage/core/export/report';
import type { Entry, ReceiptFormats } from '@mileage/core/export/year/entry';
import type { YearBooks } from '@mileage/core/export/year/year-records';
import type { Id } from '@mileage/core/id';
import type { Business } from '@mileage/core/records/business';
import type { Receipt } from '@mileage/core/records/receipt';
import { Q } from '@nozbe/watermelondb';
import type { Reader } from '../../db/store';
import { listBankChanges } from '../banks/queries';
import { getMileageSummary } from '../mileage-year/queries';
import { entryTotals, pendingCount } from '../transactions/queries';

async function getReceiptFormats(reader: Reader, businessId: Id): Promise<ReceiptFormats> {
  const formats = await reader.sql<{ format: Receipt['format']; ids: string }>(
    ['receipts'],
    `select format, group_concat(id) as ids from receipts
     where businessId = ? and deletedAt is null group by format`,
    [businessId],
  );
  return new Map(formats.flatMap(({ format, ids }) => ids.split(',').map((id) => [id, format])));
}

/** Also those of another year that the bank would move into this one. */
const listChangedByBank = async (reader: Reader, { business, year }: ReportHead) =>
  (await listBankChanges(reader, business.id)).filter(
    ({ entry, change }) =>
      postingsOf(entry, business).length > 0 &&
      [entry, change].some(({ date }) => yearOf(date) === year),
  );

export async function getYearBooks(
  reader: Reader,
  head: ReportHead,
  entries: Entry[],
): Promise<YearBooks> {
  const accounts = await reader.listWithDeleted(
    'accounts',
    Q.where('businessId', head.business.id),
  );
  return {
    ...head,
    accountNames: new Map(accounts.map(({ id, name }) => [id, name])),
    receiptFormats: await getReceiptFormats(reader, head.business.id),
    changedByBank: await listChangedByBank(reader, head),
    mileage: await getMileageSummary(reader, head.business, head.year),
    entries,
  };
}

export async function getYearPreview(reader: Reader, business: Business, year: number) {
  const period = yearPeriod(year);
  return {
    pendingCount: await pendingCount(reader, business.id, period),
    ...(await entryTotals(reader, business, period)),
  };
}
