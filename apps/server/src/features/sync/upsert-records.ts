import { eq, sql } from 'drizzle-orm';
import { byteaArray, plainArray } from '../../db/array-params';
import { builtOnce } from '../../db/built-once';
import type { Database } from '../../db/database';
import type { Shelf, StoredRecord } from './stored-records';
import { records, revisionCounters } from './tables';

const { placeholder } = sql;

/** It takes an array for each column: building a statement with a value for each cell is far slower. */
function inserting(db: Database) {
  const counter = db.$with('counter').as(
    db
      .update(revisionCounters)
      .set({ revision: sql`revision + ${placeholder('count')}` })
      .where(eq(revisionCounters.userId, placeholder('userId')))
      .returning({ before: sql`revision - ${placeholder('count')}`.as('before') }),
  );
  const array = (name: keyof StoredRecord) =>
    sql`unnest(${placeholder(name)}::${sql.raw(records[name].getSQLType())}[])`;
  // In the order of the table's columns.
  return db.with(counter).insert(records).select(sql`
    select ${placeholder('userId')}, ${array('tableName')}, ${array('id')},
      generate_series(before + 1, before + ${placeholder('count')}), ${array('version')},
      ${array('businessId')}, ${array('day')}, ${array('paymentId')}, ${array('isDeleted')},
      ${array('isWaiting')}, false, ${array('sealed')}
    from counter`);
}

const insert = builtOnce('insert_records', inserting);

const upsert = builtOnce('upsert_records', (db) =>
  inserting(db).onConflictDoUpdate({
    target: [records.userId, records.id, records.tableName],
    set: {
      revision: sql`excluded.revision`,
      version: sql`excluded.version`,
      businessId: sql`excluded.business_id`,
      day: sql`excluded.day`,
      paymentId: sql`excluded.payment_id`,
      isDeleted: sql`excluded.is_deleted`,
      isWaiting: sql`excluded.is_waiting`,
      wasMoved: sql`records.was_moved or records.business_id <> excluded.business_id`,
      sealed: sql`excluded.sealed`,
    },
  }),
);

const storingBy =
  (statement: typeof upsert) =>
  async ({ db, userId }: Shelf, stored: StoredRecord[]) => {
    const column = (name: keyof StoredRecord) => plainArray(stored.map((record) => record[name]));
    await statement(db, {
      userId,
      count: stored.length,
      tableName: column('tableName'),
      id: column('id'),
      version: column('version'),
      businessId: column('businessId'),
      day: column('day'),
      paymentId: column('paymentId'),
      isDeleted: column('isDeleted'),
      isWaiting: column('isWaiting'),
      sealed: byteaArray(stored.map(({ sealed }) => sealed)),
    });
  };

/** Stores each record under the user's next revision. The caller holds the user's lock. */
export const upsertRecords = storingBy(upsert);

/** The same, and quicker, for records that are known to be new. */
export const insertRecords = storingBy(insert);
