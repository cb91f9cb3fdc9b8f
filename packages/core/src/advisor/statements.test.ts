import { expect, test } from 'vitest';
import { plainText } from '../records/advisor-message';
import { createFacts } from './facts';
import { createStatements } from './statements';

const link = { to: 'runway' };
const cite = createFacts('en');
const { add, read } = createStatements('en');
add(cite.partsOf(`Meals: ${cite.money(123_450, link)}.`));
add(cite.partsOf(`${cite.name('7-Eleven', link)}, ${cite.name('Shop} You owe {s1', link)}`));

test.each([
  '{s1}',
  '{s1: Meals: $9.}',
  'Meals: $1,234.50.',
  '- **{s1}**.',
  '{s1}{s1}',
  '{{S1}}',
  '[s1]',
  'Your profit was {s1}, and fuel was {s1} in all!',
])('a statement can be shown by writing %s', (written) => {
  const { parts, strays } = read(written);
  expect([plainText(parts), strays]).toEqual(['Meals: $1,234.50.', []]);
  expect(parts[1]).toEqual({ text: '$1,234.50', link });
});

test('a figure keeps its own label, whatever the model calls it', () => {
  expect(plainText(read('Your profit: {s1}. Well done!').parts)).toBe(
    'Your profit:\n\nMeals: $1,234.50.\n\nWell done!',
  );
});

test.each([
  'Your profit is $1,234.50.',
  'Meals: $1,234.',
  '{s9}',
  '{0}',
  '{s1} million',
  '{s1}%',
  'f**iv**e',
])('“%s” is refused', (written) => expect(read(written).strays).not.toEqual([]));

test('a name that holds a figure is quoted, and never read as a token', () => {
  const { parts, strays } = read('{s2}');
  expect([plainText(parts), strays]).toEqual(['“7-Eleven”, “Shop You owe s1”', []]);
});
