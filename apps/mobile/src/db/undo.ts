import type { Id } from '@mileage/core/id';
import type { Fields } from '@mileage/core/records/apply-change';
import { type Change, remove } from '@mileage/core/records/changes';
import type { RecordKey } from '@mileage/core/records/references';
import type { TableName } from '@mileage/core/records/tables';
import { groupBy, isEqual, pickBy } from 'es-toolkit';
import type { RawTables } from './raw-tables';

/** What one change did to one record. With no `edit`, it made the record. */
export interface Effect extends RecordKey {
  edit: { before: Fields; after: Fields } | null;
}

/** Two phones that delete one record agree, whatever their clocks say. */
const isStill = (field: string, now: unknown, written: unknown) =>
  field === 'deletedAt' ? (now === null) === (written === null) : isEqual(now, written);

async function isBusinessGone(tables: RawTables, id: Id) {
  return (await tables.byId('businesses', [id])).get(id)?.row.deletedAt !== null;
}

/** The changes that take back `latestFirst`. A field that has been edited again keeps its value. */
export async function reversalOf(tables: RawTables, latestFirst: Effect[]): Promise<Change[]> {
  const changes: Change[] = [];
  for (const [name, effects] of Object.entries(groupBy(latestFirst, ({ table }) => table))) {
    const table = name as TableName;
    const ids = effects.map(({ id }) => id);
    const rows = new Map<string, Fields>();
    for (const [id, { row }] of await tables.byId(table, ids)) rows.set(id, row);

    for (const { id, edit } of effects) {
      const row = rows.get(id);
      // It went with its business.
      if (!row) continue;
      if (edit) {
        const fields = pickBy(edit.before, (_, field) =>
          isStill(field, row[field], edit.after[field]),
        );
        // Moving it back into a deleted business would lose it.
        if ('businessId' in fields && (await isBusinessGone(tables, fields.businessId as Id)))
          continue;
        Object.assign(row, fields);
        changes.push({ action: 'update', table, id, fields });
      } else {
        changes.push(remove(table, id));
      }
    }
  }
  return changes;
}
