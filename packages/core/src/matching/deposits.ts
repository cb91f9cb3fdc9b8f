import { groupBy, range, sortBy, sumBy } from 'es-toolkit';
import { isOutsideProfit } from '../books/category-role';
import { processorIn } from '../categorize/wording';
import type { Id } from '../id';
import { fold } from '../words';
import { addingUpTo } from './adding-up';
import { type Candidate, DEPOSIT_DAYS, isTooEarly } from './compare';
import { isPaidIn, isUndeposited, type Match, matchId } from './match';

const amountOf = ({ entry }: Candidate) => entry.amountCents;

/** The same on every phone, so that each proposes the same match and honors its dismissal. */
const inOrder = (candidates: Candidate[]) => sortBy(candidates, ['day', ({ entry }) => entry.id]);

/** The sales booked behind a processor's payout reached the bank with it. */
const mayBeInHand = ({ entry }: Candidate) =>
  isUndeposited(entry) && !processorIn(fold(entry.merchant ?? ''));

/**
 * Mostly an owner banks all that is in hand, or all that came since the last time. What is entered
 * late is entered before the next time.
 */
function wholeBatch(deposit: Candidate, waiting: Candidate[], bankingDays: number[]) {
  const { day } = deposit;
  const last = Math.max(...bankingDays.filter((other) => other < day));
  const next = Math.min(...bankingDays.filter((other) => other > day));
  return [day + 1, day, next]
    .flatMap((end) =>
      [-Infinity, last, last + 1].map((start) =>
        waiting.filter((payment) => payment.day >= start && payment.day < end),
      ),
    )
    .find((batch) => batch.length > 1 && sumBy(batch, amountOf) === amountOf(deposit));
}

function someOf(deposit: Candidate, waiting: Candidate[]) {
  const smaller = waiting.filter((payment) => amountOf(payment) < amountOf(deposit));
  const nearest = sortBy(smaller, [({ day }) => Math.abs(day - deposit.day)]);
  return inOrder(addingUpTo(amountOf(deposit), nearest, amountOf));
}

/** Proposes deposits of several payments that the owner has entered one by one, among what `pairs` leave. */
export function findDeposits(candidates: Candidate[], pairs: Match[], dismissedIds: ReadonlySet<Id>): Match[] {
  if (!candidates.some(mayBeInHand)) return [];
  const paired = new Set(pairs.flatMap(({ entries }) => entries));
  const unpaired = candidates.filter(({ entry }) => !paired.has(entry));
  const inHand = new Set(inOrder(unpaired.filter(mayBeInHand)));
  const byDay = groupBy([...inHand], ({ day }) => day);
  const deposits = inOrder(unpaired.filter(({ entry }) => isPaidIn(entry)));
  const bankingDays = [...new Set(deposits.map(({ day }) => day))];

  return deposits.flatMap((deposit): Match[] => {
    const waiting = range(deposit.day - DEPOSIT_DAYS, deposit.day + DEPOSIT_DAYS + 1)
      .flatMap((day) => byDay[day] ?? [])
      .filter((payment) => inHand.has(payment) && !isTooEarly(deposit, payment));
    const batch = wholeBatch(deposit, waiting, bankingDays) ?? someOf(deposit, waiting);
    const [first, second, ...others] = batch.map(({ entry }) => entry);
    if (!first || !second) return [];
    const entries: Match['entries'] = [deposit.entry, first, second, ...others];
    const id = matchId(...entries.map((entry) => entry.id));
    if (dismissedIds.has(id)) return [];
    for (const payment of batch) inHand.delete(payment);
    const countsOnce = deposit.entry.status === 'confirmed' && isOutsideProfit(deposit.entry);
    return countsOnce ? [] : [{ id, kind: 'deposit', entries }];
  });
}
