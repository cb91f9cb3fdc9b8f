import type { Row } from '@mileage/core/records/tables';
import { type Database, Q } from '@nozbe/watermelondb';
import { toRow } from './columns';
import type { LocalValues } from './local-values';
import type { RawTables } from './raw-tables';
import { type SqlDriver, toSqlValue } from './sql-driver';
import type { Queued, Reader } from './store';

const IS_LIVE = Q.where('deletedAt', null);
const NO_LIMIT = -1;

export function createReader(
  database: Database,
  driver: SqlDriver,
  tables: RawTables,
  values: LocalValues,
): Reader {
  const listWithDeleted: Reader['list'] = async (table, ...clauses) =>
    (await tables.select(table, ...clauses)).map((raw) => toRow(table, raw));

  return {
    async find(table, id) {
      const row = (await tables.byId(table, [id])).get(id)?.row;
      return row?.deletedAt === null ? (row as Row<typeof table>) : null;
    },
    list: (table, ...clauses) => listWithDeleted(table, IS_LIVE, ...clauses),
    listWithDeleted,
    count: (table, ...clauses) =>
      database
        .get(table)
        .query(IS_LIVE, ...clauses)
        .fetchCount(),
    // Only a query can stand in a subquery, so nothing is written this way.
    sql: (_tables, sql, params = []) =>
      driver.all(`select * from (${sql}\n)`, params.map(toSqlValue)),
    async local({ key, schema, fallback }) {
      const value = await values.get(key);
      if (value === undefined) return fallback;
      const stored = schema.safeParse(value);
      return stored.success ? stored.data : fallback;
    },
    async queued({ name, schema }, limit = NO_LIMIT) {
      const entries = await driver.all<Queued<string>>(
        'select id, item from queue_items where queue = ? order by id limit ?',
        [name, limit],
      );
      return entries.map(({ id, item }) => ({ id, item: schema.parse(JSON.parse(item)) }));
    },
  };
}
