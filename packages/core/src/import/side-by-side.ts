import { range } from 'es-toolkit';
import { foldHeader, rankAs } from './headings';
import { shareOf } from './profile';
import { cellAt, type Sheet, type SheetRow } from './sheet';

/** One entry may give its date and amount twice, as made and as posted, or as billed and as paid. */
const saysItTwice = (rows: SheetRow[], first: number, second: number) =>
  shareOf(
    rows.filter((row) => cellAt(row, second)),
    (row) => cellAt(row, first) === cellAt(row, second),
  ) > 0.5;

/** Income beside expenses, each with its own date and amount, becomes one table under the other. */
export function stacked(sheet: Sheet): Sheet {
  const headers = sheet.headers.map(foldHeader);
  const firstOf = (role: 'date' | 'amount') =>
    headers.findIndex((header) => rankAs(role, header) >= 0);
  const [date, amount] = [firstOf('date'), firstOf('amount')];
  if (date < 0 || amount < 0) return sheet;
  const width = headers.indexOf(headers[date] ?? '', date + 1) - date;
  if (Math.max(date, amount, 1) >= width || headers[amount + width] !== headers[amount])
    return sheet;
  const hasGap = headers[width - 1] === '';
  if (!hasGap && saysItTwice(sheet.rows, amount, amount + width)) return sheet;

  const titles = sheet.preamble.slice(-1);
  const tableAt = (start: number): SheetRow[] =>
    [...titles, ...sheet.rows]
      .map(({ line, cells }) => ({ line, cells: cells.slice(start, start + width) }))
      .filter(({ cells }) => cells.some(Boolean));
  return {
    headers: sheet.headers.slice(0, width),
    preamble: sheet.preamble.slice(0, -1),
    rows: range(0, headers.length, width).flatMap(tableAt),
  };
}
