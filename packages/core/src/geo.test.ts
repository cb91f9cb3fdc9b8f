import fc from 'fast-check';
import { expect, test } from 'vitest';
import { decodeRoute, encodeRoute, metersBetween, pathMeters } from './geo';
import { Trip } from './records/trip';

test('measures along the globe', () => {
  const toronto = { lat: 43.6532, lng: -79.3832 };
  const montreal = { lat: 45.5019, lng: -73.5674 };
  expect(metersBetween(toronto, montreal) / 1000).toBeCloseTo(504, 0);
  expect(pathMeters([toronto, montreal, toronto])).toBe(2 * metersBetween(toronto, montreal));
  expect(metersBetween({ lat: 0, lng: 179.999 }, { lat: 0, lng: -179.999 })).toBeCloseTo(222, 0);
});

test('a route keeps its ends and corners, and drops the points between', () => {
  const start = { lat: 40, lng: -100 };
  const corner = { lat: 40.02, lng: -100 };
  const end = { lat: 40.02, lng: -99.98 };
  const route = encodeRoute([start, { lat: 40.01, lng: -100 }, corner, end]);
  expect(decodeRoute(route)).toEqual([start, corner, end]);
});

test('any path fits in a trip', () => {
  const degrees = (max) => fc.integer({ min: -max, max });
  const path = fc.sample(fc.record({ lat: degrees(90), lng: degrees(180) }), 3000);
  expect(Trip.shape.route.safeParse(encodeRoute(path)).success).toBe(true);
});
