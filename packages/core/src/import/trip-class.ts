import { maxBy } from 'es-toolkit';
import type { TripClass } from '../records/trip';
import { fold } from '../words';
import { readFlag } from './flag-cell';
import { foldHeader, ODOMETER_HEADER } from './headings';
import { type Column, holding } from './profile';
import { cellAt, type Sheet, type SheetRow } from './sheet';

const CLASS_WORDS: [TripClass, RegExp][] = [
  ['business', /^(?:BUSINESS|WORK|AFFAIRES?|TRAVAIL|PROFESSIONNEL|NEGOCIOS?|TRABAJO|B)$/],
  ['personal', /^(?:PERSON\w+|PRIV\w+|COMMUT\w+|MEDICAL|CHARITY|MOVING|P)$/],
  ['unclassified', /^(?:UNCLASSIFIED|UNCATEGORIZED|UNREVIEWED|NON CLASSE)$/],
];

/** What `Business` or `Personal (errands)` says. */
export function tripClassOf(cell: string): TripClass | null {
  const word = fold(cell.replace(/[(:>].*| [-–] .*/, ''));
  return CLASS_WORDS.find(([, pattern]) => pattern.test(word))?.[0] ?? null;
}

// Whole headers, since `Personal vehicle?` and `Work done?` ask something else.
const asking = (words: string) =>
  `^(?:IS |FOR )?(?:${words})(?: TRIP| DRIVE| USE| RELATED)?(?: Y N)?$`;
const ASKS_IF_BUSINESS = new RegExp(`BUSINESS|AFFAIRES|NEGOCIO|DEDUCTIBLE|${asking('WORK')}`);
const ASKS_IF_PERSONAL = new RegExp(asking('PERSONAL|PERSONNEL|PRIVATE|PRIVE'));

/** What a yes or a no says under a header such as `Business?` or `Personal`. */
function flaggedClass(header: string, cell: string): TripClass | null {
  const flag = readFlag(cell);
  if (flag === null || ODOMETER_HEADER.test(header)) return null;
  if (ASKS_IF_BUSINESS.test(header)) return flag ? 'business' : 'personal';
  return ASKS_IF_PERSONAL.test(header) ? (flag ? 'personal' : 'business') : null;
}

export function classColumnOf(columns: Column[]) {
  const tellingIn = ({ header, filled }: Column) =>
    filled.filter((cell) => tripClassOf(cell) ?? flaggedClass(header, cell)).length;
  const telling = holding(columns, 'text', 'numbers').filter(
    (column) => tellingIn(column) >= (column.holds === 'text' ? 0.6 : 1) * column.filled.length,
  );
  return maxBy(telling, tellingIn);
}

/** Reads the class in `column` or, where that is blank, a tick in the column of another class. */
export function classReader({ headers }: Sheet, column: number | undefined) {
  const folded = headers.map(foldHeader);
  return (row: SheetRow): TripClass | null => {
    if (column === undefined) return null;
    const cell = cellAt(row, column);
    // The owner may choose a column of yes and no under any header.
    if (cell)
      return (
        tripClassOf(cell) ??
        flaggedClass(folded[column] ?? '', cell) ??
        flaggedClass('BUSINESS', cell)
      );
    const ticked = folded.filter((_, other) => readFlag(cellAt(row, other)));
    return ticked.map(tripClassOf).find(Boolean) ?? null;
  };
}
