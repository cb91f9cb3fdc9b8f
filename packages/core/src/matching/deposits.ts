import { groupBy, range, sortBy, sumBy, uniq } from 'es-toolkit';
import { isOutsideProfit } from '../books/category-role';
import { processorIn } from '../categorize/wording';
import type { Id } from '../id';
import { sumAmounts } from '../money';
import type { Transaction } from '../records/transaction';
import { fold } from '../words';
import { addingUpTo } from './adding-up';
import type { Candidate } from './candidate';
import { DEPOSIT_DAYS, isTooEarly } from './compare';
import {
  isEarlyJoin,
  isPaidIn,
  isUndeposited,
  type Match,
  matchId,
  type MatchQuestion,
  type OpenDeposit,
} from './match';

const MAX_CHOICES = 50;

const amountOf = ({ entry }: Candidate) => entry.amountCents;

/** The same on every phone, so that each proposes the same match and honors its dismissal. */
const inOrder = (candidates: Candidate[]) => sortBy(candidates, ['day', ({ entry }) => entry.id]);

const entriesOf = (candidates: Candidate[]) => inOrder(candidates).map(({ entry }) => entry);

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

/** The match of a deposit and these payments, if they are several and add up to it. */
export function depositOf(line: Transaction, payments: readonly Transaction[]): Match | null {
  const [first, second, ...others] = payments;
  if (!first || !second || sumAmounts(payments) !== line.amountCents) return null;
  const id = matchId(line.id, ...payments.map((payment) => payment.id));
  return { id, kind: 'deposit', entries: [line, first, second, ...others] };
}

const smallerByNearness = (deposit: Candidate, payments: Candidate[]) =>
  sortBy(
    payments.filter((payment) => amountOf(payment) < amountOf(deposit)),
    [({ day }) => Math.abs(day - deposit.day)],
  );

function guessAt(
  deposit: Candidate,
  waiting: Candidate[],
  bankingDays: number[],
  dismissedIds: ReadonlySet<Id>,
) {
  const smaller = smallerByNearness(deposit, waiting);
  const batch =
    wholeBatch(deposit, waiting, bankingDays) ?? addingUpTo(amountOf(deposit), smaller, amountOf);
  if (batch === 'unclear') return batch;
  const match = depositOf(deposit.entry, entriesOf(batch));
  if (!match || !dismissedIds.has(match.id)) return match;
  return smaller.length > batch.length ? 'unclear' : null;
}

const openDeposit = (deposit: Candidate, possible: Candidate[]): OpenDeposit => ({
  id: matchId(deposit.entry.id),
  kind: 'open-deposit',
  entries: [deposit.entry],
  choices: entriesOf(smallerByNearness(deposit, possible).slice(0, MAX_CHOICES)),
});

const countsOnce = (line: Transaction) => line.status === 'confirmed' && isOutsideProfit(line);

/** Asks about deposits of several payments that the owner has entered, among what `pairs` leave. */
export function findDeposits(
  candidates: Candidate[],
  pairs: Match[],
  dismissedIds: ReadonlySet<Id>,
): MatchQuestion[] {
  const inHand = inOrder(candidates.filter(mayBeInHand));
  if (inHand.length < 2) return [];
  const byDay = groupBy(inHand, ({ day }) => day);
  const taken = new Set(pairs.flatMap(({ entries }) => entries));
  const isFree = ({ entry }: Candidate) => !taken.has(entry);
  const pairedLate = new Set(pairs.filter(isEarlyJoin).map(({ entries: [own] }) => own));
  const isOpen = ({ entry }: Candidate) => entry.deletedAt === null && isPaidIn(entry);
  const deposits = inOrder(candidates.filter(isFree).filter(isOpen));
  const bankingDays = uniq(deposits.map(({ day }) => day));

  function questionAbout(deposit: Candidate) {
    const possible = range(deposit.day - DEPOSIT_DAYS, deposit.day + DEPOSIT_DAYS + 1)
      .flatMap((day) => byDay[day] ?? [])
      .filter((payment) => !isTooEarly(deposit, payment));
    const guessAmong = (some: Candidate[]) => guessAt(deposit, some, bankingDays, dismissedIds);
    const free = possible.filter(isFree);
    // A check that is proposed for an earlier line may be in this one instead.
    const waiting = possible.filter((one) => isFree(one) || pairedLate.has(one.entry));
    const guess =
      guessAmong(free) ?? (waiting.length > free.length && guessAmong(waiting) ? 'unclear' : null);
    if (guess !== 'unclear') return guess;
    // Typed sales are often cash that is never banked, so they alone are no reason to ask.
    return waiting.some(({ billedOn }) => billedOn) ? openDeposit(deposit, possible) : null;
  }

  return deposits.flatMap((deposit) => {
    const question = questionAbout(deposit);
    if (!question || dismissedIds.has(question.id)) return [];
    for (const entry of question.entries) taken.add(entry);
    return countsOnce(deposit.entry) ? [] : question;
  });
}
