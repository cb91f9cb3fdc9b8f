import { countBy, maxBy, range, zip } from 'es-toolkit';
import type { Day } from '../day';
import { derivedId } from '../id';
import { isDate } from './date-cell';
import { foldHeader, isHeading } from './headings';
import { isNumber } from './number-cell';
import { weekdaysOf, WORKING_DAYS } from './weekday';

export interface SheetRow {
  /** Where it begins in a CSV file, or its place among an OFX file's transactions. */
  line: number;
  cells: string[];
  /** When a purchase was made, where an OFX file gives that beside the day it was posted. */
  madeOn?: Day;
}

/** A file as a table of text, before anything is known of its columns. */
export interface Sheet {
  /** One for each column, empty where the file names none. */
  headers: string[];
  rows: SheetRow[];
  /** The rows before any column was added to them. */
  writtenRows?: SheetRow[];
  /** The sheet as written, where it has tables side by side. */
  unstacked?: Sheet;
  /** Titles and summaries above the table. */
  preamble: SheetRow[];
  /** Present when the format itself fixes the signs and the kind of account. */
  declared?: { accountKind: 'bank' | 'card' };
}

/** The table is looked for among this many rows. */
export const HEAD_ROWS = 100;
export const MAX_COLUMNS = 200;

export const cellAt = ({ cells }: SheetRow, column: number | undefined) =>
  (column === undefined ? undefined : cells[column]) ?? '';

export const foldedHeaderAt = ({ headers }: Sheet, column = -1) =>
  foldHeader(headers[column] ?? '');

export const titlesOf = ({ preamble }: Sheet) => preamble.flatMap(({ cells }) => cells).join(' ');

export function looksLikeEntry(cells: string[]) {
  const first = cells.slice(0, MAX_COLUMNS);
  return first.some(isDate) && first.some((cell) => isNumber(cell) && !isDate(cell));
}

const isAllWords = ({ cells }: Pick<SheetRow, 'cells'>) =>
  cells.filter(Boolean).length > 1 && !cells.some((cell) => isDate(cell) || isNumber(cell));

export const namesColumns = (row: Pick<SheetRow, 'cells'>) =>
  isAllWords(row) && row.cells.filter(isHeading).length > 1;

/** A summary may have headings too. The table's are those with the most entries under them. */
function headerIndexOf(head: SheetRow[]): number {
  const isEntry = head.map(({ cells }) => looksLikeEntry(cells));
  const named = head.flatMap((row, index) => (namesColumns(row) ? [index] : []));
  const tables = named.map((index, at) => ({
    text: head[index]?.cells.join(),
    index,
    entries: isEntry.slice(index, named[at + 1]).filter(Boolean).length,
  }));
  const best = maxBy(tables, ({ entries }) => entries);
  const firstEntry = isEntry.indexOf(true);
  // Pages of one report repeat its header.
  const first = tables.find(({ text }) => text === best?.text);
  if (first && best && isEntry.slice(0, first.index).filter(Boolean).length <= best.entries) {
    return first.index;
  }
  const above = head[firstEntry - 1];
  return above && isAllWords(above) ? firstEntry - 1 : -1;
}

/** Some files leave off a row's empty last cells. A longer row with a gap shows the full width. */
function widthOf(head: SheetRow[]) {
  const widths = Object.entries(countBy(head, ({ cells }) => cells.length));
  const usual = Number(maxBy(widths, ([, count]) => count)?.[0] ?? 0);
  const gapped = head.filter(({ cells }) => cells[usual - 1] === '');
  return Math.max(usual, ...gapped.map(({ cells }) => cells.length));
}

/** A printed form stacks its headings, as `Odometer` over `Start` and `Stop`. */
function headingsOf(header: SheetRow | undefined, above: SheetRow | undefined) {
  if (!header) return [];
  const isStacked =
    above?.line === header.line - 1 && namesColumns(above) && above.cells[0] && !header.cells[0];
  if (!isStacked) return header.cells;
  return zip(above.cells, header.cells).map((words) => words.join(' ').trim());
}

/** Finds the table among a file's rows. */
export function sheetOf(allRows: SheetRow[]): Sheet {
  const headerIndex = headerIndexOf(allRows.slice(0, HEAD_ROWS));
  const named = headingsOf(allRows[headerIndex], allRows[headerIndex - 1]);
  const rows = allRows.slice(headerIndex + 1);
  const width = Math.max(named.length, widthOf(rows.slice(0, HEAD_ROWS)));
  return {
    headers: range(width).map((column) => named[column] ?? ''),
    rows,
    preamble: allRows.slice(0, Math.max(headerIndex, 0)),
  };
}

const FINGERPRINTED_ROWS = 5;

/** The rows at both ends are enough to tell one file from another. */
export function fingerprintOf(sheet: Sheet) {
  const rows = sheet.writtenRows ?? sheet.rows;
  const ends = [...rows.slice(0, FINGERPRINTED_ROWS), ...rows.slice(-FINGERPRINTED_ROWS)];
  return derivedId(...ends.map(({ cells }) => cells.join()));
}

/** The day that each column is for, if they make up a week. Alone, `Mar` or `Sun` may be anything. */
export function weekOf({ headers }: Sheet) {
  const weekdays = weekdaysOf(headers.map(foldHeader));
  return weekdays.filter(Boolean).length < WORKING_DAYS ? [] : weekdays;
}
