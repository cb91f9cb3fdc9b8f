import { expect, test } from './support/test';

test('a second business keeps its own books, and is deleted only by its name', async ({
  phone,
}) => {
  await phone.start();
  await phone.go('/settings/businesses');
  await phone.tap('Add a business');
  await phone.field('Business name').fill('Atelier Nord');
  await phone.choose('Canada · CAD');
  await phone.select('Province or territory', 'Québec');
  await phone.tap('Save');
  await expect(phone.button(/Atelier Nord Canada In use/)).toBeVisible();
  await phone.tap('Back');

  await phone.openTab('Transactions');
  await phone.tap('Add a transaction');
  await phone.field('Amount').fill('12');
  await phone.tap('Save');
  await expect(phone.button(/Uncategorized −\$12\.00/)).toBeVisible();
  await phone.tap('Switch business: Atelier Nord');
  await phone.choose(/Test Business/);
  await expect(phone.text('No transactions yet')).toBeVisible();

  await phone.go('/settings/businesses');
  await phone.tap(/Atelier Nord Canada/);
  await expect(phone.text(/The country and currency are fixed/)).toBeVisible();
  await phone.tap('Delete this business');
  await expect(phone.button('Export first')).toBeVisible();
  await expect(phone.button('Delete for good')).toBeDisabled();
  await phone.field('Type the business’s name to confirm').fill('Atelier Nord');
  await phone.tap('Delete for good');
  await expect(phone.button(/Test Business United States/)).toBeVisible();
  await phone.sync();
  expect(await phone.list('businesses')).toHaveLength(1);
  expect(await phone.list('transactions')).toEqual([]);

  await phone.tap(/Test Business United States/);
  await phone.tap('Delete this business');
  await phone.field('Type the business’s name to confirm').fill('Test Business');
  await phone.tap('Delete for good');
  await expect(phone.text('Set up your business')).toBeVisible();
  await phone.field('Business name').fill('Fresh Start');
  await phone.tap('Continue');
  await expect(phone.role('heading', 'Home')).toBeVisible();
});
