import { takeWhile } from 'es-toolkit';
import { chainOf, type Known, tradeIn } from '../categorize/knowledge';
import { anyOf, wordsOf } from '../words';
import { isAddress } from './address';
import { hasAmount } from './figures';
import { couldBeName, GREETING, letterhead, nameIn, trimmed } from './letterhead';
import {
  type Candidate,
  CHAIN_WEIGHT,
  describes,
  isOnlyTrade,
  isThirdParty,
  keyOf,
} from './name-candidate';
import type { Row } from './rows';
import { sloganOwners } from './slogans';

const WEB_NAME = /([a-z\d-]{2,40})\s?\.\s?(?:co[mn]|ca|net|org)\b/gi;
const WEB_FILLER = /^(?:W{2,3}|TELL|TALKTO|INFORM)(?=.{4})|(?:SURVEY|FEEDBACK|LISTENS)$/g;
const OTHERS_SITES =
  anyOf(`GMAIL, YAHOO, HOTMAIL, OUTLOOK, AOL, ICLOUD, GOOGLE, TWITTER, TRIPADVISOR,
  OPENTABLE, CLOVER, TOUCHBISTRO`);
const FOOT_ROWS = 6;

/** The chain that a web name begins with, as `AUTOZONECARES` does. */
function chainIn(webName: string): Known | null {
  for (let length = webName.length; length >= Math.min(6, webName.length); length--) {
    const chain = chainOf([webName.slice(0, length)]);
    if (chain) return chain;
  }
  return null;
}

/** `ELMTAVERN` gives `ELM TAVERN`. A shorter ending may be chance, as in `MARTINS`. */
function spaced(webName: string): string {
  for (let at = 2; at <= webName.length - 4; at++) {
    const ending = webName.slice(at);
    const trade = tradeIn([ending]);
    if (trade && ending.startsWith(keyOf(trade.name))) return `${webName.slice(0, at)} ${ending}`;
  }
  return webName;
}

function* webNames(rows: Row[]): Generator<Candidate> {
  const head = letterhead(rows);
  const headingKeys = head.map((row) => keyOf(nameIn(row) ?? ''));
  const webRows = rows.filter((row) => row.text.match(WEB_NAME));
  for (const row of webRows) {
    for (const [, printed = ''] of row.text.matchAll(WEB_NAME)) {
      const webName = keyOf(printed).replace(WEB_FILLER, '');
      const chain = chainIn(webName);
      if (chain) {
        // The heading may show that the Pioneer Saloon is not Pioneer.
        const isLonger = (key: string) => key.length > keyOf(chain.name).length;
        const isAnother = headingKeys.some((key) => isLonger(key) && webName.startsWith(key));
        if (isAnother || isThirdParty(chain)) continue;
        yield { name: chain.name, rows: [row], weight: CHAIN_WEIGHT - 1 };
      } else if (webName && !OTHERS_SITES.test(webName)) {
        const name = spaced(webName);
        const isOwn = head.includes(row) || name !== webName;
        // Any other may be a pollster's, so it counts only if the text repeats it.
        yield isOwn ? { name, rows, weight: 2.5 } : { name, rows: webRows, weight: -0.5 };
      }
    }
  }
}

function isSeller(name: string): boolean {
  const chain = chainOf(wordsOf(name));
  return chain !== null && !isThirdParty(chain);
}

function* greetings(rows: Row[]): Generator<Candidate> {
  for (const [index, row] of rows.entries()) {
    const [, greeted] = row.text.split(GREETING);
    const source = greeted === '' ? rows[index + 1] : row;
    if (greeted === undefined || !source) continue;
    const name = trimmed((greeted || source.text).split(/[!,]|(?<=\w{4})\.\s|\stoday/i)[0] ?? '');
    if (!couldBeName(name) || /^(?:\p{Ll}|OUR |Our )/u.test(name)) continue;
    const isChain = chainOf(wordsOf(name)) !== null;
    yield { name, rows: [source], weight: isChain ? CHAIN_WEIGHT - 0.5 : 4.5 };
  }
}

/** A name at the foot, where taxis, hotels and Québec's restaurants print it. */
function* signatures(rows: Row[]): Generator<Candidate> {
  const head = letterhead(rows);
  const isHeadless = !head.some(isAddress);
  const body = rows.slice(head.length);
  for (const [index, row] of body.entries()) {
    const [name, below] = [nameIn(row), body.slice(index + 1)];
    if (!name || isOnlyTrade(name)) continue;
    const addressRows = takeWhile(below, (next) => isAddress(next) && !hasAmount(next)).length;
    const isAtFoot = below.length < FOOT_ROWS && !below.some(hasAmount);
    const signs = Math.min(addressRows, 2) + Number(describes(name) || isSeller(name));
    if (signs > 1 && isHeadless) yield { name, rows: [row], weight: 3.8 };
    else if (signs > 0 && isAtFoot) yield { name, rows: [row], weight: 2 };
  }
}

/** Names elsewhere than in the heading, whose logo often can't be read. */
export const mentions = (rows: Row[]) => [
  ...greetings(rows),
  ...webNames(rows),
  ...signatures(rows),
  ...sloganOwners(letterhead(rows)),
];
