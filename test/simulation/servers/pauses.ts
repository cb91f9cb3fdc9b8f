import { noop } from 'es-toolkit';
import type { Pool } from 'pg';

/** Where a server can be held, each named for the statement that has just run. */
export const MOMENTS = {
  'reading the counter': /^select .* from "revision_counters"/,
  beginning: /^begin/,
  locking: /insert into "revision_counters"/,
  writing: /insert into "records"/,
  committing: /^commit/,
};
export type Moment = keyof typeof MOMENTS;

/** Holds back the result of one statement. The product's own pool runs it, unchanged. */
export function createPauses(pool: Pool, onPause: () => void) {
  let awaited: RegExp | undefined;
  let release: (dropsConnection: boolean) => void = noop;

  async function hold(query, args) {
    awaited = undefined;
    const result = await query(...args);
    const dropsConnection = await new Promise((resolve) => {
      release = resolve;
      onPause();
    });
    if (!dropsConnection) return result;
    const untilClosed = () => query('select').catch(noop);
    return query('select pg_terminate_backend(pg_backend_pid())').finally(untilClosed);
  }

  const watched = new WeakSet();
  function watch(connection) {
    if (watched.has(connection)) return;
    watched.add(connection);
    const query = connection.query.bind(connection);
    connection.query = (...args) =>
      awaited?.test(args[0].text) ? hold(query, args) : query(...args);
  }
  watch(pool);
  pool.on('acquire', watch);

  return {
    pauseAfter: (moment: Moment | null) => void (awaited = MOMENTS[moment]),
    resume: () => release(false),
    dropConnection: () => release(true),
  };
}
