import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../day';
import { derivedId } from '../id';
import { pairLines } from '../matching/new-lines';
import { reconcile } from './reconcile';

const [businessId, accountId, accountKey] = ['business', 'account', 'key'].map((name) =>
  derivedId(name),
);
const FIRST_DAY = '2026-12-20';

const line = (day, lag, descriptor, amountCents) => ({
  accountId,
  accountKey,
  date: addDays(FIRST_DAY, day),
  postedOn: addDays(FIRST_DAY, day + lag),
  descriptor,
  merchant: 'Tidied Name',
  amountCents,
});

const [day, lag] = [fc.nat(20), fc.nat(6)];

/** A few purchases among many equal tolls, each posted up to six days late. */
const weeksOfLines = fc
  .tuple(
    fc.array(fc.tuple(day, lag), { minLength: 3 }),
    fc.array(fc.tuple(day, lag), { size: 'medium' }),
  )
  .map(([purchases, tolls]) => [
    ...purchases.map((days, index) => line(...days, 'ORR HARDWARE', -1000 - index)),
    ...tolls.map((days) => line(...days, 'ELM BRIDGE TOLL', -275)),
  ]);

const dating = fc.constantFrom('date', 'postedOn');

const asFile = (lines, datedBy) =>
  lines.map(({ descriptor, amountCents, [datedBy]: date }, index) => ({
    id: derivedId('row', index),
    accountId,
    date,
    amountCents,
    descriptor,
    merchant: descriptor,
    source: 'import',
    bankTxnId: null,
    deletedAt: null,
  }));

async function countAdded(lines, books) {
  const identified = lines.map((fields, index) => ({ ...fields, lineId: `new-${index}` }));
  const { changes } = await reconcile(
    { businessId, since: FIRST_DAY, lines: identified, removedIds: [] },
    { held: [], earlier: [], entries: [], questions: [], suggest: () => null, ...books },
  );
  return changes.filter(({ action }) => action === 'upsert').length;
}

test('a file of the same weeks doubles nothing, however it is dated and whichever comes first', () =>
  fc.assert(
    fc.asyncProperty(weeksOfLines, dating, async (lines, datedBy) => {
      const rows = asFile(lines, datedBy);
      expect(await countAdded(lines, { entries: rows })).toBe(0);
      expect((await pairLines(rows, lines)).fresh).toEqual([]);
    }),
  ));

test('relinking adds just what was posted since the last link stopped', () =>
  fc.assert(
    fc.asyncProperty(weeksOfLines, day, async (lines, lastDay) => {
      const earlier = lines
        .filter(({ postedOn }) => postedOn <= addDays(FIRST_DAY, lastDay))
        .map((fields, index) => ({
          ...fields,
          lineId: `old-${index}`,
          entryId: derivedId('old', index),
        }));
      expect(await countAdded(lines, { earlier })).toBe(lines.length - earlier.length);
    }),
  ));

test('a purchase that posts after the last statement closed is not left out', async () => {
  const lines = [line(-2, 1, 'ON THE STATEMENT', -100), line(-2, 3, 'POSTED SINCE', -200)];
  expect(await countAdded(lines, {})).toBe(1);
});
