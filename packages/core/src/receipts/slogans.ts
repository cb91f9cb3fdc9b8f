import { type Candidate, CHAIN_WEIGHT, keyOf } from './name-candidate';
import type { Row } from './rows';

/** These chains print their name as a picture, and beside it a slogan that can be read. */
const SLOGANS = {
  'Ace Hardware': ['The helpful place'],
  'Harbor Freight': ['Quality tools at ridiculously low prices', 'Quality tools, lowest prices'],
  'Home Depot': ['How doers', 'More saving. More doing'],
  'Lowe’s': ['Never stop improving'],
  Publix: ['Where shopping is a pleasure'],
  Target: ['Expect more. Pay less'],
  Walmart: ['Save money. Live better'],
};

/** The chain whose slogan heads a receipt, on one line or over several. */
export function sloganOwners(head: Row[]): Candidate[] {
  const printed = keyOf(head.map(({ text }) => text).join(' '));
  return Object.entries(SLOGANS)
    .filter(([, slogans]) => slogans.some((slogan) => printed.includes(keyOf(slogan))))
    .map(([name]) => ({ name, rows: head, weight: CHAIN_WEIGHT - 1 }));
}
