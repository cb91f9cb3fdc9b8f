import { compact, uniq } from 'es-toolkit';
import { metersBetween, type Point } from '../geo';
import type { Trip } from '../records/trip';

/** One end of a trip. A typed trip has no point, and a new automatic one no label yet. */
export interface Stop {
  label: string | null;
  point: Point | null;
}

export type Ends = Pick<Trip, `${'start' | 'end'}${'Label' | 'Lat' | 'Lng'}`>;

/** Wide enough for a parking lot, or a space down the street. */
const SAME_SPOT_METERS = 200;
/** A little more than that in degrees of latitude, which spares most pairs the trigonometry. */
const SAME_SPOT_DEGREES = SAME_SPOT_METERS / 110_000;

export const pointAt = (lat: number | null, lng: number | null) =>
  lat === null || lng === null ? null : { lat, lng };

export const startOf = (trip: Ends): Stop => ({
  label: trip.startLabel,
  point: pointAt(trip.startLat, trip.startLng),
});

export const endOf = (trip: Ends): Stop => ({
  label: trip.endLabel,
  point: pointAt(trip.endLat, trip.endLng),
});

/** Coordinates stand in until the address has been looked up. */
export function describeStop({ label, point }: Stop, place?: { name: string }) {
  const names = uniq(compact([place?.name, label]));
  if (names.length > 0) return names.join(' · ');
  return point && `${point.lat.toFixed(4)}, ${point.lng.toFixed(4)}`;
}

export const between = (start: Stop, end: Stop): Ends => ({
  startLabel: start.label,
  startLat: start.point?.lat ?? null,
  startLng: start.point?.lng ?? null,
  endLabel: end.label,
  endLat: end.point?.lat ?? null,
  endLng: end.point?.lng ?? null,
});

export const isSameSpot = (a: Point | null, b: Point | null) =>
  a !== null &&
  b !== null &&
  Math.abs(a.lat - b.lat) < SAME_SPOT_DEGREES &&
  metersBetween(a, b) <= SAME_SPOT_METERS;

/** The nearest of the places that lie at this stop. */
export function placeAt<Place extends Point>(
  { point }: Stop,
  places: readonly Place[],
): Place | undefined {
  if (!point) return undefined;
  return places
    .filter((place) => isSameSpot(place, point))
    .sort((a, b) => metersBetween(a, point) - metersBetween(b, point))[0];
}

const OFFERED_STOPS = 8;

/** The unnamed spots where at least two trips ended, the most frequent first. */
export function frequentStops(trips: readonly Ends[], places: readonly Point[]) {
  const spots: (Stop & { count: number })[] = [];
  for (const stop of trips.map(endOf)) {
    if (!stop.point || placeAt(stop, places)) continue;
    const known = spots.find((spot) => isSameSpot(spot.point, stop.point));
    if (known) {
      known.count += 1;
      known.label ??= stop.label;
    } else spots.push({ ...stop, count: 1 });
  }
  return spots
    .filter((spot) => spot.count > 1)
    .sort((a, b) => b.count - a.count)
    .slice(0, OFFERED_STOPS);
}
