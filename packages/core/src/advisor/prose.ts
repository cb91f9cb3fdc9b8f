import type { Language } from '../language';
import { fold } from '../words';
import { isFigureWord, isOneMeasure, LOOK_ALIKES } from './figure-words';

/**
 * Prose may hold only Latin letters and plain punctuation. That shuts out the digits of every
 * script, currency and percent signs, fractions, emoji, look-alike letters and invisible marks.
 */
const OUTSIDE_ALPHABET = /[^A-Za-zÀ-ÏÑ-ÖÙ-Üà-ïñ-öù-üŒœÿ \n\u00a0\u202f.,;:!?¿¡'’"“”«»()•…—–/&-]+/g;
const ROMAN_NUMERAL = /(?<![\p{L}&-])(?:[IVXLCDM]{2,}|[VX])(?!\p{L})/gu;
const SPELLED_OUT = /(?<![\p{L}'’])(?:\p{L}[ .-]+){3,}\p{L}(?![\p{L}'’])/gu;
const TOKEN = /\p{L}+|[^\s-]|\n/gu;
/** No word is longer. It bounds the work of matching one. */
const LONGEST_WORD = 40;

const tokensOf = (text: string) => (text.match(TOKEN) ?? []).map((token) => fold(token) || token);

function measuresIn(prose: string) {
  const tokens = tokensOf(prose);
  return tokens.filter((token, index) => isOneMeasure(tokens[index - 1] ?? '', token));
}

/** Whatever states a number, an amount, a percentage or a date in prose. */
export function strayFigures(text: string, language: Language): string[] {
  const prose = text.normalize('NFC');
  const marks = [OUTSIDE_ALPHABET, ROMAN_NUMERAL, SPELLED_OUT].flatMap(
    (pattern) => prose.match(pattern) ?? [],
  );
  const words = tokensOf(prose.replace(LOOK_ALIKES[language], ' ')).filter(
    (token) => token.length > LONGEST_WORD || isFigureWord(token),
  );
  return [...marks, ...words, ...measuresIn(prose)];
}
