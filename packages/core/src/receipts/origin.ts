import { COUNTRIES, type Country } from '../country';
import { anyOf } from '../words';
import type { Reading } from './reading';
import type { Row } from './rows';

/** Where a receipt was printed, which decides how its dates and its "$" read. */
export interface Origin {
  country: Country;
  currency: Reading['currency'];
  isFrench: boolean;
}

export const POSTAL_CODE = /\b[A-Z]\d[A-Z] ?[\dO][A-Z]\d\b/;
export const STATE_AND_ZIP =
  /\b(?:A[KLRZ]|C[AOT]|D[CE]|FL|GA|HI|I[ALN]|K[SY]|LA|M[ADEINOST]|N[CDEHJMVY]|O[HKR]|PA|RI|S[CD]|T[NX]|UT|V[AT]|W[AIVY]) ?\d{5}\b/;

// On an American bill, "Gst 2" counts guests.
const SIGNS: Record<Country, RegExp[]> = {
  US: [STATE_AND_ZIP, anyOf('USD')],
  CA: [POSTAL_CODE, anyOf('CAD'), anyOf('GST(?! \\d\\d?$), HST, TPS, TVQ, TVH'), anyOf('INTERAC')],
};
const FRENCH = anyOf('TPS, TVQ, SOUS TOTAL, FACTURE, MONTANT');

const CURRENCY_MARKS = [
  ['EUR', /€|\bEUR\b/],
  ['GBP', /£|\bGBP\b/],
  ['CAD', /\bCAD\b|\bCA?\$/],
  ['USD', /\bUSD\b|\bUS\$/],
] as const;

/** The business's own country, unless the receipt says otherwise. */
export function originOf(rows: Row[], home: Country): Origin {
  const says = (sign: RegExp) => rows.some(({ words }) => sign.test(words));
  const abroad = home === 'US' ? 'CA' : 'US';
  const country =
    SIGNS[abroad].filter(says).length > SIGNS[home].filter(says).length ? abroad : home;
  const sums = rows.filter(({ words }) => /\b(?:TOTAL|AMOUNT|MONTANT)\b/.test(words));
  const marked = CURRENCY_MARKS.find(([, mark]) => sums.some(({ text }) => mark.test(text)));
  return { country, currency: marked?.[0] ?? COUNTRIES[country].currency, isFrench: says(FRENCH) };
}
