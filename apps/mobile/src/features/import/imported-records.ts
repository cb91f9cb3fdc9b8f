import { idsBehindPayout } from '@mileage/core/categorize/payout';
import type { Instant } from '@mileage/core/day';
import type { Id } from '@mileage/core/id';
import type { ImportedRecord } from '@mileage/core/import/undo';
import { POSTING_DAYS } from '@mileage/core/matching/compare';
import { joinsAmong } from '@mileage/core/matching/joined';
import type { Cents } from '@mileage/core/money';
import type { FileImport } from '@mileage/core/records/file-import';
import { Q } from '@nozbe/watermelondb';
import { differenceBy } from 'es-toolkit';
import sql, { type Sql } from 'sql-template-tag';
import type { SqlValue } from '../../db/sql-driver';
import type { Reader } from '../../db/store';
import { markedLike } from '../review/match-queries';
import { oneOf } from '../transactions/filter-sql';
import { selectEntries } from '../transactions/queries';

const IS_IMPORTED = sql`deletedAt is null and importId is not null`;

async function importedRecords(
  reader: Reader,
  trips: Sql,
  entries: Sql,
): Promise<ImportedRecord[]> {
  const query = sql`select 'trips' as "table", id, otherImportIds, null as categoryKey from trips
    where ${IS_IMPORTED} and ${trips}
    union all select 'transactions', id, otherImportIds, categoryKey from transactions
    where ${entries}`;
  type Row = Omit<ImportedRecord, 'otherImportIds'> & { otherImportIds: string | null };
  const rows = await reader.sql<Row>(
    ['trips', 'transactions'],
    query.sql,
    query.values as SqlValue[],
  );
  return rows.map((row) => ({
    ...row,
    otherImportIds: JSON.parse(row.otherImportIds ?? '[]') as Id[],
  }));
}

/**
 * The known records to mark as listed in a file. Those that an import added, with the trips' parking
 * and tolls, may pass to it. Any other with a new line's amount could be taken for its original.
 */
export const toMarkAsListed = (reader: Reader, ids: Id[], newAmounts: Cents[]) =>
  importedRecords(
    reader,
    sql`id ${oneOf(ids)}`,
    sql`(id ${oneOf(ids)} and (${IS_IMPORTED} or amountCents ${oneOf(newAmounts)}))
      or (tripId ${oneOf(ids)} and source = 'manual' and ${IS_IMPORTED})`,
  );

/**
 * What an import added, but for what now stands for a bank line too: a log's toll joined with one,
 * or a synced line's twin.
 */
export function addedBy(reader: Reader, { id, businessId }: Pick<FileImport, 'id' | 'businessId'>) {
  const isOwn = sql`businessId = ${businessId} and importId = ${id}`;
  return importedRecords(
    reader,
    isOwn,
    sql`${isOwn} and ${IS_IMPORTED}
      and (source = 'import' or descriptor is null) and bankTxnId is null`,
  );
}

/** Other files' rows that were merged, as duplicates, into the entries taken back at that instant. */
export async function mergedIntoTakenBack(reader: Reader, businessId: Id, at: Instant) {
  const copies = await selectEntries(
    reader,
    sql`select * from transactions as copy
      where businessId = ${businessId} and deletedAt >= 0 and importId is not null and exists (
        select 1 from transactions
        where businessId = copy.businessId and deletedAt = ${at} and amountCents = copy.amountCents
          and date between date(copy.date, ${`-${POSTING_DAYS} days`})
            and date(copy.date, ${`${POSTING_DAYS} days`})
          and instr(otherImportIds, copy.importId))`,
  );
  const joined = joinsAmong(await markedLike(reader, businessId, copies));
  return differenceBy(copies, [...joined.keys()], ({ id }) => id);
}

/** The gross sales and fees that the owner booked behind any payouts among these records. */
export function behindPayouts(reader: Reader, records: readonly ImportedRecord[]) {
  const ids = records.flatMap(({ id, categoryKey }) =>
    categoryKey === 'transfer' ? idsBehindPayout(id) : [],
  );
  return reader.list('transactions', Q.where('id', Q.oneOf(ids)));
}
