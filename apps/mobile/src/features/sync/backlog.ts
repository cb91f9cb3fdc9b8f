import type { RecordKey } from '@mileage/core/records/references';
import { TABLE_NAMES } from '@mileage/core/records/tables';
import { RowRefusal } from '@mileage/core/sync/api';
import { sumBy } from 'es-toolkit';
import { IS_REFUSED, IS_UNSYNCED } from '../../db/columns';
import type { Reader } from '../../db/store';
import { outbox } from './outbox';

const MAX_LISTED = 50;

export interface RefusedRow extends RecordKey {
  reason: RowRefusal;
}

/** What this phone holds and the server doesn't. */
export interface Backlog {
  /** Refused rows included: all that signing out would lose. */
  unsynced: number;
  refusedCount: number;
  /** The first of them. */
  refused: RefusedRow[];
}

const fromEveryTable = (columns: string, condition: string) =>
  TABLE_NAMES.map(
    (table) => `select '${table}' as "table", ${columns} from "${table}" where ${condition}`,
  ).join(' union all ');

const COUNTS = `select count(*) as marked, count(_refusal) as refusedCount
  from (${fromEveryTable('_refusal', IS_UNSYNCED)})`;
const REFUSED = `${fromEveryTable('id, _refusal as reason', IS_REFUSED)} limit ${MAX_LISTED}`;

// A newer server may give a reason that this version has no words for.
const KnownReason = RowRefusal.catch('invalid');

export async function listRefused(reader: Reader): Promise<RefusedRow[]> {
  const rows = await reader.sql<RecordKey & { reason: string }>(TABLE_NAMES, REFUSED);
  return rows.map((row) => ({ ...row, reason: KnownReason.parse(row.reason) }));
}

export async function readBacklog(reader: Reader): Promise<Backlog> {
  // Asked together, so that no row can move into the outbox between the two and count twice.
  const [[counts], staged] = await Promise.all([
    reader.sql<{ marked: number; refusedCount: number }>(TABLE_NAMES, COUNTS),
    reader.queued(outbox),
  ]);
  const { marked = 0, refusedCount = 0 } = counts ?? {};
  return {
    unsynced: marked + sumBy(staged, ({ item }) => item.rows.length),
    refusedCount,
    refused: refusedCount > 0 ? await listRefused(reader) : [],
  };
}
