import type { Database } from '@mileage/server/db/database';
import { sql } from 'drizzle-orm';

interface StandInState<Value> {
  get(key: string): Promise<Value | undefined>;
  set(key: string, value: Value): Promise<void>;
  delete(key: string): Promise<void>;
  all(): Promise<Value[]>;
}

/** A vendor remembers its customers when our server restarts, so its stand-in must too. */
export const createStandInTable = (db: Database) =>
  db.execute(sql`
    select pg_advisory_xact_lock(hashtext('stand_ins'));
    create schema if not exists stand_ins;
    create table if not exists stand_ins.state (
      vendor text, key text, value jsonb not null, primary key (vendor, key)
    )`);

/** One stand-in's JSON values, in a schema of the dev database that the product never sees. */
export function standInState<Value>(db: () => Database, vendor: string): StandInState<Value> {
  async function select(condition = sql`true`) {
    const { rows } = await db().execute<{ value: Value }>(
      sql`select value from stand_ins.state where vendor = ${vendor} and ${condition} order by key`,
    );
    return rows.map(({ value }) => value);
  }

  return {
    all: () => select(),
    get: async (key) => (await select(sql`key = ${key}`))[0],
    async delete(key) {
      await db().execute(
        sql`delete from stand_ins.state where vendor = ${vendor} and key = ${key}`,
      );
    },
    async set(key, value) {
      await db().execute(sql`
        insert into stand_ins.state values (${vendor}, ${key}, ${JSON.stringify(value)})
        on conflict (vendor, key) do update set value = excluded.value`);
    },
  };
}
