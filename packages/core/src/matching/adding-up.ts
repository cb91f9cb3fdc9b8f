import { sumBy } from 'es-toolkit';
import type { Cents } from '../money';

/** Bounds the search at 4,096 sums. */
const MAX_TRIED = 12;
/** So few make too few sums to meet a total by chance often, however round they are. */
const FEW = 4;
const LARGEST_CHANCE = 0.05;

const commonDivisor = (a: number, b: number): number => (b === 0 ? a : commonDivisor(b, a % b));

/** The share of totals of about this size, and just as round, that one of `sums` would meet. */
const chanceOfMeeting = (total: Cents, step: number, sums: number[]) =>
  (new Set(sums.filter((sum) => Math.abs(sum - total) <= total / 2)).size * step) / total;

/** Items that add up to `total`, drawn from as few of the first as will do, and all sums of those. */
export function firstChoice<Item>(
  total: Cents,
  items: readonly Item[],
  amountOf: (item: Item) => Cents,
) {
  // The bits of a sum's index tell which items are in it.
  let sums = [0];
  const tried = items.slice(0, MAX_TRIED);
  for (const amount of tried.map(amountOf)) {
    sums = sums.concat(sums.map((sum) => sum + amount));
    const choice = sums.indexOf(total);
    if (choice >= 0) return { chosen: tried.filter((_, bit) => choice & (1 << bit)), sums };
  }
  return null;
}

/**
 * That choice, as a guess. It is unclear if there are too many to try, if other ones would do as
 * well, or if it may well be chance: a dozen round amounts add up to almost any round total.
 */
export function addingUpTo<Item>(
  total: Cents,
  items: readonly Item[],
  amountOf: (item: Item) => Cents,
): Item[] | 'unclear' {
  const found = firstChoice(total, items, amountOf);
  if (!found) return items.length > MAX_TRIED && sumBy(items, amountOf) >= total ? 'unclear' : [];
  const { chosen, sums } = found;
  const step = chosen.map(amountOf).reduce(commonDivisor, 0);
  const isTelling = sums.length <= 2 ** FEW || chanceOfMeeting(total, step, sums) <= LARGEST_CHANCE;
  return isTelling && sums.indexOf(total) === sums.lastIndexOf(total) ? chosen : 'unclear';
}
