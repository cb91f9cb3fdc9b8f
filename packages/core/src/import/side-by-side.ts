import { uniqBy } from 'es-toolkit';
import { isDayOrMonth } from './date-cell';
import { rankAs } from './headings';
import { type Column, shareOf } from './profile';
import { cellAt, type Sheet, type SheetRow } from './sheet';
import { tripClassOf } from './trip-class';

const FIGURE_ROLES = ['personalDistance', 'distance', 'moneyOut', 'moneyIn', 'amount'] as const;

const figureOf = ({ header, holds, filled }: Column) =>
  holds === 'dates' || shareOf(filled, (cell) => !/\d/.test(cell)) > 0.5
    ? undefined
    : FIGURE_ROLES.find((role) => rankAs(role, header) >= 0);

const isGap = (column?: Column) => column?.header === '';

/** Another table begins where the date's heading comes again, or any date's after a gap. */
function tablesAmong(columns: Column[]) {
  const dates = columns.filter(
    ({ header, holds }) => holds !== 'text' && rankAs('date', header) >= 0,
  );
  const [first] = dates;
  if (!first) return [];
  const margin = columns.findIndex((column) => !isGap(column));
  const startOf = ({ index }: Column) => index - first.index + margin;
  return dates
    .filter((date) => date.header === first.header || isGap(columns[startOf(date) - 1]))
    .map(startOf)
    .map((start, at, starts) => columns.slice(start, starts[at + 1]));
}

/** One entry may give its date and amount twice, as made and as posted, or as billed and as paid. */
const saysItTwice = (rows: SheetRow[], first: Column, second: Column) =>
  shareOf(
    rows.filter((row) => cellAt(row, second.index)),
    (row) => cellAt(row, first.index) === cellAt(row, second.index),
  ) > 0.5;

/** Whether `table` has entries of its own, and neither sums up nor continues those of `first`. */
function standsApart(rows: SheetRow[], first: Column[], table: Column[]) {
  const [left, right] = [first.find(figureOf), table.find(figureOf)];
  if (!left || !right) return false;
  const hasGap = isGap(first.at(-1));
  const isAlike = left.header === right.header && first[0]?.header === table[0]?.header;
  if (isAlike && (hasGap || figureOf(left) === 'distance')) return true;
  const isOpposite = [left, right].map(figureOf).sort().join() === 'moneyIn,moneyOut';
  const isWorded = table.some(({ holds }) => holds === 'text');
  const hasOwnEntries =
    isAlike || isOpposite || (isWorded && (hasGap || left.header === right.header));
  return hasOwnEntries && !saysItTwice(rows, left, right);
}

/** Figures go under those of their kind, and the other columns under each other in their order. */
const placed = (table: Column[]) =>
  table.map((column, at) => {
    const alike = table.slice(0, at).filter((other) => figureOf(other) === figureOf(column));
    return { index: column.index, place: `${figureOf(column)} ${alike.length}` };
  });

const isPeriod = (title: string) =>
  isDayOrMonth(title) || /^(?:(?:week|semaine|semana)\b|[QT]?\d+$)/i.test(title);

/** What the titles over logs tell apart, unless it is only their periods. */
function headerOfTitles(titles: string[]) {
  if (!titles.every(Boolean) || titles.some(isPeriod)) return undefined;
  return titles.every(tripClassOf) ? 'Class' : 'Vehicle';
}

/** Tables side by side, each with its own dates and figures, become one under the other. */
export function stacked(sheet: Sheet, columns: Column[]): Sheet {
  const tables = tablesAmong(columns);
  const [first = [], ...others] = tables;
  if (others.length === 0 || !others.every((table) => standsApart(sheet.rows, first, table)))
    return sheet;

  const titlesIn = (row: SheetRow) =>
    tables.map((table) => table.map(({ index }) => cellAt(row, index)).find(Boolean) ?? '');
  const titleRow = sheet.preamble.filter((row) => titlesIn(row).every(Boolean)).at(-1);
  const titles = titleRow ? titlesIn(titleRow) : [];
  const areLogs = tables.every((table) => table.some((column) => figureOf(column) === 'distance'));
  const titleHeader = areLogs && titleRow ? headerOfTitles(titles) : undefined;
  const layouts = tables.map(placed);
  const margin = columns.slice(0, first[0]?.index).map(({ index }) => ({ index, place: '' }));
  const shared = [...margin, ...uniqBy(layouts.flat(), ({ place }) => place)];

  const rows = layouts.flatMap((layout, at) => {
    const title = titles[at] ?? '';
    const sources = shared.map(({ place }) => layout.find((own) => own.place === place)?.index);
    const entries = sheet.rows
      .map((row) => ({ line: row.line, cells: sources.map((index) => cellAt(row, index)) }))
      .filter(({ cells }) => cells.some(Boolean));
    if (titleHeader) return entries.map((row) => ({ ...row, cells: [...row.cells, title] }));
    return titleRow ? [{ line: titleRow.line, cells: [title] }, ...entries] : entries;
  });
  const headers = shared.map(({ index }) => sheet.headers[index] ?? '');
  return {
    headers: titleHeader ? [...headers, titleHeader] : headers,
    preamble: sheet.preamble.filter((row) => row !== titleRow),
    rows,
    unstacked: sheet,
  };
}
