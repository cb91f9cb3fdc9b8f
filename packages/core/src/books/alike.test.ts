import { expect, test } from 'vitest';
import { bookedAlike } from './alike';

test.each([
  [{ categoryKey: 'supplies', isBusiness: true }, [-200, 300]],
  [{ categoryKey: 'transfer', isBusiness: true }, [-200]],
  [{ categoryKey: null, isBusiness: true }, [-200]],
  [{ categoryKey: null, isBusiness: false }, [-200]],
])('money that moved the other way follows %o only as its refund', (booking, expected) => {
  const entries = [-100, -200, 300].map((amountCents, id) => ({ id, amountCents, ...booking }));
  expect(bookedAlike(entries[0], entries).map(({ amountCents }) => amountCents)).toEqual(expected);
});
