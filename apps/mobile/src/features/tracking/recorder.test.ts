import { DAY_MS, MINUTE_MS } from '@mileage/core/day';
import { findDrives } from '@mileage/core/drives/detector';
import { decodeRoute, pathMeters } from '@mileage/core/geo';
import { create, remove, update } from '@mileage/core/records/changes';
import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { Outing } from '../../../../../dev/drives/outing';
import { anyOuting, inBatches } from '../../../../../test/support/outings';
import { addBusiness } from '../../../../../test/support/store';
import { trackedPhone } from '../../../../../test/support/tracking';
import { chosenBusiness } from '../businesses/current';
import { waitingFixes } from './recorder';

const START = Date.UTC(2026, 4, 4, 14);
const errand = (startAt = START) => new Outing(startAt).go(2000).go(1000, 50, 'east').wait(6);
const extents = (trips) =>
  trips.map(({ startAt, endAt, meters }) => [startAt, endAt, Math.round(meters)]);

/** A store whose app is killed just before the transaction after the first `spared` commits. */
const doomed = (store, spared = 0) => ({
  ...store,
  transaction: (work) =>
    store.transaction(async (writer) => {
      const result = await work(writer);
      if (spared-- <= 0) throw new Error('Killed');
      return result;
    }),
});

test('a drive becomes an unclassified trip of the chosen business’s default vehicle', async () => {
  const phone = await trackedPhone(START);
  const { businessId } = await addBusiness(phone.store, { name: 'Second' });
  const vehicleId = phone.store.newId();
  await phone.store.write([
    create('vehicles', { id: vehicleId, businessId, name: 'Car', unit: 'mi', defaultSince: START }),
  ]);
  await phone.store.setLocal(chosenBusiness, businessId);
  await phone.deliver(errand().fixes);

  const trips = await phone.trips();
  expect(trips).toMatchObject([
    {
      businessId,
      vehicleId,
      class: 'unclassified',
      source: 'auto',
      day: '2026-05-04',
      meters: 3000,
    },
  ]);
  expect(pathMeters(decodeRoute(trips[0].route))).toBeCloseTo(3000, -1);
  expect(await phone.store.queued(waitingFixes)).toEqual([]);
});

test('no fix arrives after parking: the trip ends at the last movement, and the GPS rests', async () => {
  vi.useFakeTimers({ toFake: ['setInterval'] });
  onTestFinished(() => vi.useRealTimers());
  const phone = await trackedPhone(START);
  const { fixes, latest } = new Outing(START).go(3000);
  await phone.deliver(fixes);
  expect([await phone.trips(), phone.system.getState().isFollowing]).toEqual([[], true]);

  phone.time.now += 6 * MINUTE_MS;
  await vi.advanceTimersByTimeAsync(MINUTE_MS);
  await expect.poll(() => phone.system.getState().isFollowing).toBe(false);
  expect(await phone.trips()).toMatchObject([{ endAt: latest.t, meters: 3000 }]);
});

test('Android dozes and delivers fixes late, in a heap: the same trip as with prompt fixes', async () => {
  const { fixes } = errand();
  const phone = await trackedPhone(START);
  await phone.deliver(fixes.slice(0, 20));
  phone.time.now += 60 * MINUTE_MS;
  await phone.tracking.wake();
  const [{ id }] = await phone.trips();
  await phone.store.write([update('trips', id, { class: 'business' })]);

  await phone.deliver(fixes.slice(20).reverse());
  expect(extents(await phone.trips())).toEqual(extents(findDrives(fixes)));
  expect(await phone.trips()).toMatchObject([{ id, class: 'business' }]);
});

test.each([
  ['deleted', (id) => remove('trips', id), []],
  ['corrected', (id) => update('trips', id, { meters: 3100 }), [{ meters: 3100 }]],
])('late fixes leave a trip that the owner has %s', async (_, change, expected) => {
  const { fixes } = errand();
  const phone = await trackedPhone(START + DAY_MS);
  await phone.deliver(fixes.slice(0, 20));
  await phone.store.write([change((await phone.trips())[0].id)]);
  await phone.deliver(fixes.slice(20));
  expect(await phone.trips()).toMatchObject(expected);
});

test('the app is killed: its fixes were stored first, and tracking resumes at the next launch', async () => {
  const phone = await trackedPhone(START);
  await phone.launch(doomed(phone.store, 1));
  await expect(phone.deliver(errand().fixes)).rejects.toThrow('Killed');
  phone.system.setState({ isWatching: false });
  expect(await phone.trips()).toEqual([]);

  await phone.launch();
  expect(await phone.trips()).toMatchObject([{ meters: 3000 }]);
  expect(phone.system.getState().isWatching).toBe(true);
});

test('any batching and delay, with a kill at any point, gives the same trips, each once', () => {
  vi.spyOn(console, 'warn').mockReturnValue();
  onTestFinished(() => vi.restoreAllMocks());
  const mishap = fc.record({
    lateMinutes: fc.constantFrom(0, 10),
    spared: fc.constantFrom(1, 2, 9),
  });
  const mishaps = fc.array(mishap, { minLength: 9, maxLength: 9 });
  const cuts = fc.array(fc.nat(), { maxLength: 8 });
  return fc.assert(
    fc.asyncProperty(anyOuting(START), cuts, mishaps, async ({ fixes }, at, plan) => {
      const phone = await trackedPhone(START);
      for (const [index, batch] of inBatches(fixes, at).entries()) {
        await phone.launch(doomed(phone.store, plan[index].spared));
        phone.time.now += plan[index].lateMinutes * MINUTE_MS;
        await phone.deliver(batch).catch((error) => expect(error.message).toBe('Killed'));
      }
      phone.time.now += DAY_MS;
      await phone.launch();
      const drives = (await phone.trips()).filter((trip) => !trip.isDoubtful);
      expect(extents(drives)).toEqual(extents(findDrives(fixes)));
    }),
    { numRuns: 40 },
  );
});

test('a drive begun at 23:40 on 31 December stays in that year, though it ends in the next zone', async () => {
  const startAt = Date.parse('2026-12-31T23:40-06:00');
  const { fixes } = errand(startAt);
  const phone = await trackedPhone(startAt);
  await phone.deliver(fixes.slice(0, 20));
  phone.time.zone = 'America/New_York';
  await phone.deliver(fixes.slice(20));
  expect(await phone.trips()).toMatchObject([{ day: '2026-12-31', timeZone: 'America/Chicago' }]);
});

test('drives are still logged after the phone’s clock is set back', async () => {
  const phone = await trackedPhone(START + DAY_MS);
  await phone.deliver(errand(START + DAY_MS).fixes);
  phone.time.now = START;
  await phone.deliver(errand().fixes);
  expect(await phone.trips()).toHaveLength(2);
});

test('fixes wait while there is no business to give their trip to', async () => {
  const phone = await trackedPhone(START);
  await phone.store.write([remove('businesses', phone.businessId)]);
  await phone.deliver(errand().fixes);
  const { businessId } = await addBusiness(phone.store);
  await phone.tracking.wake();
  expect(await phone.trips()).toMatchObject([{ businessId }]);
});

test('a business without a vehicle still gets its trip', async () => {
  const phone = await trackedPhone(START);
  await phone.store.write([remove('vehicles', phone.vehicleId)]);
  await phone.deliver(errand().fixes);
  expect(await phone.trips()).toMatchObject([{ vehicleId: null, meters: 3000 }]);
});

test('the store fails during a drive: the owner is told, and the trip is whole once it mends', async () => {
  const { fixes } = errand();
  const phone = await trackedPhone(START);
  await phone.deliver(fixes.slice(0, 10));
  const full = vi.spyOn(phone.store, 'enqueue').mockRejectedValue(new Error('Disk full'));
  for (const batch of [fixes.slice(10, 20), fixes.slice(20)]) {
    await expect(phone.deliver(batch)).rejects.toThrow('Disk full');
  }
  expect(phone.tracking.health.getState().isSaving).toBe(false);

  full.mockRestore();
  await phone.tracking.wake();
  expect(await phone.trips()).toMatchObject([{ meters: 3000 }]);
  expect(phone.tracking.health.getState().isSaving).toBe(true);
});
