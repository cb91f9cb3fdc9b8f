import {
  isUnreviewedBankLine,
  isWatched,
  progressToward,
  unreviewedTotals,
} from '@mileage/core/alerts/limits';
import { alertNotification } from '@mileage/core/alerts/notification';
import { totalsOf } from '@mileage/core/books/ledger';
import { Day, isWithin, monthPeriod, type Period, widened } from '@mileage/core/day';
import { derivedId, Id } from '@mileage/core/id';
import { findMatches, MATCH_WINDOW_DAYS } from '@mileage/core/matching/find-matches';
import type { Business } from '@mileage/core/records/business';
import { and, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { Database } from '../../db/database';
import { defineJob, enqueue, handleJob } from '../../jobs/job';
import type { Services } from '../../services';
import { users } from '../accounts/tables';
import type { BooksReader } from '../sync/books';
import { enqueuePush } from './deliver';
import { phonesOf } from './phones';
import { sentAlerts } from './tables';

const Check = z.object({ userId: z.uuid(), businessId: Id, month: Day });
type Check = z.infer<typeof Check>;

const checkLimits = defineJob({ name: 'check-limits', payload: Check });

/** However many writes ask for it, a month waits for only one check. */
export const enqueueCheck = (tx: Database, check: Check) =>
  enqueue(tx, checkLimits, check, { key: `${check.userId}:${check.businessId}:${check.month}` });

async function silentRules({ db, books }: Services, { userId, businessId, month }: Check) {
  const rules = await books.read(userId).list('alertRules', { businessId });
  const sent = await db
    .select()
    .from(sentAlerts)
    .where(
      and(
        eq(sentAlerts.userId, userId),
        eq(sentAlerts.businessId, businessId),
        eq(sentAlerts.month, month),
      ),
    );
  return rules.filter(({ id }) => !sent.some(({ ruleId }) => ruleId === id));
}

async function spendingIn(month: Period, business: Business, { list }: BooksReader) {
  const businessId = business.id;
  const period = widened(month, MATCH_WINDOW_DAYS);
  const nearby = await list('transactions', { businessId, period, withDeleted: true });
  const entries = nearby.filter(({ date }) => isWithin(date, month));
  const dismissed = await list('matchDismissals', { businessId });
  const matches = entries.some(isUnreviewedBankLine)
    ? findMatches(nearby, new Set(dismissed.map(({ id }) => id)))
    : [];
  return [totalsOf(entries, business), unreviewedTotals(entries, matches, business)] as const;
}

/** Reads one month of entries, and none unless some limit could still raise an alert. */
async function dueAlerts(services: Services, check: Check) {
  const { db, books, clock } = services;
  const { userId, businessId, month } = check;
  const reader = books.read(userId);
  const business = await reader.find('businesses', businessId);
  const [owner] = await db.select().from(users).where(eq(users.id, userId));
  if (!business || !owner) return [];
  const rules = (await silentRules(services, check)).filter((rule) =>
    isWatched(rule, month, clock.now(), business.timeZone),
  );
  if (rules.length === 0) return [];

  const spending = await spendingIn(monthPeriod(month), business, reader);
  return rules
    .map((rule) => progressToward(rule, ...spending))
    .filter(({ isCrossed }) => isCrossed)
    .map((progress) => ({
      ruleId: progress.rule.id,
      notification: alertNotification(progress, business, month, owner.language),
    }));
}

export const checkJob = (services: Services) =>
  handleJob(checkLimits, async (check) => {
    const sessionIds = await phonesOf(services).listFor(check.userId);
    // The alert isn't used up while no phone could show it.
    if (sessionIds.length === 0) return;
    for (const { ruleId, notification } of await dueAlerts(services, check)) {
      const message = { ...notification, id: derivedId('alert', ruleId, check.month) };
      await services.db.transaction(async (tx) => {
        const claimed = await tx
          .insert(sentAlerts)
          .values({ ...check, ruleId })
          .onConflictDoNothing()
          .returning();
        if (claimed.length === 0) return;
        for (const id of sessionIds) await enqueuePush(tx, services.keyring, id, message);
      });
    }
  });
