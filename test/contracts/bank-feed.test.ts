import { randomUUID } from 'node:crypto';
import { inspect } from 'node:util';
import { createPlaidFeed } from '@mileage/server/adapters/plaid/plaid-feed';
import { fetchUpdate } from '@mileage/server/features/bank/fetch-update';
import { ForgedWebhook } from '@mileage/server/features/webhooks/delivery';
import { generateKeyPair } from 'jose';
import { describe, expect, test } from 'vitest';
import { createBankStandIn } from '../../dev/server/stand-ins/bank/bank';
import { mockNetwork } from './network';
import { PLAID_SETTINGS, plaidApi, plaidTransaction } from './plaid-api';
import { bareSurroundings } from './surroundings';

const network = mockNetwork();
const surroundings = await bareSurroundings();

const linkRequest = (userId = randomUUID()) => ({
  userId,
  country: 'US',
  language: 'en',
  platform: 'ios',
});

function standIn(userId) {
  const feed = createBankStandIn(surroundings);
  const post = (id, dollarsOut, isPending = false) =>
    feed.post(userId, {
      id,
      descriptor: 'ORR HARDWARE',
      amountCents: -100 * dollarsOut,
      isPending,
    });
  return {
    feed,
    signIn: feed.signIn,
    post,
    modify: post,
    withdraw: (id) => feed.withdraw(userId, id),
    failLogin: () => feed.failLogin(userId),
    goDown: () => feed.startOutage(userId),
    lastWebhook: () => surroundings.deliveries.at(-1),
  };
}

async function plaid() {
  const api = await plaidApi();
  network.use(...api.handlers);
  const { item } = api;
  const line = (transaction_id, amount, pending = false) => [
    plaidTransaction({ transaction_id, amount, pending }),
  ];
  return {
    ...api,
    feed: createPlaidFeed(PLAID_SETTINGS),
    signIn: () => 'public-sandbox-1',
    post: (...fields) => item.pages.push({ added: line(...fields) }),
    modify: (...fields) => item.pages.push({ modified: line(...fields) }),
    withdraw: (transaction_id) =>
      item.pages.push({ removed: [{ transaction_id, account_id: 'checking' }] }),
    failLogin: () => (item.error = ['ITEM_ERROR', 'ITEM_LOGIN_REQUIRED']),
    goDown: () => (item.error = ['INSTITUTION_ERROR', 'INSTITUTION_DOWN']),
    lastWebhook: () => api.webhook('SYNC_UPDATES_AVAILABLE'),
  };
}

describe.each([
  ['the stand-in', standIn],
  ['Plaid', plaid],
])('BankFeed: %s', (_, start) => {
  async function linked() {
    const request = linkRequest();
    const vendor = await start(request.userId);
    const { feed } = vendor;
    const item = await feed.exchange(await vendor.signIn(await feed.createLinkToken(request)));
    const after = (cursor) => fetchUpdate(feed, item.accessToken, { cursor, needsHistory: false });
    return { ...vendor, ...item, after };
  }

  test('describes the bank and its spending accounts', async () => {
    const { feed, accessToken } = await linked();
    expect(await feed.describe(accessToken)).toMatchObject({
      institution: expect.stringContaining('Bank'),
      accounts: [{ kind: 'bank', mask: '4821', currency: 'USD' }, { kind: 'card' }],
    });
  });

  test('gives what changed after a cursor, and the same again if asked again', async () => {
    const { after, post, modify, withdraw } = await linked();
    const { cursor } = await after(null);
    await post('held', 50, true);
    await post('posted', 60);
    const added = await after(cursor);
    expect(added.lines).toMatchObject([{ amountCents: -6000, descriptor: 'ORR HARDWARE' }]);
    expect(await after(cursor)).toEqual(added);
    expect(await after(added.cursor)).toEqual({ lines: [], removedIds: [], cursor: added.cursor });

    const [{ id }] = added.lines;
    await modify('posted', -7);
    expect((await after(added.cursor)).lines).toMatchObject([{ id, amountCents: 700 }]);
    await withdraw('posted');
    expect(await after(added.cursor)).toMatchObject({ lines: [], removedIds: [id] });
  });

  test.each([
    ['failLogin', 'login'],
    ['goDown', 'unavailable'],
  ])('after %s, fails with the reason %s and no secret', async (mishap, reason) => {
    const vendor = await linked();
    await vendor[mishap]();
    const error = await vendor.after(null).catch((thrown) => thrown);
    expect(error).toMatchObject({ name: 'BankFeedError', reason });
    const everything = inspect(error, { depth: null, showHidden: true });
    expect(everything).not.toContain(vendor.accessToken);
    expect(everything).not.toContain(PLAID_SETTINGS.secret);
  });

  test('removing is final, and can be repeated', async () => {
    const { feed, accessToken, after } = await linked();
    await feed.remove(accessToken);
    await feed.remove(accessToken);
    await expect(after(null)).rejects.toMatchObject({ reason: 'gone' });
  });

  test('believes a webhook only if it is signed and unaltered', async () => {
    const { feed, post, lastWebhook, itemId } = await linked();
    await post('posted', 60);
    const { body, headers } = await lastWebhook();
    const verified = await feed.verifyWebhook({ body, headers });
    expect(verified.event).toEqual({ itemId, kind: 'changed' });
    expect(await feed.verifyWebhook({ body, headers })).toEqual(verified);
    const altered = Buffer.concat([body, Buffer.from(' ')]);
    await expect(feed.verifyWebhook({ body: altered, headers })).rejects.toThrow(ForgedWebhook);
    await expect(feed.verifyWebhook({ body, headers: {} })).rejects.toThrow(ForgedWebhook);
  });
});

describe('Plaid in particular', () => {
  test('asks for transactions only, and for no product when signing in again', async () => {
    const { feed, requests } = await plaid();
    await feed.createLinkToken({ ...linkRequest(), country: 'CA', language: 'fr' });
    expect(requests['/link/token/create']).toMatchObject({
      products: ['transactions'],
      transactions: { days_requested: 730 },
      country_codes: ['CA'],
      language: 'fr',
      webhook: PLAID_SETTINGS.webhookUrl,
      redirect_uri: PLAID_SETTINGS.redirectUri,
    });

    await feed.createLinkToken({ ...linkRequest(), platform: 'android', accessToken: 'access' });
    const again = requests['/link/token/create'];
    expect(again).toMatchObject({
      access_token: 'access',
      android_package_name: PLAID_SETTINGS.androidPackage,
    });
    expect([again.products, again.redirect_uri]).toEqual([undefined, undefined]);
  });

  test('an early answer has no cursor', async () => {
    const { feed } = await plaid();
    expect(await feed.changesAfter('access', null)).toMatchObject({ cursor: null, hasMore: false });
  });

  test('takes exact cents, the day of purchase, the bank’s wording and only a sure category', async () => {
    const { feed, item } = await plaid();
    const fuel = (confidence_level) => ({
      primary: 'TRANSPORTATION',
      detailed: 'TRANSPORTATION_GAS',
      confidence_level,
    });
    const added = [
      {
        amount: 19.99,
        authorized_date: '2026-12-31',
        original_description: 'ORR #12',
        personal_finance_category: fuel('HIGH'),
      },
      { amount: -4.35, merchant_name: ' ', personal_finance_category: fuel('LOW') },
    ];
    item.pages.push({ added: added.map(plaidTransaction) });
    expect((await feed.changesAfter('access', null)).lines).toMatchObject([
      {
        amountCents: -1999,
        date: '2026-12-31',
        postedOn: '2027-01-04',
        descriptor: 'ORR #12',
        categoryKey: 'vehicle-fuel',
      },
      { amountCents: 435, date: '2027-01-04', merchant: null, categoryKey: null },
    ]);
  });

  test('refuses a stale webhook or a stranger’s key, and passes over other events', async () => {
    const { feed, webhook } = await plaid();
    const verify = async (...sent) => feed.verifyWebhook(await webhook(...sent));
    const { privateKey: key } = await generateKeyPair('ES256');
    for (const flaw of [{ issuedAt: '6 minutes ago' }, { key }, { kid: 'unknown' }]) {
      await expect(verify('ERROR', flaw)).rejects.toThrow(ForgedWebhook);
    }
    expect((await verify('PENDING_DISCONNECT')).event.kind).toBe('login-expiring');
    expect((await verify('LOGIN_REPAIRED')).event.kind).toBe('login-repaired');
    expect(await verify('DEFAULT_UPDATE')).toBeNull();
  });
});
