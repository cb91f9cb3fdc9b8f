import { anyOf, fold } from '../words';
import { isDate } from './date-cell';
import { isNumber } from './number-cell';
import { cellAt, HEAD_ROWS, type Sheet, type SheetRow } from './sheet';

const DITTO = /^["”〃]?$/;
/** Such a row repeats money or distance that other rows hold. */
const SUM_OR_PART = anyOf('(?:SUB)?TOTA\\w+, SUM, BALANCE, SOLDE, SPLIT');
/** One blank date in a long file is a slip, not a way of writing. */
const LEAST_UNDATED_SHARE = 0.1;

const isUndatedEntry = (row: SheetRow, column: number) =>
  DITTO.test(cellAt(row, column)) &&
  row.cells.some(isNumber) &&
  row.cells.some((cell) => /\p{L}/u.test(cell) && !isNumber(cell)) &&
  !SUM_OR_PART.test(fold(row.cells.join(' ')));

/** Gives each entry without a date the one above it. */
export function withSharedDates(sheet: Sheet, column: number): Sheet {
  let above = '';
  const rows = sheet.rows.map((row) => {
    const cell = cellAt(row, column);
    if (!DITTO.test(cell)) above = cell;
    if (!isUndatedEntry(row, column) || !isDate(above)) return row;
    return { ...row, cells: row.cells.map((own, index) => (index === column ? above : own)) };
  });
  return { ...sheet, rows };
}

/** Whether the file writes each date once, for all the entries of that day. */
export function seemsToShareDates(sheet: Sheet, column: number) {
  const head = sheet.rows.slice(0, HEAD_ROWS);
  const { rows } = withSharedDates({ ...sheet, rows: head }, column);
  return (
    rows.filter((row, index) => row !== head[index]).length >= LEAST_UNDATED_SHARE * head.length
  );
}
