import * as api from '@mileage/core/accounts/api';
import { sql } from 'drizzle-orm';
import { afterAll, afterEach, describe, expect, test, vi } from 'vitest';
import { readAccountMail } from '../../../../../test/support/mail';
import { newEmail, startTestServer, TEST_PASSWORD } from '../../../../../test/support/server';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const language = 'en';
const newPassword = 'a brand new password';

const server = await startTestServer();
const { call } = server.client();
afterAll(() => server.close());
afterEach(() => vi.useRealTimers());

const wait = (ms) => vi.setSystemTime(Date.now() + ms);
const sessionFor = (token) => server.client(token).call(api.currentSession, {});

async function mailsTo(email) {
  await server.runJobs();
  return server.inbox.mails
    .filter(({ to }) => to === email)
    .map((mail) => ({ ...mail, ...readAccountMail(mail.text) }));
}

async function mailFrom(route, email, language = 'en') {
  await call(route, { email, language });
  const [mail] = await mailsTo(email);
  return { ...mail, email, language };
}

const signInMail = (email = newEmail()) => mailFrom(api.requestSignInMail, email);
const resetMail = (email) => mailFrom(api.requestPasswordReset, email);
const byLink = ({ token, language }) => call(api.signInWithLink, { token, language });
const byCode = ({ email, code, language }) => call(api.signInWithCode, { email, code, language });
const reset = ({ token }) => call(api.confirmPasswordReset, { token, password: newPassword });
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
    wait(9 * MINUTE);
    await redeem(prompt);
    wait(2 * MINUTE);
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

    await server.client(owner.token).call(api.setPassword, { password: newPassword });
    expect((await call(api.signIn, { email, password: newPassword })).user.id).toBe(id);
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
    wait(61 * MINUTE);
    await expect(owner.call(api.confirmVerification, first)).rejects.toThrow('link-expired');

    await owner.call(api.setLanguage, { language: 'es' });
    await owner.call(api.requestVerification, {});
    const [second] = await mailsTo(owner.user.email);
    await owner.call(api.confirmVerification, second);

    expect(first.subject).toBe('Confirmez votre adresse courriel');
    expect(second.subject).toBe('Confirma tu correo electrónico');
  });
});

describe('a change of address', () => {
  async function linkFor(owner, email) {
    await owner.call(api.requestEmailChange, { email });
    return (await mailsTo(email))[0];
  }

  async function confirmedAccount() {
    const client = await server.signUp();
    await client.call(api.confirmVerification, (await mailsTo(client.user.email))[0]);
    return client;
  }

  test('takes effect once its link is opened, and ends the old address’s links', async () => {
    const [owner, email] = [await server.signUp(), newEmail()];
    const [oldLink] = await mailsTo(owner.user.email);
    const oldReset = await resetMail(owner.user.email);
    const link = await linkFor(owner, email);
    expect((await sessionFor(owner.token)).user).toEqual(owner.user);

    await owner.call(api.confirmVerification, link);

    const { user } = await call(api.signIn, { email, password: TEST_PASSWORD });
    expect(user).toEqual({ ...owner.user, email, isVerified: true });
    await expect(owner.call(api.confirmVerification, oldLink)).rejects.toThrow('link-expired');
    await expect(reset(oldReset)).rejects.toThrow('link-expired');
    expect((await byLink(await signInMail(owner.user.email))).user.id).not.toBe(user.id);
  });

  test('can be undone from a confirmed old address, which shuts a thief out for good', async () => {
    const thief = await confirmedAccount();
    const { email, id } = thief.user;
    const stolen = [newEmail(), newEmail()];
    for (const next of stolen)
      await thief.call(api.confirmVerification, await linkFor(thief, next));
    const [[owners], [thiefs]] = [await mailsTo(email), await mailsTo(stolen[0])];
    wait(6 * DAY);

    expect(await byLink({ ...owners, language })).toMatchObject({
      wasPasswordCleared: true,
      user: { id, email, isVerified: true },
    });
    await expect(sessionFor(thief.token)).rejects.toThrow('signed-out');
    for (const mail of [owners, thiefs])
      await expect(byLink({ ...mail, language })).rejects.toThrow('link-expired');
  });

  test('holds the old address, and answers its tries to get in with the link that undoes', async () => {
    const [thief, other] = [await confirmedAccount(), await server.signUp()];
    const { email, id } = thief.user;
    const earlier = await signInMail(email);
    await thief.call(api.confirmVerification, await linkFor(thief, newEmail()));

    await expect(server.signUp({ email })).rejects.toThrow('email-taken');
    await expect(byCode(earlier)).rejects.toThrow('wrong-code');
    await server.runJobs();
    const claim = await linkFor(other, email);
    await expect(other.call(api.confirmVerification, claim)).rejects.toThrow('email-taken');
    expect((await resetMail(email)).subject).toBe('Your email address was changed');
    expect((await byLink(await signInMail(email))).user).toMatchObject({ id, email });
    expect((await byCode(await signInMail(email))).user.id).toBe(id);
  });

  test('can’t be made again in the middle of its undoing', async () => {
    const thief = await confirmedAccount();
    const { email, id } = thief.user;
    const link = await linkFor(thief, newEmail());
    await thief.call(api.confirmVerification, link);
    const { auth } = server.services;
    vi.spyOn(auth.api, 'signInEmailOTP').mockImplementationOnce(async (signIn) => {
      await expect(thief.call(api.confirmVerification, link)).rejects.toThrow('signed-out');
      return auth.api.signInEmailOTP(signIn);
    });
    expect((await byLink(await signInMail(email))).user).toMatchObject({ id, email });
    expect(auth.api.signInEmailOTP).toHaveBeenCalled();
  });

  test('lapses with the session that asked for it, even if the owner opens its link', async () => {
    const squatter = await server.signUp();
    const link = await linkFor(squatter, newEmail());
    const owner = server.client((await byLink(await signInMail(squatter.user.email))).token);
    await expect(owner.call(api.confirmVerification, link)).rejects.toThrow('link-expired');
  });

  test('needs a fresh sign-in, and tells only its reader that an address is taken', async () => {
    const [owner, other] = [await server.signUp(), await server.signUp()];
    await server.runJobs();
    const link = await linkFor(owner, other.user.email);
    await expect(other.call(api.confirmVerification, link)).rejects.toThrow('link-expired');
    await expect(owner.call(api.confirmVerification, link)).rejects.toThrow('email-taken');
    wait(11 * MINUTE);
    await expect(linkFor(owner, newEmail())).rejects.toThrow('stale-sign-in');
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
    wait(31 * MINUTE);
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
    wait(days * DAY);
    await sessionFor(token);
  }
  wait(91 * DAY);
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
