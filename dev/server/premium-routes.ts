import { Plan } from '@mileage/core/premium/api';
import type { Server } from '@mileage/server/create-server';
import { z } from 'zod';
import { controlRoutes } from './control-routes';
import type { BankStandIn } from './stand-ins/bank/bank';
import type { BillingStandIn } from './stand-ins/billing';

const BillingAction = z.object({
  action: z.enum(['subscribe', 'cancel', 'failRenewal', 'expire']),
  userId: z.uuid(),
  plan: Plan.optional(),
});

const BankAction = z.object({
  action: z.enum([
    'postSamples',
    'changeLatest',
    'withdrawLatest',
    'failLogin',
    'startOutage',
    'endOutage',
  ]),
  userId: z.uuid(),
});

const BankSheet = z.object({ linkToken: z.string() });

/** How the dev panel and the phone's stand-ins reach the app store's and the bank's. */
export function addPremiumRoutes(
  server: Server,
  { bank, billing }: { bank: BankStandIn; billing: BillingStandIn },
) {
  const post = controlRoutes(server);

  post('/dev/billing', BillingAction, ({ action, userId, plan }) => billing[action](userId, plan));
  post('/dev/bank', BankAction, ({ action, userId }) => bank[action](userId));
  post('/dev/bank/sheet', BankSheet, ({ linkToken }) => ({
    institution: bank.institutionOf(linkToken),
  }));
  post('/dev/bank/sign-in', BankSheet, async ({ linkToken }) => ({
    publicToken: await bank.signIn(linkToken),
  }));
}
