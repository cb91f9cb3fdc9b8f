import { expect, test } from './support/test';

const chooseFile = (phone, name, content) =>
  phone.pick('Choose a file', { name, mimeType: 'text/csv', buffer: Buffer.from(content) });

const STATEMENT = `Date,Description,Amount,Billed
03/11/2025,SQ *MOSS CAFE AUSTIN TX,8.00,8.99
05/11/2025,ELM BRIDGE TOLL,2.75,2.75
05/11/2025,ELM BRIDGE TOLL,2.75,2.75
sometime,ORR HARDWARE,25.00,25.00`;

const LOG = `Date,From,To,Miles,Category,Purpose,Round trip
2025-11-16,Shop,Orr Dental,12.5,Business,Repair,Yes
2025-11-17,Home,Gym,3,Personal,,No`;

test('a statement is checked, imported once and undone, and a mileage log follows', async ({
  phone,
}) => {
  const { vehicleId } = await phone.start();
  await phone.go('/import');

  await chooseFile(phone, 'statement.pdf', '%PDF-1.7');
  await expect(phone.text(/It isn’t a CSV, OFX, QFX or QBO file/)).toBeVisible();

  await chooseFile(phone, 'card.csv', STATEMENT);
  await expect(phone.text('−$13.50')).toBeVisible();
  await phone.tap('See which');
  await expect(phone.text('Row 5: no readable date')).toBeVisible();
  await phone.page.keyboard.press('Escape');

  await expect(phone.text('Which day is “03/11/2025”?')).toBeVisible();
  await phone.choose('Nov 3, 2025');
  await phone.button('Change columns').first().click();
  await phone.select('Amount', /Billed/);
  await phone.tap('Done');
  await expect(phone.text('−$14.49')).toBeVisible();
  await phone.field('Account name').fill('Visa');
  await phone.tap('Import 3 transactions');

  await expect(phone.text('3 transactions imported')).toBeVisible();
  expect(await phone.list('transactions')).toContainEqual(
    expect.objectContaining({
      date: '2025-11-03',
      amountCents: -899,
      merchant: 'Moss Cafe',
      categoryKey: 'meals',
      status: 'pending',
    }),
  );

  await phone.tap('Review them');
  await expect(phone.role('group', 'Elm Bridge Toll')).toContainText(/−\$5\.50.*2 transactions/);
  await phone.tap('Back');

  // The corrections are remembered, so the same file reads the same way.
  await chooseFile(phone, 'card (1).csv', STATEMENT);
  await expect(phone.button('Nothing new to import')).toBeDisabled();
  await phone.tap('Choose another file');

  await phone.tap('Undo import of card.csv');
  await expect(phone.text('Import removed from your books')).toBeVisible();
  expect(await phone.list('transactions')).toEqual([]);

  await chooseFile(phone, 'weeks.csv', 'Week of,Mon,Tue,Wed,Thu,Fri\n2025-11-17,4,1,1,1,3');
  await expect(phone.text('10.0 mi')).toBeVisible();
  await phone.choose('Transactions');
  await expect(phone.text('+$10.00')).toBeVisible();
  await expect(phone.text('Nov 21, 2025')).toBeVisible();
  await phone.select('The days of the week', 'Money out');
  await expect(phone.text('−$10.00')).toBeVisible();
  await phone.tap('Choose another file');

  await chooseFile(phone, 'jobs.csv', 'Date,Job,Total,Earned\n2025-11-17,Lawn,3,60.00');
  await expect(phone.text('+$60.00').first()).toBeVisible();
  await phone.select('Which column has the money?', /Total/);
  await expect(phone.text('+$3.00').first()).toBeVisible();
  await phone.tap('Choose another file');

  await chooseFile(phone, 'log.csv', LOG);
  await expect(phone.text('Shop → Orr Dental')).toBeVisible();
  await phone.choose('No, multiply them');
  await expect(phone.text('28.0 mi')).toBeVisible();
  await phone.tap('Import 2 trips');
  await expect(phone.text('2 trips imported')).toBeVisible();
  expect(await phone.list('trips')).toMatchObject([{ vehicleId }, { vehicleId }]);
  await phone.tap('See trips');
  await expect(phone.text('Orr Dental')).toBeVisible();
  await phone.sync();
});
