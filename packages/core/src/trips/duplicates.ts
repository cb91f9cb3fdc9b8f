import { metersBetween } from '../geo';
import type { Id } from '../id';
import type { Trip } from '../records/trip';
import { pointAt } from './stops';

/** The fields that decide whether a trip repeats another. */
export type Recording = Pick<
  Trip,
  'id' | 'startAt' | 'endAt' | 'meters' | 'class' | 'source' | 'isDistinct' | 'deletedAt'
> &
  Pick<Trip, 'businessId' | 'startLat' | 'startLng'>;

type Span = Pick<Trip, 'startAt' | 'endAt'>;

export const overlaps = (a: Span, b: Span) => a.startAt < b.endAt && b.startAt < a.endAt;

/** Two businesses may each have a driver, and no one drive starts in two distant places. */
function isClearlyAnother(a: Recording, b: Recording) {
  const [here, there] = [pointAt(a.startLat, a.startLng), pointAt(b.startLat, b.startLng)];
  if (a.businessId === b.businessId || !here || !there) return false;
  return metersBetween(here, there) > a.meters + b.meters;
}

// A swipe is never lost to an unswiped copy. After that, the fuller recording wins.
const byPrecedence = (a: Recording, b: Recording) =>
  Number(a.class === 'unclassified') - Number(b.class === 'unclassified') ||
  b.meters - a.meters ||
  (a.id < b.id ? -1 : 1);

/** Runs of recordings with no free moment between them. Nearly all hold just one. */
function clustersOf(recordings: Recording[]) {
  const clusters: Recording[][] = [];
  let busyUntil = -Infinity;
  for (const recording of recordings.sort((a, b) => a.startAt - b.startAt)) {
    if (recording.startAt >= busyUntil) clusters.push([]);
    clusters.at(-1)?.push(recording);
    busyUntil = Math.max(busyUntil, recording.endAt);
  }
  return clusters;
}

/**
 * Automatic trips that overlap in time are one drive, recorded by two phones, whichever businesses
 * they went to. Maps each trip that doesn't count to the one that counts in its place.
 */
export function findDuplicates(trips: readonly Recording[]): Map<Id, Id> {
  const automatic = trips.filter(
    (trip) => trip.source === 'auto' && !trip.isDistinct && trip.deletedAt === null,
  );
  const duplicates = new Map<Id, Id>();
  for (const cluster of clustersOf(automatic)) {
    const counted: Recording[] = [];
    for (const recording of cluster.sort(byPrecedence)) {
      const original = counted.find(
        (other) => overlaps(other, recording) && !isClearlyAnother(other, recording),
      );
      if (original) duplicates.set(recording.id, original.id);
      else counted.push(recording);
    }
  }
  return duplicates;
}
