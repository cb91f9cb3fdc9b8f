import { changesFor } from '@mileage/core/advisor/proposals';
import type { Id } from '@mileage/core/id';
import type { Proposal } from '@mileage/core/records/advisor-message';
import { type Change, update } from '@mileage/core/records/changes';
import { Q } from '@nozbe/watermelondb';
import type { Reader, Store, Undo } from '../../db/store';
import { listCosts } from '../trips/queries';

/** The latest messages, oldest first. A question and its answer are saved at the same instant. */
export async function listMessages(reader: Reader, businessId: Id, limit: number) {
  const newestFirst = [Q.sortBy('createdAt', Q.desc), Q.sortBy('role')];
  const messages = await reader.list(
    'advisorMessages',
    Q.where('businessId', businessId),
    ...newestFirst,
    Q.take(limit),
  );
  return messages.reverse();
}

/** The edit that applying would make. Null if the record has changed since the proposal. */
async function proposedChanges(reader: Reader, proposal: Proposal) {
  const { id } = proposal.before;
  return changesFor(proposal, {
    entry: await reader.find('transactions', id),
    trip: await reader.find('trips', id),
    costs: await listCosts(reader, [id]),
  });
}

/** Checks and writes in one step, so that no sync can slip in between. Null means refused. */
export const decide = (
  store: Store,
  messageId: Id,
  index: number,
  status: Proposal['status'],
): Promise<Undo | null> =>
  store.transaction(async (writer) => {
    const { proposals = [] } = (await writer.find('advisorMessages', messageId)) ?? {};
    const proposal = proposals[index];
    if (proposal?.status !== 'open') return null;
    const changes: Change[] | null =
      status === 'applied' ? await proposedChanges(writer, proposal) : [];
    const decided = proposals.map((each) => (each === proposal ? { ...each, status } : each));
    return (
      changes &&
      writer.write([...changes, update('advisorMessages', messageId, { proposals: decided })])
    );
  });
