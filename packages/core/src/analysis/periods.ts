import { groupBy } from 'es-toolkit';
import { DateTime } from 'luxon';
import { addDays, Day, daysBetween, monthPeriod, monthsOf, type Period, yearOf } from '../day';

export const DAYS_NEEDED = 30;
const MAX_MONTH_COLUMNS = 24;
const MAX_YEARS = 20;

/** How many days the books cover, counting the day of the first entry and today. */
export const daysOfData = (firstDay: Day | null, today: Day) =>
  firstDay ? Math.max(0, daysBetween(firstDay, today) + 1) : 0;

/** Whole calendar months, the last of which is today's. */
export const recentMonths = (today: Day, count: number): Period => ({
  from: monthPeriod(today, 1 - count).from,
  to: monthPeriod(today).to,
});

/** Exactly `count` months that end today, so a monthly charge falls in them `count` times. */
export function monthsEnding(today: Day, count: number): Period {
  const before = DateTime.fromISO(today, { zone: 'utc' }).minus({ months: count });
  return { from: addDays(Day.parse(before.toISODate()), 1), to: today };
}

/** Closes the open ends of a choice of dates. A mistyped year can't stretch it over centuries. */
export function closedPeriod(dates: Partial<Period>, firstDay: Day, today: Day): Period {
  const from = dates.from ?? firstDay;
  const to = dates.to ?? monthPeriod(from > today ? from : today).to;
  const earliest = recentMonths(to, from > to ? 1 : 12 * MAX_YEARS).from;
  return { from: from > to || from < earliest ? earliest : from, to };
}

export type Step = 'month' | 'year';

/** Cuts a period into a chart's columns: months, or years if the months would be too many. */
export function columnsOf(period: Period): { step: Step; periods: Period[] } {
  const months = monthsOf(period);
  if (months.length <= MAX_MONTH_COLUMNS) return { step: 'month', periods: months };
  const years = Object.values(groupBy(months, ({ from }) => yearOf(from)));
  const periods = years.map((year) => year.reduce(({ from }, { to }) => ({ from, to })));
  return { step: 'year', periods };
}
