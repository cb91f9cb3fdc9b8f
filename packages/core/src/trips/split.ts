import { z } from 'zod';
import { dayAt } from '../day';
import { encodeRoute } from '../geo';
import { type Change, create, update } from '../records/changes';
import { Name, optional } from '../records/fields';
import type { Trip } from '../records/trip';
import { isTimed } from './entry';
import { cutPath, pathOf } from './route';
import { between, endOf, startOf } from './stops';

/** Where a trip is cut: how far along it, and what the stop is called. */
export const cutSchema = (trip: Trip) =>
  z.object({ meters: z.number().positive().lt(trip.meters), label: optional(Name) });
export type Cut = z.output<ReturnType<typeof cutSchema>>;

/** Two trips whose distances sum to the one. Its time is shared out by distance. */
export function splitTrip(trip: Trip, { meters, label }: Cut): Change[] {
  const share = meters / trip.meters;
  const [before, after] = cutPath(trip.route ? pathOf(trip) : [], share);
  const stop = { label, point: after[0] ?? null };
  const stoppedAt = trip.startAt + Math.round((trip.endAt - trip.startAt) * share);
  return [
    update('trips', trip.id, {
      ...between(startOf(trip), stop),
      endAt: stoppedAt,
      meters,
      route: trip.route && encodeRoute(before),
    }),
    create('trips', {
      ...trip,
      ...between(stop, endOf(trip)),
      id: undefined,
      day: isTimed(trip) ? dayAt(stoppedAt, trip.timeZone) : trip.day,
      startAt: stoppedAt,
      meters: trip.meters - meters,
      route: trip.route && encodeRoute(after),
    }),
  ];
}
