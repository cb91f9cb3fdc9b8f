import type { Instant } from '@mileage/core/day';
import type { Id } from '@mileage/core/id';
import type { Fields } from '@mileage/core/records/apply-change';
import { parserOf } from '@mileage/core/records/parsers';
import { TABLE_NAMES, type TableName } from '@mileage/core/records/tables';
import type { PulledPage } from '@mileage/core/sync/api';
import { chunk, groupBy, memoize, pick, union } from 'es-toolkit';
import { editedColumns, type Held, SYNCED } from '../../db/columns';
import type { RawTables } from '../../db/raw-tables';
import type { Store } from '../../db/store';
import { CHANGES_PER_SLICE } from '../../db/write-changes';
import { cursorSetting, readCursor } from './cursor';
import { eraseContents } from './erase-businesses';

/** Columns edited here and not yet sent keep their values. The rest follow the server. */
function merge(remote: Held, { row, standing }: Held): Held {
  if (!standing._changed) return remote;
  return {
    row: { ...remote.row, ...pick(row as Fields, editedColumns(standing)) },
    standing: { ...standing, _status: 'updated', _version: remote.standing._version },
  };
}

/**
 * A copy that is ahead of the server's holds edits which a restore has lost, and pushing it gives
 * them back. In an erased business it means only that another phone moved an older copy out.
 */
function keptIfAhead(remote: Held, { row, standing }: Held, erasing: Id[]): Held | null {
  const isErased = 'businessId' in row && erasing.includes(row.businessId);
  return standing._version > remote.standing._version && !isErased
    ? { row, standing: { ...standing, _status: 'updated', _refusal: null } }
    : null;
}

function understood(table: TableName, sent: PulledPage['rows']) {
  const parser = parserOf(table);
  const standingAt = memoize((_version: number) => ({ ...SYNCED, _version }));
  const records: Held[] = [];
  for (const { row, version } of sent) {
    const { data } = parser.safeParse(row);
    if (data) records.push({ row: data, standing: standingAt(version) });
  }
  return records;
}

async function saveSlice(tables: RawTables, table: TableName, remotes: Held[], erasing: Id[]) {
  const locals = await tables.byId(
    table,
    remotes.map(({ row }) => row.id),
  );
  await tables.put(
    table,
    remotes.map((remote) => {
      const local = locals.get(remote.row.id);
      return local ? (keptIfAhead(remote, local, erasing) ?? merge(remote, local)) : remote;
    }),
  );
}

/** Returns whether it understood every row. Tables and fields that it doesn't know are left out. */
async function saveRows(tables: RawTables, pulled: PulledPage['rows'], erasing: Id[]) {
  const byTable = groupBy(pulled, ({ table }) => table);
  let understoodAll = true;
  for (const table of TABLE_NAMES) {
    for (const sent of chunk(byTable[table] ?? [], CHANGES_PER_SLICE)) {
      const remotes = understood(table, sent);
      await saveSlice(tables, table, remotes, erasing);
      understoodAll &&= remotes.length === sent.length;
    }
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
  store.repeatable(async (writer, tables): Promise<'saved' | 'start-over'> => {
    const cursor = await readCursor(writer);
    const wasServerRestored = page.epoch !== cursor.epoch || page.latest < cursor.revision;
    if (wasServerRestored) {
      await offerEverythingAgain(tables);
      await writer.setLocal(cursorSetting, { ...cursor, epoch: page.epoch, revision: 0 });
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
    await writer.setLocal(cursorSetting, {
      ...cursor,
      revision: mustStartOver ? 0 : page.through,
      hasSkipped: cursor.hasSkipped || !understoodAll,
      erasing: hasErased ? [] : erasing,
      caughtUpAt: isLastPage && !mustStartOver ? now : cursor.caughtUpAt,
    });
    return mustStartOver ? 'start-over' : 'saved';
  });
