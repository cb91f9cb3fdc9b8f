import { uniq } from 'es-toolkit';
import { anyOf, fold } from '../words';
import { type Column, holding } from './profile';

const ACCOUNT_NUMBER = /^(?:[*x•.][*x•. -]+\d{3,5}|\d[\d -]{6,})$/i;
const ACCOUNT_NAME = anyOf(
  'CHECKING, CHEQUING, SAVINGS, CHEQUES, EPARGNE, AHORROS, VISA, MASTERCARD',
);

const namesAccount = (cell: string) => ACCOUNT_NUMBER.test(cell) || ACCOUNT_NAME.test(fold(cell));

/** Without a header, it names an account in every row, and the same few again and again. */
export const unheadedAccountAmong = (columns: Column[]) =>
  holding(columns, 'text', 'numbers').find(({ header, cells }) => {
    const names = uniq(cells);
    const areFew = names.length > 1 && 2 * names.length <= cells.length;
    return !header && areFew && names.every(namesAccount);
  });
