export type SqlValue = string | number | null;

/** One connection to one SQLite file. The store never has two calls in flight on it. */
export interface SqlDriver {
  all<Result>(sql: string, params?: SqlValue[]): Promise<Result[]>;
  run(sql: string, params?: SqlValue[]): Promise<void>;
  close(): Promise<void>;
}

/** SQLite has no booleans. */
export const toSqlValue = (value: SqlValue | boolean): SqlValue =>
  typeof value === 'boolean' ? Number(value) : value;

export async function atomically<Result>(driver: SqlDriver, work: () => Promise<Result>) {
  await driver.run('begin immediate');
  try {
    const result = await work();
    await driver.run('commit');
    return result;
  } catch (error) {
    // After a full disk SQLite has rolled back by itself, and its complaint would hide the cause.
    await driver.run('rollback').catch(() => undefined);
    throw error;
  }
}
