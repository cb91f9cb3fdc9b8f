import type { Translated } from '../language';
import { either } from '../words';

// Every pattern here is matched against one word, without its accents.

const word = (pattern: string) => new RegExp(`^${pattern}$`, 'i');

/**
 * A language builds all its numerals from a closed set of stems, so a grammar covers them all:
 * cardinals, ordinals, fractions and multiples.
 */
const NUMERALS: Translated<RegExp> = {
  en: word(
    `${either(`zero, nil, nought, one, two, three, four, five, six, seven, eight, nine, ten,
    eleven, twelve, (?:thir|four|fif|six|seven|eigh|nine)teen,
    (?:twen|thir|fou?r|fif|six|seven|eigh|nine)t(?:y|ie), hundred, thousand,
    (?:m|b|tr|quadr|quint)illion, first, second, third, fifth, eighth, ninth, twelfth,
    half, halv(?:ed?|ing), quarter, couple, pair, dozen, grand, k, once, twice, thrice,
    (?:doub|trip|treb|quadrup|quintup)l(?:ed?|ing)`)}+(?:th)?(?:s|fold)?`,
  ),
  fr: word(
    `${either(`zero, une?, deux, trois, quatre?, cinqu?, six, sept, huit, neu[fv], dix,
    (?:on|dou|trei|quator|quin|sei)ze?, vingts?, trente?,
    (?:quar|cinqu|soix|sept|huit|oct|non)ante?, cents?, mille?, millier,
    (?:m|b|tr|quadr|quint)illi(?:on|ard), premiere?, seconde?, demie?, moitie, tiers, quart, paire,
    (?:doub|trip|quadrup|quintup|decup|centup)l(?:e[erz]?|ent|ait|ant|era)`)}+(?:ieme|aine)?s?`,
  ),
  es: word(
    `${either(`cero, un[oa]?, dos, tres, cuatro, cinco, seis, siete, ocho, nueve, diez, dieci,
    once, doce, trece, catorce, quince, veint[ei]?, (?:trei|cuare|cincue|sese|sete|oche|nove)nt(?:ai?)?,
    cien, (?:c|setec|novec|quin)ient[oa]s?, mil, miles, millar(?:es|do)?,
    (?:m|b|tr|cuatr|quint)illon(?:es)?, (?:prim|terc)er[oa]?,
    (?:segund|cuart|quint|sext|sep?tim|o?ctav|noven|decim|duodecim|terci|medi)[oa],
    [a-z]*[gtln]esim[oa],
    mitad(?:es)?, (?:dec|doc|quinc|veint|treint|cuarent|cent)ena, centenar(?:es)?,
    (?:dob|trip|cuadrup|quintup)le, (?:du|tri|cuadru|quintu)plic(?:o|an?|ar|aron)`)}+(?:av[oa])?s?`,
  ),
};

const INDEFINITE = word('(?:an?|un[ea]?|un[eao]?s)');

/** A citation brings its own unit, so prose has no use for a unit of money or a percentage. */
const UNIT = word(
  either(`doll?ar(?:e?s)?, bucks?, penn(?:y|ies), nickels?, dimes?, [lt]oonies?,
  piastres?, centavos?, pesos, euros?, usd, cad, percent, pct, pourcents?, porciento`),
);

const DATE = word(
  either(`jan(?:uary)?, feb(?:ruary)?, mar(?:ch)?, apr(?:il)?, may, june?, july?,
  aug(?:ust)?, sep(?:tember)?, oct(?:ober)?, nov(?:ember)?, dec(?:ember)?,
  (?:mon|tues|wednes|thurs|fri|satur|sun|yester)days?, tomorrow,
  janv(?:ier)?, fevr(?:ier)?, mars, avr(?:il)?, mai, juin, juil(?:let)?, aout,
  (?:septem|octo|novem|decem)bre, (?:lun|mar|mercre|jeu|vendre|same)dis?, dimanches?, hier, demain,
  ene(?:ro)?, febrero, marzo, abr(?:il)?, mayo, ju[nl]io, agosto, dic,
  (?:sep?tiem|octu|noviem|diciem)bre, (?:lun|mart|miercol|juev|viern)es, sabados?, domingos?,
  (?:ante)?ayer, manana`),
);

const MEASURE = word(
  either(`(?:hour|day|week|fortnight|month|year|decade|mile|time)s?, mi, km,
  kilomet(?:er|re|ro)s?, (?:heure|jour|journee|semaine|trimestre|semestre|annee|decennie)s?, ans?,
  mois, fois, (?:hora|dia|semana|ano|decada|milla)s?, mes(?:es)?, vez, veces, par`),
);

/** Whether a word states a number or a date by itself, in any of the languages. */
export const isFigureWord = (plain: string) =>
  !INDEFINITE.test(plain) &&
  [...Object.values(NUMERALS), UNIT, DATE].some((kind) => kind.test(plain));

/** "A month" and "un mois" state a number too. */
export const isOneMeasure = (before: string, plain: string) =>
  INDEFINITE.test(before) && MEASURE.test(plain);

/** Ordinary phrases that only look like a numeral or a month. These match the text as written. */
export const LOOK_ALIKES: Translated<RegExp> = {
  en: new RegExp(
    `\\b${either(`(?:this|that|which|each|any) one, [Oo]ne of, ones, (?<![Tt]he )[Ff]irst,
    [Oo]nce (?:you|they|it|the|these|those|that), seize, media, miles,
    (?<!\\b(?:[Ii]n|of|[Ss]ince|until|last|next|by|from|for|to|during|mid)\\W)may(?= [a-z])`)}\\b`,
    'g',
  ),
  fr: /\b(?:[Tt]rès|grands?|médias?)\b/g,
  es: /\b(?:[Tt]en en cuenta|cada uno|[Uu]no de|la media|medios? de)\b/g,
};
