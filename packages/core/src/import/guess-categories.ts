import { uniq } from 'es-toolkit';
import { anyOf, fold } from '../words';
import { directionOfType, leaningOf } from './direction';
import { rankAs, TIPS_HEADER } from './headings';
import { type Directions, isDirectionName } from './mapping';
import { type Column, shareOf } from './profile';
import { cellAt, type Sheet } from './sheet';

const MAX_CATEGORIES = 50;
const INCOME = anyOf(
  'INCOME(?! TAX), (?<!INTERNAL |OF )(?:REVENUE?S?|EARNINGS|INGRESOS?)$, ^(?:SALES|VENT[AE]S?|COBROS?)$',
);
const SALE = /^SALE$/;
const PAY = /^(?:PAY|EARNED|PAIE)$/;
const BOUGHT = /^(?:PURCHASE|EXPENSE|ACHAT|COMPRA)S?$/;
const OFTEN_INCOME = anyOf('SALES$, REFUNDS?$, BONUS(?:ES)?, ^CONSULTING$, ^FREELANCE$');

export const soundsLikeIncome = (name: string) =>
  [INCOME, TIPS_HEADER, OFTEN_INCOME].some((words) => words.test(fold(name)));
export const soundsLikePay = (header: string) => soundsLikeIncome(header) || PAY.test(header);
export const soundsLikeExpense = (name: string) => !soundsLikeIncome(name) && leaningOf(name) < 0;
const isOneWord = (name: string) => !name.includes(' ');
const namesAllSpending = (name: string) => isOneWord(name) && rankAs('moneyOut', fold(name)) >= 0;

/** For a column that lists income among the kinds of expense. Null for any other. */
export function guessCategoryDirections({ rows }: Sheet, column: Column, listsSales: boolean) {
  const lists = (words: RegExp) => column.filled.some((cell) => words.test(fold(cell)));
  // On a card's statement a sale is a purchase, so it is the owner's only beside one.
  const listsOwnSales = lists(SALE) && lists(BOUGHT);
  if (!lists(INCOME) && !listsOwnSales) return null;
  const isOwnSale = (name: string) => listsOwnSales && SALE.test(fold(name));
  const names = uniq(rows.map((row) => cellAt(row, column.index)))
    .slice(0, MAX_CATEGORIES)
    .filter(isDirectionName);
  const areTypes = names.some(namesAllSpending) || shareOf(names, directionOfType) > 0.7;
  const isMistyped = (name: string) =>
    (INCOME.test(fold(name)) || isOwnSale(name)) && directionOfType(name) !== 1;
  if (areTypes && !names.some(isMistyped)) return { column, directions: {} };
  const isAllIncome = listsSales && !areTypes && !lists(BOUGHT) && !names.some(soundsLikeExpense);
  const isIncome = (name: string) =>
    isAllIncome ||
    soundsLikeIncome(name) ||
    isOwnSale(name) ||
    (isOneWord(name) && directionOfType(name) === 1);
  const directions: Directions = Object.fromEntries(
    names.map((name) => [name, isIncome(name) ? 1 : -1]),
  );
  return { column, directions };
}
