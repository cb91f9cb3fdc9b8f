import type { AppSchema, RawRecord } from '@nozbe/watermelondb';
import encodeQuery from '@nozbe/watermelondb/adapters/sqlite/encodeQuery';
import type { DatabaseAdapter } from '@nozbe/watermelondb/adapters/type';
import type { SerializedQuery } from '@nozbe/watermelondb/Query';
import type { ResultCallback } from '@nozbe/watermelondb/utils/fp/Result';
import { type SqlDriver, toSqlValue } from './sql-driver';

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
    getLocal: (key, done) => answer(done, getLocal(key)),
    setLocal: (key, value, done) =>
      answer(done, driver.run('replace into local_storage values (?, ?)', [key, value])),
    removeLocal: (key, done) =>
      answer(done, driver.run('delete from local_storage where key = ?', [key])),
    // Records change only through the store, which validates them and tells its subscribers.
    batch: (_operations, done) => refuse(done, 'writes by models'),
    getDeletedRecords: (_table, done) => refuse(done, 'tombstones'),
    destroyDeletedRecords: (_table, _ids, done) => refuse(done, 'tombstones'),
    // The phone may hold a trip's only copy.
    unsafeResetDatabase: (done) => refuse(done, 'a reset'),
    unsafeExecute: (_work, done) => refuse(done, 'untracked statements'),
    provideSyncJson: (_id, _json, done) => refuse(done, 'turbo sync'),
    unsafeLoadFromSync: (_id, done) => refuse(done, 'turbo sync'),
  };
}
