import { create } from '@mileage/core/records/changes';
import { describe, expect, test } from 'vitest';
import { csvRows, pdfPages } from '../../../../../test/support/export-files';
import { exportReport, reportRequest, reportTools } from '../../../../../test/support/exports';
import { businessTrip, MILE } from '../../../../../test/support/records';
import { addBusiness, expense, testStore } from '../../../../../test/support/store';
import { reportFile } from './report-file';

async function booksWith(entries, business = {}) {
  const books = await testStore(business);
  await books.store.write(entries.map((entry) => expense(books.businessId, entry)));
  return books;
}

const rowsOf = async ({ store, business }, request = {}) =>
  csvRows(await exportReport(store, { business, ...request }));

const pdfOf = async ({ store, business }, request = {}) =>
  (await pdfPages(await exportReport(store, { business, format: 'pdf', ...request }))).join(' ');

const columns = (rows, ...titles) => rows.map((row) => titles.map((title) => row[title]));

test('confirmed business entries are grouped by line, and a pending one needs review', async () => {
  const books = await booksWith([
    { categoryKey: 'supplies', date: '2026-01-01' },
    { categoryKey: 'advertising', date: '2026-12-31' },
    { categoryKey: 'sales', amountCents: 90_000 },
    { categoryKey: 'owner-draw' },
    { categoryKey: 'travel', status: 'pending' },
    { categoryKey: 'travel', isBusiness: false },
    { categoryKey: 'travel', deletedAt: 1 },
    { categoryKey: 'travel', date: '2027-01-01' },
  ]);
  await books.store.write([expense((await addBusiness(books.store)).businessId)]);

  const titles = ['Section', 'Schedule C line', 'Amount', 'Outside profit', 'Pending amount'];
  expect(columns(await rowsOf(books), ...titles)).toEqual([
    ['Income', '1', '900.00', '', ''],
    ['Expenses', '8', '-12.50', '', ''],
    ['Expenses', '22', '-12.50', '', ''],
    ['Outside profit', '', '', '-12.50', ''],
    ['Needs review', '', '', '', '-12.50'],
  ]);
  const pdf = await pdfOf(books);
  expect(pdf).toContain('Income $900.00 Expenses $25.00 Profit $875.00');
  expect(pdf).toContain('They calculate no tax');
});

test('meals show as paid and as limited, and their halves add up to half the total', async () => {
  const books = await booksWith(
    [1, 2, 3, 4].map((month) => ({
      date: `2026-0${month}-14`,
      categoryKey: 'meals',
      amountCents: -1001,
    })),
  );
  expect(columns(await rowsOf(books), 'For the form').flat()).toEqual([
    '-5.01',
    '-5.00',
    '-5.01',
    '-5.00',
  ]);
  expect(await pdfOf(books)).toContain('24b Deductible meals 4 $40.04 $20.02');
});

describe('vehicle costs', () => {
  const costs = [
    { categoryKey: 'vehicle-fuel', amountCents: -40_000 },
    { categoryKey: 'parking-tolls', amountCents: -900 },
    { categoryKey: 'vehicle-loan-interest', amountCents: -10_000 },
  ];

  async function drivenQuarterForBusiness(method) {
    const books = await booksWith(costs);
    const { businessId, vehicleId } = books;
    const odometer = { startOdometerMeters: 0, endOdometerMeters: 400 * MILE };
    await books.store.write([
      businessTrip(books, '2026-02-02', 100 * MILE),
      create('vehicleYears', { businessId, vehicleId, year: 2026, method, ...odometer }),
    ]);
    return books;
  }

  const claimed = async (books) => columns(await rowsOf(books), 'Category', 'For the form');

  test('the mileage rate replaces fuel, but not parking or the share of interest', async () => {
    expect(await claimed(await drivenQuarterForBusiness('mileage'))).toEqual([
      ['Business distance', '-72.50'],
      ['Vehicle fuel', '0.00'],
      ['Parking and tolls', '-9.00'],
      ['Vehicle loan interest', '-25.00'],
    ]);
  });

  test('actual costs count by business use, with no mileage', async () => {
    expect(await claimed(await drivenQuarterForBusiness('actual'))).toEqual([
      ['Vehicle fuel', '-100.00'],
      ['Parking and tolls', '-9.00'],
      ['Vehicle loan interest', '-25.00'],
    ]);
  });

  test('fuel that names no vehicle is not claimed beside another vehicle’s mileage', async () => {
    const books = await drivenQuarterForBusiness('actual');
    const { store, businessId, vehicleId } = books;
    const car = store.newId();
    await store.write([
      create('vehicles', { id: car, businessId, name: 'Car', unit: 'mi' }),
      businessTrip({ businessId, vehicleId: car }, '2026-02-03', 10 * MILE),
      expense(businessId, { ...costs[0], vehicleId, date: '2026-04-01' }),
    ]);
    expect((await claimed(books)).slice(0, 3)).toEqual([
      ['Business distance', '-7.25'],
      ['Vehicle fuel', '0.00'],
      ['Vehicle fuel', '-100.00'],
    ]);
  });

  test('a cost that the owner already shared out is not reduced again', async () => {
    const books = await drivenQuarterForBusiness('actual');
    const splits = [true, false].map((isBusiness) => ({
      weight: 1,
      categoryKey: 'vehicle-lease',
      isBusiness,
    }));
    await books.store.write([expense(books.businessId, { amountCents: -30_000, splits })]);
    expect(await claimed(books)).toContainEqual(['Vehicle lease', '-150.00']);
  });

  test('a log of business trips alone leaves the business use unknown, and says so', async () => {
    const books = await booksWith([costs[0]], { country: 'CA' });
    await books.store.write([businessTrip(books, '2026-02-02', 1000)]);
    expect(columns(await rowsOf(books), 'For the form', 'Remark')).toEqual([
      ['-400.00', 'Business use unknown, shown in full'],
    ]);
  });

  test('Canada claims costs by business use and all parking, never the rate', async () => {
    const books = await booksWith(
      [
        { categoryKey: 'vehicle-fuel', amountCents: -540_000 },
        { categoryKey: 'parking-tolls', amountCents: -4000 },
      ],
      { country: 'CA' },
    );
    await books.store.write([
      businessTrip(books, '2026-02-02', 27_000_000),
      businessTrip(books, '2026-02-03', 3_000_000, { class: 'personal' }),
    ]);
    expect(await pdfOf(books)).toContain(
      '9281 Motor vehicle expenses (not including CCA) 2 $5,440.00 $4,900.00',
    );
  });
});

test('a registrant’s split is net of the tax that it recovers, in French', async () => {
  const splits = [
    { weight: 60, categoryKey: 'supplies', isBusiness: true },
    { weight: 40, categoryKey: null, isBusiness: false },
  ];
  const entry = { amountCents: -22_995, gstCents: 1000, qstCents: 1995, splits };
  const { store, business } = await booksWith([entry], {
    country: 'CA',
    taxRegistration: { from: '2020-01-01', to: null },
  });
  const csv = await exportReport(store, { business, language: 'fr', dialect: 'french' });
  expect(csvRows(csv, ';')).toMatchObject([
    {
      'Ligne du T2125': '8811',
      Montant: '-120,00',
      'TPS/TVH': '-6,00',
      TVQ: '-11,97',
      'Total de l’opération': '-229,95',
      'Part d’affaires (%)': '60',
    },
  ]);
});

test('a business that isn’t registered expenses the tax too', async () => {
  const books = await booksWith([{ amountCents: -11_300, gstCents: 1300 }], { country: 'CA' });
  expect(await rowsOf(books)).toMatchObject([
    { Amount: '-113.00', 'GST/HST': '', 'Sales tax in amount': '-13.00' },
  ]);
});

test.each(['en', 'fr', 'es'])('an empty year still gives whole files in %s', async (language) => {
  const books = await testStore();
  expect(await rowsOf(books, { language })).toEqual([]);
  expect(await pdfOf(books, { language })).toMatch(/2026 Rivera Plumbing.* 1 (of|de) 1/);
});

test('a file’s name is never a path', async () => {
  const { store, business } = await testStore({ name: '../Carl’s Café: 金龙/' });
  expect(reportFile(reportRequest({ business }), reportTools(store)).name).toBe(
    'Carls-Cafe-金龙_2026_Year-records.csv',
  );
});
