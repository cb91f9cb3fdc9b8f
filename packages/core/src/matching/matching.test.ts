import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { totalsOf } from '../books/ledger';
import { grossUpPayout } from '../categorize/payout';
import { derivedId } from '../id';
import { applyChange } from '../records/apply-change';
import { Transaction } from '../records/transaction';
import { findMatches } from './find-matches';
import { isRejoin } from './match';
import { pairLines } from './new-lines';
import { acceptMatch, dismissMatch } from './resolve';

let count = 0;
const entry = (day, amountCents, merchant, fields) =>
  Transaction.parse({
    id: derivedId(++count),
    createdAt: count,
    businessId: derivedId('business'),
    date: `2026-11-${day}`,
    amountCents,
    merchant,
    status: 'pending',
    source: 'manual',
    ...fields,
  });
const line = (day, cents, merchant, { account = 'bank', file = account, ...fields } = {}) =>
  entry(day, cents, merchant, {
    source: 'import',
    descriptor: merchant.toUpperCase(),
    accountId: derivedId(account),
    importId: derivedId(file),
    ...fields,
  });
const receipt = (day, cents, merchant, fields) =>
  entry(day, cents, merchant, {
    source: 'receipt',
    receiptId: derivedId(count, 'photo'),
    ...fields,
  });

const matchesOf = (...entries) => findMatches(entries, new Set());
const kindsOf = (...entries) => matchesOf(...entries).map(({ kind }) => kind);
const totals = (entries) => totalsOf(entries, { country: 'US', taxRegistration: null });

function applied(entries, changes) {
  const byId = new Map(entries.map((row) => [row.id, row]));
  for (const change of changes) byId.set(change.id, applyChange(change, byId.get(change.id), 1));
  return [...byId.values()].filter(({ deletedAt }) => deletedAt === null);
}
const accepted = (...entries) => applied(entries, matchesOf(...entries).flatMap(acceptMatch));

describe('a receipt and its bank line', () => {
  it('become one expense, with the owner’s date and the bank’s amount', () => {
    const meal = receipt(10, -5000, 'Moss Café', { categoryKey: 'meals', gstCents: 250 });
    const charge = line(12, -6000, 'Moss Cafe Austin');
    expect(accepted(charge, meal)).toEqual([
      {
        ...meal,
        amountCents: -6000,
        descriptor: charge.descriptor,
        postedOn: charge.date,
        accountId: charge.accountId,
        otherImportIds: [charge.importId],
      },
    ]);
  });

  it('keep the decision that the owner made on the bank line, and both notes', () => {
    const decided = { status: 'confirmed', categoryKey: 'materials', note: 'Deck' };
    expect(
      accepted(
        receipt(10, -900, 'Elm Hardware', { note: 'Screws' }),
        line(11, -900, 'Elm Hardware', decided),
      ),
    ).toMatchObject([{ ...decided, source: 'receipt', note: 'Screws\nDeck' }]);
  });

  it('keep the line’s business share, though the receipt was confirmed without one', () => {
    const splits = [true, false].map((isBusiness) => ({
      weight: 1,
      categoryKey: 'rent',
      isBusiness,
    }));
    const bill = receipt(10, -900, 'Orr Storage', { status: 'confirmed', categoryKey: 'rent' });
    const charge = line(11, -900, 'Orr Storage', { status: 'confirmed', splits });
    expect(totals(accepted(bill, charge)).expenseCents).toBe(450);
  });

  it('are joined once, with the nearest of several equal lines', () => {
    const books = accepted(
      receipt(10, -450, 'Moss Cafe'),
      line(11, -450, 'Moss Cafe'),
      line(13, -450, 'Moss Cafe'),
    );
    expect(books.map(({ date }) => date)).toEqual(['2026-11-10', '2026-11-13']);
    expect(matchesOf(...books)).toEqual([]);
  });

  it('are found when the receipt is foreign, or the line is a check', () => {
    const original = { amountCents: 10000, currency: 'USD' };
    expect(
      kindsOf(receipt(10, -10000, 'Elm Motel', { original }), line(12, -13850, 'Elm Motel')),
    ).toEqual(['join']);
    expect(kindsOf(entry(10, -80000, 'Orr Properties'), line(13, -80000, 'Check'))).toEqual([
      'join',
    ]);
  });
});

describe('duplicates', () => {
  it.each([
    [
      'another merchant’s equal charge a week later',
      [receipt(10, -2500, 'Elm Fuel'), line(17, -2500, 'Orr Fuel')],
    ],
    ['two equal tolls in one file', [line(10, -275, 'Toll'), line(10, -275, 'Toll')]],
    [
      'two that the bank lists, though a file brought one',
      [
        line(10, -275, 'Toll', { bankTxnId: 'first' }),
        line(12, -275, 'Toll', { bankTxnId: 'second', source: 'bank', importId: null }),
      ],
    ],
    [
      'two that a file lists, though an earlier file brought one',
      [
        line(10, -275, 'Toll', { otherImportIds: [derivedId('next')] }),
        line(12, -275, 'Toll', { file: 'next' }),
      ],
    ],
    [
      'a daily toll across two files',
      [
        line(10, -275, 'Elm Toll'),
        line(11, -275, 'Elm Toll'),
        line(12, -275, 'Elm Toll', { file: 'next' }),
      ],
    ],
    ['a purchase and its refund', [line(10, -900, 'Elm Tools'), line(11, 900, 'Elm Tools')]],
    [
      'the app’s own payments',
      [entry(10, 900, 'Sam', { source: 'payment' }), entry(10, 900, 'Sam')],
    ],
  ])('do not include %s', (_, entries) => expect(matchesOf(...entries)).toEqual([]));

  it('keep the confirmed entry, and give it the other’s receipt', () => {
    const scanned = receipt(10, -900, 'Elm Tools');
    const typed = entry(10, -900, 'Elm Tools Inc', { status: 'confirmed' });
    expect(accepted(scanned, typed)).toEqual([{ ...typed, receiptId: scanned.receiptId }]);
  });

  it('include a line that two sources word differently, or that went into two accounts', () => {
    const synced = line(10, -900, 'JDL Holdings', { source: 'bank', importId: null });
    expect(kindsOf(line(10, -900, 'Moss Cafe'), synced)).toEqual(['duplicate']);
    expect(
      kindsOf(line(10, -900, 'Moss Cafe'), line(10, -900, 'Moss Cafe', { account: 'other' })),
    ).toEqual(['duplicate']);
  });

  it('include a one-off line that two files date apart', () => {
    const posted = line(12, -900, 'Elm Tools', { file: 'other format' });
    expect(kindsOf(line(10, -900, 'Elm Tools'), posted)).toEqual(['duplicate']);
  });

  it('include a joined line’s copy, though its entry has since been merged into another', () => {
    const charge = line(10, -900, 'Elm Tools');
    const joined = accepted(receipt(10, -900, 'Elm Tools'), charge);
    const merged = accepted(...joined, entry(10, -900, 'Elm Tools', { status: 'confirmed' }));
    const copy = line(10, -900, 'JDL Holdings', { file: 'other format' });
    expect(kindsOf(...merged, { ...charge, deletedAt: 1 }, copy)).toEqual(['join']);
  });

  it('include one copy of a joined line from each file, which is told from its first join', () => {
    const [own, charge] = [receipt(10, -900, 'Elm Tools'), line(10, -900, 'Elm Tools')];
    expect(matchesOf(own, charge).map(isRejoin)).toEqual([false]);
    const copies = [1, 2].map(() => line(10, -900, 'JDL Holdings', { file: 'other format' }));
    const dropped = { ...charge, deletedAt: 1 };
    const books = [...accepted(own, charge), dropped, ...copies];
    expect(matchesOf(...books).map(isRejoin)).toEqual([true]);
    expect(matchesOf(...accepted(...books), dropped)).toEqual([]);
  });

  it('stay dismissed, in whichever order they come', () => {
    const pair = [entry(10, -900, 'Elm Tools'), entry(10, -900, 'Elm Tools')];
    const [{ id }] = dismissMatch(matchesOf(...pair)[0]);
    expect(findMatches(pair.reverse(), new Set([id]))).toEqual([]);
  });
});

describe('transfers', () => {
  it('leave $100 spent after $100 by card and the card’s payment', () => {
    const books = accepted(
      line(10, -10000, 'Elm Tools', {
        account: 'card',
        status: 'confirmed',
        categoryKey: 'supplies',
      }),
      line(12, -10000, 'Big Bank Online'),
      line(11, 10000, 'Payment Thank You', { account: 'card' }),
    );
    expect(books.every(({ status }) => status === 'confirmed')).toBe(true);
    expect(totals(books)).toMatchObject({ expenseCents: 10000, incomeCents: 0 });
    expect(matchesOf(...books, line(12, 10000, 'Sam Lee', { account: 'third' }))).toEqual([]);
  });

  it('need more than equal amounts', () => {
    expect(
      kindsOf(line(10, -10000, 'Zorble'), line(10, 10000, 'Sam Lee', { account: 'other' })),
    ).toEqual([]);
  });

  it('include a payout, once its gross sales and fee are booked', () => {
    const payout = line(10, 9700, 'Square');
    const books = applied([payout], grossUpPayout(payout, 300));
    expect(totals(books)).toMatchObject({ incomeCents: 10000, expenseCents: 300 });
    expect(matchesOf(...applied([payout], grossUpPayout(payout, 0)))).toEqual([]);
  });
});

it('puts an entry in one match at most, even among thousands alike', () => {
  const entries = Array.from({ length: 2000 }, (_, index) =>
    (index % 2 ? line : receipt)(10, -275, 'Elm Toll'),
  );
  const ids = matchesOf(...entries).flatMap((match) => match.entries.map(({ id }) => id));
  expect(new Set(ids).size).toBe(2000);
  expect(ids).toHaveLength(2000);
});

describe('new lines', () => {
  it('count repeats', async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(6), fc.nat(6), async (incoming, known) => {
        const tolls = (length) => Array.from({ length }, () => line(10, -275, 'Toll'));
        expect((await pairLines(tolls(incoming), tolls(known))).fresh).toHaveLength(
          Math.max(0, incoming - known),
        );
      }),
    );
  });

  it('leave out the lines that another source cut short and dated by their posting', async () => {
    const purchases = (name, lag) => [10, 12, 14].map((day) => line(day + lag, -day * 100, name));
    const fresh = [line(14, -1400, 'Orr Fuel'), line(20, -100, 'Moss Cafe')];
    const incoming = [...fresh, ...purchases('Brambleton Hardware', 0)];
    expect((await pairLines(incoming, purchases('Brambleton Hardwa', 2))).fresh).toEqual(fresh);
  });

  it('keep the tolls that open a statement, though a late purchase reaches back into the last', async () => {
    const tolls = (...days) => days.map((day) => line(day, -275, 'Elm Toll'));
    const incoming = [line(10, -4200, 'Moss Grill'), ...tolls(13, 14)];
    expect((await pairLines(incoming, tolls(11, 12))).fresh).toEqual(incoming);
  });
});

it('joins a check to its deposit weeks later, but not to another customer’s transfer', () => {
  const check = entry('02', 66_475, 'Bob Lee', { status: 'confirmed', categoryKey: 'sales' });
  const kindsWith = (name) =>
    matchesOf(check, line('23', 66_475, name, { categoryKey: 'sales' })).map(({ kind }) => kind);
  for (const name of ['Mobile Deposit', 'ATM Check Deposit 100 Main St', 'Dépôt mobile'])
    expect(kindsWith(name), name).toEqual(['join']);
  expect(['Zelle from Elm Street', 'Direct Deposit Acme'].flatMap(kindsWith)).toEqual([]);
});
