import { groupBy, sortBy } from 'es-toolkit';
import { habitKey, type Suggester } from '../categorize/suggest';
import type { Describable, Reason } from '../categorize/suggestion';
import type { Id } from '../id';
import type { MatchQuestion } from '../matching/match';
import { type Change, update } from '../records/changes';
import type { Transaction } from '../records/transaction';

export type Decision = Pick<Transaction, 'categoryKey' | 'isBusiness'> &
  Partial<Pick<Transaction, 'splits'>>;

/** How an entry would be confirmed, and why. */
export interface Proposal extends Decision {
  reason: Reason | { kind: 'own' };
}

type Undecided = Describable & Partial<Pick<Transaction, 'source' | 'splits' | 'isBusiness'>>;

/** What the owner has already decided about an entry stands. Otherwise the suggester speaks. */
export function proposalFor(entry: Undecided, suggest: Suggester): Proposal | null {
  const { categoryKey = null, isBusiness = true, splits, source } = entry;
  const isOwnDecision = splits || !isBusiness || (source === 'manual' && categoryKey);
  return isOwnDecision ? { categoryKey, isBusiness, reason: { kind: 'own' } } : suggest(entry);
}

/** A personal entry counts nowhere, whatever its category. */
const outcomeOf = ({ categoryKey, isBusiness }: Decision) =>
  isBusiness ? categoryKey : 'personal';

export const isSameDecision = (a: Decision, b: Decision | null) =>
  b !== null && outcomeOf(a) === outcomeOf(b);

/** Its receipt couldn't be read, or gave only a total in another currency. */
export const lacksAmount = ({ amountCents, original, source }: Transaction) =>
  amountCents === 0 || (source === 'receipt' && Math.abs(amountCents) === original?.amountCents);

export interface EntryItem {
  id: Id;
  kind: 'entry';
  entry: Transaction;
  /** Null when there is nothing to confirm yet: no category is known, or no amount was read. */
  proposal: Proposal | null;
}

export type ReviewItem = EntryItem | MatchQuestion;

/** An entry that may be part of a match appears only as that question, so it can't be waved through. */
export function reviewItems(
  entries: readonly Transaction[],
  matches: readonly MatchQuestion[],
  suggest: Suggester,
): ReviewItem[] {
  const paired = new Set(matches.flatMap((match) => match.entries.map(({ id }) => id)));
  const single = entries
    .filter(({ id, status }) => status === 'pending' && !paired.has(id))
    .map((entry): EntryItem => ({
      id: entry.id,
      kind: 'entry',
      entry,
      proposal: lacksAmount(entry) ? null : proposalFor(entry, suggest),
    }));
  return [...matches, ...single];
}

/** Items that one answer settles. */
export type Alike<Item extends ReviewItem> = [Item, ...Item[]];

/** Null for what needs a look of its own: a possible duplicate, a receipt, a split, a check. */
function likenessOf(item: ReviewItem): string | null {
  const payeeOf = ({ merchant, amountCents }: Transaction) => habitKey(merchant, amountCents > 0);
  if (item.kind === 'transfer') {
    return item.entries.flatMap((entry) => [entry.accountId, payeeOf(entry) ?? entry.id]).join();
  }
  if (item.kind !== 'entry') return null;
  const { entry, proposal } = item;
  if (entry.receiptId || entry.splits || lacksAmount(entry)) return null;
  const payee = payeeOf(entry) ?? (entry.tripId && 'trip');
  return payee && `${payee} ${proposal && outcomeOf(proposal)}`;
}

/** Gathers the items with one merchant and one proposal. The largest groups come first. */
export function groupAlike(items: readonly ReviewItem[]) {
  const groups = Object.values(groupBy(items, (item) => likenessOf(item) ?? item.id));
  return sortBy(groups as Alike<ReviewItem>[], [({ length }) => -length]);
}

export const confirmAs = (id: Id, { categoryKey, isBusiness, splits }: Decision): Change =>
  update('transactions', id, {
    categoryKey,
    isBusiness,
    ...(splits && { splits }),
    status: 'confirmed',
  });

export const confirmProposals = (items: readonly ReviewItem[]): Change[] =>
  items.flatMap((item) =>
    item.kind === 'entry' && item.proposal ? confirmAs(item.id, item.proposal) : [],
  );
