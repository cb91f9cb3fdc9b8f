import { expect, test } from 'vitest';
import { asksForTaxOwed } from './tax-question';

test.each([
  ['How much tax will I owe after my tax deductions?', true],
  ['What should I set aside for the IRS this tax year?', true],
  ['Estimate my mileage tax deduction', false],
  ['Calculate my profit for the tax year', false],
  ['Calculez ma déduction d’impôt pour le kilométrage', false],
  ['Calcula mi deducción de impuestos por millas', false],
])('“%s” asks for tax owed: %s', (question, expected) => {
  expect(asksForTaxOwed(question)).toBe(expected);
});
