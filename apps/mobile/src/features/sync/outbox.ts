import { utf8fromString } from '@exodus/bytes/utf8.js';
import type { Instant } from '@mileage/core/day';
import { Id } from '@mileage/core/id';
import { keyText } from '@mileage/core/records/references';
import { TABLE_NAMES, type TableName } from '@mileage/core/records/tables';
import { type PushAnswer, PushedRow, SharedFields } from '@mileage/core/sync/api';
import { firstPage, type PageLimits } from '@mileage/core/sync/pages';
import { takeOutShared } from '@mileage/core/sync/shared-fields';
import { groupBy, intersectionBy, union } from 'es-toolkit';
import { z } from 'zod';
import { editedColumns, IS_UNSYNCED, type Raw, SYNCED, toRow } from '../../db/columns';
import type { RawTables } from '../../db/raw-tables';
import { localQueue, localSetting, type Queued, type Reader, type Store } from '../../db/store';
import { cursorSetting, readCursor } from './cursor';
import { releaseDependents } from './refused-rows';

const StagedRow = PushedRow.extend({ table: z.enum(TABLE_NAMES), isNew: z.boolean() });
type StagedRow = z.infer<typeof StagedRow>;

const StagedPush = z.object({
  id: Id,
  previousId: Id.nullable(),
  shared: SharedFields,
  rows: z.array(StagedRow),
});
export type StagedPush = Queued<z.infer<typeof StagedPush>>;

/**
 * The pushes whose answers haven't come. Each is sent again as it is, under the same id, so a retry
 * can never overwrite what another phone wrote after the first attempt.
 */
export const outbox = localQueue('sync.outbox', z.compile(StagedPush));

const lastAnsweredId = localSetting('sync.lastAnsweredId', Id.nullable(), null);

// A row goes after those it refers to. A deleted business goes last, after rows moved out of it.
const SENDING_ORDER = [
  ...TABLE_NAMES.map((table) => ({
    table,
    only: table === 'businesses' ? 'deletedAt is null' : 'true',
  })),
  { table: 'businesses' as const, only: 'deletedAt is not null' },
].map(({ table, only }) => ({
  table,
  query: `select * from "${table}" where ${IS_UNSYNCED} and _refusal is null and ${only} limit ?`,
}));

const TABLES_WITH_EDITS = TABLE_NAMES.map(
  (table) =>
    `select '${table}' as name where exists (select 1 from "${table}" where ${IS_UNSYNCED})`,
).join(' union all ');

async function listWaiting(reader: Reader, limit: number) {
  // Most tables have none, and one call to SQLite costs far less than one for each.
  const edited = await reader.sql<{ name: TableName }>(TABLE_NAMES, TABLES_WITH_EDITS);
  const rows: StagedRow[] = [];
  for (const { table, query } of SENDING_ORDER) {
    const room = limit - rows.length;
    if (room === 0) break;
    if (!edited.some(({ name }) => name === table)) continue;
    for (const raw of await reader.sql<Raw>([table], query, [room])) {
      rows.push({
        table,
        row: toRow(table, raw),
        version: raw._version,
        changed: editedColumns(raw),
        isNew: raw._status === 'created',
      });
    }
  }
  return rows;
}

const bytesOf = (row: StagedRow) => utf8fromString(JSON.stringify(row)).length;

const idOf = ({ row }: StagedRow) => row.id;

/**
 * Moves a page of edits into the outbox. An edit made from now on marks its row afresh. Nothing goes
 * `behind` an unanswered push while a row of that one has been edited again, since its answer counts.
 */
export const stagePush = (store: Store, limits: PageLimits, behind?: StagedPush) =>
  store.transaction(async (writer, tables): Promise<StagedPush | undefined> => {
    const waiting = takeOutShared(await listWaiting(writer, limits.rows));
    const rows = firstPage(waiting.rows, limits, bytesOf);
    if (rows.length === 0 || intersectionBy(rows, behind?.item.rows ?? [], idOf).length > 0) return;
    for (const [table, alike] of Object.entries(groupBy(rows, (staged) => staged.table)))
      await tables.mark(table as TableName, SYNCED, { id: alike.map(idOf) });
    const previousId = await writer.local(lastAnsweredId);
    const [staged] = await writer.enqueue(outbox, [
      { id: store.newId(), previousId, shared: waiting.shared, rows },
    ]);
    return staged;
  });

/** The owner gave up this row's edits for the server's copy, and the server has erased that. */
const isDiscardedAndGone = ({ isNew, changed, version }: StagedRow, reason: string) =>
  !isNew &&
  changed.length === 0 &&
  version === 0 &&
  ['missing-reference', 'business-deleted'].includes(reason);

async function takeBack(tables: RawTables, staged: StagedRow, reason: string) {
  const { table, row, changed, isNew } = staged;
  const standing = (await tables.byId(table, [row.id])).get(row.id)?.standing;
  if (!standing) return;
  const wasEditedSince = standing._status !== 'synced';
  if (!wasEditedSince && isDiscardedAndGone(staged, reason))
    return tables.destroy(table, { id: [row.id] });
  await tables.mark(
    table,
    {
      _status: isNew ? 'created' : 'updated',
      _changed: union(changed, editedColumns(standing)).join(),
      _refusal: wasEditedSince ? null : reason,
    },
    { id: [row.id] },
  );
}

/** Counts as the server did, since these rows may never be pulled. */
async function countEdits(tables: RawTables, accepted: StagedRow[]) {
  const edited = accepted.filter(({ changed }) => changed.length > 0);
  for (const alike of Object.values(groupBy(edited, (row) => `${row.table} ${row.version}`))) {
    const { table, version } = alike[0] as StagedRow;
    await tables.mark(table, { _version: version + 1 }, { id: alike.map(idOf) });
  }
}

/**
 * Empties the outbox, and gives refused rows their edits back with the reason. Returns whether the
 * cursor could pass over this push, which it can when nobody else wrote before it. Only then does it
 * take `caughtUpAt`.
 */
export const settlePush = (
  store: Store,
  { id: place, item: { id, rows } }: StagedPush,
  { refused, echo }: PushAnswer,
  caughtUpAt: Instant | null,
) =>
  store.repeatable(async (writer, tables) => {
    const reasons = new Map(refused.map(({ table, id, reason }) => [keyText(table, id), reason]));
    const accepted: StagedRow[] = [];
    for (const staged of rows) {
      const reason = reasons.get(keyText(staged.table, staged.row.id));
      if (reason) await takeBack(tables, staged, reason);
      else accepted.push(staged);
    }
    await countEdits(tables, accepted);
    const added = accepted.flatMap(({ table, row, isNew }) => (isNew ? { table, id: row.id } : []));
    await releaseDependents(tables, added);
    await writer.setLocal(lastAnsweredId, id);
    await writer.dequeue(outbox, [place]);

    const cursor = await readCursor(writer);
    const followsCursor = echo?.epoch === cursor.epoch && echo.after === cursor.revision;
    if (followsCursor)
      await writer.setLocal(cursorSetting, {
        ...cursor,
        revision: echo.through,
        caughtUpAt: caughtUpAt ?? cursor.caughtUpAt,
      });
    return followsCursor;
  });
