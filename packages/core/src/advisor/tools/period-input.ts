import { z } from 'zod';
import { recentMonths } from '../../analysis/periods';
import { Day, monthPeriod, type Period, yearOf, yearPeriod } from '../../day';

const ANY_DAY = Day.parse('2000-01-01');

function readPeriod(text: string, today: Day): Period | undefined {
  const [, which, unit] = /^(this|last)_(month|year)$/.exec(text) ?? [];
  const offset = which === 'last' ? -1 : 0;
  if (unit)
    return unit === 'month' ? monthPeriod(today, offset) : yearPeriod(yearOf(today) + offset);

  const [, count] = /^last_([1-9]\d?)_months$/.exec(text) ?? [];
  if (count) return recentMonths(today, Number(count));
  if (!/^(19|20)\d\d/.test(text)) return undefined;
  if (text.length === 4) return yearPeriod(Number(text));

  const month = Day.safeParse(`${text}-01`).data;
  if (month) return monthPeriod(month);
  const [from, to] = text.split('..').map((day) => Day.safeParse(day).data);
  return from && to && from <= to ? { from, to } : undefined;
}

export const PERIOD_FORMS =
  'this_month, last_month, this_year, last_year, last_N_months (this one included), YYYY, YYYY-MM or YYYY-MM-DD..YYYY-MM-DD';

/** Periods go by name, so that a model never has to count days. */
export const PeriodInput = z
  .string()
  .refine((text) => readPeriod(text, ANY_DAY), `must be ${PERIOD_FORMS}`);

export const periodFrom = (input: string, today: Day) =>
  readPeriod(input, today) ?? monthPeriod(today);
