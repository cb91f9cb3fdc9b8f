import { type Column, encode, IS_UNSYNCED } from './columns';
import { matchDerived } from './derived';
import { type Layout, versionOf } from './layout';
import { atomically, type SqlDriver } from './sql-driver';

/** A later version of the app wrote this store. It is left untouched for that version. */
export class StoreTooNew extends Error {
  override readonly name = 'StoreTooNew';
}

const AFFINITY = { string: 'text', json: 'text', number: 'numeric', boolean: 'integer' };

const PHONE_ONLY_TABLES = [
  'create table local_storage (key text primary key, value text not null)',
  'create table queue_items (id integer primary key autoincrement, queue text not null, item text not null, unique (queue, id))',
];

const definition = ({ name, kind }: Column) => `"${name}" ${AFFINITY[kind]}`;

async function presentColumns(driver: SqlDriver) {
  const tables = await driver.all<{ name: string; columns: string }>(
    `select name, (select group_concat(name) from pragma_table_info(tbl_name)) as columns
     from sqlite_master where type = 'table'`,
  );
  return new Map(tables.map(({ name, columns }) => [name, columns.split(',')]));
}

async function extendTable(
  driver: SqlDriver,
  table: string,
  columns: Column[],
  present?: string[],
) {
  if (!present) {
    return driver.run(
      `create table "${table}" (id text primary key not null, _status text not null,
       _changed text not null, _refusal text, _version integer, ${columns.map(definition).join(', ')})`,
    );
  }
  for (const column of columns) {
    if (present.includes(column.name)) continue;
    await driver.run(`alter table "${table}" add ${definition(column)}`);
    const fallback = encode(column, column.field.parse(undefined));
    if (fallback !== null)
      await driver.run(`update "${table}" set "${column.name}" = ?`, [fallback]);
  }
}

async function matchIndexes(driver: SqlDriver, { tables, indexes }: Layout) {
  const forSync = Object.keys(tables).map((table) => [
    `${table}_unsynced`,
    `"${table}" (_refusal) where ${IS_UNSYNCED}`,
  ]);
  // Spelled as SQLite stores it, so that the two compare.
  const missing = new Set(
    [...forSync, ...Object.entries(indexes)].map(([name, on]) => `CREATE INDEX ${name} on ${on}`),
  );
  const present = await driver.all<{ name: string; sql: string }>(
    `select name, sql from sqlite_master where type = 'index' and sql is not null`,
  );
  for (const { name, sql } of present) {
    if (!missing.delete(sql)) await driver.run(`drop index "${name}"`);
  }
  for (const sql of missing) await driver.run(sql);
}

/** Brings the file up to `layout`, wholly or not at all. It never drops a table or a column. */
export const migrate = (driver: SqlDriver, layout: Layout) =>
  atomically(driver, async () => {
    const [header] = await driver.all<{ user_version: number }>('pragma user_version');
    const found = header?.user_version ?? 0;
    const wanted = versionOf(layout);
    if (found > wanted) throw new StoreTooNew(`The store is at version ${found}, not ${wanted}`);

    const steps = found === 0 ? PHONE_ONLY_TABLES : layout.migrations.slice(found - 1).flat();
    for (const step of steps) await driver.run(step);
    const present = await presentColumns(driver);
    for (const [table, columns] of Object.entries(layout.tables)) {
      await extendTable(driver, table, columns, present.get(table));
    }
    await matchIndexes(driver, layout);
    await matchDerived(driver, layout.derived ?? []);
    if (found < wanted) await driver.run(`pragma user_version = ${wanted}`);
  });
