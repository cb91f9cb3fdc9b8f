import { groupBy } from 'es-toolkit';
import { sumAmounts } from '../money';
import type { Transaction } from '../records/transaction';
import { firstChoice } from './adding-up';
import { isStatementLine } from './match';

/** What the owner's entry keeps of the line that it is joined to, which is then deleted. */
export const markOf = ({ descriptor, date }: Transaction) => ({
  descriptor: descriptor ?? '',
  postedOn: date,
});

function keyOf(entry: Transaction) {
  const { postedOn, descriptor } = isStatementLine(entry) ? markOf(entry) : entry;
  return `${postedOn} ${descriptor}`;
}

/** Looks up those of `entries` that share a line's mark. */
export function byMark(entries: readonly Transaction[]) {
  const groups = groupBy(entries, keyOf);
  return (line: Transaction) => groups[keyOf(line)] ?? [];
}

export const isMarked = (entry: Transaction) => entry.postedOn !== null && !isStatementLine(entry);

/** Of the entries with a line's mark, those that add up to it: one, or a deposit's payments. */
export function joinedAmong(marked: Transaction[], line: Transaction): Transaction[] {
  if (sumAmounts(marked) === line.amountCents) return marked;
  // Several lines of that day were worded alike.
  const equal = marked.find(({ amountCents }) => amountCents === line.amountCents);
  if (equal) return [equal];
  return firstChoice(line.amountCents, marked, ({ amountCents }) => amountCents)?.chosen ?? [];
}
