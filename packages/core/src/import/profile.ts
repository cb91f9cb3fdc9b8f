import { range, sortBy, sumBy, uniq } from 'es-toolkit';
import { isDate, readMinute } from './date-cell';
import { foldHeader, rankAs } from './headings';
import type { Role } from './mapping';
import { type DecimalMark, isNumber, readAmount } from './number-cell';
import { cellAt, looksLikeEntry, type Sheet, type SheetRow } from './sheet';
import { weekdaysOf, WORKING_DAYS } from './weekday';

/** A column as a sample of rows shows it. */
export interface Column {
  index: number;
  /** Folded. */
  header: string;
  /** One for each sampled row. */
  cells: string[];
  filled: string[];
  holds: 'dates' | 'times' | 'numbers' | 'text' | 'nothing';
  /** The file's, or a point until that is known. */
  mark: DecimalMark;
}

const RUNS = 8;
const ROWS_PER_RUN = 30;
/** Fewer dated rows than this are remarks, in a file that dates its entries some other way. */
const LEAST_ENTRY_SHARE = 0.2;
const LONGEST_SAMPLED_CELL = 200;

/** Runs of neighbours, which a running balance needs, from the first row to the last. */
function sampleOf(rows: SheetRow[]): SheetRow[] {
  if (rows.length <= RUNS * ROWS_PER_RUN) return rows;
  return range(RUNS).flatMap((run) => {
    const start = Math.floor((run * (rows.length - ROWS_PER_RUN)) / (RUNS - 1));
    return rows.slice(start, start + ROWS_PER_RUN);
  });
}

export const isBlank = (cell: string) => /^(?:[-–—$\s]*|N\/?A|NULL|NO DESCRIPTION)$/i.test(cell);

export const shareOf = <Item>(items: readonly Item[], test: (item: Item) => unknown) =>
  items.length === 0 ? 0 : items.filter(test).length / items.length;

function contentOf(filled: string[]): Column['holds'] {
  if (filled.length === 0) return 'nothing';
  if (shareOf(filled, isDate) >= 0.5) return 'dates';
  if (shareOf(filled, isNumber) >= 0.5) return 'numbers';
  const isTime = (cell: string) => /^\d\d?\D/.test(cell) && readMinute(cell.slice(0, 11)) !== null;
  return shareOf(filled, isTime) >= 0.5 ? 'times' : 'text';
}

function columnsOf(headers: string[], sample: SheetRow[]): Column[] {
  return headers.map((header, index) => {
    const cells = sample.map((row) => cellAt(row, index).slice(0, LONGEST_SAMPLED_CELL));
    const filled = cells.filter((cell) => !isBlank(cell));
    const folded = foldHeader(header.slice(0, LONGEST_SAMPLED_CELL));
    return { index, header: folded, cells, filled, holds: contentOf(filled), mark: '.' };
  });
}

export const holding = (columns: Column[], ...contents: Column['holds'][]) =>
  columns.filter(({ holds }) => contents.includes(holds));

export const centsIn = (column?: Column) =>
  column?.cells.map((cell) => readAmount(cell, column.mark)?.cents ?? null) ?? [];

/** Describes each column, going by the entries alone: totals and summaries would mislead. */
export function profileOf({ headers, rows }: Sheet): Column[] {
  const sample = sampleOf(rows);
  const likely = sample.filter(({ cells }) => looksLikeEntry(cells));
  const rough = columnsOf(headers, likely);
  const hasDateAmong = (content: Column['holds'], row: SheetRow) =>
    holding(rough, content).some(({ index }) => isDate(cellAt(row, index)));
  const entries = sample.filter(
    (row) => hasDateAmong('dates', row) && !hasDateAmong('numbers', row),
  );
  return columnsOf(headers, entries.length < LEAST_ENTRY_SHARE * sample.length ? sample : entries);
}

/** The column whose header best names a role. One with something in it beats an empty one. */
export const named = (role: Role, columns: Column[]): Column | undefined =>
  sortBy(
    columns.filter(({ header }) => rankAs(role, header) >= 0),
    [({ holds }) => holds === 'nothing', ({ header }) => rankAs(role, header)],
  )[0];

/** The columns for the days of a sheet that has a row for each week. */
export function weekdaysAmong(columns: Column[]) {
  const weekdays = weekdaysOf(columns.map(({ header }) => header));
  const headed = columns.filter((_, at) => weekdays[at]);
  const days = holding(headed, 'numbers', 'nothing');
  return days.length < WORKING_DAYS ? [] : days;
}

const letterCount = (cell: string) => cell.replace(/\P{L}/gu, '').length;

/** Without headers to go by, the wording is in the one or two columns with the most to say. */
export function wordiestOf(text: Column[]): Column[] {
  const [first, second] = sortBy(text, [({ filled }) => -sumBy(uniq(filled), letterCount)]);
  const adds =
    second &&
    new Set(second.filled).size > 1 &&
    shareOf(second.filled, (cell) => /\p{L} +\p{L}/u.test(cell)) > 0.5;
  return text.filter((column) => column === first || (adds && column === second));
}
