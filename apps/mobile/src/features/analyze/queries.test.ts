import { closedPeriod, columnsOf, daysOfData, monthsEnding } from '@mileage/core/analysis/periods';
import { update } from '@mileage/core/records/changes';
import { describe, expect, test } from 'vitest';
import { businessTrip, MILE } from '../../../../../test/support/records';
import { expense, testStore } from '../../../../../test/support/store';
import { drive } from '../../../../../test/support/trips';
import { firstBookedDay } from '../transactions/queries';
import { getAnalysis, getOutlook } from './queries';

const TODAY = '2026-06-15';
const SPRING = { from: '2026-04-01', to: '2026-06-30' };

/** Books made from rows of date, dollars, category and any other fields. */
async function booksOf(rows, business = {}) {
  const books = await testStore(business);
  await books.store.write(
    rows.map(([date, dollars, categoryKey, fields]) =>
      expense(books.businessId, { date, amountCents: dollars * 100, categoryKey, ...fields }),
    ),
  );
  return books;
}

async function outlookFor(rows, day?, dollars?) {
  const cashBalance = day ? { day, amountCents: dollars * 100 } : null;
  const { store, business } = await booksOf(rows, { cashBalance });
  return getOutlook(store, business, TODAY);
}

describe('a period’s analysis', () => {
  test('counts confirmed business income and expenses, and nothing else', async () => {
    const { store, business } = await booksOf([
      ['2026-04-30', 900, 'sales', { merchant: 'Harper' }],
      ['2026-06-01', 100, 'tips', { merchant: 'HARPER' }],
      ['2026-06-02', -50, 'customer-refunds', { merchant: 'Harper' }],
      ['2026-06-02', 70, null],
      ['2026-06-03', -200, 'materials'],
      ['2026-06-04', 20, 'materials', { merchant: 'Depot' }],
      ['2026-06-05', -500, 'transfer'],
      ['2026-06-05', 80, 'sales-tax'],
      ['2026-06-06', -33, 'meals', { isBusiness: false }],
      ['2026-06-07', 44, 'sales', { status: 'pending' }],
    ]);
    const { columns, totals, sources } = await getAnalysis(store, business, SPRING);
    expect(columns.map((month) => [month.incomeCents, month.expenseCents])).toEqual([
      [90_000, 0],
      [0, 0],
      [12_000, 18_000],
    ]);
    expect(totals.profitCents).toBe(84_000);
    expect(sources).toEqual([
      { merchant: expect.stringMatching(/^harper$/i), amountCents: 95_000 },
      { merchant: null, amountCents: 7000 },
    ]);
  });

  test('divides profit by business miles, counting a drive that two phones logged once', async () => {
    const books = await booksOf([['2026-05-01', 300, 'sales']]);
    const { store, business, businessId } = books;
    expect((await getAnalysis(store, business, SPRING)).driving.profitCents).toBeNull();
    const twice = { businessId, day: '2026-05-04', meters: 40 * MILE, class: 'business' };
    await store.write([
      businessTrip(books, '2026-05-02', 80 * MILE),
      businessTrip(books, '2026-05-03', 500 * MILE, { class: 'personal' }),
      drive(twice),
      drive(twice),
    ]);
    expect((await getAnalysis(store, business, SPRING)).driving.profitCents).toBe(250);
  });

  test('has a column for each year of a long period, however wrong the first date is', () => {
    const { step, periods } = columnsOf(closedPeriod({}, '0226-03-01', TODAY));
    expect([step, periods.length]).toEqual(['year', 21]);
    expect(periods.at(-1)).toEqual({ from: '2026-01-01', to: '2026-06-30' });
  });

  test('days of data begin at the first confirmed business entry', async () => {
    const { store, businessId } = await booksOf([
      ['2026-01-01', -5, 'meals', { status: 'pending' }],
      ['2026-02-01', -5, 'meals', { isBusiness: false }],
      ['2026-05-17', -5, 'meals'],
    ]);
    expect(daysOfData(await firstBookedDay(store, businessId), TODAY)).toBe(30);
  });
});

describe('burn and runway', () => {
  const RENT = ['02', '03', '04', '05', '06'].map((month) => [`2026-${month}-15`, -1000, 'rent']);

  test('cash rolls forward by draws, loans and equipment, but not transfers or sales tax', async () => {
    const { burn, cash } = await outlookFor(
      [
        ...RENT,
        ['2026-05-31', 600, 'sales'],
        ['2026-06-01', -700, 'owner-draw'],
        ['2026-06-02', 2000, 'loan'],
        ['2026-06-03', -300, 'equipment'],
        ['2026-06-04', -999, 'transfer'],
        ['2026-06-05', 88, 'sales-tax'],
        ['2026-06-16', -5000, 'rent'],
      ],
      '2026-05-31',
      5000,
    );
    expect(burn).toMatchObject({ months: 3, expenseCents: 300_000, monthlyCents: 80_000 });
    expect(cash).toMatchObject({
      onHandCents: 500_000,
      runwayMonths: 6.2,
      runsOutOn: '2026-12-20',
    });
  });

  test.each([3000, 9000])(
    'income of $%i leaves no burn, and an endless runway',
    async (dollars) => {
      const { cash } = await outlookFor([...RENT, ['2026-05-01', dollars, 'sales']], TODAY, 10);
      expect(cash).toMatchObject({ runwayMonths: Infinity, runsOutOn: null });
    },
  );

  test('an overdrawn business has no runway left', async () => {
    expect((await outlookFor(RENT, TODAY, -50)).cash.runwayMonths).toBe(0);
  });

  test('there is no runway until a balance is stated', async () => {
    const { store, business } = await booksOf(RENT);
    expect((await getOutlook(store, business, TODAY)).cash).toBeNull();
    await store.write([
      update('businesses', business.id, { cashBalance: { day: TODAY, amountCents: 250_000 } }),
    ]);
    const stated = await store.find('businesses', business.id);
    expect((await getOutlook(store, stated, TODAY)).cash.runwayMonths).toBe(2.5);
  });

  test('young books are averaged over the months that they cover', async () => {
    expect((await outlookFor(RENT.slice(-2))).burn).toMatchObject({
      months: 2,
      monthlyCents: 100_000,
    });
  });

  test('three months back from the end of May begin on 1 March', () => {
    expect(monthsEnding('2026-05-31', 3).from).toBe('2026-03-01');
  });
});
