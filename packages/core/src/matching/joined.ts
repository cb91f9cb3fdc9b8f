import { difference, groupBy, sortBy } from 'es-toolkit';
import type { Day } from '../day';
import type { Transaction } from '../records/transaction';
import { firstChoice } from './adding-up';
import { isStatementLine } from './match';

export const isMarked = (entry: Transaction): entry is Transaction & { postedOn: Day } =>
  entry.postedOn !== null && !isStatementLine(entry);

/** What the owner's entry keeps of the line that it is joined to, which is then deleted. */
export const markOf = (side: Transaction) => ({
  descriptor: side.descriptor ?? '',
  postedOn: isMarked(side) ? side.postedOn : side.date,
});

export const markKey = (side: Transaction) => Object.values(markOf(side)).join(' ');

export const isDropped = (entry: Transaction) => entry.deletedAt !== null && isStatementLine(entry);

/** Picks a line's entries from those still `free`. The `open` lines have none yet. */
export type Claim = (line: Transaction, free: Transaction[], open: Transaction[]) => Transaction[];

/** Gives each entry to one line at most: by the first claim that fits, to lines still listed first. */
export function shareOut(lines: Transaction[], entries: Transaction[], claims: Claim[]) {
  const shares = new Map<Transaction, Transaction[]>();
  let [open, free] = [sortBy(lines, [({ bankTxnId }) => bankTxnId === null]), entries];
  for (const claim of claims) {
    for (const line of open) {
      const share = claim(line, free, open);
      if (share.length === 0) continue;
      shares.set(line, share);
      free = difference(free, share);
    }
    open = open.filter((line) => !shares.has(line));
  }
  return [...shares];
}

const amountOf = ({ amountCents }: Transaction) => amountCents;

const anEqual: Claim = (line, free) =>
  free.filter((entry) => amountOf(entry) === amountOf(line)).slice(0, 1);

const theFirstEntered: Claim = (line, free) => {
  const inTurn = sortBy(free, ['createdAt']);
  let sum = 0;
  return inTurn.slice(0, inTurn.findIndex((one) => (sum += amountOf(one)) === amountOf(line)) + 1);
};

const anyThatAddUp: Claim = (line, free) =>
  firstChoice(amountOf(line), free, amountOf)?.chosen ?? [];

/** The owner or the bank has changed an amount since the join. */
const whatOthersLeave: Claim = (_line, free, open) => (open.length === 1 ? free : []);

/** The owner's entries that each deleted line was joined to: one, or a deposit's payments. */
export function joinsAmong(entries: readonly Transaction[]) {
  const lines = groupBy(entries.filter(isDropped), markKey);
  const marked = entries.filter((entry) => entry.deletedAt === null && isMarked(entry));
  return new Map(
    Object.entries(groupBy(marked, markKey)).flatMap(([key, alike]) =>
      shareOut(lines[key] ?? [], alike, [anEqual, theFirstEntered, anyThatAddUp, whatOthersLeave]),
    ),
  );
}
