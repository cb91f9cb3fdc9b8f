import { noop } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import type { SqlDriver, SqlValue } from './sql-driver';

const KEPT_STATEMENTS = 100;

export interface Statement {
  all: (params: SqlValue[]) => Promise<unknown[]>;
  run: (params: SqlValue[]) => Promise<unknown>;
  finalize: () => Promise<void>;
}

/** What a SQLite binding must offer. */
interface Connection {
  exec: (sql: string) => Promise<unknown>;
  prepare: (sql: string) => Promise<Statement>;
  close: () => Promise<unknown>;
}

/** Keeps the latest statements, since most take longer to prepare than to run. */
export function preparedDriver({ exec, prepare, close }: Connection): SqlDriver {
  const kept = new LRUCache<string, Statement>({ max: KEPT_STATEMENTS });

  // Finalizing repeats the statement's last error, which its caller has had already.
  const dropOldest = () => kept.pop()?.finalize().catch(noop);

  async function statementOf(sql: string) {
    const known = kept.get(sql);
    if (known) return known;
    if (kept.size === KEPT_STATEMENTS) await dropOldest();
    const statement = await prepare(sql);
    kept.set(sql, statement);
    return statement;
  }

  return {
    all: async (sql, params = []) => (await (await statementOf(sql)).all(params)) as never[],
    async run(sql, params) {
      await (params ? (await statementOf(sql)).run(params) : exec(sql));
    },
    async close() {
      while (kept.size > 0) await dropOldest();
      await close();
    },
  };
}
