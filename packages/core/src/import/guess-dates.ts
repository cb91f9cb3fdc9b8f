import { minBy, partition, sortBy, uniq, uniqBy } from 'es-toolkit';
import { type Day, daysBetween } from '../day';
import { anyOf } from '../words';
import {
  ANY_YEAR_END,
  DATE_ORDERS,
  type DateOrder,
  hasYear,
  readDay,
  readSerialDay,
} from './date-cell';
import { PAID_DATE_HEADER } from './headings';
import { periodOf } from '../matching/new-lines';
import type { Question, Setting } from './mapping';
import { type Column, holding, named, shareOf } from './profile';

export const lacksYear = (column?: Column) =>
  column?.holds === 'dates' && shareOf(column.filled, hasYear) < 0.5;

/** Of two unnamed date columns, the earlier is the day of the purchase, not of its posting. */
export function dateColumnOf(columns: Column[]): Column | undefined {
  const dated = holding(columns, 'dates');
  const fullest = Math.max(...dated.map(({ filled }) => filled.length));
  const wellFilled = dated.filter(({ filled }) => filled.length >= fullest * 0.8);
  const [yearless, whole] = partition(wellFilled, lacksYear);
  const full = whole.length > 0 ? whole : yearless;
  const serial = holding(columns, 'numbers').filter(
    ({ filled }) => shareOf(filled, readSerialDay) > 0.5,
  );
  const lateness = (column: Column) =>
    shareOf([...column.cells.entries()], ([row, cell]) =>
      full.some(
        ({ cells }) => (readDay(cells[row] ?? '', 'mdy') ?? '9') < (readDay(cell, 'mdy') ?? ''),
      ),
    );
  return named('date', full) ?? minBy(full, lateness) ?? named('date', serial);
}

const NO_DAY_PAID = anyOf('DUE, ID, NO, NUM\\w*, REF\\w*');

/** A list of invoices or bills also has the day on which each was paid, if it was. */
export function paidColumnBeside(date: Column, columns: Column[], order: DateOrder) {
  if (PAID_DATE_HEADER.test(date.header)) return undefined;
  const dayOf = (cell = '') =>
    date.holds === 'dates' ? readDay(cell, order, ANY_YEAR_END) : readSerialDay(cell);
  return columns.find(
    ({ header, cells, filled }) =>
      PAID_DATE_HEADER.test(header) &&
      !NO_DAY_PAID.test(header) &&
      shareOf(filled, dayOf) >= 0.5 &&
      cells.some((cell, row) => dayOf(cell) !== dayOf(date.cells[row])),
  );
}

/** Files are sorted one way or the other, so a wrong reading shows as steps against the flow. */
export function disorderOf(days: Day[]) {
  const steps = days.slice(1).map((day, index) => Math.sign(daysBetween(days[index] ?? day, day)));
  return Math.min(...[1, -1].map((way) => steps.filter((step) => step === way).length));
}

export function spanOf(days: Day[]) {
  const period = periodOf(days.map((date) => ({ date })));
  return period ? daysBetween(period.from, period.to) : 0;
}

/** Asks whenever two orders read every date, and read them differently. */
export function guessDateOrder(
  column: Column | undefined,
  columns: Column[],
  { country, today }: Setting,
): { dateOrder: DateOrder; questions: Question[] } {
  const cells = uniq(column?.filled ?? []);
  const allCells = uniq(holding(columns, 'dates').flatMap(({ filled }) => filled));
  const yearEnd = lacksYear(column) ? ANY_YEAR_END : null;
  const readings = DATE_ORDERS.map((order) => ({
    order,
    readable: allCells.filter((cell) => readDay(cell, order, yearEnd)).length,
    days: cells.flatMap((cell) => readDay(cell, order, yearEnd) ?? []),
  }));
  const mostReadable = Math.max(...readings.map(({ readable }) => readable));
  const complete = readings.filter(({ readable }) => readable === mostReadable);
  const likeliestFirst = sortBy(
    uniqBy(complete, ({ days }) => days.join()),
    [
      ({ days }) => days.some((day) => daysBetween(today, day) > 31),
      ({ days }) => disorderOf(days) > 0,
      // Canadian banks use every order, so there the shortest period decides.
      ({ order }) => country === 'US' && order !== 'mdy',
      ({ days }) => spanOf(days),
    ],
  );

  const orders = likeliestFirst.map(({ order }) => order);
  const choicesFor = (cell: string) =>
    orders.flatMap((order) => {
      const day = readDay(cell, order, yearEnd);
      return day ? [{ order, day }] : [];
    });
  const [example] = sortBy(
    cells.map((cell) => ({ cell, ways: uniqBy(choicesFor(cell), ({ day }) => day).length })),
    [({ ways }) => -ways],
  );
  return {
    dateOrder: orders[0] ?? 'mdy',
    questions:
      example && example.ways > 1
        ? [{ topic: 'date-order', example: example.cell, choices: choicesFor(example.cell) }]
        : [],
  };
}
