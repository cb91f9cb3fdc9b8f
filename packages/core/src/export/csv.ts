import { dsvFormat } from 'd3-dsv';
import { chunk, round } from 'es-toolkit';
import { strToU8 } from 'fflate';
import { type Cents, plainAmount } from '../money';
import type { Output } from './output';

const spelling = (delimiter: string, decimalMark: string) => ({
  delimiter,
  decimalMark,
  dsv: dsvFormat(delimiter),
});
type Spelling = ReturnType<typeof spelling>;

/** A spreadsheet set to French expects semicolons and decimal commas. */
const DIALECTS = { standard: spelling(',', '.'), french: spelling(';', ',') };
export type CsvDialect = keyof typeof DIALECTS;

const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
const ROWS_PER_BATCH = 500;

// A spreadsheet runs text that starts like this as a formula, unless an apostrophe comes first.
const FORMULA_START = /^(?:[\t\r\n]|\s*[=+\-@])/;

type Format<Value> = (value: Value, spelling: Spelling) => string;

export const asText: Format<string> = (value, { dsv }) =>
  dsv.formatValue(FORMULA_START.test(value) ? `'${value}` : value);

/** For days, ids and codes, which need no quoting. */
export const asIs: Format<string> = (value) => value;

export const asAmount: Format<Cents> = (value, { decimalMark }) => plainAmount(value, decimalMark);

export const asNumber =
  (decimals: number): Format<number> =>
  (value, { decimalMark }) =>
    String(round(value, decimals)).replace('.', decimalMark);

/** A field that is missing gives an empty cell. */
export type CsvColumn<Row> = {
  [Field in keyof Row]-?: [title: string, field: Field, format: Format<NonNullable<Row[Field]>>];
}[keyof Row];

/** One table with one header and no subtotals, so that it sorts, filters and sums as it is. */
export interface CsvTable<Row> {
  columns: CsvColumn<Row>[];
  batches: Iterable<Row[]>;
  /** About how many rows it has, to measure progress by. */
  rowCount: number;
}

/** Makes rows only as they are written, so that the screen gets turns in between. */
export function* batchesOf<Item, Row>(items: readonly Item[], rowOf: (item: Item) => Row) {
  for (const batch of chunk(items, ROWS_PER_BATCH)) yield batch.map(rowOf);
}

/** Most cells repeat the one above, and are not formatted again. */
function linesOf<Row>(rows: Row[], columns: CsvColumn<Row>[], spelling: Spelling) {
  const lines: string[] = [];
  const cells: string[] = [];
  const above: unknown[] = [];
  for (const row of rows) {
    for (let at = 0; at < columns.length; at++) {
      const column = columns[at] as CsvColumn<Row>;
      const value = row[column[1]] ?? null;
      if (value !== above[at]) cells[at] = value === null ? '' : column[2](value, spelling);
      above[at] = value;
    }
    lines.push(cells.join(spelling.delimiter));
  }
  return lines.join(LINE_END) + LINE_END;
}

export async function writeCsv<Row>(table: CsvTable<Row>, dialect: CsvDialect, output: Output) {
  const spelling = DIALECTS[dialect];
  const titles = table.columns.map(([title]) => asText(title, spelling));
  output.write(strToU8(BYTE_ORDER_MARK + titles.join(spelling.delimiter) + LINE_END));

  let written = 0;
  for (const rows of table.batches) {
    output.write(strToU8(linesOf(rows, table.columns, spelling)));
    written += rows.length;
    await output.progress(Math.min(1, written / table.rowCount));
  }
}
