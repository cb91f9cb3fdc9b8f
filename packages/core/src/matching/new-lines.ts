import { memoize } from 'es-toolkit';
import { isSameMerchantKey, merchantCleaner, merchantKey } from '../categorize/merchant';
import { type Day, dayNumber, isWithin, type Period } from '../day';
import { inBatches, stage, noProgress, type Progress } from '../progress';
import type { Transaction } from '../records/transaction';

export type Line = Pick<Transaction, 'date' | 'amountCents' | 'merchant' | 'descriptor'> &
  Partial<Pick<Transaction, 'postedOn'>>;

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

type Dating = (line: Line) => Day;

const postingDay: Dating = ({ postedOn, date }) => postedOn ?? date;

const wasPostedLater = (line: Line) => postingDay(line) !== line.date;

const areWordedAlike = (a: Line, b: Line) =>
  (a.descriptor ?? a.merchant) === (b.descriptor ?? b.merchant);

type IsSame = typeof areWordedAlike;

/** A bank feed tidies merchants' names and the owner edits them, so the wording counts too. */
function merchantComparer(): IsSame {
  const keyOf = memoize(merchantKey);
  const clean = merchantCleaner();
  const areOne = (a: string | null, b: string | null) =>
    isSameMerchantKey(keyOf(a ?? ''), keyOf(b ?? ''));
  return (a, b) =>
    areOne(a.merchant, b.merchant) ||
    (!!a.descriptor && !!b.descriptor && areOne(clean(a.descriptor), clean(b.descriptor)));
}

/** Known lines, each of which can stand for one incoming line. */
class Twins<Incoming extends Line, Known extends Line> {
  readonly claims = new Map<Incoming, Known>();
  private readonly free = new Map<string, Known[]>();
  private readonly claimedAmounts = new Set<number>();
  private count = 0;
  private claimedCount = 0;

  constructor(private readonly dayOf: Dating) {}

  private slotOf(line: Line, shift = 0) {
    return `${dayNumber(this.dayOf(line)) + shift} ${line.amountCents}`;
  }

  add(line: Known) {
    const slot = this.slotOf(line);
    const alike = this.free.get(slot);
    if (alike) alike.push(line);
    else this.free.set(slot, [line]);
    this.count++;
  }

  claim(line: Incoming, shift: number, isSame: IsSame): boolean {
    const alike = this.free.get(this.slotOf(line, shift)) ?? [];
    const twin = alike.slice(0, MAX_COMPARISONS).findIndex((other) => isSame(line, other));
    const known = alike[twin];
    if (!known) return false;
    alike.splice(twin, 1);
    this.claims.set(line, known);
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

interface PairingOptions {
  /** The days that the source reports in full, if they run beyond the incoming lines. */
  covered?: Period | null;
  progress?: Progress;
}

async function pairBy<Incoming extends Line, Known extends Line>(
  dayOf: Dating,
  { incoming, known }: { incoming: readonly Incoming[]; known: readonly Known[] },
  { covered, progress = noProgress }: PairingOptions,
) {
  const days = covered ?? periodOf(incoming.map((line) => ({ date: dayOf(line) })));
  // The number of passes isn't known ahead, so they give the screen its turns but no share done.
  const pause = stage(progress, 0, 0);
  const twins = new Twins<Incoming, Known>(dayOf);
  await inBatches(known, LINES_PER_BATCH, pause, (batch) => {
    for (const line of batch) if (days && isWithin(dayOf(line), days)) twins.add(line);
  });

  async function withoutTwins(lines: Incoming[], shift: number, isSame: IsSame) {
    if (twins.areAllClaimed) return lines;
    const left: Incoming[] = [];
    await inBatches(lines, LINES_PER_BATCH, pause, (batch) => {
      left.push(...batch.filter((line) => !twins.claim(line, shift, isSame)));
    });
    return left;
  }

  const haveOneMerchant = merchantComparer();
  const reworded = await withoutTwins([...incoming], 0, areWordedAlike);
  const newOnTheirDay = await withoutTwins(reworded, 0, haveOneMerchant);
  const onTheirDay = { fresh: newOnTheirDay, twins: new Map(twins.claims) };
  let left = newOnTheirDay;
  for (const shift of DAY_SHIFTS) left = await withoutTwins(left, shift, haveOneMerchant);
  // Where two statements merely meet, yesterday's toll in one is not today's toll in the other.
  const doOverlap = twins.areMostlyClaimed;
  const believed = doOverlap ? { fresh: left, twins: twins.claims } : onTheirDay;
  return { ...believed, doOverlap, exactCount: onTheirDay.twins.size };
}

/**
 * Sorts the incoming lines of one account into fresh ones and twins of known ones. Repeats are
 * counted: three equal tolls against two known ones leave one. Whatever is less than sure is let in,
 * for `findMatches` to put before the owner.
 *
 * @param known The account's imported and synced lines over the same days, deleted ones included.
 * Bank sync leaves out those that it can tell apart by the bank's own id.
 */
export async function pairLines<Incoming extends Line, Known extends Line>(
  incoming: readonly Incoming[],
  known: readonly Known[],
  options: PairingOptions = {},
): Promise<{ fresh: Incoming[]; twins: Map<Incoming, Known> }> {
  const lines = { incoming, known };
  const byPurchase = await pairBy(({ date }) => date, lines, options);
  if (!incoming.some(wasPostedLater) && !known.some(wasPostedLater)) return byPurchase;
  // A synced line has both days, and a file doesn't say which it gives.
  const byPosting = await pairBy(postingDay, lines, options);
  const explainsMore = byPosting.doOverlap && byPosting.exactCount > byPurchase.exactCount;
  return explainsMore ? byPosting : byPurchase;
}
