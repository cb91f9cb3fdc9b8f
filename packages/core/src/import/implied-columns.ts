import { compact } from 'es-toolkit';
import { isDayOrMonth } from './date-cell';
import { signOfTitle } from './headings';
import { type Column, holding } from './profile';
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

/** A printed statement lists unsigned amounts under titles. Any title but a day or month ends a section. */
function sectionSign({ headers, preamble, rows }: Sheet): ImpliedColumn | null {
  const firstColumn = Math.max(headers.findIndex(Boolean), 0);
  const textOf = ({ cells }: SheetRow) => cells.find(Boolean) ?? '';
  const isTitle = (row: SheetRow) =>
    !row.cells.some((cell, column) => cell && column > firstColumn) && !isDayOrMonth(textOf(row));
  const signOf = (title: SheetRow) => signOfTitle(textOf(title));
  let sign: string = compact(preamble.filter(isTitle).map(signOf)).at(-1) ?? '';
  const cells = rows.map((row) => (isTitle(row) ? (sign = signOf(row)) : sign));
  const signsEntries = (wanted: string) =>
    rows.some((row, at) => cells[at] === wanted && looksLikeEntry(row.cells));
  return signsEntries('+') && signsEntries('-') ? { header: '+/-', cells } : null;
}

export function withImpliedColumns(sheet: Sheet, columns: Column[]): Sheet {
  const implied = compact([joinedDate(sheet, columns), sectionSign(sheet)]);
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
