import type { Id } from '@mileage/core/id';
import type { TableName } from '@mileage/core/records/tables';
import type { Database, Q } from '@nozbe/watermelondb';
import { type Held, IS_REFUSED, type Raw, type SyncStanding, toRow } from './columns';
import type { SqlDriver } from './sql-driver';
import { upsert } from './upsert';

/** Picks the rows in which each of these columns holds one of its ids. */
type Match = Record<string, Id[]>;

/** Rows with their sync marks, unvalidated. Only the store itself and sync work at this level. */
export interface RawTables {
  select(table: TableName, ...clauses: Q.Clause[]): Promise<Raw[]>;
  byId(table: TableName, ids: Id[]): Promise<Map<Id, Held>>;
  put(table: TableName, records: Held[]): Promise<void>;
  destroy(table: TableName, match: Match): Promise<void>;
  /** Marks are no part of a record, so subscribers aren't told. */
  mark(table: TableName, marks: Partial<SyncStanding>, match?: Match): Promise<void>;
  markRefused: RawTables['mark'];
}

const conditions = (match: Match) =>
  Object.keys(match).map((column) => `"${column}" in (select value from json_each(?))`);
const where = (match: Match, always = 'true') => [always, ...conditions(match)].join(' and ');
const paramsOf = (match: Match) => Object.values(match).map((ids) => JSON.stringify(ids));

// No Model is ever made: WatermelonDB would keep each in memory for good, and one whose write had
// failed would go on showing the unsaved values.
export function createRawTables(
  database: Database,
  driver: SqlDriver,
  onChange: (table: TableName) => void,
): RawTables {
  const select: RawTables['select'] = (table, ...clauses) =>
    database.get(table).query(clauses).unsafeFetchRaw() as Promise<Raw[]>;

  const marker =
    (always?: string): RawTables['mark'] =>
    (table, marks, match = {}) => {
      const assignments = Object.keys(marks).map((name) => `${name} = ?`);
      const sql = `update "${table}" set ${assignments.join()} where ${where(match, always)}`;
      return driver.run(sql, [...Object.values(marks), ...paramsOf(match)]);
    };

  return {
    select,
    async byId(table, ids) {
      // With `in`, SQLite would sort the ids first.
      const sql = `select held.* from json_each(?) wanted cross join "${table}" held on held.id = wanted.value`;
      const raws = await driver.all<Raw>(sql, [JSON.stringify(ids)]);
      return new Map(raws.map((raw) => [raw.id, { row: toRow(table, raw), standing: raw }]));
    },
    async put(table, records) {
      if (records.length === 0) return;
      await upsert(driver, table, records);
      onChange(table);
    },
    async destroy(table, match) {
      await driver.run(`delete from "${table}" where ${where(match)}`, paramsOf(match));
      onChange(table);
    },
    mark: marker(),
    markRefused: marker(IS_REFUSED),
  };
}
