import { range } from 'es-toolkit';
import fc from 'fast-check';
import * as en from 'n2words/en-US';
import * as es from 'n2words/es-US';
import * as fr from 'n2words/fr-FR';
import { describe, expect, test } from 'vitest';
import { LANGUAGES, LOCALES } from '../language';
import { CATEGORY_KEYS, categoryName } from '../tax/categories';
import { strayFigures } from './prose';

const SPELLERS = { en, fr, es };
const isCaught = (text, language) => strayFigures(`Total: ${text}.`, language).length > 0;

describe.each(LANGUAGES)('prose in %s', (language) => {
  const { toCardinal, toOrdinal } = SPELLERS[language];
  const missed = (texts: string[]) => texts.filter((text) => !isCaught(text, language));

  // A bare "un" is also an article, and "first" an adverb. They have tests of their own below.
  test('can hold no number that an independent speller writes', () => {
    const numbers = [
      ...range(2, 1100),
      ...range(4, 13).map((power) => 10 ** power),
      ...fc.sample(fc.integer({ min: 2 }), 300),
    ];
    expect(missed([0, ...numbers].map((number) => toCardinal(number)))).toEqual([]);
    expect(missed(numbers.map((number) => toCardinal(number).toUpperCase()))).toEqual([]);
    expect(
      missed(numbers.filter((number) => number <= 1e6).map((number) => toOrdinal(number))),
    ).toEqual([]);
  });

  test('can hold no digit, currency sign or mathematical sign of any script', () => {
    const signs = range(0x20000)
      .map((code) => String.fromCodePoint(code))
      .filter((sign) => /[\p{N}\p{Sc}\p{Sm}%‰％]/u.test(sign));
    expect(signs.length).toBeGreaterThan(2000);
    expect(missed(signs)).toEqual([]);
  });

  test('can name no month or weekday, in any of the languages', () => {
    const days = range(12).map((month) => Date.UTC(2026, month, 1));
    const names = Object.values(LOCALES).flatMap((locale) =>
      [{ month: 'long' }, { weekday: 'long' }].flatMap((part) =>
        days.map((day) => new Date(day).toLocaleDateString(locale, { ...part, timeZone: 'UTC' })),
      ),
    );
    expect(missed(names)).toEqual([]);
  });

  test('can name every category', () => {
    const names = CATEGORY_KEYS.map((key) => categoryName(key, language));
    expect(missed(names)).toEqual(names);
  });
});

test.each([
  [
    'en',
    [
      'You have one trip',
      'Fuel doubled',
      'It halved',
      'Cash lasts a month',
      'A few grand',
      'It rose a percent',
      'It rose in may and fell',
      'Due on the first',
      'fіve',
      'f\u200bive',
      'f i v e',
      'MMXXVI',
      'twentyfive',
      'quarante',
    ],
  ],
  [
    'fr',
    [
      'Il reste un mois',
      'Il reste un an',
      'Une vingtaine',
      'La moitié',
      'Un dollar',
      'Depuis la fin d’août',
      'Vos frais ont triplé',
    ],
  ],
  [
    'es',
    [
      'Te queda un año',
      'Un par de viajes',
      'La mitad',
      'Un dólar',
      'Se duplicó',
      'Miles de viajes',
      'Queda uno',
      'Un tercio',
    ],
  ],
])('other ways to slip a figure into %s are caught', (language, texts) => {
  expect(texts.filter((text) => !isCaught(text, language))).toEqual([]);
});

test.each([
  [
    'en',
    'You may want to review these first. Once you confirm them, your miles count. Social media is one of your costs; I can’t tell if it’s a good one of its kind.',
  ],
  [
    'fr',
    'C’est un très grand écart. Y a-t-il une dépense à revoir? Votre coût par mois est stable.',
  ],
  [
    'es',
    '¿Quieres una lista? Ten en cuenta que hay unos cargos pendientes, y uno de ellos es personal.',
  ],
])('ordinary %s passes', (language, text) => {
  expect(strayFigures(text, language)).toEqual([]);
});
