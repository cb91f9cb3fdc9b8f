import type { Instant } from '@mileage/core/day';
import type { Id } from '@mileage/core/id';
import {
  applyChange,
  changedFields,
  type Fields,
  givenFields,
} from '@mileage/core/records/apply-change';
import type { Change } from '@mileage/core/records/changes';
import type { TableName } from '@mileage/core/records/tables';
import { chunk, groupBy, pick, union } from 'es-toolkit';
import { editedColumns, type Held, type SyncStanding } from './columns';
import type { RawTables } from './raw-tables';
import type { Effect } from './undo';

/** The screen gets a turn between two slices, while SQLite works on its own thread. */
export const CHANGES_PER_SLICE = 500;

function marksOfNew(change: Change): SyncStanding {
  // Another phone may have made the same id. A `create` then yields to it; an `upsert` doesn't.
  const insisted =
    change.action === 'upsert' ? union(Object.keys(givenFields(change)), ['deletedAt']) : [];
  return { _status: 'created', _changed: insisted.join(), _refusal: null, _version: 0 };
}

const marksOfEdited = ({ standing }: Held, columns: string[]): SyncStanding => ({
  _status: standing._status === 'created' ? 'created' : 'updated',
  _changed: union(editedColumns(standing), columns).join(),
  _refusal: null,
  _version: standing._version,
});

async function writeToTable(
  tables: RawTables,
  table: TableName,
  changes: (Change & { id: Id })[],
  now: Instant,
): Promise<Effect[]> {
  const stored = await tables.byId(
    table,
    changes.map(({ id }) => id),
  );
  const written = new Map<Id, Held>();
  const effects: Effect[] = [];
  for (const change of changes) {
    const { id } = change;
    const before = written.get(id) ?? stored.get(id);
    const row = applyChange(change, before?.row, now);
    if (!row || row === before?.row) continue;
    if (before) {
      const columns = changedFields(before.row, row);
      if (columns.length === 0) continue;
      written.set(id, { row, standing: marksOfEdited(before, columns) });
      const edited = (fields: Fields) => pick(fields, columns);
      effects.push({ table, id, edit: { before: edited(before.row), after: edited(row) } });
    } else {
      written.set(id, { row, standing: marksOfNew(change) });
      effects.push({ table, id, edit: null });
    }
  }
  await tables.put(table, [...written.values()]);
  return effects;
}

/** Applies `changes`, marks them for sync, and returns what they did, in order. */
export async function writeChanges(
  tables: RawTables,
  changes: readonly Change[],
  now: Instant,
  newId: () => Id,
): Promise<Effect[]> {
  const effects: Effect[] = [];
  for (const slice of chunk(changes, CHANGES_PER_SLICE)) {
    const identified = slice.map((change) => ({ ...change, id: change.id ?? newId() }));
    for (const [table, alike] of Object.entries(groupBy(identified, (change) => change.table))) {
      effects.push(...(await writeToTable(tables, table as TableName, alike, now)));
    }
  }
  return effects;
}
