import { groupBy, sortBy } from 'es-toolkit';
import { daysBetween } from '../day';
import type { Id } from '../id';
import { haveOneSource, POSTING_DAYS } from '../matching/compare';
import { isInReach } from '../matching/find-matches';
import { type Claim, isDropped, joinsAmong, markKey, markOf, shareOut } from '../matching/joined';
import { isStatementLine } from '../matching/match';
import { outOfImport } from '../matching/resolve';
import type { Cents } from '../money';
import type { BankChange } from '../records/bank-change';
import { type Change, update } from '../records/changes';
import type { Transaction } from '../records/transaction';

/** A live entry behind a bank's line. */
export interface Holder {
  /** The line's own record, which is deleted if others took it in. */
  line: Transaction;
  entry: Transaction;
  /** All the entries behind that line, this one included. */
  sharers: readonly Transaction[];
  open: BankChange | undefined;
}

/** Takes the id of a line's own entry. If the owner deleted that, the line has no holder. */
type HolderFinder = (entryId: Id) => Holder[];

function mayHaveTakenIn(line: Transaction, entry: Transaction) {
  if (!isStatementLine(entry)) return entry.descriptor === line.descriptor && !entry.postedOn;
  // A row that took in a synced line has left its import.
  if (!isDropped(entry)) return line.source !== 'bank' || entry.importId === null;
  return (
    !haveOneSource(line, entry) && Math.abs(daysBetween(line.date, entry.date)) <= POSTING_DAYS
  );
}

const aCopy =
  (isNear: typeof isInReach): Claim =>
  (line, free) =>
    free.filter((entry) => mayHaveTakenIn(line, entry) && isNear(line, entry)).slice(0, 1);

/** Nothing bears the mark of a line that was taken for a copy, or that 1.1.0 joined. */
function mergesOf(lines: Transaction[], unlisted: readonly Transaction[]) {
  const keyOf = ({ accountId, amountCents }: Transaction) => `${accountId} ${amountCents}`;
  const equals = groupBy(unlisted, keyOf);
  const claims = [aCopy((a, b) => a.date === b.date), aCopy(isInReach)];
  return Object.entries(groupBy(lines, keyOf)).flatMap(([key, alike]) =>
    shareOut(alike, equals[key] ?? [], claims),
  );
}

/** A line that was joined or merged is a deleted record. By its id, the entries that took it in. */
function successorsAmong(entries: readonly Transaction[], twinIds: ReadonlySet<Id>) {
  const isListed = ({ id, bankTxnId }: Transaction) => bankTxnId !== null || twinIds.has(id);
  const joins = joinsAmong(entries);
  const others = entries.filter(
    (line) => isDropped(line) && !joins.has(line) && (line.source === 'bank' || isListed(line)),
  );
  const unlisted = entries.filter(
    (entry) => !isListed(entry) && (entry.deletedAt === null || joins.has(entry)),
  );
  return new Map(
    [...joins, ...mergesOf(others, unlisted)].map(([{ id }, share]) => [
      id,
      share.flatMap((entry) => joins.get(entry) ?? entry),
    ]),
  );
}

type Figure = Pick<Transaction, 'id' | 'amountCents'>;

function corrector(questions: readonly BankChange[]) {
  const amounts = new Map(questions.map((open) => [open.transactionId, open.amountCents]));
  return <Entry extends Figure>(entry: Entry): Entry => {
    const amountCents = amounts.get(entry.id);
    return amountCents === undefined ? entry : { ...entry, amountCents };
  };
}

/**
 * The entries as their bank, and so its latest files, list them while its questions wait. One that
 * it removed is left out: a line merged into that would be deleted with it.
 */
export function asReported<Entry extends Figure>(
  entries: readonly Entry[],
  questions: readonly BankChange[],
) {
  const removed = new Set(questions.flatMap((open) => (open.isRemoval ? open.transactionId : [])));
  return entries.filter(({ id }) => !removed.has(id)).map(corrector(questions));
}

/** @param twinIds The entries that the update in hand has found to be its lines. */
export function holderFinder(
  entries: readonly Transaction[],
  questions: readonly BankChange[],
  twinIds: ReadonlySet<Id> = new Set(),
): HolderFinder {
  const byId = new Map(entries.map((entry) => [entry.id, entry]));
  const openByEntry = new Map(questions.map((open) => [open.transactionId, open]));
  // Among equal entries, one whose removal waits for an answer is left to the line that is gone.
  const inTurn = sortBy(entries, [({ id }) => openByEntry.get(id)?.isRemoval ?? false]);
  const successors = successorsAmong(inTurn.map(corrector(questions)), twinIds);
  return (entryId) => {
    const line = byId.get(entryId);
    if (!line) return [];
    const behind = line.deletedAt === null ? [line] : (successors.get(entryId) ?? []);
    const sharers = behind.flatMap(({ id }) => byId.get(id) ?? []);
    return sharers.map((entry) => ({ line, entry, sharers, open: openByEntry.get(entry.id) }));
  };
}

/**
 * The bank may list a row that was dropped as another file's copy. Its entry then follows that row,
 * and outlasts the undoing of an import, as if it had taken in the bank's own line.
 */
export function tieToLine({ line, entry }: Holder): Change[] {
  const tookItIn = entry !== line && line.importId && entry.otherImportIds?.includes(line.importId);
  if (!tookItIn) return [];
  if (isStatementLine(entry))
    return entry.importId ? [update('transactions', entry.id, outOfImport(entry))] : [];
  return markKey(entry) === markKey(line) ? [] : [update('transactions', entry.id, markOf(line))];
}

/** A line that others took in keeps copies out by its amount, so that must stay up to date. */
export const restateDropped = (id: Id, holders: Holder[], amountCents: Cents): Change[] =>
  holders.some(({ entry }) => entry.id !== id) ? [update('transactions', id, { amountCents })] : [];
