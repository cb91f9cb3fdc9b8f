import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ownerAndBank } from '../support/owner-and-bank';

async function expectToAddUp(story) {
  const centsOffAfter = await ownerAndBank();
  expect(await centsOffAfter(story)).toBe(0);
}

test.each([
  'usualCheck usualCheck withdraw withdraw',
  'manyChecks sync manyChecks sync oneCheck withdraw',
  'oneCheck correct importReworded correct',
  'charge importReworded confirm withdraw agree listAgain',
  'toll toll importReworded confirm correct correct:1',
  'charge importReworded import undoImport undoImport',
])('the books add up to the bank’s lines after: %s', expectToAddUp);

// While a question waits, an equal check may be the same one listed again, and a file is ahead.
const stepWith = (importing) =>
  fc.oneof(
    fc.constantFrom('toll', 'charge', 'agree usualCheck', 'oneCheck', 'twoChecks', 'listAgain'),
    fc.constantFrom('sync', 'confirm', 'agree', 'undoImport', `sync agree ${importing}`),
    fc
      .tuple(fc.constantFrom('correct', 'withdraw', 'redate'), fc.nat(5))
      .map((parts) => parts.join(':')),
  );

const anyStory = fc
  .constantFrom('import', 'importReworded')
  .chain((importing) =>
    fc.tuple(
      fc.constantFrom('sync', `charge usualCheck usualCheck twoChecks ${importing}`),
      fc.array(stepWith(importing), { minLength: 8, maxLength: 10 }),
    ),
  )
  .map((parts) => parts.flat().join(' '));

test('the books add up to the bank’s lines after any story', () =>
  fc.assert(fc.asyncProperty(anyStory, expectToAddUp), { numRuns: 50 }));
