import { zipObject } from 'es-toolkit';
import Database from 'libsql';
import { preparedDriver, type Statement } from '../../apps/mobile/src/db/prepared-driver';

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

  function adapt(statement: Database.Statement): Statement {
    let names: string[] = [];
    // Rows come as arrays, as they do from expo-sqlite. libsql is slow to name the values.
    function named(values: unknown[]) {
      if (names.length !== values.length) names = statement.columns().map(({ name }) => name);
      return zipObject(names, values);
    }
    return {
      all: (params) => whileOpen(() => (statement.raw().all(params) as unknown[][]).map(named)),
      run: (params) => whileOpen(() => statement.run(params)),
      // libsql leaves that to the garbage collector.
      finalize: () => Promise.resolve(),
    };
  }

  return preparedDriver({
    exec: (sql) => whileOpen(() => database.exec(sql)),
    prepare: (sql) => whileOpen(() => adapt(database.prepare(sql))),
    close: () => whileOpen(() => database.close()),
  });
}
