import { create } from '@mileage/core/records/changes';
import { sumBy } from 'es-toolkit';
import { expect, test } from 'vitest';
import { csvRows, pdfPages } from '../../../../../test/support/export-files';
import { exportReport } from '../../../../../test/support/exports';
import { businessTrip, MILE } from '../../../../../test/support/records';
import { testStore } from '../../../../../test/support/store';

async function logOf({ store, business }, request = {}) {
  const file = (format) => exportReport(store, { business, kind: 'mileage', format, ...request });
  return { rows: csvRows(await file('csv')), pdf: (await pdfPages(await file('pdf'))).join(' ') };
}

test('each trip has its date, ends, purpose, vehicle, distance and the rate of its day', async () => {
  const books = await testStore();
  await books.store.write([
    businessTrip(books, '2026-07-01', 100 * MILE, {
      endLabel: null,
      endLat: 30.26,
      endLng: -97.74,
    }),
    businessTrip(books, '2026-06-30', 100 * MILE),
    businessTrip(books, '2025-12-31', 100 * MILE),
  ]);
  const { rows, pdf } = await logOf(books);

  expect(rows).toMatchObject([
    {
      Section: 'Business',
      Date: '2026-06-30',
      'Start time': '12:00',
      'End time': '12:30',
      Start: 'Shop',
      End: 'Harper Residence',
      Purpose: 'Service call',
      Vehicle: 'Van',
      Distance: '100',
      Unit: 'mi',
      Rate: '0.725',
      'Estimated deduction': '72.50',
    },
    { Date: '2026-07-01', End: '30.2600, -97.7400', 'Estimated deduction': '76.00' },
  ]);
  expect(pdf).toContain('Estimated deduction $148.50');
  expect(pdf).toContain(
    '2026-06-30 12:00 PM Shop Harper Residence Service call Van 100.0 mi $72.50',
  );
});

test('trips that wait for the owner are listed apart and add nothing', async () => {
  const books = await testStore();
  await books.store.write([
    businessTrip(books, '2026-03-01', 10 * MILE, { source: 'auto' }),
    businessTrip(books, '2026-03-01', 9 * MILE, { source: 'auto' }),
    businessTrip(books, '2026-03-02', 5 * MILE, { class: 'unclassified' }),
    businessTrip(books, '2026-03-03', 7 * MILE, { isEstimate: true }),
    businessTrip(books, '2026-03-04', 3 * MILE, { class: 'personal', isCommute: true }),
  ]);
  const { rows, pdf } = await logOf(books);

  expect(rows.map((row) => [row.Section, row.Distance, row['Distance to review']])).toEqual([
    ['Business', '10', ''],
    ['Commuting', '3', ''],
    ['Needs review', '', '9'],
    ['Needs review', '', '5'],
    ['Needs review', '', '7'],
  ]);
  expect(pdf).toContain('Business distance 10.0 mi');
});

test('Canada’s rows add up to the tiered reference value, to the cent', async () => {
  const books = await testStore({ country: 'CA', region: 'ON' });
  const days = [1, 2, 3, 4, 5, 6, 7].map((day) => `2026-05-0${day}`);
  await books.store.write(days.map((day) => businessTrip(books, day, 6_000_000 / 7)));
  const { rows, pdf } = await logOf(books);

  expect(sumBy(rows, (row) => Math.round(row['Reference value'] * 100))).toBe(432_000);
  expect(pdf).toContain('Reference value $4,320.00');
  expect(pdf).toContain('is no deduction for the self-employed');
});

test('a year without a rate says so, and the owner’s own rate is labelled', async () => {
  const books = await testStore();
  await books.store.write([businessTrip(books, '2099-01-05', 10 * MILE)]);
  const unpriced = await logOf(books, { year: 2099 });
  expect(unpriced.rows).toMatchObject([{ 'Estimated deduction': '', Remark: 'Rate unavailable' }]);
  expect(unpriced.pdf).toContain('Estimated deduction Rate unavailable');

  await books.store.write([
    create('ownRates', { businessId: books.businessId, year: 2099, centsPerUnit: 80 }),
  ]);
  const priced = await logOf(books, { year: 2099 });
  expect(priced.rows).toMatchObject([
    { 'Estimated deduction': '8.00', Remark: 'Rate entered by the owner' },
  ]);
  expect(priced.pdf).toContain('80¢/mi Rate entered by the owner');
});

test('a place that the owner named is named in the log', async () => {
  const books = await testStore();
  await books.store.write([
    create('places', {
      businessId: books.businessId,
      name: 'Depot',
      kind: 'home',
      lat: 30.26,
      lng: -97.74,
    }),
    businessTrip(books, '2026-07-01', MILE, {
      endLabel: '14 Oak St',
      endLat: 30.26,
      endLng: -97.74,
    }),
  ]);
  expect((await logOf(books)).rows).toMatchObject([{ End: 'Depot · 14 Oak St' }]);
});
