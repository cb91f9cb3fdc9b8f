import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  Logger,
  parseCronItems,
  run,
  runOnce,
  type Runner,
  type Task,
  type WorkerEvents,
} from 'graphile-worker';
import type { Pool } from 'pg';
import type { Log } from '../log';
import { startHeartbeat } from './heartbeat';
import type { JobHandler, PeriodicJob } from './job';

const CONCURRENCY = 6;

export interface Worker {
  /** Runs jobs as they fall due, until stopped. */
  start(): Promise<void>;
  /** Waits for the jobs that are running. */
  stop(): Promise<void>;
  /** Runs what is due now or within `aheadMs`, and returns what the jobs that failed threw. */
  runDue(aheadMs?: number): Promise<unknown[]>;
  /** Runs every periodic job once, whatever the time. */
  runPeriodic(): Promise<void>;
}

/** What one pass over the queue ran. */
interface Pass {
  jobIds: string[];
  failures: unknown[];
}

export function createWorker(
  pool: Pool,
  log: Log,
  handlers: JobHandler[],
  periodicJobs: PeriodicJob[],
): Worker {
  const runnerOptions = (pass?: Pass) => ({
    pgPool: pool,
    noHandleSignals: true,
    logger: new Logger(() => (level: string, message) => {
      if (level === 'error' || level === 'warning') log.warn(message);
    }),
    taskList: Object.fromEntries(
      [...handlers, ...periodicJobs].map((handler) => [handler.name, toTask(handler, log, pass)]),
    ),
  });

  let runner: Runner | undefined;
  let stopHeartbeat: (() => void) | undefined;

  return {
    async start() {
      const schedule = periodicJobs.map(({ name, cron }) => ({
        task: name,
        match: cron,
        options: { jobKey: name },
      }));
      const events: WorkerEvents = new EventEmitter();
      events.once('pool:create', ({ workerPool }) => {
        stopHeartbeat = startHeartbeat(pool, log, workerPool.id);
      });
      runner = await run({
        ...runnerOptions(),
        events,
        concurrency: CONCURRENCY,
        parsedCronItems: parseCronItems(schedule),
      });
      // The runner quits if it can't record a job's result. Left unhandled, this error ends the
      // process, which is better than a server that looks healthy and sends no mail.
      void runner.promise.then(() => {
        if (!runner) return;
        runner = undefined;
        throw new Error('The job runner has quit.');
      });
    },

    async stop() {
      const stopping = runner?.stop();
      runner = undefined;
      await stopping?.finally(stopHeartbeat);
    },

    async runDue(aheadMs = 0) {
      await bringForward(pool, aheadMs);
      const failures: unknown[] = [];
      for (;;) {
        const jobIds: string[] = [];
        await runOnce(runnerOptions({ jobIds, failures }));
        if (jobIds.length === 0) return failures;
        await untilReleased(pool, jobIds);
      }
    },

    async runPeriodic() {
      for (const job of periodicJobs) await job.run();
    },
  };
}

const toTask =
  (handler: JobHandler, log: Log, pass?: Pass): Task =>
  async (payload, { job }) => {
    pass?.jobIds.push(job.id);
    try {
      await handler.run(payload, { isLast: job.attempts >= job.max_attempts });
    } catch (err) {
      log.error({ err, job: handler.name, jobId: job.id, attempt: job.attempts }, 'job failed');
      pass?.failures.push(err);
      // The queue stores this message, and the original one may quote an owner's data.
      throw new Error('See the log.', { cause: err });
    }
  };

const bringForward = (pool: Pool, aheadMs: number) =>
  pool.query(
    `select graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
     from graphile_worker.jobs
     where run_at between now() and now() + $1 * interval '1 millisecond'`,
    [aheadMs],
  );

/** `runOnce` doesn't wait for a result to be recorded, and until then the job holds its queue. */
async function untilReleased(pool: Pool, jobIds: string[]) {
  const held = 'select from graphile_worker.jobs where id = any($1) and locked_at is not null';
  while ((await pool.query(held, [jobIds])).rowCount) await sleep(5);
}
