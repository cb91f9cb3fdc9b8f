import { memoize } from 'es-toolkit';
import { isSameMerchantKey, merchantKey } from '../categorize/merchant';
import { type Day, DAY_MS, isWithin } from '../day';
import { inBatches, stage, noProgress } from '../progress';
import type { Transaction } from '../records/transaction';

export type Line = Pick<Transaction, 'date' | 'amountCents' | 'merchant' | 'descriptor'>;

/** One source gives the day of a purchase, another the day it was posted. Nearest first. */
const DAY_SHIFTS = [1, -1, 2, -2, 3, -3, 4, -4];

/** Keeps the work linear when thousands of lines share a day and an amount. */
const MAX_COMPARISONS = 200;

/** How much two sources must share before it is believed that they date the same lines apart. */
const LEAST_SHARED = { share: 0.7, amounts: 3 };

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

type IsSame = typeof areWordedAlike;

/** Known lines, each of which can stand for one incoming line. */
class Twins {
  private readonly free = new Map<string, Line[]>();
  private readonly claimedAmounts = new Set<number>();
  private count = 0;
  private claimedCount = 0;

  add(line: Line) {
    const slot = slotOf(line);
    const alike = this.free.get(slot);
    if (alike) alike.push(line);
    else this.free.set(slot, [line]);
    this.count++;
  }

  claim(line: Line, shift: number, isSame: IsSame): boolean {
    const alike = this.free.get(slotOf(line, shift)) ?? [];
    const twin = alike.slice(0, MAX_COMPARISONS).findIndex((other) => isSame(line, other));
    if (twin < 0) return false;
    alike.splice(twin, 1);
    this.claimedAmounts.add(line.amountCents);
    this.claimedCount++;
    return true;
  }

  get areAllClaimed() {
    return this.claimedCount === this.count;
  }

  get areMostlyClaimed() {
    return (
      this.claimedCount >= LEAST_SHARED.share * this.count &&
      this.claimedAmounts.size >= LEAST_SHARED.amounts
    );
  }
}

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
  // The number of passes isn't known ahead, so they give the screen its turns but no share done.
  const pause = stage(progress, 0, 0);
  const twins = new Twins();
  await inBatches(known, LINES_PER_BATCH, pause, (batch) => {
    for (const line of batch) if (covered && isWithin(line.date, covered)) twins.add(line);
  });

  async function withoutTwins(lines: Incoming[], shift: number, isSame: IsSame) {
    if (twins.areAllClaimed) return lines;
    const left: Incoming[] = [];
    await inBatches(lines, LINES_PER_BATCH, pause, (batch) => {
      left.push(...batch.filter((line) => !twins.claim(line, shift, isSame)));
    });
    return left;
  }

  const keyOf = memoize(merchantKey);
  const haveOneMerchant: IsSame = (a, b) =>
    isSameMerchantKey(keyOf(a.merchant ?? ''), keyOf(b.merchant ?? ''));
  const reworded = await withoutTwins([...incoming], 0, areWordedAlike);
  const newOnTheirDay = await withoutTwins(reworded, 0, haveOneMerchant);
  let left = newOnTheirDay;
  for (const shift of DAY_SHIFTS) left = await withoutTwins(left, shift, haveOneMerchant);
  // Where two statements merely meet, yesterday's toll in one is not today's toll in the other.
  return twins.areMostlyClaimed ? left : newOnTheirDay;
}
