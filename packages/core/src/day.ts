import { memoize } from 'es-toolkit';
import { DateTime, IANAZone } from 'luxon';
import { z } from 'zod';
import { type Language, perLanguage } from './language';

/** A calendar day, `YYYY-MM-DD`. It has no time zone, so it reads the same everywhere. */
export const Day = z.iso.date().brand<'Day'>();
export type Day = z.infer<typeof Day>;

/** Milliseconds since 1970, UTC. */
export const Instant = z.int().min(0).max(Date.UTC(9999, 0));
export type Instant = z.infer<typeof Instant>;

/** Both ends are included. */
export interface Period {
  from: Day;
  to: Day;
}

export const ALL_TIME: Period = { from: Day.parse('0000-01-01'), to: Day.parse('9999-12-31') };

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// Days are counted on UTC's calendar, where daylight saving never shortens one.
const utcDay = (ms: number) => new Date(ms).toISOString().slice(0, 10) as Day;

const offsetsByDay = memoize((timeZone: string) =>
  memoize((day: number) => IANAZone.create(timeZone).offset(day * DAY_MS)),
);

// Intl is slow to give an offset, so it is asked about the moment itself only when clocks change.
function wallClock(instant: Instant, timeZone: string) {
  const [offsetOn, day] = [offsetsByDay(timeZone), Math.floor(instant / DAY_MS)];
  const isSteady = offsetOn(day) === offsetOn(day + 1);
  return (
    instant + (isSteady ? offsetOn(day) : IANAZone.create(timeZone).offset(instant)) * MINUTE_MS
  );
}

export const yearOf = (day: Day) => Number(day.slice(0, 4));

export const addDays = (day: Day, count: number) => utcDay(Date.parse(day) + count * DAY_MS);

/** Days since 1970. */
export const dayNumber = (day: Day) => Date.parse(day) / DAY_MS;

export const daysBetween = (from: Day, to: Day) => dayNumber(to) - dayNumber(from);

/** 0 is Sunday. */
export const weekdayOf = (day: Day) => new Date(day).getUTCDay();

export const yearPeriod = (year: number): Period => ({
  from: utcDay(Date.UTC(year, 0, 1)),
  to: utcDay(Date.UTC(year, 11, 31)),
});

/** The month that holds `day`, or the one `offset` months from it. */
export function monthPeriod(day: Day, offset = 0): Period {
  const month = Number(day.slice(5, 7)) - 1 + offset;
  return {
    from: utcDay(Date.UTC(yearOf(day), month, 1)),
    to: utcDay(Date.UTC(yearOf(day), month + 1, 0)),
  };
}

/** Cuts a period at the ends of months. The first and last pieces may be parts of a month. */
export function monthsOf(period: Period): Period[] {
  const months: Period[] = [];
  for (let { from } = period; daysBetween(from, period.to) >= 0; from = monthPeriod(from, 1).from) {
    const { to } = monthPeriod(from);
    months.push({ from, to: to < period.to ? to : period.to });
  }
  return months;
}

export function quartersOf(year: number): Period[] {
  const { from: newYear } = yearPeriod(year);
  return [0, 3, 6, 9].map((month) => ({
    from: monthPeriod(newYear, month).from,
    to: monthPeriod(newYear, month + 2).to,
  }));
}

export const widened = ({ from, to }: Period, days: number): Period => ({
  from: addDays(from, -days),
  to: addDays(to, days),
});

export const isWithin = (day: Day, { from, to }: Period) => from <= day && day <= to;

export const dayAt = (instant: Instant, timeZone: string) => utcDay(wallClock(instant, timeZone));

/** Minutes after local midnight. */
export const minuteAt = (instant: Instant, timeZone: string) =>
  Math.floor((wallClock(instant, timeZone) % DAY_MS) / MINUTE_MS);

/** The moment when clocks in `timeZone` show `minute` after midnight on `day`. */
export const instantAt = (day: Day, minute: number, timeZone: string): Instant =>
  DateTime.fromMillis(Date.parse(day) + minute * MINUTE_MS, { zone: 'utc' })
    .setZone(timeZone, { keepLocalTime: true })
    .toMillis();

const utcFormat = (options: Intl.DateTimeFormatOptions) =>
  perLanguage((locale) => new Intl.DateTimeFormat(locale, { ...options, timeZone: 'UTC' }));

const DAY_FORMATS = {
  full: utcFormat({ year: 'numeric', month: 'short', day: 'numeric' }),
  short: utcFormat({ month: 'short', day: 'numeric' }),
  weekday: utcFormat({ weekday: 'short', month: 'short', day: 'numeric' }),
  weekdayAndYear: utcFormat({ weekday: 'short', year: 'numeric', month: 'short', day: 'numeric' }),
  month: utcFormat({ year: 'numeric', month: 'long' }),
  weekdayName: utcFormat({ weekday: 'short' }),
  shortMonth: utcFormat({ month: 'short' }),
};

export function formatDay(day: Day, language: Language, style: keyof typeof DAY_FORMATS = 'full') {
  const text = DAY_FORMATS[style](language).format(Date.parse(day));
  // French writes the first of a month as an ordinal, which `Intl` doesn't.
  return language === 'fr' ? text.replace(/\b1\b/, '1er') : text;
}

const timeFormat = utcFormat({ hour: 'numeric', minute: '2-digit' });

export const formatMinute = (minute: number, language: Language) =>
  timeFormat(language)
    .format(minute * MINUTE_MS)
    .replace(' h ', '\u00a0h\u00a0');
