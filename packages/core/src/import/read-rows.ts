import { memoize, sumBy } from 'es-toolkit';
import type { Day } from '../day';
import { anyOf, fold } from '../words';
import { isDate, readDay, readSerialDay } from './date-cell';
import { foldHeader, PAID_DATE_HEADER, rankAs } from './headings';
import { ROWS_PER_BATCH } from './limits';
import type { Mapping } from './mapping';
import { isNumber } from './number-cell';
import { inBatches, type Progress } from '../progress';
import { footerSpotter } from './shared-dates';
import { cellAt, foldedHeaderAt, type Sheet, type SheetRow } from './sheet';

/** The row may be an entry, but this part of it can't be read. */
export type Unreadable = 'date' | 'amount' | 'sign' | 'distance' | 'cells' | 'currency';

/** The row was understood, and doesn't belong in the books. */
export type LeftOut = 'no-entry' | 'not-posted' | 'other-account';

export interface SkippedRow extends SheetRow {
  why: Unreadable | LeftOut;
}

/** Each row of the file, but for its header, is in exactly one of these lists. */
export interface Reading<Entry> {
  rows: Entry[];
  unreadable: SkippedRow[];
  leftOut: SkippedRow[];
}

const isLeftOut = (why: Unreadable | LeftOut) =>
  why === 'no-entry' || why === 'not-posted' || why === 'other-account';

// A pending line comes again, perhaps with another amount, once it is posted.
const NOT_POSTED = anyOf(`PENDING, PROCESSING, DECLINED, DENIED, FAILED, CANCELL?ED, VOID, VOIDED,
  REVERTED, MEMO, EN ATTENTE, REFUSEE?, ANNULEE?, PENDIENTE`);
export const saysNotPosted = (cell: string) => NOT_POSTED.test(fold(cell));

const SUMMARY = /^(?:(?:SUB|SOUS |GRAND )?TOTA(?:LS?|UX)|(?:\w+ )?BALANCE|SOLDE)\b/;

const TOTAL = anyOf(
  '(?:SUB)?TOTA(?:LS?|LES|UX)(?:$| (?:FOR|OF|DU|DE[LS]?|MILES|KM|(?:20)?\\d\\d?))',
);
const saysTotal = ({ cells }: SheetRow) =>
  cells
    .map(fold)
    .some(
      (words) =>
        TOTAL.test(words) || (words.startsWith('TOTAL ') && isDate(words.replace('TOTAL', '1'))),
    );

const MAX_LABEL_WORDS = 3;

/** An entry that lacks its date may speak of a total too, but says more than `Week 3 total`. */
const isLabelledTotal = (row: SheetRow) =>
  saysTotal(row) &&
  fold(row.cells.filter((cell) => !isNumber(cell)).join(' ')).split(' ').length <= MAX_LABEL_WORDS;

/** A total with a date of its own says so, adds up the entries above it, and moves no balance. */
function totalSpotter(balance: number | undefined) {
  let [all, section] = [0, 0];
  let above: SheetRow | undefined;
  const isEntryAfter = (last: SheetRow, row: SheetRow) =>
    !saysTotal(row) ||
    saysTotal(last) ||
    !['', cellAt(last, balance)].includes(cellAt(row, balance));
  return {
    pass(skipped: SheetRow) {
      if (saysTotal(skipped)) section = 0;
    },
    isTotal(row: SheetRow, size: number) {
      const addsUp = Math.abs(size - section) < 1 || Math.abs(size - all) < 1;
      if (addsUp && above && !isEntryAfter(above, row)) return true;
      all += size;
      section += size;
      above = row;
      return false;
    },
  };
}

/** Puts back together a description that an unquoted comma split, or gives up rather than misread. */
function aligned(row: SheetRow, width: number, description: number | undefined): SheetRow | null {
  if (!row.cells.slice(width).some(Boolean)) return row;
  if (description === undefined) return null;
  const cells = [...row.cells];
  const pieces = cells.splice(description + 1, cells.length - width);
  if (pieces.some((piece) => piece === '' || isNumber(piece))) return null;
  cells[description] = [cells[description], ...pieces].join(', ');
  return { ...row, cells };
}

/** Sorts a sheet's rows into entries and skipped rows. `read` sees only those with a date. */
export async function readRows<Entry extends object>(
  sheet: Sheet,
  { columns, dateOrder, yearEnd }: Mapping,
  progress: Progress,
  sizeOf: (entry: Entry) => number,
  read: (row: SheetRow, date: Day) => Entry[] | Unreadable | LeftOut,
): Promise<Reading<Entry>> {
  const dayOf = memoize((cell: string) =>
    SUMMARY.test(fold(cell)) ? null : (readDay(cell, dateOrder, yearEnd) ?? readSerialDay(cell)),
  );
  const isDatePaid = PAID_DATE_HEADER.test(foldedHeaderAt(sheet, columns.date));
  const areBalances = sheet.headers.map(
    (header, at) => at !== columns.amount && rankAs('balance', foldHeader(header)) >= 0,
  );
  const isFooter = footerSpotter(sheet, columns.date);
  const figureColumns = [columns.amount, columns.moneyIn, columns.moneyOut, columns.distance];
  const totals = totalSpotter(columns.balance);
  function whyUndated(row: SheetRow): Unreadable | LeftOut {
    const date = cellAt(row, columns.date);
    const isSummary =
      SUMMARY.test(fold(row.cells.find(Boolean) ?? '')) || (!date && isLabelledTotal(row));
    const hasFigure = row.cells.some((cell, at) => /[1-9]/.test(cell) && !areBalances[at]);
    const isAside = isFooter(row) && !figureColumns.some((at) => cellAt(row, at));
    if (isSummary || isAside || !hasFigure) return 'no-entry';
    return (date ? saysNotPosted(date) : isDatePaid) ? 'not-posted' : 'date';
  }
  function outcomeOf(written: SheetRow) {
    const row = aligned(written, sheet.headers.length, columns.description);
    if (!row) return 'cells';
    const date = dayOf(cellAt(row, columns.date));
    if (!date) return whyUndated(row);
    if (!row.cells.some((cell, column) => cell && column !== columns.date)) return 'no-entry';
    const entries = read(row, date);
    return typeof entries !== 'string' && totals.isTotal(row, sumBy(entries, sizeOf))
      ? 'no-entry'
      : entries;
  }

  const leftOut = sheet.preamble.map((row): SkippedRow => ({ ...row, why: 'no-entry' }));
  const reading: Reading<Entry> = { rows: [], unreadable: [], leftOut };
  await inBatches(sheet.rows, ROWS_PER_BATCH, progress, (slice) => {
    for (const row of slice) {
      const outcome = outcomeOf(row);
      if (typeof outcome === 'string') {
        totals.pass(row);
        (isLeftOut(outcome) ? leftOut : reading.unreadable).push({ ...row, why: outcome });
      } else {
        reading.rows.push(...outcome);
      }
    }
  });
  return reading;
}
