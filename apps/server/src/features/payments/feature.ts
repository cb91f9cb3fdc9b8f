import { and, eq } from 'drizzle-orm';
import type { Router } from '../../http/router';
import { handleJob } from '../../jobs/job';
import { required } from '../../vendor';
import type { Feature } from '../feature';
import { createWebhook } from '../webhooks/inbox';
import { invoiceRoutes } from './invoice-routes';
import { issueInvoice, issueInvoiceJob } from './issue-invoice';
import { type Merchant, merchantOfAccount } from './merchant';
import { onboardingRoutes } from './onboarding';
import { paymentRoutes } from './payment-routes';
import { ProcessorEvent } from './processor';
import { reconcile } from './reconcile';
import {
  reconcileJob,
  sweepAccount,
  sweepAccountJob,
  sweepAccounts,
  sweepRestoredAccounts,
} from './sweep';
import { paymentAccounts } from './tables';
import { closeTap, expireTapJob } from './taps';

export const payments: Feature = (services) => {
  /** Work for a business that has since been deleted is dropped. */
  async function forAccount(account: string, work: (merchant: Merchant) => Promise<unknown>) {
    const merchant = await merchantOfAccount(services, account);
    if (merchant) await work(merchant);
  }

  const handleEvent = (event: ProcessorEvent) =>
    forAccount(event.account, (merchant) => reconcile(services, merchant, event));

  const webhook = createWebhook(services, {
    source: 'payments',
    event: ProcessorEvent,
    verify: (delivery) => required(services.payments).verifyWebhook(delivery),
    handle: handleEvent,
  });

  return {
    async routes(router) {
      // Each call reaches the processor, whose own limit all our users share.
      const serve: Router['serve'] = (route, handle) =>
        router.serve(route, async (call) => {
          await services.limiter.spend('paymentCallsPerUser', call.user.id);
          return handle(call);
        });
      for (const add of [onboardingRoutes, paymentRoutes, invoiceRoutes]) {
        add(services, { ...router, serve });
      }
      await webhook.route(router.app);
    },
    jobs: [
      webhook.job,
      handleJob(reconcileJob, handleEvent),
      handleJob(expireTapJob, ({ account, processorId }) =>
        forAccount(account, (merchant) => closeTap(services, merchant, processorId)),
      ),
      handleJob(issueInvoiceJob, ({ account, invoiceId }, attempt) =>
        forAccount(account, (merchant) => issueInvoice(services, merchant, invoiceId, attempt)),
      ),
      handleJob(sweepAccountJob, ({ account }) =>
        forAccount(account, (merchant) => sweepAccount(services, merchant)),
      ),
    ],
    periodicJobs: [
      { name: 'sweep-payments', cron: '40 */6 * * *', run: () => sweepAccounts(services) },
    ],
    // After a restore from a backup, owners can't wait hours for their invoices and payments.
    start: () => sweepRestoredAccounts(services),
    // The account at the processor is the owner's, with their money and tax forms, so it stays.
    async eraseBusiness(tx, { userId, businessId }) {
      await tx
        .delete(paymentAccounts)
        .where(and(eq(paymentAccounts.userId, userId), eq(paymentAccounts.businessId, businessId)));
    },
  };
};
