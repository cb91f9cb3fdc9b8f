import { describe, expect, it } from 'vitest';
import { readFile } from '../../../../test/support/files';
import { answeredAs } from './mapping';

describe('a ledger', () => {
  it.each([
    ['Orr,-4.00', 'TOTAL WINE 12,-4.00'],
    ['Weekly total,500.00', 'Weekly total,500.00'],
    ['Orr,40.00', 'Market total,90.00'],
    ['Orr,-4.00', 'TOTAL 4412 DETROIT,-4.00'],
    ['Orr,-4.00,96.00', 'NETTOYAGE TOTAL,-4.00,92.00'],
  ])('takes for no total, after %s, %s', async (first, second) => {
    const { rows } = await readFile(
      `Date,Name,Amount,Balance\n1/16/26,${first}\n1/23/26,${second}`,
    );
    expect(rows).toHaveLength(2);
  });

  it.each([
    ['Status', 'Paid', 'Overdue', '2026-01-16'],
    ['Paid?', 'x', '', '2026-01-16'],
    ['Date paid', '2/20/26', '', '2026-02-20'],
  ])('leaves out an invoice that is unpaid under %s', async (header, paid, unpaid, date) => {
    expect(
      await readFile(
        `Date,Client,Amount,${header}\n1/16/26,Orr,30.00,${paid}\n1/17/26,Kim,20.00,${unpaid}`,
      ),
    ).toMatchObject({ rows: [{ date, amountCents: 3000 }], leftOut: [{ why: 'not-posted' }] });
  });

  it('leaves out an unpaid invoice when last month’s list had none', async () => {
    const paid = 'Date,Client,Amount,Date paid\n1/16/26,Orr,30.00,2/20/26';
    const longer = `${paid}\n1/17/26,Kim,20.00,`;
    const { mapping, questions } = await readFile(longer);
    const answers = answeredAs((await readFile(paid)).mapping, mapping, questions);
    expect((await readFile(longer, 'US', answers)).rows).toHaveLength(1);
  });

  it.each([
    ['Reimbursement status', 'Paid', 'Unpaid'],
    ['Card number,Status', '4410,Paid', '4410,Unpaid'],
    ['Card number,Payment date', '4410,2/20/26', '4410,'],
    ['Payment ID', '20260103', ''],
  ])('keeps every purchase, on its own day, beside %s', async (headers, first, second) => {
    const file = `Date,Merchant,Amount,${headers}\n1/16/26,Elm,-3.00,${first}\n1/17/26,Moss,-2.00,${second}`;
    expect(await readFile(file)).toMatchObject({
      rows: [{ date: '2026-01-16' }, { date: '2026-01-17' }],
      topics: [],
    });
  });

  it('leaves out totals, where only some have a date', async () => {
    const { rows } = await readFile(`
      Date,Client,Amount
      1/16/26,Orr,30.00
      ,January total,30.00
      2/16/26,Kim,20.00
      2/28/26,February total,20.00
      ,Year to date,50.00`);
    expect(rows).toMatchObject([{ amountCents: 3000 }, { amountCents: 2000 }]);
  });

  it('dates no detail row where the entries of one day repeat its date', async () => {
    const file =
      'Date,Payee,Amount\n1/16/26,Elm,-4.00\n1/16/26,Deposit,30.00\n,Check from Orr,30.00';
    expect((await readFile(file)).unreadable).toMatchObject([{ line: 4, why: 'date' }]);
  });

  it('asks before a row takes the date above it, and lists the row if refused', async () => {
    const file = 'Date,Payee,Amount\n11/16/2026,Elm Fuel,-42.50\n,Moss Cafe,-8.99';
    expect(await readFile(file, 'US', { sharesDates: false })).toMatchObject({
      topics: ['shared-dates'],
      unreadable: [{ line: 3, why: 'date' }],
    });
  });
});

it.each([
  ['PENDING - 1/17/26,Elm,-4.00,', 'not-posted'],
  [',Business total,30.00,', 'no-entry'],
  [',,0,', 'no-entry'],
  [',,,30.00', 'no-entry'],
])('raises no alarm over the undated row %s', async (row, why) => {
  const preview = await readFile(`Date,Payee,Amount,Balance\n1/16/26,Orr,30.00,30.00\n${row}`);
  expect(preview).toMatchObject({ unreadable: [], leftOut: [{ why }] });
});

it.each([',Orr Lumber,invoice total,-4.00', ',"Mulch, 12 bags total",,-4.00'])(
  'lists the undated entry %s as unreadable',
  async (row) => {
    const { unreadable } = await readFile(`Date,Payee,Memo,Amount\n1/16/26,Elm,,-3.00\n${row}`);
    expect(unreadable).toMatchObject([{ why: 'date' }]);
  },
);
