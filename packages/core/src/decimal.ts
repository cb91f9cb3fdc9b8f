import { type Language, perLanguage, type Translated } from './language';

export const DECIMAL_MARKS: Translated = { en: '.', fr: ',', es: '.' };

const SYMBOL = /^\$|[$%]$/g;
const GROUPING_SPACE = /\s(?=\d{3}(?!\d))/g;
const WITH_DECIMAL_POINT = /^([1-9]\d{0,2}(?:,\d{3})+|\d*)(?:\.(\d*))?$/;
const WITH_DECIMAL_COMMA = /^([1-9]\d{0,2}(?:\.\d{3})+(?=,)|\d*)(?:,(\d*))?$/;

/**
 * The digits of an unsigned number as someone typed it. Keypads offer either decimal mark, so both
 * are accepted; the language only settles what is ambiguous, such as `1,234`.
 */
export function typedDigits(text: string, language: Language) {
  const compact = text.trim().replace(SYMBOL, '').trim().replace(GROUPING_SPACE, '');
  const point = WITH_DECIMAL_POINT.exec(compact);
  const comma = WITH_DECIMAL_COMMA.exec(compact);
  const match = DECIMAL_MARKS[language] === ',' ? (comma ?? point) : (point ?? comma);
  if (!match || !/\d/.test(compact)) return null;
  const [, whole = '', fraction = ''] = match;
  return { whole: whole.replace(/\D/g, ''), fraction };
}

export function parseDecimal(text: string, language: Language): number | null {
  const digits = typedDigits(text, language);
  return digits && Number(`${digits.whole}.${digits.fraction}`);
}

const decimalFormat = perLanguage(
  (locale) => new Intl.NumberFormat(locale, { maximumFractionDigits: 3 }),
);

export const formatDecimal = (value: number, language: Language) =>
  decimalFormat(language).format(value);

const percentFormat = perLanguage(
  (locale) => new Intl.NumberFormat(locale, { style: 'percent', maximumFractionDigits: 1 }),
);

/** `share` is a fraction: 0.5 reads as 50%. */
export const formatPercent = (share: number, language: Language) =>
  percentFormat(language).format(share);

const exactPercentFormat = perLanguage(
  (locale) => new Intl.NumberFormat(locale, { style: 'percent', maximumFractionDigits: 4 }),
);

/** A rate as it was set: 8.875 reads as 8.875%. */
export const formatPercentage = (percent: number, language: Language) =>
  exactPercentFormat(language).format(percent / 100);
