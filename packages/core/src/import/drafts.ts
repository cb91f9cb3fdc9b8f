import { uniq } from 'es-toolkit';
import { merchantCleaner } from '../categorize/merchant';
import { type Suggester, waitingCategory } from '../categorize/suggest';
import { type Day, instantAt, MINUTE_MS } from '../day';
import { derivedId, type Id } from '../id';
import { negate } from '../money';
import type { Account } from '../records/account';
import type { Draft } from '../records/changes';
import type { Transaction } from '../records/transaction';
import { fold } from '../words';
import type { LogRow } from './read-log';
import type { StatementRow } from './read-statement';

export type LineDraft = Pick<
  Transaction,
  'id' | 'businessId' | 'date' | 'amountCents' | 'merchant' | 'descriptor' | 'status' | 'source'
> &
  Partial<Transaction>;

export type TripDraft = Draft<'trips'> & { id: Id; day: Day };

/**
 * Ids come from a row's content and its count among equal rows. So the same file on two phones gives
 * one set of records, and two equal tolls stay two. A fee that is added back, a count of trips, an
 * OFX purchase date, a week's day and a request's party change no id, because older phones read the
 * row without them.
 */
function idMaker(...scope: string[]) {
  const counts = new Map<string, number>();
  return (content: string) => {
    const count = (counts.get(content) ?? 0) + 1;
    counts.set(content, count);
    return derivedId(...scope, content, count);
  };
}

/** Turns the rows of one statement, taken in order, into pending entries. */
export function lineDrafter(businessId: Id, account: Pick<Account, 'id' | 'name'>) {
  const idOf = idMaker('transactions', businessId, account.id);
  const merchantOf = merchantCleaner();
  return (row: StatementRow): LineDraft[] => {
    const { date, postedOn, amountCents, description, feeCents, netCents, original } = row;
    const written =
      netCents ?? (original ? original.amountCents * Math.sign(amountCents) : amountCents);
    const line: LineDraft = {
      id: idOf(`${postedOn ?? row.weekDate ?? date} ${written} ${row.asPayment ?? description}`),
      businessId,
      accountId: account.id,
      date,
      amountCents,
      merchant: merchantOf(description),
      descriptor: description || null,
      original,
      categoryKey: null,
      isBusiness: true,
      importId: null,
      status: 'pending',
      source: 'import',
    };
    if (postedOn) line.postedOn = postedOn;
    if (feeCents === 0) return [line];
    const fee: LineDraft = {
      ...line,
      id: derivedId(line.id, 'fee'),
      amountCents: feeCents,
      original: null,
      merchant: account.name,
      descriptor: null,
      note: line.merchant,
      categoryKey: 'processing-fees',
    };
    return amountCents === 0 ? [fee] : [line, fee];
  };
}

export const withSuggestion = (line: LineDraft, suggest: Suggester): LineDraft =>
  line.categoryKey ? line : { ...line, categoryKey: waitingCategory(line, suggest) };

const NOON = 12 * 60;
const DAY_MINUTES = 24 * 60;

export interface LoggedTrip {
  trip: TripDraft;
  /** The ids that it has if its log was imported without the places, or by the distance as written. */
  formerIds: Id[];
  /** Its parking and tolls. */
  costs: LineDraft[];
}

/** Turns the rows of one mileage log, taken in order, into trips. */
export function tripDrafter(businessId: Id, timeZone: string) {
  const idOf = idMaker('trips', businessId);
  // A commute was once part of the trip beside it, so each counts its own repeats.
  const [formerIdOf, formerCommuteIdOf] = [
    idMaker('trips', businessId),
    idMaker('trips', businessId),
  ];
  return (row: LogRow, vehicleId: Id | null): LoggedTrip => {
    const { date, meters, startMinute, endMinute, startLabel, endLabel } = row;
    // Places can be renamed between two exports of a log, so times identify a trip where it has them.
    const mark = startMinute ?? fold(`${startLabel ?? ''} ${endLabel ?? ''}`);
    const contentOf = (length: number, place: string | number) =>
      `${date} ${Math.round(length)} ${place}`;
    const id = idOf(contentOf(row.isRepeated ? row.writtenMeters : meters, mark));
    const formerIds = uniq([mark, startMinute ?? ''])
      .map((place) => contentOf(row.writtenMeters, place))
      .map(row.isCommute ? formerCommuteIdOf : formerIdOf);
    const startAt = instantAt(date, startMinute ?? NOON, timeZone);
    const isTimed = startMinute !== null && endMinute !== null;
    const minutes = isTimed ? (endMinute - startMinute + DAY_MINUTES) % DAY_MINUTES : 0;
    const costs = (['parkingCents', 'tollsCents'] as const)
      .filter((cost) => row[cost] > 0)
      .map((cost): LineDraft => ({
        id: derivedId(id, cost),
        businessId,
        date,
        amountCents: negate(row[cost]),
        categoryKey: 'parking-tolls',
        isBusiness: row.class !== 'personal',
        merchant: null,
        descriptor: null,
        tripId: id,
        vehicleId,
        status: 'pending',
        // The owner typed it into the other app, and the bank's line for it is yet to be joined.
        source: 'manual',
      }));
    const trip: TripDraft = {
      id,
      businessId,
      vehicleId,
      day: date,
      startAt,
      endAt: startAt + minutes * MINUTE_MS,
      timeZone,
      startLabel,
      endLabel,
      meters,
      class: row.class,
      isCommute: row.isCommute,
      purpose: row.purpose,
      source: 'import',
    };
    return { trip, costs, formerIds };
  };
}
