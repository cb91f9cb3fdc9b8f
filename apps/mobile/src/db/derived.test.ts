import { derivedId } from '@mileage/core/id';
import { remove, upsert } from '@mileage/core/records/changes';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { libsqlDriver } from '../../../../dev/node/libsql-driver';
import { emptyStore } from '../../../../test/support/store';
import { aTrip, drive } from '../../../../test/support/trips';
import { applyPull } from '../features/sync/apply-pull';
import { LAYOUT } from './layout';
import { migrate } from './migrate';

test('derived tables built from the records hold what their triggers would have kept', async () => {
  const driver = libsqlDriver();
  const store = await emptyStore({ driver });
  await store.write(
    [{}, { at: '09:05' }, { at: '15:00', class: 'business' }, { deletedAt: 1 }].map(drive),
  );
  const contents = () =>
    Promise.all(LAYOUT.derived.map(({ name }) => driver.all(`select * from ${name}`)));
  const kept = await contents();
  expect(kept.flat()).toHaveLength(4);

  await migrate(driver, { ...LAYOUT, derived: [] });
  await migrate(driver, LAYOUT);
  expect(await contents()).toEqual(kept);
});

const someId = (kind: string, count: number) => fc.nat(count - 1).map((n) => derivedId(kind, n));

const someTrip = fc
  .record({
    id: someId('trip', 5),
    businessId: someId('business', 2),
    vehicleId: fc.option(someId('vehicle', 1)),
    at: fc.constantFrom('09:00', '09:10', '15:00'),
    class: fc.constantFrom('business', 'personal'),
    source: fc.constantFrom('auto', 'manual'),
    isDistinct: fc.boolean(),
    meters: fc.nat(9000),
  })
  .map(aTrip);

const pulled = (store, page) =>
  applyPull(store, { rows: [], erased: [], epoch: 0, through: 1, latest: 1, ...page }, 0);

const WRITES = {
  save: (store, trip) => store.write([upsert('trips', trip)]),
  delete: (store, { id }) => store.write([remove('trips', id)]),
  undo: async (store, trip) => (await WRITES.save(store, trip))(),
  failedSave: (store, trip) =>
    expect(
      store.transaction((writer) =>
        WRITES.save(writer, trip).then(() => Promise.reject(new Error())),
      ),
    ).rejects.toThrow(),
  pull: (store, row) => pulled(store, { rows: [{ table: 'trips', row, version: 0 }] }),
  eraseTrip: (store, { id }) => pulled(store, { erased: [{ table: 'trips', id }] }),
  eraseBusiness: (store, { businessId }) =>
    pulled(store, { erased: [{ table: 'businesses', id: businessId }] }),
};

const KEY = `businessId, class, day, ifnull(vehicleId, '') as vehicleId, isCommute, isEstimate, isDoubtful`;
const SUMMED = `select ${KEY}, sum(meters) as meters, count(*) as count from trips
  where deletedAt is null group by 1, 2, 3, 4, 5, 6, 7 order by 1, 2, 3, 4, 5, 6, 7`;
const UNLISTED_OVERLAPS = `
  with auto as (select * from trips where source = 'auto' and not isDistinct and deletedAt is null)
  select a.id from auto a, auto b where a.id <> b.id and a.startAt < b.endAt and b.startAt < a.endAt
  except select id from derived_trip_overlaps`;

test('they stay in step through every kind of write', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.constantFrom(...Object.keys(WRITES)), someTrip), { minLength: 30 }),
      async (steps) => {
        const driver = libsqlDriver();
        const store = await emptyStore({ driver });
        for (const [kind, trip] of steps) {
          await WRITES[kind](store, trip);
          expect(await driver.all('select * from derived_trip_tallies')).toEqual(
            await driver.all(SUMMED),
          );
          expect(await driver.all(UNLISTED_OVERLAPS)).toEqual([]);
        }
      },
    ),
    { numRuns: 12 },
  ));
