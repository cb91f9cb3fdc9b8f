import type { Instant } from '@mileage/core/day';
import type { Id } from '@mileage/core/id';
import { chunk, mapValues, sortBy, zipWith } from 'es-toolkit';
import pLimit from 'p-limit';
import { createDatabase } from './database';
import { LAYOUT } from './layout';
import { createLocalValues } from './local-values';
import { migrate } from './migrate';
import { createRawTables } from './raw-tables';
import { createReader } from './reader';
import { atomically, type SqlDriver } from './sql-driver';
import type { Reader, Store, Topic, Writer } from './store';
import { type Effect, reversalOf } from './undo';
import { CHANGES_PER_SLICE, writeChanges } from './write-changes';

interface StoreParts {
  driver: SqlDriver;
  now: () => Instant;
  newId: () => Id;
}

/**
 * Ids are random, so a large import touches index pages all over the file. With the default cache
 * of 2 MB and log of 4 MB, it would write each many times. These grow only if they are used.
 */
const PRAGMAS = ['cache_size = -65536', 'wal_autocheckpoint = 4000', 'temp_store = memory'];

type Method = (...args: never[]) => Promise<unknown>;

/** The same methods, each run by `gate`. */
const through = <Methods extends Record<keyof Methods, Method>>(
  gate: (call: () => Promise<unknown>) => Promise<unknown>,
  methods: Methods,
) =>
  mapValues(
    methods,
    (method: Method): Method =>
      (...args) =>
        gate(() => method(...args)),
  ) as Methods;

export async function openStore({ driver, now, newId }: StoreParts): Promise<Store> {
  for (const pragma of PRAGMAS) await driver.run(`pragma ${pragma}`);
  await migrate(driver, LAYOUT);

  const changed = new Set<Topic>();
  const listeners = new Set<Parameters<Store['subscribe']>[0]>();
  const database = createDatabase(driver);
  const tables = createRawTables(database, driver, (table) => changed.add(table));
  const values = createLocalValues(database);
  const reads = createReader(database, driver, tables, values);
  // There is one connection, so a read must wait its turn or it would see half of a write.
  const inTurn = pLimit(1);

  const undo = (effects: Effect[]) =>
    transaction(async (writer) => {
      for (const slice of chunk([...effects].reverse(), CHANGES_PER_SLICE)) {
        await writer.write(await reversalOf(tables, slice));
      }
    });

  const writes: Omit<Writer, keyof Reader> = {
    async write(changes) {
      const effects = await writeChanges(tables, changes, now(), newId);
      return () => undo(effects);
    },
    async setLocal({ key, topic, schema }, value) {
      await values.set(key, schema.parse(value));
      changed.add(topic);
    },
    async clearLocal({ key, topic }) {
      await values.remove(key);
      changed.add(topic);
    },
    async enqueue({ name, topic, schema }, items) {
      const valid = items.map((item) => schema.parse(item));
      const added = await driver.all<{ id: number }>(
        'insert into queue_items (queue, item) select ?, value from json_each(?) returning id',
        [name, JSON.stringify(valid.map((item) => JSON.stringify(item)))],
      );
      changed.add(topic);
      return zipWith(sortBy(added, ['id']), valid, ({ id }, item) => ({ id, item }));
    },
    async dequeue({ name, topic }, ids) {
      await driver.run(
        'delete from queue_items where queue = ? and id in (select value from json_each(?))',
        [name, JSON.stringify(ids)],
      );
      changed.add(topic);
    },
  };

  const committing =
    (synchronous: 'full' | 'normal'): Store['transaction'] =>
    (work) =>
      inTurn(async () => {
        changed.clear();
        await driver.run(`pragma synchronous = ${synchronous}`);
        const result = await atomically(driver, () => work({ ...reads, ...writes }, tables)).catch(
          (error: unknown) => {
            values.forget();
            throw error;
          },
        );
        const topics = new Set(changed);
        // Apart from this call, so that a listener's failure can't make a saved write look failed.
        if (topics.size > 0)
          listeners.forEach((listener) => queueMicrotask(() => listener(topics)));
        return result;
      });
  const transaction = committing('full');

  return {
    ...through(inTurn, reads),
    ...through(transaction, writes),
    newId,
    transaction,
    repeatable: committing('normal'),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    close: () => inTurn(() => driver.close()),
  };
}
