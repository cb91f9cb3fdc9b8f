import { readFile } from 'node:fs/promises';
import { csvRows, pdfPages } from '../support/export-files';
import { businessTrip, expense, MILE } from '../support/records';
import { expect, test } from './support/test';

async function exported(phone, button: string) {
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap(button)]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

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

  await phone.choose('Mileage log');
  await phone.tap('Previous year');
  await expect(phone.text('1 business trip')).toBeVisible();
  const log = await exported(phone, 'Export PDF');
  expect((await pdfPages(log.bytes)).join()).toContain(
    'Harper Residence Service call Van 100.0 mi $70.00',
  );
});
