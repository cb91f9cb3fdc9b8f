import type { Period } from '@mileage/core/day';
import type { Id } from '@mileage/core/id';
import { noProgress } from '@mileage/core/progress';
import type { Fields } from '@mileage/core/records/apply-change';
import type { Row } from '@mileage/core/records/tables';
import { type Column, COLUMNS } from './columns';
import type { Reader } from './store';

const BY_DAY = {
  transactions: 'transactions indexed by transactions_by_date where date between ? and ?',
  trips: 'trips indexed by trips_by_day where day between ? and ?',
};
type DatedTable = keyof typeof BY_DAY;

/** Each field to read: in every row, or only where some SQL holds. Elsewhere it has its default. */
type Wanted<Field extends PropertyKey> = Record<Field, true | string>;

function jsonValue({ name, kind }: Column) {
  if (kind === 'boolean') return `json(iif("${name}", 'true', 'false'))`;
  return kind === 'json' ? `json("${name}")` : `"${name}"`;
}

function fillAll(rows: Fields[], name: string, json: string) {
  const values = JSON.parse(json) as unknown[];
  let at = 0;
  for (const row of rows) row[name] = values[at++];
}

function fillSome(rows: Fields[], name: string, json: string) {
  const values = new Map(JSON.parse(json) as [unknown, unknown][]);
  if (values.size === 0) return;
  for (const row of rows) if (values.has(row.id)) row[name] = values.get(row.id);
}

function planFor(column: Column, where: true | string) {
  const { name, field } = column;
  const value = jsonValue(column);
  return where === true
    ? { name, sql: `json_group_array(${value})`, blank: null, fill: fillAll }
    : {
        name,
        sql: `json_group_array(json_array(id, ${value})) filter (where ${where})`,
        blank: field.parse(undefined),
        fill: fillSome,
      };
}

/**
 * Makes a function that reads a business's live rows of a period, oldest first, without holding up
 * the screen. They cross from SQLite as a JSON array for each field, ten times faster than one by
 * one, and in one statement, so that a sync can't move a row into or out of what was already read.
 */
export function bulkReader<Table extends DatedTable, Field extends keyof Row<Table>>(
  table: Table,
  wanted: Wanted<Field>,
) {
  const plans = COLUMNS[table].flatMap((column) =>
    column.name in wanted ? planFor(column, wanted[column.name as Field]) : [],
  );
  const blankRow = Object.fromEntries([
    ['id', null],
    ...plans.map(({ name, blank }) => [name, blank] as const),
  ]);
  const query = `select json_group_array(id) as id, ${plans.map(({ sql, name }) => `${sql} as "${name}"`).join()}
    from ${BY_DAY[table]} and businessId = ? and deletedAt is null`;

  return async (reader: Reader, businessId: Id, { from, to }: Period, progress = noProgress) => {
    const [arrays = {}] = await reader.sql<Record<string, string>>([table], query, [
      from,
      to,
      businessId,
    ]);
    const rows = (JSON.parse(arrays.id ?? '[]') as Id[]).map((id): Fields => ({ ...blankRow, id }));
    for (const [index, { name, fill }] of plans.entries()) {
      fill(rows, name, arrays[name] ?? '[]');
      await progress((index + 1) / plans.length);
    }
    return rows as Pick<Row<Table>, Field | 'id'>[];
  };
}
