import type { TableName } from '@mileage/core/records/tables';
import type { Transaction } from '@mileage/core/records/transaction';
import type { PushAnswer } from '@mileage/core/sync/api';
import { isNotNull, sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, sealed } from '../../db/columns';
import { ownerId } from '../accounts/tables';

const wholeNumber = () => bigint({ mode: 'number' }).notNull();

/** A writer locks its user's row until it commits, so revisions become visible in order. */
export const revisionCounters = pgTable('revision_counters', {
  userId: ownerId().primaryKey(),
  epoch: wholeNumber().default(0),
  revision: wholeNumber().default(0),
});

/** Every synced record of every kind. Only what queries need is also kept in the clear. */
export const records = pgTable(
  'records',
  {
    userId: ownerId(),
    tableName: text().$type<TableName>().notNull(),
    id: uuid().notNull(),
    /** No two records of a user share one, so a page can end anywhere. */
    revision: wholeNumber(),
    /** How many edits it has taken. */
    version: wholeNumber().default(0),
    /** For a business, its own id. */
    businessId: uuid().notNull(),
    day: text().$type<Transaction['date']>(),
    paymentId: uuid().$type<Transaction['paymentId']>(),
    isDeleted: boolean().notNull(),
    /** A pending transaction or an unclassified trip. */
    isWaiting: boolean().notNull(),
    /** It once belonged to another business. */
    wasMoved: boolean().notNull().default(false),
    /** The whole record as JSON. Null once erased: the row then stays only to tell phones so. */
    sealed: sealed(),
  },
  (record) => [
    primaryKey({ columns: [record.userId, record.id, record.tableName] }),
    // True of every row. It keeps PostgreSQL from using this index to find a new user's id.
    index()
      .on(record.userId, record.revision)
      .where(sql`${record.revision} > 0`),
    index().on(record.businessId, record.tableName, record.day),
    index()
      .on(record.businessId, record.tableName)
      .where(sql`${record.isWaiting}`),
    index().on(record.paymentId).where(isNotNull(record.paymentId)),
  ],
);

/** The answer to each push, for when it comes again. */
export const pushes = pgTable(
  'pushes',
  {
    userId: ownerId(),
    id: uuid().notNull(),
    /** An earlier push of the same phone, whose answer it has. */
    previousId: uuid(),
    receivedAt: instant().notNull().defaultNow(),
    answer: jsonb().$type<PushAnswer>().notNull(),
  },
  (push) => [primaryKey({ columns: [push.userId, push.id] })],
);
