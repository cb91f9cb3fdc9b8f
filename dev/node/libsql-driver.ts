import { once, zipObject } from 'es-toolkit';
import Database from 'libsql';
import { preparedDriver, type Statement } from '../../apps/mobile/src/db/prepared-driver';
import type { SqlValue } from '../../apps/mobile/src/db/sql-driver';

// Rows come as arrays, as they do from expo-sqlite. libsql is slow to name each value itself.
function rowsOf(statement: Database.Statement, params: SqlValue[]) {
  const names = once(() => statement.columns().map(({ name }) => name));
  const rows = statement.raw().all(params) as SqlValue[][];
  return rows.map((values) => zipObject(names(), values));
}

/** The phone's SQL driver for Node: tests, the simulation and benchmarks. */
export function libsqlDriver(path = ':memory:') {
  const database = new Database(path);
  database.exec('pragma journal_mode = wal');

  const whileOpen = <Result>(work: () => Result) =>
    new Promise<Result>((resolve) => {
      // libsql would abort the process.
      if (!database.open) throw new Error('The database is closed');
      resolve(work());
    });

  const adapt = (statement: Database.Statement): Statement => ({
    all: (params) => whileOpen(() => rowsOf(statement, params)),
    run: (params) => whileOpen(() => statement.run(params)),
    // libsql leaves that to the garbage collector.
    finalize: () => Promise.resolve(),
  });

  return preparedDriver({
    exec: (sql) => whileOpen(() => database.exec(sql)),
    prepare: (sql) => whileOpen(() => adapt(database.prepare(sql))),
    close: () => whileOpen(() => database.close()),
  });
}
