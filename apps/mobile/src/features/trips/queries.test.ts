import { expect, test } from 'vitest';
import { testStore } from '../../../../../test/support/store';
import { drive } from '../../../../../test/support/trips';
import { listItems } from './list-items';
import { getTripsPage } from './queries';

async function pageOf(sketches, { limit = 40, ...filter } = {}) {
  const { store, business, businessId } = await testStore();
  await store.write(sketches.map((sketch) => drive({ businessId, ...sketch })));
  return getTripsPage(store, business, { year: 2027, wantsAll: false, ...filter }, limit);
}

const daysOf = (page) =>
  listItems(page).flatMap((item) => (item.kind === 'day' ? [[item.day, item.meters]] : []));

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
  expect(daysOf(await pageOf(trips, { year: 2026 }))).toEqual([['2026-12-31', 10_000]]);
});

test('a day’s distance counts a drive once, and waits until the whole day is loaded', async () => {
  const trips = [
    { day: '2027-01-05' },
    { day: '2027-01-05', at: '09:01' },
    { day: '2027-01-04' },
    { day: '2027-01-04', at: '15:00' },
  ];
  expect(daysOf(await pageOf(trips, { limit: 3 }))).toEqual([
    ['2027-01-05', 10_000],
    ['2027-01-04', null],
  ]);
});
