import { DAY_MS } from '@mileage/core/day';
import { create, update } from '@mileage/core/records/changes';
import { goPremium } from './support/premium';
import { expect, test } from './support/test';

async function signInAtBank(phone) {
  await phone.openTab('More');
  await phone.tap(/^Bank connections/);
  await phone.tap('Link a bank');
  await phone.tap('Sign in and allow');
}

async function syncedEntries(phone) {
  await phone.sync();
  return phone.list('transactions');
}

const atBank = (phone, label) =>
  phone.inDevPanel((panel) => panel.getByRole('button', { name: label }).click());

test('acceptance 08: eight days on, a free owner’s link is paused and its transactions remain', async ({
  phone,
}) => {
  await phone.start();
  await signInAtBank(phone);
  await phone.tap('Sync these accounts');
  await expect(phone.text('Connected')).toBeVisible();
  await expect(phone.text('7 days left in your free trial')).toBeVisible();
  const brought = await syncedEntries(phone);
  expect(brought.length).toBeGreaterThan(20);

  await phone.setClockOffset(8 * DAY_MS);
  await atBank(phone, 'Post 3 lines');
  await phone.page.goto('/');
  await expect(phone.text('Syncing with Prairie National Bank is paused.')).toBeVisible();
  await phone.tap('Bank connections');
  await expect(phone.text('Paused')).toBeVisible();
  await expect(phone.text(`${brought.length} transactions to review`)).toBeVisible();
  expect(await syncedEntries(phone)).toEqual(brought);

  await test.step('subscribing picks up where syncing stopped', async () => {
    await phone.tap('See Premium plans');
    await phone.tap('Restore purchases');
    await expect(phone.text('This store account has no active subscription.')).toBeVisible();
    await expect(phone.text('Save 33%')).toBeVisible();
    await phone.choose(/^Monthly/);
    await phone.tap('Subscribe for $9.99 a month');
    await phone.tap('Buy');
    await expect(phone.text('You have Premium.')).toBeVisible();
    await phone.tap('Back');
    await expect(phone.text(`${brought.length + 3} transactions to review`)).toBeVisible();
  });

  await test.step('offline, the last answer stands', async () => {
    await phone.setOnline(false);
    await phone.page.goto('/premium');
    await expect(phone.text('You have Premium.')).toBeVisible();
    await phone.tap(/^Bank sync/);
    await expect(phone.text(/^This needs a connection/)).toBeVisible();
  });
});

test('a Canadian owner links a bank, answers its changes, reconnects and unlinks', async ({
  phone,
}) => {
  const { businessId } = await phone.start({ country: 'CA' });
  await phone.write([create('accounts', { businessId, name: 'Main account', kind: 'bank' })]);
  await goPremium(phone);
  await signInAtBank(phone);
  await expect(phone.text('Only accounts in CAD can sync to these books.')).toBeVisible();
  await phone.tap('Sync these accounts');
  await expect(phone.text('Choose where its transactions go.')).toBeVisible();
  await phone.role('group', 'Business Chequing ••7714').getByRole('button').click();
  await phone.choose('Main account');
  await phone.tap('Sync these accounts');
  await expect(phone.text('Connected')).toBeVisible();

  const brought = await syncedEntries(phone);
  expect(await phone.list('accounts')).toHaveLength(2);
  await phone.write(brought.map(({ id }) => update('transactions', id, { status: 'confirmed' })));
  await phone.sync();
  await atBank(phone, 'Change the last');
  await phone.tap('1 transaction to review');
  await expect(phone.text('Your bank changed this')).toBeVisible();
  await phone.tap('Use the bank’s');
  await expect(phone.text('Nothing to review')).toBeVisible();
  await phone.tap('Back');

  await atBank(phone, 'Break the login');
  await phone.tap('Reconnect');
  await phone.tap('Sign in and allow');
  await expect(phone.text('Connected')).toBeVisible();

  await phone.tap('Unlink Boreal Credit Union');
  await phone.tap('Unlink');
  await expect(phone.button('Link a bank')).toBeVisible();
  expect(await syncedEntries(phone)).toHaveLength(brought.length);
});
