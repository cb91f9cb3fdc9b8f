import { asReported } from '@mileage/core/bank/holders';
import { addDays, monthsOf, type Period } from '@mileage/core/day';
import type { Id } from '@mileage/core/id';
import {
  type LineDraft,
  lineDrafter,
  type TripDraft,
  tripDrafter,
} from '@mileage/core/import/drafts';
import { type Entry, pairWithFormer } from '@mileage/core/import/former-entries';
import { type KnownTrip, pairTrips } from '@mileage/core/import/new-trips';
import { ROWS_PER_BATCH } from '@mileage/core/import/limits';
import { inBatches, type Progress, stage } from '@mileage/core/progress';
import type { LogPreview, StatementPreview } from '@mileage/core/import/preview';
import type { LogRow } from '@mileage/core/import/read-log';
import type { StatementRow } from '@mileage/core/import/read-statement';
import { MATCH_WINDOW_DAYS } from '@mileage/core/matching/find-matches';
import { type Line, pairLines, periodOf } from '@mileage/core/matching/new-lines';
import type { Account } from '@mileage/core/records/account';
import type { Business } from '@mileage/core/records/business';
import type { Vehicle } from '@mileage/core/records/vehicle';
import { keyBy, memoize, once, union } from 'es-toolkit';
import type { Reader } from '../../db/store';
import { listBankChanges } from '../banks/queries';
import { heldAsFormerlyRead } from './former-readings';
import { IS_UNDONE } from './queries';

/** A file's rows and where they go. An account or a vehicle that doesn't exist yet is created. */
export type Delivery =
  | (Pick<StatementPreview, 'kind' | 'rows' | 'source'> & {
      account: Pick<Account, 'id' | 'name' | 'kind'>;
    })
  | (Pick<LogPreview, 'kind' | 'rows' | 'source'> & {
      /** By the name that the log gives each. */
      vehicles: ReadonlyMap<string | null, Pick<Vehicle, 'id' | 'name' | 'unit'>>;
    });

export interface NewRecords {
  lines: LineDraft[];
  trips: TripDraft[];
  /** The records that stand for the file's other transactions or trips. */
  knownIds: Id[];
  /** How many of the file's rows those records hold with another amount or distance. */
  differingCount: number;
  /** Those that an undone import left behind as deleted records. */
  undoneIds: Set<Id>;
}

/** Drafts a file's records, and sorts out those whose ids the books already hold. */
async function unseen<Row, Drafted extends Entry>(
  reader: Reader,
  table: Delivery['kind'],
  rows: Row[],
  draft: (row: Row) => Drafted[],
  progress: Progress,
) {
  const found = { drafts: [] as Drafted[], seenIds: new Set<Id>(), undoneIds: new Set<Id>() };
  await inBatches(rows, ROWS_PER_BATCH, progress, async (slice) => {
    const drafts = slice.flatMap(draft);
    const stored = await reader.sql<{ id: Id; isUndone: number }>(
      [table],
      `select id, ${IS_UNDONE} as isUndone from ${table} where id in (select value from json_each(?))`,
      [JSON.stringify(drafts.map(({ id }) => id))],
    );
    for (const { id, isUndone } of stored) (isUndone ? found.undoneIds : found.seenIds).add(id);
    found.drafts.push(...drafts.filter(({ id }) => !found.seenIds.has(id)));
  });
  return found;
}

/** Also sorts out those that the books hold as an earlier import read them. */
async function notYetImported<Row extends { line: number }, Drafted extends Entry>(
  reader: Reader,
  business: Business,
  delivery: Delivery & { rows: Row[] },
  draft: (row: Row) => Drafted[],
  progress: Progress,
) {
  const { kind, rows, source } = delivery;
  const account = kind === 'trips' ? null : delivery.account;
  const found = await unseen<Row, Drafted>(reader, kind, rows, draft, progress);
  const held = await heldAsFormerlyRead(reader, business, account, source, stage(progress, 1, 1));
  const { covered, ids, differingCount } = pairWithFormer<Row>(rows, draft, held);
  for (const id of ids) found.seenIds.add(id);
  return { ...found, drafts: found.drafts.filter((one) => !covered.has(one)), differingCount };
}

type KnownLine = Line & { id: Id; isSynced: number };

/** An account's statement lines, a month at a time so that no one answer holds up the screen. */
async function knownLines(reader: Reader, businessId: Id, accountId: Id, covered: Period) {
  // A synced line is dated by its purchase, which can precede the file that lists it.
  const period = { ...covered, from: addDays(covered.from, -MATCH_WINDOW_DAYS) };
  const select = (condition: string, { from, to }: Period) =>
    reader.sql<KnownLine>(
      ['transactions'],
      `select id, date, postedOn, amountCents, merchant, descriptor,
         importId is null or bankTxnId is not null as isSynced
       from transactions where businessId = ? and ${condition} and date between ? and ?
         and accountId = ? and source in ('import', 'bank')`,
      [businessId, from, to, accountId],
    );
  const pages = [await select(`deletedAt >= 0 and not ${IS_UNDONE}`, period)];
  for (const month of monthsOf(period)) pages.push(await select('deletedAt is null', month));
  const questions = (await listBankChanges(reader, businessId)).map(({ change }) => change);
  // A file may be older or newer than a correction that waits for the owner's answer.
  const booked = pages.flat();
  return union(booked, asReported(booked, questions));
}

const drafters = new WeakMap<
  StatementRow[],
  { key: string; draft: ReturnType<typeof lineDrafter> }
>();

/** The preview counts what is new and the import looks again, but a row is drafted only once. */
function drafterOf(rows: StatementRow[], ...to: Parameters<typeof lineDrafter>) {
  const key = JSON.stringify(to);
  const last = drafters.get(rows);
  const draft = last?.key === key ? last.draft : memoize(lineDrafter(...to));
  drafters.set(rows, { key, draft });
  return draft;
}

async function newOfStatement(
  reader: Reader,
  business: Business,
  delivery: Delivery & { kind: 'transactions' },
  progress: Progress,
): Promise<NewRecords> {
  const { rows, account } = delivery;
  const draft = drafterOf(rows, business.id, account);
  const found = await notYetImported(reader, business, delivery, draft, stage(progress, 0, 0.8));
  const { drafts, seenIds, differingCount, undoneIds } = found;

  // A file lists every line posted in its days, but not every purchase made just before them.
  const period = periodOf(rows.map((row) => (row.postedOn ? { date: row.postedOn } : row)));
  if (!period || drafts.length === 0)
    return { lines: [], trips: [], knownIds: [...seenIds], differingCount, undoneIds };
  // An id goes by a row's count among equals, so a line that the bank corrected leaves it to the next.
  const written = once(() => keyBy(rows.flatMap(draft), ({ id }) => id));
  const wasCorrected = (line: KnownLine) =>
    line.isSynced && (written()[line.id] ?? line).amountCents !== line.amountCents;
  const unclaimed = (await knownLines(reader, business.id, account.id, period)).filter(
    (line) => !seenIds.has(line.id) || wasCorrected(line),
  );
  const { fresh, twins } = await pairLines(drafts, unclaimed, {
    covered: period,
    progress: stage(progress, 0.8, 1),
  });
  const knownIds = [...seenIds, ...Array.from(twins.values(), ({ id }) => id)];
  return { lines: fresh, trips: [], knownIds, differingCount, undoneIds };
}

async function newOfLog(
  reader: Reader,
  business: Business,
  delivery: Delivery & { kind: 'trips' },
  progress: Progress,
): Promise<NewRecords> {
  const draftTrip = tripDrafter(business.id, business.timeZone);
  const draft = memoize((row: LogRow) => {
    const logged = draftTrip(row, delivery.vehicles.get(row.vehicleName)?.id ?? null);
    return [{ ...logged, id: logged.trip.id, meters: row.meters }];
  });
  const found = await notYetImported(reader, business, delivery, draft, progress);
  const { drafts, seenIds, differingCount, undoneIds } = found;

  const period = periodOf(delivery.rows);
  if (!period || drafts.length === 0)
    return { lines: [], trips: [], knownIds: [...seenIds], differingCount, undoneIds };
  // An imported trip that the owner deleted stays deleted, however its row is worded now.
  const known = await reader.sql<KnownTrip>(
    ['trips'],
    `select id, day, startAt, endAt, meters from trips
     where businessId = ? and (deletedAt is null or importId is not null) and day between ? and ?`,
    [business.id, period.from, period.to],
  );
  const { fresh: logged, twins } = pairTrips(
    drafts,
    known.filter(({ id }) => !seenIds.has(id)),
  );
  const costs = await unseen(
    reader,
    'transactions',
    logged,
    (trip) => trip.costs,
    stage(progress, 1, 1),
  );
  return {
    trips: logged.map(({ trip }) => trip),
    lines: costs.drafts,
    knownIds: [...seenIds, ...twins.map(({ id }) => id)],
    differingCount,
    undoneIds: new Set([...undoneIds, ...costs.undoneIds]),
  };
}

/** What a file would add to the books. */
export const findNew = (
  reader: Reader,
  business: Business,
  delivery: Delivery,
  progress: Progress,
) =>
  delivery.kind === 'trips'
    ? newOfLog(reader, business, delivery, progress)
    : newOfStatement(reader, business, delivery, progress);
