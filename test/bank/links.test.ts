import * as api from '@mileage/core/bank/api';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@mileage/core/day';
import { remove } from '@mileage/core/records/changes';
import { BankFeedError } from '@mileage/server/features/bank/bank-feed';
import { findLink } from '@mileage/server/features/bank/links';
import { bankLines, bankLinks } from '@mileage/server/features/bank/tables';
import { createLog } from '@mileage/server/log';
import { eq, sql } from 'drizzle-orm';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { bankCustomer } from '../support/bank';
import { startTestServer } from '../support/server';

let logged = '';
const server = await startTestServer({
  log: createLog('info', { write: (line) => (logged += line) }),
});
afterEach(() => vi.restoreAllMocks());
afterAll(() => server.close());

const TOLL = { descriptor: 'ELM BRIDGE TOLL', amountCents: -275 };
const tokenOf = async ({ userId }, { id }) =>
  (await findLink(server.services, { userId, id })).accessToken;

test('the trial runs seven days from the first link, and subscribing resumes from the cursor', async () => {
  const customer = await bankCustomer(server);
  const { owner, overview, status, entries, post, worded, settle } = customer;
  expect((await overview()).access).toEqual({ kind: 'untried' });
  const first = await customer.link();
  expect(await overview()).toMatchObject({
    access: { daysLeft: 7 },
    links: [{ status: 'active' }],
  });

  await server.passTime(7 * DAY_MS - HOUR_MS);
  await owner.call(api.unlinkBank, { linkId: first.id });
  const second = await customer.link();
  expect((await overview()).access).toEqual({ kind: 'trial', daysLeft: 1 });

  const kept = await entries();
  await server.passTime(HOUR_MS);
  await post(TOLL);
  expect(await status()).toBe('paused');
  expect(await entries()).toEqual(kept);
  await expect(customer.connect()).rejects.toThrow('premium-required');
  await expect(customer.choose(second)).rejects.toThrow('premium-required');

  const pages = vi.spyOn(server.bank, 'changesAfter');
  await server.billing.subscribe(customer.userId);
  await settle();
  expect(await status()).toBe('active');
  expect(await worded(TOLL.descriptor)).toHaveLength(1);
  expect(pages.mock.calls).toEqual([[expect.any(String), expect.any(String)]]);
});

test('a link that rests for a month is given up at the vendor', async () => {
  const customer = await bankCustomer(server);
  const token = await tokenOf(customer, await customer.link());
  await server.passTime(29 * DAY_MS);
  expect(await customer.status()).toBe('paused');
  await server.passTime(2 * DAY_MS);
  expect(await customer.status()).toBe('closed');
  await expect(server.bank.describe(token)).rejects.toMatchObject({ reason: 'gone' });
});

test('a login error asks to reconnect, and nothing is missed meanwhile', async () => {
  const { link, userId, post, status, signIn, owner, settle, worded } = await bankCustomer(server);
  const { id: linkId } = await link();
  await server.bank.failLogin(userId);
  await post(TOLL);
  expect(await status()).toBe('error');

  await signIn(linkId);
  await owner.call(api.resumeBankLink, { linkId });
  await settle();
  expect(await status()).toBe('active');
  expect(await worded(TOLL.descriptor)).toHaveLength(1);

  await server.bank.warnOfExpiry(userId);
  await post(TOLL);
  expect(await status()).toBe('error');
  expect(await worded(TOLL.descriptor)).toHaveLength(2);
});

test('an outage is retried without troubling the owner', async () => {
  const { link, userId, status, settle, worded } = await bankCustomer(server);
  await link();
  vi.spyOn(server.bank, 'changesAfter').mockRejectedValueOnce(
    new BankFeedError('unavailable', 'INSTITUTION_DOWN'),
  );
  await server.bank.post(userId, TOLL);
  await expect(server.runJobs()).rejects.toThrow('INSTITUTION_DOWN');
  expect(await status()).toBe('active');
  await server.runJobs(MINUTE_MS);
  await settle();
  expect(await worded(TOLL.descriptor)).toHaveLength(1);
});

test('rows and cursor commit together', async () => {
  const { link, userId, settle, worded } = await bankCustomer(server);
  await link();
  await server.bank.post(userId, ...Array(60).fill(TOLL));

  const { changesAfter } = server.bank;
  vi.spyOn(server.bank, 'changesAfter')
    .mockImplementationOnce(changesAfter)
    .mockRejectedValueOnce(new BankFeedError('unavailable', 'MUTATION_DURING_PAGINATION'));
  await expect(server.runJobs()).rejects.toThrow('MUTATION_DURING_PAGINATION');

  // Saving the cursor is the last step, after every row is written.
  await server.db.execute(
    sql`alter table bank_links add constraint frozen check (false) not valid`,
  );
  await expect(server.runJobs(MINUTE_MS)).rejects.toThrow('bank_links');
  await server.db.execute(sql`alter table bank_links drop constraint frozen`);
  const stored = await server.services.books.read(userId).list('transactions');
  expect(stored.filter(({ descriptor }) => descriptor === TOLL.descriptor)).toEqual([]);

  await server.runJobs(MINUTE_MS);
  await settle();
  expect(await worded(TOLL.descriptor)).toHaveLength(60);
});

test('an answer that arrives after unlinking is dropped', async () => {
  const { link, owner, post, worded, overview } = await bankCustomer(server);
  const { id: linkId } = await link();
  const { describe } = server.bank;
  vi.spyOn(server.bank, 'describe').mockImplementationOnce(async (token) => {
    await owner.call(api.unlinkBank, { linkId });
    return describe(token);
  });
  await post(TOLL);
  expect(await worded(TOLL.descriptor)).toEqual([]);
  expect((await overview()).links).toEqual([]);
});

test('the sweep covers a lost webhook', async () => {
  const { link, post, settle, worded } = await bankCustomer(server);
  await link();
  vi.spyOn(server.bank, 'verifyWebhook').mockResolvedValueOnce(null);
  await post(TOLL);
  expect(await worded(TOLL.descriptor)).toEqual([]);
  await server.passTime(7 * HOUR_MS);
  await settle();
  expect(await worded(TOLL.descriptor)).toHaveLength(1);
});

test('one owner can’t reach another’s link or accounts', async () => {
  const [mine, theirs] = [await bankCustomer(server), await bankCustomer(server)];
  const link = await theirs.link();
  const { businessId } = theirs;
  expect((await mine.owner.call(api.listBankLinks, { businessId })).links).toEqual([]);
  await expect(mine.signIn(link.id)).rejects.toThrow('not-found');
  await expect(mine.choose(link)).rejects.toThrow('not-found');
  await expect(mine.link([link.accounts[0].accountId])).rejects.toThrow('not-found');
  await expect(mine.owner.call(api.resumeBankLink, { linkId: link.id })).rejects.toThrow(
    'not-found',
  );
  await mine.owner.call(api.unlinkBank, { linkId: link.id });
  expect(await theirs.status()).toBe('active');
});

test.each([
  ['unlinking', ({ owner }, link) => owner.call(api.unlinkBank, { linkId: link.id })],
  [
    'deleting the business',
    ({ store, businessId }) => store.write([remove('businesses', businessId)]),
  ],
  [
    'erasing the user',
    ({ userId }) => server.db.transaction((tx) => server.services.erasure.eraseUser(tx, userId)),
  ],
])('%s ends the access at the vendor', async (_, end) => {
  const customer = await bankCustomer(server);
  const link = await customer.link();
  const token = await tokenOf(customer, link);
  await end(customer, link);
  await customer.settle();
  await expect(server.bank.describe(token)).rejects.toMatchObject({ reason: 'gone' });
  expect(await server.db.$count(bankLinks, eq(bankLinks.id, link.id))).toBe(0);
});

test('tokens, names and wording are neither stored in the clear nor logged', async () => {
  const customer = await bankCustomer(server);
  const token = await tokenOf(customer, await customer.link());
  const rows = [
    ...(await server.db.select().from(bankLinks)),
    ...(await server.db.select().from(bankLines)),
  ];
  const readable = rows.flatMap(Object.values).join() + logged;
  for (const secret of [token, 'Prairie', 'VERIZON']) expect(readable).not.toContain(secret);
});

test('the stand-in bank outlives a restart of the dev server', async () => {
  const customer = await bankCustomer(server);
  const token = await tokenOf(customer, await customer.link());
  const restarted = await startTestServer({ databaseUrl: server.databaseUrl });
  expect(await restarted.bank.changesAfter(token, null)).toEqual(
    await server.bank.changesAfter(token, null),
  );
  await restarted.close();
});
