import { EntryFilter } from '@mileage/core/books/filter';
import { totalsOf } from '@mileage/core/books/ledger';
import { isWithin } from '@mileage/core/day';
import { update } from '@mileage/core/records/changes';
import { Q } from '@nozbe/watermelondb';
import { pick } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addBusiness, expense, testStore } from '../../../../../test/support/store';
import { entryTotals, listEntries, pendingCount, recentMerchants } from './queries';

async function booksWith(entries, standing = {}) {
  const { store, business } = await testStore(standing);
  const other = await addBusiness(store);
  await store.write([
    ...entries.map((fields) => expense(business.id, fields)),
    ...entries.map((fields) => expense(other.businessId, fields)),
  ]);
  const found = async (filter) =>
    (await listEntries(store, business.id, filter, 100)).map(({ merchant }) => merchant).sort();
  return { store, business, found };
}

const DAYS = ['2025-12-31', '2026-01-01', '2026-01-31', '2026-03-15', '2026-03-16'];

test('totals summed in SQL equal the ledger’s, for any books, edits and period', async () => {
  const categoryKey = fc.constantFrom(null, 'sales', 'meals', 'other-expenses', 'transfer');
  const part = fc.record({
    weight: fc.integer({ min: 1, max: 99 }),
    categoryKey,
    isBusiness: fc.boolean(),
  });
  const entry = fc.record({
    date: fc.constantFrom(...DAYS),
    amountCents: fc.integer({ min: -5000, max: 5000 }),
    categoryKey,
    isBusiness: fc.constantFrom(true, true, false),
    splits: fc.oneof(fc.constant(null), fc.array(part, { minLength: 2, maxLength: 3 })),
    status: fc.constantFrom('confirmed', 'confirmed', 'pending'),
    gstCents: fc.nat(400),
    qstCents: fc.nat(400),
    deletedAt: fc.constantFrom(null, null, null, 1),
  });
  const entries = fc.array(entry, { minLength: 80, maxLength: 120 });
  const edit = fc
    .tuple(entry, fc.nat())
    .map(([fields, n]) => pick(fields, [Object.keys(fields)[n % Object.keys(fields).length]]));
  const edits = fc.array(edit, { minLength: 60, maxLength: 80 });
  const registration = fc.constantFrom(
    null,
    { from: '2026-01-01', to: null },
    { from: '2026-01-31', to: '2026-03-15' },
    { from: '2026-03-16', to: null },
  );
  await fc.assert(
    fc.asyncProperty(entries, edits, registration, async (entries, edits, taxRegistration) => {
      const { store, business } = await booksWith(entries, { country: 'CA', taxRegistration });
      const stored = () =>
        store.listWithDeleted('transactions', Q.where('businessId', business.id));
      const ids = (await stored()).map(({ id }) => id);
      await store.write(edits.map((fields, at) => update('transactions', ids[at], fields)));
      await store.transaction((_, raw) => raw.destroy('transactions', { id: ids.slice(-10) }));
      const edited = await stored();
      const expected = (period) =>
        totalsOf(
          edited.filter(({ date }) => isWithin(date, period)),
          business,
        );
      for (const from of [undefined, ...DAYS]) {
        for (const to of [undefined, ...DAYS]) {
          expect(await entryTotals(store, business, { from, to })).toEqual(
            expected({ from: from ?? DAYS[0], to: to ?? DAYS.at(-1) }),
          );
        }
      }
    }),
    { numRuns: 8 },
  );
});

describe('filters', async () => {
  const splits = [
    { weight: 600, categoryKey: 'supplies', isBusiness: true },
    { weight: 300, categoryKey: 'meals', isBusiness: true },
    { weight: 100, categoryKey: 'meals', isBusiness: false },
  ];
  const { store, business, found } = await booksWith([
    { merchant: 'Diner', categoryKey: 'meals', amountCents: -2000 },
    { merchant: 'Market', categoryKey: 'supplies', amountCents: -1000, splits },
    { merchant: 'Client', categoryKey: 'sales', amountCents: 9000, date: '2026-04-01' },
    { merchant: 'Unknown', status: 'pending' },
    { merchant: 'Gone', status: 'pending', deletedAt: 1 },
  ]);

  test.each([
    [{ category: 'meals' }, ['Diner', 'Market']],
    [{ category: 'none' }, ['Unknown']],
    [{ category: 'other-expenses' }, ['Unknown']],
    [{ kind: 'income' }, ['Client']],
    [{ use: 'personal' }, ['Market']],
    [{ status: 'pending' }, ['Unknown']],
    [{ merchant: 'diner' }, ['Diner']],
    [{ from: '2026-04-01', to: '2026-04-01' }, ['Client']],
    [{ from: '2026-04-01', to: 'soon', category: 'constructor' }, ['Client']],
  ])('%j finds %j', async (params, merchants) => {
    expect(await found(EntryFilter.parse(params))).toEqual(merchants);
  });

  test('ids find entries of this business only', async () => {
    const diners = (await store.list('transactions')).filter(
      ({ merchant }) => merchant === 'Diner',
    );
    expect(await found(EntryFilter.parse({ ids: diners.map(({ id }) => id).join() }))).toEqual([
      'Diner',
    ]);
  });

  test('a category’s total takes only its business share of a split', async () => {
    expect((await entryTotals(store, business, { category: 'meals' })).expenseCents).toBe(2300);
  });

  test('the pending count and the merchants leave out deleted entries', async () => {
    expect(await pendingCount(store, business.id)).toBe(1);
    expect(await recentMerchants(store, business.id)).toHaveLength(4);
  });
});

describe('search', async () => {
  const { found } = await booksWith([
    { merchant: 'CAFÉ L’ÉRABLE', note: 'Lunch with Zoë' },
    { merchant: "Joe's Cafe", descriptor: 'SQ *JOES 100%', amountCents: -123_456 },
    { merchant: 'Phở Hà Nội' },
    { merchant: 'ПЕКАРНЯ 永和' },
  ]);

  test.each([
    ['cafe', ['CAFÉ L’ÉRABLE', "Joe's Cafe"]],
    ['Café joe’s', ["Joe's Cafe"]],
    ["l'erable ZOE", ['CAFÉ L’ÉRABLE']],
    ['pho noi', ['Phở Hà Nội']],
    ['пекарня 永', ['ПЕКАРНЯ 永和']],
    ['1 234,56', ["Joe's Cafe"]],
    ['%', ["Joe's Cafe"]],
    ['*', ["Joe's Cafe"]],
    ['_', []],
    ['[^a]', []],
  ])('%s finds %j', async (search, merchants) => {
    expect(await found({ search })).toEqual(merchants);
  });
});
