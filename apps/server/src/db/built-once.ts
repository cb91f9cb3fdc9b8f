import type { Database } from './database';

interface Executable<Result> {
  execute(values: Record<string, unknown>): Promise<Result>;
}

/**
 * For a query that every sync runs, which takes Drizzle longer to build than PostgreSQL to answer.
 * It has no name, so that PostgreSQL keeps no plan from when the table was small.
 */
export function builtOnce<Result>(
  build: (db: Database) => { prepare(name: string): Executable<Result> },
) {
  const bySession = new WeakMap<object, Executable<Result>>();
  return (db: Database, values: Record<string, unknown>) => {
    const query = bySession.get(db._.session) ?? build(db).prepare('');
    bySession.set(db._.session, query);
    return query.execute(values);
  };
}
