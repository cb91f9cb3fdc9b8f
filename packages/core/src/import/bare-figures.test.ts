import { expect, it } from 'vitest';
import { readFile } from '../../../../test/support/files';
import { answeredAs, questionsFor } from './mapping';

const week = (days, figures) => `Week of,${days}\n2026-11-16,${figures}`;
const DAYS = 'Mon,Tue,Wed,Thu,Fri';

it.each([
  ['trips', week(`${DAYS},Total`, '4,1.5,,,4.5,10')],
  ['trips', week(DAYS, '4,1,1,1,3')],
  ['trips', week('S,M,T,W,T,F,S', ',4,1,1,1,2,1')],
  ['trips', 'Mileage log\nDate,Client,Total\n2026-11-16,Orr,10'],
  ['transactions', 'Date,Destination,Driven\n2026-11-16,Orr,10'],
  ['transactions', week(DAYS, '4.25,1,1,1,2.75')],
  ['transactions', '2026-11-16,Orr,10'],
])('asks if figures are money or distances, and guesses %s for %j', async (kind, file) => {
  expect(await readFile(file)).toMatchObject({ kind, topics: expect.arrayContaining(['figures']) });
  expect((await readFile(file, 'CA', { kind: 'trips' })).meters).toBe(10_000);
  const { inCents, outCents } = await readFile(file, 'CA', { kind: 'transactions' });
  expect(inCents - outCents).toBe(1000);
});

it.each([
  [week(DAYS, '$4,$1,$1,$1,$3'), { inCents: 1000 }],
  [`Tips 2026\n${week(DAYS, '4,1,1,1,3')}`, { inCents: 1000 }],
  [`Expenses\n${week(DAYS, '4,1,1,1,3')}`, { outCents: -1000 }],
])('counts every day of a week of money: %j', async (file, total) => {
  expect(await readFile(file)).toMatchObject({ ...total, topics: ['columns'] });
});

it.each(['Price', '$', 'Total ($)', 'Billed'])(
  'takes whole figures under %s for money',
  async (name) => {
    expect((await readFile(`Date,Client,${name}\n2026-11-16,Orr,40`)).topics).not.toContain(
      'figures',
    );
  },
);

it('asks about a week’s figures beside what they are worth', async () => {
  const file = week(`${DAYS},Total,Rate,Amount`, '4,,,,6,10,$0.73,$7.30');
  const { topics, meters } = await readFile(file, 'CA');
  expect([topics[0], meters]).toEqual(['figures', 10_000]);
});

it.each(['Hours', 'Worked'])('takes a timesheet’s pay for money, beside %s', async (total) => {
  const { rows, topics } = await readFile(
    week(`Client,${DAYS},${total},Amount`, 'Orr,4,,,,6,10,$300.00'),
  );
  expect(rows).toMatchObject([{ amountCents: 30_000 }]);
  expect(topics).not.toContain('figures');
});

it('tells the days of a week apart by the order of their initials', async () => {
  const { rows } = await readFile(week('L,M,M,J,V', ',4,6,,'));
  expect(rows).toMatchObject([{ date: '2026-11-17' }, { date: '2026-11-18' }]);
});

it('guesses as the owner answered last time, and then asks for no unit', async () => {
  const { mapping, questions } = await readFile(week(`${DAYS},Total`, '4,,,,6,10'));
  const answered = answeredAs({ ...mapping, kind: 'transactions' }, mapping, questions);
  expect(questionsFor(answered, questions)).toMatchObject([
    { topic: 'figures' },
    { topic: 'columns' },
  ]);
});
