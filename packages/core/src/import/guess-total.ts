import { range, sum } from 'es-toolkit';
import { anyOf } from '../words';
import { readFigure } from './number-cell';
import { type Column, isBlank, named, shareOf } from './profile';

const MAX_FIGURE_COLUMNS = 16;
const CHECKED_ROWS = 30;
const NEARLY_ALL = 0.9;
/** A price for a gallon is rounded, so its product is a little off. */
const PRODUCT_TOLERANCE = 0.005;
const STANDING = anyOf('DUE, OWING, OWED, OUTSTANDING, REMAINING, DU, OPENING, PREVIOUS, CLOSING');

type Figures = number[];

/** Every stretch of two or more neighbours. */
const runsOf = (columns: Figures[]) =>
  columns.flatMap((_, start) =>
    range(start + 2, columns.length + 1).map((end) => columns.slice(start, end)),
  );

function isMadeOf(total: Figures, parts: Figures[]) {
  // A row with an unreadable cell proves nothing either way.
  const rows = total
    .map((value, row) => ({ value, figures: parts.map((part) => part[row] ?? 0) }))
    .filter(({ value, figures }) => value && !figures.includes(NaN));
  const sums = shareOf(rows, ({ value, figures }) => Math.abs(sum(figures) - value) < 0.015);
  const products = shareOf(
    parts.length === 2 ? rows : [],
    ({ value, figures: [a = 0, b = 0] }) => Math.abs((a * b) / value - 1) < PRODUCT_TOLERANCE,
  );
  return Math.max(sums, products) >= NEARLY_ALL;
}

/** The columns that others add up or multiply to, such as pay from fare and tip. Last one first. */
export function totalsAmong(numbers: Column[]): Column[] {
  const all = numbers
    .filter((column) => !named('balance', [column]) && !STANDING.test(column.header))
    .slice(-MAX_FIGURE_COLUMNS)
    .map((column) => ({
      column,
      figures: column.cells
        .slice(0, CHECKED_ROWS)
        .map((cell) => (isBlank(cell) ? 0 : (readFigure(cell, column.mark) ?? NaN))),
    }))
    .filter(({ figures }) => figures.some(Boolean));
  return all
    .filter((total) => {
      const others = all.filter((other) => other !== total).map(({ figures }) => figures);
      return runsOf(others).some((parts) => isMadeOf(total.figures, parts));
    })
    .map(({ column }) => column)
    .reverse();
}

export const isTotalOf = (parts: Column[], total: Column) =>
  totalsAmong([...parts, total]).includes(total);
