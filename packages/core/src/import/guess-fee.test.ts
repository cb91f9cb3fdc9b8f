import { expect, it } from 'vitest';
import { readFile } from '../../../../test/support/files';

const read = (headers: string, figures: string, corrections = {}) =>
  readFile(`Date,${headers}\n2026-11-16,${figures}`, 'US', corrections);

it.each([
  ['Amount,Fee,Total', '50.00,-1.75,48.25', 5000],
  ['Amount,Fee,Total', '50.00,1.75,48.25', 5000],
  ['Amount,Fee,Total', '-50.00,1.75,-51.75', -5000],
  ['Name,Type,Amount,Fee,Total', 'Elm,Withdrawal,50.00,1.75,51.75', -5000],
  ['Name,Type,Amount,Fee,Total', 'Orr,Deposit,48.25,1.75,50.00', 5000],
  ['Bruto,Comisión,Neto', '50.00,1.75,48.25', 5000],
  ['Fare,Tip,Service fee,Total', '45.00,5.00,-1.75,48.25', 5000],
  ['Amount,Paid out,Service fee,Gross earnings', '48.25,,1.75,50.00\n2026-11-17,,48.25,,', 5000],
  ['Amount,Fee,Balance', '-50.00,1.75,48.25\n2026-11-15,100.00,0.00,100.00', -5000],
  ['Debit,Credit,Balance,Fees', '-50.00,,48.25,-1.75\n2026-11-15,,100.00,100.00,0.00', -5000],
  ['Amount,Fee,Balance', '0.00,1.75,98.25\n2026-11-15,100.00,0.00,100.00', -175, 0],
])('books the fee, unasked, in %s: %s', async (headers, figures, amountCents, feeCents = -175) => {
  const { rows, topics } = await read(headers, figures);
  expect([rows[0], topics]).toMatchObject([{ amountCents, feeCents }, []]);
});

it.each([
  ['Subtotal,Fee,Total', '48.25,1.75,50.00'],
  ['Amount,Late fee,Total', '48.25,1.75,50.00'],
  ['Fee,HST,Total', '44.25,5.75,50.00'],
  ['Fee,Paid', '50.00,50.00'],
  ['Amount,Fee,Balance', '-50.00,1.75,50.00\n2026-11-15,100.00,0.00,100.00'],
  ['Amount,Fee,Total', '-50.00,1.75,-51.75\n2026-11-16,-1.75,0.00,-1.75'],
])('books no fee that the amounts hold already in %s', async (headers, figures) => {
  const { rows, topics } = await read(headers, figures);
  expect([Math.abs(rows[0].amountCents), rows[0].feeCents]).toEqual([5000, 0]);
  expect(topics).not.toContain('fee');
});

it.each([
  [{}, 5000],
  [{ feeRule: 'after' }, 5175],
])('asks about a fee that no other figure places: %o', async (answer, amountCents) => {
  expect(await read('Customer,Amount,Fee', 'Orr,50.00,1.75', answer)).toMatchObject({
    topics: ['sign', 'fee'],
    rows: [{ amountCents, feeCents: -175 }],
  });
});

it('books what was refunded of a sale', async () => {
  const { rows } = await read('Customer,Amount,Amount refunded', 'Orr,50.00,20.00');
  expect(rows).toMatchObject([{ amountCents: 5000 }, { amountCents: -2000 }]);
});

it('lists a row whose total shows that its amount is missing', async () => {
  const file = '50.00,1.75,48.25\n2026-11-17,,1.75,48.25\n2026-11-18,9.00,1.00,8.00';
  expect((await read('Amount,Fee,Total', file)).unreadable).toMatchObject([{ line: 3 }]);
});
