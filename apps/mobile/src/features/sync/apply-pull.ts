import { type Row, SCHEMAS, TABLE_NAMES, type TableName } from '@mileage/core/records/tables';
import type { PulledPage } from '@mileage/core/sync/api';
import { Q } from '@nozbe/watermelondb';
import { compact, pick } from 'es-toolkit';
import { editedColumns, IS_UNSYNCED, type Raw, SYNCED, toRaw } from '../../db/columns';
import type { RawTables } from '../../db/raw-tables';
import type { Store } from '../../db/store';
import { moveCursor, readCursor } from './cursor';

/** Columns edited here and not yet sent keep their values. The rest follow the server. */
function merge(table: TableName, remote: Row, local: Raw | undefined): Raw {
  if (!local?._changed) return toRaw(table, remote, SYNCED);
  return {
    ...toRaw(table, remote, { ...local, _status: 'updated' }),
    ...pick(local, editedColumns(local)),
  };
}

/** Returns whether it understood every row. Tables and fields that it doesn't know are left out. */
async function saveRows(tables: RawTables, pulled: PulledPage['rows']) {
  let understoodAll = true;
  for (const table of TABLE_NAMES) {
    const sent = pulled.filter((entry) => entry.table === table);
    if (sent.length === 0) continue;
    const rows = compact(
      sent.map(({ row }): Row | undefined => SCHEMAS[table].safeParse(row).data),
    );
    const local = await tables.byId(
      table,
      rows.map(({ id }) => id),
    );
    await tables.put(
      table,
      rows.map((row) => merge(table, row, local.get(row.id))),
    );
    understoodAll &&= rows.length === sent.length;
  }
  return understoodAll;
}

const HAS_UNSENT_MOVE = [
  Q.unsafeSqlExpr(IS_UNSYNCED),
  Q.where('_changed', Q.includes('businessId')),
];

/**
 * Returns whether it took a row that was moved into an erased business on this phone alone. The
 * server still has that one where it was, so it must be pulled again.
 */
async function eraseRows(tables: RawTables, erased: PulledPage['erased']) {
  if (erased.length === 0) return false;
  const idsIn = (table: TableName) =>
    erased.filter((key) => key.table === table).map(({ id }) => id);
  const businessId = idsIn('businesses');
  const isInside = Q.where('businessId', Q.oneOf(businessId));
  let tookMovedRow = false;
  for (const table of TABLE_NAMES) {
    await tables.destroy(table, { id: idsIn(table) });
    if (table === 'businesses') continue;
    tookMovedRow ||=
      (await tables.select(table, isInside, ...HAS_UNSENT_MOVE, Q.take(1))).length > 0;
    await tables.destroy(table, { businessId });
  }
  return tookMovedRow;
}

/** Pulling from the start then clears the mark of each row that the server still has. */
async function offerEverythingAgain(tables: RawTables) {
  for (const table of TABLE_NAMES) await tables.mark(table, { _status: 'created' });
}

/** Saves the page that follows the cursor, and moves the cursor on or back to the start. */
export const applyPull = (store: Store, page: PulledPage) =>
  store.transaction(async (writer, tables): Promise<'saved' | 'start-over'> => {
    const cursor = await readCursor(writer);
    const wasServerRestored = page.epoch !== cursor.epoch;
    if (wasServerRestored) {
      await offerEverythingAgain(tables);
      await moveCursor(writer, { epoch: page.epoch, revision: 0 });
      return 'start-over';
    }
    const understoodAll = await saveRows(tables, page.rows);
    const mustStartOver = await eraseRows(tables, page.erased);
    await moveCursor(writer, {
      revision: mustStartOver ? 0 : page.through,
      hasSkipped: cursor.hasSkipped || !understoodAll,
    });
    return mustStartOver ? 'start-over' : 'saved';
  });
