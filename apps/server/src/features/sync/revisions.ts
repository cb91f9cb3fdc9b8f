import { eq, sql } from 'drizzle-orm';
import type { DatabaseTransaction } from '../../db/database';
import type { Shelf } from './stored-records';
import { revisionCounters } from './tables';

const UNUSED = { epoch: 0, revision: 0 };

export async function readCounter({ db, userId }: Shelf) {
  const [counter] = await db
    .select()
    .from(revisionCounters)
    .where(eq(revisionCounters.userId, userId));
  return counter ?? UNUSED;
}

/** Moves the user's counter on by `count`, and keeps other writers out until the commit. */
export async function takeRevisions({ db, userId }: Shelf<DatabaseTransaction>, count: number) {
  const [counter] = await db
    .insert(revisionCounters)
    .values({ userId, revision: count })
    .onConflictDoUpdate({
      target: revisionCounters.userId,
      set: { revision: sql`${revisionCounters.revision} + ${count}` },
    })
    .returning();
  return counter ?? UNUSED;
}

/** Every writer starts with this, so that what it reads stays true until it commits. */
export const lockBooks = (shelf: Shelf<DatabaseTransaction>) => takeRevisions(shelf, 0);
