import { sql } from 'drizzle-orm';
import type { Database } from '../db/database';

/** A job that has used up its attempts stays for a month, for the operator to see and retry. */
export const forgetFailedJobs = (db: Database) =>
  db.execute(sql`
    select graphile_worker.complete_jobs(array_agg(id)) from graphile_worker.jobs
    where attempts >= max_attempts and run_at < now() - interval '30 days'`);

/**
 * Fetching a job locks the row of every queue, and each owner who scans a receipt leaves one.
 * The library's own cleanup takes no lock, and so could strand a job that is just being added.
 */
export const forgetIdleQueues = (db: Database) =>
  db.transaction((tx) =>
    tx.execute(sql`
      set local lock_timeout = '1s';
      lock graphile_worker._private_job_queues in share row exclusive mode;
      delete from graphile_worker._private_job_queues as queue
      where locked_at is null
        and not exists (select from graphile_worker._private_jobs where job_queue_id = queue.id)`),
  );
