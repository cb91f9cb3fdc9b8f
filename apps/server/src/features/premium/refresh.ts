import { DAY_MS, MINUTE_MS } from '@mileage/core/day';
import { isActive } from '@mileage/core/premium/api';
import { and, between, eq, gt, isNull, lt, or } from 'drizzle-orm';
import { z } from 'zod';
import { defineJob, enqueue } from '../../jobs/job';
import type { Services } from '../../services';
import { required } from '../../vendor';
import { users } from '../accounts/tables';
import { isPremium } from './entitlement';
import { subscriptions } from './tables';

/** The stores retry a failed renewal for up to 60 days. */
const RENEWAL_RETRY_MS = 60 * DAY_MS;

/** After a usual purchase, and after one that waited for an approval or a slow payment. */
const PURCHASE_CHECKS_MS = [10 * MINUTE_MS, 3 * DAY_MS];

const jobForUser = (name: string) => defineJob({ name, payload: z.object({ userId: z.uuid() }) });

export const refreshJob = jobForUser('refresh-subscription');
export const forgetJob = jobForUser('forget-subscriber');
/** Bank sync handles this one, to resume what was paused. */
export const premiumBegan = jobForUser('premium-began');

/** Stores what the billing service says now. */
export async function refreshSubscription({ db, clock, billing }: Services, userId: string) {
  // Asking about an unknown id would create a customer at the vendor.
  if ((await db.$count(users, eq(users.id, userId))) === 0) return;
  const checkedAt = clock.now();
  const subscription = await required(billing).subscriptionOf(userId);
  // Of two questions that overlap, the later one's answer stands, unless the clock was set back.
  const isOutdated = or(
    lt(subscriptions.checkedAt, checkedAt + 1),
    gt(subscriptions.checkedAt, clock.now()),
  );
  if (!subscription) {
    await db.delete(subscriptions).where(and(eq(subscriptions.userId, userId), isOutdated));
    return;
  }
  const row = { ...subscription, checkedAt };
  const begins = isActive(subscription, checkedAt) && !(await isPremium({ db, clock }, userId));
  await db.transaction(async (tx) => {
    await tx
      .insert(subscriptions)
      .values({ userId, ...row })
      .onConflictDoUpdate({ target: subscriptions.userId, set: row, setWhere: isOutdated });
    if (begins) await enqueue(tx, premiumBegan, { userId });
  });
}

/** The sweep knows only subscribers, so it would miss a first purchase whose webhook is lost. */
export async function expectPurchase({ db }: Services, userId: string) {
  for (const delayMs of PURCHASE_CHECKS_MS) {
    await enqueue(db, refreshJob, { userId }, { key: `${userId}+${delayMs}`, delayMs });
  }
}

/** For lost webhooks: asks hourly on the days around a renewal, and otherwise daily. */
export async function sweepSubscriptions({ db, clock, billing }: Services) {
  if (!billing) return;
  const now = clock.now();
  const { userId, expiresAt, willRenew, checkedAt } = subscriptions;
  const isRenewing = and(eq(willRenew, true), between(expiresAt, now - DAY_MS, now + DAY_MS));
  const mayStillChange = or(isNull(expiresAt), gt(expiresAt, now - RENEWAL_RETRY_MS));
  const due = await db
    .select({ userId })
    .from(subscriptions)
    .where(or(isRenewing, and(mayStillChange, lt(checkedAt, now - DAY_MS))));
  for (const payload of due) await enqueue(db, refreshJob, payload, { key: payload.userId });
}
