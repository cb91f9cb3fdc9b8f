import { type Known, tradeIn } from '../categorize/knowledge';
import type { CategoryKey } from '../tax/categories';
import { anyOf, wordsOf } from '../words';
import type { Row } from './rows';

/** Something on the receipt that may be the merchant's name. */
export interface Candidate {
  name: string;
  /** The rows that it was read from. */
  rows: Row[];
  /** A plain name right above an address weighs 5. */
  weight: number;
}

export const CHAIN_WEIGHT = 8;

export const keyOf = (text: string) => wordsOf(text).join('');

const DESCRIPTION = anyOf(
  'FOODS?, HOUSE, LOUNGE, SHOP, MART, SUPERSTORE, COMPANY, CO, EXPRESS, WHOLESALE',
);

/** Whether it says what kind of business this is, as "Mexican Food" or "Hardware" does. */
export const describes = (name: string) =>
  tradeIn(wordsOf(name)) !== null || DESCRIPTION.test(name.toUpperCase());

const KINDS =
  anyOf(`AND, ET, AUTHENTIC, FAMILY, FINE, DINING, FISH, STEAKS?, COCKTAILS, WINE, BREWHOUSE, AMERICAN, ASIAN,
  CHINESE, FRENCH, GREEK, INDIAN, ITALIAN, JAPANESE, KOREAN, MEDITERRANEAN, MEXICAN, VIETNAMESE`);

/** "Auto Parts" or "Greek Bar & Grill" alone is what is left of a name. */
export function isOnlyTrade(name: string): boolean {
  if (wordsOf(name).length === 1 && DESCRIPTION.test(keyOf(name))) return true;
  return name
    .split(/&|,|\sand\s/i)
    .map((part) => wordsOf(part).filter((word) => !KINDS.test(word)))
    .every((rest) => keyOf(tradeIn(rest)?.name ?? '') === rest.join(''));
}

export const endsInTrade = (name: string) => describes(wordsOf(name).at(-1) ?? '');

/** "Elm Hardware" can hardly be anything but a name. */
export const isNameAndTrade = (name: string) => endsInTrade(name) && !isOnlyTrade(name);

const THIRD_PARTIES: CategoryKey[] = [
  'advertising',
  'processing-fees',
  'software',
  'phone-internet',
];
const COURIERS = anyOf('Uber Eats, DoorDash, Grubhub, SkipTheDishes, Postmates');

/** Any shop may send its customers to a social network, a card processor or a courier. */
export const isThirdParty = ({ name, categoryKey }: Known) =>
  THIRD_PARTIES.includes(categoryKey) || COURIERS.test(name);
