import { eq, sql } from 'drizzle-orm';
import { builtOnce } from '../../db/built-once';
import type { DatabaseTransaction } from '../../db/database';
import type { Shelf } from './stored-records';
import { revisionCounters } from './tables';

const UNUSED = { epoch: 0, revision: 0 };

const selectCounter = builtOnce((db) =>
  db.select().from(revisionCounters).where(eq(revisionCounters.userId, sql.placeholder('userId'))),
);

const advanceCounter = builtOnce((db) =>
  db
    .insert(revisionCounters)
    .values({ userId: sql.placeholder('userId'), revision: sql.placeholder('count') })
    .onConflictDoUpdate({
      target: revisionCounters.userId,
      set: { revision: sql`${revisionCounters.revision} + excluded.revision` },
    })
    .returning(),
);

export const readCounter = async ({ db, userId }: Shelf) =>
  (await selectCounter(db, { userId }))[0] ?? UNUSED;

/** Moves the user's counter on by `count`, and keeps other writers out until the commit. */
export const takeRevisions = async ({ db, userId }: Shelf<DatabaseTransaction>, count: number) =>
  (await advanceCounter(db, { userId, count }))[0] ?? UNUSED;

/** Every writer starts with this, so that what it reads stays true until it commits. */
export const lockBooks = (shelf: Shelf<DatabaseTransaction>) => takeRevisions(shelf, 0);
