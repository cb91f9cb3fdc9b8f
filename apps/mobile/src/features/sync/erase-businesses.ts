import type { Id } from '@mileage/core/id';
import { REFERENCES, TABLE_NAMES } from '@mileage/core/records/tables';
import { Q } from '@nozbe/watermelondb';
import { editedColumns, IS_UNSYNCED } from '../../db/columns';
import type { RawTables } from '../../db/raw-tables';

const CONTENTS = TABLE_NAMES.filter((table) => table !== 'businesses');

const HAS_UNSENT_MOVE = [
  Q.unsafeSqlExpr(IS_UNSYNCED),
  Q.where('_changed', Q.includes('businessId')),
];

/** Gives up the moves into these businesses that this phone alone made, but not the rows' other edits. */
async function cancelMoves(tables: RawTables, businessIds: Id[]) {
  const isInside = Q.where('businessId', Q.oneOf(businessIds));
  let hasCanceled = false;
  for (const table of CONTENTS) {
    for (const raw of await tables.select(table, isInside, ...HAS_UNSENT_MOVE)) {
      const kept = editedColumns(raw).filter((column) => !(column in REFERENCES));
      await tables.mark(table, { _changed: kept.join(), _refusal: null }, { id: [raw.id] });
      hasCanceled = true;
    }
  }
  return hasCanceled;
}

/**
 * Destroys what is left in erased businesses, and returns whether it has. It can't while one holds a
 * row that the server still has elsewhere: pulling from the start must first put that one back.
 */
export async function eraseContents(tables: RawTables, businessIds: Id[]) {
  if (await cancelMoves(tables, businessIds)) return false;
  for (const table of CONTENTS) await tables.destroy(table, { businessId: businessIds });
  return true;
}
