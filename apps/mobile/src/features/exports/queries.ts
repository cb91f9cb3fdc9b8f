import { yearPeriod } from '@mileage/core/day';
import type { Progress } from '@mileage/core/export/progress';
import type { ReportHead } from '@mileage/core/export/report';
import type { Entry } from '@mileage/core/export/year/entry';
import type { YearBooks } from '@mileage/core/export/year/year-records';
import { Q } from '@nozbe/watermelondb';
import type { Reader } from '../../db/store';
import { getMileageSummary } from '../mileage-year/queries';

// Rows cross from SQLite ten times faster as JSON than one by one. One statement reads the whole
// year, so that a sync in the meantime can't move an entry into or out of what was already read.
const ENTRIES_BY_DAY = `
  select json_group_array(json_array(
    id, date, amountCents, categoryKey, isBusiness, json(splits), status, source, merchant,
    descriptor, note, gstCents, qstCents, otherTaxCents, json(original), accountId, vehicleId, receiptId
  )) as entries
  from transactions
  where businessId = ? and deletedAt is null and date between ? and ?
  group by date order by date`;

const toEntry = (values: unknown[]) =>
  ({
    id: values[0],
    date: values[1],
    amountCents: values[2],
    categoryKey: values[3],
    isBusiness: values[4] === 1,
    splits: values[5],
    status: values[6],
    source: values[7],
    merchant: values[8],
    descriptor: values[9],
    note: values[10],
    gstCents: values[11],
    qstCents: values[12],
    otherTaxCents: values[13],
    original: values[14],
    accountId: values[15],
    vehicleId: values[16],
    receiptId: values[17],
    deletedAt: null,
  }) satisfies Record<keyof Entry, unknown> as Entry;

async function listEntries(reader: Reader, { business, year }: ReportHead, progress: Progress) {
  const { from, to } = yearPeriod(year);
  const days = await reader.sql<{ entries: string }>(['transactions'], ENTRIES_BY_DAY, [
    business.id,
    from,
    to,
  ]);
  const entries: Entry[] = [];
  for (const [index, day] of days.entries()) {
    for (const values of JSON.parse(day.entries) as unknown[][]) entries.push(toEntry(values));
    await progress((index + 1) / days.length);
  }
  return entries;
}

export async function getYearBooks(
  reader: Reader,
  head: ReportHead,
  progress: Progress,
): Promise<YearBooks> {
  const accounts = await reader.listWithDeleted(
    'accounts',
    Q.where('businessId', head.business.id),
  );
  return {
    ...head,
    accountNames: new Map(accounts.map(({ id, name }) => [id, name])),
    mileage: await getMileageSummary(reader, head.business, head.year),
    entries: await listEntries(reader, head, progress),
  };
}
