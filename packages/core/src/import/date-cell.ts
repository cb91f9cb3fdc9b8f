import { z } from 'zod';
import { addDays, Day, yearOf } from '../day';
import { fold, listed } from '../words';

export const DATE_ORDERS = ['mdy', 'dmy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** In English, French and Spanish. A file may cut a name short. */
const MONTHS = listed(`JANUARY JANVIER ENERO, FEBRUARY FEVRIER FEBRERO, MARCH MARS MARZO,
  APRIL AVRIL ABRIL, MAY MAI MAYO, JUNE JUIN JUNIO, JULY JUILLET JULIO, AUGUST AOUT AGOSTO,
  SEPTEMBER SEPTEMBRE SEPTIEMBRE, OCTOBER OCTOBRE OCTUBRE, NOVEMBER NOVEMBRE NOVIEMBRE,
  DECEMBER DECEMBRE DICIEMBRE`).map((names) => names.split(' '));

const LONGEST_DATE = 60;
const TIME = /(?:^|[\sT,])(\d\d?)(?::|\s?h\s?)(\d\d)(?::\d\d(?:\.\d+)?)?\s?(?:([AP])\.?\s?M)?/i;
const LEADING_TIME = /^\d\d?(?::\d\d)+ ?(?:[AP]M)?[ ,]+/i;
const COMPACT = /^((?:19|20)\d\d)(\d\d)(\d\d)(?:T?\d{4,6}(?:\.\d+)?)?\s?(?:\[.*|Z)?$/;
const NUMERIC = /^(?:\p{L}+\.?,? )?(\d{1,4})[-/.] ?(\d\d?)[-/.'] ?(\d{4}|\d\d?)(?: +\p{L}{3})?$/u;
const REMARK = / (?:as of .*|\(.*\))$/i;
const MONTH_FIRST = /^(?:[A-Z]+ )?([A-Z]{3,10}) ?(\d\d?)(?:ST|ND|RD|TH)? (\d{4}|\d\d)(?: AT)?$/;
const DAY_FIRST =
  /^(?:[A-Z]+ )?(\d\d?|\d{4})(?:ER|ST|ND|RD|TH)? ?(?:DE )?([A-Z]{3,10}) ?(?:DE )?(\d{4}|\d\d)(?: AT?)?$/;
const YEARLESS =
  /^(?:(?:mon|tue|wed|thu|fri|sat|sun|lun|mar|mer|jeu|ven|sam|dim)(?:\w*day|\w*di|anche)?\.?,? )?(?:\d\d?[-/]\d\d?|\p{L}{3,}\.?[- ]?\d\d?(?:st|nd|rd|th)?|\d\d?(?:er)?[- ]?\p{L}{3,}\.?)$/iu;

/** Until its year is known, a date without one is read in a leap year, which has every day. */
export const ANY_YEAR_END = Day.parse('2000-12-31');

function dayFrom(year: string, month: string | number, day: string): Day | null {
  const fullYear = year.length === 2 ? `20${year}` : year;
  if (!/^(?:19[7-9]|20\d)\d$/.test(fullYear)) return null;
  const text = `${fullYear}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}`;
  return z.regexes.date.test(text) ? (text as Day) : null;
}

function namedMonthDay(text: string): Day | null {
  const monthOf = (start: string) =>
    MONTHS.findIndex((names) => names.some((name) => name.startsWith(start))) + 1;
  const [, month, day = '', year = ''] = MONTH_FIRST.exec(text) ?? [];
  if (month) return dayFrom(year, monthOf(month), day);
  const [, first = '', name, last = ''] = DAY_FIRST.exec(text) ?? [];
  if (!name) return null;
  return first.length === 4
    ? dayFrom(first, monthOf(name), last)
    : dayFrom(last, monthOf(name), first);
}

function fullDay(text: string, order: DateOrder): Day | null {
  const [, a, b = '', c = ''] = NUMERIC.exec(text) ?? COMPACT.exec(text) ?? [];
  if (!a) return /\d/.test(text) && /[a-z]/i.test(text) ? namedMonthDay(fold(text)) : null;
  if (a.length === 4 || order === 'ymd') return dayFrom(a, b, c);
  return order === 'mdy' ? dayFrom(c, a, b) : dayFrom(c, b, a);
}

/**
 * The day as it is written. A time and a zone after it never move it. One without a year falls in
 * the twelve months up to `yearEnd`.
 */
export function readDay(cell: string, order: DateOrder, yearEnd: Day | null = null): Day | null {
  if (cell.length > LONGEST_DATE) return null;
  const dated = cell.replace(LEADING_TIME, '');
  const timeAt = dated.search(TIME);
  const untimed = timeAt < 0 ? dated : dated.slice(0, timeAt).replace(/[\s,-]+$/, '');
  const text = untimed.replace(REMARK, '');
  if (!yearEnd || !YEARLESS.test(text)) return fullDay(text, order);
  const dayIn = (year: number) => fullDay(`${text}/${year}`, order === 'dmy' ? order : 'mdy');
  const day = dayIn(yearOf(yearEnd));
  return day && day <= yearEnd ? day : dayIn(yearOf(yearEnd) - 1);
}

export const isDate = (cell: string) =>
  DATE_ORDERS.some((order) => readDay(cell, order, ANY_YEAR_END));

export const isDayOrMonth = (text: string) => [text, `1 ${text}`].some(isDate);

export const hasYear = (cell: string) => DATE_ORDERS.some((order) => readDay(cell, order));

const SPREADSHEET_EPOCH = Day.parse('1899-12-30');

/** A spreadsheet's count of days. It could be any number, so only a date column is read this way. */
export const readSerialDay = (cell: string) =>
  /^[345]\d{4}(?:[.,]\d+)?$/.test(cell) ? addDays(SPREADSHEET_EPOCH, parseInt(cell, 10)) : null;

/** Minutes after midnight, from a time that stands alone or after a date. */
export function readMinute(cell: string): number | null {
  const [, hours, minutes, half] = TIME.exec(cell) ?? [];
  if (!hours || Number(hours) > 23 || Number(minutes) > 59) return null;
  const hour = half ? (Number(hours) % 12) + (half.toUpperCase() === 'P' ? 12 : 0) : Number(hours);
  return hour * 60 + Number(minutes);
}
