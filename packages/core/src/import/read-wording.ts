import { intersection, maxBy } from 'es-toolkit';
import type { Columns } from './mapping';
import { isBlank } from './profile';
import { cellAt, type Sheet, type SheetRow } from './sheet';

const REQUEST = /^(?:charge|request)$/i;

const holds = (text: string, part: string) => text.toLowerCase().includes(part.toLowerCase());

/** A transfer often has no payee and no memo, and says what it is in some other column. */
const wordiestCell = ({ cells }: SheetRow) =>
  maxBy(
    cells.filter((cell) => !isBlank(cell) && !/\d/.test(cell)),
    (cell) => cell.length,
  ) ?? '';

/** In a wallet's statement, the one who is a party to every payment. */
function ownerOf({ rows }: Sheet, { payer, description }: Columns) {
  const parties = rows
    .filter((row) => cellAt(row, payer) && cellAt(row, description))
    .map((row) => [cellAt(row, payer), cellAt(row, description)]);
  const [owner, another] = parties.reduce(intersection, parties[0] ?? []);
  return another ? undefined : owner;
}

function descriptionOf(row: SheetRow, columns: Columns, party: number | undefined) {
  const [first = wordiestCell(row), second = ''] = [party, columns.detail]
    .map((column) => cellAt(row, column))
    .filter((cell) => !isBlank(cell));
  // A memo often repeats the name, or gives in full one that was cut short.
  const parts = holds(first, second) ? [first] : holds(second, first) ? [second] : [first, second];
  return parts.join(' - ').replace(/[^\S ]/g, ' ');
}

/** Words a row by its other party and its memo. */
export function wordingReader(sheet: Sheet, columns: Columns) {
  const { payer, description: payee } = columns;
  const owner = ownerOf(sheet, columns);
  return (row: SheetRow, isMoneyIn: boolean) => {
    const [party, other] = isMoneyIn && cellAt(row, payer) ? [payer, payee] : [payee, payer];
    const wording = descriptionOf(row, columns, party);
    // A request is from whoever asked for the money, and to whoever paid it.
    const isRequest = cellAt(row, party) === owner && row.cells.some((cell) => REQUEST.test(cell));
    return isRequest
      ? { wording: descriptionOf(row, columns, other), asPayment: wording }
      : { wording };
  };
}
