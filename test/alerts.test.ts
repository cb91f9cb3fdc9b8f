import { randomUUID } from 'node:crypto';
import { signIn, signOut } from '@mileage/core/accounts/api';
import { setPushToken } from '@mileage/core/alerts/api';
import { MINUTE_MS, monthPeriod } from '@mileage/core/day';
import { alertRuleId } from '@mileage/core/records/alert-rule';
import { remove, upsert } from '@mileage/core/records/changes';
import { afterAll, afterEach, beforeEach, expect, test, vi } from 'vitest';
import { listLimits } from '../apps/mobile/src/features/alerts/queries';
import { testPhone } from './support/phone';
import { startTestServer, TEST_PASSWORD } from './support/server';
import { addBusiness, emptyStore, expense } from './support/store';

const server = await startTestServer();
afterAll(() => server.close());

const setClock = (time: string) => (server.clock.offsetMs = Date.parse(time) - Date.now());
beforeEach(() => void setClock('2026-03-20T15:00Z'));
afterEach(() => vi.restoreAllMocks());

async function phoneOf(session, isRegistered = true) {
  const phone = await testPhone(
    server,
    session,
    await emptyStore({ now: () => server.clock.now() }),
  );
  const token = `ExponentPushToken[${randomUUID()}]`;
  if (isRegistered) await phone.api.call(setPushToken, { token });
  async function save(...changes) {
    await phone.store.write(changes);
    await phone.syncUp();
  }
  async function received() {
    await server.runJobs();
    return server.push.collect(token);
  }
  return { ...phone, token, save, received };
}

/** An owner whose limit on meals is $100. */
async function limited({ language = 'en', isRegistered = true } = {}) {
  const owner = await server.signUp({ language });
  const phone = await phoneOf(owner, isRegistered);
  const { businessId } = await addBusiness(phone.store);
  const limit = (dollars, categoryKey = 'meals') =>
    upsert('alertRules', {
      id: alertRuleId(businessId, categoryKey),
      businessId,
      categoryKey,
      monthlyLimitCents: dollars * 100,
    });
  const meal = (dollars, fields = {}) =>
    expense(businessId, {
      amountCents: Math.round(-100 * dollars),
      categoryKey: 'meals',
      ...fields,
    });
  await phone.save(limit(100));
  return { owner, phone, businessId, limit, meal };
}

test('a limit alerts once, when it is passed, and again the next month', async () => {
  const { phone, businessId, limit, meal } = await limited({ language: 'fr' });
  await phone.save(meal(100));
  expect(await phone.received()).toEqual([]);

  await phone.save(meal(0.01));
  expect(await phone.received()).toMatchObject([
    {
      title: 'Repas\u00a0: limite dépassée',
      body: expect.stringMatching(/a dépensé 100,01\s\$ en mars 2026/),
      route: `/spending?businessId=${businessId}&month=2026-03-01&categoryKey=meals`,
    },
  ]);

  await phone.save(meal(60), remove('alertRules', limit(100).id));
  await phone.save(limit(120));
  expect(await phone.received()).toEqual([]);

  setClock('2026-04-02T15:00Z');
  await phone.save(meal(130, { date: '2026-04-02' }));
  expect(await phone.received()).toHaveLength(1);
});

test('transfers, sales tax, draws, personal spending and unconfirmed scans are no spending', async () => {
  const { phone, limit, meal } = await limited();
  await phone.save(
    limit(100, null),
    ...['transfer', 'sales-tax', 'owner-draw'].map((categoryKey) => meal(500, { categoryKey })),
    meal(500, { isBusiness: false }),
    meal(500, { status: 'pending', source: 'receipt' }),
  );
  expect(await phone.received()).toEqual([]);
  await phone.save(meal(101, { categoryKey: 'rent' }));
  expect(await phone.received()).toMatchObject([{ title: 'Spending: over your limit' }]);
});

test('two phones that pass a limit between them each get the same one alert', async () => {
  const { owner, phone, limit, meal } = await limited();
  const other = await phoneOf(
    await owner.call(signIn, { email: owner.user.email, password: TEST_PASSWORD }),
  );
  await other.syncUp();
  await Promise.all([phone.save(limit(90), meal(60)), other.save(limit(95), meal(70))]);
  await Promise.all([server.runJobs(), server.runJobs()]);
  const first = await phone.received();
  expect(first).toHaveLength(1);
  expect(await other.received()).toEqual(first);
});

test('an offline edit still alerts after the month has ended, but old history never does', async () => {
  const { phone, meal } = await limited();
  await phone.save(meal(900, { date: '2026-02-10' }), meal(900, { date: '2025-03-10' }));
  expect(await phone.received()).toEqual([]);
  await phone.store.write([meal(150, { date: '2026-03-31' })]);
  setClock('2026-04-03T15:00Z');
  await phone.syncUp();
  expect(await phone.received()).toMatchObject([{ body: expect.stringContaining('March 2026') }]);
});

test('a bank import alerts while the app is closed, without counting a purchase twice', async () => {
  const { owner, phone, businessId, meal } = await limited();
  const fromBank = (dollars, merchant) =>
    server.services.books.edit(owner.user.id, ({ write }) =>
      write([meal(dollars, { merchant, descriptor: merchant, status: 'pending', source: 'bank' })]),
    );
  await phone.save(meal(80, { merchant: 'Corner Diner' }));
  await fromBank(80, 'Corner Diner');
  expect(await phone.received()).toEqual([]);

  await fromBank(25, 'Noodle Bar');
  expect(await phone.received()).toMatchObject([
    { body: expect.stringMatching(/spent \$105\.00.*counts \$25\.00 from your bank/) },
  ]);

  await phone.syncUp();
  const business = await phone.store.find('businesses', businessId);
  expect(await listLimits(phone.store, business, monthPeriod('2026-03-20'))).toMatchObject([
    { spentCents: 10_500, unreviewedCents: 2500, isCrossed: true },
  ]);
});

test('a bank’s copy of a file’s line that was joined is no new spending', async () => {
  const { owner, phone, meal } = await limited();
  const [date, descriptor] = ['2026-03-14', 'CORNER DINER'];
  await server.services.books.edit(owner.user.id, ({ write }) =>
    write([
      meal(80, { date, descriptor, postedOn: date }),
      meal(80, { date, descriptor, source: 'import', deletedAt: 1 }),
      meal(80, { date, descriptor: 'JDL HOLDINGS', source: 'bank', status: 'pending' }),
    ]),
  );
  expect(await phone.received()).toEqual([]);
});

test('an alert waits for a phone that can show it', async () => {
  const { phone, meal } = await limited({ isRegistered: false });
  await phone.save(meal(150));
  expect(await phone.received()).toEqual([]);
  await phone.api.call(setPushToken, { token: phone.token });
  expect(await phone.received()).toHaveLength(1);
});

test.each([
  ['has turned alerts off', (phone) => phone.api.call(setPushToken, { token: null })],
  ['has signed out', (phone) => phone.api.call(signOut, {})],
  [
    'is now someone else’s',
    async ({ token }) => (await server.signUp()).call(setPushToken, { token }),
  ],
])('a phone that %s gets none', async (_, leave) => {
  const { owner, phone, meal } = await limited();
  await leave(phone);
  await server.services.books.edit(owner.user.id, ({ write }) => write([meal(150)]));
  expect(await phone.received()).toEqual([]);
});

test('a failed push is tried again, and a phone that is gone is dropped', async () => {
  const { phone, limit, meal } = await limited();
  vi.spyOn(server.push, 'send').mockRejectedValueOnce(new Error('Expo is down'));
  await phone.save(meal(150));
  await expect(phone.received()).rejects.toThrow('Expo is down');
  await server.runJobs(MINUTE_MS);
  expect(await phone.received()).toHaveLength(1);

  vi.spyOn(server.push, 'receipt').mockResolvedValue('gone');
  await server.runJobs(15 * MINUTE_MS);
  await phone.save(limit(10, null));
  expect(await phone.received()).toEqual([]);
});
