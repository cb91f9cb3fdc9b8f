import { type Suggester, waitingCategory } from '../categorize/suggest';
import type { Day } from '../day';
import { derivedId, type Id } from '../id';
import { isStatementLine } from '../matching/match';
import type { BankChange } from '../records/bank-change';
import { type Change, update, upsert } from '../records/changes';
import type { Transaction } from '../records/transaction';
import {
  dropQuestion,
  type Holder,
  onLineChanged,
  onLineRemoved,
  successorFinder,
} from './changes';
import type { HeldLine, IncomingLine } from './line';
import { findTwins } from './twins';

interface BankUpdate {
  businessId: Id;
  /** A new line that was posted before this day is left out, as a statement leaves it out. */
  since: Day;
  /** Added or modified. */
  lines: readonly IncomingLine[];
  removedIds: readonly string[];
}

/** The part of the books that an update can touch. */
export interface NearbyBooks {
  /** The lines of the update that this link has brought before. */
  held: readonly HeldLine[];
  /** What earlier links brought over the same days. */
  earlier: readonly HeldLine[];
  /** The entries of both, and all others around those days, deleted ones included. */
  entries: readonly Transaction[];
  questions: readonly BankChange[];
  suggest: Suggester;
}

function newEntry(id: Id, businessId: Id, line: IncomingLine, suggest: Suggester) {
  const { date, postedOn, amountCents, merchant, descriptor, accountId, original, lineId } = line;
  return upsert('transactions', {
    id,
    businessId,
    accountId,
    date,
    postedOn,
    amountCents,
    original,
    merchant,
    descriptor,
    categoryKey: waitingCategory(line, suggest),
    status: 'pending',
    source: 'bank',
    bankTxnId: lineId,
  });
}

/** A line whose entry the owner deleted has none. */
function holderFinder({ entries, questions }: NearbyBooks) {
  const byId = new Map(entries.map((entry) => [entry.id, entry]));
  const successorsOf = successorFinder(entries);
  const openByEntry = new Map(questions.map((open) => [open.transactionId, open]));
  return (line: HeldLine): Holder[] => {
    const own = byId.get(line.entryId);
    if (!own) return [];
    const sharers = own.deletedAt ? successorsOf(own) : [own];
    return sharers.map((entry) => ({ entry, sharers, open: openByEntry.get(entry.id) }));
  };
}

/** A joined line takes a new amount at once, since it is what keeps a statement's copy out. */
function amend(holders: Holder[], before: HeldLine, after: IncomingLine): Change[] {
  const { amountCents } = after;
  const changes = holders.flatMap((holder) => onLineChanged(holder, { before, after }));
  const isJoined = holders.some(({ entry }) => !isStatementLine(entry));
  return isJoined && amountCents !== before.amountCents
    ? [...changes, update('transactions', before.entryId, { amountCents })]
    : changes;
}

/** What a bank's update does to the books, and which entry then stands for each of its lines. */
export async function reconcile(
  { businessId, since, lines, removedIds }: BankUpdate,
  books: NearbyBooks,
): Promise<{ changes: Change[]; held: HeldLine[] }> {
  const holdersOf = holderFinder(books);
  const heldBefore = new Map(books.held.map((line) => [line.lineId, line]));
  const removed = removedIds.flatMap((id) => heldBefore.get(id) ?? []);
  const unknown = lines.filter(({ lineId }) => !heldBefore.has(lineId));
  // A bank can remove a line and add it again under another id.
  const twins = await findTwins(unknown, [...removed, ...books.earlier], books.entries);

  const unmarked = new Set(books.entries.flatMap(({ id, bankTxnId }) => (bankTxnId ? [] : id)));
  const changes: Change[] = [];
  const held: HeldLine[] = [];
  for (const line of lines) {
    const before = heldBefore.get(line.lineId);
    const twinId = twins.get(line.lineId);
    const entryId = before?.entryId ?? twinId ?? derivedId('transactions', businessId, line.lineId);
    if (before) {
      changes.push(...amend(holdersOf(before), before, line));
    } else if (twinId) {
      // One that has a bank's id keeps it, or relinking would send every entry to the phones again.
      if (unmarked.has(twinId))
        changes.push(update('transactions', twinId, { bankTxnId: line.lineId }));
      for (const { open } of holdersOf({ ...line, entryId }))
        if (open?.isRemoval) changes.push(...dropQuestion(open));
    } else {
      if ((line.postedOn ?? line.date) < since) continue;
      changes.push(newEntry(entryId, businessId, line, books.suggest));
    }
    held.push({ ...line, entryId });
  }

  const stillListed = new Set(twins.values());
  const gone = new Map(removed.map((line) => [line.entryId, line]));
  for (const { id } of books.entries) {
    const line = gone.get(id);
    if (!line || stillListed.has(id)) continue;
    changes.push(
      update('transactions', id, { bankTxnId: null }),
      ...holdersOf(line).flatMap(onLineRemoved),
    );
  }
  return { changes, held };
}
