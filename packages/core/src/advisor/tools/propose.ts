import { z } from 'zod';
import { isSameDecision, lacksAmount } from '../../books/review';
import { Id } from '../../id';
import { EntrySnapshot, ProposedUse, TripSnapshot } from '../../records/advisor-message';
import type { Transaction } from '../../records/transaction';
import { tripUse } from '../../trips/standing';
import { type AdvisorBooks, defineTool, refused } from './tool';
import { CategoryInput } from './totals';

const UNKNOWN = 'This business has no such record.';
const NO_CHANGE = 'The record is like that already.';

/** Applying confirms an entry, so whatever the review queue would ask first is an obstacle. */
async function obstacleTo(entry: Transaction, books: AdvisorBooks) {
  if (entry.paymentId) return 'The entries of a payment can’t be changed.';
  if (entry.splits) return 'It is split into parts, so the owner must edit it.';
  if (lacksAmount(entry)) return 'It has no amount yet, so the owner must edit it.';
  if (entry.status === 'pending' && (await books.matchOf(entry))) {
    return 'It may be a duplicate or half of a transfer. The owner must settle that in the review queue.';
  }
  return null;
}

export const proposeEntryChange = defineTool(
  'Shows the owner a card that would confirm a transaction with this category or business mark. It changes nothing.',
  z.object({
    id: z.string().pipe(Id),
    category: CategoryInput,
    is_business: z.boolean().nullish(),
  }),
  async ({ id, category, is_business }, { books, say }) => {
    const entry = await books.entry(id);
    if (!entry) return refused(UNKNOWN);
    const obstacle = await obstacleTo(entry, books);
    if (obstacle) return refused(obstacle);
    const after = {
      categoryKey: category ?? entry.categoryKey,
      isBusiness: is_business ?? entry.isBusiness,
    };
    if (after.isBusiness && !after.categoryKey) return refused('Give a category.');
    if (entry.status === 'confirmed' && isSameDecision(entry, after)) return refused(NO_CHANGE);
    return {
      findings: [say.proposed],
      proposal: { kind: 'entry', before: EntrySnapshot.parse(entry), after, status: 'open' },
    };
  },
);

export const proposeTripChange = defineTool(
  'Shows the owner a card that would classify a trip. It changes nothing.',
  z.object({ id: z.string().pipe(Id), use: ProposedUse }),
  async ({ id, use }, { books, say }) => {
    const trip = await books.trip(id);
    if (!trip) return refused(UNKNOWN);
    if (tripUse(trip) === use) return refused(NO_CHANGE);
    return {
      findings: [say.proposed],
      proposal: { kind: 'trip', before: TripSnapshot.parse(trip), after: use, status: 'open' },
    };
  },
);
