import { sortBy, sumBy, without, zip } from 'es-toolkit';
import { anyOf } from '../words';
import { soundsLikeExpense, soundsLikeIncome } from './guess-categories';
import { totalsAmong } from './guess-total';
import { ODOMETER_HEADER, QUANTITY_HEADER, rankAs, TAX_HEADER, TIPS_HEADER } from './headings';
import { centsIn, type Column, named, shareOf } from './profile';

const MEASURE = anyOf('TIME, MINUTES?, MINS?, WEIGHT, LBS, KG, UNITS?');
const MONEY =
  anyOf(`AMOUNT$, ^(?:GROSS|NET|AMT)$, MONTANT, IMPORTE, MONTO, CAD, USD, PAY, PAID, PAYOUT,
  EARNED, EARNINGS, WAGES?, BILLED, CHARGED?, FEE, COST, SALES, PAIE, PAYE, COUT, PAGO, PAGADO, COSTO`);
const NOT_THE_ROWS_OWN =
  anyOf(`[YM]TD, CUMUL\\w*, TO DATE, SO FAR, YEAR\\w*, MONTH\\w*, OPENING, CLOSING,
  RATE, TAUX, TARIFA, PER`);

const isMeasure = ({ header }: Column) =>
  [MEASURE, QUANTITY_HEADER, ODOMETER_HEADER].some((names) => names.test(header));

const isBesideAmount = (column: Column) =>
  isMeasure(column) ||
  named('balance', [column]) ||
  [NOT_THE_ROWS_OWN, TAX_HEADER, TIPS_HEADER].some((names) => names.test(column.header));

const looksLikeMoney = ({ filled }: Column) => filled.some((cell) => /[-$]|[.,]\d\d\b/.test(cell));

const mayBeAmount = (column: Column) =>
  column.header &&
  !isBesideAmount(column) &&
  (looksLikeMoney(column) || MONEY.test(column.header) || soundsLikeIncome(column.header));

const dwarfs = (large: Column, small: Column) =>
  shareOf(zip(centsIn(large), centsIn(small)), ([a, b]) => Number(a) > 2 * Number(b)) > 0.75;

/**
 * `Total deliveries` and `Gross weight` only sound like money. Where other figures may be the
 * amount, it gives the columns for the owner to choose from, the likeliest first.
 */
export function doubtAmount(headed: Column, numbers: Column[]): Column[] {
  if (!isMeasure(headed) && (MONEY.test(headed.header) || looksLikeMoney(headed))) return [];
  if (rankAs('amount', headed.header) < 0) return [];
  const totals = totalsAmong(numbers);
  const rivals = sortBy(without(numbers, headed).filter(mayBeAmount), [
    (column) => !totals.includes(column),
    ({ header }) => soundsLikeExpense(header),
    (column) => -sumBy(centsIn(column), (cents) => Math.abs(cents ?? 0)),
  ]);
  const [likeliest] = rivals;
  if (!likeliest) return [];
  const yields = isMeasure(headed)
    ? !MONEY.test(headed.header) || totals.includes(likeliest)
    : dwarfs(likeliest, headed);
  return yields ? [...rivals, headed] : [headed, ...rivals];
}
