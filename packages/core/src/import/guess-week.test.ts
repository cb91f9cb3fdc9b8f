import { expect, it } from 'vitest';
import { readFile } from '../../../../test/support/files';

const DAYS = 'Mon,Tue,Wed,Thu,Fri';
const FIGURES = '$40.00,,,,$70.00';

const entriesOf = async (file) =>
  (await readFile(file)).rows.map(({ date, amountCents }) => `${date} ${amountCents}`);

it.each([
  `Week of,${DAYS}\n2025-12-29,${FIGURES}`,
  `Week ending,${DAYS}\n2026-01-04,${FIGURES}`,
  `Week of,Client,${DAYS},Total\n2025-12-29,Orr,${FIGURES},$110.00`,
  `Semaine du,L,M,M,J,V\n2025-12-29,${FIGURES}`,
])('dates a week’s money on its own days, across New Year: %j', async (file) => {
  expect(await entriesOf(file)).toEqual(['2025-12-29 4000', '2026-01-02 7000']);
});

it('books an expense beside the days on the week’s date', async () => {
  expect(await entriesOf(`Week of,${DAYS},Income,Gas\n2025-12-29,${FIGURES},$110,$30`)).toEqual([
    '2025-12-29 4000',
    '2026-01-02 7000',
    '2025-12-29 -3000',
  ]);
});

it.each([
  ['Total', '$125.00', 12_500],
  ['Total,Fee,Net', '$110.00,$10.00,$100.00', 11_000],
  ['Total,Type', '$110.00,Expense', 11_000],
])('keeps a week whole where its days don’t tell all: %s', async (headers, cells, amountCents) => {
  const { rows } = await readFile(
    `Week of,Name,${DAYS},${headers}\n2025-12-29,Orr,${FIGURES},${cells}`,
  );
  expect(rows.map((row) => [row.date, Math.abs(row.amountCents)])).toEqual([
    ['2025-12-29', amountCents],
  ]);
});

it('raises no alarm over a week without money', async () => {
  const file = `Week of,${DAYS},Total\n2025-12-29,${FIGURES},$110.00\n2026-01-05,,,,,,$0.00`;
  expect(await readFile(file)).toMatchObject({ unreadable: [], leftOut: [{ line: 3 }] });
});

it('takes a lone column such as Sun for no day', async () => {
  const file = 'Date,Name,Sun,Rain\n2025-12-29,Orr,$40.00,\n2025-12-30,Elm,,$9.00';
  const { rows } = await readFile(file, 'US', {
    columns: { date: 0 },
    columnDirections: { Sun: 1, Rain: 1 },
  });
  expect(rows).toMatchObject([{ date: '2025-12-29' }, { date: '2025-12-30' }]);
});
