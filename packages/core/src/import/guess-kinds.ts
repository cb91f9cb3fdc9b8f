import { compact, omitBy, without } from 'es-toolkit';
import { isPlatform } from '../categorize/wording';
import { anyOf, fold } from '../words';
import { type AmountColumns, isWrittenAsMoney } from './guess-amounts';
import { soundsLikeExpense, soundsLikeIncome, soundsLikePay } from './guess-categories';
import { totalsAmong } from './guess-total';
import { weekOfMoney } from './guess-week';
import {
  ODOMETER_HEADER,
  PAYMENTS_HEADER,
  QUANTITY_HEADER,
  rankAs,
  signOfTitle,
  TAX_HEADER,
  TIPS_HEADER,
} from './headings';
import { type Directions, isDirectionName } from './mapping';
import { centsIn, type Column, holding, isBlank, shareOf } from './profile';
import type { Sheet } from './sheet';

const NO_KIND = anyOf('RATE, PRICE, PER, INCLU\\w+, INCL, YTD, USD, CAD');
const REFUNDED = /^(?:AMOUNT REFUNDED|REFUNDED(?: AMOUNT)?|MONTANT REMBOURSE)$/;
const ON_TOP = anyOf('BONUS(?:ES)?, ^OTHER, ^MISC, ^AUTRES?, ^OTROS?');

const mayNameKind = (column: Column) =>
  ![NO_KIND, QUANTITY_HEADER, ODOMETER_HEADER].some((words) => words.test(column.header)) &&
  (['balance', 'amount'] as const).every((role) => rankAs(role, column.header) < 0) &&
  (isWrittenAsMoney(column) || soundsLikeIncome(column.header));

const isSparse = ({ cells }: Column) => shareOf(cells, isBlank) > 0.1;
const namesDirection = ({ header }: Column) =>
  signOfTitle(header) !== '' || PAYMENTS_HEADER.test(header);
const namesIncome = ({ header }: Column) => soundsLikeIncome(header);
const namesExpense = ({ header }: Column) => soundsLikeExpense(header);
const namesCost = (column: Column) => namesExpense(column) && rankAs('fee', column.header) < 0;

/** A figure that only describes others, such as cash back or a balance, seldom has a row to itself. */
const SELDOM = 1 / 3;

function shareAlone(column: Column, all: Column[]) {
  const ownRows = column.cells.filter((_, row) =>
    all.every((other) => isBlank(other.cells[row] ?? '') !== (other === column)),
  );
  return ownRows.length / column.filled.length;
}

interface MoneyColumns {
  layout: AmountColumns;
  directions: Directions;
}

const SUMMARY = anyOf('(?:SUB)?TOTA(?:LS?|LES|UX), BALANCE, SOLDE, SALDO');

/** Where jobs list a cost beside their pay, the costs are a kind of their own, named and asked about. */
export function withSpendingApart(
  { headers }: Sheet,
  columns: Column[],
  { layout, directions }: MoneyColumns,
): MoneyColumns {
  const { moneyOut, ...others } = layout;
  const name = headers[moneyOut?.index ?? -1] ?? '';
  const received = centsIn(layout.moneyIn);
  const isSummary = (row: number) =>
    columns.some(({ cells }) => SUMMARY.test(fold(cells[row] ?? '')));
  const sharesRow = centsIn(moneyOut).some(
    (spent, row) => spent && received[row] && !isSummary(row),
  );
  return sharesRow && isDirectionName(name)
    ? { layout: others, directions: { [name]: -1, ...directions } }
    : { layout, directions };
}

/** Columns for one kind of money each, such as Tips or Fuel, and the main columns that remain. */
export function guessColumnDirections(
  sheet: Sheet,
  columns: Column[],
  layout: AmountColumns,
  listsSales: boolean,
): MoneyColumns {
  const { headers } = sheet;
  const { amount, moneyOut, moneyIn, balance, fee } = layout;
  const numbers = holding(columns, 'numbers');
  const chosen = compact([amount, moneyOut, moneyIn]);
  const holdsAll = (column: Column) =>
    column === amount ? !isSparse(column) : chosen.includes(column) && namesDirection(column);
  const kinds = without(numbers, ...compact([balance, fee])).filter(
    (column) =>
      isDirectionName(headers[column.index]) &&
      mayNameKind(column) &&
      !holdsAll(column) &&
      centsIn(column).some(Boolean),
  );
  const directionsOf = (some: Column[], guess: (kind: Column) => Directions[string]) =>
    Object.fromEntries(some.map((kind) => [headers[kind.index] ?? '', guess(kind)]));

  const week = weekOfMoney(sheet, columns, layout);
  if (week) {
    const beside = without(kinds, ...week.days, ...week.totals);
    const directions = {
      ...directionsOf(week.days, () => week.direction),
      ...directionsOf(beside, (kind) => (namesExpense(kind) ? -1 : 0)),
    };
    return { layout: {}, directions };
  }

  const main = without(chosen, ...kinds);
  const income = main.find((column) => column !== moneyOut);
  const spending = main.find((column) => column === moneyOut);
  const isTotal = (column: Column) =>
    /\b(?:TOTAL|GROSS|NET)\b/.test(column.header) || totalsAmong(numbers).includes(column);
  if (amount && income) {
    // Processors differ in whether an amount holds its tip.
    const tips = kinds.filter(({ header }) => TIPS_HEADER.test(header) && !isTotal(amount));
    const refunds = numbers.filter(
      (column) => REFUNDED.test(column.header) && centsIn(column).some(Boolean),
    );
    const hasRefundLines = centsIn(amount).some((cents) => Number(cents) < 0);
    const isOwnEntry = (kind: Column) =>
      refunds.includes(kind) && listsSales && !hasRefundLines && !/\bNET\b/.test(amount.header);
    const directions = directionsOf([...tips, ...refunds], (kind) => (isOwnEntry(kind) ? -1 : 0));
    const costs = soundsLikePay(amount.header) && !isTotal(amount) ? kinds.filter(namesCost) : [];
    // A platform lists the tolls that it paid back.
    const spent = directionsOf(costs, ({ header }) => (rankAs('tolls', header) < 0 ? -1 : 0));
    return { layout, directions: { ...spent, ...directions } };
  }

  const mayAddToIncome = (kind: Column) =>
    income && [income, kind].every((column) => namesIncome(column) && !isTotal(column));
  // Where no header names the money, one row to itself is reason enough to ask about a column.
  const leastAlone = main.length > 0 ? SELDOM : 0;
  const isApart = (kind: Column) =>
    shareAlone(kind, [...main, ...kinds]) > leastAlone || (!spending && namesExpense(kind));
  // Two columns that take turns are the two directions, unless both are named for the same one.
  const isMisread = (kind: Column) =>
    !chosen.includes(kind) ||
    (!amount && [namesIncome, namesExpense].some((names) => chosen.every(names)));
  if (!kinds.some((kind) => (isApart(kind) || mayAddToIncome(kind)) && isMisread(kind)))
    return { layout, directions: {} };

  const isAllIncome = listsSales && !kinds.some(namesExpense);
  function directionOf(kind: Column) {
    const { header } = kind;
    if (namesIncome(kind) || signOfTitle(header) === '+') {
      const isOnTop =
        TIPS_HEADER.test(header) || ON_TOP.test(header) || ON_TOP.test(income?.header ?? '');
      return isApart(kind) || (isOnTop && (!income || mayAddToIncome(kind))) ? 1 : 0;
    }
    if (spending) return isApart(kind) && (namesExpense(kind) || signOfTitle(header)) ? -1 : 0;
    const counts =
      isApart(kind) || chosen.includes(kind) || (isSparse(kind) && !TAX_HEADER.test(header));
    if (!counts) return 0;
    return !income && (isAllIncome || isPlatform(header)) ? 1 : -1;
  }
  // Beside all the spending, the column that takes turns with it stays the money in.
  const named = spending && moneyIn ? without(kinds, moneyIn) : kinds;
  return {
    layout: omitBy(layout, (column) => named.some((kind) => kind === column)),
    directions: directionsOf(named, directionOf),
  };
}
