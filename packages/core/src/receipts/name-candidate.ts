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
  'FOODS?, HOUSE, LOUNGE, SHOP, COMPANY, CO, EXPRESS, WHOLESALE, INTERNATIONAL',
);

/** Whether it says what kind of business this is, as "Mexican Food" or "Hardware" does. */
export const describes = (name: string) =>
  tradeIn(wordsOf(name)) !== null || DESCRIPTION.test(name.toUpperCase());

/** "Auto Parts" alone is what is left of a name. */
export function isOnlyTrade(name: string): boolean {
  const words = wordsOf(name);
  if (words.length === 1 && DESCRIPTION.test(keyOf(name))) return true;
  return keyOf(tradeIn(words)?.name ?? '') === keyOf(name);
}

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
