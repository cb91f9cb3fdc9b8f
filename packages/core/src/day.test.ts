import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  Day,
  dayAt,
  daysBetween,
  formatDay,
  instantAt,
  isWithin,
  minuteAt,
  monthPeriod,
} from './day';

const days = fc.nat(20_000).map((count) => addDays('2000-01-01', count));
const zones = fc.constantFrom(
  'America/St_Johns',
  'America/Toronto',
  'Pacific/Honolulu',
  'Pacific/Guam',
  'UTC',
);

test('a day must exist', () => {
  expect(Day.safeParse('2024-02-29').success).toBe(true);
  expect(Day.safeParse('2026-02-29').success).toBe(false);
});

test('adding days and counting them agree', () => {
  fc.assert(
    fc.property(days, fc.integer({ min: -4000, max: 4000 }), (day, count) => {
      expect(daysBetween(day, Day.parse(addDays(day, count)))).toBe(count);
    }),
  );
});

test('months follow one another with no gap or overlap', () => {
  fc.assert(
    fc.property(days, fc.integer({ min: -30, max: 30 }), (day, offset) => {
      expect(isWithin(day, monthPeriod(day))).toBe(true);
      expect(addDays(monthPeriod(day, offset).to, 1)).toBe(monthPeriod(day, offset + 1).from);
    }),
  );
});

test('a local time reads back the same in its zone, also on the days that clocks change', () => {
  const changes = fc.constantFrom('2026-03-08', '2026-11-01');
  const afterTheGap = fc.integer({ min: 3 * 60, max: 24 * 60 - 1 });
  fc.assert(
    fc.property(fc.oneof(days, changes), afterTheGap, zones, (day, minute, zone) => {
      const instant = instantAt(day, minute, zone);
      expect([dayAt(instant, zone), minuteAt(instant, zone)]).toEqual([day, minute]);
    }),
  );
});

test('one moment falls in different years in different zones', () => {
  const instant = Date.parse('2027-01-01T04:00Z');
  expect(dayAt(instant, 'America/St_Johns')).toBe('2027-01-01');
  expect(dayAt(instant, 'America/Toronto')).toBe('2026-12-31');
});

test('a day is written as itself', () => {
  expect(formatDay('2027-01-01', 'en')).toBe('Jan 1, 2027');
  expect(['01', '21'].map((day) => formatDay(`2027-05-${day}`, 'fr', 'short'))).toEqual([
    '1er mai',
    '21 mai',
  ]);
  expect(formatDay('2027-01-01', 'fr', 'month')).toBe('janvier 2027');
});
