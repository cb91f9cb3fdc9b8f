import { randomUUID } from 'node:crypto';
import { deleteAccount, signIn, signOut } from '@mileage/core/accounts/api';
import { termsFingerprint } from '@mileage/core/invoices/api';
import { getEntitlement } from '@mileage/core/premium/api';
import { cardIdOf } from '@mileage/core/records/card';
import { create, remove } from '@mileage/core/records/changes';
import { LINKS } from '@mileage/core/records/references';
import { SERVER_OWNED, TABLE_NAMES } from '@mileage/core/records/tables';
import { pull, push } from '@mileage/core/sync/api';
import { pushes } from '@mileage/server/features/sync/tables';
import { mapValues, partition, pick, sortBy } from 'es-toolkit';
import { afterAll, afterEach, describe, expect, test } from 'vitest';
import { premiumOwner, SALE, SHOP } from '../support/payments';
import { everyRecord } from '../support/phone';
import { TEST_PASSWORD } from '../support/server';
import { markedOwner, PHOTO, signInAtBank, startMarkingServer } from './marked-owner';
import { dumpRows, leaks, mediaFiles } from './stored';

const server = await startMarkingServer();
afterAll(() => server.close());
const victim = await markedOwner(server);
const books = await everyRecord(victim.list);

/** Each proves who is asking in its own way, or shows only what was published. */
const PUBLIC = [
  'GET /health',
  'GET /ready',
  'GET /openapi.json',
  'GET /link',
  'GET /c/:slug',
  'GET /c/:slug/logo.png',
  'GET /c/:slug/icon.png',
  'GET /c/:slug/contact.vcf',
  'GET /c/:slug/card.pkpass',
  'GET /c/:slug/google-wallet',
  'GET /fonts/archivo-600.woff2',
  'GET /payments',
  'GET /payments/onboarding',
  'POST /v1/accounts/sign-up',
  'POST /v1/accounts/sign-in',
  'POST /v1/accounts/sign-in/mail',
  'POST /v1/accounts/sign-in/link',
  'POST /v1/accounts/sign-in/code',
  'POST /v1/accounts/password-reset',
  'POST /v1/accounts/password-reset/confirm',
  'POST /webhooks/bank',
  'POST /webhooks/billing',
  'POST /webhooks/payments',
];

/** A route takes its input from these two by name. One that needs another name fails until it is here. */
const VICTIMS_IDS = {
  ...pick(victim, ['businessId', 'linkId', 'logoId', 'paymentId']),
  id: victim.receiptId,
  invoiceId: victim.invoice.id,
  previousId: (await server.db.select().from(pushes))[0].id,
};
const OTHER_INPUT = {
  action: 'replace',
  after: 0,
  amountCents: 100,
  as: 'void',
  choices: victim.choices,
  email: 'intruder@example.test',
  fingerprint: termsFingerprint(victim.invoice),
  history: [],
  language: 'en',
  password: TEST_PASSWORD,
  platform: 'ios',
  question: 'How much did I spend this month?',
  requestId: randomUUID(),
  rows: [],
  sale: SALE,
  shared: {},
  since: victim.today,
  today: victim.today,
  token: 'ExpoPushToken[intruder]',
};

const routes = server.routes
  .filter(({ path }) => !path.startsWith('/dev/'))
  .map((route) => ({ ...route, name: `${route.method} ${route.path}` }));
const [publicRoutes, privateRoutes] = partition(routes, ({ isPublic }) => isPublic);

function requestTo({ method, path }, values, token) {
  const valueOf = (name) => (name in values ? values[name] : expect.fail(`${path} needs ${name}`));
  const fill = (names = []) => Object.fromEntries(names.map((name) => [name, valueOf(name)]));
  const { parameters, requestBody } =
    server.app.swagger().paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
  const json =
    requestBody && fill(Object.keys(requestBody.content['application/json'].schema.properties));
  return server.app.inject({
    method,
    url: path.replace(/:(\w+)/g, (_, name) => valueOf(name)),
    query: fill(parameters?.filter((one) => one.in === 'query').map(({ name }) => name)),
    body: method === 'PUT' ? PHOTO : json,
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(method === 'PUT' && { 'content-type': 'application/octet-stream' }),
    },
  });
}

async function victimsState() {
  const { rows, atVendors } = await dumpRows(server);
  return {
    rows: leaks([...rows, ...atVendors], [victim.userId, victim.account]).sort(),
    files: (await mediaFiles(server)).filter(({ path }) => path.startsWith(victim.userId)),
  };
}
const untouched = await victimsState();

afterEach(async () => {
  await server.runJobs();
  expect(await victimsState()).toEqual(untouched);
});

describe('every route', () => {
  test('is private unless it is listed here', () => {
    expect(publicRoutes.map(({ name }) => name).sort()).toEqual(PUBLIC.sort());
  });

  test.each(privateRoutes)('$name refuses a missing or forged session', async (route) => {
    const [unsigned] = victim.token.split('.');
    for (const token of [null, unsigned, `${unsigned}.${btoa('x'.repeat(32))}`]) {
      const answer = await requestTo(
        route,
        { ...OTHER_INPUT, ...VICTIMS_IDS, publicToken: '' },
        token,
      );
      expect(answer.json()).toEqual({ code: 'signed-out' });
    }
  });

  test.each(publicRoutes.filter(({ path }) => path.startsWith('/webhooks/')))(
    '$name refuses an unsigned event',
    async ({ path }) => {
      const body = { userIds: [victim.userId], account: victim.account };
      expect((await server.app.inject({ method: 'POST', path, body })).statusCode).toBe(400);
    },
  );

  /** Calls them all as a verified subscriber, whom nothing but ownership stops. */
  async function callAll(ids, prepare?) {
    const intruder = await premiumOwner(server);
    const values = { ...OTHER_INPUT, ...ids, publicToken: await signInAtBank(server, intruder) };
    await prepare?.(intruder);
    const spare = await intruder.call(signIn, {
      email: intruder.user.email,
      password: TEST_PASSWORD,
    });
    const statuses = {};
    for (const route of sortBy(privateRoutes, [({ path }) => path === deleteAccount.path])) {
      const { token } = route.path === signOut.path ? spare : intruder;
      const answer = await requestTo(route, values, token);
      const text = answer.rawPayload.toString('latin1');
      expect(leaks([text], [...victim.secrets, victim.userId, victim.account]), route.name).toEqual(
        [],
      );
      statuses[route.name] = answer.statusCode;
    }
    return statuses;
  }

  test('answers another user’s ids as it answers ids that don’t exist', async () => {
    const statuses = await callAll(VICTIMS_IDS);
    expect(statuses).toEqual(await callAll(mapValues(VICTIMS_IDS, () => randomUUID())));

    // Any other status would mean that a call was turned away before its ids were looked at.
    const unusual = Object.entries(statuses).filter(([, status]) => ![200, 404].includes(status));
    expect(unusual).toEqual([
      ['POST /v1/accounts/verification/confirm', 400],
      ['POST /v1/accounts/password', 400],
    ]);
  });

  test('keeps apart a business that another user makes with the same id', async () => {
    const { businessId: id } = victim;
    const makeTwin = ({ write }) =>
      write(
        create('businesses', { ...SHOP, id }),
        create('cards', { id: cardIdOf(id), businessId: id, name: 'Twin' }),
      );
    expect(Math.max(...Object.values(await callAll(VICTIMS_IDS, makeTwin)))).toBeLessThan(500);

    const eraser = await premiumOwner(server);
    await makeTwin(eraser);
    await eraser.write(remove('businesses', id));
  });
});

describe('a push', () => {
  async function refusalOf({ call }, table, row) {
    const rows = [{ table, row, changed: Object.keys(row) }];
    return (await call(push, { id: randomUUID(), rows })).refused[0]?.reason;
  }

  test('can neither change, delete, join nor read another user’s record, in any table', async () => {
    const intruder = await premiumOwner(server);
    const refused = expect.stringMatching(/^(missing-reference|server-owned)$/);
    for (const table of TABLE_NAMES.filter((name) => name !== 'businesses')) {
      // One that the owner typed is refused for its links alone.
      const row = books[table].find(({ source }) => source === 'manual') ?? books[table][0];
      const unlinked = Object.fromEntries(LINKS[table].map(({ field }) => [field, undefined]));
      const own = { ...row, ...unlinked, id: randomUUID(), businessId: intruder.businessId };
      expect(await refusalOf(intruder, table, { ...row, deletedAt: 1 }), table).toEqual(refused);
      expect(await refusalOf(intruder, table, { ...row, id: own.id }), table).toEqual(refused);
      for (const link of LINKS[table].filter(({ field }) => field !== 'businessId')) {
        const joined = { ...own, [link.field]: books[link.table][0].id };
        expect(await refusalOf(intruder, table, joined), `${table}.${link.field}`).toEqual(refused);
      }
    }
    await refusalOf(intruder, 'businesses', {
      ...SHOP,
      id: victim.businessId,
      createdAt: 1,
      deletedAt: 1,
    });
    expect(
      leaks([JSON.stringify(await intruder.call(pull, { after: 0 }))], victim.secrets),
    ).toEqual([]);
  });

  test('cannot forge a payment, or anything else that is the server’s', async () => {
    const forger = await premiumOwner(server);
    for (const [table, owned] of Object.entries(SERVER_OWNED)) {
      const genuine = books[table].filter(
        (row) => owned === 'all' || owned.some((field) => row[field]),
      );
      expect(genuine, table).not.toEqual([]);
      for (const row of genuine) {
        const forged = { ...row, id: randomUUID(), businessId: forger.businessId };
        expect(await refusalOf(forger, table, forged), table).toBe('server-owned');
      }
    }
  });

  test('cannot grant premium, or reach any other table of the server', async () => {
    const owner = await server.signUp();
    const row = { id: owner.user.id, userId: owner.user.id, expiresAt: 4e12, isPremium: true };
    for (const name of Object.keys((await dumpRows(server)).tables)) {
      expect(await refusalOf(owner, name.split('.')[1], row), name).toBe('unsupported');
    }
    expect((await owner.call(getEntitlement, {})).isPremium).toBe(false);
  });
});
