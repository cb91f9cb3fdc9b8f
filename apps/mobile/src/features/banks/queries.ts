import type { Id } from '@mileage/core/id';
import { Q } from '@nozbe/watermelondb';
import { keyBy } from 'es-toolkit';
import type { Reader } from '../../db/store';

/** The banks' unanswered changes to this business's entries, each with its entry. */
export async function listBankChanges(reader: Reader, businessId: Id) {
  const changes = await reader.list('bankChanges', Q.sortBy('createdAt'));
  if (changes.length === 0) return [];
  const ids = changes.map(({ transactionId }) => transactionId);
  const entries = keyBy(
    await reader.list('transactions', Q.where('id', Q.oneOf(ids))),
    ({ id }) => id,
  );
  return changes.flatMap((change) => {
    const entry = entries[change.transactionId];
    return entry?.businessId === businessId ? { change, entry } : [];
  });
}
