import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { aTrip, spot, tripsAfter } from '../../../../test/support/trips';
import { decodeRoute, encodeRoute, metersBetween, pathMeters } from '../geo';
import { findDuplicates } from './duplicates';
import { addReturnTrip, changeTrip, moveTrip, sameVehicleIn } from './edits';
import { isTimed } from './entry';
import { canMerge, mergeTrips } from './merge';
import { projectionFor } from './route';
import { cutSchema, splitTrip } from './split';
import { tripUse, USES } from './standing';
import { endOf } from './stops';

const CORNER = [spot(0, 0), spot(6, 0), spot(6, 4)];
const recorded = (sketch = {}) =>
  aTrip({
    from: CORNER[0],
    to: CORNER[2],
    route: encodeRoute(CORNER),
    startLabel: 'Home',
    endLabel: 'Site',
    ...sketch,
  });
const costFields = (changes) =>
  changes.filter(({ table }) => table === 'transactions').map(({ fields }) => fields);

test('a toll follows its trip out of the business, and ignores other edits', () => {
  const trip = aTrip({ class: 'business' });
  const costs = [
    { id: 'toll', tripId: trip.id },
    { id: 'other', tripId: randomUUID() },
  ];
  expect(costFields(changeTrip(trip, USES.commute, costs))).toEqual([{ isBusiness: false }]);
  expect(costFields(changeTrip(trip, { purpose: 'Estimate' }, costs))).toEqual([]);
});

test('the return trip runs the other way on the same day, with no invented times', () => {
  const trip = recorded({ day: '2026-12-31', at: '23:50', class: 'business', purpose: 'Repair' });
  const [, back] = tripsAfter([trip], [addReturnTrip(trip)]);
  expect(back).toMatchObject({
    day: '2026-12-31',
    startLabel: 'Site',
    endLabel: 'Home',
    meters: 10_000,
    class: 'business',
    purpose: 'Repair',
    source: 'manual',
  });
  expect(isTimed(back)).toBe(false);
});

describe('splitting', () => {
  test('cuts the route where the distance says', () => {
    const trip = recorded();
    const [first, second] = tripsAfter([trip], splitTrip(trip, { meters: 8000, label: 'Bank' }));
    expect(metersBetween(endOf(first).point, spot(6, 2))).toBeLessThan(20);
    expect(pathMeters(decodeRoute(second.route))).toBeCloseTo(2000, -2);
    expect([first.endLabel, second.startLabel, second.endLabel]).toEqual(['Bank', 'Bank', 'Site']);
  });

  test('refuses a cut that leaves an empty trip', () => {
    for (const meters of [0, 10_000])
      expect(cutSchema(aTrip()).safeParse({ meters }).success).toBe(false);
  });

  test('anywhere gives two trips that both count, and that merge back into the one', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 9999 }),
        fc.constantFrom(recorded(), aTrip({ minutes: 0 })),
        (meters, trip) => {
          const parts = tripsAfter([trip], splitTrip(trip, { meters, label: null }));
          expect(findDuplicates(parts).size).toBe(0);
          expect(canMerge(...parts)).toBe(true);
          const [{ route, ...merged }] = tripsAfter(parts, mergeTrips(...parts, []));
          expect(trip).toMatchObject(merged);
          expect(route === null).toBe(trip.route === null);
        },
      ),
    );
  });
});

describe('merging', () => {
  test.each([
    ['business', 'unclassified', 'business'],
    ['unclassified', 'commute', 'commute'],
    ['business', 'personal', 'unclassified'],
  ])('%s with %s gives %s', (first, second, merged) => {
    const legs = [aTrip(USES[first]), aTrip({ at: '10:00', ...USES[second] })];
    expect(tripsAfter(legs, mergeTrips(...legs, [])).map(tripUse)).toEqual([merged]);
  });

  test('hands the second leg’s toll to the merged trip', () => {
    const legs = [aTrip({ class: 'business' }), aTrip({ at: '10:00' })];
    expect(costFields(mergeTrips(...legs, [{ id: 'toll' }]))).toEqual([
      { tripId: legs[0].id, isBusiness: true },
    ]);
  });

  test.each([
    ['overlaps it', { at: '09:10' }],
    ['is on another day', { day: '2026-03-17' }],
    ['used another vehicle', { at: '10:00', vehicleId: randomUUID() }],
    ['is another business’s', { at: '10:00', businessId: randomUUID() }],
  ])('is not offered with a trip that %s', (_, sketch) => {
    expect(canMerge(aTrip(), aTrip(sketch))).toBe(false);
  });
});

describe('moving to another business', () => {
  test('finds the same car by its name, or else the default', () => {
    const fleet = [
      { name: 'Truck', defaultSince: 9 },
      { name: 'civic', defaultSince: 0 },
    ];
    expect(sameVehicleIn(fleet, { name: 'Civic' })).toBe(fleet[1]);
    expect(sameVehicleIn(fleet, { name: 'Van' })).toBe(fleet[0]);
  });

  test('takes typed tolls along, but no bank line and nothing into another currency', () => {
    const home = { businessId: randomUUID(), vehicleId: null };
    const costs = [{ source: 'manual' }, { source: 'bank', accountId: 'visa' }];
    const moved = (hasSameCurrency) =>
      costFields(moveTrip(aTrip(), { ...home, hasSameCurrency }, costs));
    expect(moved(true)).toEqual([home, { tripId: null }]);
    expect(moved(false)).toEqual([{ tripId: null }, { tripId: null }]);
  });
});

test('a route is drawn north up, in its true proportions', () => {
  const drawn = CORNER.map(projectionFor(CORNER, { width: 300, height: 140, margin: 10 }));
  expect(drawn.map(({ x, y }) => [Math.round(x), Math.round(y)])).toEqual([
    [110, 130],
    [110, 10],
    [190, 10],
  ]);
});

test('a drive that is merged into a slow journey stays beyond doubt', () => {
  const legs = [aTrip({ isDoubtful: true }), aTrip({ at: '10:00' })];
  expect(tripsAfter(legs, mergeTrips(...legs, []))).toMatchObject([{ isDoubtful: false }]);
});
