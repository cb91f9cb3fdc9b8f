import { describe, expect, it } from 'vitest';
import { readFile } from '../../../../test/support/files';
import { answeredAs, withColumn } from './mapping';

// Sheets as owners lay them out for themselves. Every one is invented.

const linesOf = ({ rows }) => rows.map(({ date, amountCents }) => `${date} ${amountCents}`).sort();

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

  it.each(
    Object.entries({
      'each date once': `
        Date,Payee,Amount
        11/16/2026,Elm Fuel,-42.50
        ,Orr Dental,1200.00
        11/27/2026,Moss Cafe,-8.99
        ,November total,1148.51
        ,,1148.51`,
      'dates as titles': `
        Date,Payee,Amount
        Nov 16 2026,,
        ,Elm Fuel,-42.50
        ,Orr Dental,1200.00
        Nov 27 2026,,
        ,Moss Cafe,-8.99`,
      'the date in three columns': `
        Year,Month,Day,Payee,Amount
        2026,11,16,Elm Fuel,-42.50
        2026,11,16,Orr Dental,1200.00
        2026,11,27,Moss Cafe,-8.99`,
      'a column for each kind of expense': `
        Date,Who,Income,Fuel,Meals
        11/16/2026,Elm Fuel,,42.50,
        11/16/2026,Orr Dental,1200.00,,
        11/27/2026,Moss Cafe,,,8.99`,
      'the two directions under names of its own': `
        Date,Who,Subtractions,Additions
        11/16/2026,Elm Fuel,42.50,
        11/16/2026,Orr Dental,,1200.00
        11/27/2026,Moss Cafe,8.99,`,
      'one direction under a name for any amount': `
        Date,Who,Paid,Earned
        11/16/2026,Elm Fuel,42.50,
        11/16/2026,Orr Dental,,1200.00
        11/27/2026,Moss Cafe,8.99,`,
      'sales beside what was deposited': `
        Date,Who,Sales,Deposits,Withdrawals
        11/16/2026,Elm Fuel,,,42.50
        11/16/2026,Till,1250.00,1200.00,
        11/27/2026,Moss Cafe,,,8.99`,
      'a yes for processed': `
        Date,Payee,Amount,Processing Status
        11/16/2026,Elm Fuel,-42.50,Y
        11/16/2026,Orr Dental,1200.00,Y
        11/27/2026,Moss Cafe,-8.99,Y`,
      'an opening balance among the amounts': `
        Date,Payee,Amount
        BALANCE 10/31/2026,,500.00
        11/16/2026,Elm Fuel,-42.50
        11/16/2026,Orr Dental,1200.00
        11/27/2026,Moss Cafe,-8.99`,
      'income as one category': `
        Date,Item,Category,Amount
        11/16/2026,Elm,Gas,42.50
        11/16/2026,Orr,Income,1200.00
        11/27/2026,IRS,Income tax,8.99`,
      'a titled section for each direction': `
        Deposits
        Date,Payee,Amount
        11/16/2026,Orr Dental,1200.00
        Total deposits,,1200.00
        Withdrawals
        Date,Payee,Amount
        11/16/2026,Elm Fuel,42.50
        11/27/2026,Moss Cafe,8.99
        Total withdrawals,,51.49`,
      'sections under the titles that banks print': `
        Deposits and additions
        Date,Payee,Amount
        11/16/2026,Orr,1200.00
        Checks paid
        11/16/2026,Elm,42.50
        ATM & debit card withdrawals
        11/27/2026,Moss,8.99`,
      'sales and quantities beside the kinds of expense': `
        Date,Who,Sales,Gallons,Fuel,Meals
        11/16/2026,Elm Fuel,,12.5,42.50,
        11/16/2026,Orr Dental,1200.00,,,
        11/27/2026,Moss Cafe,,,,8.99`,
      'a figure that only describes the spending': `
        Date,Who,Spend,Credit,Cash back
        11/16/2026,Elm Fuel,42.50,,0.43
        11/16/2026,Orr Dental,,1200.00,
        11/27/2026,Moss Cafe,8.99,,0.09`,
      'expenses whose words sound like income': `
        Date,Description,Category,Amount
        11/16/2026,Hall deposit,Rent,42.50
        11/16/2026,Orr,Income,1200.00
        11/27/2026,Pike,Tax return help,8.99`,
      'each entry both as made and as posted': `
        Date,Payee,Amount,Date,Reference,Amount
        11/16/2026,Elm Fuel,-42.50,11/17/2026,A1,-42.50
        11/16/2026,Orr Dental,1200.00,11/17/2026,A2,1200.00
        11/27/2026,Moss Cafe,-8.99,11/28/2026,A3,-8.99`,
      'unlike tables side by side, after a margin': `
        ,Income,,,,Expenses,,,
        ,Before tax
        ,Date,Client,Amount,,Date paid,Vendor,Category,Cost
        ,11/16/2026,Orr,1200.00,,11/27/2026,Moss,Meals,8.99
        ,,,,,11/16/2026,Elm,Fuel,42.50`,
      'a table for each direction, without titles': `
        Date,Client,Income,,Date,Vendor,Expense
        11/16/2026,Orr,1200.00,,11/27/2026,Moss,8.99
        ,,,,11/16/2026,Elm,42.50`,
      'each day’s total in a table beside it': `
        Date,Payee,Amount,,Date,Total
        11/16/2026,Elm Fuel,-42.50,,11/16/2026,1157.50
        11/16/2026,Orr Dental,1200.00,,11/27/2026,-8.99
        11/27/2026,Moss Cafe,-8.99,,,`,
      'day counts between semicolons': `
        Date;Libellé;Montant
        46342;Elm;-42,50
        46342;Orr;1 200,00
        46353;Moss;-8,99`,
      'sales beside expenses as types': `
        Date,Type,Item,Amount
        11/16/2026,Expense,Clay,42.50
        11/16/2026,Sale,Bowls,1200.00
        11/27/2026,Expense,Glaze,8.99`,
      'types in Spanish': `
        Fecha,Tipo,Concepto,Monto
        16/11/2026,Gasto,Gasolina,42.50
        16/11/2026,Cobro,Jardín,1200.00
        27/11/2026,Compra,Guantes,8.99`,
      'types in the words that head columns': `
        Fecha,Concepto,Tipo,Monto
        16/11/2026,Elm,Retiro,42.50
        16/11/2026,Orr,Depósito,1200.00
        27/11/2026,Moss,Retiro,8.99`,
      'debits and credits, in Spanish': `
        Fecha,Concepto,Tipo,Monto
        16/11/2026,Elm,Débito,42.50
        16/11/2026,Orr,Crédito,1200.00
        27/11/2026,Moss,Compra,8.99`,
      'a dated opening balance and total, in Spanish': `
        Fecha,Concepto,Entradas,Salidas
        01/11/2026,Saldo inicial,500.00,
        16/11/2026,Gasolina,,42.50
        16/11/2026,Jardín,1200.00,
        27/11/2026,Guantes,,8.99
        30/11/2026,Total del mes,1200.00,51.49`,
      'dollars and cents': `
        Date,Payee,Amount (dollars and cents)
        11/16/2026,Elm Fuel,-42.50
        11/16/2026,Orr Dental,1200
        11/27/2026,Moss Cafe,-8.99`,
      'a dash for no type': `
        Date,Description,Type,Amount
        11/16/2026,Elm Fuel,Debit,42.50
        11/16/2026,Mobile deposit,-,1200.00
        11/27/2026,Moss Cafe,Debit,8.99`,
      'two tables side by side': `
        Income,,,,Expenses,,
        Date,Source,Amount,,Date,Vendor,Amount
        11/16/2026,Orr Dental,1200.00,,11/16/2026,Elm Fuel,42.50
        ,,,,11/27/2026,Moss Cafe,8.99`,
      'whole cents, and a flag for pending': `
        date,name,amount_cents,isPending
        2026-11-16,Elm Fuel,-4250,false
        2026-11-16,Orr Dental,120000,false
        2026-11-27,Moss Cafe,-899,false
        2026-11-28,Moss Cafe,-500,true`,
      'a letter for the direction, and the time first': `
        When,Payee,Amount
        9:15 AM 11/16'26,Elm Fuel,42.50 D
        9:15 AM 11/16'26,Orr Dental,CR 1200.00
        9:15 AM 11/27'26,Moss Cafe,DR 8.99`,
    }),
  )('is read with %s', async (_, file) => {
    expect(linesOf(await readFile(file))).toEqual([
      '2026-11-16 -4250',
      '2026-11-16 120000',
      '2026-11-27 -899',
    ]);
  });

  it.each([
    ['Fare,Surge,Tip,Yours', '18.50,0.00,6.00,24.50'],
    ['Hours,Rate,Billed', '0.5,49.00,24.50'],
    ['Gallons,Per gallon,Pump', '7.906,$3.099,24.50'],
    ['Montant HT,TPS,TVQ,Montant TTC', '21.30,1.07,2.13,24.50'],
    ['Amount,Earn rate,Total points', '24.50,2,49'],
    ['Amount,Fee,Settlement amount', '24.50,0.75,23.75'],
    ['Amount,Currency,Billing amount,Billing currency', '21.00,EUR,24.50,USD'],
    ['Amount,Fee,Total', '24.50,0.75,25.25'],
    ['Amount,Tip,Total', '20.00,4.50,24.50'],
    ['Amount,Share,Deductible amount', '24.50,0.5,12.25'],
    ['Amount paid,Billing amount', '24.50,40.00'],
    ['Price,Cost', '24.50,10.00'],
    ['Sales,Refunds,Payments,Net', '30.00,5.50,24.50,24.50'],
    ['Opening,Amount,Closing total', '100.00,24.50,124.50'],
    ['Rebate amount,Amount paid', '0.00,24.50'],
    ['Amount paid,Amount due,Invoice total', '24.50,10.00,34.50'],
  ])('finds the amount among %s', async (headers, figures) => {
    const { rows } = await readFile(`Date,Name,${headers}\n2026-11-16,Elm,${figures}`);
    expect(rows.map(({ amountCents }) => Math.abs(amountCents))).toEqual([2450]);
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

  it('takes no hours for money', async () => {
    const { rows } = await readFile('Date,Student,Hours,Fee\n1/16/26,Orr,1.5,$90');
    expect(rows).toMatchObject([{ amountCents: 9000 }]);
  });

  it('takes a running total for no proof of income', async () => {
    const file = 'Date,Item,Amount,Running total\n1/16/26,Zed,4.00,4.00\n1/17/26,Orr,5.00,9.00';
    expect(await readFile(file)).toMatchObject({
      topics: ['sign'],
      rows: [{ amountCents: -400 }, { amountCents: -500 }],
    });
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

describe('a logbook', () => {
  it.each([
    ['Category', 'Business - Delivery', 'Personal (errands)'],
    ['Personal?', 'No', 'Yes'],
    ['is_business', '1', '0'],
    ['Business,Personal', 'X,', ',X'],
  ])('gives the class under %s', async (headers, business, personal) => {
    const { rows } = await readFile(
      `Date,Miles,${headers}\n2026-11-16,12,${business}\n2026-11-17,3,${personal}`,
    );
    expect(rows).toMatchObject([{ class: 'business' }, { class: 'personal' }]);
  });

  it.each([
    ['Route,Km', 'Shop to Orr Dental,12', { startLabel: 'Shop', endLabel: 'Orr Dental' }],
    ['Food km,Parcel km,Total km', '9,3,12', { meters: 12_000 }],
    ['Destination,Km', 'Trip to Orr,12', { startLabel: null, endLabel: 'Trip to Orr' }],
    ['To,Km,Rate,Mileage expense', 'Orr,12,0.70,8.40', { meters: 12_000 }],
    ['Km,Previous,Total km', '12,100,112', { meters: 12_000 }],
    ['Business km,Personal vehicle?', '12,Yes', { class: 'business' }],
    ['One-way km,Round trip?', '6,Yes', { meters: 12_000 }],
    ['Business km,Commuting km', '0,12', { meters: 12_000, isCommute: true }],
    ['Km,Category,Purpose', '12,Business,Business', { class: 'business', purpose: null }],
  ])('is understood under %s', async (headers, cells, trip) => {
    expect((await readFile(`Date,${headers}\n2026-11-16,${cells}`)).rows).toMatchObject([trip]);
  });

  it.each([
    ['Total km', 8000],
    ['Reimbursable km', 10_000],
  ])('takes a commute only from a distance that holds it: %s', async (header, meters) => {
    const { rows } = await readFile(`Date,${header},Commute km\n2026-11-16,10,2`);
    expect(rows).toMatchObject([{ meters }, { meters: 2000, isCommute: true }]);
  });

  it.each([
    ['Km there,Km back', ['10,11'], [10, 11], ['more-distances']],
    ['Km aller,Km retour', ['10,11'], [11, 10], ['more-distances']],
    ['One-way km,Return km', ['10,20'], [20], ['more-distances']],
    ['Food km,Parcel km', ['40,12', ',33'], [40, 12, 33], ['more-distances']],
    ['Online km,Busy km', ['40,31'], [40], ['more-distances']],
    ['Distance (km),Distance (mi)', ['16,10'], [16], []],
    ['Km,Trips,Total', ['10,3,30'], [30], []],
    ['Km,Rate,Total', ['10,0.70,7.00'], [10], []],
    ['Km,Trips', ['10,3'], [10], ['repeats']],
    ['Round trip km,Trips', ['10,3', '7,1'], [30, 7], ['repeats']],
    ['One-way km,Round trips', ['10,3'], [60], ['repeats']],
    ['Km,Round trip', ['10,Yes'], [10], ['repeats']],
    ['Km de negocio,Km personales', ['30,4'], [30, 4], []],
    ['To,Km', ['Orr,10', 'Kim,7', 'November total,17'], [10, 7], []],
  ])('counts every kilometre once under %s', async (headers, lines, kilometres, topics) => {
    const rows = lines.map((line) => `2026-11-16,${line}`);
    expect(await readFile([`Date,${headers}`, ...rows].join('\n'))).toMatchObject({
      rows: kilometres.map((km) => ({ meters: km * 1000 })),
      topics,
    });
  });

  it('doubles the round trips when the owner says that the distances are one way', async () => {
    const file = 'Date,Km,Round trip\n2026-11-16,10,Yes\n2026-11-17,7,No';
    const { rows } = await readFile(file, 'CA', { repeatsColumn: 2 });
    expect(rows).toMatchObject([{ meters: 20_000 }, { meters: 7000 }]);
  });

  it.each([
    'Week of,Mon,Tue,Wed,Thu,Fri,Total km\n2026-12-28,4,,,,6,10',
    'Kilometres driven\nWeek ending,Monday,Tuesday,Wednesday,Thursday,Friday,Total\n2027-01-03,4,,,,6,10',
  ])('dates each day of a row for the week', async (file) => {
    expect((await readFile(file)).rows).toMatchObject([
      { date: '2026-12-28', meters: 4000 },
      { date: '2027-01-01', meters: 6000 },
    ]);
  });

  it.each([
    ['Van,,,Prius', { vehicleName: 'Prius' }],
    ['Business,,,Personal', { vehicleName: null, class: 'personal' }],
    ['November,,,December', { vehicleName: null }],
  ])('is read from tables side by side under %s', async (titles, second) => {
    const { rows } = await readFile(`${titles},\nDate,Km,,Date,Km\n2026-11-16,12,,2026-12-17,12`);
    expect(rows).toMatchObject([{ date: '2026-11-16' }, { date: '2026-12-17', ...second }]);
  });

  it('counts a week once when the owner chooses its total as the distance', async () => {
    const file = 'Week of,Mon,Tue,Wed,Thu,Fri,Total km\n2026-12-28,4,,,,6,10';
    const chosen = withColumn((await readFile(file)).mapping, 'distance', 6);
    expect((await readFile(file, 'US', chosen)).rows).toMatchObject([{ meters: 10_000 }]);
  });

  it('is split at its semicolons where a time comes before decimal commas', async () => {
    const { rows } = await readFile('Date;Vers;Km;Taux\n2026-11-16 08:10;Orr;5,2;0,73', 'CA');
    expect(rows).toMatchObject([{ meters: 5200 }]);
  });

  it('needs no headers where it has odometer readings', async () => {
    const { rows } = await readFile(
      '2026-11-16,Orr Dental,45210,45222\n2026-11-17,Gym,45300,45303',
      'CA',
    );
    expect(rows).toMatchObject([{ meters: 12_000, endLabel: 'Orr Dental' }, { meters: 3000 }]);
  });
});
