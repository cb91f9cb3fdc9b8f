import { range, sumBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';
import { totalsOf } from '../books/ledger';
import { addDays } from '../day';
import { derivedId } from '../id';
import { applyChange } from '../records/apply-change';
import { Transaction } from '../records/transaction';
import { depositOf } from './deposits';
import { findMatches } from './find-matches';
import { acceptMatch } from './resolve';

const dayOf = (day) => addDays('2026-10-31', day);
const billingDays = new Map();
const billedOn = (id) => billingDays.get(id);
let count = 0;

const typed = (day, amountCents, fields) =>
  Transaction.parse({
    id: derivedId(++count),
    createdAt: count,
    businessId: derivedId('business'),
    date: dayOf(day),
    amountCents,
    merchant: `Customer ${count}`,
    categoryKey: 'sales',
    status: 'confirmed',
    source: 'manual',
    ...fields,
  });
function invoiced(billed, marked, amountCents, fields) {
  const income = typed(marked, amountCents, fields);
  billingDays.set(income.id, dayOf(billed));
  return income;
}
const deposit = (day, amountCents, { merchant = 'Mobile Deposit', ...fields } = {}) =>
  typed(day, amountCents, {
    merchant,
    descriptor: merchant.toUpperCase(),
    status: 'pending',
    source: 'import',
    accountId: derivedId('bank'),
    ...fields,
  });
const part = (weight, categoryKey) => ({ weight, categoryKey, isBusiness: true });

const matchesOf = (...entries) => findMatches(entries, new Set(), billedOn);
const amountsOf = (...entries) =>
  matchesOf(...entries).map((match) => match.entries.map(({ amountCents }) => amountCents));

function accepted(...entries) {
  const byId = new Map(entries.map((row) => [row.id, row]));
  for (const change of matchesOf(...entries).flatMap(acceptMatch))
    byId.set(change.id, applyChange(change, byId.get(change.id), 1));
  return [...byId.values()].filter(({ deletedAt }) => deletedAt === null);
}

describe('an invoice that is marked as paid after its money was banked', () => {
  const ada = { merchant: 'Ada Byron' };

  it.each([{}, ada])('joins that line, and takes its day: %o', (fields) => {
    expect(accepted(invoiced(1, 25, 5000, ada), deposit(5, 5000, fields))).toMatchObject([
      { ...ada, date: dayOf(5), source: 'manual' },
    ]);
  });

  it('may have been paid on the job, before it was written', () => {
    expect(matchesOf(invoiced(20, 20, 5000), deposit(10, 5000))).toHaveLength(1);
  });

  it('prefers any line that agrees with its date', () => {
    const later = deposit(45, 5000);
    const [match] = matchesOf(invoiced(1, 20, 5000, ada), deposit(15, 5000, ada), later);
    expect(match.entries[1]).toBe(later);
  });

  it.each([
    ['last month’s payment', [invoiced(25, 30, 5000, ada), deposit(1, 5000, ada)]],
    [
      'earlier weeks’ payments',
      [invoiced(14, 15, 5000, ada), deposit(1, 5000, ada), deposit(8, 5000, ada)],
    ],
    [
      'a monthly customer’s last payment, just before it',
      [invoiced(4, 29, 5000, ada), deposit(-30, 5000, ada), deposit(0, 5000, ada)],
    ],
    [
      'another customer’s transfer',
      [invoiced(1, 9, 5000, ada), deposit(5, 5000, { merchant: 'Bob Lee' })],
    ],
    ['a typed sale’s earlier equal', [typed(20, 5000), deposit(10, 5000)]],
  ])('is not confused with %s', (_, entries) => expect(matchesOf(...entries)).toEqual([]));
});

it.each([-3, -2, -1, 0, 1, 2, 3, 4, 5, 6])(
  'each of a run of equal weekly checks joins its own deposit, %i days on',
  (lag) => {
    for (const weeks of [2, 4, 12]) {
      const pairs = range(weeks).map((week) => [
        typed(7 * week, 5000),
        deposit(7 * week + lag, 5000),
      ]);
      const next = lag < 0 ? deposit(7 * weeks + lag, 5000) : typed(7 * weeks, 5000);
      for (const books of [pairs.flat(), [...pairs.flat(), next]])
        expect(matchesOf(...books).map(({ entries }) => entries)).toEqual(pairs);
    }
  },
);

describe('a deposit of several payments', () => {
  it('gives way to them, each with its own customer and tax, and none after its day', () => {
    const taxed = invoiced(1, 3, 21_650, {
      splits: [part(20_000, 'sales'), part(1650, 'sales-tax')],
    });
    const [cash, late] = [typed(5, 8000), invoiced(2, 16, 30_000)];
    const receiptId = derivedId('slip');
    const line = deposit(8, 59_650, { status: 'confirmed', note: 'Friday', receiptId });
    const books = accepted(taxed, cash, late, line);

    const joined = {
      descriptor: line.descriptor,
      postedOn: line.date,
      accountId: line.accountId,
      note: 'Friday',
    };
    expect(books).toEqual([
      { ...taxed, ...joined, receiptId },
      { ...cash, ...joined },
      { ...late, ...joined, date: line.date },
    ]);
    expect(totalsOf(books, { country: 'US' }).incomeCents).toBe(58_000);
    expect(matchesOf(...books, deposit(9, 38_000), deposit(10, 8000))).toEqual([]);
  });

  it('shares out a tax that only it was marked with', () => {
    const line = deposit(8, 31_500, { status: 'confirmed', gstCents: 1500 });
    const books = accepted(typed(1, 10_500, { status: 'pending' }), typed(2, 21_000), line);
    expect(books).toMatchObject([{ gstCents: 500, status: 'confirmed' }, { gstCents: 1000 }]);
  });

  it('loses no cent of that tax to rounding', () => {
    const checks = [1, 2, 3].map((day) => typed(day, 7000));
    const books = accepted(...checks, deposit(8, 21_000, { gstCents: 1000 }));
    expect(sumBy(books, ({ gstCents }) => gstCents)).toBe(1000);
  });

  it('keeps out of income a sales tax that was split off it alone', () => {
    const splits = [part(30_000, 'sales'), part(2475, 'sales-tax')];
    const line = deposit(8, 32_475, { status: 'confirmed', splits });
    const books = accepted(typed(1, 10_825), typed(2, 21_650), line);
    expect(totalsOf(books, { country: 'US' }).incomeCents).toBe(30_000);
  });

  it('takes a whole week of equal checks, week after week, past cash that was kept', () => {
    const week = (start) => [
      ...range(start, start + 5).map((day) => typed(day, 8000)),
      deposit(start + 5, 40_000),
    ];
    const books = [deposit(1, 999), typed(0, 2500), ...week(2), ...week(9), ...week(16)];
    expect(matchesOf(...books).map(({ entries }) => [entries[1].date, entries.length])).toEqual(
      [2, 9, 16].map((day) => [dayOf(day), 6]),
    );
  });

  it('may hold more than could be searched through, or only some of what waits', () => {
    const checks = range(25).map((day) => typed(day, 20_011 + 37 * day ** 3));
    const totalOf = (some) => sumBy(some, ({ amountCents }) => amountCents);
    for (const some of [checks, [checks[17], checks[20], checks[23]]]) {
      const line = deposit(26, totalOf(some));
      expect(matchesOf(...checks, line)).toMatchObject([{ entries: [line, ...some] }]);
    }
  });

  it('leaves a payment to the line of its own amount', () => {
    expect(amountsOf(typed(1, 5000), typed(2, 3000), deposit(3, 5000), deposit(4, 8000))).toEqual([
      [5000, 5000],
    ]);
  });

  it('that was confirmed as a transfer counts once already, and keeps its payments', () => {
    const moved = deposit(3, 8000, { status: 'confirmed', categoryKey: 'transfer' });
    expect(matchesOf(typed(1, 5000), typed(2, 3000), moved, deposit(20, 8000))).toEqual([]);
  });

  it('stays dismissed, in whichever order the entries come', () => {
    const books = [
      typed(1, 5000),
      typed(2, 3000),
      typed(3, 6000),
      typed(4, 2000),
      deposit(5, 8000),
    ];
    const [{ id }] = matchesOf(...books);
    expect(findMatches(books.reverse(), new Set([id]))).toEqual([]);
  });

  it.each([
    ['a transfer that names its sender', deposit(5, 8000, { merchant: 'Zelle from Bob Lee' })],
    ['a deposit from before they came', deposit(-5, 8000)],
    ['one more than a month later', deposit(32, 8000)],
  ])('is not %s', (_, line) => expect(matchesOf(typed(1, 5000), typed(2, 3000), line)).toEqual([]));

  it.each([
    [1, 1],
    [5, 100],
    [15, 5000],
  ])('is seen in under %i percent of unrelated deposits, in steps of %i cents', (percent, step) => {
    const amount = (seed, most) =>
      step * Math.ceil((1 + (parseInt(derivedId(seed).slice(0, 8), 16) % most)) / step);
    const proposed = range(200).filter((round) => {
      const sales = range(15).map((day) => typed(day, amount(`${round} ${day}`, 150_000)));
      const line = deposit(15, amount(round, 500_000));
      return matchesOf(...sales, line).some(({ kind }) => kind === 'deposit');
    });
    expect(proposed.length).toBeLessThan(2 * percent);
  });
});

describe('a deposit that several choices of invoices add up to', () => {
  const checks = [5000, 5000, 3000, 5000].map((amount, day) => invoiced(1, 10 + day, amount));
  const line = deposit(5, 8000);

  it('is put to the owner without a guess, and takes only a choice that adds up', () => {
    const [question] = matchesOf(...checks, line);
    expect(question).toMatchObject({ kind: 'open-deposit', entries: [line], choices: checks });
    expect(depositOf(line, checks.slice(0, 2))).toBeNull();
    expect(depositOf(line, checks.slice(2))).toMatchObject({ kind: 'deposit' });
    expect(findMatches([...checks, line], new Set([question.id]), billedOn)).toEqual([]);
  });

  it('is also put to the owner after a wrong guess', () => {
    const books = [invoiced(1, 4, 6000), invoiced(1, 4, 2000), ...checks, line];
    const [guess] = matchesOf(...books);
    const [question] = findMatches(books, new Set([guess.id]), billedOn);
    expect([guess.kind, question.kind]).toEqual(['deposit', 'open-deposit']);
  });

  it('offers even a check that is proposed for another line, since that may be wrong', () => {
    const [, question] = matchesOf(...checks, line, deposit(14, 5000));
    expect(question.choices).toEqual(checks);
  });

  it('is put to the owner if it needs a check that is proposed for an earlier line', () => {
    const books = [
      deposit(1, 5000),
      invoiced(5, 10, 5000),
      invoiced(5, 11, 3000),
      deposit(12, 8000),
    ];
    expect(matchesOf(...books)).toMatchObject([{ kind: 'join' }, { kind: 'open-deposit' }]);
  });

  it('raises no question if none add up', () => {
    expect(matchesOf(...checks, deposit(5, 9000))).toEqual([]);
  });
});
