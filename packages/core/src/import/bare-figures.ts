import { sumBy } from 'es-toolkit';
import { anyOf, fold } from '../words';
import { soundsLikeExpense } from './guess-categories';
import { isTotalOf } from './guess-total';
import { PAY_HEADER, PAYMENTS_HEADER, rankAs, signOfTitle, TIPS_HEADER } from './headings';
import { centsIn, type Column, holding, weekdaysAmong } from './profile';
import { type Sheet, titlesOf } from './sheet';

const PRICE = anyOf('PRICE, PRIX, PRECIO, DOLLARS, DOLARES, CASH, BILLED, INVOICED, CHARGED, OWED');

const namesMoney = (words: string) =>
  signOfTitle(words) ||
  soundsLikeExpense(words) ||
  rankAs('amount', words.replace('TOTAL', '')) >= 0 ||
  [PRICE, PAY_HEADER, PAYMENTS_HEADER, TIPS_HEADER].some((names) => names.test(words));

/** Up to tenths, with no sign or currency. */
const TENTHS = /^\d{1,4}(?:[.,]\d)?$/;

export const areLikeDistances = (columns: Column[]) =>
  columns.every(({ filled }) => filled.every((cell) => TENTHS.test(cell)));

const MOST_DOLLARS_A_MILE = 5;

const sumOf = (column: Column) => sumBy(centsIn(column), Number);

/** A timesheet's days hold hours, which earn far more than miles do. */
const arePaidLikeHours = (days: Column[], numbers: Column[]) =>
  days.length > 0 &&
  numbers.some(
    (pay) => namesMoney(pay.header) && sumOf(pay) > MOST_DOLLARS_A_MILE * sumBy(days, sumOf),
  );

/** A week's days or a sheet's only figures, where nothing says if they are money or distances. */
export function bareFiguresAmong(columns: Column[], sheet: Sheet): Column[] {
  const [numbers, days] = [holding(columns, 'numbers'), weekdaysAmong(columns)];
  const isOfWeek = (column: Column) => days.includes(column) || isTotalOf(days, column);
  const figures = days.length > 0 ? numbers.filter(isOfWeek) : numbers;
  const names = [...fold(titlesOf(sheet)).split(' '), ...figures.map(({ header }) => header)];
  const isSigned = figures.some(
    ({ index, filled }) =>
      sheet.headers[index]?.includes('$') || filled.some((cell) => /[-+$(]/.test(cell)),
  );
  if (isSigned || names.some(namesMoney) || arePaidLikeHours(days, numbers)) return [];
  return days.length === 0 && numbers.length === 1 && areLikeDistances(numbers) ? numbers : days;
}
