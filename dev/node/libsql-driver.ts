import { zipObject } from 'es-toolkit';
import Database from 'libsql';
import type { SqlDriver, SqlValue } from '../../apps/mobile/src/db/sql-driver';

/** The phone's SQL driver for Node: tests, the simulation and benchmarks. */
export function libsqlDriver(path = ':memory:'): SqlDriver {
  const database = new Database(path);
  database.exec('pragma journal_mode = wal');

  // A bulk write repeats one long statement, which takes longer to prepare than to run.
  let last: { sql: string; statement: Database.Statement } | undefined;
  function prepareWrite(sql: string) {
    if (last?.sql !== sql) last = { sql, statement: database.prepare(sql) };
    return last.statement;
  }

  // Rows come as arrays, as they do from expo-sqlite. libsql is slow to name each value itself.
  function read(sql: string, params: SqlValue[]) {
    const statement = database.prepare(sql).raw();
    const names = statement.columns().map(({ name }) => name);
    return statement.all(params).map((values) => zipObject(names, values as SqlValue[]) as never);
  }

  const whileOpen = <Result>(work: () => Result) =>
    new Promise<Result>((resolve) => {
      // libsql would abort the process.
      if (!database.open) throw new Error('The database is closed');
      resolve(work());
    });

  return {
    all: (sql, params = []) => whileOpen(() => read(sql, params)),
    run: (sql, params) =>
      whileOpen(() => void (params ? prepareWrite(sql).run(params) : database.exec(sql))),
    close: () => whileOpen(() => void database.close()),
  };
}
