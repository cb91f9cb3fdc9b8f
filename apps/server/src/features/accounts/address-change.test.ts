import * as api from '@mileage/core/accounts/api';
import { DAY_MS, MINUTE_MS } from '@mileage/core/day';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { accountSteps, wait } from '../../../../../test/support/accounts';
import { newEmail, startTestServer, TEST_PASSWORD } from '../../../../../test/support/server';

const server = await startTestServer();
const { call, mailsTo, sessionFor, signInMail, resetMail, byLink, byCode, reset } =
  accountSteps(server);
afterAll(() => server.close());
afterEach(() => vi.useRealTimers());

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
  for (const next of stolen) await thief.call(api.confirmVerification, await linkFor(thief, next));
  const [[owners], [thiefs]] = [await mailsTo(email), await mailsTo(stolen[0])];
  wait(6 * DAY_MS);

  expect(await byLink(owners)).toMatchObject({
    wasPasswordCleared: true,
    user: { id, email, isVerified: true },
  });
  await expect(sessionFor(thief.token)).rejects.toThrow('signed-out');
  for (const mail of [owners, thiefs]) await expect(byLink(mail)).rejects.toThrow('link-expired');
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
  wait(11 * MINUTE_MS);
  await expect(linkFor(owner, newEmail())).rejects.toThrow('stale-sign-in');
});
