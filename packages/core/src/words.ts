/** Capitals without accents or punctuation, so that `Café L’Érable` equals `CAFE LERABLE`. */
export const fold = (text: string) =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .toUpperCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

export const wordsOf = (text: string) => fold(text).split(' ').filter(Boolean);

/** The items of a comma-separated list, which keeps long vocabularies readable. */
export const listed = (list: string) => list.split(',').map((item) => item.trim());

/** A group that matches any of the listed patterns. */
export const either = (list: string) => `(?:${listed(list).join('|')})`;

/** Finds any of the listed patterns, as whole words, in folded text. */
export const anyOf = (list: string) => new RegExp(`\\b${either(list)}\\b`);
