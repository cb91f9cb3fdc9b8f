import { signUp } from '@mileage/core/accounts/api';
import { strFromU8, unzipSync } from 'fflate';
import { readAccountMail } from '../support/mail';
import { expense } from '../support/records';
import { PASSWORD } from './support/backend';
import { exported } from './support/exports';
import { expect, test } from './support/test';

declare const dev;

test('an owner downloads everything, then signs in again to delete the account', async ({
  phone,
  backend,
}) => {
  const { session, businessId } = await phone.start();
  const { email } = session.user;
  await phone.write([expense(businessId, { merchant: 'Home Depot' })]);
  await phone.go('/settings');
  await phone.tap('Delete account');

  await phone.tap('Download everything first');
  const files = unzipSync((await exported(phone, 'Download ZIP')).bytes);
  expect(strFromU8(files['records/transactions.json'])).toContain('Home Depot');
  await phone.tap('Back');

  await phone.tap('Delete my account');
  await phone.field('Password').fill('not the password');
  await phone.tap('Delete for good');
  await expect(phone.text('That email and password don’t match.')).toBeVisible();
  await phone.tap('Email me a code');
  const mail = await backend.mailTo(email, /purpose=sign-in/);
  await phone.field('Code').fill(readAccountMail(mail.text).code);
  await phone.tap('Delete for good');

  await expect(phone.text('Your account has been deleted.')).toBeVisible();
  await phone.page.reload();
  await expect(phone.button('Create an account')).toBeVisible();
  const again = await backend.call(signUp.path, { email, password: PASSWORD, language: 'en' });
  expect(again.user.id).not.toBe(session.user.id);
});

test('a screen that crashes shows a way back, and loses nothing', async ({ phone }) => {
  const { businessId } = await phone.start();
  await phone.write([expense(businessId)]);
  const breakClock = (isBroken: boolean) =>
    phone.page.evaluate((broken) => {
      const { device } = dev.runtime;
      dev.soundClock ??= device.clock;
      device.clock = broken ? { now: dev.soundClock.now } : dev.soundClock;
    }, isBroken);

  await breakClock(true);
  await phone.go('/transaction/new');
  await expect(phone.text('This screen ran into a problem')).toBeVisible();

  await breakClock(false);
  await phone.tap('Go to Home');
  await expect(phone.page.getByRole('tablist')).toBeVisible();
  await expect(phone.page).toHaveURL('/');
  expect(await phone.list('transactions')).toHaveLength(1);
});
