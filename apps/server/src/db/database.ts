import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool } from 'pg';
import type { Log } from '../log';

/** The database, or a transaction in it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;
/** For code that is only right inside a transaction. */
export type DatabaseTransaction = Parameters<Parameters<Database['transaction']>[0]>[0];

const MAX_CONNECTIONS = 16;
const CONNECT_TIMEOUT_MS = 15_000;

export function connectDatabase(databaseUrl: string, log: Log): { db: Database; pool: Pool } {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTIONS,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  // Without both listeners a dropped connection, idle or in use, would end the process.
  const noteDrop = (err: Error) => log.info({ err }, 'database connection lost');
  pool.on('error', noteDrop);
  pool.on('connect', (client) => client.on('error', noteDrop));
  return { db: drizzle(pool, { casing: 'snake_case' }), pool };
}
