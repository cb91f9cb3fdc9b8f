import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { aTrip, spot } from '../../../../test/support/trips';
import { findDuplicates, overlaps } from './duplicates';

test('of two recordings of one drive, the fuller one counts', () => {
  const [short, full] = [aTrip({ at: '09:02', meters: 9_000 }), aTrip()];
  expect(findDuplicates([short, full])).toEqual(new Map([[short.id, full.id]]));
});

test('the copy that was swiped counts, even if it is shorter', () => {
  const [swiped, other] = [aTrip({ meters: 9_000, class: 'business' }), aTrip()];
  expect([...findDuplicates([swiped, other]).keys()]).toEqual([other.id]);
});

test('a shift on one phone covers the legs that another phone recorded', () => {
  const legs = [aTrip({ at: '09:00' }), aTrip({ at: '10:30' })];
  const shift = aTrip({ minutes: 120, meters: 20_100 });
  expect([...findDuplicates([...legs, shift]).values()]).toEqual([shift.id, shift.id]);
});

test('a copy in another business is a duplicate, unless it was driven far away', () => {
  const elsewhere = (from) => [aTrip({ from: spot(0) }), aTrip({ from, businessId: randomUUID() })];
  expect(findDuplicates(elsewhere(spot(2))).size).toBe(1);
  expect(findDuplicates(elsewhere(spot(200))).size).toBe(0);
});

test.each([
  ['starts as the other ends', { at: '09:20' }],
  ['was typed', { source: 'manual' }],
  ['was deleted', { deletedAt: 1 }],
  ['is declared a drive of its own', { isDistinct: true }],
])('a trip that %s repeats nothing', (_, sketch) => {
  expect(findDuplicates([aTrip(), aTrip(sketch)]).size).toBe(0);
});

test('in any order, the same trips count, none overlap, and each duplicate overlaps one of them', () => {
  const recordings = fc.array(
    fc
      .record({ startAt: fc.nat(300), length: fc.integer({ min: 1, max: 60 }), meters: fc.nat(3) })
      .map(({ startAt, length, meters }) => aTrip({ startAt, endAt: startAt + length, meters })),
    { maxLength: 20 },
  );
  fc.assert(
    fc.property(recordings, (trips) => {
      const duplicates = findDuplicates(trips);
      const counted = trips.filter((trip) => !duplicates.has(trip.id));
      expect(findDuplicates([...trips].reverse())).toEqual(duplicates);
      for (const trip of trips) {
        expect(counted.some((other) => other !== trip && overlaps(other, trip))).toBe(
          duplicates.has(trip.id),
        );
      }
    }),
  );
});
