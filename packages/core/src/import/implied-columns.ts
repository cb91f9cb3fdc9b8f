import { compact, sum } from 'es-toolkit';
import { anyOf } from '../words';
import { isDate } from './date-cell';
import { leaningOf } from './direction';
import { guessAmounts, isWrittenAsMoney, writtenAmounts } from './guess-amounts';
import { ODOMETER_HEADER, PAYMENTS_HEADER, rankAs, SALES_HEADER, signOfTitle } from './headings';
import { decimalMarkOf, readAmount } from './number-cell';
import { type Column, holding, isBlank, profileOf, shareOf } from './profile';
import { cellAt, looksLikeEntry, type Sheet, type SheetRow } from './sheet';

/** What a hand-made sheet spreads over its layout, gathered into a column like any other. */
interface ImpliedColumn {
  header: string;
  cells: string[];
}

const DATE_PARTS = [/^(?:YEAR|ANNEE|ANO)$/, /^(?:MONTH|MOIS|MES)$/, /^(?:DAY|JOUR|DIA)$/];

function joinedDate({ rows }: Sheet, columns: Column[]): ImpliedColumn | null {
  const [year, month, day] = DATE_PARTS.map((name) =>
    columns.find(({ header }) => name.test(header)),
  );
  if (!month || !day || holding(columns, 'dates').length > 0) return null;
  const partsOf = (row: SheetRow) => [year, month, day].map((part) => cellAt(row, part?.index));
  return { header: 'Date', cells: rows.map((row) => compact(partsOf(row)).join('-')) };
}

const FEW = 0.1;
const NO_EXPENSE =
  anyOf(`GAL(?:LONS?)?, LIT(?:RE|ER)S?, HOURS?, HRS, HEURES, HORAS, QTY, QUANTIT[EY], RATE,
  PRICE, PER, INCLU\\w+, INCL`);

const namesAllSpending = ({ header }: Column) =>
  rankAs('moneyOut', header) >= 0 || PAYMENTS_HEADER.test(header);

const mayNameExpense = (header: string) =>
  header !== '' &&
  ![NO_EXPENSE, ODOMETER_HEADER, SALES_HEADER].some((words) => words.test(header)) &&
  (['moneyIn', 'balance', 'amount'] as const).every((role) => rankAs(role, header) < 0);

/** A figure that only describes another, such as its cash back, never has a row to itself. */
const standsAlone = (column: Column, all: Column[]) =>
  column.cells.some((_, row) =>
    all.every((other) => isBlank(other.cells[row] ?? '') !== (other === column)),
  );

/** A ledger with a column for each kind of expense, and none for their total. */
function summedAmount({ headers, rows }: Sheet, columns: Column[]): ImpliedColumn | null {
  const numbers = holding(columns, 'numbers');
  const mark = decimalMarkOf(numbers.flatMap(({ filled }) => filled)) ?? '.';
  const kinds = numbers.filter(
    (column) =>
      mayNameExpense(column.header) &&
      isWrittenAsMoney(column) &&
      shareOf(column.cells, isBlank) > FEW,
  );
  const sure = kinds.filter((kind) => standsAlone(kind, kinds) || leaningOf(kind.header) < 0);
  if (sure.length < 2) return null;
  const layout = guessAmounts(columns, mark);
  // Two columns that take turns may be the two directions, under names of the bank's own.
  const isOneKind =
    !kinds.some((kind) => kind === layout.moneyIn) &&
    kinds.some((kind) => kind === (layout.moneyOut ?? layout.amount) && !namesAllSpending(kind));
  const missed = shareOf(
    [...writtenAmounts(layout, mark).entries()],
    ([row, amount]) => amount === 0 && kinds.some(({ cells }) => !isBlank(cells[row] ?? '')),
  );
  if (!isOneKind && missed <= FEW) return null;

  function totalOf(row: SheetRow) {
    const parts = kinds.map(({ index }) => cellAt(row, index)).filter((cell) => !isBlank(cell));
    const cents = sum(parts.map((cell) => readAmount(cell, mark)?.cents ?? NaN));
    return parts.length > 0 ? (cents / 100).toFixed(2).replace('.', mark) : '';
  }
  return { header: kinds.map(({ index }) => headers[index]).join(' + '), cells: rows.map(totalOf) };
}

const isTitle = ({ cells: [first = '', ...others] }: SheetRow) =>
  !others.some(Boolean) && !isDate(first) && !isDate(`1 ${first}`);

/** A printed statement lists unsigned amounts under titles. Any title but a day or month ends a section. */
function sectionSign({ preamble, rows }: Sheet): ImpliedColumn | null {
  const signOf = (title: SheetRow) => signOfTitle(cellAt(title, 0));
  let sign: string = compact(preamble.filter(isTitle).map(signOf)).at(-1) ?? '';
  const cells = rows.map((row) => (isTitle(row) ? (sign = signOf(row)) : sign));
  const signsEntries = (wanted: string) =>
    rows.some((row, at) => cells[at] === wanted && looksLikeEntry(row.cells));
  return signsEntries('+') && signsEntries('-') ? { header: '+/-', cells } : null;
}

export function withImpliedColumns(sheet: Sheet): Sheet {
  const columns = profileOf(sheet);
  const implied = compact(
    [joinedDate, summedAmount, sectionSign].map((find) => find(sheet, columns)),
  );
  if (implied.length === 0) return sheet;
  const { headers, rows } = sheet;
  return {
    ...sheet,
    writtenRows: rows,
    headers: [...headers, ...implied.map(({ header }) => header)],
    rows: rows.map((row, at) => ({
      line: row.line,
      cells: [
        ...headers.map((_, column) => cellAt(row, column)),
        ...implied.map(({ cells }) => cells[at] ?? ''),
        ...row.cells.slice(headers.length),
      ],
    })),
  };
}
