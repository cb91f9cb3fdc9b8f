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
        11/16/2026,Elm Fuel,,40.00,2.50
        11/16/2026,Orr Dental,1200.00,,
        11/27/2026,Moss Cafe,,,8.99`,
      'the two directions under names of its own': `
        Date,Who,Subtractions,Additions
        11/16/2026,Elm Fuel,42.50,
        11/16/2026,Orr Dental,,1200.00
        11/27/2026,Moss Cafe,8.99,`,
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
    ['Rebate amount,Amount paid', '0.00,24.50'],
    ['Amount paid,Amount due,Invoice total', '24.50,10.00,34.50'],
  ])('finds the amount among %s', async (headers, figures) => {
    const { rows } = await readFile(`Date,Name,${headers}\n2026-11-16,Elm,${figures}`);
    expect(rows.map(({ amountCents }) => Math.abs(amountCents))).toEqual([2450]);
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
    ['One-way km,Round trip?', '6,Yes', { meters: 12_000 }],
    ['Business km,Commuting km', '0,12', { meters: 12_000, isCommute: true }],
    ['Km,Category,Purpose', '12,Business,Business', { class: 'business', purpose: null }],
  ])('is understood under %s', async (headers, cells, trip) => {
    expect((await readFile(`Date,${headers}\n2026-11-16,${cells}`)).rows).toMatchObject([trip]);
  });

  it('needs no headers where it has odometer readings', async () => {
    const { rows } = await readFile(
      '2026-11-16,Orr Dental,45210,45222\n2026-11-17,Gym,45300,45303',
      'CA',
    );
    expect(rows).toMatchObject([{ meters: 12_000, endLabel: 'Orr Dental' }, { meters: 3000 }]);
  });
});
