import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { pdfPages } from '../../../../../test/support/export-files';
import { exportReport } from '../../../../../test/support/exports';
import { expense } from '../../../../../test/support/records';
import { testStore } from '../../../../../test/support/store';

async function pdfWith(entries, fields = {}) {
  const { store, business } = await testStore(fields);
  await store.write(entries.map((entry) => expense(business.id, entry)));
  return (await pdfPages(await exportReport(store, { business, format: 'pdf' }))).join(' ');
}

test('the 1099-K holds the tip and the tax, whatever was refunded or paid in fees', async () => {
  const paymentId = randomUUID();
  const booked = [
    ['sales', 5000],
    ['tips', 500],
    ['sales-tax', 413],
    ['processing-fees', -175],
    ['customer-refunds', -5500],
    ['sales-tax', -413],
    // That refund failed, and was made again.
    ['customer-refunds', 5500],
    ['sales-tax', 413],
    ['customer-refunds', -5500],
    ['sales-tax', -413],
  ].map(([categoryKey, amountCents]) => ({
    categoryKey,
    amountCents,
    paymentId,
    source: 'payment',
  }));
  const pdf = await pdfWith([...booked, { categoryKey: 'sales', amountCents: 10_000 }]);

  expect(pdf).toContain('Gross amount (box 1a) $59.13 Refunds and disputes −$59.13');
  expect(pdf).toContain('Left after refunds and fees −$1.75');
  expect(pdf).toContain('Sales tax $8.26 −$8.26 $0.00');
});

test('a registrant’s taxes are totalled, on equipment too', async () => {
  const pdf = await pdfWith(
    [
      { categoryKey: 'sales', amountCents: 114_975, gstCents: 5000, qstCents: 9975 },
      { categoryKey: 'equipment', amountCents: -22_995, gstCents: 1000, qstCents: 1995 },
    ],
    { country: 'CA', isTaxRegistered: true },
  );
  expect(pdf).toContain(
    'Collected $50.00 $99.75 Paid on purchases −$10.00 −$19.95 Total $40.00 $79.80',
  );
});

test('contractors, missing receipts and likely duplicates are listed', async () => {
  const labor = { categoryKey: 'contract-labor', amountCents: -40_000 };
  const pdf = await pdfWith([
    { ...labor, merchant: 'Ana Ruiz' },
    { ...labor, merchant: 'ANA RUIZ' },
  ]);
  expect(pdf).toMatch(/Totals by contractor .*Ana Ruiz \$800\.00/);
  expect(pdf).toContain('Expenses of $75.00 or more with no receipt 2026-03-14 Ana Ruiz');
  expect(pdf).toMatch(/Needs review .*Likely duplicates .*Ruiz .*Ruiz/i);
});
