import type { Instant } from '@mileage/core/day';
import type { Id } from '@mileage/core/id';
import { parserOf } from '@mileage/core/records/parsers';
import { type Row, TABLE_NAMES, type TableName } from '@mileage/core/records/tables';
import type { PulledPage } from '@mileage/core/sync/api';
import { pick, union } from 'es-toolkit';
import { editedColumns, type Raw, SYNCED, toRaw } from '../../db/columns';
import type { RawTables } from '../../db/raw-tables';
import type { Store } from '../../db/store';
import { moveCursor, readCursor } from './cursor';
import { eraseContents } from './erase-businesses';

/** Columns edited here and not yet sent keep their values. The rest follow the server. */
function merge(table: TableName, remote: Row, _version: number, local: Raw | undefined): Raw {
  if (!local?._changed) return toRaw(table, remote, { ...SYNCED, _version });
  return {
    ...toRaw(table, remote, { ...local, _status: 'updated', _version }),
    ...pick(local, editedColumns(local)),
  };
}

/**
 * A copy that is ahead of the server's holds edits which a restore has lost, and pushing it gives
 * them back. In an erased business it means only that another phone moved an older copy out.
 */
const keptIfAhead = (version: number, local: Raw | undefined, erasing: Id[]): Raw | undefined =>
  local && local._version > version && erasing.every((id) => id !== local.businessId)
    ? { ...local, _status: 'updated', _refusal: null }
    : undefined;

/** Returns whether it understood every row. Tables and fields that it doesn't know are left out. */
async function saveRows(tables: RawTables, pulled: PulledPage['rows'], erasing: Id[]) {
  let understoodAll = true;
  for (const table of TABLE_NAMES) {
    const sent = pulled.filter((entry) => entry.table === table);
    if (sent.length === 0) continue;
    const rows = sent.flatMap(({ row, version }) => {
      const { data } = parserOf(table).safeParse(row);
      return data ? { row: data, version } : [];
    });
    const local = await tables.byId(
      table,
      rows.map(({ row }) => row.id),
    );
    await tables.put(
      table,
      rows.map(({ row, version }) => {
        const held = local.get(row.id);
        return keptIfAhead(version, held, erasing) ?? merge(table, row, version, held);
      }),
    );
    understoodAll &&= rows.length === sent.length;
  }
  return understoodAll;
}

const idsIn = (erased: PulledPage['erased'], table: TableName) =>
  erased.filter((key) => key.table === table).map(({ id }) => id);

async function eraseRows(tables: RawTables, erased: PulledPage['erased']) {
  if (erased.length === 0) return;
  for (const table of TABLE_NAMES) await tables.destroy(table, { id: idsIn(erased, table) });
}

/** Pulling from the start then clears the mark of each row that the server still has. */
async function offerEverythingAgain(tables: RawTables) {
  for (const table of TABLE_NAMES) await tables.mark(table, { _status: 'created' });
}

/** Saves the page that follows the cursor, and moves the cursor on or back to the start. */
export const applyPull = (store: Store, page: PulledPage, now: Instant) =>
  store.transaction(async (writer, tables): Promise<'saved' | 'start-over'> => {
    const cursor = await readCursor(writer);
    const wasServerRestored = page.epoch !== cursor.epoch || page.latest < cursor.revision;
    if (wasServerRestored) {
      await offerEverythingAgain(tables);
      await moveCursor(writer, { epoch: page.epoch, revision: 0 });
      return 'start-over';
    }
    const erasing = union(cursor.erasing, idsIn(page.erased, 'businesses'));
    const understoodAll = await saveRows(tables, page.rows, erasing);
    await eraseRows(tables, page.erased);

    const isLastPage = page.through >= page.latest;
    // Until the last page, news may yet come that a record was moved out of an erased business.
    const isTimeToErase = erasing.length > 0 && isLastPage;
    const hasErased = isTimeToErase && (await eraseContents(tables, erasing));
    const mustStartOver = isTimeToErase && !hasErased;
    await moveCursor(writer, {
      revision: mustStartOver ? 0 : page.through,
      hasSkipped: cursor.hasSkipped || !understoodAll,
      erasing: hasErased ? [] : erasing,
      caughtUpAt: isLastPage && !mustStartOver ? now : cursor.caughtUpAt,
    });
    return mustStartOver ? 'start-over' : 'saved';
  });
