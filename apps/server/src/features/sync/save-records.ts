import { setImmediate } from 'node:timers/promises';
import type { Id } from '@mileage/core/id';
import type { Row, TableName } from '@mileage/core/records/tables';
import { eq, ne } from 'drizzle-orm';
import { chunk } from 'es-toolkit';
import type { DatabaseTransaction } from '../../db/database';
import type { Erasure } from '../../services';
import {
  businessIdOf,
  type HeldRecord,
  isErasure,
  ownedBy,
  type Shelf,
  toStored,
} from './stored-records';
import { records } from './tables';
import { insertRecords, upsertRecords } from './upsert-records';

export interface Write<Table extends TableName = TableName> extends HeldRecord {
  table: Table;
  row: Row<Table>;
  /** Null for a new record. */
  before: Row<Table> | null;
}

/** What a write takes over from the record that it replaces, if there is one. */
export const replacing = (held?: HeldRecord) => ({
  before: held?.row ?? null,
  unknownFields: held?.unknownFields ?? {},
});

/** A write whose `table` tells the type of its rows. */
export type Written = { [Table in TableName]: Write<Table> }[TableName];

export interface WriteHooks extends Pick<Erasure, 'eraseBusiness'> {
  /** Runs in the transaction of every push and server write, so it should only enqueue jobs. */
  afterWrite: (
    tx: DatabaseTransaction,
    event: { userId: string; written: Written[] },
  ) => Promise<void>;
}

const WRITES_PER_SLICE = 250;

/** Encrypts each slice while PostgreSQL stores the one before, and lets other requests in between. */
async function sealAndStore(shelf: Shelf<DatabaseTransaction>, writes: Write[]) {
  const seal = (slice: Write[]) => slice.map((write) => toStored(shelf, write.table, write));
  const store = writes.some(({ before }) => before) ? upsertRecords : insertRecords;
  const [first = [], ...others] = chunk(writes, WRITES_PER_SLICE);
  let sealed = seal(first);
  for (const slice of others)
    [, sealed] = await Promise.all([store(shelf, sealed), setImmediate(slice).then(seal)]);
  await store(shelf, sealed);
}

async function eraseContents(shelf: Shelf<DatabaseTransaction>, businessId: Id) {
  const contents = [eq(records.businessId, businessId), ne(records.tableName, 'businesses')];
  await shelf.db.delete(records).where(ownedBy(shelf, ...contents, eq(records.wasMoved, false)));
  // A phone may still hold a moved record under its earlier business, so it is told of each.
  const moved = await shelf.db
    .select()
    .from(records)
    .where(ownedBy(shelf, ...contents));
  await upsertRecords(
    shelf,
    moved.map((record) => ({ ...record, sealed: null, day: null, isDeleted: true })),
  );
}

/** The one way into the records table. The caller holds the user's lock; no record comes twice. */
export async function saveRecords(
  shelf: Shelf<DatabaseTransaction>,
  hooks: WriteHooks,
  writes: Write[],
) {
  if (writes.length === 0) return;
  const { db, userId } = shelf;
  const erasedIds = writes
    .filter(({ table, row }) => isErasure(table, row))
    .map(({ row }) => row.id);
  for (const businessId of erasedIds) await hooks.eraseBusiness(db, { userId, businessId });

  await sealAndStore(shelf, writes);
  for (const businessId of erasedIds) await eraseContents(shelf, businessId);

  const written = writes.filter(({ row }) => !erasedIds.includes(businessIdOf(row))) as Written[];
  if (written.length > 0) await hooks.afterWrite(db, { userId, written });
}
