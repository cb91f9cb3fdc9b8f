import { groupBy, sortBy } from 'es-toolkit';
import type { Id } from '../id';
import { isInReach } from '../matching/find-matches';
import { type Claim, isDropped, joinsAmong, shareOut } from '../matching/joined';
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

const mayHaveTakenIn = (line: Transaction, entry: Transaction) =>
  isStatementLine(entry) || (entry.descriptor === line.descriptor && !entry.postedOn);

const aCopy =
  (isNear: typeof isInReach): Claim =>
  (line, free) =>
    free.filter((entry) => mayHaveTakenIn(line, entry) && isNear(line, entry)).slice(0, 1);

/** A merged copy has no mark of the line that it took in, and nor has a join made by 1.1.0. */
function mergesOf(lines: Transaction[], entries: readonly Transaction[]) {
  const keyOf = ({ accountId, amountCents }: Transaction) => `${accountId} ${amountCents}`;
  const unlisted = entries.filter((entry) => entry.deletedAt === null && entry.bankTxnId === null);
  const equals = groupBy(unlisted, keyOf);
  const claims = [aCopy((a, b) => a.date === b.date), aCopy(isInReach)];
  return Object.entries(groupBy(lines, keyOf)).flatMap(([key, alike]) =>
    shareOut(alike, equals[key] ?? [], claims),
  );
}

/** A line that was joined or merged is a deleted record. By its id, the entries that took it in. */
function successorsAmong(entries: readonly Transaction[]) {
  const joins = joinsAmong(entries);
  const others = entries.filter(
    (line) => isDropped(line) && !joins.has(line) && (line.source === 'bank' || line.bankTxnId),
  );
  return new Map([...joins, ...mergesOf(others, entries)].map(([{ id }, share]) => [id, share]));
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
  // Among equal entries, one whose removal waits for an answer is left to the line that is gone.
  const inTurn = sortBy(entries, [({ id }) => openByEntry.get(id)?.isRemoval ?? false]);
  const successors = successorsAmong(inTurn.map(asCorrected));
  return (entryId) => {
    const own = byId.get(entryId);
    const behind = own?.deletedAt === null ? [own] : (successors.get(entryId) ?? []);
    const sharers = behind.flatMap(({ id }) => byId.get(id) ?? []);
    return sharers.map((entry) => ({ entry, sharers, open: openByEntry.get(entry.id) }));
  };
}

/** A line that others took in keeps copies out by its amount, so that must stay up to date. */
export const restateDropped = (id: Id, holders: Holder[], amountCents: Cents): Change[] =>
  holders.some(({ entry }) => entry.id !== id) ? [update('transactions', id, { amountCents })] : [];
