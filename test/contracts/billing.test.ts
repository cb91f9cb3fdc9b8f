import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@mileage/core/day';
import { isActive } from '@mileage/core/premium/api';
import { createRevenueCatBilling } from '@mileage/server/adapters/revenuecat-billing';
import { ForgedWebhook } from '@mileage/server/features/webhooks/delivery';
import { describe, expect, test } from 'vitest';
import { createBillingStandIn } from '../../dev/server/stand-ins/billing';
import { mockNetwork } from './network';
import { REVENUECAT_SETTINGS, revenueCatApi } from './revenuecat-api';
import { bareSurroundings } from './surroundings';

const network = mockNetwork();
const surroundings = await bareSurroundings();

const inDays = (days) => Date.now() + days * DAY_MS;

function standIn() {
  const billing = createBillingStandIn(surroundings);
  return { ...billing, billing, lastWebhook: () => surroundings.deliveries.at(-1) };
}

function revenueCat() {
  const { handlers, amend, webhook } = revenueCatApi();
  network.use(...handlers);
  const date = (days) => new Date(inDays(days)).toISOString().replace(/\.\d+/, '');
  return {
    billing: createRevenueCatBilling(REVENUECAT_SETTINGS),
    subscribe: (userId) => amend(userId, { expires_date: date(30) }),
    cancel: (userId) => amend(userId, { unsubscribe_detected_at: date(0) }),
    failRenewal: (userId) =>
      amend(userId, { billing_issues_detected_at: date(0), grace_period_expires_date: date(46) }),
    expire: (userId) => amend(userId, { expires_date: date(0) }),
    lastWebhook: (userId) => webhook({ type: 'INITIAL_PURCHASE', app_user_id: userId }),
    webhook,
  };
}

describe.each([
  ['the stand-in', standIn],
  ['RevenueCat', revenueCat],
])('Billing: %s', (_, start) => {
  async function subscribed() {
    const [vendor, userId] = [start(), randomUUID()];
    await vendor.subscribe(userId);
    return { vendor, userId, read: () => vendor.billing.subscriptionOf(userId) };
  }

  test('knows nothing of a user who never bought, or was forgotten', async () => {
    const { vendor, userId, read } = await subscribed();
    expect(await vendor.billing.subscriptionOf(randomUUID())).toBeNull();
    await vendor.billing.forget(userId);
    await vendor.billing.forget(userId);
    expect(await read()).toBeNull();
  });

  test.each([
    ['subscribe', 30, { willRenew: true, hasBillingIssue: false, isSandbox: true }],
    ['cancel', 30, { willRenew: false }],
    ['failRenewal', 46, { hasBillingIssue: true }],
    ['expire', 0, {}],
  ])('after %s, premium lasts %i days', async (action, days, fields) => {
    const { vendor, userId, read } = await subscribed();
    await vendor[action](userId);
    const subscription = await read();
    expect(subscription).toMatchObject(fields);
    expect([-0.5, 0.5].map((margin) => isActive(subscription, inDays(days + margin)))).toEqual([
      true,
      false,
    ]);
  });

  test('believes a webhook only with its credentials', async () => {
    const { vendor, userId } = await subscribed();
    const { verifyWebhook } = vendor.billing;
    const delivery = vendor.lastWebhook(userId);
    const verified = await verifyWebhook(delivery);
    expect(verified.event).toEqual({ userIds: [userId] });
    expect(await verifyWebhook(delivery)).toEqual(verified);
    for (const headers of [{}, { authorization: 'Bearer guess', signature: 'guess' }]) {
      await expect(verifyWebhook({ ...delivery, headers })).rejects.toThrow(ForgedWebhook);
    }
  });
});

describe('RevenueCat in particular', () => {
  test('a transfer names both users, and no anonymous customer', async () => {
    const { billing, webhook } = revenueCat();
    const [from, to] = [randomUUID(), randomUUID()];
    const transfer = {
      type: 'TRANSFER',
      transferred_from: [from, '$RCAnonymousID:1'],
      transferred_to: [to],
    };
    expect((await billing.verifyWebhook(webhook(transfer))).event.userIds).toEqual([from, to]);
    expect(await billing.verifyWebhook(webhook({ app_user_id: '$RCAnonymousID:1' }))).toBeNull();
  });

  test('a refusal is an error, never “no subscription”', async () => {
    revenueCat();
    const billing = createRevenueCatBilling({ ...REVENUECAT_SETTINGS, secretKey: 'revoked' });
    await expect(billing.subscriptionOf(randomUUID())).rejects.toMatchObject({ code: 401 });
  });
});
