import {
  type Entitlement,
  getEntitlement,
  isActive,
  refreshEntitlement,
} from '@mileage/core/premium/api';
import { enqueue, handleJob } from '../../jobs/job';
import type { Services } from '../../services';
import { required } from '../../vendor';
import type { Feature } from '../feature';
import { createWebhook } from '../webhooks/inbox';
import { BillingEvent } from './billing';
import { savedSubscription } from './entitlement';
import {
  expectPurchase,
  forgetJob,
  refreshJob,
  refreshSubscription,
  sweepSubscriptions,
} from './refresh';

async function entitlementOf(services: Services, userId: string): Promise<Entitlement> {
  const subscription = await savedSubscription(services, userId);
  return {
    isPremium: isActive(subscription, services.clock.now()),
    subscription,
    features: {
      billing: Boolean(services.billing),
      bank: Boolean(services.bank),
      payments: Boolean(services.payments),
    },
  };
}

export const premium: Feature = (services) => {
  const webhook = createWebhook(services, {
    source: 'billing',
    event: BillingEvent,
    verify: (delivery) => required(services.billing).verifyWebhook(delivery),
    async handle({ userIds }) {
      for (const userId of userIds) await refreshSubscription(services, userId);
    },
  });

  return {
    async routes({ serve, app }) {
      serve(getEntitlement, ({ user }) => entitlementOf(services, user.id));
      serve(refreshEntitlement, async ({ user }) => {
        required(services.billing);
        await services.limiter.spend('billingChecksPerUser', user.id);
        await expectPurchase(services, user.id);
        await refreshSubscription(services, user.id);
        return entitlementOf(services, user.id);
      });
      await webhook.route(app);
    },
    jobs: [
      webhook.job,
      handleJob(refreshJob, ({ userId }) => refreshSubscription(services, userId)),
      handleJob(forgetJob, ({ userId }) => required(services.billing).forget(userId)),
    ],
    periodicJobs: [
      { name: 'sweep-subscriptions', cron: '10 * * * *', run: () => sweepSubscriptions(services) },
    ],
    async eraseUser(tx, userId) {
      if (services.billing) await enqueue(tx, forgetJob, { userId });
    },
  };
};
