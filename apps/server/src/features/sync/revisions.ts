import { eq, sql } from 'drizzle-orm';
import { builtOnce } from '../../db/built-once';
import type { Database, DatabaseTransaction } from '../../db/database';
import type { Shelf } from './stored-records';
import { revisionCounters } from './tables';

const UNUSED = { epoch: 0, revision: 0 };

const selectCounter = builtOnce('select_counter', (db) =>
  db
    .select()
    .from(revisionCounters)
    .where(eq(revisionCounters.userId, sql.placeholder('userId'))),
);

export const lockingCounter = (db: Database) =>
  db
    .insert(revisionCounters)
    .values({ userId: sql.placeholder('userId') })
    .onConflictDoUpdate({
      target: revisionCounters.userId,
      set: { revision: revisionCounters.revision },
    })
    .returning();

const lockCounter = builtOnce('lock_counter', lockingCounter);

export const readCounter = async ({ db, userId }: Shelf) =>
  (await selectCounter(db, { userId }))[0] ?? UNUSED;

/** Every writer starts with this, so that what it reads stays true until it commits. */
export const lockBooks = async ({ db, userId }: Shelf<DatabaseTransaction>) =>
  (await lockCounter(db, { userId }))[0] ?? UNUSED;
