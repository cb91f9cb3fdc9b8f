import { expect, test } from 'vitest';
import { BusinessForm, businessValuesOf, isNameOf } from './business-form';

const quebec = {
  name: 'L’Atelier',
  country: 'CA',
  region: 'QC',
  timeZone: 'America/Toronto',
  taxRegistration: { from: '2020-01-01', to: null },
  salesTaxPercent: 14.975,
  address: { street: '1 rue Peel', city: 'Montréal', postalCode: 'H3C 2G7' },
};

test('a business comes back from its form unchanged', () => {
  expect(BusinessForm.parse(businessValuesOf(quebec))).toEqual(quebec);
});

test('a move to the US drops the province and the GST registration', () => {
  const moved = BusinessForm.parse(businessValuesOf({ ...quebec, country: 'US', address: null }));
  expect(moved).toMatchObject({ region: null, taxRegistration: null, address: null });
});

test('half an address asks for the rest', () => {
  const { error } = BusinessForm.safeParse({ ...businessValuesOf(quebec), city: null });
  expect(error.issues).toMatchObject([{ path: ['city'] }]);
});

test.each([
  [{ registeredFrom: null }, 'registeredFrom'],
  [{ registration: 'ended' }, 'registeredTo'],
  [{ registration: 'ended', registeredTo: '2019-12-31' }, 'registeredTo'],
  [{ region: 'TX' }, 'region'],
])('a registration with %o asks for its %s', (typed, field) => {
  const { error } = BusinessForm.safeParse({ ...businessValuesOf(quebec), ...typed });
  expect(error.issues).toMatchObject([{ path: [field] }]);
});

test('deleting takes the whole name, however the keyboard spells it', () => {
  expect(isNameOf(quebec, " l'atelier")).toBe(true);
  expect(isNameOf(quebec, 'Atelier')).toBe(false);
});
