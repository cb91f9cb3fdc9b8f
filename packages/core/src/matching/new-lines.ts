import { memoize } from 'es-toolkit';
import { isSameMerchantKey, merchantKey } from '../categorize/merchant';
import { type Day, DAY_MS, isWithin } from '../day';
import { inBatches, stage, noProgress } from '../progress';
import type { Transaction } from '../records/transaction';

export type Line = Pick<Transaction, 'date' | 'amountCents' | 'merchant' | 'descriptor'>;

/** One source gives the day of a purchase, another the day it was posted. Nearest first. */
const DAY_SHIFTS = [0, 1, -1, 2, -2, 3, -3, 4, -4];

/** Keeps the work linear when thousands of lines share a day and an amount. */
const MAX_COMPARISONS = 200;

const LINES_PER_BATCH = 1000;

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

const slotOf = ({ date, amountCents }: Line, shift = 0) =>
  `${Date.parse(date) / DAY_MS + shift} ${amountCents}`;

const areWordedAlike = (a: Line, b: Line) =>
  (a.descriptor ?? a.merchant) === (b.descriptor ?? b.merchant);

/**
 * The incoming lines of one account that the books don't hold yet. Repeats are counted: three equal
 * tolls against two known ones leave one. Whatever is less than sure is let in, for `findMatches` to
 * put before the owner.
 *
 * @param known The account's imported and synced lines over the same days, deleted ones included.
 * Bank sync leaves out those that it can tell apart by the bank's own id.
 * @param options.covered The days that the source reports in full, if they run beyond `incoming`.
 */
export async function newLines<Incoming extends Line>(
  incoming: readonly Incoming[],
  known: readonly Line[],
  { covered = periodOf(incoming), progress = noProgress } = {},
): Promise<Incoming[]> {
  const unclaimed = new Map<string, Line[]>();
  await inBatches(known, LINES_PER_BATCH, stage(progress, 0, 0), (slice) => {
    // Yesterday's toll, in last month's file, is not the one that opens this month's.
    for (const line of slice.filter(({ date }) => covered && isWithin(date, covered))) {
      const alike = unclaimed.get(slotOf(line));
      if (alike) alike.push(line);
      else unclaimed.set(slotOf(line), [line]);
    }
  });

  function claim(line: Line, shift: number, isSame: typeof areWordedAlike) {
    const slot = slotOf(line, shift);
    const alike = unclaimed.get(slot) ?? [];
    const twin = alike.slice(0, MAX_COMPARISONS).findIndex((other) => isSame(line, other));
    if (twin >= 0) alike.splice(twin, 1);
    if (alike.length === 0) unclaimed.delete(slot);
    return twin >= 0;
  }

  const keyOf = memoize(merchantKey);
  const haveOneMerchant = (a: Line, b: Line) =>
    isSameMerchantKey(keyOf(a.merchant ?? ''), keyOf(b.merchant ?? ''));
  const passes = [
    { shift: 0, isSame: areWordedAlike },
    ...DAY_SHIFTS.map((shift) => ({ shift, isSame: haveOneMerchant })),
  ];

  let left = [...incoming];
  for (const [index, { shift, isSame }] of passes.entries()) {
    if (unclaimed.size === 0) break;
    const stillLeft: Incoming[] = [];
    const step = stage(progress, index / passes.length, (index + 1) / passes.length);
    await inBatches(left, LINES_PER_BATCH, step, (slice) => {
      stillLeft.push(...slice.filter((line) => !claim(line, shift, isSame)));
    });
    left = stillLeft;
  }
  return left;
}
