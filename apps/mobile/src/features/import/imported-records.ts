import { idsBehindPayout } from '@mileage/core/categorize/payout';
import type { Id } from '@mileage/core/id';
import type { ImportedRecord } from '@mileage/core/import/undo';
import type { FileImport } from '@mileage/core/records/file-import';
import { Q } from '@nozbe/watermelondb';
import sql, { type Sql } from 'sql-template-tag';
import type { SqlValue } from '../../db/sql-driver';
import type { Reader } from '../../db/store';
import { oneOf } from '../transactions/filter-sql';

async function importedRecords(
  reader: Reader,
  trips: Sql,
  entries: Sql,
): Promise<ImportedRecord[]> {
  const query = sql`select 'trips' as "table", id, otherImportIds, null as categoryKey from trips
    where deletedAt is null and importId is not null and ${trips}
    union all select 'transactions', id, otherImportIds, categoryKey from transactions
    where deletedAt is null and importId is not null and (${entries})`;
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

/** Those of these records that an import added, with the trips' parking and tolls. */
export const importedAmong = (reader: Reader, ids: Id[]) =>
  importedRecords(
    reader,
    sql`id ${oneOf(ids)}`,
    sql`id ${oneOf(ids)} or (tripId ${oneOf(ids)} and source = 'manual')`,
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
    sql`${isOwn} and (source = 'import' or descriptor is null) and bankTxnId is null`,
  );
}

/** The gross sales and fees that the owner booked behind any payouts among these records. */
export function behindPayouts(reader: Reader, records: readonly ImportedRecord[]) {
  const ids = records.flatMap(({ id, categoryKey }) =>
    categoryKey === 'transfer' ? idsBehindPayout(id) : [],
  );
  return reader.list('transactions', Q.where('id', Q.oneOf(ids)));
}
