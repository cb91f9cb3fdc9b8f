import { create } from '@mileage/core/records/changes';
import { receiptPhoto } from '../../dev/node/receipt-photo';
import { dinerReceipt, fuelReceipt } from '../../dev/receipts/samples';
import { receiptPdf } from '../support/receipts';
import type { Phone } from './support/phone';
import { expect, test } from './support/test';

/** The first reading also starts the reader. */
const READING = { timeout: 60_000 };

const photo = (lines) => ({
  name: 'receipt.jpg',
  mimeType: 'image/jpeg',
  buffer: receiptPhoto(lines),
});
const DINER = photo(dinerReceipt('2026-03-14'));
const FUEL = photo(fuelReceipt('2026-03-15'));

async function pick(phone: Phone, button: string, files) {
  const chooser = phone.page.waitForEvent('filechooser');
  await phone.tap(button);
  await (await chooser).setFiles(files);
}

test('acceptance 04: a scanned receipt is a filled-in pending transaction in the review queue', async ({
  phone,
}) => {
  const { page } = phone;
  const { businessId } = await phone.start();
  await phone.tap('Scan a receipt');
  await pick(
    phone,
    'Take a photo',
    photo([...dinerReceipt('2026-03-14'), '', '', '', 'GRAND TOTAL | $99.99']),
  );

  // The crop leaves out the total of a receipt that lies underneath.
  const shown = await phone.role('img', 'The photo to crop').boundingBox();
  await page.getByTestId('crop-bottom-right').hover();
  await page.mouse.down();
  await page.mouse.move(shown.x + shown.width, shown.y + shown.height * 0.78, { steps: 10 });
  await page.mouse.up();
  await phone.tap('Use photo');

  await expect(phone.field('Amount')).toHaveValue('34.77', READING);
  await expect(phone.field('Merchant')).toHaveValue('Juniper Diner');
  await expect(phone.field('Date')).toHaveValue('2026-03-14');
  const picture = phone.role('img', 'The receipt');
  const { width, height } = await picture.boundingBox();
  expect(height / width).toBeLessThan((0.85 * shown.height) / shown.width);
  await phone.tap('Zoom in');
  await expect.poll(async () => (await picture.boundingBox()).width).toBeGreaterThan(1.9 * width);
  expect(await phone.list('transactions')).toMatchObject([
    { status: 'pending', amountCents: -3477, categoryKey: 'meals', otherTaxCents: 227 },
  ]);

  await phone.go('/review');
  await expect(phone.text('Juniper Diner')).toBeVisible();

  // Its bank line comes two days later, and the two become one expense.
  const line = {
    businessId,
    date: '2026-03-16',
    amountCents: -3477,
    descriptor: 'TST* JUNIPER DINER AUSTIN TX',
  };
  await phone.write([
    create('transactions', {
      ...line,
      merchant: 'Juniper Diner',
      status: 'pending',
      source: 'import',
    }),
  ]);
  await phone.tap(/^Join/);
  await expect
    .poll(() => phone.list('transactions'))
    .toMatchObject([
      { ...line, date: '2026-03-14', receiptId: expect.any(String), otherTaxCents: 227 },
    ]);
});

test('photos scanned offline survive a kill and upload once', async ({ phone }) => {
  await phone.start();
  const uploads = [];
  phone.page.on('request', (request) => request.method() === 'PUT' && uploads.push(request.url()));
  await phone.setOnline(false);
  await phone.go('/scan');
  await pick(phone, 'Take a photo', DINER);
  await pick(phone, 'Add another', FUEL);
  await phone.tap('Use photo');
  await expect(phone.field('Amount')).toHaveValue('');
  await expect(phone.text('Reading needs a connection')).toBeVisible();
  await expect(phone.role('img', 'The receipt')).toBeAttached();

  await phone.page.goto('/scan');
  await expect(phone.text('Not sent yet')).toHaveCount(2);
  await phone.setOnline(true);
  const amounts = async () =>
    (await phone.list('transactions')).map((entry) => entry.amountCents).sort();
  await expect.poll(amounts, READING).toEqual([-3477, -4840]);
  expect(uploads).toHaveLength(2);
  await expect(phone.text('Waiting to be read')).toBeHidden();
});

test('after 20 seconds the form opens blank, and a late reading replaces nothing', async ({
  phone,
}) => {
  const { page } = phone;
  await page.clock.install();
  await phone.start();
  let release;
  const held = new Promise((resolve) => (release = resolve));
  await page.route('**/v1/receipts/*/file', (route) => held.then(() => route.continue()));

  await phone.go('/scan');
  await pick(phone, 'Choose photos', [DINER, FUEL]);
  await phone.tap('Use all 2');
  await expect(phone.text('Reading the receipt…')).toBeVisible();
  await page.clock.fastForward(20_000);
  await expect(phone.field('Amount')).toHaveValue('');
  await expect(phone.role('img', 'The receipt')).toBeAttached();

  await phone.field('Date').fill('2026-01-01');
  await phone.field('Amount').fill('30');
  release();
  await expect(phone.field('Merchant')).toHaveValue('Juniper Diner', READING);
  await phone.tap('Save');

  // Saving leads on to the second photo.
  await expect(phone.field('Amount')).toHaveValue('48.40', READING);
  await phone.tap('Delete');
  await expect(phone.button('Take a photo')).toBeVisible();
  expect(await phone.list('transactions')).toMatchObject([
    { status: 'confirmed', amountCents: -3000, date: '2026-01-01', merchant: 'Juniper Diner' },
  ]);
});

test('a PDF is attached to an entry, and another kind of file is refused', async ({ phone }) => {
  const { businessId } = await phone.start();
  const entry = { id: crypto.randomUUID(), businessId, date: '2026-03-15', amountCents: -4000 };
  await phone.write([create('transactions', { ...entry, status: 'confirmed', source: 'manual' })]);
  await phone.go(`/transaction/${entry.id}`);
  await phone.text('Attach a receipt').click();

  const pdf = { name: 'receipt.pdf', mimeType: 'application/pdf' };
  await pick(phone, 'Choose a PDF', { ...pdf, buffer: Buffer.from('Not a PDF') });
  await expect(phone.text(/^That file is damaged/)).toBeVisible();
  await pick(phone, 'Choose a PDF', {
    ...pdf,
    buffer: await receiptPdf(fuelReceipt('2026-03-15')),
  });

  await expect(phone.role('img', 'The receipt')).toBeAttached(READING);
  await expect(phone.text('The receipt seems to say $48.40.')).toBeVisible();
  expect(await phone.list('transactions')).toMatchObject([entry]);
  const download = phone.page.waitForEvent('download');
  await phone.tap('Share the receipt');
  expect((await download).suggestedFilename()).toBe('Receipt 2026-03-15.pdf');
});
