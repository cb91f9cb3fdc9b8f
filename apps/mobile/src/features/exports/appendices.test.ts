import { randomUUID } from 'node:crypto';
import { create, update } from '@mileage/core/records/changes';
import { expect, test } from 'vitest';
import { csvRows, pdfPages } from '../../../../../test/support/export-files';
import { exportReport } from '../../../../../test/support/exports';
import { businessTrip, expense } from '../../../../../test/support/records';
import { testStore } from '../../../../../test/support/store';

async function pdfWith(entries, fields = {}) {
  const { store, business } = await testStore(fields);
  await store.write(entries.map((entry) => expense(business.id, entry)));
  return (await pdfPages(await exportReport(store, { business, format: 'pdf' }))).join(' ');
}

const sectionAndAmount = (row) => [row.Section, row.Amount + row['Pending amount']].join(' ');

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
    merchant: 'Tap to Pay',
    descriptor: 'Dispute',
  }));
  const pdf = await pdfWith([...booked, { categoryKey: 'sales', amountCents: 10_000 }]);

  expect(pdf).toContain('Gross amount (box 1a) $59.13 Refunds and disputes −$59.13');
  expect(pdf).toContain('Tap to Pay Dispute');
  expect(pdf).toContain('Left after refunds and fees −$1.75');
  expect(pdf).toContain('Sales tax $8.26 −$8.26 $0.00');
});

test('a registrant’s taxes are totalled, on equipment too', async () => {
  const pdf = await pdfWith(
    [
      { categoryKey: 'sales', amountCents: 114_975, gstCents: 5000, qstCents: 9975 },
      { categoryKey: 'equipment', amountCents: -22_995, gstCents: 1000, qstCents: 1995 },
    ],
    { country: 'CA', taxRegistration: { from: '2020-01-01', to: null } },
  );
  const inQ1 = (amount) => `${amount} $0.00 $0.00 $0.00 ${amount}`;
  expect(pdf).toContain(`GST/HST Collected ${inQ1('$50.00')} Paid on purchases ${inQ1('$10.00')}`);
  expect(pdf).toContain(`QST Collected ${inQ1('$99.75')} Paid on purchases ${inQ1('$19.95')}`);
});

test('a home’s costs are totalled whole, beside the business’s share', async () => {
  const part = (weight, isBusiness) => ({ weight, categoryKey: 'home-office', isBusiness });
  const rent = {
    merchant: 'Landlord',
    amountCents: -100_000,
    splits: [part(1, true), part(4, false)],
  };
  const storage = { weight: 5, categoryKey: 'rent', isBusiness: true };
  const withStorage = { ...rent, amountCents: -200_000, splits: [...rent.splits, storage] };
  expect(await pdfWith([rent, withStorage])).toContain('Landlord $2,000.00 $400.00');
});

test('the row of a sale’s PST shows none of its GST', async () => {
  const taxRegistration = { from: '2020-01-01', to: null };
  const { store, business } = await testStore({ country: 'CA', taxRegistration });
  const part = (weight, categoryKey) => ({ weight, categoryKey, isBusiness: true });
  const splits = [part(10_500, 'sales'), part(700, 'sales-tax')];
  await store.write([expense(business.id, { amountCents: 11_200, gstCents: 500, splits })]);
  const rows = csvRows(await exportReport(store, { business }));
  expect(rows.map((row) => row['GST/HST'] + row['Sales tax in amount'])).toEqual(['5.00', '']);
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

test('the CSV lists likely duplicates for review, each naming the other and adding to no sum', async () => {
  const { store, business } = await testStore();
  const twin = () => expense(business.id, { merchant: 'Elm Fuel', amountCents: -5000 });
  await store.write([twin(), twin()]);

  const rows = csvRows(await exportReport(store, { business }));
  expect(rows.map(sectionAndAmount)).toEqual([
    'Expenses -50.00',
    'Expenses -50.00',
    'Needs review ',
    'Needs review ',
  ]);
  expect(Object.values(rows[2]).join()).toContain(
    `duplicate of record ${rows[3]['Record ID'].slice(0, 8)}`,
  );
});

test('what a bank has changed since it was confirmed needs review, and still counts once', async () => {
  const { store, business, businessId } = await testStore();
  for (const [fields, isRemoval] of [
    [{ merchant: 'Moss Cafe' }, false],
    [{ merchant: 'Elm Fuel' }, true],
    [{ merchant: 'Private', isBusiness: false }, true],
  ]) {
    const id = randomUUID();
    const change = {
      businessId,
      transactionId: id,
      isRemoval,
      date: '2026-03-15',
      amountCents: -6000,
    };
    await store.write([
      expense(businessId, { id, amountCents: -5000, ...fields }),
      create('bankChanges', change),
    ]);
  }

  const rows = csvRows(await exportReport(store, { business }));
  const amounts = rows.map(sectionAndAmount);
  expect(amounts).toEqual(['Expenses -50.00', 'Expenses -50.00', 'Needs review ', 'Needs review ']);
  const pdf = (await pdfPages(await exportReport(store, { business, format: 'pdf' }))).join(' ');
  expect(pdf).toMatch(/Needs review .*Moss Cafe .*now shows −\$60\.00 on 2026-03-15/);
  expect(pdf).toMatch(/Needs review .*Elm Fuel .*no longer lists it/);
});

test.each([
  ['US', /Part IV .* 43 \D+ 2024-05-01 45 \D+ No 46 \D+ Missing 47a, b \D+ Yes/],
  ['CA', /^(?!.*Part IV)/],
])('Schedule C’s questions on a vehicle are answered only in the US: %s', async (country, text) => {
  const books = await testStore({ country });
  const { store, business, businessId, vehicleId } = books;
  await store.write([
    businessTrip(books, '2026-02-02', 70_000),
    update('vehicles', vehicleId, { inServiceOn: '2024-05-01' }),
    create('vehicleYears', { businessId, vehicleId, year: 2026, isAvailableOffDuty: false }),
  ]);
  const pages = await pdfPages(await exportReport(store, { business, format: 'pdf' }));
  expect(pages.join(' ')).toMatch(text);
});
