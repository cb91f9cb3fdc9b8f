import { groupBy } from 'es-toolkit';
import type { Trip } from '../records/trip';
import { overlaps } from '../trips/duplicates';
import type { LoggedTrip } from './drafts';

export type KnownTrip = Pick<Trip, 'id' | 'day' | 'startAt' | 'endAt' | 'meters'>;

/** Two apps never measure a drive quite alike. */
const MEASURING_TOLERANCE = 0.25;
/** Logs round to a tenth of a mile. */
const ROUNDING_METERS = 81;

function isSameDrive(a: KnownTrip, b: KnownTrip) {
  const gap = Math.abs(a.meters - b.meters);
  const areTimed = a.endAt > a.startAt && b.endAt > b.startAt;
  return areTimed
    ? overlaps(a, b) && gap <= MEASURING_TOLERANCE * Math.max(a.meters, b.meters)
    : gap <= ROUNDING_METERS;
}

/**
 * Sorts logged trips into fresh ones and twins of known ones, counting repeats. Someone who switches
 * apps often runs both for a while.
 */
export function pairTrips(incoming: readonly LoggedTrip[], known: readonly KnownTrip[]) {
  const byDay = groupBy(known, ({ day }) => day);
  const knownIds = new Set(known.map(({ id }) => id));
  const twins: KnownTrip[] = [];
  const fresh = incoming.filter(({ trip, formerIds }) => {
    const sameDay = byDay[trip.day] ?? [];
    const twin = sameDay.findIndex(
      (other) => formerIds.includes(other.id) || isSameDrive(trip, other),
    );
    if (twin >= 0) twins.push(...sameDay.splice(twin, 1));
    // The parts of one row may share a twin.
    return twin < 0 && !formerIds.some((id) => knownIds.has(id));
  });
  return { fresh, twins };
}
