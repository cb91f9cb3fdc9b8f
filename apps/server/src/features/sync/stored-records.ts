import type { Id } from '@mileage/core/id';
import type { Fields } from '@mileage/core/records/apply-change';
import { keyText, type RecordKey } from '@mileage/core/records/references';
import { parserOf } from '@mileage/core/records/parsers';
import { type Row, SCHEMAS, TABLE_NAMES, type TableName } from '@mileage/core/records/tables';
import { and, eq, type Placeholder, type SQL, sql } from 'drizzle-orm';
import { mapValues, omitBy, uniq } from 'es-toolkit';
import type { z } from 'zod';
import { builtOnce, UNNAMED } from '../../db/built-once';
import type { Database } from '../../db/database';
import type { Keyring } from '../../keyring';
import { records } from './tables';

/** One user's records, in the database or in a transaction. */
export interface Shelf<Db extends Database = Database> {
  db: Db;
  keyring: Keyring;
  userId: string;
}

export interface HeldRecord {
  row: Row;
  version: number;
  /** Fields that a later version of the server wrote. This one keeps them as they are. */
  unknownFields: Fields;
}

/** Records by `keyText`. Null stands for one that was erased with its business. */
export type KnownRecords = Map<string, HeldRecord | null>;

export type StoredRecord = Omit<typeof records.$inferSelect, 'userId' | 'revision' | 'wasMoved'>;

const sealContext = (userId: string, { table, id }: RecordKey) => `${table}:${userId}:${id}`;

const DEFAULTS = mapValues(SCHEMAS, ({ shape }): Fields =>
  mapValues<Record<string, z.ZodType>, string, unknown>(
    shape,
    (field) => field.safeParse(undefined).data,
  ),
);

/** Leaves out the values that parsing puts back. They are nearly half of a typical record. */
const withoutDefaults = (table: TableName, row: Fields) =>
  omitBy(row, (value, name) => value === DEFAULTS[table][name]);

export const businessIdOf = (row: Row) => ('businessId' in row ? row.businessId : row.id);

export const isErasure = (table: TableName, row: Row) =>
  table === 'businesses' && row.deletedAt !== null;

const isWaiting = (table: TableName, row: Fields) =>
  table === 'transactions' ? row.status === 'pending' : row.class === 'unclassified';

interface Owner {
  db: Database;
  userId: string | Placeholder;
}

/** Stands for the shelf in a query that is built once, and then run with a `userId`. */
export const anyOwner = (db: Database): Owner => ({ db, userId: sql.placeholder('userId') });

export const ownedBy = ({ userId }: Owner, ...conditions: (SQL | undefined)[]) =>
  and(eq(records.userId, userId), ...conditions);

/** Given a list, PostgreSQL may read the whole index of an owner who is newer than its statistics. */
export const hasIdIn = (ids: Id[]) =>
  ids.length === 1 ? sql`${records.id} = ${ids[0]}` : sql`${records.id} = any(${sql.param(ids)})`;

export const selectRecords = (owner: Owner, ...conditions: (SQL | undefined)[]) =>
  owner.db
    .select({
      table: records.tableName,
      id: records.id,
      revision: records.revision,
      version: records.version,
      sealed: records.sealed,
    })
    .from(records)
    .where(ownedBy(owner, ...conditions));

export type SealedRecord = Awaited<ReturnType<typeof selectRecords>>[number];

/** The record's JSON as it was stored. Its schema fills in empty fields, and those added since. */
export const unseal = ({ keyring, userId }: Shelf, key: RecordKey, sealed: Buffer) =>
  keyring.open(sealed, sealContext(userId, key));

export function toStored(
  { keyring, userId }: Shelf,
  table: TableName,
  { row, version, unknownFields }: HeldRecord,
): StoredRecord {
  const { id } = row;
  return {
    tableName: table,
    id,
    version,
    businessId: businessIdOf(row),
    day: 'date' in row ? row.date : 'day' in row ? row.day : null,
    paymentId: 'paymentId' in row ? row.paymentId : null,
    isDeleted: row.deletedAt !== null,
    isWaiting: isWaiting(table, row),
    sealed: isErasure(table, row)
      ? null
      : keyring.seal(
          JSON.stringify(Object.assign(withoutDefaults(table, row), unknownFields)),
          sealContext(userId, { table, id }),
        ),
  };
}

export function toHeld(shelf: Shelf, { sealed, version, ...key }: SealedRecord): HeldRecord | null {
  if (!sealed) return null;
  const fields = JSON.parse(unseal(shelf, key, sealed).toString()) as Fields;
  const row = parserOf(key.table).parse(fields);
  return { row, version, unknownFields: omitBy(fields, (_, name) => name in row) };
}

/**
 * Looks each id up in the index. Given a long list, PostgreSQL would read all of the user's records
 * for every page of a large push. The limit, which no id reaches, keeps it from joining that way.
 */
const selectEach = builtOnce(UNNAMED, (db) => {
  const held = selectRecords(anyOwner(db), sql`${records.id} = wanted`)
    .limit(TABLE_NAMES.length)
    .as('held');
  return db
    .select({
      table: held.table,
      id: held.id,
      revision: held.revision,
      version: held.version,
      sealed: held.sealed,
    })
    .from(sql`unnest(${sql.placeholder('ids')}::uuid[]) wanted`)
    .crossJoinLateral(held);
});

export async function loadRecords(shelf: Shelf, keys: { id: Id }[]): Promise<KnownRecords> {
  if (keys.length === 0) return new Map();
  const ids = uniq(keys.map(({ id }) => id));
  const found = await selectEach(shelf.db, { userId: shelf.userId, ids });
  return new Map(found.map((record) => [keyText(record.table, record.id), toHeld(shelf, record)]));
}
