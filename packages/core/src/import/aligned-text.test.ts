import { expect, it } from 'vitest';
import { readFile } from '../../../../test/support/files';

it.each(
  Object.entries({
    'a summary above, and commas in its figures': `
      Statement date   11/30/2026   Balance   3,157.50

      Date        Description                Amount  Running Bal.
      11/01/2026  Beginning balance                      2,000.00
      11/03/2026  ELM FUEL    AUSTIN TX      -42.50      1,957.50
      11/16/2026  ORR DENTAL GROUP         1,200.00      3,157.50`,
    'headings to the left of their figures, over a rule': `
      Date          Payee       Debit           Credit
      ------------  ----------  --------------  ---------------
      Nov 3, 2026   Elm Fuel             42.50
      Nov 16, 2026  Orr Dental                         1,200.00`,
    'an empty column, and one space after the date': `
      Date        Libellé      Chèque    Retrait       Dépôt
      2026-11-03 Elm Fuel                42,50 $
      2026-11-16 Clinique Orr                     1 200,00 $`,
    'titled sections': `
      Withdrawals
      Date        Payee         Amount
      11/03/2026  Elm Fuel       42.50
      Deposits and other additions
      11/16/2026  Orr Dental  1,200.00`,
    'commas between its padded cells': `
      Date      ,  Payee     ,   Amount
      11/03/2026,  Elm Fuel  ,   -42.50
      11/16/2026,  Orr Dental,  1200.00`,
    'commas, and memos that look like columns': `
      Date,Memo,Amount
      Nov 3 2026,ELM FUEL  11/02  0042  TX,-42.50
      Nov 16 2026,ORR  11/15  7731  TX,1200.00`,
  }),
)('reads spaced text with %s', async (_, file) => {
  expect(await readFile(file)).toMatchObject({
    rows: [
      { date: '2026-11-03', amountCents: -4250, description: expect.stringMatching(/elm/i) },
      { date: '2026-11-16', amountCents: 120000, description: expect.stringMatching(/orr/i) },
    ],
    unreadable: [],
  });
});

it.each([
  'Nov 3 ELM FUEL 42.50\nNov 16 MOSS CAFE 8.99',
  '20261103ELM FUEL      D0000004250',
  `11/03/2026 ELM FUEL -42.50 1,957.50
   11/16/2026 ORR DENTAL 1,200.00 3,157.50`,
  `11/03/2026  ELM FUEL  -42.50  1,957.50
   11/16/2026  ORR DENTAL GROUP  1,200.00  3,157.50`,
  `Date        Payee     Debit Credit
   11/03/2026  Elm     42.50
   11/16/2026  Orr               1200.00`,
])('refuses spaced text whose columns don’t line up', async (file) => {
  await expect(readFile(file)).rejects.toMatchObject({ problem: 'no-columns' });
});
