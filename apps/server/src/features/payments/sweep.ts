import { DAY_MS } from '@mileage/core/day';
import { accountFeeEntry } from '@mileage/core/payments/entries';
import { and, eq, exists, gt, type SQL, sql } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { defineJob, enqueue } from '../../jobs/job';
import type { Services } from '../../services';
import { revisionCounters } from '../sync/tables';
import { isAccount, type Merchant } from './merchant';
import { ProcessorEvent } from './processor';
import { paymentAccounts } from './tables';

/** The processor lists some things a while after the time that it gives them. */
const OVERLAP_MS = DAY_MS;

/** A sweep of thousands of accounts takes minutes, so all that an owner waits for goes first. */
const priority = 2000;

export const sweepAccountJob = defineJob({
  name: 'sweep-payment-account',
  payload: z.object({ account: z.string() }),
  maxAttempts: 5,
  priority,
});

export const reconcileJob = defineJob({
  name: 'reconcile-payment',
  payload: ProcessorEvent,
  priority,
});

export async function sweepAccounts({ db, payments }: Services, where?: SQL) {
  if (!payments) return;
  const accounts = await db
    .select({ account: paymentAccounts.account })
    .from(paymentAccounts)
    .where(where);
  for (const row of accounts) await enqueue(db, sweepAccountJob, row, { key: row.account });
}

/** A restore from a backup sets each user's epoch to its own time, in seconds. */
export function sweepRestoredAccounts(services: Services) {
  const { userId, epoch } = revisionCounters;
  const isSinceSweep = and(
    eq(userId, paymentAccounts.userId),
    gt(sql`${epoch} * 1000`, paymentAccounts.sweptAt),
  );
  return sweepAccounts(
    services,
    exists(services.db.select().from(revisionCounters).where(isSinceSweep)),
  );
}

/** Catches up on events that never arrived, and books the fees that no event tells of. */
export async function sweepAccount({ books, clock }: Services, merchant: Merchant) {
  const { processor, account, userId } = merchant;
  const sweptAt = clock.now();
  const since = merchant.sweptAt - OVERLAP_MS;
  const events = uniqBy(await processor.eventsSince(account, since), ({ id }) => id);
  const fees = await processor.feesSince(account, since);
  await books.edit(userId, async ({ write, tx }) => {
    await write(fees.map((fee) => accountFeeEntry(fee, merchant)));
    for (const event of events) await enqueue(tx, reconcileJob, event, { key: event.id });
    await tx.update(paymentAccounts).set({ sweptAt }).where(isAccount(account));
  });
}
