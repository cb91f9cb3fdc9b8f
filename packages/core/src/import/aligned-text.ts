import { maxBy, sortBy } from 'es-toolkit';
import { isDate } from './date-cell';
import { ROWS_PER_BATCH, UnusableFile } from './limits';
import { isNumber } from './number-cell';
import { inBatches, type Progress, stage } from '../progress';
import { looksLikeEntry, MAX_COLUMNS, sheetOf, type SheetRow } from './sheet';

/** Words with single spaces between them. A date that opens a line needs only one space after it. */
const PIECE = /^ *\d+[-/]\d+(?:[-/]\d+)?(?= )|\S+(?: \S+)*/g;
/** A delimiter. A comma within a name, a number or a date is none. */
const DELIMITED = /[\t|]|;.*;|[,;](?: {2}| *$)| [,;]|\D,\S|,[^\d ]|^ *[-/\d]+[,;]/;
/** A date, words and an amount with single spaces between them, as copied from a PDF. */
const RUN_TOGETHER = /^ *\d+[-/]\d+\S* \p{L}.* \S?\S?\d[\d,]*[.,]\d\d\b/u;
const LONGEST_LINE = 500;

interface Span {
  start: number;
  end: number;
}

interface Piece extends Span {
  text: string;
}

const piecesOf = (line: string): Piece[] =>
  Array.from(line.matchAll(PIECE), ({ 0: padded, index }) => {
    const [text, end] = [padded.trimStart(), index + padded.length];
    return { text, start: end - text.length, end };
  }).slice(0, MAX_COLUMNS);

const isDecimal = (text: string) => /[.,]\d/.test(text) && isNumber(text);

/** Whether only spaces stand between the date and the figures of a line. */
export function isSpacedEntry(line: string) {
  if (line.length > LONGEST_LINE || DELIMITED.test(line)) return false;
  const cells = piecesOf(line).map(({ text }) => text);
  // A padded memo may hold a date and a store's number.
  const isTable = looksLikeEntry(cells) && (isDate(cells[0] ?? '') || cells.some(isDecimal));
  return isTable || RUN_TOGETHER.test(line);
}

/** A column is a stretch in which some line has text. */
function merged(spans: Span[]) {
  const columns: Span[] = [];
  for (const { start, end } of sortBy(spans, ['start'])) {
    const last = columns.at(-1);
    if (last && start < last.end) last.end = Math.max(last.end, end);
    else columns.push({ start, end });
  }
  return columns;
}

const overlap = (a: Span, b: Span) => Math.min(a.end, b.end) - Math.max(a.start, b.start);

/** A heading may stand beside its figures, or over a column that has none. */
function withHeadings(columns: Span[], headings: Span[]) {
  const namesEach =
    headings.length === columns.length &&
    headings.every((heading, at) =>
      columns.every((column, other) => other === at || overlap(heading, column) <= 0),
    );
  const spans = headings.map((heading, at) => {
    const { start, end } = (namesEach && columns[at]) || heading;
    return { start: Math.min(start, heading.start), end: Math.max(end, heading.end) };
  });
  return merged([...columns, ...spans]);
}

/** Sorts a line's pieces into cells. A figure must have its cell to itself, under those above it. */
function cellsReader(columns: Span[]) {
  const lastFigures: (Piece | undefined)[] = [];
  return (pieces: Piece[], isEntry: boolean) => {
    const homes = pieces.map((piece) => maxBy(columns, (column) => overlap(piece, column)));
    return columns.map((column, at) => {
      const own = pieces.filter((_, index) => homes[index] === column);
      const figure = isEntry && own.find(({ text }) => isDecimal(text));
      if (figure) {
        if (own.length > 1 || overlap(figure, lastFigures[at] ?? figure) <= 0)
          throw new UnusableFile('no-columns');
        lastFigures[at] = figure;
      }
      return own.map(({ text }) => text).join(' ');
    });
  };
}

/** The rows of a table whose columns are lined up with spaces. Throws `UnusableFile` if they aren't. */
export async function alignedRows(text: string, progress: Progress): Promise<SheetRow[]> {
  const lines: (SheetRow & { pieces: Piece[]; isEntry: boolean })[] = [];
  const numbered = [...text.split('\n').entries()];
  await inBatches(numbered, ROWS_PER_BATCH, stage(progress, 0, 0.5), (batch) => {
    // A rule of dashes is no row.
    for (const [index, line] of batch.filter(([, written]) => /[\p{L}\d]/u.test(written))) {
      const pieces = piecesOf(line);
      const cells = pieces.map((piece) => piece.text);
      lines.push({ line: index + 1, cells, pieces, isEntry: looksLikeEntry(cells) });
    }
  });

  const { preamble, rows } = sheetOf(lines);
  const table = lines.slice(preamble.length);
  const spans = merged(table.flatMap(({ pieces, isEntry }) => (isEntry ? pieces : [])));
  const headings = (table.length > rows.length && table[0]?.pieces) || [];
  if (spans.length < 2 || spans.length > MAX_COLUMNS) throw new UnusableFile('no-columns');
  const cellsOf = cellsReader(withHeadings(spans, headings));

  const aligned = preamble.map(({ line, cells }) => ({ line, cells }));
  await inBatches(table, ROWS_PER_BATCH, stage(progress, 0.5, 1), (batch) => {
    for (const { line, cells, pieces, isEntry } of batch) {
      const isTitle = pieces.length === 1 && Number(pieces[0]?.start) < Number(spans[0]?.end);
      aligned.push({ line, cells: isTitle ? cells : cellsOf(pieces, isEntry) });
    }
  });
  return aligned;
}
