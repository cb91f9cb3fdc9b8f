import { median } from 'es-toolkit';
import { chainOf } from '../categorize/knowledge';
import { anyOf, fold, wordsOf } from '../words';
import { isAddress } from './address';
import { GREETING, letterhead, nameIn, trimmed } from './letterhead';
import {
  type Candidate,
  CHAIN_WEIGHT,
  describes,
  endsInTrade,
  isNameAndTrade,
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
const LOWER_CASE_WORD = /(?:^| )\p{Ll}{4}/u;
const PICKS_UP = /^(?:&|and\b|et\b)/i;

const SALES_TALK =
  anyOf(`(?:SINCE|EST|ESTD|ESTABLISHED|DEPUIS) \\d+, OWNED, OPERATED, HOME OF, (?:BEST|FINEST) .* IN,
  VOTED, WORLD FAMOUS, SERVING, PROUDLY, FREE, HIRING, APPLY, TODAY, HAVE, GET, WIN, JOIN, TRY, ASK, ENJOY,
  EARN, DOWNLOAD, WHERE, WE, OUR, YOUR, NEXT TO, LOCATED, GIFT CARDS?, NOUS, NOTRE, VOTRE, GRATUIT`);
const ASIDE = / .+ .+!$|^["“]|^(?:at|in|inside|by|within) /;
/** A name is short, and has its capitals. "Fresh from scratch daily" has one. */
const WORDY = /(?: \p{L}+){5}|^\p{Lu}.* \p{Ll}{4}.* \p{Ll}{4}/u;
const SITE = anyOf(
  'MALL, SQUARE, PLAZA, CENT(?:ER|RE), DOWNTOWN, AIRPORT, CONCOURSE, COMMONS, DINING R(?:OO)?M',
);

const isSlogan = (name: string, { text }: Row) =>
  SALES_TALK.test(fold(name)) ||
  (keyOf(name) === keyOf(text) && (ASIDE.test(text) || (WORDY.test(text) && !endsInTrade(text))));

/** Whether a line adds the trade to the name above it. */
function tellsTrade(part: string, name: string): boolean {
  if (describes(name)) return describes(part) && wordsOf(part).length === 1;
  // Under a name that has its capitals, "Bistro de quartier" is a remark.
  if (LOWER_CASE_WORD.test(part) && !LOWER_CASE_WORD.test(name) && !isOnlyTrade(part)) return false;
  const isShort = part.length <= MAX_TRADE_LENGTH && wordsOf(part).length <= 3;
  return isOnlyTrade(part) || (isShort && describes(part));
}

function carriesOn(name: string, above: Row, part: string, row: Row, usualHeight: number) {
  const isClose = row.y - above.y < 0.9 * (row.height + above.height) && row.confidence > 0.85;
  const repeats = wordsOf(name).some((word) => word.length > 3 && keyOf(part).includes(word));
  if (!isClose || repeats || name.length + part.length > MAX_JOINED_LENGTH) return false;
  if (isSlogan(name, above) !== isSlogan(part, row) || GREETING.test(row.text)) return false;

  const isSameSize = Math.abs(row.height - above.height) < row.height / 10;
  const isSameLogo = Math.min(row.height, above.height) > (isSameSize ? 1.2 : 1.35) * usualHeight;
  const isLinked = LEAVES_OPEN.test(above.text) || PICKS_UP.test(row.text);
  return isSameLogo || isLinked || isOnlyTrade(name) || tellsTrade(part, name);
}

/** Too short for a name, but it may begin one: "EL" above "TORITO". */
const initialsIn = (row: Row) =>
  row.confidence > 0.95 ? /^\p{Lu}\p{L}$/u.exec(row.text)?.[0] : undefined;

/** The name on the first of these lines, with the next ones if they carry it on. */
function fullName(lines: Row[], usualHeight: number) {
  const rows: Row[] = [];
  let name = '';
  for (const row of lines) {
    const [part, above] = [nameIn(row) ?? (name ? undefined : initialsIn(row)), rows.at(-1)];
    if (!part || (above && !carriesOn(name, above, part, row, usualHeight))) break;
    const link = above?.text.endsWith('&') || row.text.startsWith('&') ? ' & ' : ' ';
    name = above ? name + link + part : part;
    rows.push(row);
  }
  return { name: name.length > 2 ? name : '', rows };
}

/** From 0 for clear print. Handwriting and bits of a logo read badly. */
function roughness(name: string, row: Row, isTop: boolean): number {
  const blur = Math.max(0, 0.95 - Math.max(...row.boxes.map((box) => box.confidence)));
  const isScrap = keyOf(name).length < 4 || isOnlyTrade(name);
  // At the very top, lower case is a name's style. Further down, it is a piece of something.
  const isPiece = !isTop && (/^\p{Ll}/u.test(name) || PICKS_UP.test(name));
  return 18 * blur + (isScrap || isPiece ? 2 : 0);
}

function looks(name: string, row: Row, usualHeight: number): number {
  const size = Math.min(1.5, 2 * Math.log2(row.height / usualHeight));
  const isSentence = /[a-z]{4}\.$/.test(row.text);
  const wording = isSlogan(name, row) ? -2.5 : isSentence ? -1 : describes(name) ? 0.5 : 0;
  return size + wording;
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
    const rough = roughness(found.name, row, index === 0);
    const weight = place(index, found.rows.length) + looks(found.name, row, usualHeight) - rough;
    const isSite = SITE.test(fold(found.name)) && !isNameAndTrade(found.name);
    yield { ...found, weight: weight - 1.3 * namesAbove - (isSite ? (namesAbove ? 1.5 : 0.7) : 0) };
    if (rough < 0.5 && !isSlogan(found.name, row)) namesAbove++;
  }
}
