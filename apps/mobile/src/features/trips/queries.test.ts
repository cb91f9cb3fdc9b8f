import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { testStore } from '../../../../../test/support/store';
import { drive, spot } from '../../../../../test/support/trips';
import { listItems } from './list-items';
import { getTripsPage } from './queries';

async function pageOf(sketches, { limit = 40, ...filter } = {}) {
  const { store, business, businessId } = await testStore();
  await store.write(sketches.map((sketch) => drive({ businessId, ...sketch })));
  return getTripsPage(store, business, { year: 2027, wantsAll: false, ...filter }, limit);
}

const daysOf = (page) =>
  listItems(page).flatMap((item) => (item.kind === 'day' ? [[item.day, item.trips.length]] : []));

test('December’s unswiped trips stay in view in January, each with its own year’s figures', async () => {
  const page = await pageOf([
    { day: '2026-12-30' },
    { day: '2027-01-04' },
    { day: '2027-01-05', class: 'personal' },
  ]);
  expect(page.waitingCount).toBe(2);
  expect(page.trips.map(({ trip, year }) => [trip.day, year.year])).toEqual([
    ['2027-01-04', 2027],
    ['2026-12-30', 2026],
  ]);
});

test('with nothing to classify, the list holds the chosen year', async () => {
  const trips = ['2026-12-31', '2027-01-01'].map((day) => ({
    day,
    at: '23:40',
    timeZone: 'Pacific/Honolulu',
    class: 'business',
  }));
  expect(daysOf(await pageOf(trips, { year: 2026 }))).toEqual([['2026-12-31', 1]]);
});

test('a day is loaded whole, and holds a drive once', async () => {
  const trips = [
    { day: '2027-01-05' },
    { day: '2027-01-05', at: '09:01' },
    { day: '2027-01-04' },
    { day: '2027-01-04', at: '15:00' },
  ];
  expect(daysOf(await pageOf(trips, { limit: 3 }))).toEqual([
    ['2027-01-05', 1],
    ['2027-01-04', 2],
  ]);
});

describe('a missing trip', () => {
  const morning = { day: '2027-01-04', from: spot(0), to: spot(10), class: 'business' };
  const evening = { ...morning, at: '17:00', from: spot(20), to: spot(0) };
  const offersAmong = async (...sketches) => (await pageOf(sketches)).gaps.length;

  test('stays on offer in the queue after its neighbours are swiped, until it is dismissed', async () => {
    const waiting = { day: '2027-01-05' };
    expect(await offersAmong(morning, evening, waiting)).toBe(1);
    expect(await offersAmong({ ...morning, isGapDismissed: true }, evening, waiting)).toBe(0);
  });

  test('is offered once if two phones recorded the next trip', async () => {
    expect(await offersAmong(morning, evening, evening)).toBe(1);
  });

  test.each([
    [
      'another business has it',
      { at: '12:00', from: spot(10), to: spot(20), businessId: randomUUID() },
    ],
    ['the owner deleted it', { at: '12:00', from: spot(10), to: spot(20), deletedAt: 1 }],
    ['the owner typed a trip there', { at: '12:00', minutes: 0, source: 'manual' }],
    ['a fuller recording covers it', { at: '08:59', minutes: 60, from: spot(0), to: spot(20) }],
  ])('is not offered if %s', async (_, between) => {
    expect(await offersAmong(morning, { day: morning.day, ...between }, evening)).toBe(0);
  });
});
