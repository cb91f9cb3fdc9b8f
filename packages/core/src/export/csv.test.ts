import fc from 'fast-check';
import { expect, test } from 'vitest';
import { csvRows } from '../../../../test/support/export-files';
import { asAmount, asText, batchesOf, writeCsv } from './csv';

async function csvOf(rows, dialect = 'standard') {
  const columns = [
    ['Name', 'name', asText],
    ['Amount', 'cents', asAmount],
  ];
  const batches = batchesOf(rows, (row) => row);
  const chunks = [];
  const output = { write: (chunk) => chunks.push(chunk), progress: async () => {} };
  await writeCsv({ columns, batches, rowCount: rows.length }, dialect, output);
  return Buffer.concat(chunks);
}

test('is UTF-8 with a byte order mark and a dot decimal', async () => {
  const csv = await csvOf([{ name: 'Café, "Noël"', cents: -123456 }]);
  expect(csv.toString()).toBe('\ufeffName,Amount\r\n"Café, ""Noël""",-1234.56\r\n');
});

test('a French spreadsheet gets semicolons and decimal commas', async () => {
  const csv = await csvOf([{ name: 'a;b', cents: -123456 }], 'french');
  expect(csv.toString()).toBe('\ufeffName;Amount\r\n"a;b";-1234,56\r\n');
});

test.each(['=1+1', '+1', '-2+3', '@SUM(A1)', '\t=1', '\r=1', '\n=1', '  =1', '=A1\n,"x"'])(
  'the text %j cannot run as a formula, and amounts stay numbers',
  async (name) => {
    const rows = csvRows(await csvOf([{ name, cents: -500 }]));
    expect(rows).toEqual([{ Name: `'${name}`, Amount: '-5.00' }]);
  },
);

test('any text stays within its own cell', async () => {
  const text = fc.string({ unit: fc.constantFrom(...'a",;\r\n é龙') }).map((rest) => `x${rest}`);
  await fc.assert(
    fc.asyncProperty(fc.array(text, { minLength: 1 }), async (names) => {
      const rows = csvRows(await csvOf(names.map((name) => ({ name, cents: 1 }))));
      expect(rows).toEqual(names.map((Name) => ({ Name, Amount: '0.01' })));
    }),
  );
});

test.each([0, 499, 500, 1001])('%i rows are each written once', async (length) => {
  const rows = Array.from({ length }, (_, cents) => ({ name: 'a', cents }));
  expect((await csvOf(rows)).toString().split('\r\n')).toHaveLength(length + 2);
});
