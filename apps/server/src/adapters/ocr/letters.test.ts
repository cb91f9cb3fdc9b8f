import { expect, test } from 'vitest';
import { letterDecoder, spell } from './letters';

const alphabet = ['', ...'$.12345', ' '];

test.each([
  [0.2, '$12.34'],
  [0.001, '512.34'],
])('a first 5 that leaves a dollar sign a chance of %s gives %s', (chance, text) => {
  const steps = [{ 5: 1 - chance, $: chance }, ...[...'12.34'].map((symbol) => ({ [symbol]: 1 }))];
  const chances = steps.flatMap((step) => alphabet.map((symbol) => step[symbol] ?? 0));
  expect(spell(letterDecoder(alphabet)(Float32Array.from(chances)))).toBe(text);
});
