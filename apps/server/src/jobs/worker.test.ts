import { sql } from 'drizzle-orm';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { createTestDatabase } from '../../../../test/support/database';
import { connectDatabase } from '../db/database';
import { migrateDatabase } from '../db/migrate';
import { createLog } from '../log';
import { defineJob, enqueue, handleJob } from './job';
import { createWorker } from './worker';

const HOUR = 3_600_000;
const logged = [];
const log = createLog('info', { write: (line) => logged.push(line) });
const database = await createTestDatabase();
const { db, pool } = connectDatabase(database.url, log);
await migrateDatabase(pool, 'apps/server/migrations');

const count = defineJob({ name: 'count', payload: z.object({ n: z.int() }), maxAttempts: 2 });
const handle = vi.fn();
const sweep = { name: 'sweep', cron: '0 0 1 1 *', run: vi.fn() };
const worker = createWorker(pool, log, [handleJob(count, handle)], [sweep]);
const handled = () => handle.mock.calls.map(([{ n }]) => n);

beforeEach(() => void handle.mockReset());
afterAll(async () => {
  await pool.end();
  await database.drop();
});

test('a job exists only if its transaction commits', async () => {
  await db.transaction((tx) => enqueue(tx, count, { n: 1 }));
  const undone = db.transaction(async (tx) => {
    await enqueue(tx, count, { n: 2 });
    tx.rollback();
  });
  await expect(undone).rejects.toThrow();
  await worker.runDue();
  expect(handled()).toEqual([1]);
});

test('a delayed job waits, and a newer one with its key replaces it', async () => {
  for (const n of [1, 2]) await enqueue(db, count, { n }, { key: 'a', delayMs: 2 * HOUR });
  await worker.runDue(HOUR);
  expect(handled()).toEqual([]);
  await worker.runDue(2 * HOUR);
  expect(handled()).toEqual([2]);
});

test('a failed job is tried again, and what it threw is kept out of the queue and the log', async () => {
  const failure = new Error('No mailbox for marked@example.test');
  handle.mockRejectedValue(failure);
  await enqueue(db, count, { n: 1 });

  expect(await worker.runDue()).toEqual([failure]);
  await worker.runDue(HOUR);
  await worker.runDue(HOUR);

  expect(handle.mock.calls.map(([, { isLast }]) => isLast)).toEqual([false, true]);
  const { rows } = await db.execute(sql`select last_error from graphile_worker.jobs`);
  expect(rows).toEqual([{ last_error: 'See the log.' }]);
  expect(logged.join()).toContain('job failed');
  expect(logged.join()).not.toContain('marked');
});

test('periodic jobs can be run at once', async () => {
  await worker.runPeriodic();
  expect(sweep.run).toHaveBeenCalledOnce();
});

test('jobs in one queue all run, in order', async () => {
  for (const n of [1, 2, 3]) await enqueue(db, count, { n }, { queue: 'owner' });
  await worker.runDue();
  expect(handled()).toEqual([1, 2, 3]);
});

test('a killed server’s job is taken up with its queue, and a slow server’s is left to it', async () => {
  for (const [n, queue] of [
    [1, 'killed'],
    [2, 'killed'],
    [3, 'slow'],
  ]) {
    await enqueue(db, count, { n }, { queue });
  }
  await db.execute(sql`
    update graphile_worker._private_job_queues
    set locked_by = queue_name, locked_at = now() - interval '2 minutes'
    where queue_name in ('killed', 'slow');
    update graphile_worker._private_jobs set locked_by = held.locked_by, locked_at = held.locked_at
    from graphile_worker._private_job_queues as held
    where held.id = job_queue_id and payload->>'n' <> '2';
    insert into job_runners values ('killed', now() - interval '2 minutes'), ('slow', now())`);

  await worker.start();
  await vi.waitFor(() => expect(handled()).toEqual([1, 2]), { timeout: 20_000 });
  await worker.stop();

  expect(handled()).toEqual([1, 2]);
});
