import { memoize } from 'es-toolkit';
import type { Day } from '../day';
import { fold } from '../words';
import { readDay, readSerialDay } from './date-cell';
import { ROWS_PER_BATCH } from './limits';
import type { Mapping } from './mapping';
import { isNumber } from './number-cell';
import { inBatches, type Progress } from '../progress';
import { cellAt, type Sheet, type SheetRow } from './sheet';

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

const SUMMARY = /^(?:(?:SUB|SOUS |GRAND )?TOTA(?:LS?|UX)|(?:\w+ )?BALANCE|SOLDE)\b/;

function whyUndated({ cells }: SheetRow): Unreadable | LeftOut {
  const isSummary = SUMMARY.test(fold(cells.find(Boolean) ?? ''));
  return isSummary || !cells.some((cell) => /\d/.test(cell)) ? 'no-entry' : 'date';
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
  read: (row: SheetRow, date: Day) => Entry[] | Unreadable | LeftOut,
): Promise<Reading<Entry>> {
  const dayOf = memoize((cell: string) =>
    SUMMARY.test(fold(cell)) ? null : (readDay(cell, dateOrder, yearEnd) ?? readSerialDay(cell)),
  );
  function outcomeOf(written: SheetRow) {
    const row = aligned(written, sheet.headers.length, columns.description);
    if (!row) return 'cells';
    const date = dayOf(cellAt(row, columns.date));
    if (!date) return whyUndated(row);
    return row.cells.some((cell, column) => cell && column !== columns.date)
      ? read(row, date)
      : 'no-entry';
  }

  const leftOut = sheet.preamble.map((row): SkippedRow => ({ ...row, why: 'no-entry' }));
  const reading: Reading<Entry> = { rows: [], unreadable: [], leftOut };
  await inBatches(sheet.rows, ROWS_PER_BATCH, progress, (slice) => {
    for (const row of slice) {
      const outcome = outcomeOf(row);
      if (typeof outcome !== 'string') reading.rows.push(...outcome);
      else (isLeftOut(outcome) ? leftOut : reading.unreadable).push({ ...row, why: outcome });
    }
  });
  return reading;
}
