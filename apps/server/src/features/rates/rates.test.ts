import { listRates } from '@mileage/core/tax/rates-api';
import { upsert } from '@mileage/core/records/changes';
import { ownRateId } from '@mileage/core/records/own-rate';
import { afterAll, expect, test } from 'vitest';
import { startTestServer } from '../../../../../test/support/server';
import { testStore } from '../../../../../test/support/store';
import { drive, miles } from '../../../../../test/support/trips';
import { getMileageSummary } from '../../../../mobile/src/features/mileage-year/queries';
import { downloadRates } from '../../../../mobile/src/features/mileage-year/rates';
import { RateUpdates } from './setting';

const server = await startTestServer({
  rateUpdates: RateUpdates.parse('US 2031-01-01 80;  CA 2031-01-01  81 75;'),
});
afterAll(() => server.close());

test('a rate that the operator publishes reaches the phone and replaces the owner’s own', async () => {
  const { store, business, businessId } = await testStore();
  const estimate = async () => (await getMileageSummary(store, business, 2031)).estimateCents;
  await store.write([
    drive({ businessId, day: '2031-02-03', class: 'business', meters: miles(10) }),
  ]);
  expect(await estimate()).toBeNull();

  await store.write([
    upsert('ownRates', {
      id: ownRateId(businessId, 2031),
      businessId,
      year: 2031,
      centsPerUnit: 50,
    }),
  ]);
  expect(await estimate()).toBe(500);

  await downloadRates(await server.signUp(), store);
  expect(await estimate()).toBe(800);
});

test('a Canadian update keeps the tier and the territories’ supplement', async () => {
  const { rates } = await (await server.signUp()).call(listRates, {});
  expect(rates).toContainEqual({
    country: 'CA',
    from: '2031-01-01',
    centsPerUnit: 81,
    tier: { units: 5000, centsPerUnit: 75 },
    territoryCents: 4,
  });
});

test.each([
  'US 2031-01-01',
  'US 2031-02-30 80',
  'US 2031-01-01 0.80',
  'CA 2031-01-01 81',
  'MX 2031-01-01 80',
])('the setting refuses "%s"', (entry) => {
  expect(RateUpdates.safeParse(`US 2030-01-01 79; ${entry}`).error.issues[0].message).toMatch(
    'must give rates',
  );
});
