import type { push, PushAnswer } from '@mileage/core/sync/api';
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

const selectPush = builtOnce((db) =>
  db
    .select({ answer: pushes.answer })
    .from(pushes)
    .where(and(eq(pushes.userId, placeholder('userId')), eq(pushes.id, placeholder('id')))),
);

const insertPush = builtOnce((db) =>
  db.insert(pushes).values({
    userId: placeholder('userId'),
    id: placeholder('id'),
    previousId: placeholder('previousId'),
    answer: placeholder('answer'),
  }),
);

export async function applyPush(
  shelf: Shelf<DatabaseTransaction>,
  hooks: WriteHooks,
  { id, previousId, rows }: z.output<typeof push.input>,
): Promise<PushAnswer> {
  const { db, userId } = shelf;
  // A copy of this push that is still running finishes first, and is then found below.
  const { epoch, revision } = await lockBooks(shelf);
  const [earlier] = await selectPush(db, { userId, id });
  if (earlier) return earlier.answer;

  const { writes, refused, isAsSent } = await judgePush(shelf, rows);
  await saveRecords(shelf, hooks, writes);
  const echo = isAsSent ? { epoch, after: revision, through: revision + writes.length } : null;
  await insertPush(db, { userId, id, previousId, answer: { refused, echo } });
  return { refused, echo };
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
