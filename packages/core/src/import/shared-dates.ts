import { compact } from 'es-toolkit';
import { anyOf, fold } from '../words';
import { isDate } from './date-cell';
import { isNumber } from './number-cell';
import { cellAt, HEAD_ROWS, type Sheet, type SheetRow } from './sheet';

const DITTO = /^["”〃]?$/;
/** Such a row repeats money or distance that other rows hold, or will. */
const SUM_OR_PART = anyOf(
  '(?:SUB)?TOTA\\w+, SUM, YTD, TO DATE, CUMUL\\w*, ACUMULADO, BALANCE, SOLDE, SPLIT, PENDING',
);
/** One blank date in a long file is a slip, not a way of writing. */
const LEAST_UNDATED_SHARE = 0.1;
const UNDATED_PER_REPEAT = 4;
/** A date that heads its entries has at most the day's name and total beside it. */
const MOST_CELLS_OF_TITLE = 3;

const isUndatedEntry = (row: SheetRow, column: number) =>
  DITTO.test(cellAt(row, column)) &&
  row.cells.some(isNumber) &&
  row.cells.some((cell) => /\p{L}/u.test(cell) && !isNumber(cell)) &&
  !SUM_OR_PART.test(fold(row.cells.join(' ')));

/** Spots a footer, such as a wallet's fees for the year: it has nothing where dated rows do. */
export function footerSpotter({ headers, rows }: Sheet, column: number | undefined) {
  const dated = rows
    .slice(0, HEAD_ROWS)
    .filter(
      (row) => isDate(cellAt(row, column)) && compact(row.cells).length > MOST_CELLS_OF_TITLE,
    );
  const used = [...headers.keys()].filter((at) => dated.some((row) => cellAt(row, at)));
  return (row: SheetRow) => used.length > 0 && !used.some((at) => cellAt(row, at));
}

/** Gives each entry without a date the one above it. */
export function withSharedDates(sheet: Sheet, column: number): Sheet {
  const isFooter = footerSpotter(sheet, column);
  let above = '';
  const rows = sheet.rows.map((row) => {
    const cell = cellAt(row, column);
    if (!DITTO.test(cell)) above = cell;
    if (!isUndatedEntry(row, column) || isFooter(row) || !isDate(above)) return row;
    return { ...row, cells: row.cells.map((own, index) => (index === column ? above : own)) };
  });
  return { ...sheet, rows };
}

/** Whether the file writes each date once, for all the entries of that day. Null if few lack one. */
export function seemsToShareDates(sheet: Sheet, column: number): boolean | null {
  const head = sheet.rows.slice(0, HEAD_ROWS);
  const { rows } = withSharedDates({ ...sheet, rows: head }, column);
  const undatedCount = rows.filter((row, index) => row !== head[index]).length;
  if (undatedCount < LEAST_UNDATED_SHARE * head.length) return null;
  // Where entries of one day repeat its date, a row without one is a detail of the entry above.
  const dates = head.map((row) => cellAt(row, column)).filter(isDate);
  const repeatCount = dates.filter((date, index) => date === dates[index - 1]).length;
  return repeatCount * UNDATED_PER_REPEAT < undatedCount;
}
