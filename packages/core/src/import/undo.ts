import { union } from 'es-toolkit';
import type { Instant } from '../day';
import type { Id } from '../id';
import { type Change, update } from '../records/changes';
import { MAX_OTHER_IMPORTS } from '../records/fields';
import type { CategoryKey } from '../tax/categories';

export interface ImportedRecord {
  table: 'transactions' | 'trips';
  id: Id;
  otherImportIds: Id[] | null;
  categoryKey: CategoryKey | null;
}

/** Notes that these imports list a record too. */
export const alsoListedIn = (record: Pick<ImportedRecord, 'otherImportIds'>, importIds: Id[]) => ({
  otherImportIds: union(record.otherImportIds ?? [], importIds).slice(-MAX_OTHER_IMPORTS),
});

/** Which of the remaining imports keeps a record when its own is undone, if any does. */
export const heirOf = ({ otherImportIds }: ImportedRecord, remaining: ReadonlySet<Id>) =>
  otherImportIds?.find((id) => remaining.has(id));

/**
 * A record that the owner deletes keeps its `importId`, and stays deleted when its file comes again.
 * One taken back with its import loses it, and can come again.
 */
export function takeBack(record: ImportedRecord, remaining: ReadonlySet<Id>, now: Instant): Change {
  const importId = heirOf(record, remaining);
  return update(
    record.table,
    record.id,
    importId ? { importId } : { importId: null, deletedAt: now },
  );
}
