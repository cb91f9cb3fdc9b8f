import type { push, PushAnswer } from '@mileage/core/sync/api';
import { putBackShared } from '@mileage/core/sync/shared-fields';
import { and, eq, sql } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';
import type { z } from 'zod';
import { builtOnce } from '../../db/built-once';
import type { Database, DatabaseTransaction } from '../../db/database';
import { judgePush } from './judge-push';
import { lockingCounter } from './revisions';
import { saveRecords, type WriteHooks } from './save-records';
import type { Shelf } from './stored-records';
import { pushes } from './tables';

const { placeholder } = sql;

/**
 * Locks the books and notes the push with its likeliest answer, that every row is saved as sent. It
 * gives nothing for a repeat: a copy that is still running holds the lock, and so finishes first.
 */
const claimPush = builtOnce('claim_push', (db) => {
  const counter = db.$with('counter').as(lockingCounter(db));
  const answer = sql`(select jsonb_build_object('refused', '[]'::jsonb, 'echo', jsonb_build_object(
    'epoch', epoch, 'after', revision, 'through', revision + ${placeholder('count')})) from counter)`;
  return db
    .with(counter)
    .insert(pushes)
    .values({
      userId: placeholder('userId'),
      id: placeholder('id'),
      previousId: placeholder('previousId'),
      answer,
    })
    .onConflictDoNothing()
    .returning({ answer: pushes.answer });
});

export async function applyPush(
  shelf: Shelf<DatabaseTransaction>,
  hooks: WriteHooks,
  { id, previousId, shared, rows }: z.output<typeof push.input>,
): Promise<PushAnswer> {
  const { db, userId } = shelf;
  const isThisPush = () => and(eq(pushes.userId, userId), eq(pushes.id, id));
  const [claim] = await claimPush(db, { userId, id, previousId, count: rows.length });
  if (!claim?.answer.echo) {
    const [first] = await db.select().from(pushes).where(isThisPush());
    if (!first) throw new Error('The push was forgotten as it came again');
    return first.answer;
  }

  const { writes, refused, isAsSent } = await judgePush(shelf, putBackShared(rows, shared));
  await saveRecords(shelf, hooks, writes);
  const { epoch, after } = claim.answer.echo;
  const answer = {
    refused,
    echo: isAsSent ? { epoch, after, through: after + writes.length } : null,
  };
  if (!isEqual(answer, claim.answer)) await db.update(pushes).set({ answer }).where(isThisPush());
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
