import { create, update } from '@mileage/core/records/changes';
import { Phone } from './support/phone';
import { expect, test } from './support/test';

test('an entry made offline reaches a second browser, past a change that is refused', async ({
  phone,
  newPhone,
}) => {
  const { session, businessId } = await phone.start();
  await phone.write([
    create('transactions', {
      businessId,
      date: '2026-03-14',
      amountCents: -100,
      status: 'confirmed',
      source: 'manual',
    }),
  ]);
  await phone.sync();

  await phone.setOnline(false);
  await phone.go('/transaction/new');
  await phone.field('Amount').fill('42.10');
  await phone.field('Merchant').fill('Backroad Hardware');
  await phone.select('Category', 'Advertising');
  await phone.tap('Save');
  await phone.tap('Sync: Offline');
  await expect(phone.text('1 change')).toBeVisible();
  await phone.write([update('businesses', businessId, { country: 'CA' })]);

  await phone.setOnline(true);
  await expect(phone.text(/The country can’t change/)).toBeVisible();
  const second = await newPhone();
  await second.signIn(session);
  await second.openTab('Transactions');
  await expect(second.button(/Backroad Hardware.*−\$42\.10/)).toBeVisible();

  await phone.tap('Discard');
  await phone.tap('Discard the change');
  await expect(phone.text('Up to date')).toBeVisible();
  expect(await phone.list('businesses')).toMatchObject([{ country: 'US' }]);
});

test('a newer tab takes the store over, with what was never sent', async ({ phone, backend }) => {
  const { vehicleId } = await phone.start();
  const browser = phone.page.context();
  await browser.route('**/v1/sync/**', (request) => request.abort());
  await phone.write([update('vehicles', vehicleId, { name: 'Only on this phone' })]);

  const newer = new Phone(await browser.newPage(), backend);
  await newer.page.goto('/settings/vehicles');
  await expect(newer.text('Only on this phone')).toBeVisible();
  await expect(phone.text(/another tab/).first()).toBeVisible();
});
