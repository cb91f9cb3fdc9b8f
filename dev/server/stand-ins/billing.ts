import { DAY_MS } from '@mileage/core/day';
import type { Plan } from '@mileage/core/premium/api';
import { type Billing, BillingEvent } from '@mileage/server/features/premium/billing';
import { signEvent, verifySignedEvent } from './signed-event';
import { standInState } from './state';
import type { Surroundings } from './surroundings';

const PERIOD_MS: Record<Plan, number> = { monthly: 30 * DAY_MS, yearly: 365 * DAY_MS };
const GRACE_MS = 16 * DAY_MS;

interface Purchase {
  plan: Plan;
  boughtAt: number;
  /** Null while it renews. */
  endsAt: number | null;
  hasBillingIssue: boolean;
}

export type BillingStandIn = ReturnType<typeof createBillingStandIn>;

/** An app store and its billing service in one. Subscriptions renew as the dev clock moves. */
export function createBillingStandIn({ clock, db, deliverWebhook }: Surroundings) {
  const purchases = standInState<Purchase>(db, 'billing');

  function periodEnd({ plan, boughtAt }: Purchase) {
    const periodsOver = Math.max(0, Math.floor((clock.now() - boughtAt) / PERIOD_MS[plan]));
    return boughtAt + (periodsOver + 1) * PERIOD_MS[plan];
  }

  async function save(userId: string, purchase: Purchase) {
    await purchases.set(userId, purchase);
    await deliverWebhook('billing', signEvent({ userIds: [userId] }));
  }

  const changing =
    (change: (purchase: Purchase) => Partial<Purchase>) => async (userId: string) => {
      const purchase = await purchases.get(userId);
      if (purchase) await save(userId, { ...purchase, ...change(purchase) });
    };

  const billing: Billing = {
    async subscriptionOf(userId) {
      const purchase = await purchases.get(userId);
      if (!purchase) return null;
      const { endsAt, hasBillingIssue } = purchase;
      return {
        expiresAt: endsAt ?? periodEnd(purchase),
        willRenew: endsAt === null,
        hasBillingIssue,
        isSandbox: true,
      };
    },
    forget: (userId) => purchases.delete(userId),
    verifyWebhook: verifySignedEvent(BillingEvent),
  };

  return {
    ...billing,
    subscribe: (userId: string, plan: Plan = 'monthly') =>
      save(userId, { plan, boughtAt: clock.now(), endsAt: null, hasBillingIssue: false }),
    cancel: changing((purchase) => ({ endsAt: purchase.endsAt ?? periodEnd(purchase) })),
    failRenewal: changing((purchase) => ({
      endsAt: periodEnd(purchase) + GRACE_MS,
      hasBillingIssue: true,
    })),
    expire: changing(() => ({ endsAt: clock.now(), hasBillingIssue: false })),
  };
}
