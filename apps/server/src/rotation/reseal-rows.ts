import { sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import type { Database } from '../db/database';
import { KEY_ID_BYTES, type Keyring } from '../keyring';

/** Half a megabyte of a table, so that no owner waits long for a row. */
const PAGES_AT_ONCE = 64;

type SealedColumn = { table: string; column: string; pages: number };

/** Asks the database, so that no feature has to list its own. Only sealed values are `bytea`. */
async function sealedColumns(db: Database) {
  const { rows } = await db.execute<SealedColumn>(sql`
    select relname as table, attname as column,
      (pg_relation_size(attrelid) / current_setting('block_size')::int)::int as pages
    from pg_attribute join pg_class on pg_class.oid = attrelid
    where relnamespace = 'public'::regnamespace and relkind = 'r' and atttypid = 'bytea'::regtype`);
  return rows;
}

async function resealColumn(db: Database, keyring: Keyring, { pages, ...names }: SealedColumn) {
  const [table, column] = [sql.identifier(names.table), sql.identifier(names.column)];
  const isOld = sql`substr(${column}, 1, ${KEY_ID_BYTES}) = any(${sql.param(keyring.otherKeyIds)})`;
  const found = await db.$count(sql`${table}`, isOld);
  if (found === 0) return 0;

  for (const page of range(0, pages, PAGES_AT_ONCE)) {
    await db.transaction(async (tx) => {
      // Waiting for a row that a request holds could deadlock, so it is left for the next pass.
      const { rows } = await tx.execute<{ ctid: string; sealed: Buffer }>(sql`
        select ctid, ${column} as sealed from ${table}
        where ctid >= ${`(${page},0)`} and ctid < ${`(${page + PAGES_AT_ONCE},0)`} and ${isOld}
        for no key update skip locked`);
      const places = sql.param(rows.map(({ ctid }) => ctid));
      const values = sql.param(rows.map(({ sealed }) => keyring.reseal(sealed)));
      await tx.execute(sql`
        update ${table} set ${column} = resealed.value
        from unnest(${places}::tid[], ${values}::bytea[]) as resealed (place, value)
        where ${table}.ctid = resealed.place`);
    });
  }
  return found;
}

/** Returns how many values it found under an old key. */
export async function resealRows(db: Database, keyring: Keyring) {
  let found = 0;
  for (const column of await sealedColumns(db)) found += await resealColumn(db, keyring, column);
  return found;
}

/** The same for waiting jobs. The queue's public view leaves their payloads out. */
export const resealJobs = (db: Database, keyring: Keyring) =>
  db.transaction(async (tx) => {
    const { rows } = await tx.execute<{ id: string; key: string; value: string }>(sql`
      select job.id, field.key, field.value
      from graphile_worker._private_jobs as job, json_each_text(job.payload) as field
      where field.key like 'sealed%' and field.value is not null
      for update of job`);
    const old = rows.filter(({ value }) => keyring.isUnderOtherKey(Buffer.from(value, 'base64')));
    for (const { id, key, value } of old) {
      const field = { [key]: keyring.reseal(Buffer.from(value, 'base64')).toString('base64') };
      await tx.execute(sql`
        update graphile_worker._private_jobs
        set payload = (payload::jsonb || ${JSON.stringify(field)}::jsonb)::json where id = ${id}`);
    }
    return old.length;
  });
