import { sql } from 'drizzle-orm';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { createTestDatabase } from '../../../../test/support/database';
import { connectDatabase } from './database';

test('a connection that drops as a transaction begins keeps no place in the pool', async () => {
  const { url, drop } = await createTestDatabase();
  onTestFinished(drop);
  const { db, pool } = connectDatabase(url, pino({ enabled: false }));
  pool.once('acquire', (client) => {
    client.query('select pg_terminate_backend(pg_backend_pid())').catch(() => undefined);
  });
  const ask = () => db.transaction((tx) => tx.execute(sql`select 1`));

  await expect(ask()).rejects.toThrow();
  await ask();
  expect(pool.totalCount).toBe(pool.idleCount);
  await pool.end();
});
