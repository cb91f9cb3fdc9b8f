import { randomUUID } from 'node:crypto';
import { Day, instantAt, MINUTE_MS } from '@mileage/core/day';
import { toMeters } from '@mileage/core/distance';
import { applyChange } from '@mileage/core/records/apply-change';
import { type Change, create, type Draft } from '@mileage/core/records/changes';
import { Trip } from '@mileage/core/records/trip';

export const miles = (distance: number) => toMeters(distance, 'mi');

/** A point this many kilometres north and east of downtown Columbus. */
export const spot = (north: number, east = 0) => ({
  lat: 39.96 + north / 111.2,
  lng: -83 + east / 85.2,
});

type Point = ReturnType<typeof spot>;

interface Sketch extends Partial<Draft<'trips'>> {
  /** The local time at which it starts. */
  at?: string;
  minutes?: number;
  from?: Point;
  to?: Point;
}

export const SOME_BUSINESS = randomUUID();

/** An automatic trip of 10 km and 20 minutes on a Monday morning, unless `sketch` differs. */
export function aTrip({ at = '09:00', minutes = 20, from, to, ...fields }: Sketch = {}) {
  const { day = '2026-03-16', timeZone = 'America/New_York' } = fields;
  const startAt = instantAt(Day.parse(day), Date.parse(`1970-01-01T${at}Z`) / MINUTE_MS, timeZone);
  return Trip.parse({
    id: randomUUID(),
    createdAt: startAt,
    businessId: SOME_BUSINESS,
    day,
    timeZone,
    startAt,
    endAt: startAt + minutes * MINUTE_MS,
    startLat: from?.lat,
    startLng: from?.lng,
    endLat: to?.lat,
    endLng: to?.lng,
    meters: 10_000,
    source: 'auto',
    ...fields,
  });
}

/** The change that saves such a trip. */
export const drive = (sketch: Sketch) => create('trips', aTrip(sketch));

/** The live trips that `changes` leave, oldest first. Changes to other tables are passed over. */
export function tripsAfter(trips: Trip[], changes: Change[]) {
  const rows = new Map(trips.map((trip) => [trip.id, trip]));
  for (const { id = randomUUID(), ...change } of changes.filter(({ table }) => table === 'trips')) {
    rows.set(id, applyChange({ ...change, id }, rows.get(id), 1));
  }
  return [...rows.values()].filter((trip) => !trip.deletedAt).sort((a, b) => a.startAt - b.startAt);
}
