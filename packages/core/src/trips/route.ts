import { decodeRoute, metersBetween, pathMeters, type Point } from '../geo';
import type { Trip } from '../records/trip';
import { endOf, type Ends, startOf } from './stops';

/** The recorded route, or else the straight line between the trip's ends, if both are known. */
export function pathOf(trip: Ends & Pick<Trip, 'route'>): Point[] {
  if (trip.route) return decodeRoute(trip.route);
  const [start, end] = [startOf(trip).point, endOf(trip).point];
  return start && end ? [start, end] : [];
}

/** Cuts a path at `share` of its length. Both parts hold the point of the cut. */
export function cutPath(path: readonly Point[], share: number): [Point[], Point[]] {
  let remaining = pathMeters(path) * share;
  for (const [index, to] of path.entries()) {
    const from = path[index - 1] ?? to;
    const leg = metersBetween(from, to);
    if (leg > remaining) {
      const along = (axis: keyof Point) => from[axis] + ((to[axis] - from[axis]) * remaining) / leg;
      const cut = { lat: along('lat'), lng: along('lng') };
      return [
        [...path.slice(0, index), cut],
        [cut, ...path.slice(index)],
      ];
    }
    remaining -= leg;
  }
  return [[...path], path.slice(-1)];
}

interface Frame {
  width: number;
  height: number;
  margin: number;
}

/** Keeps a path that goes nowhere from being enlarged without end. About 100 m. */
const SMALLEST_SPAN_DEGREES = 0.001;

function extentOf(values: number[]) {
  const [least, most] = [Math.min(...values), Math.max(...values)];
  return { middle: (least + most) / 2, span: Math.max(most - least, SMALLEST_SPAN_DEGREES) };
}

/** Places points so that `path` fills the frame, north up and undistorted. */
export function projectionFor(path: readonly Point[], { width, height, margin }: Frame) {
  const north = extentOf(path.map((point) => point.lat));
  const east = extentOf(path.map((point) => point.lng));
  const squeeze = Math.cos((north.middle * Math.PI) / 180);
  const scale = Math.min(
    (width - 2 * margin) / (east.span * squeeze),
    (height - 2 * margin) / north.span,
  );
  return ({ lat, lng }: Point) => ({
    x: width / 2 + (lng - east.middle) * squeeze * scale,
    y: height / 2 - (lat - north.middle) * scale,
  });
}
