import { describe, expect, it } from 'vitest';
import { readFile } from '../../../../test/support/files';

// Every layout is invented, and holds the same three lines, oldest or newest first.
const LINES = [
  ['2026-11-03', -4250, /elm fuel/i],
  ['2026-11-16', 120000, /orr|payment|paiement/i],
  ['2026-11-27', -899, /moss/i],
];

const US = {
  'no header, with filler columns': `
    "11/27/2026","-8.99","*","","PURCHASE AUTHORIZED ON 11/26 MOSS CAFE"
    "11/16/2026","1200.00","*","","ORR DENTAL"
    "11/03/2026","-42.50","*","1041","ELM FUEL"`,
  'a signed amount beside a type': `
    Transaction Date,Post Date,Description,Category,Type,Amount,Memo
    11/27/2026,11/29/2026,MOSS CAFE,Food & Drink,Sale,-8.99,
    11/16/2026,11/16/2026,Payment Thank You-Mobile,,Payment,1200.00,
    11/03/2026,11/04/2026,ELM FUEL,Gas,Sale,-42.50,`,
  'credits written negative in their own column': `
    Status,Date,Description,Debit,Credit,Member Name
    Pending,11/30/2026,LATE LUNCH,20.00,,A RIVERA
    Cleared,11/27/2026,MOSS CAFE,8.99,,A RIVERA
    Cleared,11/16/2026,"ONLINE PAYMENT, THANK YOU",,-1200.00,A RIVERA
    Cleared,11/03/2026,ELM FUEL,42.50,,A RIVERA`,
  'charges as positive': `
    Trans. Date,Post Date,Description,Amount,Category
    11/03/2026,11/03/2026,ELM FUEL,42.50,Gasoline
    11/16/2026,11/16/2026,INTERNET PAYMENT - THANK YOU,-1200.00,Payments and Credits
    11/27/2026,11/28/2026,MOSS CAFE,8.99,Restaurants`,
  'no header, and charges as positive': `
    11/03/2026,ELM FUEL,42.50
    11/16/2026,ONLINE PAYMENT,-1200.00
    11/27/2026,MOSS,8.99`,
  'a merchant beside the description': `
    Transaction Date,Clearing Date,Description,Merchant,Category,Type,Amount (USD),Purchased By
    11/27/2026,11/28/2026,MOSS CAFE 1 MAIN ST,Moss Cafe,Restaurants,Purchase,8.99,Ana
    11/16/2026,11/16/2026,ACH DEPOSIT INTERNET PAYMENT,Ach Deposit,Payment,Payment,-1200.00,Ana
    11/03/2026,11/04/2026,ELM FUEL 22,Elm Fuel,Gas,Purchase,42.50,Ana`,
  'unsigned amounts with a type, and two-digit years': `
    Account Number,Transaction Description,Transaction Date,Transaction Type,Transaction Amount,Balance
    0042,MOSS CAFE,11/27/26,Debit,8.99,2148.51
    0042,ORR DENTAL,11/16/26,Credit,1200,2157.5
    0042,ELM FUEL,11/03/26,Debit,42.5,957.5`,
  'an indicator beside other types': `
    Posting Date,Transaction Date,Amount,Credit Debit Indicator,type,Type Group,Instructed Currency,Description
    11/28/2026,11/27/2026,8.99,Debit,POS,POS,,MOSS CAFE
    11/16/2026,11/16/2026,1200.00,Credit,POS,POS,,ORR DENTAL
    11/04/2026,11/03/2026,42.50,Debit,POS,POS,,ELM FUEL`,
  'a price and a currency for purchases abroad only': `
    Date,Amount,Instructed Currency,Instructed Amount,Description
    11/27/2026,-8.99,CAD,12.30,MOSS CAFE
    11/16/2026,1200.00,,,ORR DENTAL
    11/03/2026,-42.50,,,ELM FUEL`,
  'dollar signs in two columns': `
    Date,Description,Withdrawals,Deposits,Category,Balance
    11/27/2026,MOSS CAFE,$8.99,,Dining,"$2,148.51"
    11/16/2026,ORR DENTAL,,"$1,200.00",Income,"$2,157.50"
    11/03/2026,ELM FUEL,$42.50,,Auto,$957.50`,
  'parentheses and named months': `
    Date,Check,Payee,Amount
    "Nov 3, 2026",1041,Elm Fuel,($42.50)
    "Nov 16, 2026",,Orr Dental,"$1,200.00"
    "Nov 27, 2026",,Moss Cafe,($8.99)
    Total,,,"$1,148.51"`,
  'unsigned amounts that only the balance signs': `
    Date,Description,Amount,Balance
    2026-11-03,ELM FUEL,42.50,957.50
    2026-11-16,ORR DENTAL,1200.00,2157.50
    2026-11-27,MOSS,8.99,2148.51`,
  'no header, a first row of balances, and a type last': `
    00000042,2026/11/01,2026/11/30,1000.00,2148.51
    2026/11/03,42.50,ELM FUEL,,900001,DEBIT
    2026/11/16,1200.00,ORR DENTAL,,900002,CREDIT
    2026/11/27,8.99,MOSS CAFE,,900003,DEBIT`,
  'a budgeting app with zeros in the unused column': `
    Account\tFlag\tDate\tPayee\tCategory\tMemo\tOutflow\tInflow\tCleared
    Checking\t\t11/03/2026\tElm Fuel\tAuto\t\t$42.50\t$0.00\tCleared
    Checking\t\t11/16/2026\tOrr Dental\tIncome\t\t$0.00\t$1200.00\tCleared
    Checking\t\t11/27/2026\tMoss Cafe\tMeals\t\t$8.99\t$0.00\tCleared`,
  'a wallet with spaced signs, and names under From and To': `
    Account Statement - (@ana),,,,,,,,,
    Account Activity,,,,,,,,,
    ,ID,Datetime,Type,Status,Note,From,To,Amount (total),Amount (fee),Beginning Balance
    ,,,,,,,,,,$0.00
    ,4100000000000000001,2026-11-03T23:50:11,Payment,Complete,tank,Ana Rivera,Elm Fuel,- $42.50,,
    ,4100000000000000002,2026-11-16T01:02:03,Payment,Complete,sink,Orr Dental,Ana Rivera,"+ $1,200.00",,
    ,4100000000000000003,2026-11-27T12:00:00,Payment,Complete,lunch,Ana Rivera,Moss Cafe,- $8.99,,`,
  'a wallet with zones and failed lines': `
    Transaction ID,Date,Transaction Type,Currency,Amount,Fee,Net Amount,Status,Notes,Name of sender/receiver
    a1,2026-11-27 23:10:00 EST,Cash Card,USD,-$8.99,$0,-$8.99,CARD CHARGED,MOSS CAFE,
    a2,2026-11-20 08:00:00 EST,Cash Card,USD,-$90.00,$0,-$90.00,FAILED,BIG SHOP,
    a3,2026-11-16 08:00:00 EST,Received P2P,USD,"$1,200",$0,"$1,200",PAYMENT DEPOSITED,,Orr Dental
    a4,2026-11-03 00:05:00 EST,Cash Card,USD,-$42.50,$0,-$42.50,CARD CHARGED,ELM FUEL,`,
  'snake-case headers and bars': `
    posted_at|counterparty_name|amount_usd|running_balance
    2026-11-03T04:00:00Z|Elm Fuel|-42.5|957.5
    2026-11-16T04:00:00Z|Orr Dental|1200|2157.5
    2026-11-27T04:00:00Z|Moss Cafe|-8.9900000000000002|2148.51`,
  'a travel card with a column of miles': `
    Date,Description,Amount,Miles
    11/03/2026,ELM FUEL,42.50,85
    11/16/2026,PAYMENT THANK YOU,-1200.00,0
    11/27/2026,MOSS CAFE,8.99,18`,
  'addresses over several lines, with a state': `
    Date,Description,Card Member,Amount,Extended Details,State,Zip Code,Reference
    11/27/2026,MOSS CAFE,A RIVERA,8.99,"MOSS CAFE
    1 MAIN ST",TX,73301,'320263310000000001'
    11/16/2026,MOBILE PAYMENT - THANK YOU,A RIVERA,-1200.00,,,,'320263310000000002'
    11/03/2026,ELM FUEL,A RIVERA,42.50,"ELM FUEL
    PUMP 4",TX,73301,'320263310000000003'`,
  Spanish: `
    Fecha,Concepto,Cargo,Abono,Saldo
    3 de noviembre de 2026,ELM FUEL,42.50,,957.50
    16 de noviembre de 2026,ORR DENTAL,,1200.00,2157.50
    27 de noviembre de 2026,MOSS CAFE,8.99,,2148.51`,
};

const CANADA = {
  'no header, with a card number last': `
    2026-11-27,"MOSS CAFE TORONTO, ON",8.99,,4500********0001
    2026-11-16,PAYMENT THANK YOU/PAIEMENT MERCI,,1200.00,4500********0001
    2026-11-03,"ELM FUEL OTTAWA, ON",42.50,,4500********0001`,
  'no header, and a card balance that rises with charges': `
    11/27/2026,MOSS CAFE,8.99,,51.49
    11/16/2026,PAYMENT - THANK YOU,,1200.00,42.50
    11/03/2026,ELM FUEL,42.50,,1242.50`,
  'no header, with the kind of line before the name': `
    11/3/2026,-42.50,-,"Point of Sale Purchase","ELM FUEL"
    11/16/2026,1200.00,-,"Miscellaneous Credit Memo","ORR DENTAL"
    11/27/2026,-8.99,-,"Point of Sale Purchase","MOSS CAFE"`,
  'no header, and rows that stop at their last filled cell': `
    2026-11-03,ELM FUEL,42.50
    2026-11-16,ORR DENTAL,,1200.00
    2026-11-27,MOSS CAFE,8.99
    Total,,51.49,1200.00`,
  'a sub-description': `
    Filter,Date,Description,Sub-description,Type of Transaction,Amount,Balance
    "All transactions, From date=2026-11-01",2026-11-27,pos purchase,Moss Cafe,Debit,-8.99,2148.51
    ,2026-11-16,deposit,Orr Dental,Credit,1200.00,2157.50
    ,2026-11-03,pos purchase,Elm Fuel,Debit,-42.50,957.50`,
  'numbered items and compact dates': `
    Following data is valid as of 20261201093000:

    Item #,Card #,Transaction Date,Posting Date,Transaction Amount,Description
    1,'5100000000000001',20261103,20261104,42.5,ELM FUEL
    2,'5100000000000001',20261116,20261116,-1200.0,PAYMENT RECEIVED - THANK YOU
    3,'5100000000000001',20261127,20261130,8.99,MOSS CAFE`,
  'funds out and funds in, day first': `
    Date, Transaction Details, Funds Out, Funds In
    03/11/2026, ELM FUEL,42.50,
    16/11/2026, ORR DENTAL,,1200.00
    27/11/2026, MOSS CAFE,8.99,`,
  'a credit union with short months': `
    0000-01,03-Nov-2026,ELM FUEL,,42.50,,957.50
    0000-01,16-Nov-2026,ORR DENTAL,,,1200.00,2157.50
    0000-01,27-Nov-2026,MOSS CAFE,204,8.99,,2148.51`,
  'French, with semicolons and decimal commas': `
    sep=;
    Date de l’opération;Libellé;Catégorie;Débit;Crédit;Solde
    3 nov. 2026;Elm Fuel;Auto;42,50 $;0;957,50 $
    16 nov. 2026;Clinique Orr;Revenus;0;1\u202f200,00 $;2\u202f157,50 $
    27 nov. 2026;Café Moss;Repas;8,99 $;0;2\u202f148,51 $`,
  'a French card with no header': `
    "VISA 4540","","","2026/11/03",001,"Elm Fuel Laval QC","","","","","",42.50,"",""
    "VISA 4540","","","2026/11/16",002,"Paiement Caisse","","","","","","",-1200.00,""
    "VISA 4540","","","2026/11/27",003,"Café Moss","","","","","",8.99,"",""`,
  'only credits marked': `
    Date,Particulars,Amount
    03NOV2026,ELM FUEL,42.50
    16NOV2026,ORR,"1,200.00 CR"
    27NOV2026,MOSS,8.99`,
  'a minus after the number, and unknown headers': `
    Buchungstag;Text;Betrag
    03.11.2026;ELM FUEL;42,50-
    16.11.2026;ORR DENTAL;1.200,00
    27.11.2026;MOSS CAFE;8,99-`,
  'a foreign amount beside the billed one': `
    Date,Merchant Category Description,Merchant Name,Merchant City,Foreign Amount,Currency,Amount (CAD)
    2026-11-03,Service stations,ELM FUEL,BUFFALO,30.00,USD,$42.50
    2026-11-16,,PAYMENT THANK YOU,,,CAD,"-$1,200.00"
    2026-11-27,Eating places,MOSS CAFE,OTTAWA,,CAD,$8.99`,
};

describe.each([
  ['US', US],
  ['CA', CANADA],
])('a statement from %s', (country, layouts) => {
  it.each(Object.entries(layouts))('is read with %s', async (_, text) => {
    const { rows, topics } = await readFile(text, country);
    const oldestFirst = rows.sort((a, b) => a.date.localeCompare(b.date));
    expect(oldestFirst.map((row) => [row.date, row.amountCents, row.description])).toEqual(
      LINES.map(([date, cents, name]) => [date, cents, expect.stringMatching(name)]),
    );
    expect(topics).toEqual([]);
  });
});

it('books a processor’s gross amount and its fee apart, and skips its memo lines', async () => {
  const { rows, inCents, outCents, leftOut } = await readFile(`
    Date,Time,TimeZone,Name,Type,Status,Currency,Gross,Fee,Net,Balance,Balance Impact
    11/16/2026,10:00:00,PST,Moss Cafe,Website Payment,Completed,USD,100.00,-3.20,96.80,96.80,Credit
    11/17/2026,10:00:00,PST,Elm Tools,General Authorization,Completed,USD,-20.00,0.00,-20.00,96.80,Memo
    11/18/2026,10:00:00,PST,,General Withdrawal,Completed,USD,-96.80,0.00,-96.80,0.00,Debit`);
  expect(rows).toMatchObject([
    { amountCents: 10000, feeCents: -320 },
    { amountCents: -9680, feeCents: 0, description: 'General Withdrawal' },
  ]);
  expect([inCents, outCents]).toEqual([10000, -10000]);
  expect(leftOut).toMatchObject([{ line: 3, why: 'not-posted' }]);
});

it('takes for the gross amount the column that the fee and the net add up to', async () => {
  const { rows } = await readFile(`
    Date,Gross Sales,Discounts,Net Sales,Tip,Total Collected,Fees,Net Total,Description
    2026-11-03,$100.00,-$10.00,$90.00,$12.00,$102.00,-$2.80,$99.20,Repair`);
  expect(rows).toMatchObject([{ amountCents: 10200, feeCents: -280 }]);
});

it.each([
  [
    'a remark after a date',
    `Date,Description,Amount
    11/03/2026 as of 11/02/2026,ELM FUEL,-42.50
    11/16/2026 (Mon),ORR DENTAL,1200.00`,
  ],
  [
    'an unheard-of name for one direction',
    `Date,Transaction,Loads,Withdrawal
    2026-11-03,Elm Fuel,0.00,42.50
    2026-11-16,Orr Dental,1200.00,0.00`,
  ],
  [
    'an amount before tax',
    `Date,Vendor,Amount,HST,Total
    2026-11-03,Elm Fuel,-37.61,-4.89,-42.50
    2026-11-16,Orr Dental,1061.95,138.05,1200.00`,
  ],
  [
    'a ledger, whose debits are money in',
    `Date,Description,Amount,Debit,Credit
    2026-11-03,Elm Fuel,-42.50,,42.50
    2026-11-16,Deposit from Orr,1200.00,1200.00,`,
  ],
  [
    'OFX with no signs',
    `<OFX><STMTRS><STMTTRN><TRNTYPE>DEBIT<DTPOSTED>20261103<TRNAMT>42.50<NAME>ELM FUEL
    <STMTTRN><TRNTYPE>CREDIT<DTPOSTED>20261116<TRNAMT>1200<NAME>ORR DENTAL</OFX>`,
  ],
  [
    'a fee on a line of its own',
    `Date,Title,Amount,Fees & Taxes,Net
    2026-11-03,Fuel surcharge,--,-$42.50,-$42.50
    2026-11-16,Order from Orr,$1200.00,--,$1200.00`,
  ],
  [
    'a line that only its type describes',
    `Date,Type,Note,From,To,Amount (after fees)
    2026-11-03,Fuel card top-up,,,,- $42.50
    2026-11-16,Payment,Repair,Orr Dental,Ana,+ $1200.00`,
  ],
  [
    'unsigned amounts whose wording is their type',
    `Date,Type Description,Amount,Text
    2026-11-03,ACH Debit Received,42.50,ELM FUEL
    2026-11-16,Incoming Wire,1200.00,ORR DENTAL`,
  ],
  [
    'a weekday after the date, and a doubled minus',
    `11/03/2026  Tue,ELM FUEL,-42.50
    11/16/2026  Mon,ORR DENTAL,--1200.00`,
  ],
  [
    'OFX names in CDATA',
    `<OFX><STMTRS><STMTTRN><DTPOSTED>20261103<TRNAMT>-42.50<NAME><![CDATA[<ELM> FUEL]]>
    <STMTTRN><DTPOSTED>20261116<TRNAMT>1200<NAME><![CDATA[ORR & CO]]></OFX>`,
  ],
])('reads %s', async (_, file) => {
  expect((await readFile(file)).rows).toMatchObject([
    { date: '2026-11-03', amountCents: -4250, description: expect.stringMatching(/fuel/i) },
    { date: '2026-11-16', amountCents: 120000, description: expect.stringMatching(/orr/i) },
  ]);
});

it.each([
  ['a list by customer is income', 'Date,Client,Amount\n2026-11-03,Moss Cafe,42.50', 4250],
  ['an empty debit column shows deposits', '2026-11-03,ORR DENTAL,,42.50', 4250],
  ['an empty credit column shows charges', '2026-11-03,ORR DENTAL,,42.50,', -4250],
  [
    'a till’s sale is money in',
    'Date,Type,Cardholder,Amount,Batch\n2026-11-03,Sale,Ana Orr,42.50,7',
    4250,
  ],
  [
    'a till’s refund is money out',
    'Date,Type,Cardholder,Amount,Batch\n2026-11-03,Refund,Ana Rivera,42.50,7',
    -4250,
  ],
  [
    'a sale counts before its payout',
    'Date,Customer,Payout Status,Amount\n2026-11-03,Orr,pending,42.50',
    4250,
  ],
  ['a shop named Depot is no deposit', '2026-11-03,HOME DEPOT 7012,42.50', -4250],
])('%s', async (_, file, amountCents) => {
  expect((await readFile(file)).rows).toMatchObject([{ amountCents }]);
});

it('takes a fuel card’s statement for no mileage log', async () => {
  const { rows } = await readFile(`
    Date,Card Number,Merchant,Vehicle,Total Cost,Distance Driven
    2026-11-03,1234,ELM FUEL,Van,42.50,310`);
  expect(rows).toMatchObject([{ amountCents: -4250 }]);
});
