import { describe, expect, it } from 'vitest';
import { readFile } from '../../../../test/support/files';

// Every layout is invented, as an owner might lay it out, and holds the same three entries.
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
    const { rows } = await readFile(file);
    expect(rows.map(({ date, amountCents }) => `${date} ${amountCents}`).sort()).toEqual([
      '2026-11-16 -4250',
      '2026-11-16 120000',
      '2026-11-27 -899',
    ]);
  });
});
