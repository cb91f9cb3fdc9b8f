import { type Suggester, waitingCategory } from '../categorize/suggest';
import type { Day } from '../day';
import { derivedId, type Id } from '../id';
import { sumAmounts } from '../money';
import type { BankChange } from '../records/bank-change';
import { type Change, update, upsert } from '../records/changes';
import type { Transaction } from '../records/transaction';
import { dropQuestion, onLineChanged, onLineRemoved } from './changes';
import { holderFinder, restateDropped, tieToLine } from './holders';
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

/** What a bank's update does to the books, and which entry then stands for each of its lines. */
export async function reconcile(
  { businessId, since, lines, removedIds }: BankUpdate,
  books: NearbyBooks,
): Promise<{ changes: Change[]; held: HeldLine[] }> {
  const { entries, questions } = books;
  const heldBefore = new Map(books.held.map((line) => [line.lineId, line]));
  const removed = removedIds.flatMap((id) => heldBefore.get(id) ?? []);
  const unknown = lines.filter(({ lineId }) => !heldBefore.has(lineId));
  // A bank can remove a line and add it again under another id.
  const twins = await findTwins(unknown, [...removed, ...books.earlier], entries, questions);
  const twinIds = new Set(twins.values());
  const holdersOf = holderFinder(entries, questions, twinIds);

  const unmarked = new Set(entries.flatMap(({ id, bankTxnId }) => (bankTxnId ? [] : id)));
  const changes: Change[] = [];
  const held: HeldLine[] = [];
  for (const line of lines) {
    const before = heldBefore.get(line.lineId);
    const twinId = twins.get(line.lineId);
    const entryId = before?.entryId ?? twinId ?? derivedId('transactions', businessId, line.lineId);
    const holders = holdersOf(entryId);
    changes.push(...holders.flatMap(tieToLine));
    if (before) {
      changes.push(...holders.flatMap((holder) => onLineChanged(holder, { before, after: line })));
      if (line.amountCents !== before.amountCents)
        changes.push(...restateDropped(entryId, holders, line.amountCents));
    } else if (twinId) {
      // One that has a bank's id keeps it, or relinking would send every entry to the phones again.
      if (unmarked.has(twinId))
        changes.push(update('transactions', twinId, { bankTxnId: line.lineId }));
      for (const { open } of holders) if (open?.isRemoval) changes.push(...dropQuestion(open));
    } else {
      if ((line.postedOn ?? line.date) < since) continue;
      changes.push(newEntry(entryId, businessId, line, books.suggest));
    }
    held.push({ ...line, entryId });
  }

  const gone = new Set(removed.map(({ entryId }) => entryId));
  for (const { id } of entries) {
    if (!gone.has(id) || twinIds.has(id)) continue;
    const holders = holdersOf(id);
    changes.push(
      update('transactions', id, { bankTxnId: null }),
      ...restateDropped(id, holders, sumAmounts(holders.map(({ entry }) => entry))),
      ...holders.flatMap(onLineRemoved),
    );
  }
  return { changes, held };
}
