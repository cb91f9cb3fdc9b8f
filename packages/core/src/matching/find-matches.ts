import { groupBy, sumBy } from 'es-toolkit';
import { dayNumber, daysBetween } from '../day';
import type { Id } from '../id';
import type { Transaction } from '../records/transaction';
import { type Candidate, candidatesOf } from './candidate';
import { compare, DEPOSIT_DAYS, mayBeDepositOf, type Pairing } from './compare';
import { findDeposits } from './deposits';
import {
  type BillingDays,
  isConfirmedTransfer,
  isEarlyJoin,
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

export const isInReach = (entry: Transaction, other: Transaction) =>
  Math.abs(daysBetween(entry.date, other.date)) <= reachOf(entry);

/** Keeps the work linear when hundreds of entries in a week share an amount. */
const MAX_NEIGHBOURS = 40;
const NAME_START_LENGTH = 4;
const REGULAR_DAYS = 35;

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

/** Those that have a like one within so many days. `lines` is in date order. */
function repeated(lines: Candidate[], days: number, likenessOf: (line: Candidate) => string) {
  const latest = new Map<string, Candidate>();
  return lines.flatMap((line) => {
    const likeness = `${line.entry.amountCents} ${likenessOf(line)}`;
    const before = latest.get(likeness);
    latest.set(likeness, line);
    return before && line.day - before.day <= days ? [before, line] : [];
  });
}

/** A charge that one source lists twice within the window is a habit. */
function markRepeats(group: Candidate[]) {
  if (group.length < 2) return;
  const lines = group.filter(({ entry }) => isStatementLine(entry));
  const bySource = ({ entry, key }: Candidate) => `${entry.importId ?? entry.accountId} ${key}`;
  for (const line of repeated(lines, MATCH_WINDOW_DAYS, bySource)) line.isHabit = true;
  if (!group.some(({ billedOn }) => billedOn)) return;
  for (const line of repeated(lines, REGULAR_DAYS, ({ key }) => key)) line.isRegular = true;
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

function likeliest(pairings: Pairing[], dismissedIds: ReadonlySet<Id>) {
  pairings.sort((a, b) => Number(isSettled(b)) - Number(isSettled(a)) || a.doubt - b.doubt);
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
    const id = matchId(...pair.map((entry) => entry.id));
    if (dismissedIds.has(id)) continue;
    pair.forEach((entry) => matched.add(entry));
    matches.push({ id, kind, entries: pair });
  }
  return matches;
}

/**
 * A check that comes each Monday and is banked on Friday lies nearer to the Friday before. Paired
 * that way, the first check and the last deposit would both count. So lines after their entries go
 * first, where that settles more of one amount's entries, or older ones.
 */
function keptInStep(pairings: Pairing[], dismissedIds: ReadonlySet<Id>) {
  if (!pairings.some(isEarlyJoin)) return pairings;
  const shifted = pairings.map((one) =>
    isEarlyJoin(one) ? { ...one, doubt: one.doubt + MATCH_WINDOW_DAYS } : one,
  );
  const settledBy = (some: Pairing[]) =>
    likeliest(some, dismissedIds).flatMap((one) => one.entries);
  const [nearest, later] = [settledBy(pairings), settledBy(shifted)];
  const dayOf = ({ date }: Transaction) => dayNumber(date);
  const gain = later.length - nearest.length || sumBy(nearest, dayOf) - sumBy(later, dayOf);
  return gain >= 0 ? shifted : pairings;
}

/** Proposes duplicates, joins and transfers, likeliest first. */
export function findPairs(candidates: Candidate[], dismissedIds: ReadonlySet<Id>): Match[] {
  const byAmount = Object.values(groupBy(candidates, ({ entry }) => Math.abs(entry.amountCents)));
  byAmount.forEach(markRepeats);
  const pairings = byAmount.flatMap((group) => keptInStep(pairingsWithin(group), dismissedIds));
  return likeliest(pairings.concat(pairingsByName(candidates)), dismissedIds);
}

/**
 * All that can be proposed among one business's entries. An entry is in one match at most.
 *
 * @param entries With the deleted ones: a line that was joined can still have a copy.
 */
export function findMatches(
  entries: readonly Transaction[],
  dismissedIds: ReadonlySet<Id>,
  billingDays?: BillingDays,
): MatchQuestion[] {
  const candidates = candidatesOf(entries, billingDays);
  const pairs = findPairs(candidates, dismissedIds);
  return [...pairs, ...findDeposits(candidates, pairs, dismissedIds)];
}
