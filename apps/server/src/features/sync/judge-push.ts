import { Id } from '@mileage/core/id';
import { changedFields } from '@mileage/core/records/apply-change';
import {
  isTableName,
  keyText,
  type RecordKey,
  referencesOf,
} from '@mileage/core/records/references';
import type { TableName } from '@mileage/core/records/tables';
import type { PushAnswer, PushedRow, RowRefusal } from '@mileage/core/sync/api';
import { editableFields, mergePushed } from '@mileage/core/sync/merge';
import { eq, inArray, not } from 'drizzle-orm';
import { replacing, type Write } from './save-records';
import {
  businessIdOf,
  hasIdIn,
  isErasure,
  type KnownRecords,
  loadRecords,
  selectRecords,
  type Shelf,
} from './stored-records';
import { records } from './tables';

/** These hold amounts or distances that only mean something in their business's country. */
const LOCKING_TABLES: TableName[] = ['trips', 'transactions', 'payments', 'invoices'];

/** A row that is right in itself, and has yet to be checked against the others. */
interface Candidate extends Write {
  changed: string[];
  links: RecordKey[];
  isAsSent: boolean;
  isNews: boolean;
}

const businessOf = ({ row }: PushedRow) => Id.safeParse(row.businessId).data ?? row.id;

/**
 * A copy that is ahead of ours holds edits which a restore from a backup has lost. In an erased
 * business it means only that another phone moved an older copy out.
 */
const holdsLostEdits = (pushed: PushedRow, version: number, stored: KnownRecords) =>
  pushed.version > version && stored.get(keyText('businesses', businessOf(pushed))) !== null;

function merge(pushed: PushedRow, stored: KnownRecords): Candidate | { reason: RowRefusal } {
  const { table } = pushed;
  if (!isTableName(table)) return { reason: 'unsupported' };
  const held = stored.get(keyText(table, pushed.row.id));
  if (held === null) return { reason: 'business-deleted' };
  const lost =
    held && holdsLostEdits(pushed, held.version, stored) ? editableFields(table, pushed.row) : [];
  const merged = mergePushed(
    table,
    { row: pushed.row, changed: [...pushed.changed, ...lost] },
    held?.row,
  );
  if ('reason' in merged) return merged;
  const { row, changed } = merged;
  const isAsSent = !isErasure(table, row) && changedFields(row, pushed.row).length === 0;
  const version = Math.max(held?.version ?? 0, pushed.version) + Math.sign(pushed.changed.length);
  // An unchanged row is stamped again if the phone's copy differs, so that its pull corrects it.
  const isNews = changed.length > 0 || version !== held?.version || !isAsSent;
  const { before, unknownFields } = replacing(held);
  const links = referencesOf(table, row, changed);
  return { table, row, changed, links, before, unknownFields, version, isAsSent, isNews };
}

function brokenLink({ links }: Candidate, known: KnownRecords): RowRefusal | null {
  const targets = links.map(({ table, id }) => known.get(keyText(table, id)));
  if (targets.includes(null)) return 'business-deleted';
  return targets.includes(undefined) ? 'missing-reference' : null;
}

const changesCountry = ({ table, row, before, changed }: Candidate) =>
  table === 'businesses' &&
  before !== null &&
  row.deletedAt === null &&
  changed.includes('country');

/** Records that the same push deletes or moves away don't count. */
async function hasRecords(shelf: Shelf, businessId: Id, candidates: Candidate[]) {
  const leaving = candidates.filter(
    ({ row }) => row.deletedAt !== null || businessIdOf(row) !== businessId,
  );
  const found = await selectRecords(
    shelf,
    eq(records.businessId, businessId),
    inArray(records.tableName, LOCKING_TABLES),
    eq(records.isDeleted, false),
    not(hasIdIn(leaving.map(({ row }) => row.id))),
  ).limit(1);
  return found.length > 0;
}

/** Sorts a push into what to write and what to refuse. It sees only this user's records. */
export async function judgePush(shelf: Shelf, rows: PushedRow[]) {
  const refused: PushAnswer['refused'] = [];
  const stored = await loadRecords(
    shelf,
    rows.flatMap((pushed) =>
      pushed.version > 0 ? [pushed.row, { id: businessOf(pushed) }] : pushed.row,
    ),
  );
  const candidates: Candidate[] = [];
  for (const pushed of rows) {
    const merged = merge(pushed, stored);
    if ('reason' in merged) refused.push({ table: pushed.table, id: pushed.row.id, ...merged });
    else candidates.push(merged);
  }

  const known = await loadRecords(
    shelf,
    candidates.flatMap(({ links }) => links),
  );
  const writes: Candidate[] = [];
  for (const candidate of candidates) {
    const { table, row } = candidate;
    const isLocked = changesCountry(candidate) && (await hasRecords(shelf, row.id, candidates));
    const reason = isLocked ? 'country-locked' : brokenLink(candidate, known);
    if (reason) {
      refused.push({ table, id: row.id, reason });
      continue;
    }
    known.set(keyText(table, row.id), candidate);
    if (candidate.isNews) writes.push(candidate);
  }
  return { writes, refused, isAsSent: writes.every(({ isAsSent }) => isAsSent) };
}
