import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { aTrip, miles, SOME_BUSINESS } from '../../../../test/support/trips';
import { BUILT_IN_RATES } from '../tax/rates-table';
import { mileageYear, tripValue } from './mileage-year';

const [van, car] = ['Van', 'Car'].map((name) => ({ id: randomUUID(), name, deletedAt: null }));
const ONTARIO = { business: { id: SOME_BUSINESS, country: 'CA', region: 'ON' } };

const yearOf = (sketches, books = {}) =>
  mileageYear(
    {
      business: { id: SOME_BUSINESS, country: 'US', region: 'OH' },
      year: 2026,
      vehicles: [van, car],
      vehicleYears: [],
      rates: { published: BUILT_IN_RATES, own: [] },
      metersElsewhere: 0,
      ...books,
    },
    sketches.map((sketch) =>
      aTrip({ class: 'business', source: 'manual', vehicleId: van.id, ...sketch }),
    ),
  );

const vanYear = (year, fields) => ({ vehicleId: van.id, year, method: 'mileage', ...fields });

describe('the estimate', () => {
  test('prices each trip at its own day’s rate', () => {
    const year = yearOf(['2026-06-30', '2026-07-01'].map((day) => ({ day, meters: miles(100) })));
    expect(year.estimateCents).toBe(148_50);
    expect(year.vehicles[0].periods.map((period) => period.estimateCents)).toEqual([72_50, 76_00]);
  });

  test('is a reference value of $4,320 for 6,000 km in Ontario', () => {
    expect(yearOf([{ meters: 6_000_000 }], ONTARIO)).toMatchObject({
      estimateCents: 4320_00,
      estimateKind: 'reference',
    });
  });

  test('gives Canada’s tier once to all vehicles together', () => {
    const year = yearOf([{ meters: 4_000_000 }, { meters: 2_000_000, vehicleId: car.id }], ONTARIO);
    expect(year.vehicles.map((vehicle) => vehicle.estimateCents)).toEqual([2880_00, 1440_00]);
  });

  test('rounds once, not trip by trip', () => {
    expect(yearOf(Array(100).fill({ meters: miles(1) })).estimateCents).toBe(72_50);
  });

  test('is unavailable without a rate, while the distance stands', () => {
    expect(yearOf([{ day: '2040-01-05' }], { year: 2040 })).toMatchObject({
      estimateCents: null,
      businessMeters: 10_000,
    });
  });

  test('leaves out a vehicle that claims actual costs', () => {
    const year = yearOf([{ meters: miles(100) }, { meters: miles(10), vehicleId: car.id }], {
      vehicleYears: [vanYear(2026, { method: 'actual' })],
    });
    expect(year.estimateCents).toBe(7_25);
    expect(year.trips.map((trip) => tripValue(trip, year))).toEqual([null, 7_25]);
  });

  test('grows by what the swipe promised, also across Canada’s tier', () => {
    const before = yearOf(
      [{ meters: 4_990_000 }, { at: '10:00', meters: 30_000, class: 'unclassified' }],
      ONTARIO,
    );
    const after = yearOf([{ meters: 4_990_000 }, { meters: 30_000 }], ONTARIO);
    expect(tripValue(before.trips[1], before)).toBe(10 * 73 + 20 * 67);
    expect(after.estimateCents - before.estimateCents).toBe(10 * 73 + 20 * 67);
  });
});

test('only this business’s final business trips of the year count', () => {
  const year = yearOf([
    { source: 'auto', meters: miles(10) },
    { source: 'auto', meters: miles(9) },
    { isEstimate: true },
    { isCommute: true },
    { class: 'personal', isDoubtful: true },
    { class: 'unclassified' },
    { class: 'unclassified', isDoubtful: true },
    { deletedAt: 1 },
    { day: '2025-12-31' },
    { businessId: randomUUID() },
  ]);
  expect(year.estimateCents).toBe(7_25);
  expect(year.tripCounts).toEqual({
    business: 1,
    doubtful: 1,
    duplicate: 1,
    estimate: 1,
    commute: 1,
    personal: 1,
    unclassified: 1,
  });
});

test('trips keep their deleted vehicle, and those with none are gathered', () => {
  const vehicles = [van, car].map((vehicle) => ({ ...vehicle, deletedAt: 1 }));
  const year = yearOf([{}, { vehicleId: null }, { vehicleId: randomUUID() }], { vehicles });
  expect(year.vehicles.map((each) => [each.vehicle?.name, each.businessMeters])).toEqual([
    ['Van', 10_000],
    [undefined, 20_000],
  ]);
});

describe('a vehicle’s business share', () => {
  const vanWith = (...vehicleYears) =>
    yearOf(
      [{ meters: 30_000 }, { class: 'personal', isCommute: true }, { class: 'unclassified' }],
      { vehicleYears },
    ).vehicles[0];

  test('comes from the log until there are two readings', () => {
    expect(vanWith(vanYear(2026, { startOdometerMeters: 0 }))).toMatchObject({
      businessShare: 0.6,
      commuteMeters: 10_000,
      otherMeters: 10_000,
      totalFrom: 'log',
    });
  });

  test('comes from the odometer, whose reading at New Year serves both years', () => {
    expect(
      vanWith(
        vanYear(2025, { endOdometerMeters: 500_000 }),
        vanYear(2027, { startOdometerMeters: 600_000 }),
      ),
    ).toMatchObject({ businessShare: 0.3, otherMeters: 60_000, totalFrom: 'odometer' });
  });

  test('ignores readings that the log exceeds', () => {
    expect(
      vanWith(vanYear(2026, { startOdometerMeters: 0, endOdometerMeters: 20_000 })),
    ).toMatchObject({ businessShare: 0.6, totalFrom: 'log' });
  });
});
