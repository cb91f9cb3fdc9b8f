import { expect, test } from 'vitest';
import { Model } from './model';
import { checkMoney } from './totals';

const ENTRY = { business: 'shop', note: null, isDeleted: false };

/** Phones A and B both hold one entry. */
function sharedEntry() {
  const model = new Model();
  for (const phone of ['A', 'B']) model.create(phone, 'entry', ENTRY);
  const copyWith = (fields) => new Map([['entry', { ...ENTRY, ...fields }]]);
  return { model, copyWith, ending: (copy) => () => model.checkFinal('the server', copy) };
}

test('either of two concurrent edits may win, but not the value before them', () => {
  const { model, copyWith, ending } = sharedEntry();
  for (const phone of ['A', 'B']) model.edit(phone, 'entry', { note: phone });
  expect(ending(copyWith({ note: 'A' }))).not.toThrow();
  expect(ending(copyWith({ note: 'B' }))).not.toThrow();
  expect(ending(copyWith({}))).toThrow('is null, not "A" or "B"');
});

test('an edit must beat the one that its author saw', () => {
  const { model, copyWith, ending } = sharedEntry();
  model.edit('A', 'entry', { note: 'older' });
  model.check('B', copyWith({ note: 'older' }));
  model.edit('B', 'entry', { note: 'newer' });
  expect(ending(copyWith({ note: 'older' }))).toThrow('is "older", not "newer"');
});

test('a record may not vanish, double or come back', () => {
  const { model, copyWith, ending } = sharedEntry();
  expect(ending(new Map())).toThrow('lacks');
  expect(ending(copyWith({}).set('entry again', ENTRY))).toThrow('doubled');
  model.edit('A', 'entry', { isDeleted: true });
  expect(ending(copyWith({}))).toThrow('is false, not true');
});

test.each([
  ['A', true],
  ['B', false],
])('a record that %s moves out must survive an erasure by A: %s', (mover, mustSurvive) => {
  const { model } = sharedEntry();
  model.create('A', 'shop', { isErased: false });
  model.edit(mover, 'entry', { business: 'farm' });
  model.edit('A', 'shop', { isErased: true });
  expect(model.mayBeErased('entry')).toBe(!mustSurvive);
});

test('a total may not be a cent out', () => {
  const fields = { status: 'confirmed', amountCents: -100, categoryKey: 'meals', isBusiness: true };
  const copy = sharedEntry().copyWith(fields);
  expect(() => checkMoney(copy, 'shop', new Map([['meals', -100]]))).not.toThrow();
  expect(() => checkMoney(copy, 'shop', new Map([['meals', -99]]))).toThrow('totals -99');
});
