import { create } from '@mileage/core/records/changes';
import { expect, test } from './support/test';

test('the queue explains, learns from a correction, asks about a pair and confirms the rest', async ({
  phone,
}) => {
  const { businessId } = await phone.start();
  const line = (merchant, amountCents, date, fields = {}) =>
    create('transactions', {
      businessId,
      merchant,
      descriptor: merchant,
      amountCents,
      date,
      status: 'pending',
      source: 'import',
      ...fields,
    });
  await phone.write([
    line('Staples', -4200, '2026-03-09'),
    line('Staples', -4200, '2026-03-08', {
      source: 'manual',
      status: 'confirmed',
      descriptor: null,
    }),
    line('Square', 9700, '2026-03-07'),
    line('Shell', -3000, '2026-03-06'),
    line('Xylo Works', -1000, '2026-03-05'),
    line('Shell', -3100, '2026-02-04'),
    line('Verizon', -4000, '2026-02-03'),
    line('Verizon', -4000, '2026-01-03'),
  ]);
  const item = (name) => phone.role('group', name).first();
  await phone.openTab('Transactions');
  await phone.tap('7 transactions to review');
  await expect(item('Shell')).toContainText('The usual category for Shell.');
  await phone.tap('Join them');

  await phone.tap('Add the fee');
  await phone.field('Fee kept from this payout').fill('3');
  await phone.tap('Book the sales and the fee');

  await item('Shell').getByRole('button', { name: 'Vehicle fuel' }).click();
  await phone.choose('Fuel for equipment');
  await expect(phone.text('Fix the others too?')).toBeVisible();
  await phone.tap('Confirm 1 more');

  await phone.tap('Category rules');
  await phone.tap('Add a rule');
  await phone.field('When the name has these words').fill('xylo');
  await phone.select('Suggest', 'Supplies');
  await phone.tap('Save');
  await phone.tap('Back');
  await expect(item('Xylo Works')).toContainText('Your rule for “xylo”.');

  await phone.tap('Confirm all 3 suggestions');
  await expect(phone.text('Nothing to review')).toBeVisible();
  await phone.tap('Undo');
  await phone.button('Edit Verizon').first().click();
  await expect(phone.button('Category: Phone and internet')).toBeVisible();
  await phone.choose('Both');
  await phone.field('Business share').fill('25');
  await phone.tap('Confirm');
  await phone.tap('Confirm 1 more');
  await phone.tap('Confirm 1 suggestion');
  await phone.tap('Done');
  await expect(phone.text('$136.00')).toBeVisible();
  await expect(phone.text('$100.00')).toBeVisible();
});

test('a joined line that a second file words otherwise is asked about, and counts once', async ({
  phone,
}) => {
  const { businessId } = await phone.start();
  const purchase = { businessId, merchant: 'Staples', amountCents: -4200, date: '2026-03-09' };
  await phone.write([
    create('accounts', { businessId, name: 'Checking', kind: 'bank' }),
    create('transactions', { ...purchase, source: 'manual', status: 'confirmed' }),
  ]);

  async function importAs(wording) {
    const buffer = Buffer.from(`Date,Description,Amount\n2026-03-09,${wording},-42.00`);
    await phone.go('/import');
    await phone.pick('Choose a file', { name: 'checking.csv', mimeType: 'text/csv', buffer });
    await phone.select('Account', /Checking/);
    await phone.tap('Import 1 transaction');
    await phone.tap(/^Review/);
  }
  await importAs('STAPLES 0412');
  await phone.tap('Join them');
  await expect(phone.text('Nothing to review')).toBeVisible();

  await importAs('JDL RETAIL INC');
  await expect(phone.text('The same line again?')).toBeVisible();
  await phone.tap('Join them');
  await expect(phone.text('Nothing to review')).toBeVisible();
  expect(await phone.list('transactions')).toMatchObject([purchase]);
});
