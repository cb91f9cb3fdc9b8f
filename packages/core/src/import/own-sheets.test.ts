import { describe, expect, it } from 'vitest';
import { readFile } from '../../../../test/support/files';

// Sheets as owners lay them out for themselves. Every one is invented.

const linesOf = ({ rows }) => rows.map(({ date, amountCents }) => `${date} ${amountCents}`).sort();

describe('a ledger', () => {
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
      'a gross amount that was never received': `
        Date,Who,Amount,Paid out,Service fee,Gross earnings
        11/16/2026,Elm,,42.50,,
        11/16/2026,Orr,1200.00,,36.00,1236.00
        11/27/2026,Moss,,8.99,,`,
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

  it('books the fee that a total is net of', async () => {
    const { rows } = await readFile('Date,Name,Amount,Fee,Total\n1/16/26,Orr,50.00,-1.75,48.25');
    expect(rows).toMatchObject([{ amountCents: 5000, feeCents: -175 }]);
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
