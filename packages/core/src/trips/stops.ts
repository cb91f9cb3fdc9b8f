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

const pointAt = (lat: number | null, lng: number | null) =>
  lat === null || lng === null ? null : { lat, lng };

export const startOf = (trip: Ends): Stop => ({
  label: trip.startLabel,
  point: pointAt(trip.startLat, trip.startLng),
});

export const endOf = (trip: Ends): Stop => ({
  label: trip.endLabel,
  point: pointAt(trip.endLat, trip.endLng),
});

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
