import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { Pool } from 'pg';
import { reasonFor, SetupProblem } from '../setup-problem';

/** Brings our tables and the job queue's up to date. Servers that start together take turns. */
export async function migrateDatabase(pool: Pool, migrationsFolder: string) {
  const client = await pool.connect().catch((cause: unknown) => {
    throw new SetupProblem(`Can't use the database at DATABASE_URL (${reasonFor(cause)}).`, {
      cause,
    });
  });
  try {
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(drizzle(client), { migrationsFolder });
    await runMigrations({ pgPool: pool });
  } finally {
    // Closing the connection frees the lock, whatever state a failure left it in.
    client.release(true);
  }
}
