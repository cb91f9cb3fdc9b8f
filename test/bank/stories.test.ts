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
  'usualCheck importReworded import withdraw',
  'toll importReworded import withdraw listAgain',
  'toll importReworded import sync undoImport undoImport',
  'toll toll importReworded import withdraw toll',
  'toll toll import correct import',
  'toll toll importReworded import correct agree importReworded',
  'charge import correct importReworded correct',
  'usualCheck usualCheck correct importReworded',
  'usualCheck withdraw redate usualCheck',
  'usualCheck withdraw usualCheck importReworded',
  'twoChecks withdraw listAgain importReworded',
  'usualCheck withdraw listAgain agree importReworded sync undoImport',
])('the books add up to the bank’s lines after: %s', expectToAddUp);

test.each([
  'toll sync toll import',
  'toll importReworded confirm sync toll',
  'usualCheck import untypedCheck import',
  'usualCheck sync untypedCheck import',
  'usualCheck importReworded import sync untypedCheck',
])('one more equal line is not proposed as a copy after: %s', async (story) => {
  const centsOffAfter = await ownerAndBank({ isTrusting: true });
  expect(await centsOffAfter(story)).toBe(0);
});

const anyStart = fc.constantFrom('sync', 'toll toll', 'charge usualCheck usualCheck twoChecks');

const anyImports = fc.shuffledSubarray(['import', 'importReworded']);

const anyStep = fc.oneof(
  fc.constantFrom('toll', 'charge', 'usualCheck', 'oneCheck', 'twoChecks', 'listAgain'),
  fc.constantFrom('sync', 'confirm', 'agree', 'import', 'importReworded', 'undoImport'),
  fc
    .tuple(fc.constantFrom('correct', 'withdraw', 'redate'), fc.nat(5))
    .map((parts) => parts.join(':')),
);

const anyStory = fc
  .tuple(anyStart, anyImports, fc.array(anyStep, { minLength: 8, maxLength: 10 }))
  .map((parts) => parts.flat().join(' '));

test('the books add up to the bank’s lines after any story', () =>
  fc.assert(fc.asyncProperty(anyStory, expectToAddUp), { numRuns: 50 }));
