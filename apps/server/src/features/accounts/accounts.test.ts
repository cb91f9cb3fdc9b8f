import * as api from '@mileage/core/accounts/api';
import { DAY_MS, MINUTE_MS } from '@mileage/core/day';
import { sql } from 'drizzle-orm';
import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';
import { accountSteps, NEW_PASSWORD, wait } from '../../../../../test/support/accounts';
import { newEmail, startTestServer, TEST_PASSWORD } from '../../../../../test/support/server';

const server = await startTestServer();
const { call, mailsTo, mailFrom, sessionFor, signInMail, resetMail, byLink, byCode, reset } =
  accountSteps(server);
afterAll(() => server.close());
afterEach(() => vi.useRealTimers());

const language = 'en';

const successes = async (calls) =>
  (await Promise.allSettled(calls)).filter(({ status }) => status === 'fulfilled');

describe('passwords', () => {
  test('sign up, sign in on a second phone, and sign out of only the first', async () => {
    const email = newEmail();
    const first = await server.signUp({ email: ` ${email.toUpperCase()} `, language: 'fr' });
    expect(first.user).toMatchObject({
      email,
      language: 'fr',
      isVerified: false,
      hasPassword: true,
    });

    const second = await call(api.signIn, { email, password: TEST_PASSWORD });
    await first.call(api.signOut, {});

    await expect(sessionFor(first.token)).rejects.toThrow('signed-out');
    expect(await sessionFor(second.token)).toEqual({ token: second.token, user: first.user });
  });

  test('a wrong password and an unknown address get the same answer', async () => {
    const { user } = await server.signUp();
    for (const email of [user.email, newEmail()]) {
      await expect(call(api.signIn, { email, password: 'wrong' })).rejects.toThrow(
        'wrong-password',
      );
    }
  });

  test('an address signs up once', async () => {
    const { user } = await server.signUp();
    await expect(server.signUp(user)).rejects.toThrow('email-taken');
  });

  test.each([
    { password: 'too short' },
    { password: 'x'.repeat(129) },
    { email: 'a@example.test, b@example.test' },
    { email: 'a@example.test\r\nBcc: b@example.test' },
    { language: 'de' },
  ])('sign-up refuses bad input %#', async (fields) => {
    const input = { email: newEmail(), password: TEST_PASSWORD, language, ...fields };
    await expect(call(api.signUp, input)).rejects.toThrow('invalid-input');
  });
});

describe.each([
  ['link', byLink, 'link-expired'],
  ['code', byCode, 'wrong-code'],
])('a sign-in %s', (_way, redeem, refusal) => {
  test('signs a new address up, and uses up both link and code', async () => {
    const mail = await mailFrom(api.requestSignInMail, newEmail(), 'es');
    const { token, user, wasPasswordCleared } = await redeem(mail);

    expect(user).toMatchObject({ language: 'es', isVerified: true, hasPassword: false });
    expect(wasPasswordCleared).toBe(false);
    expect(await sessionFor(token)).toEqual({ token, user });
    await expect(byLink(mail)).rejects.toThrow('link-expired');
    await expect(byCode(mail)).rejects.toThrow('wrong-code');
  });

  test('works once when it is sent five times at once', async () => {
    const mail = await signInMail();
    expect(await successes(Array.from({ length: 5 }, () => redeem(mail)))).toHaveLength(1);
  });

  test('lasts ten minutes', async () => {
    const [prompt, late] = [await signInMail(), await signInMail()];
    wait(9 * MINUTE_MS);
    await redeem(prompt);
    wait(2 * MINUTE_MS);
    await expect(redeem(late)).rejects.toThrow(refusal);
  });

  test('takes an unverified account back from whoever chose its password', async () => {
    const squatter = await server.signUp();
    const { email, id } = squatter.user;
    const owner = await redeem(await signInMail(email));

    expect(owner).toMatchObject({ wasPasswordCleared: true, user: { id, hasPassword: false } });
    await expect(sessionFor(squatter.token)).rejects.toThrow('signed-out');
    await expect(call(api.signIn, { email, password: TEST_PASSWORD })).rejects.toThrow(
      'wrong-password',
    );

    await server.client(owner.token).call(api.setPassword, { password: NEW_PASSWORD });
    expect((await call(api.signIn, { email, password: NEW_PASSWORD })).user.id).toBe(id);
  });
});

describe('sign-in mail', () => {
  test('a code survives four mistakes but not five', async () => {
    const mistype = async (mail, times) => {
      const code = mail.code === '000000' ? '111111' : '000000';
      for (let n = 0; n < times; n++)
        await expect(byCode({ ...mail, code })).rejects.toThrow('wrong-code');
      return byCode({ ...mail, code: ` ${mail.code.slice(0, 3)} ${mail.code.slice(3)}` });
    };
    await expect(mistype(await signInMail(), 4)).resolves.toHaveProperty('token');
    await expect(mistype(await signInMail(), 5)).rejects.toThrow('wrong-code');
  });

  test('a newer mail replaces the older', async () => {
    const older = await signInMail();
    const newer = await signInMail(older.email);
    await expect(byLink(older)).rejects.toThrow('link-expired');
    await expect(byLink(newer)).resolves.toHaveProperty('token');
  });

  test('the link leads to a page that opens the app and uses nothing up', async () => {
    const mail = await signInMail();
    expect(mail.html).toContain(`href="${mail.link.href.replace('&', '&amp;')}"`);

    const response = await fetch(mail.link, { headers: { 'accept-language': 'fr-CA' } });
    const page = await response.text();

    expect(page).toContain(`href="mileage://link?purpose=sign-in&amp;token=${mail.token}"`);
    expect(page).toContain('Ouvrir l’application');
    await expect(byLink(mail)).resolves.toHaveProperty('token');
  });

  test('a link that was cut short, or is for something else, is refused', async () => {
    const mail = await signInMail();
    for (const token of ['x', mail.token.slice(0, -4)]) {
      await expect(byLink({ token, language })).rejects.toThrow('link-expired');
    }
    await expect(reset(mail)).rejects.toThrow('link-expired');
  });
});

describe('verification', () => {
  test('verifies only in the account’s own session, and the password then stays', async () => {
    const [owner, other] = [await server.signUp(), await server.signUp()];
    const [{ token }] = await mailsTo(owner.user.email);

    await expect(call(api.confirmVerification, { token })).rejects.toThrow('signed-out');
    await expect(other.call(api.confirmVerification, { token })).rejects.toThrow('link-expired');
    await owner.call(api.confirmVerification, { token });

    expect(await byLink(await signInMail(owner.user.email))).toMatchObject({
      wasPasswordCleared: false,
    });
    expect((await sessionFor(owner.token)).user).toMatchObject({
      isVerified: true,
      hasPassword: true,
    });
  });

  test('an expired link is replaced by one in the language chosen since', async () => {
    const owner = await server.signUp({ language: 'fr' });
    const [first] = await mailsTo(owner.user.email);
    wait(61 * MINUTE_MS);
    await expect(owner.call(api.confirmVerification, first)).rejects.toThrow('link-expired');

    await owner.call(api.setLanguage, { language: 'es' });
    await owner.call(api.requestVerification, {});
    const [second] = await mailsTo(owner.user.email);
    await owner.call(api.confirmVerification, second);

    expect(first.subject).toBe('Confirmez votre adresse courriel');
    expect(second.subject).toBe('Confirma tu correo electrónico');
  });
});

describe('password reset', () => {
  test('replaces the password, and ends other sessions and every reset link', async () => {
    const { token, user } = await server.signUp();
    const { email } = user;
    const mails = [await resetMail(email), await resetMail(email)];

    const session = await reset(mails[1]);

    expect((await sessionFor(session.token)).user).toEqual({ ...user, isVerified: true });
    await expect(sessionFor(token)).rejects.toThrow('signed-out');
    await expect(call(api.signIn, { email, password: TEST_PASSWORD })).rejects.toThrow(
      'wrong-password',
    );
    for (const mail of mails) await expect(reset(mail)).rejects.toThrow('link-expired');
  });

  test('gives a password to an account that has none, within half an hour', async () => {
    const { user } = await byLink(await signInMail());
    const late = await resetMail(user.email);
    wait(31 * MINUTE_MS);
    await expect(reset(late)).rejects.toThrow('link-expired');
    expect((await reset(await resetMail(user.email))).user.hasPassword).toBe(true);
  });

  test('an unknown address gets the usual answer and no mail', async () => {
    const email = newEmail();
    expect(await call(api.requestPasswordReset, { email })).toEqual({});
    expect(await mailsTo(email)).toEqual([]);
  });
});

test('a session renews itself with use, and ends after 90 days without', async () => {
  const { token } = await server.signUp();
  for (const days of [89, 89]) {
    wait(days * DAY_MS);
    await sessionFor(token);
  }
  wait(91 * DAY_MS);
  await expect(sessionFor(token)).rejects.toThrow('signed-out');
});

test('the database holds nothing that signs in', async () => {
  const { token, user } = await server.signUp();
  const { code } = await signInMail(user.email);
  const resetLink = Buffer.from((await resetMail(user.email)).token, 'base64url');
  const { secret } = JSON.parse(server.services.keyring.open(resetLink, 'link:reset').toString());
  const [storedPart, signature] = token.split('.');

  const { rows } = await server.db.execute(sql`
    select token from sessions
    union all select password from credentials
    union all select identifier || ' ' || value from verifications`);
  const stored = JSON.stringify(rows);

  for (const value of [TEST_PASSWORD, code, secret, signature]) expect(stored).not.toContain(value);
  expect(stored).toContain(storedPart);
  await expect(sessionFor(storedPart)).rejects.toThrow('signed-out');
});
