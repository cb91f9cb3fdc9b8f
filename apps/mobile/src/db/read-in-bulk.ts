import type { Day, Period } from '@mileage/core/day';
import type { Progress } from '@mileage/core/progress';
import type { Id } from '@mileage/core/id';
import type { Row } from '@mileage/core/records/tables';
import { type Column, COLUMNS } from './columns';
import type { Reader } from './store';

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
 * from SQLite as JSON, ten times faster than one by one, and in one statement, so that a sync in
 * the meantime can't move a row into or out of what was already read.
 */
export async function readInBulk<Packed, Result>(
  reader: Reader,
  { table, pack, unpack }: BulkRead<Packed, Result>,
  businessId: Id,
  { from, to }: Period,
  progress?: Progress,
) {
  const column = DAY_COLUMNS[table];
  const days = await reader.sql<{ day: Day; json: string }>(
    [table],
    `select ${column} as day, '[' || group_concat(${pack}) || ']' as json from ${table}
     where businessId = ? and deletedAt is null and ${column} between ? and ?
     group by ${column} order by ${column}`,
    [businessId, from, to],
  );
  const rows: Result[] = [];
  for (const [index, { day, json }] of days.entries()) {
    for (const packed of JSON.parse(json) as Packed[]) rows.push(unpack(packed, day));
    await progress?.((index + 1) / days.length);
  }
  return rows;
}
