import type { AppSchema, RawRecord } from '@nozbe/watermelondb';
import encodeQuery from '@nozbe/watermelondb/adapters/sqlite/encodeQuery';
import type { BatchOperation, DatabaseAdapter } from '@nozbe/watermelondb/adapters/type';
import type { SerializedQuery } from '@nozbe/watermelondb/Query';
import type { ResultCallback } from '@nozbe/watermelondb/utils/fp/Result';
import { chunk, groupBy, partition } from 'es-toolkit';
import { type SqlDriver, type SqlValue, toSqlValue } from './sql-driver';

/** A call to SQLite crosses a thread, which costs far more than a row does. */
const ROWS_PER_INSERT = 250;

type Values = Record<string, SqlValue | boolean>;

/** Binding a value costs more than storing it, so one that all the rows share is bound once. */
function upsertOf(table: string, columns: string[], raws: Values[]): [string, SqlValue[]] {
  const [first = {}] = raws;
  const [shared, others] = partition(columns, (name) =>
    raws.every((raw) => raw[name] === first[name]),
  );
  const varying = ['id', ...others];
  const params = shared.map((name) => toSqlValue(first[name] ?? null));
  for (const raw of raws) for (const name of varying) params.push(toSqlValue(raw[name] ?? null));
  const row = `(${varying.map(() => '?').join()})`;
  const sql = `insert into "${table}" ("${[...shared, ...varying].join('","')}")
    select ${'?, '.repeat(shared.length)} * from (values ${raws.map(() => row).join()}) where true
    on conflict (id) do update set ${columns.map((name) => `"${name}" = excluded."${name}"`).join()}`;
  return [sql, params];
}

function answer<Value>(callback: ResultCallback<Value>, work: Promise<Value>) {
  work.then(
    (value) => callback({ value }),
    (error: Error) => callback({ error }),
  );
}

const refuse = (callback: ResultCallback<never>, what: string) =>
  callback({ error: new Error(`The store does not allow ${what}`) });

/**
 * WatermelonDB on any SQLite connection, because its own adapter cannot encrypt. The caller keeps
 * calls in order and opens the transaction, so that one can span records, settings and queues.
 */
export function createSqlAdapter(driver: SqlDriver, schema: AppSchema): DatabaseAdapter {
  function select<Result = RawRecord>(query: SerializedQuery, countMode = false) {
    const [sql, params] = encodeQuery(query, countMode);
    return driver.all<Result>(sql, params.map(toSqlValue));
  }

  async function put(table: string, raws: Values[]) {
    const columns = ['_status', '_changed', ...Object.keys(schema.tables[table]?.columns ?? {})];
    for (const group of chunk(raws, ROWS_PER_INSERT))
      await driver.run(...upsertOf(table, columns, group));
  }

  const runOnIds = (statement: string, ids: unknown[]) =>
    driver.run(`${statement} where id in (select value from json_each(?))`, [JSON.stringify(ids)]);
  const destroy = (table: string, ids: unknown[]) => runOnIds(`delete from "${table}"`, ids);
  const markAsDeleted = (table: string, ids: unknown[]) =>
    runOnIds(`update "${table}" set _status = 'deleted'`, ids);
  const operators = { create: put, update: put, markAsDeleted, destroyPermanently: destroy };

  async function batch(operations: BatchOperation[]) {
    for (const alike of Object.values(groupBy(operations, ([type, table]) => `${type} ${table}`))) {
      const [type, table] = alike[0] as BatchOperation;
      await operators[type](table, alike.map(([, , subject]) => subject) as never[]);
    }
  }

  const first = async <Result>(rows: Promise<Result[]>) => (await rows)[0];
  const idsOf = async (rows: Promise<RawRecord[]>) => (await rows).map(({ id }) => id);
  const count = async (query: SerializedQuery) =>
    (await first(select<{ count: number }>(query, true)))?.count ?? 0;
  const getLocal = async (key: string) =>
    (
      await first(
        driver.all<{ value: string }>('select value from local_storage where key = ?', [key]),
      )
    )?.value;

  return {
    schema,
    dbName: 'books',
    find: (table, id, done) =>
      answer(done, first(driver.all<RawRecord>(`select * from "${table}" where id = ?`, [id]))),
    query: (query, done) => answer(done, select(query)),
    queryIds: (query, done) => answer(done, idsOf(select(query))),
    unsafeQueryRaw: (query, done) => answer(done, select(query)),
    count: (query, done) => answer(done, count(query)),
    batch: (operations, done) => answer(done, batch(operations)),
    getDeletedRecords: (table, done) =>
      answer(done, idsOf(driver.all(`select id from "${table}" where _status = 'deleted'`))),
    destroyDeletedRecords: (table, ids, done) => answer(done, destroy(table, ids)),
    getLocal: (key, done) => answer(done, getLocal(key)),
    setLocal: (key, value, done) =>
      answer(done, driver.run('replace into local_storage values (?, ?)', [key, value])),
    removeLocal: (key, done) =>
      answer(done, driver.run('delete from local_storage where key = ?', [key])),
    // The phone may hold a trip's only copy.
    unsafeResetDatabase: (done) => refuse(done, 'a reset'),
    unsafeExecute: (_work, done) => refuse(done, 'untracked statements'),
    provideSyncJson: (_id, _json, done) => refuse(done, 'turbo sync'),
    unsafeLoadFromSync: (_id, done) => refuse(done, 'turbo sync'),
  };
}
