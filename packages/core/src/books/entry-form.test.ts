import fc from 'fast-check';
import { expect, test } from 'vitest';
import { derivedId } from '../id';
import { editedFields } from './edited-fields';
import { entryForm, fieldsOf, saveEntry, valuesOf } from './entry-form';
import { totalsOf } from './ledger';

const form = entryForm(new Proxy({}, { get: (_, problem) => problem }));
const typed = (values) => ({
  ...valuesOf({ businessId: derivedId('shop'), date: '2027-01-01' }),
  amountCents: 9000,
  categoryKey: 'supplies',
  ...values,
});
const saved = (values) => fieldsOf(form.parse(typed(values)));
const part = (amountCents, categoryKey = 'meals', isBusiness = true) => ({
  amountCents,
  categoryKey,
  isBusiness,
});

function booked(values) {
  const entry = { ...saved(values), status: 'confirmed', deletedAt: null };
  return Object.fromEntries(totalsOf([entry], { country: 'US' }).byCategory);
}

test('the direction gives the sign', () => {
  expect(saved({})).toMatchObject({ amountCents: -9000, date: '2027-01-01', splits: null });
  expect(saved({ direction: 'in' }).amountCents).toBe(9000);
});

test('a business percentage books that share', () => {
  expect(booked({ use: 'mixed', businessPercent: 62.5 })).toEqual({ supplies: -5625 });
});

test('the entry’s own category takes what the parts leave', () => {
  const parts = [part(1999), part(1000, null, false)];
  expect(booked({ parts })).toEqual({ supplies: -6001, meals: -1999 });
  expect(booked({ parts, use: 'personal' })).toEqual({ meals: -1999 });
});

test.each([
  [{ use: 'mixed' }, 'businessPercent', 'percent-out-of-range'],
  [{ use: 'mixed', businessPercent: 99.999 }, 'businessPercent', 'percent-out-of-range'],
  [{ parts: [part(NaN)] }, 'parts', 'empty-part'],
  [{ parts: [part(4000), part(5000)] }, 'parts', 'nothing-left'],
  [{ gstCents: 5000, qstCents: 4001 }, 'gstCents', 'tax-over-amount'],
  [{ originalCents: 100 }, 'originalCurrency', 'no-currency'],
  [{ amountCents: 0 }, 'amountCents', expect.any(String)],
  [{ date: '0027-01-01' }, 'date', expect.any(String)],
])('%j is refused beside %s', (values, field, message) => {
  expect(form.safeParse(typed(values)).error.issues).toMatchObject([{ path: [field], message }]);
});

test('opening a saved entry and saving it again changes nothing', () => {
  const categories = fc.constantFrom(null, 'supplies', 'meals');
  const values = fc.record({
    direction: fc.constantFrom('in', 'out'),
    amountCents: fc.constantFrom(9001, 10_000),
    categoryKey: categories,
    use: fc.constantFrom('business', 'personal', 'mixed'),
    businessPercent: fc.integer({ min: 1, max: 9999 }).map((weight) => weight / 100),
    parts: fc.array(
      fc
        .tuple(fc.integer({ min: 1, max: 3000 }), categories, fc.boolean())
        .map((args) => part(...args)),
      { maxLength: 3 },
    ),
    gstCents: fc.option(fc.nat(900)),
    originalCents: fc.option(fc.nat(900)),
    originalCurrency: fc.constant('eur'),
  });
  fc.assert(
    fc.property(values, (values) => {
      const entry = saved(values);
      expect(editedFields(entry, saved(valuesOf(entry)))).toEqual({});
    }),
    { numRuns: 500 },
  );
});

test('saving an entry sets only what was typed, even if it is pending or its split was rescaled', () => {
  const opened = { ...saved({ parts: [part(3000)] }), amountCents: -4500, status: 'pending' };
  const fields = saved({ ...valuesOf(opened), note: 'Typed' });
  expect(saveEntry(opened, fields, 'pending').fields).toEqual({ note: 'Typed' });
  expect(saveEntry(opened, fields, 'confirmed').fields).toEqual({
    note: 'Typed',
    status: 'confirmed',
  });
});
