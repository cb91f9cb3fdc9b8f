import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { aTrip, spot } from '../../../../test/support/trips';
import { frequentStops } from './stops';
import { suggestFor } from './suggest';

const truck = randomUUID();
const SPOTS = {
  home: spot(0),
  workplace: spot(5),
  business: spot(10),
  personal: spot(15),
  unknown: spot(20),
};
const places = ['home', 'workplace', 'business', 'personal'].map((kind) => ({
  ...SPOTS[kind],
  kind,
  name: kind,
  purpose: null,
  vehicleId: null,
}));

const suggest = (sketch, habits) =>
  suggestFor(aTrip(sketch), {
    history: [],
    places: [],
    workHours: null,
    vehicleIds: [truck],
    ...habits,
  });

describe('a repeated route', () => {
  const route = { from: SPOTS.home, to: SPOTS.personal };
  const past = (...classes) =>
    classes.map((each) => aTrip({ ...route, class: each, purpose: 'Pickup', vehicleId: truck }));

  test('suggests class, purpose and vehicle, in either direction and from a nearby space', () => {
    expect(
      suggest({ from: spot(15.1), to: spot(0, 0.1) }, { history: past('business', 'business') }),
    ).toEqual({
      use: 'business',
      purpose: 'Pickup',
      vehicleId: truck,
      reason: { kind: 'route', count: 2 },
    });
  });

  test('is known by its names in a log without positions', () => {
    const named = (startLabel, endLabel) => ({
      startLabel,
      endLabel,
      startLat: null,
      endLat: null,
    });
    const history = [aTrip({ ...named('Home', 'Depot'), class: 'business' })];
    expect(suggest(named('Depot', 'Home'), { history }).use).toBe('business');
    expect(suggest(named('Gym', 'Home'), { history })).toBeNull();
  });

  test('follows the majority, and is silent on a tie', () => {
    expect(suggest(route, { history: past('personal', 'business', 'business') }).use).toBe(
      'business',
    );
    expect(suggest(route, { history: past('personal', 'business') })).toBeNull();
  });

  test('outweighs a named place only once it is a habit', () => {
    expect(suggest(route, { places, history: past('business') }).use).toBe('personal');
    expect(suggest(route, { places, history: past('business', 'business') }).use).toBe('business');
  });

  test('keeps a typed purpose, and names no vehicle that is gone', () => {
    expect(
      suggest({ ...route, purpose: 'Mine' }, { history: past('business'), vehicleIds: [] }),
    ).toMatchObject({ purpose: 'Mine', vehicleId: null });
  });

  test('says nothing of a trip that is classified', () => {
    expect(suggest({ ...route, class: 'personal' }, { history: past('business') })).toBeNull();
  });
});

test.each([
  ['home', 'workplace', 'commute'],
  ['workplace', 'home', 'commute'],
  ['unknown', 'business', 'business'],
  ['business', 'home', 'business'],
  ['business', 'workplace', 'business'],
  ['business', 'personal', 'personal'],
  ['personal', 'home', 'personal'],
  ['personal', 'workplace', undefined],
  ['unknown', 'home', undefined],
  ['home', 'home', undefined],
])('from a place that is %s to one that is %s suggests %s', (from, to, use) => {
  expect(suggest({ from: SPOTS[from], to: SPOTS[to] }, { places })?.use).toBe(use);
});

test.each([
  [9, 17, '2026-03-16', '09:00', 'business'],
  [9, 17, '2026-03-16', '17:00', 'personal'],
  [9, 17, '2026-03-17', '10:00', 'personal'],
  [20, 3, '2026-03-17', '02:00', 'business'],
  [20, 3, '2026-03-16', '02:00', 'personal'],
])('with work on Mondays from %d to %d, %s at %s suggests %s', (from, to, day, at, use) => {
  const workHours = { weekdays: [1], fromMinute: from * 60, toMinute: to * 60 };
  expect(suggest({ day, at, timeZone: 'America/Vancouver' }, { workHours }).use).toBe(use);
});

test('the stops offered for naming are frequent and unnamed', () => {
  const trips = [0, 0, 20, 20.05, 30].map((north) =>
    aTrip({ to: spot(north), endLabel: `${north} km` }),
  );
  expect(frequentStops(trips, places)).toMatchObject([{ label: '20 km', count: 2 }]);
});

test('a shift is business at any hour, for the purpose of the last one', () => {
  const history = [
    aTrip({ class: 'business', purpose: 'Bank' }),
    aTrip({ class: 'business', purpose: 'Deliveries', isShift: true }),
  ];
  const workHours = { weekdays: [0], fromMinute: 0, toMinute: 1 };
  expect(suggest({ isShift: true }, { history, workHours })).toMatchObject({
    use: 'business',
    purpose: 'Deliveries',
  });
});
