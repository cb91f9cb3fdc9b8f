import { create } from '@mileage/core/records/changes';
import { expect, test } from 'vitest';
import { testStore } from '../../../../../test/support/store';
import { getDueReading, ODOMETER_SNOOZED_ON } from './odometer-due';

test('the odometer is asked for in January, weekly, until either year has the reading', async () => {
  const { store, businessId, vehicleId } = await testStore();
  const isAskedOn = async (day) => (await getDueReading(store, businessId, day)) !== null;
  expect(
    await Promise.all(['2026-12-31', '2027-01-01', '2027-01-31', '2027-02-01'].map(isAskedOn)),
  ).toEqual([false, true, true, false]);

  await store.setLocal(ODOMETER_SNOOZED_ON, '2027-01-02');
  expect(await Promise.all(['2027-01-08', '2027-01-09'].map(isAskedOn))).toEqual([false, true]);

  await store.write([
    create('vehicleYears', { businessId, vehicleId, year: 2026, endOdometerMeters: 9e7 }),
  ]);
  expect(await isAskedOn('2027-01-09')).toBe(false);
});
