import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { readFile } from '../../../../test/support/files';
import { openSheet } from './open-sheet';

const HEADER = 'Date,Description,Amount\n';
const amountsOf = ({ rows }) => rows.map(({ amountCents }) => amountCents);
const datesOf = ({ rows }) => rows.map(({ date }) => date);

const ofx = (...entries) => `OFXHEADER:100
  <OFX><BANKMSGSRSV1><STMTTRNRS><STMTRS><CURDEF>USD<BANKACCTFROM><ACCTID>1</BANKACCTFROM>
  <BANKTRANLIST>${entries.map((entry) => `<STMTTRN>${entry}</STMTTRN>`).join('\n')}</BANKTRANLIST>
  </STMTRS></STMTTRNRS></BANKMSGSRSV1></OFX>`;

describe('OFX', () => {
  it.each([
    '20270101',
    '20270101000000.000[+14:LINT]',
    '20270101235959[-12]',
    '20270101000000[0:GMT]',
  ])('keeps a line of 1 January on 1 January: %s', async (posted) => {
    const preview = await readFile(ofx(`<DTPOSTED>${posted}<TRNAMT>-5.00<NAME>TOLL`));
    expect(datesOf(preview)).toEqual(['2027-01-01']);
  });

  it('reads empty fields, entities and nameless checks, and lists a broken transaction', async () => {
    const { rows, unreadable } = await readFile(
      ofx(
        '<DTPOSTED>20261103<TRNAMT>-1,50<NAME>B&amp;B JOE&apos;S<MEMO>',
        '<TRNTYPE>CHECK<DTPOSTED>20261104<TRNAMT>-20<CHECKNUM>104',
        '<DTPOSTED>20261105<TRNAMT><PAYEE><NAME>A',
      ),
    );
    expect(rows).toMatchObject([
      { amountCents: -150, description: "B&B JOE'S" },
      { amountCents: -2000, description: 'CHECK 104' },
    ]);
    expect(unreadable).toMatchObject([{ line: 3 }]);
  });
});

describe('CSV', () => {
  it('imports every row when memos have bare quotes', async () => {
    const { rows } = await readFile(`${HEADER}2026-11-03,"Zelle for "deck repair"; thanks","-1.00"
      2026-11-04,PIPE 12" COPPER,-2.00
      2026-11-05,"BEST" TOOLS,-3.00
      2026-11-06,"for "deck", stairs","-1,004.00"
      2026-11-07,"says "hello"","-5.00"
      2026-11-08,"never closed,-6.00
      2026-11-09,PLAIN,-7.00`);
    expect(amountsOf({ rows })).toEqual([-100, -200, -300, -100400, -500, -600, -700]);
    expect(rows[3].description).toBe('for "deck", stairs');
  });

  it.each([
    ['Windows-1252', (text) => Buffer.from(text.replace('œ', '\x9c'), 'latin1')],
    ['UTF-8', (text) => Buffer.from(text)],
    ['UTF-8 with a mark', (text) => Buffer.from(`\ufeff${text}`)],
    ['UTF-16', (text) => Buffer.from(`\ufeff${text}`, 'utf16le')],
  ])('keeps accents in %s, however late the first one comes', async (_, encode) => {
    const text = `${HEADER}${'2026-11-03,TOLL,-1.00\r\n'.repeat(500)}2026-11-04,Café Cœur,-2.00`;
    expect((await readFile(encode(text))).rows.at(-1).description).toBe('Café Cœur');
  });

  it('lists each row that it can’t read, with its line', async () => {
    const { rows, unreadable, leftOut } = await readFile(`${HEADER}2026-11-01,Opening balance,900.00
      2026-11-03,ELM LUMBER, INC,-1.00
      2026-02-30,NO SUCH DAY,-2.00

      2026-11-05,NO AMOUNT,
      2026-11-06,SPLIT FIGURE,-1,200.00
      2026-11-07,TOO PRECISE,-1.234
      2026-11-08,TOO LARGE,-99999999999.00
      2026-11-09,TOTAL WINE,-3.00`);
    expect(rows.map(({ description }) => description)).toEqual(['ELM LUMBER, INC', 'TOTAL WINE']);
    expect(unreadable.map(({ line, why }) => `${line} ${why}`)).toEqual([
      '4 date',
      '6 amount',
      '7 cells',
      '8 amount',
      '9 amount',
    ]);
    expect(leftOut).toMatchObject([{ line: 2, why: 'no-entry' }]);
  });

  it('never takes the balance for an amount that it can’t read', async () => {
    const preview = await readFile('Date,Description,Amount,Balance\n2026-11-03,A,#REF!,900.00');
    expect(preview).toMatchObject({ rows: [], unreadable: [{ why: 'amount' }] });
  });

  it('loses nothing where a long file is sliced, even inside a cell of several lines', async () => {
    const memo = `${'WORD '.repeat(8)}\n`.repeat(6);
    const data = Array.from({ length: 1500 }, (_, row) => ['2026-11-03', memo, -(row + 1)]);
    const { rows } = await readFile(HEADER + Papa.unparse(data));
    expect(rows.map(({ line, amountCents }) => [line, amountCents])).toEqual(
      data.map(([, , dollars], row) => [2 + row * 7, dollars * 100]),
    );
  });

  it('reads back any statement, whatever its column order, delimiter and notation', async () => {
    const line = fc.record({
      day: fc.integer({ min: 13, max: 28 }),
      cents: fc.integer({ min: -9_999_999, max: -1 }),
      memo: fc.stringMatching(/^Zq[a-z ,;"']{0,12}z$/),
    });
    const layout = fc.record({
      order: fc.shuffledSubarray([0, 1, 2], { minLength: 3 }),
      delimiter: fc.constantFrom(',', ';', '\t'),
      locale: fc.constantFrom('en-US', 'fr-CA', 'de-DE'),
      date: fc.constantFrom('2026-11-D', '11/D/2026', 'D/11/2026', 'D Nov 2026'),
      hasHeader: fc.boolean(),
    });
    await fc.assert(
      fc.asyncProperty(fc.array(line, { minLength: 1 }), layout, async (lines, style) => {
        const table = lines.map(({ day, cents, memo }) => [
          style.date.replace('D', day),
          memo,
          (cents / 100).toLocaleString(style.locale, { minimumFractionDigits: 2 }),
        ]);
        if (style.hasHeader) table.unshift(['Date', 'Description', 'Amount']);
        const ordered = table.map((cells) => style.order.map((column) => cells[column]));
        const { rows } = await readFile(Papa.unparse(ordered, { delimiter: style.delimiter }));
        expect(rows.map((row) => [row.date, row.amountCents, row.description])).toEqual(
          lines.map(({ day, cents, memo }) => [`2026-11-${day}`, cents, memo]),
        );
      }),
    );
  });
});

describe('what a file leaves open', () => {
  const ambiguous = `${HEADER}01/11/2026,A,-1.00\n02/11/2026,B,-1.00\n05/11/2026,C,-1.00`;

  it('asks about the order of dates, beside the best guess', async () => {
    const preview = await readFile(ambiguous, 'CA');
    expect(datesOf(preview)).toEqual(['2026-11-01', '2026-11-02', '2026-11-05']);
    expect(preview.questions).toEqual([
      {
        topic: 'date-order',
        example: '01/11/2026',
        choices: [
          { order: 'dmy', day: '2026-11-01' },
          { order: 'mdy', day: '2026-01-11' },
        ],
      },
    ]);
    expect(datesOf(await readFile(ambiguous, 'CA', { dateOrder: 'mdy' }))[0]).toBe('2026-01-11');
  });

  it('takes a card’s positive charges for expenses', async () => {
    const preview = await readFile(`
      Date,Card No.,Description,Amount
      2026-11-03,0001,ZORBLE,42.50
      2026-11-04,0001,QUENNEL,8.99`);
    expect([amountsOf(preview), preview.topics]).toEqual([[-4250, -899], []]);
  });

  it('asks about the sign when nothing tells it', async () => {
    const text = `${HEADER}2026-11-03,ZORBLE,42.50\n2026-11-04,QUENNEL,8.99`;
    expect((await readFile(text)).topics).toEqual(['sign']);
    expect(amountsOf(await readFile(text, 'US', { isSignReversed: false }))).toEqual([4250, 899]);
  });

  it('keeps the signs of an account that mostly takes deposits', async () => {
    const preview = await readFile(`${HEADER}2026-11-03,MOBILE DEPOSIT,400.00
      2026-11-04,MOSS CAFE,250.00
      2026-11-05,ORR DENTAL,90.00
      2026-11-06,MONTHLY FEE,-5.00`);
    expect(amountsOf(preview)).toEqual([40000, 25000, 9000, -500]);
  });

  it('doesn’t take a list of customers for a card’s charges', async () => {
    const preview = await readFile(`${HEADER}2026-11-03,MOSS CAFE,1200.00
      2026-11-04,ELM BAKERY,300.00
      2026-11-05,ORR DENTAL,300.00
      2026-11-06,ZORBLE,-42.50`);
    expect([amountsOf(preview)[0], preview.topics]).toEqual([120000, ['sign']]);
  });

  it('doesn’t reverse a file for one oddly worded line', async () => {
    const preview = await readFile(`${HEADER}2026-11-03,SECURITY DEPOSIT,-500.00
      2026-11-04,ZORBLE,-42.50
      2026-11-05,QUENNEL,300.00`);
    expect(amountsOf(preview)).toEqual([-50000, -4250, 30000]);
  });

  it('asks what 1,234 means when no other number tells', async () => {
    const preview = await readFile(`${HEADER}2026-11-03,RENT,"-1,234"`);
    expect([amountsOf(preview), preview.topics]).toEqual([[-123400], ['decimal-mark']]);
  });

  it('never takes another currency’s dollars for its own', async () => {
    const text =
      'Date,Description,Amount,Currency\n2026-11-03,A,-10.00,CAD\n2026-11-04,B,-10.00,USD';
    expect(await readFile(text, 'CA')).toMatchObject({
      outCents: -1000,
      unreadable: [{ why: 'currency' }],
      questions: [{ topic: 'currency', currency: 'USD' }],
    });
    expect((await readFile(text, 'CA', { rates: { USD: 1.385 } })).rows[1]).toMatchObject({
      amountCents: -1385,
      original: { amountCents: 1000, currency: 'USD' },
    });
  });

  it('offers each account of a file that holds several', async () => {
    const text =
      'Account,Date,Description,Amount\nVisa,2026-11-03,A,-1.00\nSavings,2026-11-04,B,-2.00';
    const preview = await readFile(text, 'US', { onlyAccount: 'Savings' });
    expect(preview.questions).toEqual([{ topic: 'account', choices: ['Visa', 'Savings'] }]);
    expect(amountsOf(preview)).toEqual([-200]);
  });
});

it.each([
  ['too-large', () => new Uint8Array(20 * 2 ** 20 + 1)],
  ['too-many-rows', () => HEADER + '2026-11-03,A,1\n'.repeat(200_001)],
  ['not-text', () => '%PDF-1.7'],
  ['not-text', () => 'PK\x03\x04\x00\x00'],
  ['no-entries', () => ''],
  ['no-entries', () => HEADER],
  ['no-entries', () => ofx()],
  ['damaged', () => ofx('<DTPOSTED>20261103<TRNAMT>-1.50').slice(0, -90)],
])('refuses a file as %s', async (problem, content) => {
  await expect(openSheet(Buffer.from(content()))).rejects.toMatchObject({ problem });
});
