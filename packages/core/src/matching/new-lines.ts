import { groupBy } from 'es-toolkit/array';
import { isSameMerchant } from '../categorize/merchant';
import { addDays, type Day, isWithin } from '../day';
import type { Transaction } from '../records/transaction';

export type Line = Pick<Transaction, 'date' | 'amountCents' | 'merchant' | 'descriptor'>;

/** One source gives the day of a purchase, another the day it was posted. Nearest first. */
const DAY_SHIFTS = [1, -1, 2, -2, 3, -3, 4, -4];

/** Keeps the work linear when thousands of lines share a day and an amount. */
const MAX_COMPARISONS = 100;

interface Leftovers<Incoming> {
  incoming: readonly Incoming[];
  known: readonly Line[];
}

/** Cancels each incoming line against one known line at most, and returns what is left of both. */
function cancel<Incoming extends Line>(
  { incoming, known }: Leftovers<Incoming>,
  keyOf: (line: Line, isKnown: boolean) => string,
  isSame: (a: Line, b: Line) => boolean = () => true,
): Leftovers<Incoming> {
  if (incoming.length === 0 || known.length === 0) return { incoming, known };
  const groups = groupBy(known, (line) => keyOf(line, true));
  const unmatched = incoming.filter((line) => {
    const group = groups[keyOf(line, false)] ?? [];
    const twin = group.slice(-MAX_COMPARISONS).find((other) => isSame(line, other));
    if (twin) group.splice(group.lastIndexOf(twin), 1);
    return !twin;
  });
  return { incoming: unmatched, known: Object.values(groups).flat() };
}

const haveSameMerchant = (a: Line, b: Line) => isSameMerchant(a.merchant, b.merchant);

/** The first and last day of some lines. */
export function periodOf(lines: readonly { date: Day }[]) {
  const [first] = lines;
  if (!first) return null;
  const period = { from: first.date, to: first.date };
  for (const { date } of lines) {
    if (date < period.from) period.from = date;
    if (date > period.to) period.to = date;
  }
  return period;
}

/**
 * The incoming lines of one account that the books don't hold yet. Repeats are counted: three equal
 * tolls against two known ones leave one. Whatever is less than sure is let in, for `findMatches` to
 * put before the owner.
 *
 * @param known The account's imported and synced lines over the same days, deleted ones included.
 * Bank sync leaves out those that it can tell apart by the bank's own id.
 */
export function newLines<Incoming extends Line>(
  incoming: readonly Incoming[],
  known: readonly Line[],
  covered = periodOf(incoming),
): Incoming[] {
  if (!covered) return [];
  // Yesterday's toll, in last month's file, is not the one that opens this month's.
  let left: Leftovers<Incoming> = {
    incoming,
    known: known.filter(({ date }) => isWithin(date, covered)),
  };
  left = cancel(
    left,
    (line) => `${line.date} ${line.amountCents} ${line.descriptor ?? line.merchant}`,
  );
  left = cancel(left, (line) => `${line.date} ${line.amountCents}`, haveSameMerchant);
  for (const shift of DAY_SHIFTS) {
    const keyOf = ({ date, amountCents }: Line, isKnown: boolean) =>
      `${isKnown ? addDays(date, shift) : date} ${amountCents}`;
    left = cancel(left, keyOf, haveSameMerchant);
  }
  return [...left.incoming];
}
