import { range } from 'es-toolkit';
import { foldHeader, rankAs } from './headings';
import type { Sheet, SheetRow } from './sheet';

/** Income beside expenses, each with its own date and amount, becomes one table under the other. */
export function stacked(sheet: Sheet): Sheet {
  const headers = sheet.headers.map(foldHeader);
  const repeatOf = (role: 'date' | 'amount') => {
    const first = headers.findIndex((header) => rankAs(role, header) >= 0);
    return first < 0 ? 0 : headers.indexOf(headers[first] ?? '', first + 1) - first;
  };
  const width = repeatOf('date');
  if (width < 2 || repeatOf('amount') !== width) return sheet;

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
