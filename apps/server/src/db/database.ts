import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool, type PoolClient } from 'pg';
import type { Log } from '../log';

/** The database, or a transaction in it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;
/** For code that is only right inside a transaction. */
export type DatabaseTransaction = Parameters<Parameters<Database['transaction']>[0]>[0];

const MAX_CONNECTIONS = 16;
const CONNECT_TIMEOUT_MS = 15_000;

const databaseOn = (client: Pool | PoolClient): Database =>
  drizzle(client, { casing: 'snake_case' });

/**
 * Drizzle's own transactions never return a connection that drops at `begin`. A few restarts of
 * PostgreSQL would leave the pool empty for good.
 */
function transactionsOn(pool: Pool): Database['transaction'] {
  const databases = new WeakMap<PoolClient, Database>();
  return async (work, config) => {
    const client = await pool.connect();
    const db = databases.get(client) ?? databaseOn(client);
    databases.set(client, db);
    return db.transaction(work, config).finally(() => client.release());
  };
}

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
  return { db: Object.assign(databaseOn(pool), { transaction: transactionsOn(pool) }), pool };
}
