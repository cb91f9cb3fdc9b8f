import type { Id } from '@mileage/core/id';
import type { push, PushAnswer } from '@mileage/core/sync/api';
import { putBackShared } from '@mileage/core/sync/shared-fields';
import { and, eq, sql } from 'drizzle-orm';
import type { z } from 'zod';
import { builtOnce } from '../../db/built-once';
import type { Database, DatabaseTransaction } from '../../db/database';
import { judgePush } from './judge-push';
import { lockBooks } from './revisions';
import { saveRecords, type WriteHooks } from './save-records';
import type { Shelf } from './stored-records';
import { pushes } from './tables';

const { placeholder } = sql;

const insertPush = builtOnce('insert_push', (db) =>
  db
    .insert(pushes)
    .values({
      userId: placeholder('userId'),
      id: placeholder('id'),
      previousId: placeholder('previousId'),
      answer: placeholder('answer'),
    })
    .onConflictDoNothing(),
);

async function firstAnswer({ db, userId }: Shelf, id: Id) {
  const [first] = await db
    .select()
    .from(pushes)
    .where(and(eq(pushes.userId, userId), eq(pushes.id, id)));
  if (!first) throw new Error('The push was forgotten as it came again');
  return first.answer;
}

export async function applyPush(
  shelf: Shelf<DatabaseTransaction>,
  hooks: WriteHooks,
  { id, previousId, shared, rows }: z.output<typeof push.input>,
): Promise<PushAnswer> {
  const { db, userId } = shelf;
  // A copy of this push that is still running finishes first, and is then found below.
  const { epoch, revision } = await lockBooks(shelf);
  const { writes, refused, isAsSent } = await judgePush(shelf, putBackShared(rows, shared));
  const echo = isAsSent ? { epoch, after: revision, through: revision + writes.length } : null;
  const answer = { refused, echo };

  const isRepeat = (await insertPush(db, { userId, id, previousId, answer })).rowCount === 0;
  if (isRepeat) return firstAnswer(shelf, id);
  await saveRecords(shelf, hooks, writes);
  return answer;
}

/**
 * A phone may repeat its last push after any time offline, so that answer stays. An earlier one is
 * needed only by a stray copy of its request, and no network holds one for a week.
 */
export const forgetAnsweredPushes = (db: Database) =>
  db.execute(sql`
    delete from ${pushes} using ${pushes} later
    where (later.user_id, later.previous_id) = (pushes.user_id, pushes.id)
      and later.received_at < now() - interval '7 days'`);
