import type { Id } from '@mileage/core/id';
import type { Change } from '@mileage/core/records/changes';
import type { Row, TableName } from '@mileage/core/records/tables';
import type { Q } from '@nozbe/watermelondb';
import type { z } from 'zod';
import type { RawTables } from './raw-tables';
import type { SqlValue } from './sql-driver';

/** What a write can change: a table, or the `topic` of a setting or a queue. */
export type Topic = TableName | `local:${string}` | `queue:${string}`;

export interface LocalSetting<Value> {
  key: string;
  topic: Topic;
  schema: z.ZodType<Value>;
  fallback: Value;
}

/** Declares a JSON value that stays on this phone. Unset or unreadable, it reads as `fallback`. */
export const localSetting = <Value>(
  key: string,
  schema: z.ZodType<Value>,
  fallback: NoInfer<Value>,
): LocalSetting<Value> => ({ key, topic: `local:${key}`, schema, fallback });

export interface LocalQueue<Item> {
  name: string;
  topic: Topic;
  schema: z.ZodType<Item>;
}

/** Declares a durable first-in, first-out list of JSON items that stays on this phone. */
export const localQueue = <Item>(name: string, schema: z.ZodType<Item>): LocalQueue<Item> => ({
  name,
  topic: `queue:${name}`,
  schema,
});

export interface Queued<Item> {
  id: number;
  item: Item;
}

export interface Reader {
  /** Null if there is no such record, or it is deleted. */
  find: <Table extends TableName>(table: Table, id: Id) => Promise<Row<Table> | null>;
  list: <Table extends TableName>(table: Table, ...clauses: Q.Clause[]) => Promise<Row<Table>[]>;
  listWithDeleted: Reader['list'];
  count: (table: TableName, ...clauses: Q.Clause[]) => Promise<number>;
  /**
   * For aggregates. `tables` names what the statement reads, so that a screen knows when to ask
   * again. It sees deleted rows too; booleans are 0 or 1, and nested fields are JSON text.
   */
  sql: <Result>(
    tables: readonly TableName[],
    sql: string,
    params?: readonly (SqlValue | boolean)[],
  ) => Promise<Result[]>;
  local: <Value>(setting: LocalSetting<Value>) => Promise<Value>;
  /** The oldest items. They stay in the queue until `dequeue`. */
  queued: <Item>(queue: LocalQueue<Item>, limit?: number) => Promise<Queued<Item>[]>;
}

/** Deletes the records that a write made, and puts back its fields unless they were edited since. */
export type Undo = () => Promise<void>;

export interface Writer extends Reader {
  /** Validates and saves all of `changes`, or none. */
  write: (changes: readonly Change[]) => Promise<Undo>;
  setLocal: <Value>(setting: LocalSetting<Value>, value: NoInfer<Value>) => Promise<void>;
  clearLocal: (setting: LocalSetting<unknown>) => Promise<void>;
  enqueue: <Item>(
    queue: LocalQueue<Item>,
    items: readonly NoInfer<Item>[],
  ) => Promise<Queued<Item>[]>;
  dequeue: (queue: LocalQueue<unknown>, ids: readonly number[]) => Promise<void>;
}

export interface Store extends Writer {
  newId: () => Id;
  /**
   * Makes several reads and writes one atomic step. Use only `writer` inside: the store itself
   * waits until `work` is over.
   */
  transaction: <Result>(
    work: (writer: Writer, raw: RawTables) => Promise<Result>,
  ) => Promise<Result>;
  /**
   * A transaction that doesn't wait for the disk, for what the server can say again. A power cut
   * may undo it, but only as a whole, and never once an ordinary one has followed.
   */
  repeatable: Store['transaction'];
  /** Calls `listener` after each commit that changed something. Returns how to stop. */
  subscribe: (listener: (changed: ReadonlySet<Topic>) => void) => () => void;
  /** Lets waiting calls finish first. */
  close: () => Promise<void>;
}
