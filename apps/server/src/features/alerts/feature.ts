import { setPushToken } from '@mileage/core/alerts/api';
import {
  addDays,
  dayAt,
  type Instant,
  isWithin,
  monthPeriod,
  monthsOf,
  type Period,
} from '@mileage/core/day';
import { changedFields } from '@mileage/core/records/apply-change';
import { and, eq } from 'drizzle-orm';
import { isSubset } from 'es-toolkit';
import type { Feature } from '../feature';
import type { Written } from '../sync/save-records';
import { businessIdOf } from '../sync/stored-records';
import { checkJob, enqueueCheck } from './check-limits';
import { deliveryJobs } from './deliver';
import { phonesOf } from './phones';
import { sentAlerts } from './tables';

/** This month and the last, in whichever time zone a business is. */
function monthsInPlay(now: Instant) {
  const today = dayAt(now, 'UTC');
  const { from } = monthPeriod(addDays(today, -1), -1);
  return monthsOf({ from, to: monthPeriod(addDays(today, 1)).to });
}

const NO_PART_OF_SPENDING = ['note', 'vehicleId', 'otherImportIds'];

function mayCrossLimit({ table, row, before }: Written) {
  // An edit to a business counts too: its tax registration decides what an expense comes to.
  if (table === 'businesses') return before !== null;
  if (table !== 'transactions') return table === 'alertRules';
  return !before || !isSubset(NO_PART_OF_SPENDING, changedFields(before, row));
}

const bearsOn = (month: Period, { table, row, before }: Written) =>
  table !== 'transactions' || isWithin(row.date, month) || (before && isWithin(before.date, month));

export const alerts: Feature = (services) => {
  const { db, books, clock } = services;
  const phones = phonesOf(services);

  async function checkEveryBusiness(userId: string) {
    for (const { id: businessId } of await books.read(userId).list('businesses')) {
      for (const { from } of monthsInPlay(clock.now())) {
        await enqueueCheck(db, { userId, businessId, month: from });
      }
    }
  }

  return {
    routes({ serve }) {
      serve(setPushToken, async ({ input: { token }, user }) => {
        if (token === null) await phones.forget(user.sessionId);
        else if (token !== (await phones.tokenOf(user.sessionId))) {
          await phones.register(user.sessionId, token);
          await checkEveryBusiness(user.id);
        }
        return {};
      });
    },

    jobs: [checkJob(services), ...deliveryJobs(services)],

    async afterWrite(tx, { userId, written }) {
      const writes = written.filter(mayCrossLimit);
      if (writes.length === 0) return;
      for (const month of monthsInPlay(clock.now())) {
        const relevant = writes.filter((write) => bearsOn(month, write));
        for (const businessId of new Set(relevant.map(({ row }) => businessIdOf(row)))) {
          if (await books.read(userId, tx).hasAny('alertRules', businessId))
            await enqueueCheck(tx, { userId, businessId, month: month.from });
        }
      }
    },

    async eraseBusiness(tx, { userId, businessId }) {
      await tx
        .delete(sentAlerts)
        .where(and(eq(sentAlerts.userId, userId), eq(sentAlerts.businessId, businessId)));
    },
  };
};
