import { range, sortBy, uniq } from 'es-toolkit';
import { type Day, monthPeriod, yearOf } from '../day';
import { ANY_YEAR_END, type DateOrder, readDay } from './date-cell';
import { disorderOf, spanOf } from './guess-dates';
import type { Sheet } from './sheet';

const MONTHS = 12;
const HALF_YEAR_DAYS = 183;
const OFFERED_YEARS = 7;

const monthEnd = (day: Day, monthsLater: number) => monthPeriod(day, monthsLater).to;

const yearsInTitles = ({ preamble, headers }: Sheet) =>
  [...preamble.flatMap(({ cells }) => cells), ...headers]
    .flatMap((cell) => cell.match(/\b20\d\d\b(?![.,]\d\d\b(?![.,]))/g) ?? [])
    .map(Number);

/** For dates without a year, the days on which their twelve months may end, likeliest first. */
export function guessYearEnds(sheet: Sheet, cells: string[], order: DateOrder, today: Day): Day[] {
  const daysUpTo = (yearEnd: Day) => cells.flatMap((cell) => readDay(cell, order, yearEnd) ?? []);
  // A statement may run from December into January.
  const [lastMonth = ANY_YEAR_END] = sortBy(
    range(MONTHS).map((back) => ({ end: monthEnd(ANY_YEAR_END, -back) })),
    [
      ({ end }) => disorderOf(daysUpTo(end)) > 0,
      ({ end }) => spanOf(daysUpTo(end)) > HALF_YEAR_DAYS,
    ],
  ).map(({ end }) => end);

  const titled = yearsInTitles(sheet);
  const years = range(OFFERED_YEARS).map((back) => ({ year: yearOf(today) - back }));
  return sortBy(years, [({ year }) => !titled.includes(year)])
    .flatMap(({ year }) =>
      uniq([lastMonth, ANY_YEAR_END]).map((end) => monthEnd(end, (year - yearOf(end)) * MONTHS)),
    )
    .filter((yearEnd) => daysUpTo(yearEnd).every((day) => day <= today));
}
