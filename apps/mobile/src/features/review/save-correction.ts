import { isSameDecision } from '@mileage/core/books/review';
import { ruleFor } from '@mileage/core/categorize/suggest';
import type { Id } from '@mileage/core/id';
import type { Change } from '@mileage/core/records/changes';
import type { Reader, Store, Undo } from '../../db/store';
import { loadSuggester } from '../transactions/load-suggester';

/** Habits follow the latest entry by date. A correction to an earlier one needs a rule to be heard. */
async function lessonOf(reader: Reader, id: Id): Promise<Change[]> {
  const entry = await reader.find('transactions', id);
  if (!entry?.merchant || !entry.categoryKey || entry.splits) return [];
  const { businessId, merchant, categoryKey, isBusiness } = entry;
  const next = (await loadSuggester(reader, businessId))(entry);
  const isUnheard = next?.reason.kind === 'history' && !isSameDecision(entry, next);
  return isUnheard ? [ruleFor(businessId, merchant, { categoryKey, isBusiness })] : [];
}

/** Saves changes that overrule the suggestion for entry `id`, so that the next suggestion follows it. */
export async function saveCorrection(store: Store, id: Id, ...changes: Change[]): Promise<Undo> {
  const undoChange = await store.write(changes);
  const undoLesson = await store.write(await lessonOf(store, id));
  return () => undoLesson().then(undoChange);
}
