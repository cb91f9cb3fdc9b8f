import { groupBy } from 'es-toolkit';
import type { Id } from '../id';
import type { Transaction } from '../records/transaction';
import {
  type Candidate,
  candidatesOf,
  compare,
  DEPOSIT_DAYS,
  mayBeDepositOf,
  type Pairing,
} from './compare';
import { findDeposits } from './deposits';
import {
  type BillingDays,
  isConfirmedTransfer,
  isStatementLine,
  type Match,
  matchId,
  type MatchQuestion,
} from './match';

/** Entries further apart than this are never matched, but for income and its deposit. */
export const MATCH_WINDOW_DAYS = 7;

/** How far from an entry its match can lie. */
export const reachOf = ({ amountCents }: Pick<Transaction, 'amountCents'>) =>
  amountCents > 0 ? DEPOSIT_DAYS : MATCH_WINDOW_DAYS;

/** Keeps the work linear when hundreds of entries in a week share an amount. */
const MAX_NEIGHBOURS = 40;
const NAME_START_LENGTH = 4;

/** `group` is in date order. */
function pairingsWithin(group: Candidate[]): Pairing[] {
  const pairings: Pairing[] = [];
  group.forEach((earlier, index) => {
    for (const later of group.slice(index + 1, index + 1 + MAX_NEIGHBOURS)) {
      const days = later.day - earlier.day;
      if (days > reachOf(earlier.entry)) break;
      if (days > MATCH_WINDOW_DAYS && !later.billedOn && !mayBeDepositOf(earlier, later)) continue;
      const pairing = compare(earlier, later);
      if (pairing) pairings.push(pairing);
    }
  });
  return pairings;
}

/** A charge that one source lists twice within the window is a habit. `group` is in date order. */
function markHabits(group: Candidate[]) {
  if (group.length < 2) return;
  const latest = new Map<string, Candidate>();
  for (const candidate of group.filter(({ entry }) => isStatementLine(entry))) {
    const { importId, accountId, amountCents } = candidate.entry;
    const charge = `${importId ?? accountId} ${amountCents} ${candidate.key}`;
    const before = latest.get(charge);
    if (before && candidate.day - before.day <= MATCH_WINDOW_DAYS)
      before.isHabit = candidate.isHabit = true;
    latest.set(charge, candidate);
  }
}

/** Receipts and bank lines whose amounts differ can only be found by name. */
function pairingsByName(candidates: Candidate[]): Pairing[] {
  const isReceipt = ({ entry }: Candidate) =>
    !isStatementLine(entry) && !entry.descriptor && (entry.receiptId ?? entry.original) !== null;
  if (!candidates.some(isReceipt)) return [];
  return Object.values(groupBy(candidates, ({ key }) => key.slice(0, NAME_START_LENGTH)))
    .filter((group) => group.some(isReceipt))
    .flatMap(pairingsWithin)
    .filter(({ kind, entries: [a, b] }) => kind === 'join' && a.amountCents !== b.amountCents);
}

const isSettled = ({ kind, entries }: Pairing) =>
  kind === 'transfer' && entries.every(isConfirmedTransfer);

/** Proposes duplicates, joins and transfers, likeliest first. */
export function findPairs(candidates: Candidate[], dismissedIds: ReadonlySet<Id>): Match[] {
  const byAmount = Object.values(groupBy(candidates, ({ entry }) => Math.abs(entry.amountCents)));
  byAmount.forEach(markHabits);
  const pairings = byAmount
    .flatMap(pairingsWithin)
    .concat(pairingsByName(candidates))
    .sort((a, b) => Number(isSettled(b)) - Number(isSettled(a)) || a.doubt - b.doubt);

  const matches: Match[] = [];
  const matched = new Set<Transaction>();
  // A settled side can't be half of another transfer, though it may still have a copy.
  const transferred = new Set<Transaction>();
  for (const pairing of pairings) {
    const { kind, entries: pair } = pairing;
    if (pair.some((entry) => matched.has(entry))) continue;
    if (kind === 'transfer' && pair.some((entry) => transferred.has(entry))) continue;
    if (isSettled(pairing)) {
      pair.forEach((entry) => transferred.add(entry));
      continue;
    }
    const id = matchId(pair[0].id, pair[1].id);
    if (dismissedIds.has(id)) continue;
    pair.forEach((entry) => matched.add(entry));
    matches.push({ id, kind, entries: pair });
  }
  return matches;
}

/** All that can be proposed among one business's entries. An entry is in one match at most. */
export function findMatches(
  entries: readonly Transaction[],
  dismissedIds: ReadonlySet<Id>,
  billingDays?: BillingDays,
): MatchQuestion[] {
  const candidates = candidatesOf(entries, billingDays);
  const pairs = findPairs(candidates, dismissedIds);
  return [...pairs, ...findDeposits(candidates, pairs, dismissedIds)];
}
