import { signOut } from '@mileage/core/accounts/api';
import { newEmail, PASSWORD } from './support/backend';
import { Phone } from './support/phone';
import { expect, test } from './support/test';

async function addVehicle(phone, name) {
  await phone.go('/settings/vehicles');
  await phone.tap('Add a vehicle');
  await phone.field('Name').fill(name);
  await phone.tap('Save');
  await expect(phone.text(name)).toBeVisible();
}

async function signInWithPassword(phone, email, password) {
  await phone.field('Email').fill(email);
  await phone.field('Password').fill(password);
  await phone.tap('Sign in');
}

test('a code signs in, a mailed link resets the password, and a used link says so', async ({
  phone,
  backend,
}) => {
  const { email } = (await backend.signUp()).user;
  await phone.page.goto('/');
  await signInWithPassword(phone, email, 'not the password');
  await expect(phone.text('That email and password don’t match.')).toBeVisible();

  await phone.tap('Email me a link');
  await phone.tap('Send link and code');
  const mail = await backend.mailTo(email, /purpose=sign-in/);
  await phone.field('Code').fill(/(?<!\S)\d{6}\b/.exec(mail.text)[0]);
  await phone.tap('Sign in');
  // The address was never confirmed, so the password that came with it is gone.
  await phone.tap('Keep signing in by email');
  await expect(phone.text('Set up your business')).toBeVisible();

  await phone.page.goto(mail.link);
  await expect(phone.text(/^This link has expired/)).toBeVisible();
  await phone.tap('Continue');
  await phone.tap('Sign out');
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await phone.field('Email').fill(email);
  await phone.tap('Forgot password?');
  await phone.tap('Send reset link');
  await phone.page.goto((await backend.mailTo(email, /purpose=reset/)).link);
  await phone.field('New password').fill('short');
  await phone.tap('Save password');
  await expect(phone.text('Use at least 10 characters.')).toBeVisible();
  await phone.field('New password').fill('another long password');
  await phone.tap('Save password');
  await expect(phone.text('Set up your business')).toBeVisible();
});

test('a magic link signs up in a new tab, and a newer tab takes the books over', async ({
  phone,
  backend,
}) => {
  const email = newEmail();
  await phone.page.goto('/');
  await phone.tap('Email me a link');
  await phone.field('Email').fill(email);
  await phone.tap('Send link and code');

  const linkTab = new Phone(await phone.page.context().newPage(), backend);
  await linkTab.page.goto((await backend.mailTo(email)).link);
  await expect(linkTab.text('Set up your business')).toBeVisible();

  await phone.page.reload();
  await expect(phone.text('Set up your business')).toBeVisible();
  await expect(linkTab.text('Open in another tab')).toBeVisible();
});

test('the app opens offline, and an expired session loses no work', async ({ phone, newPhone }) => {
  const { session } = await phone.start();
  await phone.sync();
  await phone.setOnline(false);
  await addVehicle(phone, 'Offline truck');
  await phone.page.reload();
  await expect(phone.text('Offline truck')).toBeVisible();

  await phone.backend.call(signOut.path, {}, session);
  await phone.setOnline(true);
  await phone.go('/settings');
  await phone.tap('Sign in again');
  await signInWithPassword(phone, session.user.email, PASSWORD);
  await expect(phone.button('Sign out')).toBeVisible();
  await phone.sync();

  const other = await newPhone();
  await other.page.goto('/settings/vehicles');
  await signInWithPassword(other, session.user.email, PASSWORD);
  await other.tap('Not now');
  await expect(other.text('Offline truck')).toBeVisible();
});

test('signing out warns of unsynced work, then leaves nothing on the phone', async ({
  phone,
  backend,
}) => {
  const { session } = await phone.start();
  await phone.page.goto((await backend.mailTo(session.user.email, /purpose=verify/)).link);
  await expect(phone.text('Your address is confirmed.')).toBeVisible();
  await phone.sync();
  await phone.setOnline(false);
  await addVehicle(phone, 'Never synced');

  await phone.go('/settings');
  await expect(phone.text('Address confirmed')).toBeVisible();
  await phone.choose('Français');
  await expect(phone.button('Se déconnecter')).toBeVisible();
  await phone.choose('English');
  await phone.tap('Sign out');
  await expect(phone.text(/^1 change on this phone hasn’t reached the server/)).toBeVisible();
  await phone.tap('Sign out and lose changes');
  await expect(phone.button('Create an account')).toBeVisible();

  await phone.setOnline(true);
  await phone.signIn(session);
  await phone.sync();
  expect((await phone.list('vehicles')).map(({ name }) => name)).toEqual(['Van']);
});
