import { create, update } from '@mileage/core/records/changes';
import { BUILT_IN_RATES } from '@mileage/core/tax/rates-table';
import { mileageYear } from '@mileage/core/trips/mileage-year';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addBusiness, testStore } from '../../../../../test/support/store';
import { aTrip, drive, spot } from '../../../../../test/support/trips';
import { getMileageSummary, getMileageYear } from './queries';

const sketches = fc.array(
  fc.record({
    day: fc.constantFrom('2025-12-31', '2026-01-01', '2026-06-30', '2026-07-01'),
    at: fc.constantFrom('00:05', '00:30', '09:00', '23:40'),
    minutes: fc.integer({ min: 0, max: 60 }),
    meters: fc.nat(3_000_000),
    class: fc.constantFrom('business', 'personal', 'unclassified'),
    source: fc.constantFrom('auto', 'auto', 'manual'),
    mark: fc.constantFrom(
      {},
      {},
      { isCommute: true },
      { isEstimate: true },
      { isDoubtful: true },
      { isDistinct: true },
      { deletedAt: 1 },
      { vehicleId: null },
    ),
    from: fc.constantFrom(undefined, spot(0), spot(3000)),
    isElsewhere: fc.boolean(),
  }),
  { maxLength: 40, size: 'max' },
);

const standingsOf = (trips) => new Map(trips.map((trip) => [trip.id, trip.standing]));

test('the year that SQL folds for a screen is the year that core makes from every trip', async () => {
  await fc.assert(
    fc.asyncProperty(fc.constantFrom('US', 'CA'), sketches, async (country, drawn) => {
      const { store, business, vehicle, businessId, vehicleId } = await testStore({ country });
      const elsewhere = await addBusiness(store);
      const all = drawn.map(({ mark, isElsewhere, ...sketch }) =>
        aTrip({ ...sketch, ...(isElsewhere ? elsewhere : { businessId, vehicleId }), ...mark }),
      );
      // Each is saved as some other trip first, and one more is erased, so every trigger has a part.
      const erased = aTrip({ businessId, day: '2026-06-30', meters: 9e6, class: 'business' });
      await store.write(
        [erased, ...all.map(({ id }, index) => ({ ...all.at(index - 1), id }))].map((trip) =>
          create('trips', trip),
        ),
      );
      await store.write(all.map((trip) => update('trips', trip.id, trip)));
      await store.transaction((_, raw) => raw.destroy('trips', { id: [erased.id] }));

      const rates = { published: BUILT_IN_RATES, own: [] };
      const { trips, ...figures } = mileageYear(
        { business, year: 2026, vehicles: [vehicle], vehicleYears: [], rates, metersElsewhere: 0 },
        all,
      );
      expect(await getMileageSummary(store, business, 2026)).toMatchObject(figures);
      const year = await getMileageYear(store, business, 2026);
      expect(year).toMatchObject(figures);
      expect(standingsOf(year.trips)).toEqual(standingsOf(trips));
      await store.close();
    }),
    { numRuns: 40 },
  );
});

test('an owner’s Canadian businesses share one 5,000 km at the higher rate', async () => {
  const { store, business } = await testStore({ country: 'CA' });
  const [second, american] = ['CA', 'US'].map((country) => ({ id: store.newId(), country }));
  for (const other of [second, american]) await addBusiness(store, other);
  await store.write(
    [business, second, american].map(({ id }, index) =>
      drive({ businessId: id, class: 'business', source: 'manual', meters: (index + 1) * 2e6 }),
    ),
  );
  // 6,000 km are worth $4,320, however they are divided.
  expect(await getMileageSummary(store, business, 2026)).toMatchObject({
    estimateCents: 1440_00,
    sharedTierMeters: 4e6,
  });
  expect((await getMileageYear(store, second, 2026)).estimateCents).toBe(2880_00);
});
