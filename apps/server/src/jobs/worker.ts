import { Logger, parseCronItems, run, runOnce, type Runner, type Task } from 'graphile-worker';
import type { Pool } from 'pg';
import type { Log } from '../log';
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

export function createWorker(
  pool: Pool,
  log: Log,
  handlers: JobHandler[],
  periodicJobs: PeriodicJob[],
): Worker {
  const toTask =
    ({ name, run }: JobHandler, failures?: unknown[]): Task =>
    async (payload, { job }) => {
      try {
        await run(payload, { isLast: job.attempts >= job.max_attempts });
      } catch (err) {
        log.error({ err, job: name, jobId: job.id, attempt: job.attempts }, 'job failed');
        failures?.push(err);
        // The queue stores this message, and the original one may quote an owner's data.
        throw new Error('See the log.', { cause: err });
      }
    };

  const runnerOptions = (failures?: unknown[]) => ({
    pgPool: pool,
    noHandleSignals: true,
    logger: new Logger(() => (level: string, message) => {
      if (level === 'error' || level === 'warning') log.warn(message);
    }),
    taskList: Object.fromEntries(
      [...handlers, ...periodicJobs].map((handler) => [handler.name, toTask(handler, failures)]),
    ),
  });

  let runner: Runner | undefined;

  return {
    async start() {
      const schedule = periodicJobs.map(({ name, cron }) => ({
        task: name,
        match: cron,
        options: { jobKey: name },
      }));
      runner = await run({
        ...runnerOptions(),
        concurrency: CONCURRENCY,
        parsedCronItems: parseCronItems(schedule),
      });
    },

    async stop() {
      await runner?.stop();
    },

    async runDue(aheadMs = 0) {
      await pool.query(
        `select graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
         from graphile_worker.jobs
         where run_at between now() and now() + $1 * interval '1 millisecond'`,
        [aheadMs],
      );
      const failures: unknown[] = [];
      await runOnce(runnerOptions(failures));
      return failures;
    },

    async runPeriodic() {
      for (const job of periodicJobs) await job.run();
    },
  };
}
