import { sql } from 'drizzle-orm';
import type { z } from 'zod';
import type { Database } from '../db/database';

/** Background work. It runs at least once, so it must be safe to repeat. */
interface Job<Payload extends z.ZodType> {
  name: string;
  /** Stored as plain JSON: pass ids. Anything else goes through `sealText`, into a field named `sealed…`. */
  payload: Payload;
  /** Retries back off from seconds to hours. The default, 25, lasts about four days. */
  maxAttempts?: number;
  /** Lower runs first. The default is 0. */
  priority?: number;
}

export const defineJob = <Payload extends z.ZodType>(job: Job<Payload>) => job;

export interface Attempt {
  isLast: boolean;
}

export interface JobHandler {
  name: string;
  run: (payload: unknown, attempt: Attempt) => Promise<unknown>;
}

export const handleJob = <Payload extends z.ZodType>(
  { name, payload: schema }: Job<Payload>,
  handle: (payload: z.output<Payload>, attempt: Attempt) => Promise<unknown>,
): JobHandler => ({ name, run: (payload, attempt) => handle(schema.parse(payload), attempt) });

/** Runs on one of the servers at each time that `cron` names, in UTC. */
export interface PeriodicJob {
  name: string;
  cron: string;
  run: () => Promise<unknown>;
}

interface EnqueueOptions {
  /** Replaces a waiting job of the same kind and key. */
  key?: string;
  /** Jobs in one queue run one at a time. */
  queue?: string;
  delayMs?: number;
}

/** Inside a transaction, the job exists only if the transaction commits. */
export async function enqueue<Payload extends z.ZodType>(
  db: Database,
  job: Job<Payload>,
  payload: z.input<Payload>,
  { key, queue, delayMs = 0 }: EnqueueOptions = {},
) {
  await db.execute(sql`
    select graphile_worker.add_job(
      ${job.name},
      ${JSON.stringify(payload)}::json,
      queue_name => ${queue ?? null},
      run_at => now() + ${delayMs} * interval '1 millisecond',
      max_attempts => ${job.maxAttempts ?? null},
      job_key => ${key === undefined ? null : `${job.name}:${key}`},
      priority => ${job.priority ?? null}
    )`);
}

/** How many of a queue's jobs have yet to run. */
export const countWaiting = (db: Database, queue: string) =>
  db.$count(sql`graphile_worker.jobs`, sql`queue_name = ${queue} and attempts < max_attempts`);
