import { describe, expect, it } from 'vitest';
import { readFile } from '../../../../test/support/files';

describe('a list of jobs with what each paid and cost', () => {
  const jobs = (headers) => `Fecha,Concepto,${headers}
    2026-06-03,Pasto,$60,
    2026-06-09,Mantillo,$350,$120
    2026-06-15,Gasolina,,$45.50
    2026-06-27,Poda,$500,$35`;
  const TOTALS = { inCents: 91_000, outCents: -20_050, unreadable: [] };

  it.each(['Income,Expenses', 'Cobré,Gasté'])('keeps the two apart under %s', async (headers) => {
    expect(await readFile(jobs(headers))).toMatchObject(TOTALS);
  });

  it.each([
    ['in a long list', 'Orr', 300],
    ['whatever its wording', 'Orr deck balance', 1],
  ])('keeps the two apart for a lone job %s', async (_, name, count) => {
    const fuel = '2026-06-15,Elm,,1.00\n'.repeat(count);
    const file = `Date,Payee,Income,Expenses\n${fuel}2026-06-15,${name},350,120\n${fuel}`;
    expect((await readFile(file)).inCents).toBe(35_000);
  });

  it('asks about both columns under words of its own', async () => {
    const columnDirections = { Mío: 1, Vivero: -1 };
    expect(await readFile(jobs('Mío,Vivero'), 'US', { columnDirections })).toMatchObject({
      ...TOTALS,
      questions: [{ topic: 'columns', names: ['Mío', 'Vivero'] }],
    });
  });
});

describe('a ledger', () => {
  it.each([
    ['Forma de pago', 'Débito'],
    ['Tipo', 'Efectivo'],
  ])('takes Crédito for a card under %s, beside %s', async (header, means) => {
    const preview = await readFile(`Fecha,Concepto,${header},Monto
      2026-11-16,Elm,Crédito,42.50
      2026-11-17,Pike,Débito,10.00
      2026-11-18,Pike,Débito,10.00
      2026-11-27,Moss,${means},8.99`);
    expect(preview).toMatchObject({ inCents: 0, outCents: -7149 });
  });

  it.each([
    'Credits\nDate,Payee,Amount\n1/16/26,Orr,9.00\nCharges\n1/17/26,Elm,4.00\nOther\n1/18/26,Zed,5.00',
    'Date,Payee,Type,Amount\n1/16/26,Orr,Income,9.00\n1/17/26,Elm,Debit,4.00\n1/18/26,Zed,Transfer,5.00',
  ])('lists a row whose section or type gives no direction', async (file) => {
    expect((await readFile(file)).unreadable).toMatchObject([{ why: 'sign' }]);
  });

  it.each([
    [
      'Income,Tips,Expenses',
      ['90.00,20.00,', ',,30.00', ',7.00,'],
      [9000, 2000, -3000, 700],
      ['columns'],
    ],
    ['Income,Tips', ['90,', ',7'], [9000, 700], ['columns']],
    ['Fare,Tips,Income,Expenses', ['70.00,20.00,90.00,', ',,,30.00'], [9000, -3000], []],
    [
      'Income,Consulting,Fuel,Meals',
      ['90.00,,,', ',50.00,,', ',,4.00,3.00'],
      [9000, 5000, -400, -300],
      ['columns'],
    ],
    ['Income,Expenses,Cash on hand', ['90.00,,95.00', ',4.00,91.00'], [9000, -400], []],
    ['Income,Taxable income', ['90.00,80.00'], [9000], ['columns']],
    ['Fuel,Parking', ['40.00,', ',3.00'], [-4000, -300], ['columns']],
    ['Income,Expenses,Fuel', ['90.00,,', ',40.00,40.00'], [9000, -4000], []],
    [
      'Category,Amount',
      ['Income,90.00', 'Consulting,50.00', 'Gas,30.00'],
      [9000, 5000, -3000],
      ['categories'],
    ],
    [
      'Type,Amount',
      ['ACH Credit,90.00', 'Rental Income,50.00', 'POS Debit,30.00'],
      [9000, 5000, -3000],
      [],
    ],
    [
      'Amount,Type',
      ['9.00,Credit', '4.00,Debit', '5.00,Credit', '3.00,Cash'],
      [-900, -400, -500, -300],
      ['sign'],
    ],
    ['Tipo,Monto', ['Compra,9.00', 'Devolución de compra,4.00'], [-900, 400], []],
    ['Client,Amount,Method', ['Orr,90.00,Check'], [9000], ['sign']],
  ])('tells income from spending under %s', async (headers, lines, amounts, topics) => {
    const rows = lines.map((line) => `2026-11-16,Zed,${line}`);
    expect(await readFile([`Date,Name,${headers}`, ...rows].join('\n'))).toMatchObject({
      rows: amounts.map((amountCents) => ({ amountCents })),
      topics,
    });
  });

  it('signs or leaves out each category as the owner answers', async () => {
    const file = `
      Date,Name,Category,Amount
      1/16/26,Orr,Income,9.00
      1/17/26,Elm,Lessons,4.00
      1/18/26,Zed,Savings,5.00`;
    const categoryDirections = { Income: 1, Lessons: 1, Savings: 0 };
    expect(await readFile(file, 'US', { categoryDirections })).toMatchObject({
      questions: [{ names: ['Income', 'Lessons', 'Savings'] }],
      rows: [{ amountCents: 900 }, { amountCents: 400 }],
      leftOut: [{ line: 4 }],
    });
  });

  it('asks whether a list of rides is wanted for its trips or its pay', async () => {
    const file = 'Date,Ride,Miles,Fare,Tips,Total earnings\n1/16/26,Standard,5.2,9.00,2.00,11.00';
    expect(await readFile(file)).toMatchObject({ kind: 'trips', topics: ['kind', 'sign'] });
    const { rows } = await readFile(file, 'US', { kind: 'transactions' });
    expect(rows).toMatchObject([{ amountCents: 1100 }]);
  });

  it('asks about the sign where every row is the same kind of payment', async () => {
    const { topics } = await readFile('Date,Name,Type,Total\n1/16/26,Orr,Order Payment,48.25');
    expect(topics).toEqual(['sign']);
  });

  it('lists a row whose income can’t be read, though its tips can', async () => {
    const file = 'Date,Name,Income,Tips,Expenses\n1/16/26,Orr,90 cash,5.00,\n1/17/26,Elm,,,4.00';
    expect((await readFile(file)).unreadable).toMatchObject([{ line: 2, why: 'amount' }]);
  });

  it('takes a running total for no proof of income', async () => {
    const file = 'Date,Item,Amount,Running total\n1/16/26,Zed,4.00,4.00\n1/17/26,Orr,5.00,9.00';
    expect(await readFile(file)).toMatchObject({
      topics: ['sign'],
      rows: [{ amountCents: -400 }, { amountCents: -500 }],
    });
  });
});

it('lets the balance sign a type that may go either way', async () => {
  const { rows } = await readFile(`Date,Description,Type,Amount,Balance
    2026-11-14,Elm,Purchase,20.00,980.00
    2026-11-16,Overdraft,Fee,35.00,945.00
    2026-11-17,Kim,Zelle Payment,50.00,995.00
    2026-11-18,Overdraft,Fee Reversal,35.00,1030.00`);
  expect(rows.map(({ amountCents }) => amountCents)).toEqual([-2000, -3500, 5000, 3500]);
});

it.each([
  ['Chequing', 'Savings', true],
  ['04412-5501234', '04412-5509876', true],
  ['****4410', '****7702', true],
  ['5411', '5812', false],
])('asks whether %s and %s are accounts without a header: %s', async (first, second, asks) => {
  const rows = [first, first, second, second].map(
    (account, at) => `${account},1/2${at}/26,ORR HARDWARE ${at},-4.5${at}`,
  );
  const { topics, outCents } = await readFile(rows.join('\n'));
  expect([topics.includes('account'), outCents]).toEqual([asks, -1806]);
});

it.each([
  [['Orr,Ana,+ $120.00'], [12_000]],
  [['Ana,Elm,- $42.50'], [-4250]],
  [
    ['Orr,Ana,+ $120.00', 'Ana,Elm,- $42.50'],
    [12_000, -4250],
  ],
])('asks nothing about a wallet’s short statement of %j', async (payments, amounts) => {
  const { rows, ...preview } = await readFile(`
    Date,Type,From,To,Amount,Amount (tip),Ending Balance,Fees this year,Disclaimer
    ${payments.map((payment) => `2026-11-16,Payment,${payment},,,,`).join('\n')}
    ,,,,,,$75.00,$1.75,In case of errors call us`);
  expect(rows.map(({ amountCents }) => amountCents)).toEqual(amounts);
  expect(preview).toMatchObject({ topics: [], unreadable: [] });
});

it('lets Debit sign a figure that is padded with a plus', async () => {
  const { rows } = await readFile('Date,Name,Type,Amount\n2026-11-16,Elm,Debit,+0042.50');
  expect(rows).toMatchObject([{ amountCents: -4250 }]);
});
