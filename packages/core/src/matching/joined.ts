import { groupBy } from 'es-toolkit';
import { sumAmounts } from '../money';
import type { Transaction } from '../records/transaction';
import { addingUpTo } from './adding-up';
import { isStatementLine } from './match';

/** What the owner's entry keeps of the line that it is joined to, which is then deleted. */
export const markOf = ({ descriptor, date }: Transaction) => ({
  descriptor: descriptor ?? '',
  postedOn: date,
});

const keyOf = ({ descriptor, postedOn }: Pick<Transaction, 'descriptor' | 'postedOn'>) =>
  `${postedOn} ${descriptor}`;

/** Finds those of `entries` that a deleted line was joined to: one, or a deposit's payments. */
export function joinedFinder(entries: readonly Transaction[]) {
  const byMark = groupBy(
    entries.filter((one) => one.postedOn && one.deletedAt === null && !isStatementLine(one)),
    keyOf,
  );
  return (line: Transaction): Transaction[] => {
    const marked = byMark[keyOf(markOf(line))] ?? [];
    if (sumAmounts(marked) === line.amountCents) return marked;
    // Several lines of that day were worded alike.
    const equal = marked.find(({ amountCents }) => amountCents === line.amountCents);
    const some = equal ? [equal] : addingUpTo(line.amountCents, marked, (one) => one.amountCents);
    return some === 'unclear' ? [] : some;
  };
}
