import { newEmail, PASSWORD } from './support/backend';
import { expect, test } from './support/test';

test('acceptance 01: a new US business shows empty states and a zero review count', async ({
  phone,
}) => {
  await phone.page.goto('/');
  await phone.tap('Create an account');
  await phone.field('Email').fill(newEmail());
  await phone.field('Password').fill(PASSWORD);
  await phone.tap('Create account');

  await phone.tap('Continue');
  await expect(phone.text('Fill this in.')).toBeVisible();
  await phone.field('Business name').fill('Swift Couriers');
  await expect(phone.role('radio', 'United States')).toBeChecked();
  await phone.tap('Continue');
  await phone.tap('Not now');

  await expect(phone.text('Add your first transaction or take a drive.')).toBeVisible();
  await expect(phone.button('Add a trip by hand')).toBeVisible();
  await expect(phone.button('Items to review 0')).toBeVisible();
  await expect(phone.button('Trips to classify 0')).toBeVisible();
  await expect(phone.button('Switch business: Swift Couriers')).toBeVisible();
});

test('the demo books open in one tap, with a sidebar on a wide screen', async ({ newPhone }) => {
  const desktop = await newPhone({ viewport: { width: 1280, height: 800 } });
  await desktop.page.goto('/');
  await desktop.tap('Open the demo books');
  await expect(desktop.button(/^Trips to classify [1-9]/)).toBeVisible();
  await expect(desktop.text(/\d\smi$/).first()).toBeVisible();

  await desktop.tap('Switch business: Bluebonnet Home Repair');
  await desktop.choose(/^Atelier Boréal Photo/);
  await expect(desktop.text(/\d\skm$/).first()).toBeVisible();

  await desktop.go('/settings/vehicles');
  await expect(desktop.text('Subaru Crosstrek 2022')).toBeVisible();
  await desktop.openTab('Trips');
  await expect(desktop.role('heading', 'Trips')).toBeVisible();
  await desktop.sync();
});
