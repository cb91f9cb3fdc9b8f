import { fold } from '../words';
import { soundsLikeExpense } from './guess-categories';
import { isTotalOf } from './guess-total';
import { PAY_HEADER, PAYMENTS_HEADER, rankAs, signOfTitle, TIPS_HEADER } from './headings';
import { type Column, holding, weekdaysAmong } from './profile';

const namesMoney = (words: string) =>
  signOfTitle(words) ||
  soundsLikeExpense(words) ||
  rankAs('amount', words.replace('TOTAL', '')) >= 0 ||
  [PAY_HEADER, PAYMENTS_HEADER, TIPS_HEADER].some((names) => names.test(words));

/** Up to tenths, with no sign or currency. */
const TENTHS = /^\d{1,4}(?:[.,]\d)?$/;

export const areLikeDistances = (columns: Column[]) =>
  columns.every(({ filled }) => filled.every((cell) => TENTHS.test(cell)));

/** A week's days or a sheet's only figures, where nothing says if they are money or distances. */
export function bareFiguresAmong(columns: Column[], titles: string): Column[] {
  const [numbers, days] = [holding(columns, 'numbers'), weekdaysAmong(columns)];
  const isOfWeek = (column: Column) => days.includes(column) || isTotalOf(days, column);
  const figures = days.length > 0 ? numbers.filter(isOfWeek) : numbers;
  const names = [...fold(titles).split(' '), ...figures.map(({ header }) => header)];
  const isSigned = figures.some(({ filled }) => filled.some((cell) => /[-+$(]/.test(cell)));
  if (isSigned || names.some(namesMoney)) return [];
  return days.length === 0 && numbers.length === 1 && areLikeDistances(numbers) ? numbers : days;
}
