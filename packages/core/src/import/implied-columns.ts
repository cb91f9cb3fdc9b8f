import { compact, sum } from 'es-toolkit';
import { guessAmounts, isWrittenAsMoney, writtenAmounts } from './guess-amounts';
import { foldHeader, ODOMETER_HEADER, PAYMENTS_HEADER, rankAs } from './headings';
import { decimalMarkOf, readAmount } from './number-cell';
import { type Column, holding, isBlank, profileOf, shareOf } from './profile';
import { cellAt, type Sheet, type SheetRow } from './sheet';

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

const namesAllSpending = ({ header }: Column) =>
  rankAs('moneyOut', header) >= 0 || PAYMENTS_HEADER.test(header);

/** A ledger with a column for each kind of expense, and none for their total. */
function summedAmount({ headers, rows }: Sheet, columns: Column[]): ImpliedColumn | null {
  const numbers = holding(columns, 'numbers');
  const mark = decimalMarkOf(numbers.flatMap(({ filled }) => filled)) ?? '.';
  const kinds = numbers.filter(
    (column) =>
      column.header !== '' &&
      isWrittenAsMoney(column) &&
      shareOf(column.cells, isBlank) > FEW &&
      !ODOMETER_HEADER.test(column.header) &&
      (['moneyIn', 'balance', 'amount'] as const).every((role) => rankAs(role, column.header) < 0),
  );
  if (kinds.length < 2) return null;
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

function signOfTitle({ cells }: SheetRow) {
  const [title = '', ...others] = cells;
  if (others.some(Boolean)) return null;
  if (rankAs('moneyIn', foldHeader(title)) >= 0) return '+';
  return rankAs('moneyOut', foldHeader(title)) >= 0 ? '-' : null;
}

/** A printed statement lists unsigned amounts under titles such as Deposits and Withdrawals. */
function sectionSign({ preamble, rows }: Sheet): ImpliedColumn | null {
  let sign = compact(preamble.map(signOfTitle)).at(-1) ?? '';
  const cells = rows.map((row) => (sign = signOfTitle(row) ?? sign));
  return cells.includes('+') && cells.includes('-') ? { header: '+/-', cells } : null;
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
