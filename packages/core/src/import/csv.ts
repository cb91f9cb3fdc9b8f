import { maxBy } from 'es-toolkit';
import Papa from 'papaparse';
import { alignedRows, isSpacedEntry } from './aligned-text';
import { checkRowCount, MAX_FILE_ROWS } from './limits';
import type { Progress } from '../progress';
import { HEAD_ROWS, looksLikeEntry, MAX_COLUMNS, namesColumns, type SheetRow } from './sheet';

const DELIMITERS = [',', ';', '\t', '|'] as const;
const SLICE_LENGTH = 100_000;
const HEAD_LENGTH = 20_000;
const MAX_LINES_PER_ROW = 6;

/**
 * Papa Parse's own guess goes by the first rows, which in statements are often a title. Null where
 * spaces set the columns apart.
 */
function delimiterOf(text: string) {
  const head = text.slice(0, HEAD_LENGTH);
  const readings = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(head, { delimiter, preview: HEAD_ROWS });
    const rows = data.filter((cells) => cells.length > 1).map((cells) => cells.map(tidy));
    return { delimiter, rows, entries: rows.filter(looksLikeEntry) };
  });
  // Decimal commas may split as many rows, but into fewer cells.
  const { delimiter = ',', entries = [] } =
    maxBy(readings, (one) => one.entries.length + (one.entries[0]?.length ?? 0) / MAX_COLUMNS) ??
    {};
  const spacedCount = head.split('\n', HEAD_ROWS).filter(isSpacedEntry).length;
  if (spacedCount >= Math.max(entries.length, 1)) return null;
  if (entries.length > 0) return delimiter;
  // Day counts, or a date in three columns, leave only the header to go by.
  const headed = readings.find(({ rows }) => rows.some((cells) => namesColumns({ cells })));
  return headed?.delimiter ?? delimiter;
}

/** Spreadsheets guard text as `="0012"` or `'0012`. */
const tidy = (cell: string) => cell.trim().replace(/^=?"([^"]*)"$|^'(?=[-+\d])/, '$1');

/** Banks put quotes inside a memo without doubling them, which no CSV parser can take back. */
function splitBadlyQuoted(line: string, delimiter: string): string[] {
  const pieces = line.split(delimiter);
  const opens = pieces.map((piece) => piece.trimStart().startsWith('"'));
  const cells: string[] = [];
  for (let start = 0, end = 0; start < pieces.length; start = ++end) {
    // A quoted cell runs to the last closing quote before the next cell that opens with one.
    for (let next = start + 1; opens[start] && opens[next] === false; next++) {
      if (pieces[next]?.trimEnd().endsWith('"')) end = next;
    }
    const cell = pieces.slice(start, end + 1).join(delimiter);
    cells.push(cell.trim().replace(/^"(.*)"$/, '$1'));
  }
  return cells;
}

interface CsvRecord {
  text: string;
  /** Null when its quotes are not those of valid CSV. */
  cells: string[] | null;
}

function recordsOf(slice: string, delimiter: string): CsvRecord[] {
  const records: CsvRecord[] = [];
  let start = 0;
  Papa.parse<string[]>(slice, {
    delimiter,
    newline: '\n',
    step({ data, errors, meta }) {
      const isValid = errors.length === 0 && !data.some((cell) => cell.startsWith(' "'));
      const text = slice.slice(start, meta.cursor);
      if (text) records.push({ text, cells: isValid ? data : null });
      start = meta.cursor;
    },
  });
  return records;
}

/** Refuses an overlong file before any parsing. Line breaks within quotes start no row. */
function checkLength(text: string) {
  const lineCount = text.split('\n', MAX_LINES_PER_ROW * MAX_FILE_ROWS + 1).length;
  if (lineCount < MAX_FILE_ROWS) return;
  checkRowCount(lineCount / MAX_LINES_PER_ROW);
  const rowCount = text.replace(/"[^"]*"/g, 'q').match(/\w.*/g)?.length ?? 0;
  checkRowCount(rowCount - HEAD_ROWS);
}

/** Every row that isn't blank, with the line on which it begins. */
export async function csvRows(fileText: string, progress: Progress): Promise<SheetRow[]> {
  const text = fileText.replace(/\r\n?/g, '\n');
  checkLength(text);
  const delimiter = delimiterOf(text);
  if (!delimiter) return alignedRows(text, progress);
  const rows: SheetRow[] = [];
  let line = 1;
  let start = 0;
  while (start < text.length) {
    if (start > 0) await progress(start / text.length);
    const end = text.indexOf('\n', start + SLICE_LENGTH) + 1 || text.length;
    const records = recordsOf(text.slice(start, end), delimiter);
    // The slice may have cut its last record short.
    if (end < text.length && records.length > 1) start = end - (records.pop()?.text.length ?? 0);
    else start = end;

    for (const record of records) {
      const lines = record.text.replace(/\n$/, '').split('\n');
      const found = record.cells
        ? [record.cells]
        : lines.map((lineText) => splitBadlyQuoted(lineText, delimiter));
      found.forEach((untidy, offset) => {
        const cells = untidy.slice(0, MAX_COLUMNS).map(tidy);
        if (cells.some(Boolean)) rows.push({ line: line + offset, cells });
      });
      line += lines.length;
    }
    checkRowCount(rows.length - HEAD_ROWS);
  }
  return rows;
}
