import * as accounts from '@mileage/core/accounts/api';
import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, test } from 'vitest';
import { createTestDatabase } from '../../../../test/support/database';
import { newEmail, startTestServer } from '../../../../test/support/server';
import { createLog } from '../log';
import { networkOf, RATE_LIMITS } from './rate-limits';

const APP_ORIGIN = 'http://app.example.test';
const logged = [];
const database = await createTestDatabase();
const options = {
  databaseUrl: database.url,
  appUrl: APP_ORIGIN,
  rateLimits: RATE_LIMITS,
  log: createLog('info', { write: (line) => logged.push(line) }),
};
// Both migrate the same empty database at once.
const [server, twin] = await Promise.all([startTestServer(options), startTestServer(options)]);
afterAll(async () => {
  await Promise.all([server.close(), twin.close()]);
  await database.drop();
});

const post = (payload, type = 'application/json') =>
  server.app.inject({
    method: 'POST',
    url: accounts.signIn.path,
    headers: { 'content-type': type },
    payload,
  });

describe('requests', () => {
  test.each([
    ['broken JSON', () => post('{"email":'), 400, 'invalid-input'],
    ['no body', () => post(''), 400, 'invalid-input'],
    ['a form', () => post('email=a', 'application/x-www-form-urlencoded'), 400, 'invalid-input'],
    ['deep nesting', () => post('['.repeat(30_000) + ']'.repeat(30_000)), 400, 'invalid-input'],
    ['a large body', () => post(JSON.stringify('x'.repeat(65_536))), 413, 'too-large'],
    ['a broken address', () => server.app.inject('/v1/%zz'), 400, 'invalid-input'],
    ['an unknown address', () => server.app.inject('/v1/nothing'), 404, 'not-found'],
  ])('%s gets a code and nothing more', async (_name, send, status, code) => {
    const response = await send();
    expect([response.statusCode, response.json()]).toEqual([status, { code }]);
  });

  test('every route that isn’t public needs a session', async () => {
    const guarded = server.routes.filter(({ isPublic }) => !isPublic);
    expect(guarded.map(({ path }) => path)).toContain(accounts.currentSession.path);
    for (const { method, path: url } of guarded) {
      for (const headers of [{}, { authorization: 'Bearer made.up' }]) {
        expect((await server.app.inject({ method, url, headers })).statusCode, url).toBe(401);
      }
    }
  });

  test('signing out on one server holds on another at once', async () => {
    const owner = await server.signUp();
    const askTwin = () => twin.client(owner.token).call(accounts.currentSession, {});
    await askTwin();
    await owner.call(accounts.signOut, {});
    await expect(askTwin()).rejects.toThrow('signed-out');
  });

  test('only the app’s origin may call from a browser', async () => {
    const allowed = async (origin) => {
      const headers = { origin, 'access-control-request-method': 'POST' };
      const response = await server.app.inject({
        method: 'OPTIONS',
        url: accounts.signOut.path,
        headers,
      });
      return response.headers['access-control-allow-origin'];
    };
    expect(await allowed(APP_ORIGIN)).toBe(APP_ORIGIN);
    expect(await allowed('http://other.example.test')).toBeUndefined();
  });

  test('answers are neither cached nor sniffed', async () => {
    expect((await server.app.inject('/ready')).headers).toMatchObject({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
    });
  });

  test('the OpenAPI description gives each call’s input and whether it needs a session', async () => {
    const { paths } = (await server.app.inject('/openapi.json')).json();
    const { requestBody } = paths[accounts.signIn.path].post;
    expect(requestBody.content['application/json'].schema.required).toEqual(['email', 'password']);
    expect(paths[accounts.signOut.path].post.security).toEqual([{ session: [] }]);
  });
});

describe('rate limits', () => {
  test.each([
    ['passwords', accounts.signIn, 10],
    ['codes', accounts.signInWithCode, 20],
    ['reset mails', accounts.requestPasswordReset, 5],
  ])('%s for one address are counted across servers', async (_name, route, limit) => {
    const payload = { email: newEmail(), password: 'guess', code: '123456', language: 'en' };
    const answers = await Promise.all(
      Array.from({ length: limit + 2 }, (_, n) =>
        [server, twin][n % 2].app.inject({ method: 'POST', url: route.path, payload }),
      ),
    );
    const refused = answers.filter(({ statusCode }) => statusCode === 429);
    expect(refused).toHaveLength(2);
    expect(Number(refused[0].headers['retry-after'])).toBeGreaterThan(0);
  });

  test('one IP address is limited, whatever it claims to forward', async () => {
    const tryLink = async (remoteAddress, n) => {
      const response = await server.app.inject({
        method: 'POST',
        url: accounts.signInWithLink.path,
        payload: { token: 'x', language: 'en' },
        headers: { 'x-forwarded-for': `198.51.100.${n}` },
        remoteAddress,
      });
      return response.json().code;
    };
    for (let n = 0; n < 60; n++) expect(await tryLink('192.0.2.1', n)).toBe('link-expired');
    expect(await tryLink('192.0.2.1', 60)).toBe('too-many-requests');
    expect(await tryLink('192.0.2.2', 60)).toBe('link-expired');
  });

  test('sign-up tells one IP address about ten email addresses an hour, on all servers', async () => {
    const { email } = (await server.signUp()).user;
    const payload = { email, password: 'a stranger’s password', language: 'en' };
    const request = {
      method: 'POST',
      url: accounts.signUp.path,
      payload,
      remoteAddress: '192.0.2.9',
    };
    const codes = [];
    for (let n = 0; n < 11; n++)
      codes.push((await [server, twin][n % 2].app.inject(request)).json().code);
    expect(codes).toEqual([...Array(10).fill('email-taken'), 'too-many-requests']);
  });

  test('an IPv6 network counts as one address', () => {
    expect(networkOf('2001:db8:0:1::1')).toBe(networkOf('2001:db8:0:1:ffff::2'));
    expect(networkOf('2001:db8:0:1::1')).not.toBe(networkOf('2001:db8:0:2::1'));
    expect(networkOf('::ffff:192.0.2.1')).toBe('192.0.2.1');
  });
});

test('the log names routes and failures, and nothing that was sent', async () => {
  const owner = await server.signUp({ email: 'marked@example.test' });
  await server.app.inject('/link?purpose=reset&token=marked');
  await server.app.inject('/marked');
  // PostgreSQL quotes the whole failing row.
  await server.db.execute(sql`alter table users add check (language <> 'fr')`);
  await expect(owner.call(accounts.setLanguage, { language: 'fr' })).rejects.toThrow(
    'server-error',
  );
  await expect(server.signUp({ email: 'marked.too@example.test', language: 'fr' })).rejects.toThrow(
    'server-error',
  );

  const log = logged.join('');
  expect(log).toContain(`"route":"${accounts.setLanguage.path}","status":500`);
  expect(log).toContain('"code":"23514"');
  for (const secret of ['marked', owner.token, '192.0.2.1']) expect(log).not.toContain(secret);
});

test('a server that loses its database stays alive and says that it isn’t ready', async () => {
  const owner = await server.signUp();
  await database.drop();
  expect((await server.app.inject('/health')).statusCode).toBe(200);
  expect((await server.app.inject('/ready')).statusCode).toBe(503);
  // An outage must not look like an ended session.
  await expect(owner.call(accounts.currentSession, {})).rejects.toThrow('server-error');
});
