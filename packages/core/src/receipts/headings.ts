import { median } from 'es-toolkit';
import { chainOf } from '../categorize/knowledge';
import { wordsOf } from '../words';
import { isAddress, letterhead, nameIn, trimmed } from './letterhead';
import {
  type Candidate,
  CHAIN_WEIGHT,
  describes,
  isOnlyTrade,
  isThirdParty,
  keyOf,
} from './name-candidate';
import type { Row } from './rows';

const MAX_NAME_LINES = 3;
const MAX_JOINED_LENGTH = 36;
/** A longer line is a slogan. */
const MAX_TRADE_LENGTH = 20;
const LEAVES_OPEN = /(?:&|\b(?:and|of|the|et|de|du|des|la|le|les|el|los|chez))$/i;
const PICKS_UP = /^(?:&|and\b|et\b)/i;

function carriesOn(name: string, above: Row, part: string, row: Row, usualHeight: number) {
  const isClose = row.y - above.y < 0.9 * (row.height + above.height) && row.confidence > 0.85;
  const repeats = wordsOf(name).some((word) => word.length > 3 && keyOf(part).includes(word));
  if (!isClose || repeats || name.length + part.length > MAX_JOINED_LENGTH) return false;

  const isSameLogo = Math.min(row.height, above.height) > 1.35 * usualHeight;
  const tellsTrade =
    describes(part) &&
    part.length <= MAX_TRADE_LENGTH &&
    wordsOf(part).length <= (describes(name) ? 1 : 3);
  const isLinked = LEAVES_OPEN.test(above.text) || PICKS_UP.test(row.text);
  return isSameLogo || isOnlyTrade(name) || tellsTrade || isLinked;
}

/** The name on the first of these lines, with the next ones if they carry it on. */
function fullName(lines: Row[], usualHeight: number) {
  const rows: Row[] = [];
  let name = '';
  for (const row of lines) {
    const [part, above] = [nameIn(row), rows.at(-1)];
    if (!part || (above && !carriesOn(name, above, part, row, usualHeight))) break;
    const link = above?.text.endsWith('&') || row.text.startsWith('&') ? ' & ' : ' ';
    name = above ? name + link + part : part;
    rows.push(row);
  }
  return { name, rows };
}

/** From 0 for clear print. Handwriting and bits of a logo read badly. */
function roughness(name: string, row: Row): number {
  const blur = Math.max(0, 0.95 - Math.max(...row.boxes.map((box) => box.confidence)));
  const isScrap = keyOf(name).length < 4 || /^\p{Ll}/u.test(name) || isOnlyTrade(name);
  return 15 * blur + (isScrap ? 2 : 0);
}

function looks(name: string, row: Row, usualHeight: number): number {
  const size = Math.min(1.5, 2 * Math.log2(row.height / usualHeight));
  const isSlogan = /[a-z]{4}[.!]$|^["“]/.test(row.text);
  return size + (describes(name) ? 0.5 : 0) - (isSlogan ? 1 : 0) - roughness(name, row);
}

/** Names at the top: the larger, the clearer and the nearer to the address, the likelier. */
export function* headings(rows: Row[]): Generator<Candidate> {
  const head = letterhead(rows);
  const usualHeight = median(rows.map((row) => row.height));
  const addressAt = head.findIndex(isAddress);
  const place = (index: number, lines: number) => {
    if (addressAt < 0) return 4 - index / 3;
    if (index > addressAt) return 2.6 - 0.5 * (index - addressAt);
    return 5 - 0.6 * Math.min(3, Math.max(0, addressAt - index - lines));
  };

  let namesAbove = 0;
  for (const [index, row] of head.entries()) {
    const lines = head.slice(index, index + MAX_NAME_LINES);
    const found = fullName(lines, usualHeight);

    const [first = [], ...rest] = lines.map((line) => wordsOf(nameIn(line) ?? trimmed(line.text)));
    const chain = first.length > 0 && (chainOf(first) ?? chainOf(first.concat(...rest)));
    // A bare number is an order's, unless it stands where a name would.
    const isNumber = !/[A-Z]/.test(row.words) && (index !== addressAt - 1 || namesAbove > 0);
    if (chain && !isNumber && !(isThirdParty(chain) && namesAbove > 0)) {
      const name = chainOf(wordsOf(found.name)) ? found.name : chain.name;
      const weight = CHAIN_WEIGHT / (addressAt >= 0 && index > addressAt ? 2 : 1) - namesAbove;
      yield { name, rows: [row], weight };
    }

    if (!found.name) continue;
    const weight = place(index, found.rows.length) + looks(found.name, row, usualHeight);
    yield { ...found, weight: weight - 1.3 * namesAbove };
    if (roughness(found.name, row) < 0.5) namesAbove++;
  }
}
