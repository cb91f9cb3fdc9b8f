import { range } from 'es-toolkit';
import { CATEGORY_KEYS, type CategoryKey } from '../tax/categories';
import { listed, wordsOf } from '../words';
import { CHAINS, HOUSEHOLD_CHAINS, type Vocabulary } from './chains';
import { HOUSEHOLD_TRADE_WORDS, TRADE_WORDS } from './trade-words';

export interface Known {
  name: string;
  categoryKey: CategoryKey;
  /** Most of what is bought there is personal. */
  isHousehold: boolean;
}

type Index = Map<string, Known & { isShared: boolean }>;

const LONGEST_PHRASE_WORDS = 4;
const SHORTEST_GLUED_PART = 5;

/** Words that follow a chain's name without making it another business. */
const FILLER = new Set(
  listed(`STORE, STORES, COM, CA, US, USA, CANADA, INC, CORP, BILL, BILLING, PAYMENT, PMT, AUTOPAY,
    ONLINE, STATION, STN, FEE, FEES, BPY, MSP, CABLE, MOBILE, INTERNET, INS, INSURANCE, VISA, MASTERCARD, AMEX`),
);

const withoutArticle = (words: string[]) => (words[0] === 'THE' ? words.slice(1) : words);

function withCuts(spelling: string) {
  const [kept = '', cuttable = ''] = spelling.split('~');
  return range(cuttable.length + 1).map((length) => kept + cuttable.slice(0, length));
}

// Banks add and drop spaces freely, so phrases are looked up without them.
function indexOf(vocabulary: Vocabulary, { isHousehold = false } = {}): Index {
  const index: Index = new Map();
  for (const categoryKey of CATEGORY_KEYS) {
    for (const item of listed(vocabulary[categoryKey] ?? '').filter(Boolean)) {
      const name = item.replace(/[?|].*|~/, '');
      for (const spelling of item.split('|').flatMap(withCuts)) {
        const key = withoutArticle(wordsOf(spelling)).join('');
        index.set(key, { name, categoryKey, isHousehold, isShared: spelling.endsWith('?') });
      }
    }
  }
  return index;
}

const chains = new Map([...indexOf(CHAINS), ...indexOf(HOUSEHOLD_CHAINS, { isHousehold: true })]);
const trades = new Map([
  ...indexOf(TRADE_WORDS),
  ...indexOf(HOUSEHOLD_TRADE_WORDS, { isHousehold: true }),
]);
for (const [key, trade] of [...trades]) if (!trades.has(`${key}S`)) trades.set(`${key}S`, trade);

function longestAt(index: Index, words: string[], start: number) {
  let found;
  let key = '';
  for (const [offset, word] of words.slice(start, start + LONGEST_PHRASE_WORDS).entries()) {
    key += word;
    const known = index.get(key);
    if (known) found = { known, length: offset + 1 };
  }
  return found;
}

/** The trade at the end of a name written as one word, as in `MOSSGATECOFFEE`. */
function gluedTrade(word: string): Known | null {
  for (let at = SHORTEST_GLUED_PART; at <= word.length - SHORTEST_GLUED_PART; at++) {
    const trade = trades.get(word.slice(at));
    if (trade) return trade;
  }
  return null;
}

/** The longest phrase wins, then the last: the Airport Café is a café. */
export function tradeIn(words: string[]): Known | null {
  let best: ReturnType<typeof longestAt>;
  for (let start = 0; start < words.length; start++) {
    const found = longestAt(trades, words, start);
    if (found && found.length >= (best?.length ?? 0)) best = found;
  }
  return best?.known ?? gluedTrade(words[0] ?? '');
}

const isFuelWord = (word: string) => trades.get(word)?.categoryKey === 'vehicle-fuel';

/** The chain that a name begins with. Shell Beach Café is not Shell, nor Costco Gas a store. */
export function chainOf(nameWords: string[]): Known | null {
  const words = withoutArticle(nameWords);
  const found = longestAt(chains, words, 0);
  if (!found) return null;
  const { isShared, ...chain } = found.known;
  const rest = words.slice(found.length).filter((word) => !FILLER.has(word) && !/\d/.test(word));
  const isChain = isShared
    ? rest.length === 0 || tradeIn(rest)?.categoryKey === chain.categoryKey
    : chain.categoryKey !== 'supplies' || !rest.some(isFuelWord);
  return isChain ? chain : null;
}
