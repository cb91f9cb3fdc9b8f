import { maxBy, without, zip } from 'es-toolkit';
import { anyOf } from '../words';
import { totalsAmong } from './guess-total';
import {
  LOOSE_AMOUNT_HEADER,
  PAYMENTS_HEADER,
  QUANTITY_HEADER,
  rankAs,
  TAX_HEADER,
} from './headings';
import { centsIn, type Column, holding, named, shareOf } from './profile';

/** Either one signed column, or one for each direction. */
export type AmountColumns = Partial<
  Record<'amount' | 'moneyOut' | 'moneyIn' | 'balance' | 'fee', Column>
>;

/** Each sampled row's amount, signed as the columns have it. */
export function writtenAmounts({ amount, moneyOut, moneyIn }: AmountColumns) {
  if (amount) return centsIn(amount).map((value) => value ?? 0);
  const [spent, received] = [centsIn(moneyOut), centsIn(moneyIn)];
  return (moneyOut ? spent : received).map(
    (_, row) => Math.abs(received[row] ?? 0) - Math.abs(spent[row] ?? 0),
  );
}

/** The share of rows whose amount is the step in a running balance, read down or up the file. */
export function balanceFit(amounts: number[], balances: (number | null)[], isSigned = true) {
  const steps = balances.flatMap((balance, row) => {
    const before = balances[row - 1];
    return balance === null || before == null ? [] : [{ row, step: balance - before }];
  });
  const fits = (amount = 0, step: number) =>
    step !== 0 && (amount === step || (!isSigned && amount === -step));
  return Math.max(
    shareOf(steps, ({ row, step }) => fits(amounts[row], step)),
    shareOf(steps, ({ row, step }) => fits(amounts[row - 1], -step)),
  );
}

export const GOOD_FIT = 0.7;

export const GROSS = anyOf('GROSS');

/** Whether nearly every row has an amount in one of the two columns, and none has it in both. */
function takeTurns(left: Column, right: Column) {
  const rows = zip(centsIn(left), centsIn(right));
  return shareOf(rows, ([a, b]) => !a !== !b) > 0.75 && rows.every(([a, b]) => !a || !b);
}

export const isWrittenAsMoney = ({ filled }: Column) => filled.some((cell) => /[-$(.,]/.test(cell));

export const hasPlus = (column?: Column) => !!column?.filled.some((cell) => cell.startsWith('+'));

/** Beside money out, money in is what arrived after the fee. */
const netTotalsAmong = (columns: Column[]) =>
  totalsAmong(columns).filter(({ header }) => !(GROSS.test(header) && named('fee', columns)));

/** The other direction may be called anything. "Payments" is whichever way `side` is not. */
const oppositeOf = (side: Column | undefined, columns: Column[]) =>
  side &&
  without([...netTotalsAmong(columns), ...columns], side).find(
    (column) =>
      PAYMENTS_HEADER.test(column.header) ||
      (centsIn(side).some(Boolean) && isWrittenAsMoney(column) && takeTurns(side, column)),
  );

const TOTAL = /^(?:GRAND |MONTANT )?(?:TOTAL|TTC)(?: PAID| AMOUNT| COST)?$/;

/** Beside a column of tax, an amount may be the price before it. */
const totalWithTax = (columns: Column[]) =>
  columns.some(({ header }) => TAX_HEADER.test(header))
    ? columns.find(({ header }) => TOTAL.test(header))
    : undefined;

/** A fee is no part of the amount, and an amount times a rate is in points or another currency. */
const NO_PART = anyOf('FEES?, FRAIS, COMM?ISS?ION, CHARGES?, ROUND ?UP, RATE, TAUX, TASA');
/** Such a fee is part of a price, and not what a bank or a processor took. */
export const SELLERS_FEE = anyOf('LATE, DELIVERY, SHIPPING, CLEANING, TRAVEL, LIVRAISON, RETARD');

/** `Paid` or `Cost` may name one direction of two, or a figure beside the price. */
const isInDoubt = (amount: Column, columns: Column[]) =>
  LOOSE_AMOUNT_HEADER.test(amount.header) &&
  columns.some((other) => other.header === 'PRICE' || takeTurns(amount, other));

/** A column called Amount yields only to its total. Arithmetic chooses among vaguer headers. */
function amountAmong(columns: Column[]) {
  const inUse = columns.filter((column) => shareOf(centsIn(column), Boolean) > 0.5);
  const headed = named('amount', inUse) ?? named('amount', columns);
  if (headed && rankAs('amount', headed.header) === 0) return headed;
  const parts = columns.filter(
    ({ header }) => !headed || !NO_PART.test(header) || SELLERS_FEE.test(header),
  );
  const totals = totalsAmong(parts).filter((total) => total.header && inUse.includes(total));
  const calledTotal = totals.filter(({ header }) => /^(?:GRAND )?TOTAL/.test(header));
  if (headed && rankAs('amount', headed.header) < rankAs('amount', 'TOTAL'))
    return named('amount', calledTotal) ?? headed;
  return named('amount', totals) ?? (headed && !isInDoubt(headed, columns) ? headed : totals[0]);
}

/** In a till's report, sales are one of the figures that make up its amount. */
function moneyInAmong(columns: Column[]) {
  const column = named('moneyIn', columns);
  const isReport =
    named('amount', columns) && !columns.some(({ header }) => /EXPENSE|DEPENSE|GASTO/.test(header));
  return column && isReport && rankAs('moneyIn', column.header) > 0 ? undefined : column;
}

/** Figures such as `90 cash` are still the income, so their rows are listed and not half read. */
function unreadableIncome(columns: Column[]) {
  if (named('amount', holding(columns, 'numbers'))) return undefined;
  const startsWithFigures = ({ filled }: Column) => filled.every((cell) => /^\$?\d/.test(cell));
  return named('moneyIn', holding(columns, 'text').filter(startsWithFigures));
}

function byHeaders(columns: Column[], currency: string): AmountColumns | null {
  const numeric = holding(columns, 'numbers', 'nothing');
  const balance = named('balance', holding(columns, 'numbers'));
  const [out, into] = [named('moneyOut', numeric), moneyInAmong(numeric)];
  const moneyOut = out ?? oppositeOf(into, numeric);
  const moneyIn = into ?? (out && unreadableIncome(columns)) ?? oppositeOf(out, numeric);
  const isPairFilled = [moneyOut, moneyIn].some((column) => column?.holds === 'numbers');
  const filled = holding(columns, 'numbers');
  if (moneyOut && moneyIn && isPairFilled) {
    // In a bookkeeper's ledger a debit is money in, which a signed column beside the pair shows.
    const amount = named('amount', without(filled, moneyOut, moneyIn));
    const rows = zip(writtenAmounts({ moneyOut, moneyIn }), centsIn(amount));
    const isLedger = amount && rows.every(([paired, signed]) => paired + (signed ?? 0) === 0);
    return isLedger && rows.some(([, signed]) => Number(signed) < 0)
      ? { amount, balance }
      : { moneyOut, moneyIn, balance };
  }

  const atHome = filled.filter(({ header }) => header.includes(currency));
  const amount = named('amount', atHome) ?? totalWithTax(filled) ?? amountAmong(filled);
  if (!amount) return isPairFilled ? { moneyOut, moneyIn, balance } : null;
  return { amount, balance };
}

const isReference = ({ filled }: Column) =>
  shareOf(filled, (cell) => /^(?:0\d+|\d{8,})$/.test(cell)) > 0.5;
const MAX_MONEY_COLUMNS = 8;

function byContent(columns: Column[]): AmountColumns {
  const numeric = holding(columns, 'numbers').filter(
    (column) =>
      !isReference(column) && !QUANTITY_HEADER.test(column.header) && !named('balance', [column]),
  );
  const all = numeric
    .slice(0, MAX_MONEY_COLUMNS)
    .map((column) => ({ column, values: centsIn(column) }));
  const pairs: AmountColumns[] = all.flatMap((left, at) =>
    all
      .slice(at + 1)
      .filter((right) => takeTurns(left.column, right.column))
      .map((right) => ({ moneyOut: left.column, moneyIn: right.column })),
  );
  const singles = [...numeric.filter(isWrittenAsMoney), ...numeric].map((amount) => ({ amount }));
  const layouts: AmountColumns[] = [...pairs, ...singles.slice(0, MAX_MONEY_COLUMNS)];

  const balanced = layouts.flatMap((layout) => {
    const amounts = writtenAmounts(layout);
    return all
      .filter(({ column }) => !Object.values(layout).includes(column))
      .map(({ column, values }) => ({
        layout: { ...layout, balance: column },
        fit: balanceFit(amounts, values, false),
      }));
  });
  const best = maxBy(balanced, ({ fit }) => fit);
  return best && best.fit >= GOOD_FIT ? best.layout : (layouts[0] ?? {});
}

/** With no headers and no withdrawals, only an empty column before the deposits shows what they are. */
function withEmptyDebits(layout: AmountColumns, columns: Column[]): AmountColumns {
  const { amount, balance } = layout;
  if (!amount || amount.header || amount.filled.some((cell) => /[-(a-z]/i.test(cell)))
    return layout;
  const emptyAt = (offset: number) =>
    holding(columns, 'nothing').find(({ index }) => index === amount.index + offset);
  const moneyOut = emptyAt(-1);
  return moneyOut && !emptyAt(1) && !balance ? { moneyOut, moneyIn: amount } : layout;
}

export const guessAmounts = (columns: Column[], currency: string) =>
  byHeaders(columns, currency) ?? withEmptyDebits(byContent(columns), columns);
