import type { Id } from '@mileage/core/id';
import type { PushAnswer, PushedRow } from '@mileage/core/sync/api';
import { and, eq } from 'drizzle-orm';
import type { DatabaseTransaction } from '../../db/database';
import { judgePush } from './judge-push';
import { lockBooks } from './revisions';
import { saveRecords, type WriteHooks } from './save-records';
import type { Shelf } from './stored-records';
import { pushes } from './tables';

export async function applyPush(
  shelf: Shelf<DatabaseTransaction>,
  hooks: WriteHooks,
  { id, rows }: { id: Id; rows: PushedRow[] },
): Promise<PushAnswer> {
  const { db, userId } = shelf;
  // A copy of this push that is still running finishes first, and is then found below.
  const { epoch, revision } = await lockBooks(shelf);
  const [earlier] = await db
    .select()
    .from(pushes)
    .where(and(eq(pushes.userId, userId), eq(pushes.id, id)));
  if (earlier) return earlier.answer;

  const { writes, refused, isAsSent } = await judgePush(shelf, rows);
  await saveRecords(shelf, hooks, writes);
  const echo = isAsSent ? { epoch, after: revision, through: revision + writes.length } : null;
  await db.insert(pushes).values({ userId, id, answer: { refused, echo } });
  return { refused, echo };
}
