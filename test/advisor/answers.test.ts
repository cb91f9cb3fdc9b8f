import { askAdvisor } from '@mileage/core/advisor/api';
import { EntryFilter } from '@mileage/core/books/filter';
import { addDays, yearPeriod } from '@mileage/core/day';
import { LANGUAGES } from '@mileage/core/language';
import { formatMoney } from '@mileage/core/money';
import { create, remove, update } from '@mileage/core/records/changes';
import { CATEGORY_KEYS } from '@mileage/core/tax/categories';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { decide } from '../../apps/mobile/src/features/advisor/queries';
import { getAnalysis, getOutlook } from '../../apps/mobile/src/features/analyze/queries';
import { entryTotals } from '../../apps/mobile/src/features/transactions/queries';
import { csvRows } from '../support/export-files';
import { exportReport } from '../support/exports';
import { businessTrip, expense, MILE } from '../support/records';
import { startTestServer } from '../support/server';
import { drive, spot } from '../support/trips';
import { ownerOn, TODAY } from './owner';

const server = await startTestServer({
  rateLimits: { questionsPerUser: { times: 1000, minutes: 1 } },
});
afterAll(() => server.close());

describe('with no model, the tools alone', async () => {
  const owner = await ownerOn(server, { cashBalance: { day: '2026-05-31', amountCents: 500_000 } });
  const { entry } = owner;
  await owner.store.write([
    ...['02', '03', '04', '05', '06'].map((month) =>
      entry(`2026-${month}-02`, -900, 'rent', 'Unit 12 Storage'),
    ),
    ...['02', '03', '04'].map((month) => entry(`2026-${month}-09`, -20, 'meals', 'Corner Diner')),
    entry('2026-05-20', -180, 'meals', 'Steak House'),
    entry('2026-05-21', 500, 'sales', 'Harper'),
    ...[41, -30].map((dollars) => entry('2026-05-22', dollars, 'sales-tax', null)),
    businessTrip(owner, '2026-03-02', 100 * MILE),
  ]);

  test.each([
    ['Where did my money go last month?', 'expenses are $1,080.00, for a profit of −$580.00'],
    ['What did I spend on food in March?', 'Meals, March 2026: $20.00.'],
    ['What did I spend at Corner Diner in 2026?', '• Corner Diner: $60.00'],
    ['What did I spend at Nowhere in 2026?', 'Nothing matches for 2026.'],
    ['Who are my best customers?', '• Harper: $500.00'],
    [
      'How does this month compare with last month?',
      '$900.00 against $1,080.00, a change of −$180.00 (−16.7%)',
    ],
    ['Which charges are recurring?', /back:\n• “Unit 12 Storage”: \$900.00 every month$/],
    [
      'Was any spending unusual last month?',
      '• Meals: $180.00, against a usual $20.00\n• Steak House',
    ],
    ['Anything unusual this month?', 'No spending stands out in June 2026.'],
    ['How long will my cash last?', 'With $4,100.00 on hand, your runway is 5.1 months.'],
    [
      'What is my mileage for 2026?',
      /100.0\smi for business, in 1 trip. The estimated deduction is \$72.50/,
    ],
    ['What is my mileage for 2040?', 'The rate for that year is unavailable.'],
    [
      'How much sales tax did I collect in 2026?',
      '• Collected: $41.00\n• Remitted or refunded: $30.00',
    ],
    ['Help me review', 'You have 0 transactions to review and 0 trips to classify.'],
    ['Move Steak House to Travel', 'Nothing changes until you tap Apply.'],
  ])('answer “%s”, in words that pass the guard in each language', async (question, expected) => {
    const answers = await Promise.all(LANGUAGES.map((language) => owner.ask(question, language)));
    expect(answers[0].text).toMatch(expected);
    expect(answers.filter(({ isFiguresOnly }) => isFiguresOnly).map(({ text }) => text)).toEqual(
      [],
    );
  });

  test('tell another user nothing about the business', async () => {
    const input = {
      businessId: owner.businessId,
      question: 'Profit?',
      history: [],
      language: 'en',
      today: TODAY,
    };
    await expect((await server.signUp()).call(askAdvisor, input)).rejects.toThrow('not-found');
  });
});

test('a registrant is told the taxes that they collected', async () => {
  const taxRegistration = { from: '2026-01-01', to: null };
  const { store, entry, ask } = await ownerOn(server, { country: 'CA', taxRegistration });
  await store.write([entry('2026-05-21', 1130, 'sales', 'Harper', { gstCents: 13_000 })]);
  expect((await ask('What HST did I collect in 2026?')).text).toMatch(
    'GST/HST, 2026:\n• Collected: $130.00',
  );
});

test('all that waits is counted, and only the latest of it is offered', async () => {
  const owner = await ownerOn(server);
  const { store, businessId, entry } = owner;
  const days = [9, 8, 7, 6, 5, 4].map((year) => `201${year}-03-01`);
  const pending = days.map((day) => entry(day, -40, null, 'Chevron', { status: 'pending' }));
  await store.write([
    ...pending,
    entry('2026-06-11', -31, 'supplies', 'Staples'),
    ...days.slice(1).map((day) => drive({ businessId, day })),
    drive({ businessId, day: '2026-06-02', class: 'personal' }),
  ]);
  const { text, proposals } = await owner.ask('Help me review');
  expect(text).toMatch('You have 6 transactions to review and 5 trips to classify.');
  expect(proposals.filter(({ kind }) => kind === 'entry').map(({ before }) => before.id)).toEqual(
    pending.slice(0, 4).map(({ id }) => id),
  );

  await store.write([
    update('transactions', pending[0].id, { status: 'confirmed', isBusiness: false }),
  ]);
  expect((await owner.ask('Help me review')).text).toMatch('5 transactions');
});

describe('a proposal', () => {
  /** The advisor proposes fuel for a pending entry, and business for a trip with a toll. */
  async function proposed() {
    const owner = await ownerOn(server);
    const { store, businessId, entry } = owner;
    const route = { businessId, from: spot(0), to: spot(9) };
    const trip = drive({ ...route, day: '2026-06-09', route: 'abc' });
    const fuel = entry('2026-06-10', -50, null, 'Chevron', { status: 'pending', source: 'import' });
    const toll = entry('2026-06-09', -4, 'parking-tolls', 'Toll', {
      tripId: trip.id,
      isBusiness: false,
    });
    await store.write([
      drive({ ...route, day: '2026-06-02', class: 'business' }),
      trip,
      fuel,
      toll,
      entry('2026-06-11', -31, 'supplies', 'Staples'),
      entry('2026-06-11', -31, null, 'Staples', {
        status: 'pending',
        source: 'import',
        descriptor: 'STAPLES',
      }),
      entry('2026-06-12', -9, 'meals', 'Subway', { descriptor: 'JDL', postedOn: '2026-06-12' }),
      entry('2026-06-12', -9, null, 'JDL', { descriptor: 'JDL', source: 'import', deletedAt: 1 }),
      entry('2026-06-12', -9, null, 'Subway', { status: 'pending', source: 'bank' }),
    ]);
    const answer = await owner.ask('Help me review');
    const id = store.newId();
    await store.write([
      create('advisorMessages', { ...answer, id, businessId, role: 'assistant' }),
    ]);
    const now = (change) => store.find(change.table, change.id);
    return {
      store,
      answer,
      fuel,
      trip,
      toll,
      now,
      apply: (index) => decide(store, id, index, 'applied'),
    };
  }

  test('is applied as an ordinary edit, with undo, and never confirms a likely duplicate', async () => {
    const { answer, fuel, trip, toll, now, apply } = await proposed();
    expect(answer.proposals.map(({ before }) => before.id)).toEqual([fuel.id, trip.id]);

    const undo = await apply(0);
    expect(await now(fuel)).toMatchObject({ categoryKey: 'vehicle-fuel', status: 'confirmed' });
    await undo();
    expect(await now(fuel)).toMatchObject({ categoryKey: null, status: 'pending' });
    expect(await apply(0)).not.toBeNull();

    await apply(1);
    expect([(await now(trip)).class, (await now(toll)).isBusiness]).toEqual(['business', true]);
  });

  test('is refused once its record has changed or gone', async () => {
    const { store, fuel, trip, now, apply } = await proposed();
    await store.write([
      update('transactions', fuel.id, { amountCents: -5100 }),
      remove('trips', trip.id),
    ]);
    expect([await apply(0), await apply(1)]).toEqual([null, null]);
    expect((await now(fuel)).status).toBe('pending');
  });
});

test('for any books, Analyze, the advisor and the export agree to the cent', async () => {
  const mostly = (usual, other) => fc.constantFrom(usual, usual, usual, other);
  const part = {
    categoryKey: fc.oneof(
      fc.constantFrom(null, 'sales', 'meals'),
      fc.constantFrom(...CATEGORY_KEYS),
    ),
    isBusiness: mostly(true, false),
  };
  const splits = fc.array(fc.record({ ...part, weight: fc.integer({ min: 1, max: 99 }) }), {
    minLength: 2,
    maxLength: 4,
  });
  const anEntry = fc.record({
    ...part,
    splits: fc.oneof(fc.constant(null), fc.constant(null), splits),
    date: fc.integer({ min: -20, max: 385 }).map((days) => addDays('2026-01-01', days)),
    amountCents: fc.integer({ min: -500_000, max: 500_000 }),
    gstCents: fc.nat(9000),
    qstCents: fc.nat(9000),
    merchant: fc.constantFrom(null, 'Harper', 'HARPER', 'Érable'),
    status: mostly('confirmed', 'pending'),
    deletedAt: mostly(null, 1),
  });
  const standing = fc.record({
    country: fc.constantFrom('US', 'CA'),
    taxRegistration: mostly({ from: '2026-05-17', to: null }, null),
  });
  const centsIn = (text) => Number(text.replace('−', '-').replace(/[$,.]/g, ''));
  const { phone } = await ownerOn(server);

  const property = fc.asyncProperty(
    standing,
    fc.array(anEntry, { maxLength: 60, size: 'max' }),
    async (fields, entries) => {
      const cashBalance = { day: '2026-02-10', amountCents: 1_000_000 };
      const { store, businessId, ask } = await ownerOn(server, { ...fields, cashBalance }, phone);
      await store.write(entries.map((entry) => expense(businessId, entry)));
      const business = await store.find('businesses', businessId);

      const { totals, columns, sources } = await getAnalysis(store, business, yearPeriod(2026));
      const analyzed = [totals.incomeCents, totals.expenseCents, totals.profitCents];
      expect(sumBy(columns, (month) => month.profitCents)).toBe(totals.profitCents);
      expect(sumBy(sources, (source) => source.amountCents)).toBe(totals.incomeCents);

      const rows = csvRows(await exportReport(store, { business }));
      const income = sumBy(
        rows.filter((row) => row.Section === 'Income'),
        (row) => centsIn(row.Amount),
      );
      const profit = sumBy(rows, (row) => centsIn(row.Amount));
      expect([income, income - profit, profit]).toEqual(analyzed);

      const cited = (await ask('How was 2026?')).parts.filter(({ text }) => text.includes('$'));
      expect(cited.slice(0, 3).map(({ text }) => centsIn(text))).toEqual(analyzed);
      for (const { text, link } of cited) {
        const opened = await entryTotals(store, business, EntryFilter.parse(link.params));
        expect(Math.abs(opened.profitCents)).toBe(Math.abs(centsIn(text)));
      }

      const { burn, cash } = await getOutlook(store, business, TODAY);
      const outlook = (await ask('What is my runway?')).text;
      expect(outlook).toContain(`is ${formatMoney(burn.monthlyCents, 'en')} a month`);
      expect(outlook).toContain(` ${formatMoney(cash.onHandCents, 'en')} on hand`);
    },
  );
  await fc.assert(property, { numRuns: 20 });
});
