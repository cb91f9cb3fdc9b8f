import { totalsOf } from '@mileage/core/books/ledger';
import { shareByPercent } from '@mileage/core/books/sharing';
import { acceptMatch, dismissMatch } from '@mileage/core/matching/resolve';
import { noProgress } from '@mileage/core/progress';
import { lacksReceipt } from '@mileage/core/readiness/receipts';
import { settleTax, taxOfGroup } from '@mileage/core/readiness/sales-tax';
import { takeOutTax } from '@mileage/core/readiness/tax-in-income';
import { waive } from '@mileage/core/readiness/waive';
import { extractReading } from '@mileage/core/receipts/extract';
import { create } from '@mileage/core/records/changes';
import { NO_TAX, salesTaxIn } from '@mileage/core/tax/canadian-sales-tax';
import { expect, test } from 'vitest';
import { businessTrip, expense, paidByCheck } from '../../../../../test/support/records';
import { addBusiness, testStore } from '../../../../../test/support/store';
import { findLikelyDuplicates } from './duplicates';
import {
  getQuestions,
  listExpensesWithoutReceipt,
  listFuelWithoutDrive,
  listSalesHoldingTax,
  listTaxGroups,
  listTripsWithoutPurpose,
  listWholeHomeCosts,
  MAX_COUNTED,
} from './queries';

const TODAY = '2027-02-01';
const booksOf2026 = async () => ({ ...(await testStore()), year: 2026 });
const halves = (business, personal) => [
  { weight: 1, categoryKey: business, isBusiness: true },
  { weight: 1, categoryKey: personal, isBusiness: false },
];

test('only this year’s business trips need a purpose, and counting them stops early', async () => {
  const books = await booksOf2026();
  const { store } = books;
  const bare = { purpose: null };
  await store.write([
    businessTrip(books, '2026-01-01', 1000, bare),
    businessTrip(books, '2026-01-02', 1000),
    businessTrip(books, '2026-01-03', 1000, { ...bare, class: 'personal' }),
    businessTrip(books, '2026-01-04', 1000, { ...bare, deletedAt: 1 }),
    businessTrip(books, '2027-01-01', 1000, bare),
    businessTrip(await addBusiness(store), '2026-01-05', 1000, bare),
  ]);
  expect(await listTripsWithoutPurpose(store, books, 50)).toMatchObject([{ day: '2026-01-01' }]);

  await store.write(
    Array.from({ length: 150 }, () => businessTrip(books, '2026-05-01', 1000, bare)),
  );
  expect(await getQuestions(store, books, TODAY)).toMatchObject({ purpose: MAX_COUNTED });
});

test('a year isn’t finished while its own trips or entries wait', async () => {
  const books = await booksOf2026();
  const { store, businessId } = books;
  const waitingIn = (year) => [
    businessTrip(books, `${year}-01-01`, 1000, { class: 'unclassified' }),
    expense(businessId, { date: `${year}-01-01`, status: 'pending' }),
  ];
  const waiting = async () => (await getQuestions(store, books, TODAY)).waiting;
  await store.write(waitingIn(2027));
  expect(await waiting()).toEqual({ trips: 0, entries: 0 });
  await store.write(waitingIn(2026));
  expect(await waiting()).toEqual({ trips: 1, entries: 1 });
});

test('a driven vehicle needs both readings, the closing one only after the year', async () => {
  const books = await booksOf2026();
  const { store, businessId, vehicleId } = books;
  const lacking = async (today) =>
    (await getQuestions(store, books, today)).vehicles.map(({ name }) => name);
  const opening = (year) =>
    create('vehicleYears', { businessId, vehicleId, year, startOdometerMeters: year });
  expect(await lacking(TODAY)).toEqual([]);

  await store.write([businessTrip(books, '2026-01-02', 1)]);
  expect(await lacking('2026-06-01')).toEqual(['Van']);
  await store.write([opening(2026)]);
  expect(await lacking('2026-06-01')).toEqual([]);
  expect(await lacking(TODAY)).toEqual(['Van']);
  await store.write([opening(2027)]);
  expect(await lacking(TODAY)).toEqual([]);
});

test('larger business expenses need a receipt, by the same rule as in the PDF', async () => {
  const books = await booksOf2026();
  const { store, business, businessId } = books;
  const receiptId = store.newId();
  const large = (merchant, fields) =>
    expense(businessId, { merchant, amountCents: -7500, ...fields });
  await store.write([
    create('receipts', { id: receiptId, businessId }),
    large('Asked', { categoryKey: 'supplies' }),
    large('Asked', { categoryKey: 'equipment' }),
    large('Asked', { categoryKey: null }),
    large('Asked', { splits: halves('travel', null) }),
    large('Small', { amountCents: -7499 }),
    large('Proven', { receiptId }),
    large('Refund', { categoryKey: 'supplies', amountCents: 7500 }),
    large('Card payment', { categoryKey: 'transfer' }),
    large('Pending', { status: 'pending' }),
    large('Personal', { isBusiness: false }),
    large('Personal part', { splits: halves('interest', 'supplies') }),
  ]);

  const listed = await listExpensesWithoutReceipt(store, books, 50);
  expect(listed.map((entry) => entry.merchant)).toEqual(Array(4).fill('Asked'));
  const inPdf = (await store.list('transactions')).filter((entry) => lacksReceipt(entry, business));
  expect(new Set(inPdf)).toEqual(new Set(listed));

  const undo = await store.write([waive('receipt', listed[0])]);
  expect(await getQuestions(store, books, TODAY)).toMatchObject({ receipt: 3 });
  await undo();
  expect(await getQuestions(store, books, TODAY)).toMatchObject({ receipt: 4 });
});

test('fuel bought on a day with no drive is questioned until a trip is added', async () => {
  const books = await booksOf2026();
  const { store, businessId } = books;
  const fuel = (date, fields) =>
    expense(businessId, { date, categoryKey: 'vehicle-fuel', ...fields });
  await store.write([
    businessTrip(books, '2026-03-01', 1000, { class: 'personal' }),
    fuel('2026-03-01'),
    fuel('2026-03-02'),
    fuel('2026-03-03', { splits: halves('vehicle-fuel', 'meals') }),
    fuel('2026-03-04', { splits: halves('meals', 'vehicle-fuel') }),
    fuel('2026-03-05', { amountCents: 500 }),
  ]);
  const questioned = async () =>
    (await listFuelWithoutDrive(store, books, 50)).map(({ date }) => date);
  expect(await questioned()).toEqual(['2026-03-02', '2026-03-03']);

  await store.write([businessTrip(books, '2026-03-02', 1000)]);
  expect(await questioned()).toEqual(['2026-03-03']);
});

test('a home’s costs are questioned until they have a business share', async () => {
  const books = await booksOf2026();
  const { store, business, businessId } = books;
  const cost = (date) =>
    expense(businessId, { date, categoryKey: 'home-office', amountCents: -100_000 });
  await store.write([cost('2026-03-01'), cost('2026-04-01')]);
  const [rent, repainting] = await listWholeHomeCosts(store, books, 50);

  await store.write([shareByPercent(rent, 12.5), waive('home', repainting)]);
  expect(await getQuestions(store, books, TODAY)).toMatchObject({ home: 0 });
  expect(totalsOf(await store.list('transactions'), business).expenseCents).toBe(112_500);
});

test('sales tax that was only noted on a sale is questioned until it is taken out', async () => {
  const books = await booksOf2026();
  const { store, business, businessId } = books;
  const part = (weight, categoryKey) => ({ weight, categoryKey, isBusiness: true });
  const noted = (categoryKey, amountCents, splits = null) =>
    expense(businessId, { categoryKey, amountCents, splits, otherTaxCents: 413 });
  await store.write([
    noted('sales', 5413),
    noted('sales', 5913, [part(5413, 'sales'), part(500, 'tips')]),
    noted('sales', 413),
    noted(null, 5413),
    noted('customer-refunds', -5413),
    noted('sales', 5413, [part(5000, 'sales'), part(413, 'sales-tax')]),
    noted('supplies', -5413),
    noted('supplies', 5413),
  ]);
  expect(await getQuestions(store, books, TODAY)).toMatchObject({ 'tax-in-income': 5 });

  await store.write((await listSalesHoldingTax(store, books, 50)).map(takeOutTax));
  expect(await listSalesHoldingTax(store, books, 50)).toEqual([]);
  const { byCategory } = totalsOf(await store.list('transactions'), business);
  expect(Object.fromEntries(byCategory)).toEqual({
    sales: 15_000,
    tips: 500,
    'other-income': 5000,
    'customer-refunds': -5000,
    'sales-tax': 4 * 413,
    supplies: 0,
  });
});

test('money that counts twice is found, even across New Year, until the owner answers', async () => {
  const books = await booksOf2026();
  const { store, businessId } = books;
  const entry = (merchant, amountCents, fields) =>
    expense(businessId, { merchant, amountCents, ...fields });
  const onStatement = { source: 'import', descriptor: 'POS' };
  await store.write([
    entry('Staples', -100),
    entry('Staples', -100),
    entry('Home Depot', -200, { date: '2026-12-31' }),
    entry('Home Depot', -200, { date: '2027-01-02', ...onStatement }),
    entry('Bob Lee', 900, { date: '2026-12-30' }),
    entry('Mobile Deposit', 900, {
      date: '2027-01-20',
      source: 'import',
      descriptor: 'MOBILE DEPOSIT',
    }),
    entry('Toll', -300, onStatement),
    entry('Toll', -300, onStatement),
    entry('Shell', -400),
    entry('Shell', -400, { status: 'pending' }),
    entry('Costco', -500),
    entry('Costco', -500, { isBusiness: false }),
  ]);

  const found = await findLikelyDuplicates(store, books, noProgress);
  expect(found.map((match) => match.entries[0].merchant)).toEqual([
    'Staples',
    'Bob Lee',
    'Home Depot',
  ]);
  await store.write([...dismissMatch(found[0]), ...found.slice(1).flatMap(acceptMatch)]);
  expect(await findLikelyDuplicates(store, books, noProgress)).toEqual([]);
});

test('a confirmed copy of a line that was joined is a likely duplicate', async () => {
  const books = await booksOf2026();
  const { store, businessId } = books;
  const [date, descriptor] = ['2026-03-14', 'MOSS CAFE'];
  await store.write([
    expense(businessId, { date, descriptor, postedOn: date }),
    expense(businessId, { date, descriptor, source: 'bank', deletedAt: 1 }),
    expense(businessId, { date, descriptor: 'JDL HOLDINGS', source: 'import' }),
  ]);
  expect(await findLikelyDuplicates(store, books, noProgress)).toMatchObject([{ kind: 'join' }]);
});

test('deposits of invoices’ payments that were confirmed as sales are found, even across New Year', async () => {
  const books = await booksOf2026();
  const { store, business, businessId } = books;
  const deposit = (date, amountCents) =>
    expense(businessId, {
      date,
      amountCents,
      categoryKey: 'sales',
      source: 'bank',
      descriptor: 'DEPOSIT',
    });
  await store.write([
    ...paidByCheck(businessId, 50_000, '2026-05-01', '2026-05-20'),
    deposit('2026-05-08', 50_000),
    ...paidByCheck(businessId, 30_000, '2026-12-10', '2026-12-22'),
    ...paidByCheck(businessId, 12_500, '2026-12-10', '2027-01-06'),
    deposit('2026-12-28', 42_500),
  ]);
  const found = await findLikelyDuplicates(store, books, noProgress);
  expect(found.map(({ kind }) => kind)).toEqual(['join', 'deposit']);

  await store.write(found.flatMap(acceptMatch));
  const ofYear = (await store.list('transactions')).filter(({ date }) => date < '2027');
  expect(totalsOf(ofYear, business).incomeCents).toBe(92_500);
  expect(await findLikelyDuplicates(store, books, noProgress)).toEqual([]);
});

async function registrantIn(region, from = '2026-03-01') {
  const { store, business, businessId } = await testStore({ country: 'CA', region });
  const taxRegistration = { from, to: null };
  const books = { business: { ...business, taxRegistration }, year: 2026 };
  const entry = (merchant, categoryKey, amountCents, fields = {}) =>
    expense(businessId, { date: '2026-06-01', merchant, categoryKey, amountCents, ...fields });
  return { store, business, books, entry };
}

test('a registrant’s sales are asked for their tax, until it is marked or waived', async () => {
  const { store, business, books, entry } = await registrantIn('QC');
  const sale = (date, fields = {}) => entry(null, 'sales', 344_925, { date, ...fields });
  await store.write([
    sale('2026-02-28'),
    sale('2026-03-01'),
    sale('2026-03-02', { categoryKey: null, splits: halves('sales', 'tips') }),
    sale('2026-03-03', { gstCents: 15_000 }),
    sale('2026-03-04', { status: 'pending' }),
    sale('2026-03-05', { splits: ['sales', 'sales-tax'].map((key) => halves(key, null)[0]) }),
    sale('2027-01-01'),
  ]);
  expect(await getQuestions(store, { business, year: 2026 }, TODAY)).toMatchObject({ tax: 0 });
  const sales = await listTaxGroups(store, books, 'sales');
  expect(sales.map(({ entries }) => entries[0].date)).toEqual(['2026-03-01', '2026-03-02']);

  await store.write([...settleTax(sales[0], sales[0].suggestion), ...settleTax(sales[1], NO_TAX)]);
  expect(await store.find('transactions', sales[0].id)).toMatchObject({
    amountCents: 344_925,
    gstCents: 15_000,
    qstCents: 29_925,
  });
  expect(await listTaxGroups(store, books, 'sales')).toEqual([]);
});

test('a sale whose PST was taken out is still asked for its GST, on the rest', async () => {
  const { store, books, entry } = await registrantIn('BC');
  const part = (weight, categoryKey) => ({ weight, categoryKey, isBusiness: true });
  const splits = [part(10_500, 'sales'), part(700, 'sales-tax'), part(2000, 'tips')];
  await store.write([entry(null, 'sales', 13_200, { splits })]);
  const [group] = await listTaxGroups(store, books, 'sales');
  expect([group.suggestion, taxOfGroup(group, salesTaxIn('BC', TODAY))]).toEqual([null, 500]);
});

test('a customer’s rate follows a change in the province’s', async () => {
  const { store, books, entry } = await registrantIn('NS', '2025-01-01');
  await store.write([
    entry('Client', 'sales', 11_500, { date: '2025-03-31', gstCents: 1500 }),
    entry('Client', 'sales', 11_400),
  ]);
  expect(await listTaxGroups(store, books, 'sales')).toMatchObject([{ suggestion: { gst: 14 } }]);
});

test('an attached receipt’s own taxes are suggested before any rate', async () => {
  const { store, books, entry } = await registrantIn('QC');
  const taxes = { gstCents: 100, qstCents: 200 };
  const extracted = { ...extractReading([], { country: 'CA', today: TODAY }), ...taxes };
  const receiptId = store.newId();
  await store.write([
    create('receipts', { id: receiptId, businessId: books.business.id, extracted }),
    entry('Grocer', 'supplies', -9000, { receiptId }),
  ]);
  const [group] = await listTaxGroups(store, books, 'purchases');
  await store.write(settleTax(group, group.suggestion));
  expect(await store.list('transactions')).toMatchObject([taxes]);
});

test('purchases are asked by merchant, and each answer is suggested the next time', async () => {
  const { store, books, entry } = await registrantIn('QC');
  const monthly = () => [
    entry('Host', 'software', -22_600),
    entry('Farm', 'materials', -20_000),
    entry('Vidéotron', 'phone-internet', -11_498),
  ];
  const suggested = (groups) => groups.map(({ suggestion }) => suggestion?.name);
  await store.write([
    ...monthly(),
    entry('vidéotron', 'phone-internet', -2300),
    entry('Vidéotron', 'phone-internet', 1150),
    entry('Diner', 'meals', -3000, { original: { amountCents: 2200, currency: 'USD' } }),
    entry('Insurer', 'insurance', -50_000),
    entry('Visa', 'transfer', -50_000),
  ]);
  expect(await getQuestions(store, books, TODAY)).toMatchObject({ tax: 0, 'tax-paid': 6 });
  const groups = await listTaxGroups(store, books, 'purchases');
  expect(suggested(groups)).toEqual([undefined, 'gst-and-qst', 'gst-and-qst', 'none']);
  expect(taxOfGroup(groups[2], groups[2].suggestion)).toBe(1498 + 300 - 150);

  const answers = [salesTaxIn('ON', TODAY), NO_TAX, groups[2].suggestion, NO_TAX];
  await store.write([
    ...groups.flatMap((group, at) => settleTax(group, answers[at])),
    ...monthly(),
  ]);
  expect(suggested(await listTaxGroups(store, books, 'purchases'))).toEqual([
    'hst',
    'none',
    'gst-and-qst',
  ]);
});
