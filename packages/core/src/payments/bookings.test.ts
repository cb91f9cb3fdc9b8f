import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { afterKey, MAX_CHARGE, saleTotals } from './amounts';
import { bookingsOf } from './bookings';

const sales = fc
  .record({
    saleCents: fc.integer({ min: 50, max: 500_000 }),
    taxPercent: fc.constantFrom(0, 6, 8.25, 8.875),
    tipCents: fc.nat(20_000),
  })
  .map(saleTotals);

const movement = (at, amountCents, feeCents = 0) => ({ id: `m${at}`, at, amountCents, feeCents });
const paid = (later = {}) => ({ paidAt: 0, feeCents: 175, refunds: [], disputes: [], ...later });
const totalOf = (bookings, part) =>
  sumBy(bookings, (one) => (one.part === part ? one.amountCents : 0));

test('partial refunds, some of which fail, end by reversing exactly the sale, tip and tax', () => {
  const tries = fc.array(
    fc.record({ percent: fc.integer({ min: 1, max: 60 }), fails: fc.boolean() }),
  );
  fc.assert(
    fc.property(sales, tries, (charged, attempts) => {
      const refunds = [];
      let [left, earlier] = [charged.grossCents, bookingsOf(charged, paid())];
      for (const [n, { percent, fails }] of [...attempts, { percent: 100 }].entries()) {
        const amount = Math.floor((left * percent) / 100);
        const comesBack = fails ? [movement(2 * n + 2, amount)] : [];
        refunds.push({ movements: [movement(2 * n + 1, 0 - amount), ...comesBack] });
        left -= fails ? 0 : amount;

        const bookings = bookingsOf(charged, paid({ refunds }));
        expect(bookings.slice(0, earlier.length)).toEqual(earlier);
        expect(sumBy(bookings, ({ amountCents }) => amountCents)).toBe(left - 175);
        earlier = bookings;
      }
      expect(['sale', 'tip', 'tax'].map((part) => totalOf(earlier, part))).toEqual([0, 0, 0]);
    }),
  );
});

test('a dispute of the whole charge after a refund reverses no tax twice, and is undone if won', () => {
  const charged = { grossCents: 5913, taxCents: 413, tipCents: 500 };
  const refunds = [{ movements: [movement(1, -2000)] }];
  const after = (...movements) => bookingsOf(charged, paid({ refunds, disputes: [{ movements }] }));
  const totals = (bookings) => ['sale', 'tip', 'tax'].map((part) => totalOf(bookings, part));

  const lost = after(movement(2, -5913, 1500));
  expect(totals(lost)).toEqual([-2000, 0, 0]);
  expect(totalOf(lost, 'fee')).toBe(-1675);
  expect(totals(after(movement(2, -5913, 1500), movement(3, 5913)))).toEqual(totals(after()));
});

test('nothing is booked until a payment succeeds', () => {
  const charged = { grossCents: 5000, taxCents: 0, tipCents: 0 };
  expect(bookingsOf(charged, paid({ paidAt: null }))).toEqual([]);
});

test('the keypad enters cents from the right and stops at the largest charge', () => {
  const typed = (...keys) => keys.reduce((amount, key) => afterKey(amount, key), 0);
  expect(typed('0', '5', '0', '00')).toBe(5000);
  expect(typed('1', '2', 'erase', 'erase', 'erase')).toBe(0);
  expect(typed(...'9999999991')).toBe(MAX_CHARGE);
});
