import { z } from 'zod';
import { defineRoute } from '../api/route';
import { COUNTRIES, type Country } from '../country';

export const Plan = z.enum(['monthly', 'yearly']);
export type Plan = z.infer<typeof Plan>;

export const Subscription = z.object({
  /** The end of what was paid for, or of the store's grace period. Null if it never ends. */
  expiresAt: z.int().nullable(),
  willRenew: z.boolean(),
  /** The store couldn't charge for a renewal. */
  hasBillingIssue: z.boolean(),
  /** A store's test purchase, for which nobody paid. */
  isSandbox: z.boolean(),
});
export type Subscription = z.infer<typeof Subscription>;

/** Cancelling isn't expiry: what was paid for runs to its end. */
export const isActive = (subscription: Subscription | null, now: number) =>
  subscription !== null && now < (subscription.expiresAt ?? Infinity);

export const Entitlement = z.object({
  isPremium: z.boolean(),
  subscription: Subscription.nullable(),
  /** Which vendors' keys this server has. */
  features: z.object({ billing: z.boolean(), bank: z.boolean(), payments: z.boolean() }),
});
export type Entitlement = z.infer<typeof Entitlement>;

/** A server that has none of Premium's features for this country must not take money for it. */
export const isOnSale = ({ billing, bank, payments }: Entitlement['features'], country: Country) =>
  billing && (bank || (payments && COUNTRIES[country].hasPayments));

export const getEntitlement = defineRoute({
  method: 'GET',
  path: '/v1/premium',
  input: z.object({}),
  output: Entitlement,
});

/** After a purchase or a restore: the server asks the billing service, never the app. */
export const refreshEntitlement = defineRoute({
  method: 'POST',
  path: '/v1/premium/refresh',
  input: z.object({}),
  output: Entitlement,
});
