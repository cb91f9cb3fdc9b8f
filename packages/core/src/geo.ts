import polyline from '@mapbox/polyline';
import simplify from 'simplify-js';
import { z } from 'zod';
import { Latitude, Longitude } from './records/fields';

export const Point = z.object({ lat: Latitude, lng: Longitude });
export type Point = z.infer<typeof Point>;

const EARTH_RADIUS_METERS = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;
const METERS_PER_DEGREE = EARTH_RADIUS_METERS * RADIANS_PER_DEGREE;

/** About the width of a street. */
const ROUTE_TOLERANCE_METERS = 10;
/** A point takes at most 12 characters, so this many always fit in `Trip.route`. */
const MAX_ROUTE_POINTS = 1000;

/** The great-circle distance. */
export function metersBetween(a: Point, b: Point): number {
  const haversine = (degrees: number) => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const parallels = Math.cos(a.lat * RADIANS_PER_DEGREE) * Math.cos(b.lat * RADIANS_PER_DEGREE);
  const angle = haversine(b.lat - a.lat) + parallels * haversine(b.lng - a.lng);
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(1, angle)));
}

export const pathMeters = (path: readonly Point[]) =>
  path.reduce((sum, point, index) => sum + metersBetween(path[index - 1] ?? point, point), 0);

/** Keeps the ends and the turns of a path, as coarsely as it takes to fit `maxPoints` (2 or more). */
export function simplifyPath(path: readonly Point[], maxPoints: number): Point[] {
  const eastScale = Math.cos((path[0]?.lat ?? 0) * RADIANS_PER_DEGREE);
  let flat = path.map(({ lat, lng }) => ({
    x: lng * METERS_PER_DEGREE * eastScale,
    y: lat * METERS_PER_DEGREE,
    point: { lat, lng },
  }));
  let tolerance = ROUTE_TOLERANCE_METERS;
  do {
    flat = simplify(flat, tolerance, true) as typeof flat;
    tolerance *= 2;
  } while (flat.length > maxPoints);
  return flat.map(({ point }) => point);
}

/** Makes a `Trip.route`: the simplified path, to about a metre, as an encoded polyline. */
export const encodeRoute = (path: readonly Point[]) =>
  polyline.encode(simplifyPath(path, MAX_ROUTE_POINTS).map(({ lat, lng }) => [lat, lng]));

export const decodeRoute = (route: string): Point[] =>
  polyline.decode(route).map(([lat, lng]) => ({ lat, lng }));
