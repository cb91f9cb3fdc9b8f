import { create } from '@mileage/core/records/changes';
import { unzipSync } from 'fflate';
import { receiptPhoto } from '../../dev/node/receipt-photo';
import { dinerReceipt } from '../../dev/receipts/samples';
import { csvRows, pdfPages } from '../support/export-files';
import { businessTrip, expense, MILE } from '../support/records';
import { exported } from './support/exports';
import { expect, test } from './support/test';

const JPEG_START = [0xff, 0xd8];

test('acceptance 06: the year’s CSV groups 3 entries by Schedule C line, and 1 needs review', async ({
  phone,
}) => {
  const books = await phone.start();
  const { businessId } = books;
  await phone.write([
    expense(businessId, { categoryKey: 'supplies', merchant: 'Home Depot', amountCents: -4520 }),
    expense(businessId, { categoryKey: 'meals', merchant: '金龙酒家', amountCents: -3000 }),
    expense(businessId, { categoryKey: 'sales', merchant: '=Harper', amountCents: 90_000 }),
    expense(businessId, { merchant: 'Staples', status: 'pending' }),
    businessTrip(books, '2025-06-30', 100 * MILE),
  ]);
  await phone.setOnline(false);
  await phone.go('/exports?year=2026');
  await expect(phone.text('$824.80')).toBeVisible();

  await phone.choose('CSV');
  const csv = await exported(phone, 'Export CSV');
  expect(csv.name).toBe('Test-Business_2026_Year-records.csv');
  expect([...csv.bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(csvRows(csv.bytes)).toMatchObject([
    { Section: 'Income', 'Schedule C line': '1', 'Payee or payer': "'=Harper", Amount: '900.00' },
    { Section: 'Expenses', 'Schedule C line': '22', Date: '2026-03-14', Amount: '-45.20' },
    { Section: 'Expenses', 'Schedule C line': '24b', Amount: '-30.00', 'For the form': '-15.00' },
    { Section: 'Needs review', 'Payee or payer': 'Staples', Amount: '' },
  ]);

  await phone.choose('PDF');
  const records = await exported(phone, 'Export PDF');
  expect((await pdfPages(records.bytes)).join()).toMatch(
    /Profit \$824\.80.*金龙酒家.*Needs review.*Staples/,
  );

  await phone.tap('Review transactions');
  await expect(phone.role('group', 'Staples')).toBeVisible();
  await phone.tap('Back');

  await phone.choose('Mileage log');
  await phone.tap('Previous year');
  await expect(phone.text('1 business trip')).toBeVisible();
  const log = await exported(phone, 'Export PDF');
  expect((await pdfPages(log.bytes)).join()).toContain(
    'Harper Residence Service call Van 100.0 mi $70.00',
  );
});

test('acceptance 07: a Canadian business has no Payments, and exports by T2125 line', async ({
  phone,
}) => {
  const { businessId } = await phone.start({ country: 'CA' });
  await phone.write([expense(businessId, { categoryKey: 'advertising', amountCents: -123_456 })]);
  await phone.openTab('More');
  await expect(phone.text('Exports')).toBeVisible();
  await expect(phone.text('Payments')).toBeHidden();

  await phone.text('Exports').click();
  await expect(phone.text('Confirmed transactions, grouped by T2125 line')).toBeVisible();
  await phone.go('/exports?year=2026');
  await phone.choose('CSV');
  await phone.role('switch', /For a spreadsheet set to French/).click();
  expect(csvRows((await exported(phone, 'Export CSV')).bytes, ';')).toMatchObject([
    { 'T2125 line': '8521', Amount: '-1234,56', Currency: 'CAD' },
  ]);
});

test('each tax-time question leads to its fix, and the archive then holds the receipt', async ({
  phone,
}) => {
  const books = await phone.start();
  const { businessId } = books;
  await phone.write([
    businessTrip(books, '2026-02-02', MILE, { purpose: null }),
    businessTrip(books, '2026-02-03', MILE, { purpose: null }),
    expense(businessId, { merchant: 'Ridgid', categoryKey: 'equipment', amountCents: -90_000 }),
    expense(businessId, { merchant: 'Juniper Diner', categoryKey: 'meals', amountCents: -8000 }),
    expense(businessId, { merchant: 'Shell', categoryKey: 'vehicle-fuel', amountCents: -4000 }),
    expense(businessId, { merchant: 'Staples' }),
    expense(businessId, { merchant: 'Staples' }),
    expense(businessId, { categoryKey: 'sales', amountCents: 5413, otherTaxCents: 413 }),
  ]);
  await phone.go('/exports?year=2026');

  async function fix(question: string, steps: () => Promise<void>) {
    await phone.text(question).click();
    await steps();
    await expect(phone.text(question)).toBeHidden();
  }

  await fix('Fix them first', async () => {
    await phone.tap(/^Take out \$4\.13/);
    await phone.tap('Done');
  });

  await fix('Trips with no purpose', async () => {
    await phone
      .button(/Shop → Harper Residence/)
      .first()
      .click();
    await phone.tap('Job site');
    await phone.role('switch', 'Also for 1 other trip to this place').click();
    await phone.tap('Save');
    await phone.tap('Done');
  });

  await fix('Missing odometer reading: Van', async () => {
    await phone.field(/^Odometer at the start/).fill('1000');
    await phone.field(/^Odometer at the end/).fill('9000');
    await phone.tap('Save');
  });

  await fix('Expenses with no receipt', async () => {
    await phone.tap(/^I have none: Ridgid/);
    await phone.tap(/^Attach a receipt: Juniper Diner/);
    const camera = phone.page.waitForEvent('filechooser');
    await phone.tap('Take a photo');
    const buffer = receiptPhoto(dinerReceipt('2026-03-14'));
    await (await camera).setFiles({ name: 'receipt.jpg', mimeType: 'image/jpeg', buffer });
    await phone.tap('Use photo');
    await phone.tap('Done');
  });

  await fix('Fuel on a day with no drive', async () => {
    await phone.tap(/^Add the trip: Shell/);
    await phone.role('textbox', /^Distance/).fill('12');
    await phone.tap('Buying supplies');
    await phone.tap('Save');
    await phone.tap('Done');
  });

  await fix('Likely duplicates', async () => {
    await phone.tap('Keep one');
    await phone.tap('Done');
  });

  await expect(phone.role('group', 'Ready for tax time: 2026')).toContainText('Nothing to fix');

  await phone.choose('Archive');
  const files = unzipSync((await exported(phone, 'Export ZIP')).bytes);
  const meal = csvRows(files['Test-Business_2026_Year-records.csv']).find((row) => row.Receipt);
  expect(meal.Receipt).toContain('2026-03-14_Juniper-Diner_80.00');
  expect([...files[`Receipts/${meal.Receipt}`].subarray(0, 2)]).toEqual(JPEG_START);

  await test.step('an archive that lacks a receipt asks before it is shared', async () => {
    const receiptId = crypto.randomUUID();
    await phone.write([
      create('receipts', { id: receiptId, businessId }),
      expense(businessId, { receiptId }),
    ]);
    const downloads = [];
    phone.page.on('download', (download) => downloads.push(download));
    await phone.tap('Export ZIP');
    await phone.page.getByRole('dialog').getByText('Cancel').click();
    await phone.tap('Export ZIP');
    const lacking = unzipSync((await exported(phone, 'Export anyway')).bytes);
    expect([downloads.length, 'Missing-receipts.txt' in lacking]).toEqual([1, true]);
  });
});
