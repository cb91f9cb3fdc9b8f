import { zip } from 'es-toolkit';
import { anyOf } from '../words';
import { areLikeDistances } from './bare-figures';
import { ODOMETER_HEADER, QUANTITY_HEADER, rankAs } from './headings';
import { centsIn, type Column, shareOf } from './profile';

const MONEY =
  anyOf(`PAY, PAID, PAYOUT, EARNED, EARNINGS, WAGES?, BILLED, CHARGED, COST, SALES, PAIE,
  PAYE, SALAIRE, COUT, PAGO, PAGADO, SUELDO, COSTO`);
const NOT_THE_ROWS_OWN = anyOf(
  '[YM]TD, CUMUL\\w*, RUNNING, TO DATE, SO FAR, GRAND, YEAR\\w*, MONTH\\w*, OPENING, CLOSING, RATE, PER',
);

const isCalledTotal = ({ header }: Column) =>
  rankAs('amount', header) === rankAs('amount', 'TOTAL');
const isInUnits = ({ header }: Column) =>
  QUANTITY_HEADER.test(header) || ODOMETER_HEADER.test(header);

const dwarfs = (large: Column, small: Column) =>
  shareOf(zip(centsIn(large), centsIn(small)), ([a, b]) => Number(a) > 2 * Number(b)) > 0.75;

/**
 * The columns such as `Total hours` or `Total deliveries`, which only sound like money, and the
 * money beside them. A total of money has cents, or else is not far less than the row's other sums.
 */
export function countsAmong(numbers: Column[]) {
  const sums = numbers.filter(
    (column) =>
      (MONEY.test(column.header) || isCalledTotal(column)) &&
      !isInUnits(column) &&
      !NOT_THE_ROWS_OWN.test(column.header),
  );
  const counts = numbers
    .filter(isCalledTotal)
    .filter(({ header, filled }) => !MONEY.test(header) && !filled.join().includes('$'))
    .filter(
      (column) =>
        isInUnits(column) ||
        (areLikeDistances([column]) && sums.some((sum) => dwarfs(sum, column))),
    );
  return { counts, money: counts[0] && sums.findLast((sum) => !counts.includes(sum)) };
}
