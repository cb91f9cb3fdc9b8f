import { uniq } from 'es-toolkit';
import { fold } from '../words';
import { centsIn, type Column, holding, isBlank, named } from './profile';

export const foreignAmong = (codes: string[], home: string) =>
  uniq(codes.map(fold)).filter((code) => /^[A-Z]{3}$/.test(code) && code !== home);

/** A currency that only purchases abroad have, like a second amount beside it, is that amount's. */
function isOfPriceAbroad({ header, cells }: Column, columns: Column[]) {
  const names = [header.replace(' CURRENCY', ' AMOUNT'), 'FOREIGN AMOUNT', 'ORIGINAL AMOUNT'];
  const prices = centsIn(
    columns.find((other) => other.holds === 'numbers' && names.includes(other.header)),
  );
  return cells.some(isBlank) && cells.every((cell, row) => isBlank(cell) === !prices[row]);
}

/** The column with the amounts' currency and, where a purchase abroad has two, the amount billed. */
export function guessBilling(columns: Column[], home: string) {
  const isAbroad = ({ header, filled }: Column) =>
    header.includes('CURRENCY') && foreignAmong(filled, home).length > 0;
  const headed = (name: RegExp) =>
    columns.find(({ header, filled }) => name.test(header) && filled[0]);
  const currency = headed(/^(?:BILLING|SETTLE\w+) CURRENCY/);
  // Without a currency of its own, a settled amount is just net of fees.
  const amount = headed(currency ? /^(?:BILLING|SETTLE\w+) AMOUNT/ : /^BILLING AMOUNT/);
  if (amount && columns.some(isAbroad)) return { amount, currency };
  const text = holding(columns, 'text').filter((column) => !isOfPriceAbroad(column, columns));
  return { currency: named('currency', text) };
}
