import { orderBy, pick } from 'es-toolkit';
import { z } from 'zod';
import { proposalFor } from '../../books/review';
import { formatDay, yearOf } from '../../day';
import { formatDistance } from '../../distance';
import { COUNTRIES } from '../../country';
import type { Link } from '../../records/advisor-message';
import type { Transaction } from '../../records/transaction';
import type { Trip } from '../../records/trip';
import { tripUse } from '../../trips/standing';
import { suggestFor } from '../../trips/suggest';
import { periodFrom, PeriodInput } from './period-input';
import { citeCount, defineTool, type Desk, headed, type ListedRecord } from './tool';
import { CategoryInput, isNamed } from './totals';

const FOUND = 6;
const REVIEWED_AT_ONCE = 4;

export function entryLine(
  { id, merchant, date, amountCents }: Transaction,
  { cite, say, language }: Desk,
) {
  const link: Link = { to: 'entry', id };
  const name = merchant ? cite.name(merchant, link) : say.unnamed;
  return say.item(
    `${name}, ${cite.text(formatDay(date, language), link)}`,
    cite.money(amountCents, link),
  );
}

/** Notes and the bank's own wording are never shown to the model. */
const listedEntry = (entry: Transaction, desk: Desk): ListedRecord => ({
  kind: 'entry',
  id: entry.id,
  summary: entryLine(entry, desk),
  current: { category: entry.categoryKey, is_business: entry.isBusiness, status: entry.status },
});

function listedTrip(trip: Trip, { books, cite, say, language }: Desk): ListedRecord {
  const link: Link = { to: 'trip', id: trip.id };
  const name = trip.endLabel ? cite.name(trip.endLabel, link) : say.unnamed;
  const distance = formatDistance(trip.meters, COUNTRIES[books.business.country].unit, language);
  return {
    kind: 'trip',
    id: trip.id,
    summary: say.item(
      `${name}, ${cite.text(formatDay(trip.day, language), link)}`,
      cite.text(distance, link),
    ),
    current: { use: tripUse(trip) },
  };
}

const newestEntries = (entries: Transaction[]) =>
  orderBy(entries, ['date', 'createdAt'], ['desc']).slice(0, FOUND);
const newestTrips = (trips: Trip[]) => orderBy(trips, ['startAt'], ['desc']).slice(0, FOUND);

function listing(records: ListedRecord[], period: string, { say }: Desk) {
  const lines = records.map(({ summary }) => summary);
  return {
    records,
    findings: lines.length > 0 ? headed(say.found(period), lines) : [say.nothing(period)],
  };
}

export const findEntries = defineTool(
  'The latest transactions of a period, with their ids. Narrow them by merchant or category.',
  z.object({ period: PeriodInput, merchant: z.string().nullish(), category: CategoryInput }),
  async ({ merchant, category, ...input }, desk) => {
    const period = periodFrom(input.period, desk.books.today);
    const matching = (await desk.books.entries(period)).filter(
      (entry) => (!category || entry.categoryKey === category) && isNamed(entry.merchant, merchant),
    );
    const records = newestEntries(matching).map((entry) => listedEntry(entry, desk));
    return listing(records, desk.cite.period(period), desk);
  },
);

export const findTrips = defineTool(
  'The latest trips of a period, with their ids. Narrow them by destination.',
  z.object({ period: PeriodInput, destination: z.string().nullish() }),
  async (input, desk) => {
    const period = periodFrom(input.period, desk.books.today);
    const matching = (await desk.books.trips(period)).filter(({ endLabel }) =>
      isNamed(endLabel, input.destination),
    );
    const records = newestTrips(matching).map((trip) => listedTrip(trip, desk));
    return listing(records, desk.cite.period(period), desk);
  },
);

async function waitingEntries(desk: Desk) {
  const { count, latest } = await desk.books.entriesToReview(REVIEWED_AT_ONCE);
  const suggest = await desk.books.suggester();
  const records = newestEntries(latest).map((entry) => {
    const proposal = proposalFor(entry, suggest);
    // A card can't hold a business share, so that is left to the review queue.
    const suggested =
      proposal && !proposal.splits
        ? { category: proposal.categoryKey, is_business: proposal.isBusiness }
        : undefined;
    return { ...listedEntry(entry, desk), suggested };
  });
  return { records, count: citeCount(count, 'entries', { to: 'review' }, desk) };
}

async function waitingTrips(desk: Desk) {
  const { books } = desk;
  const { count, latest } = await books.tripsToClassify(REVIEWED_AT_ONCE);
  const habits = await books.habits();
  const records = newestTrips(latest).map((trip) => {
    const suggestion = suggestFor(trip, habits);
    return {
      ...listedTrip(trip, desk),
      suggested: suggestion ? pick(suggestion, ['use']) : undefined,
    };
  });
  const link: Link = { to: 'trips-to-classify', year: yearOf(latest[0]?.day ?? books.today) };
  return { records, count: citeCount(count, 'trips', link, desk) };
}

export const itemsToReview = defineTool(
  'Counts pending transactions and unclassified trips, and lists the latest with ids and suggestions.',
  z.object({}),
  async (_, desk) => {
    const [entries, trips] = [await waitingEntries(desk), await waitingTrips(desk)];
    return {
      findings: [desk.say.toReview(entries.count, trips.count)],
      records: [...entries.records, ...trips.records],
    };
  },
);
