import { expect, it } from 'vitest';
import { readFile } from '../../../../test/support/files';

const statement = (title, dates) =>
  [title, 'Date,Description,Amount', ...dates.map((date) => `${date},MARATHON 12,-5.00`)].join(
    '\n',
  );
const datesOf = ({ rows }) => rows.map(({ date }) => date).join(' ');

// Today is 7 January 2027.
it.each([
  ['', ['NOV 28', 'DEC 3'], '2026-11-28 2026-12-03'],
  ['', ['01/05', '12/31', '12/18'], '2027-01-05 2026-12-31 2026-12-18'],
  ['', ['9-Jan', '2-Aug', '14-Sep'], '2026-01-09 2026-08-02 2026-09-14'],
  ['', ['7/14', '11/2', '2/20', '6/30'], '2025-07-14 2025-11-02 2026-02-20 2026-06-30'],
  ['Dec 15 2025 to Jan 14 2026', ['12/18', '01/05'], '2025-12-18 2026-01-05'],
  ['Dépenses 2024', ['ven. 5 janv.', '29 févr.'], '2024-01-05 2024-02-29'],
  ['Opening balance 2024.50', ['Mar 2'], '2026-03-02'],
])(
  'dates without a year under "%s", %j, are %s, and are asked about',
  async (title, dates, days) => {
    const preview = await readFile(statement(title, dates));
    expect(datesOf(preview)).toBe(days);
    expect(preview.rows[0].description).toBe('MARATHON 12');
    expect(preview.topics).toContain('year');
  },
);

it('takes the owner’s word for the year', async () => {
  const preview = await readFile(statement('', ['12/18', '01/05']), 'US', {
    yearEnd: '2025-12-31',
  });
  expect(datesOf(preview)).toBe('2025-12-18 2025-01-05');
});

it('lists the odd date without a year among those that have one', async () => {
  const preview = await readFile(statement('', ['12/18/2024', '12/19/2024', '12/20']));
  expect(preview.unreadable).toMatchObject([{ why: 'date' }]);
});
