import { dayAt, yearOf } from '@mileage/core/day';
import { create } from '@mileage/core/records/changes';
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

test('a split and a refund add up, and the list searches, filters, pages and undoes', async ({
  phone,
}) => {
  const { businessId } = await phone.start({
    country: 'CA',
    taxRegistration: { from: '2020-01-01', to: null },
  });
  const sale = (date, merchant) =>
    create('transactions', {
      businessId,
      date,
      merchant,
      amountCents: 1000,
      categoryKey: 'sales',
      status: 'confirmed',
      source: 'manual',
    });
  await phone.write([
    sale('2024-05-01', 'Café Dépôt'),
    ...Array.from({ length: 69 }, () => sale('2025-05-01', 'Market stall')),
  ]);
  const expenses = phone.page.getByRole('figure').filter({ hasText: 'Expenses' });
  await phone.openTab('Transactions');

  await phone.tap('Add a transaction');
  await phone.choose('GST');
  await phone.field('Amount').fill('1 050,00');
  await expect(phone.text('$1,000.00 before tax · GST or HST $50.00')).toBeVisible();
  await phone.field('Merchant').fill('Xylo Works');
  await phone.select('Category', 'Supplies');
  await phone.tap('Split into parts');
  await phone.tap('Save');
  await expect(phone.text('Give each part an amount, or remove it.')).toBeVisible();
  await phone.role('group', 'Part 2').getByLabel('Amount').fill('210');
  await phone.role('switch', 'Personal').click();
  await phone.tap('Save');
  await expect(expenses).toContainText('$800.00');

  await phone.tap('Add a transaction');
  await phone.choose('Income');
  await phone.field('Amount').fill('30');
  await phone.field('Received from').fill('xy');
  await phone.tap('Xylo Works');
  await phone.select('Category', 'Supplies');
  await expect(phone.text('A refund: it lowers what you spent.')).toBeVisible();
  await phone.tap('Save');
  await expect(expenses).toContainText('$770.00');

  await phone.tap(/Xylo Works .* 2 parts .* \$800.00 counted/);
  await phone.tap('Delete');
  await expect(expenses).toContainText('−$30.00');
  await phone.tap('Undo');
  await expect(expenses).toContainText('$770.00');

  await phone
    .button(/Market stall/)
    .first()
    .click();
  await phone.choose('Both');
  await phone.field('Business share').fill('50');
  await phone.page.getByRole('switch', { name: 'Change 68 more like it' }).click();
  await phone.tap('Save');
  await expect(phone.page.getByRole('figure').filter({ hasText: 'Income' })).toContainText(
    '$355.00',
  );

  await phone.page.getByRole('searchbox').fill('cafe depot');
  await expect(phone.button(/Café Dépôt/)).toBeVisible();
  await phone.tap('Category');
  await phone.choose('All expenses');
  await phone.tap('Clear filters');
  await expect(expenses).toContainText('$770.00');
  await phone
    .button(/Xylo Works/)
    .first()
    .hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, 6000);
    await expect(phone.text('May 2024')).toBeInViewport({ timeout: 500 });
  }).toPass();

  // The refund is offered the tax that its purchase had.
  await phone.go(`/tax-time/tax-paid?year=${yearOf(dayAt(Date.now(), 'America/Chicago'))}`);
  await expect(phone.button('GST · $1.43')).toBeVisible();
  await phone.tap('Confirm Xylo Works');
  await expect(phone.text('Nothing to fix')).toBeVisible();
});
