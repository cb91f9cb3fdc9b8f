import type { Database } from './database';

interface Executable<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

/** For a query whose best plan depends on a table's size. PostgreSQL then plans it each time. */
export const UNNAMED = '';

/** For a query that every sync runs, which takes longer to build and to plan than to answer. */
export function builtOnce<Result>(
  name: string,
  build: (db: Database) => { prepare(name: string): Executable<Result> },
) {
  const bySession = new WeakMap<object, Executable<Result>>();
  return (db: Database, values: Record<string, unknown>) => {
    const query = bySession.get(db._.session) ?? build(db).prepare(name);
    bySession.set(db._.session, query);
    return query.execute(values);
  };
}
