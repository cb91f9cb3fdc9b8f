import type { Suggester } from '../categorize/suggest';
import type { Describable, Reason } from '../categorize/suggestion';
import type { Id } from '../id';
import type { Match } from '../matching/match';
import { type Change, update } from '../records/changes';
import type { Transaction } from '../records/transaction';

export type Decision = Pick<Transaction, 'categoryKey' | 'isBusiness'>;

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

export const isSameDecision = (a: Decision, b: Decision | null) =>
  a.categoryKey === b?.categoryKey && a.isBusiness === b.isBusiness;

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

export type ReviewItem = EntryItem | Match;

/** An entry that may be half of a pair appears only as that question, so it can't be waved through. */
export function reviewItems(
  entries: readonly Transaction[],
  matches: readonly Match[],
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

export const confirmAs = (id: Id, { categoryKey, isBusiness }: Decision): Change =>
  update('transactions', id, { categoryKey, isBusiness, status: 'confirmed' });

export const confirmProposals = (items: readonly ReviewItem[]): Change[] =>
  items.flatMap((item) =>
    item.kind === 'entry' && item.proposal ? confirmAs(item.id, item.proposal) : [],
  );
