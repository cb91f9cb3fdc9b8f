import { expect, test } from 'vitest';
import { aTrip, SOME_BUSINESS } from '../../../../test/support/trips';
import { MINUTE_MS } from '../day';
import { blankEntry, entryOf, isTimed, manualTrip, tripEdits, tripEntrySchema } from './entry';

const schema = tripEntrySchema('2027-01-07', new Proxy({}, { get: (_, problem) => problem }));
const typed = (fields) =>
  schema.safeParse({ ...blankEntry('2026-12-31', null), meters: 5000, ...fields });
const tripFrom = (fields, zone = 'America/Toronto') =>
  manualTrip(typed(fields).data, SOME_BUSINESS, zone);

test('two odometer readings give the distance', () => {
  expect(
    tripFrom({
      measure: 'odometer',
      startOdometerMeters: 80_000_000,
      endOdometerMeters: 80_042_000,
    }).meters,
  ).toBe(42_000);
});

test('no times are invented for a trip entered without any', () => {
  expect(isTimed(tripFrom({}))).toBe(false);
});

test.each(['Pacific/Honolulu', 'America/St_Johns', 'Pacific/Guam'])(
  'a trip begun at 23:40 on 31 December in %s stays in that year',
  (zone) => {
    const trip = tripFrom({ startMinute: 23 * 60 + 40, endMinute: 10 }, zone);
    expect(trip.day).toBe('2026-12-31');
    expect(trip.endAt - trip.startAt).toBe(30 * MINUTE_MS);
  },
);

test.each([
  [{ meters: null }, 'meters', 'missing'],
  [{ meters: 0 }, 'meters', 'no-distance'],
  [{ meters: 80_000_000 }, 'meters', 'too-far'],
  [{ day: '2027-01-08' }, 'day', 'future'],
  [{ day: '1970-01-01' }, 'day', 'too-old'],
  [{ startMinute: 600 }, 'endMinute', 'missing'],
  [{ measure: 'odometer', endOdometerMeters: 9 }, 'startOdometerMeters', 'missing'],
  [
    { measure: 'odometer', startOdometerMeters: 9, endOdometerMeters: 8 },
    'endOdometerMeters',
    'odometer-backwards',
  ],
])('%o is refused at %s as %s', (fields, field, message) => {
  expect(typed(fields).error.issues).toMatchObject([{ path: [field], message }]);
});

test('an edit writes only what changed, so recorded seconds and a late address survive', () => {
  const trip = aTrip({ minutes: 20.25 });
  expect(tripEdits(trip, { ...entryOf(trip), use: 'business', purpose: 'Estimate' })).toEqual({
    class: 'business',
    purpose: 'Estimate',
  });
});

test('a new day moves the times with it', () => {
  const { startAt, endAt, day } = aTrip({ day: '2026-03-01' });
  expect(tripEdits(aTrip(), { ...entryOf(aTrip()), day })).toEqual({ day, startAt, endAt });
});
