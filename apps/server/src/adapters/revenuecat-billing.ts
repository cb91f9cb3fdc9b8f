import { createHash, timingSafeEqual } from 'node:crypto';
import type { Subscription } from '@mileage/core/premium/api';
import { uniq } from 'es-toolkit';
import { z } from 'zod';
import type { Billing } from '../features/premium/billing';
import { ForgedWebhook } from '../features/webhooks/delivery';
import { VENDOR_TIMEOUT_MS } from '../vendor';

// RevenueCat has no server SDK for Node, so this speaks its REST API.
const SUBSCRIBERS_URL = 'https://api.revenuecat.com/v1/subscribers';
const ENTITLEMENT = 'premium';

const Moment = z.iso.datetime({ offset: true }).transform(Date.parse).nullish();

const Subscriber = z.object({
  entitlements: z.record(
    z.string(),
    z.object({
      product_identifier: z.string(),
      expires_date: Moment,
      grace_period_expires_date: Moment,
    }),
  ),
  subscriptions: z.record(
    z.string(),
    z.object({
      is_sandbox: z.boolean(),
      unsubscribe_detected_at: Moment,
      billing_issues_detected_at: Moment,
    }),
  ),
});

const UserIds = z.array(z.string()).nullish();
const WebhookEvent = z.object({
  id: z.string(),
  app_user_id: z.string().nullish(),
  aliases: UserIds,
  transferred_from: UserIds,
  transferred_to: UserIds,
});

class RevenueCatError extends Error {
  override readonly name = 'RevenueCatError';

  constructor(readonly code: number) {
    super(`RevenueCat answered ${code}.`);
  }
}

function toSubscription({
  entitlements,
  subscriptions,
}: z.infer<typeof Subscriber>): Subscription | null {
  const entitlement = entitlements[ENTITLEMENT];
  if (!entitlement) return null;
  const { expires_date: paidUntil, grace_period_expires_date: graceUntil } = entitlement;
  const purchase = subscriptions[entitlement.product_identifier];
  return {
    expiresAt: paidUntil ? Math.max(paidUntil, graceUntil ?? 0) : null,
    willRenew: purchase !== undefined && !purchase.unsubscribe_detected_at,
    hasBillingIssue: Boolean(purchase?.billing_issues_detected_at),
    isSandbox: purchase?.is_sandbox ?? false,
  };
}

const digestOf = (text: string) => createHash('sha256').update(text).digest();

interface RevenueCatSettings {
  secretKey: string;
  /** The `Authorization` header that RevenueCat is set to send with webhooks. */
  webhookAuthorization: string;
}

export function createRevenueCatBilling({
  secretKey,
  webhookAuthorization,
}: RevenueCatSettings): Billing {
  const call = (method: 'GET' | 'DELETE', userId: string) =>
    fetch(`${SUBSCRIBERS_URL}/${encodeURIComponent(userId)}`, {
      method,
      headers: { authorization: `Bearer ${secretKey}` },
      signal: AbortSignal.timeout(VENDOR_TIMEOUT_MS),
    });

  return {
    async subscriptionOf(userId) {
      const response = await call('GET', userId);
      if (!response.ok) throw new RevenueCatError(response.status);
      const { subscriber } = z.object({ subscriber: Subscriber }).parse(await response.json());
      return toSubscription(subscriber);
    },

    async forget(userId) {
      const { ok, status } = await call('DELETE', userId);
      if (!ok && status !== 404) throw new RevenueCatError(status);
    },

    async verifyWebhook({ body, headers: { authorization = '' } }) {
      if (!timingSafeEqual(digestOf(authorization), digestOf(webhookAuthorization))) {
        throw new ForgedWebhook();
      }
      const { event } = await z
        .object({ event: WebhookEvent })
        .parseAsync(JSON.parse(body.toString()));
      const named = [
        event.app_user_id,
        event.aliases,
        event.transferred_from,
        event.transferred_to,
      ];
      // RevenueCat's own ids for anonymous customers are not users of ours.
      const userIds = uniq(named.flat().flatMap((id) => z.uuid().safeParse(id).data ?? []));
      return userIds.length > 0 ? { id: event.id, event: { userIds } } : null;
    },
  };
}
