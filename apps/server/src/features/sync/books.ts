import { randomUUID } from 'node:crypto';
import { Refusal } from '@mileage/core/api/refusal';
import type { Period } from '@mileage/core/day';
import type { Id } from '@mileage/core/id';
import { applyChange, changedFields } from '@mileage/core/records/apply-change';
import type { Change } from '@mileage/core/records/changes';
import { keyText, referencesOf } from '@mileage/core/records/references';
import type { Row, TableName } from '@mileage/core/records/tables';
import { and, between, desc, eq, not, sql } from 'drizzle-orm';
import type { Clock } from '../../clock';
import { builtOnce, UNNAMED } from '../../db/built-once';
import type { Database, DatabaseTransaction } from '../../db/database';
import type { Keyring } from '../../keyring';
import { lockBooks } from './revisions';
import { replacing, saveRecords, type Write, type WriteHooks } from './save-records';
import {
  anyOwner,
  hasIdIn,
  loadRecords,
  ownedBy,
  selectRecords,
  type Shelf,
  toHeld,
} from './stored-records';
import { records } from './tables';

export interface RecordFilter {
  ids?: Id[];
  businessId?: Id;
  /** By a transaction's date or a trip's day. */
  period?: Period;
  paymentId?: Id;
  /** Whether it is a pending transaction or an unclassified trip. */
  isWaiting?: boolean;
  withDeleted?: boolean;
}

type ListFilter = RecordFilter & { latest?: number };

export interface BooksReader {
  /** Null unless the record is this user's and not deleted. */
  find: <Table extends TableName>(table: Table, id: Id) => Promise<Row<Table> | null>;
  /** In no particular order, unless only the `latest` so many are asked for. */
  list: <Table extends TableName>(table: Table, filter?: ListFilter) => Promise<Row<Table>[]>;
  /** Decrypts nothing. */
  count: (table: TableName, filter: RecordFilter) => Promise<number>;
  /** Quick enough to ask in every push. */
  hasAny: (table: TableName, businessId: Id) => Promise<boolean>;
}

export interface BooksWriter extends BooksReader {
  /** For the feature's own tables and jobs. */
  tx: DatabaseTransaction;
  /** May set server-owned fields. Refuses with `not-found` a link to what the user doesn't have. */
  write: (changes: readonly Change[]) => Promise<void>;
}

/** How features and jobs reach a user's synced records. */
export interface Books {
  read: (userId: string, within?: Database) => BooksReader;
  /** Runs `work` in one transaction. The user's pushes wait for it, so call no vendor inside. */
  edit: <Result>(userId: string, work: (books: BooksWriter) => Promise<Result>) => Promise<Result>;
}

function matching(table: TableName, filter: RecordFilter) {
  const { ids, businessId, period, paymentId, isWaiting, withDeleted } = filter;
  return and(
    eq(records.tableName, table),
    ids && hasIdIn(ids),
    businessId ? eq(records.businessId, businessId) : undefined,
    period && between(records.day, period.from, period.to),
    paymentId ? eq(records.paymentId, paymentId) : undefined,
    isWaiting === undefined ? undefined : eq(records.isWaiting, isWaiting),
    withDeleted ? undefined : eq(records.isDeleted, false),
  );
}

const selectAny = builtOnce(UNNAMED, (db) =>
  selectRecords(
    anyOwner(db),
    eq(records.businessId, sql.placeholder('businessId')),
    eq(records.tableName, sql.placeholder('table')),
    not(records.isDeleted),
  ).limit(1),
);

function readerOf(shelf: Shelf): BooksReader {
  async function list<Table extends TableName>(
    table: Table,
    { latest, ...filter }: ListFilter = {},
  ) {
    const all = selectRecords(shelf, matching(table, filter));
    const found = await (latest
      ? all.orderBy(desc(records.day), desc(records.revision)).limit(latest)
      : all);
    return found.flatMap((record) => toHeld(shelf, record)?.row ?? []) as Row<Table>[];
  }
  return {
    list,
    find: async (table, id) => (await list(table, { ids: [id] }))[0] ?? null,
    count: (table, filter) => shelf.db.$count(records, ownedBy(shelf, matching(table, filter))),
    hasAny: async (table, businessId) =>
      (await selectAny(shelf.db, { userId: shelf.userId, businessId, table })).length > 0,
  };
}

async function resolveChanges(shelf: Shelf, changes: readonly Change[], now: number) {
  const identified = changes.map((change) => ({ ...change, id: change.id ?? randomUUID() }));
  const stored = await loadRecords(shelf, identified);
  const writes = new Map<string, Write>();
  for (const change of identified) {
    const key = keyText(change.table, change.id);
    const held = stored.get(key);
    if (held === null) throw new Refusal('not-found');
    const row = applyChange(change, writes.get(key)?.row ?? held?.row, now);
    const version = held ? held.version + 1 : 0;
    if (row) writes.set(key, { table: change.table, row, version, ...replacing(held) });
  }

  const edited = ({ before, row }: Write) => changedFields(before ?? {}, row);
  const linked = [...writes.values()]
    .flatMap((write) => referencesOf(write.table, write.row, edited(write)))
    .filter(({ table, id }) => !writes.has(keyText(table, id)));
  const known = await loadRecords(shelf, linked);
  if (linked.some(({ table, id }) => !known.get(keyText(table, id))))
    throw new Refusal('not-found');
  return [...writes.values()].filter((write) => edited(write).length > 0);
}

interface BooksParts {
  db: Database;
  keyring: Keyring;
  clock: Clock;
  writeHooks: WriteHooks;
}

export const createBooks = ({ db, keyring, clock, writeHooks }: BooksParts): Books => ({
  read: (userId, within = db) => readerOf({ db: within, keyring, userId }),
  edit: (userId, work) =>
    db.transaction(async (tx) => {
      const shelf = { db: tx, keyring, userId };
      await lockBooks(shelf);
      const write: BooksWriter['write'] = async (changes) =>
        saveRecords(shelf, writeHooks, await resolveChanges(shelf, changes, clock.now()));
      return work({ ...readerOf(shelf), tx, write });
    }),
});
