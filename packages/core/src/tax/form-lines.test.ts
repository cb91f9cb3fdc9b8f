import { expect, test } from 'vitest';
import { CATEGORY_KEYS, categoryKind } from './categories';
import { formLines } from './form-lines';

const formLineOf = (key, country, year) =>
  formLines(country, year).find((line) => line.categories.includes(key));

test.each([
  ['US', 2021],
  ['US', 2025],
  ['US', 2026],
  ['CA', 2026],
] as const)('in %s in %i, each category within profit has exactly one line', (country, year) => {
  const placed = formLines(country, year).flatMap((line) => line.categories);
  const withinProfit = CATEGORY_KEYS.filter((key) => categoryKind(key) !== 'outside');
  expect(placed.sort()).toEqual(withinProfit.sort());
  for (const key of withinProfit) {
    expect(formLineOf(key, country, year).part === 'income').toBe(categoryKind(key) === 'income');
  }
});

test.each([
  ['other-expenses', 2024, '27a'],
  ['other-expenses', 2025, '27b'],
  ['interest', 2025, '16b'],
  ['interest', 2026, '16c'],
  ['vehicle-loan-interest', 2025, '16b'],
  ['vehicle-loan-interest', 2026, '16b'],
  ['mortgage-interest', 2026, '16a'],
  ['pension-plans', 2026, '19'],
] as const)('Schedule C takes %s of %i on line %s', (key, year, code) => {
  expect(formLineOf(key, 'US', year).code).toBe(code);
});
