import type { Id } from '@mileage/core/id';
import type { TableName } from '@mileage/core/records/tables';
import { type Database, Q } from '@nozbe/watermelondb';
import type { Raw } from './columns';
import type { SqlDriver, SqlValue } from './sql-driver';

/** Rows with their sync marks, unvalidated. Only the store itself and sync work at this level. */
export interface RawTables {
  select(table: TableName, ...clauses: Q.Clause[]): Promise<Raw[]>;
  byId(table: TableName, ids: Id[]): Promise<Map<Id, Raw>>;
  put(table: TableName, raws: Raw[]): Promise<void>;
  /** Runs a statement that changes `table`. */
  run(table: TableName, sql: string, params?: SqlValue[]): Promise<void>;
  /** Sets sync marks, which no screen shows, so nobody is told. */
  mark(table: TableName, assignmentsAndCondition: string, params?: SqlValue[]): Promise<void>;
}

// No Model is ever made: WatermelonDB would keep each in memory for good, and one whose write had
// failed would go on showing the unsaved values.
export function createRawTables(
  database: Database,
  driver: SqlDriver,
  onChange: (table: TableName) => void,
): RawTables {
  const select: RawTables['select'] = (table, ...clauses) =>
    database.get(table).query(clauses).unsafeFetchRaw() as Promise<Raw[]>;

  return {
    select,
    async byId(table, ids) {
      const sql = `select * from "${table}" where id in (select value from json_each(?))`;
      const raws = await select(table, Q.unsafeSqlQuery(sql, [JSON.stringify(ids)]));
      return new Map(raws.map((raw) => [raw.id, raw]));
    },
    async put(table, raws) {
      if (raws.length === 0) return;
      await database.adapter.batch(raws.map((raw) => ['update', table, raw]));
      onChange(table);
    },
    async run(table, sql, params) {
      await driver.run(sql, params);
      onChange(table);
    },
    mark: (table, rest, params) => driver.run(`update "${table}" set ${rest}`, params),
  };
}
