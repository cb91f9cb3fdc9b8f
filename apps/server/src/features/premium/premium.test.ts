import { randomUUID } from 'node:crypto';
import { startBankLink } from '@mileage/core/bank/api';
import { DAY_MS, MINUTE_MS } from '@mileage/core/day';
import { getEntitlement, refreshEntitlement } from '@mileage/core/premium/api';
import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';
import { signEvent } from '../../../../../dev/server/stand-ins/signed-event';
import { startTestServer } from '../../../../../test/support/server';
import { createLog } from '../../log';
import { webhookEvents } from '../webhooks/tables';
import { requirePremium } from './entitlement';

const server = await startTestServer({ log: createLog('silent') });
afterEach(() => vi.restoreAllMocks());
afterAll(() => server.close());

async function subscriber() {
  const owner = await server.signUp();
  await server.billing.subscribe(owner.user.id);
  await server.runJobs();
  return { userId: owner.user.id, entitlement: () => owner.call(getEntitlement, {}) };
}

describe('entitlement', () => {
  test('comes from the billing service, not from the app’s say-so', async () => {
    const owner = await server.signUp();
    expect(await owner.call(refreshEntitlement, {})).toMatchObject({ isPremium: false });
    await expect(requirePremium(server.services, owner.user.id)).rejects.toThrow(
      'premium-required',
    );
    await server.billing.subscribe(owner.user.id);
    expect(await owner.call(refreshEntitlement, {})).toMatchObject({ isPremium: true });
    await requirePremium(server.services, owner.user.id);
  });

  test('outlasts cancelling, and ends on time without any event', async () => {
    const { userId, entitlement } = await subscriber();
    await server.billing.cancel(userId);
    await server.passTime(29 * DAY_MS);
    expect(await entitlement()).toMatchObject({
      isPremium: true,
      subscription: { willRenew: false },
    });
    server.clock.offsetMs += DAY_MS;
    expect(await entitlement()).toMatchObject({ isPremium: false });
  });

  test('the sweep finds a renewal and a refund whose webhooks were lost', async () => {
    const { userId, entitlement } = await subscriber();
    await server.passTime(30 * DAY_MS + MINUTE_MS);
    expect(await entitlement()).toMatchObject({ isPremium: true });

    vi.spyOn(server.billing, 'verifyWebhook').mockResolvedValueOnce(null);
    await server.billing.expire(userId);
    await server.passTime(DAY_MS + MINUTE_MS);
    expect(await entitlement()).toMatchObject({ isPremium: false });
  });

  test('a first purchase is found though its webhook is lost and the app never returns', async () => {
    const owner = await server.signUp();
    await owner.call(refreshEntitlement, {});
    vi.spyOn(server.billing, 'verifyWebhook').mockResolvedValueOnce(null);
    await server.billing.subscribe(owner.user.id);
    await server.passTime(11 * MINUTE_MS);
    expect(await owner.call(getEntitlement, {})).toMatchObject({ isPremium: true });
  });

  test('a server without the vendors’ keys says that their features are off', async () => {
    const bare = await startTestServer({
      databaseUrl: server.databaseUrl,
      billing: undefined,
      bank: undefined,
    });
    const owner = await bare.signUp();
    expect((await owner.call(getEntitlement, {})).features).toMatchObject({
      billing: false,
      bank: false,
    });
    await expect(owner.call(refreshEntitlement, {})).rejects.toThrow('feature-off');
    await expect(
      owner.call(startBankLink, { businessId: randomUUID(), platform: 'ios' }),
    ).rejects.toThrow('feature-off');
    await bare.close();
  });
});

describe('the webhook inbox', () => {
  const deliver = async (delivery) =>
    (await server.app.inject({ method: 'POST', url: '/webhooks/billing', ...delivery })).statusCode;

  test('refuses an altered or empty body, and stores nothing', async () => {
    const before = await server.db.$count(webhookEvents);
    const { body, headers } = signEvent({ userIds: [randomUUID()] });
    expect(await deliver({ headers, body: Buffer.concat([body, Buffer.from(' ')]) })).toBe(400);
    expect(await deliver({})).toBe(400);
    expect(await server.db.$count(webhookEvents)).toBe(before);
  });

  test('answers first, handles a repeat once, and retries a failure', async () => {
    const { userId } = await subscriber();
    const asked = vi
      .spyOn(server.billing, 'subscriptionOf')
      .mockRejectedValueOnce(new Error('down'));
    const delivery = signEvent({ userIds: [userId] });
    expect(await Promise.all([deliver(delivery), deliver(delivery)])).toEqual([200, 200]);
    expect(asked).not.toHaveBeenCalled();
    expect(
      (await server.db.select().from(webhookEvents)).flatMap(Object.values).join(),
    ).not.toContain(userId);

    await expect(server.runJobs()).rejects.toThrow('down');
    await server.runJobs(MINUTE_MS);
    await deliver(delivery);
    await server.runJobs();
    expect(asked).toHaveBeenCalledTimes(2);
  });
});
