import { memoize, sumBy } from 'es-toolkit';
import { directionOfType, isPaymentType, isVagueType, leaningOf } from './direction';
import type { Mapping } from './mapping';
import { type DecimalMark, readAmount } from './number-cell';
import { isBlank } from './profile';
import { cellAt, foldedHeaderAt, type Sheet, type SheetRow } from './sheet';

const SAMPLED_ROWS = 500;

/** A row's amount in cents, money in positive, or which part of it can't be read. */
type AmountReader = (row: SheetRow) => number | 'amount' | 'sign';

/**
 * Reads a column that runs one way, as positive. Some banks write its figures with a minus and some
 * without; either way, the odd one out is a reversal.
 */
export function oneWayReader({ rows }: Sheet, column: number | undefined, mapping: Mapping) {
  const written = (row: SheetRow) => {
    const cell = cellAt(row, column);
    return isBlank(cell) ? 0 : (readAmount(cell, mapping.decimalMark)?.cents ?? NaN);
  };
  const leaning = sumBy(rows.slice(0, SAMPLED_ROWS), (row) => Math.sign(written(row)) || 0);
  return (row: SheetRow) => (leaning < 0 ? -1 : 1) * written(row);
}

/** Which way the balance moved at each row, whether the file runs oldest or newest first. */
function balanceDirections({ rows }: Sheet, { columns, decimalMark }: Mapping) {
  const at = (index: number, column: number | undefined) => {
    const row = rows[index];
    return (row && readAmount(cellAt(row, column), decimalMark)?.cents) ?? NaN;
  };
  const directionFrom = (index: number, earlier: number) => {
    const step = at(index, columns.balance) - at(index + earlier, columns.balance);
    return Math.abs(step) === at(index, columns.amount) ? Math.sign(step) : 0;
  };
  const fit = (earlier: number) =>
    rows.slice(0, SAMPLED_ROWS).filter((_, index) => directionFrom(index, earlier)).length;
  const earlier = fit(-1) >= fit(1) ? -1 : 1;
  const indexes = new Map(rows.map(({ line }, index) => [line, index]));
  return (row: SheetRow) => directionFrom(indexes.get(row.line) ?? 0, earlier);
}

/** What signs an unsigned amount, if anything does. It gives 0 for a row that it can't tell. */
function directionReader(sheet: Sheet, mapping: Mapping) {
  const { columns, isCard, signsFollowBalance } = mapping;
  const hasTypes = columns.direction !== undefined;
  const byBalance =
    signsFollowBalance && columns.balance !== undefined && balanceDirections(sheet, mapping);
  if (!hasTypes && !byBalance) return null;
  const paymentDirection = isCard ? 1 : -1;
  const typeOf = (row: SheetRow) => cellAt(row, columns.direction);
  const named = new Map(Object.entries(mapping.categoryDirections));
  // Only beside a plus is a dash more than a blank.
  if (sheet.rows.some((row) => typeOf(row) === '+')) named.set('-', -1);
  const ofType = memoize(
    (cell: string) =>
      named.get(cell) ?? directionOfType(cell) ?? (isPaymentType(cell) ? paymentDirection : 0),
  );
  // A card that only its balance signs is read with its signs reversed.
  const wordingWay = isCard && !hasTypes ? -1 : 1;
  return (row: SheetRow) =>
    (byBalance && isVagueType(typeOf(row)) && byBalance(row)) ||
    ofType(typeOf(row)) ||
    wordingWay * Math.sign(leaningOf(cellAt(row, columns.description)));
}

const isInCents = (sheet: Sheet, column: number, mark: DecimalMark) =>
  /^(?!.*DOLLAR).*\bCENTS\b/.test(foldedHeaderAt(sheet, column)) &&
  sheet.rows.every((row) => (readAmount(cellAt(row, column), mark)?.cents ?? 0) % 100 === 0);

export function amountReader(sheet: Sheet, mapping: Mapping): AmountReader {
  const { columns, decimalMark } = mapping;
  const way = mapping.isSignReversed ? -1 : 1;
  if (columns.amount === undefined) {
    const spent = oneWayReader(sheet, columns.moneyOut, mapping);
    const received = oneWayReader(sheet, columns.moneyIn, mapping);
    return (row) => {
      const amount = received(row) - spent(row);
      const isMissing = isBlank(cellAt(row, columns.moneyOut) + cellAt(row, columns.moneyIn));
      return isMissing || Number.isNaN(amount) ? 'amount' : way * amount;
    };
  }

  const directionOf = directionReader(sheet, mapping);
  const scale = isInCents(sheet, columns.amount, decimalMark) ? 100 : 1;
  return (row) => {
    const written = readAmount(cellAt(row, columns.amount), decimalMark);
    if (!written) return 'amount';
    const cents = written.cents / scale;
    if (written.direction) return written.direction * Math.abs(cents);
    if (!directionOf || cents === 0) return way * cents;
    return way * directionOf(row) * Math.abs(cents) || 'sign';
  };
}
