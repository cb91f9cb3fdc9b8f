import { addDays, yearPeriod } from '@mileage/core/day';
import { CATEGORY_KEYS } from '@mileage/core/tax/categories';
import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { csvRows, pdfPages } from '../../../../../test/support/export-files';
import { exportReport } from '../../../../../test/support/exports';
import { businessTrip } from '../../../../../test/support/records';
import { addBusiness, expense, testStore } from '../../../../../test/support/store';
import { entryTotals } from '../transactions/queries';

const INCOME = ['sales', 'tips', 'customer-refunds', 'other-income'];
const OUTSIDE = ['transfer', 'owner-draw', 'owner-contribution', 'loan', 'sales-tax', 'equipment'];

const mostly = (usual, other) => fc.constantFrom(usual, usual, usual, usual, other);

// An entry is built up from its parts, so the expected totals need none of the product's sharing.
const part = fc.record({
  taxCents: fc.integer({ min: 1, max: 20_000 }),
  categoryKey: fc.constantFrom(null, 'meals', ...INCOME, ...CATEGORY_KEYS),
  isBusiness: mostly(true, false),
});
const grossOf = ({ taxCents }) => 21 * taxCents;

const entry = fc.record({
  parts: fc.oneof(fc.tuple(part), fc.array(part, { minLength: 1, maxLength: 4 })),
  sign: mostly(-1, 1),
  isTaxed: fc.boolean(),
  date: fc.integer({ min: -20, max: 385 }).map((days) => addDays('2026-01-01', days)),
  status: mostly('confirmed', 'pending'),
  deletedAt: mostly(null, 1),
  merchant: mostly('Shop', null),
  isOurs: mostly(true, false),
});

function saved({ parts, sign, isTaxed, isOurs, ...fields }, ours, theirs) {
  const splits = parts.map((each) => ({
    weight: grossOf(each),
    categoryKey: each.categoryKey,
    isBusiness: each.isBusiness,
  }));
  return expense(isOurs ? ours : theirs, {
    ...fields,
    categoryKey: parts[0].categoryKey,
    isBusiness: parts[0].isBusiness,
    splits: parts.length > 1 ? splits : null,
    amountCents: sign * sumBy(parts, grossOf),
    gstCents: isTaxed
      ? sumBy(parts, (each) => (each.categoryKey === 'sales-tax' ? 0 : each.taxCents))
      : 0,
  });
}

function independentSum(entries, { country, taxRegistration: registered }) {
  let [incomeCents, expenseCents] = [0, 0];
  for (const { parts, sign, isTaxed, date, status, deletedAt, isOurs } of entries) {
    if (!isOurs || deletedAt || status !== 'confirmed' || !date.startsWith('2026')) continue;
    const recoversTax = country === 'CA' && date >= registered?.from && !(date > registered.to);
    for (const each of parts) {
      if (!each.isBusiness || OUTSIDE.includes(each.categoryKey)) continue;
      const amount = sign * (grossOf(each) - (isTaxed && recoversTax ? each.taxCents : 0));
      if (each.categoryKey ? INCOME.includes(each.categoryKey) : sign > 0) incomeCents += amount;
      else expenseCents -= amount;
    }
  }
  return { incomeCents, expenseCents, profitCents: incomeCents - expenseCents };
}

const centsIn = (text) => Number(text.replace('−', '-').replace(/[$,.]/g, ''));
const columnSum = (rows, title) => sumBy(rows, (row) => centsIn(row[title]));

test('for any books, the Dashboard, the CSV and the PDF equal an independent sum', async () => {
  const standing = fc.record({
    country: fc.constantFrom('US', 'CA'),
    taxRegistration: fc.constantFrom(
      null,
      { from: '2026-05-17' },
      { from: '2020-01-01', to: '2026-08-09' },
    ),
  });
  const property = fc.asyncProperty(
    standing,
    fc.array(entry, { maxLength: 30, size: 'max' }),
    async (fields, entries) => {
      const books = await testStore(fields);
      const { store, business } = books;
      const other = await addBusiness(store);
      await store.write([
        businessTrip(books, '2026-02-02', 70_000),
        businessTrip(books, '2026-02-03', 20_000, { class: 'personal' }),
        ...entries.map((each) => saved(each, business.id, other.businessId)),
      ]);
      const expected = independentSum(entries, fields);

      expect(await entryTotals(store, business, yearPeriod(2026))).toMatchObject(expected);

      const rows = csvRows(await exportReport(store, { business }));
      const income = rows.filter((row) => row.Section === 'Income');
      expect(columnSum(income, 'Amount')).toBe(expected.incomeCents);
      expect(columnSum(rows, 'Amount')).toBe(expected.profitCents);

      const pdf = (await pdfPages(await exportReport(store, { business, format: 'pdf' }))).join(
        ' ',
      );
      const printed = (pattern) => pdf.match(pattern).slice(1).map(centsIn);
      expect(printed(/Summary Income (\S+) Expenses (\S+) Profit (\S+)/)).toEqual(
        Object.values(expected),
      );

      const lineTitle = fields.country === 'US' ? 'Schedule C line' : 'T2125 line';
      for (const code of new Set(rows.map((row) => row[lineTitle]).filter(Boolean))) {
        const onLine = rows.filter((row) => row[lineTitle] === code);
        const sums = [columnSum(onLine, 'Amount'), columnSum(onLine, 'For the form')];
        const onForm = onLine[0].Section === 'Income' ? sums : sums.map((sum) => 0 - sum);
        expect(printed(` ${code} [A-Z]\\D+?(?: \\d+)? (−?\\$\\S+) (\\S+)`)).toEqual(onForm);
      }
      await store.close();
    },
  );
  await fc.assert(property, { numRuns: 12 });
});
