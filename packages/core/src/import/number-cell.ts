import { typedDigits } from '../decimal';
import type { DistanceUnit } from '../distance';
import { MAX_CENTS } from '../money';

export type DecimalMark = '.' | ',';

/** Money in is 1 and money out is -1. */
export type Direction = 1 | -1;

export interface WrittenAmount {
  /** Signed as the file signs it. */
  cents: number;
  /** Set by a `CR` or `DR` in the cell. */
  direction: Direction | null;
}

const LONGEST_NUMBER = 40;
const CURRENCY = /(?:US|CAN?|C)?\s?\$(?:\s?(?:USD?|CAD?)\b)?|USD|CAD/gi;
const AMOUNT = /^(CR|DR)?([-+(]{0,2})([\d.,']+)([-+)]?)(CR|DR|DB|(?<=[.,]\d\d)[CD])?$/i;
const DOTTED_THOUSANDS = /^[1-9]\d{0,2}(?:\.\d{3})+$/;

/** The file's decimal mark only settles what is ambiguous, such as `1,234`. */
const digitsOf = (text: string, mark: DecimalMark) =>
  mark === '.'
    ? typedDigits(text, 'en')
    : typedDigits(DOTTED_THOUSANDS.test(text) ? `${text},` : text, 'fr');

export function readAmount(cell: string, mark: DecimalMark): WrittenAmount | null {
  if (cell.length > LONGEST_NUMBER) return null;
  const text = cell.replace(CURRENCY, '').replace(/\s/g, '').replace(/[−–—]/, '-');
  const [, prefix, before = '', number, after = '', side = prefix] = AMOUNT.exec(text) ?? [];
  const digits = number ? digitsOf(number.replaceAll("'", ''), mark) : null;
  if (!digits) return null;
  const exact = Number(`0${digits.whole}.${digits.fraction}0e2`);
  const size = Math.round(exact);
  // Spreadsheets leave 12.3400000001 behind, but 1.234 is no amount of money.
  if (size > MAX_CENTS || Math.abs(exact - size) > 0.001) return null;
  return {
    // A program that puts a minus before every amount leaves two before a credit.
    cents: /[-(]/.test(before + after) && before !== '--' ? 0 - size : size,
    direction: side ? (/C/i.test(side) ? 1 : -1) : null,
  };
}

const DISTANCE = /^([\d.,\s]*\d)\s?(?:(mi|miles?|milles?)|(kms?)|(m))?\.?$/i;

export function readDistance(cell: string, mark: DecimalMark) {
  const [, number, miles, kilometres, metres] = DISTANCE.exec(cell.slice(0, LONGEST_NUMBER)) ?? [];
  const digits = number ? digitsOf(number, mark) : null;
  if (!digits) return null;
  const unit: DistanceUnit | 'm' | null = miles ? 'mi' : kilometres ? 'km' : metres ? 'm' : null;
  return { distance: Number(`0${digits.whole}.${digits.fraction}0`), unit };
}

/** Any figure: an amount, a quantity, or a price finer than a cent. */
export function readFigure(cell: string, mark: DecimalMark): number | null {
  const amount = readAmount(cell, mark);
  return amount
    ? amount.cents / 100
    : (readDistance(cell.replace('$', ''), mark)?.distance ?? null);
}

export const isNumber = (cell: string) => readFigure(cell, '.') !== null;

/** The mark that most of these numbers show to be decimal, or null if none of them shows it. */
export function decimalMarkOf(cells: readonly string[]): DecimalMark | null {
  const count = (pattern: RegExp) => cells.filter((cell) => pattern.test(cell)).length;
  const points = count(/\.(?:\d\d?|\d{4,})(?!\d)|(?:^\D*0|,\d{3}|\d{4})\./);
  const commas = count(/,(?:\d\d?|\d{4,})(?!\d)|(?:^\D*0|\.\d{3}|\d{4}),/);
  if (points + commas === 0) return null;
  return commas > points ? ',' : '.';
}
