import { dsvFormat } from 'd3-dsv';
import { memoize, round } from 'es-toolkit';
import { strToU8 } from 'fflate';
import { type Cents, plainAmount } from '../money';
import type { Output } from './output';

/** A spreadsheet set to French expects semicolons and decimal commas. */
const DIALECTS = {
  standard: { delimiter: ',', decimalMark: '.' },
  french: { delimiter: ';', decimalMark: ',' },
};
export type CsvDialect = keyof typeof DIALECTS;

const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
const ROWS_PER_BATCH = 500;

// A spreadsheet runs text that starts like this as a formula, unless an apostrophe comes first.
const FORMULA_START = /^(?:[\t\r\n]|\s*[=+\-@])/;

/** Each turns a value into a cell. A missing value gives an empty one. */
function cellFormats(dialect: CsvDialect) {
  const { delimiter, decimalMark } = DIALECTS[dialect];
  const csv = dsvFormat(delimiter);
  const text = (value?: string | null) =>
    value ? csv.formatValue(FORMULA_START.test(value) ? `'${value}` : value) : '';
  // A row has the same amount in several columns.
  let [lastValue, lastCell]: [Cents | null, string] = [null, ''];
  function amount(value?: Cents | null) {
    if (value == null) return '';
    if (value !== lastValue) lastCell = plainAmount(value, decimalMark);
    lastValue = value;
    return lastCell;
  }
  return {
    text,
    /** For text that many rows repeat. */
    label: memoize(text),
    amount,
    number: (value: number | null | undefined, decimals: number) => {
      if (value == null || Number.isInteger(value)) return String(value ?? '');
      return String(round(value, decimals)).replace('.', decimalMark);
    },
  };
}
export type CellFormats = ReturnType<typeof cellFormats>;

export type CsvColumn<Row> = [title: string, cell: (row: Row) => string];

/** One table with one header and no subtotals, so that it sorts, filters and sums as it is. */
export interface CsvTable<Row> {
  columns: (formats: CellFormats) => CsvColumn<Row>[];
  rows: Iterable<Row>;
  /** About how many rows it has, to measure progress by. */
  rowCount: number;
}

export async function writeCsv<Row>(table: CsvTable<Row>, dialect: CsvDialect, output: Output) {
  const { delimiter } = DIALECTS[dialect];
  const formats = cellFormats(dialect);
  const columns = table.columns(formats);
  const header = columns.map(([title]) => formats.text(title)).join(delimiter);
  const cells = columns.map(([, cell]) => cell);
  const lineOf = (row: Row) => cells.map((cell) => cell(row)).join(delimiter);

  let lines = [BYTE_ORDER_MARK + header];
  let written = 0;
  async function flush() {
    output.write(strToU8(lines.join(LINE_END) + LINE_END));
    written += lines.length;
    lines = [];
    await output.progress(Math.min(1, written / table.rowCount));
  }

  for (const row of table.rows) {
    if (lines.length === ROWS_PER_BATCH) await flush();
    lines.push(lineOf(row));
  }
  await flush();
}
