import type { Fields } from '@mileage/core/records/apply-change';
import type { TableName } from '@mileage/core/records/tables';
import { chunk, memoize, partition } from 'es-toolkit';
import { COLUMNS, encode, type Held, STANDING_COLUMNS } from './columns';
import type { SqlDriver } from './sql-driver';

/** A call to SQLite crosses a thread, which costs far more than a row does. */
const ROWS_PER_INSERT = 250;

/** Every column but the id, with how to read it from a record. */
const cellsOf = memoize((table: TableName) => [
  ...STANDING_COLUMNS.map(({ name, kind }) => ({
    name,
    kind,
    read: ({ standing }: Held) => standing[name],
  })),
  ...COLUMNS[table].map(({ name, kind }) => ({
    name,
    kind,
    read: ({ row }: Held) => (row as Fields)[name],
  })),
]);

const assignmentsOf = memoize((table: TableName) =>
  cellsOf(table)
    .map(({ name }) => `"${name}" = excluded."${name}"`)
    .join(),
);

/** Inserts the records, or replaces those with their ids. */
export async function upsert(driver: SqlDriver, table: TableName, records: Held[]) {
  const [first] = records;
  if (!first) return;
  // Binding a value costs more than storing it, so one that all the records share is bound once.
  const [shared, varying] = partition(cellsOf(table), ({ read }) => {
    const value = read(first);
    return records.every((record) => read(record) === value);
  });
  const columns = [...shared, { name: 'id' }, ...varying].map(({ name }) => name).join('","');
  const sharedParams = shared.map((cell) => encode(cell, cell.read(first)));
  const placeholders = `(?${',?'.repeat(varying.length)})`;

  for (const group of chunk(records, ROWS_PER_INSERT)) {
    const params = [...sharedParams];
    for (const record of group) {
      params.push(record.row.id);
      for (const cell of varying) params.push(encode(cell, cell.read(record)));
    }
    await driver.run(
      `insert into "${table}" ("${columns}")
       select ${'?, '.repeat(shared.length)} * from (values ${group.map(() => placeholders).join()})
       where true on conflict (id) do update set ${assignmentsOf(table)}`,
      params,
    );
  }
}
