import type { Day, Period } from '@mileage/core/day';
import { inBatches, noProgress } from '@mileage/core/progress';
import type { Id } from '@mileage/core/id';
import type { Row } from '@mileage/core/records/tables';
import { type Column, COLUMNS } from './columns';
import type { Reader } from './store';

const DAYS_PER_BATCH = 14;

const DAY_COLUMNS = { transactions: 'date', trips: 'day' };
type DatedTable = keyof typeof DAY_COLUMNS;

function jsonValue({ name, kind }: Column) {
  if (kind === 'boolean') return `json(iif("${name}", 'true', 'false'))`;
  return kind === 'json' ? `json("${name}")` : `"${name}"`;
}

/** SQL for a row as a JSON object, in which the `unwanted` fields are null. */
export function jsonRow<Table extends DatedTable>(table: Table, ...unwanted: (keyof Row<Table>)[]) {
  const fields = COLUMNS[table].map((column) => {
    const isWanted = unwanted.every((name) => name !== column.name);
    return `'${column.name}', ${isWanted ? jsonValue(column) : 'null'}`;
  });
  return `json_object('id', id, ${fields.join()})`;
}

export interface BulkRead<Packed, Result> {
  table: DatedTable;
  /** SQL for one row as JSON. */
  pack: string;
  unpack: (packed: Packed, day: Day) => Result;
}

/**
 * A business's live rows of a period, oldest first, read without holding up the screen. They cross
 * from SQLite as a line of JSON a day, ten times faster than one by one, and in one statement, so that a sync in
 * the meantime can't move a row into or out of what was already read.
 */
export async function readInBulk<Packed, Result>(
  reader: Reader,
  { table, pack, unpack }: BulkRead<Packed, Result>,
  businessId: Id,
  { from, to }: Period,
  progress = noProgress,
) {
  const column = DAY_COLUMNS[table];
  const [found] = await reader.sql<{ lines: string | null }>(
    [table],
    `select group_concat(line, char(10)) as lines from (
       select '["' || ${column} || '",[' || group_concat(${pack}) || ']]' as line from ${table}
       where businessId = ? and deletedAt is null and ${column} between ? and ?
       group by ${column} order by ${column})`,
    [businessId, from, to],
  );
  const lines = found?.lines?.split('\n') ?? [];
  const rows: Result[] = [];
  await inBatches(lines, DAYS_PER_BATCH, progress, (batch) => {
    for (const [day, ofDay] of JSON.parse(`[${batch.join()}]`) as [Day, Packed[]][])
      for (const packed of ofDay) rows.push(unpack(packed, day));
  });
  return rows;
}
