import { difference, groupBy, partition, without } from 'es-toolkit';
import { daysBetween } from '../day';
import type { Id } from '../id';
import { reachOf } from '../matching/find-matches';
import { byMark, isMarked, joinedAmong } from '../matching/joined';
import { isStatementLine } from '../matching/match';
import type { Cents } from '../money';
import type { BankChange } from '../records/bank-change';
import { type Change, update } from '../records/changes';
import type { Transaction } from '../records/transaction';

/** A live entry behind a bank's line. */
export interface Holder {
  entry: Transaction;
  /** All the entries behind that line, this one included. */
  sharers: readonly Transaction[];
  open: BankChange | undefined;
}

/** Takes the id of a line's own entry. If the owner deleted that, the line has no holder. */
export type HolderFinder = (entryId: Id) => Holder[];

/** A merged copy has no mark of the line that it took in, and nor has a join made by 1.1.0. */
const mayHaveTakenIn = (dropped: Transaction, entry: Transaction) =>
  entry.bankTxnId === null &&
  entry.accountId === dropped.accountId &&
  Math.abs(daysBetween(entry.date, dropped.date)) <= reachOf(dropped) &&
  (isStatementLine(entry) || (entry.descriptor === dropped.descriptor && !entry.postedOn));

/** A line that was joined or merged is a deleted record. This finds the entries that took it in. */
function successorFinder(entries: readonly Transaction[]) {
  const [live, deleted] = partition(entries, ({ deletedAt }) => deletedAt === null);
  const markedBy = byMark(live.filter(isMarked));
  const linesLike = byMark(deleted.filter(isStatementLine));
  const byAmount = groupBy(live, ({ amountCents }) => amountCents);

  function joinedTo(dropped: Transaction) {
    const marked = markedBy(dropped);
    const addingUp = joinedAmong(marked, dropped);
    if (addingUp.length > 0) return addingUp;
    // The owner has changed an amount since the join, so it has what the others leave.
    const ofOthers = without(linesLike(dropped), dropped).map((line) => joinedAmong(marked, line));
    return ofOthers.every(({ length }) => length > 0) ? difference(marked, ofOthers.flat()) : [];
  }

  return (dropped: Transaction) => {
    const joined = joinedTo(dropped);
    if (joined.length > 0) return joined;
    const equals = byAmount[dropped.amountCents] ?? [];
    return equals.filter((entry) => mayHaveTakenIn(dropped, entry)).slice(0, 1);
  };
}

export function holderFinder(
  entries: readonly Transaction[],
  questions: readonly BankChange[],
): HolderFinder {
  const byId = new Map(entries.map((entry) => [entry.id, entry]));
  const openByEntry = new Map(questions.map((open) => [open.transactionId, open]));
  const asCorrected = (entry: Transaction) => {
    const open = openByEntry.get(entry.id);
    return open ? { ...entry, amountCents: open.amountCents } : entry;
  };
  const successorsOf = successorFinder(entries.map(asCorrected));
  return (entryId) => {
    const own = byId.get(entryId);
    if (!own) return [];
    const sharers = own.deletedAt
      ? successorsOf(own).flatMap(({ id }) => byId.get(id) ?? [])
      : [own];
    return sharers.map((entry) => ({ entry, sharers, open: openByEntry.get(entry.id) }));
  };
}

/** A line that others took in keeps copies out by its amount, so that must stay up to date. */
export const restateDropped = (id: Id, holders: Holder[], amountCents: Cents): Change[] =>
  holders.some(({ entry }) => entry.id !== id) ? [update('transactions', id, { amountCents })] : [];
