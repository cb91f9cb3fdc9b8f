import { expect, test } from './support/test';

test('acceptance 05: an entry dated January 1 keeps its date in another time zone', async ({
  newPhone,
}) => {
  const east = await newPhone({ timezoneId: 'Pacific/Kiritimati' });
  const { session } = await east.start();
  await east.openTab('Transactions');
  await east.tap('Add your first transaction');
  await expect(east.field('Amount')).toBeFocused();
  await east.field('Amount').fill('1,23');
  await east.field('Merchant').fill('Corner Print Shop');
  await east.field('Date').fill('2026-01-01');
  await east.select('Category', 'Advertising');
  await east.tap('Save');
  await expect(east.button(/Corner Print Shop Jan 1 · Advertising −\$1\.23/)).toBeVisible();
  await east.sync();

  const west = await newPhone({ timezoneId: 'Pacific/Honolulu' });
  await west.signIn(session);
  await west.openTab('Transactions');
  await expect(west.text('January 2026')).toBeVisible();
  await west.tap(/Corner Print Shop Jan 1 ·/);
  await expect(west.field('Date')).toHaveValue('2026-01-01');
});
