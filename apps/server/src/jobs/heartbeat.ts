import type { Pool } from 'pg';
import type { Log } from '../log';

const BEAT_MS = 15_000;
const GIVEN_UP_AFTER = '1 minute';

/**
 * Says that this runner is alive, and frees the jobs of those that have gone quiet. The queue
 * itself would leave a killed server's jobs, and all that wait behind them, for four hours.
 */
async function beat(pool: Pool, runnerId: string) {
  await pool.query(
    `insert into job_runners values ($1, now()) on conflict (id) do update set seen_at = now()`,
    [runnerId],
  );
  await pool.query(`delete from job_runners where seen_at < now() - $1::interval`, [
    GIVEN_UP_AFTER,
  ]);
  await pool.query(
    `select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
     from graphile_worker.jobs
     where locked_at < now() - $1::interval and locked_by not in (select id from job_runners)`,
    [GIVEN_UP_AFTER],
  );
}

/** Returns how to stop. */
export function startHeartbeat(pool: Pool, log: Log, runnerId: string) {
  const beatOnce = () =>
    void beat(pool, runnerId).catch((err: unknown) => log.warn({ err }, 'heartbeat missed'));
  beatOnce();
  const timer = setInterval(beatOnce, BEAT_MS).unref();
  return () => clearInterval(timer);
}
