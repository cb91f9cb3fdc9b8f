import type { Subscription } from '@mileage/core/premium/api';
import { z } from 'zod';
import type { VerifyWebhook } from '../webhooks/delivery';

/** Whose subscriptions may have changed. A transfer names two users. */
export const BillingEvent = z.object({ userIds: z.array(z.uuid()) });
export type BillingEvent = z.infer<typeof BillingEvent>;

/** The service that knows what each user has bought in the app stores. */
export interface Billing {
  /** The user's latest premium subscription, even if it has expired. Null if they have none. */
  subscriptionOf: (userId: string) => Promise<Subscription | null>;
  /** Erases what the service holds about a user. It can't cancel their store subscription. */
  forget: (userId: string) => Promise<void>;
  verifyWebhook: VerifyWebhook<BillingEvent>;
}
