import { compact, sumBy } from 'es-toolkit';
import type { AmountColumns } from './guess-amounts';
import { signOfTitle } from './headings';
import type { Direction } from './number-cell';
import { centsIn, type Column, holding, isBlank, named, weekdaysAmong } from './profile';
import { type Sheet, titlesOf } from './sheet';

/** To the cent and in every row, since the days are booked in the total's place. */
function addUpTo(days: Column[], total: Column) {
  const figuresOf = (column: Column) =>
    centsIn(column).map((cents, row) => cents ?? (isBlank(column.cells[row] ?? '') ? 0 : NaN));
  const parts = days.map(figuresOf);
  return figuresOf(total).every((cents, row) => cents === sumBy(parts, (day) => day[row] ?? 0));
}

/** A fee, a balance or a row's own direction goes with its total, and not with a day. */
const needsTotal = (columns: Column[]) =>
  (['fee', 'balance', 'direction', 'class'] as const).some((role) => named(role, columns));

/** The columns of a sheet with a row for each week, where its money is to be read day by day. */
export function weekOfMoney(sheet: Sheet, columns: Column[], layout: AmountColumns) {
  const days = weekdaysAmong(columns);
  if (days.length === 0) return null;
  const totals = holding(columns, 'numbers').filter(
    (column) => !days.includes(column) && addUpTo(days, column),
  );
  const isByDay = compact([layout.amount, layout.moneyOut, layout.moneyIn]).some(
    (column) =>
      days.includes(column) ||
      (column === layout.amount && totals.includes(column) && !needsTotal(columns)),
  );
  const sign = signOfTitle(totals[0]?.header ?? '') || signOfTitle(titlesOf(sheet));
  const direction: Direction = sign === '-' ? -1 : 1;
  return isByDay ? { days, totals, direction } : null;
}
