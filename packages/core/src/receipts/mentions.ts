import { chainOf, type Known, tradeIn } from '../categorize/knowledge';
import { anyOf, wordsOf } from '../words';
import { hasAmount } from './figures';
import { couldBeName, GREETING, isAddress, letterhead, nameIn, trimmed } from './letterhead';
import { type Candidate, CHAIN_WEIGHT, describes, isThirdParty, keyOf } from './name-candidate';
import type { Row } from './rows';

const WEB_NAME = /([a-z\d-]{2,40})\s?\.\s?(?:co[mn]|ca|net|org)\b/gi;
const MAIL_HOSTS = anyOf('GMAIL, YAHOO, HOTMAIL, OUTLOOK, AOL, ICLOUD');
const FOOT_ROWS = 6;

/** The chain that a web name begins with, as `HOMEDEPOTSURVEY` does. */
function chainIn(webName: string): Known | null {
  for (let length = webName.length; length >= Math.min(6, webName.length); length--) {
    const chain = chainOf([webName.slice(0, length)]);
    if (chain) return chain;
  }
  return null;
}

/** `ELMTAVERN` gives `ELM TAVERN`. */
function spaced(webName: string): string {
  for (let at = webName.length - 3; at >= 2; at--) {
    if (tradeIn([webName.slice(at)])) return `${webName.slice(0, at)} ${webName.slice(at)}`;
  }
  return webName;
}

function* webNames(rows: Row[]): Generator<Candidate> {
  const head = letterhead(rows);
  for (const row of rows) {
    for (const [, printed = ''] of row.text.matchAll(WEB_NAME)) {
      const webName = keyOf(printed).replace(/^(?:W{2,3}|TELL|TALKTO|INFORM)(?=.{4})/, '');
      const chain = chainIn(webName);
      if (chain && !isThirdParty(chain)) {
        yield { name: chain.name, rows: [row], weight: CHAIN_WEIGHT - 1 };
      } else if (!chain && head.includes(row) && !MAIL_HOSTS.test(webName)) {
        yield { name: spaced(webName), rows, weight: 2.5 };
      }
    }
  }
}

function* greetings(rows: Row[]): Generator<Candidate> {
  for (const [index, row] of rows.entries()) {
    const [, greeted] = row.text.split(GREETING);
    const source = greeted === '' ? rows[index + 1] : row;
    if (greeted === undefined || !source) continue;
    const name = trimmed((greeted || source.text).split(/[!,]|(?<=\w{4})\.\s|\stoday/i)[0] ?? '');
    if (!couldBeName(name) || /^\p{Ll}/u.test(name)) continue;
    const isChain = chainOf(wordsOf(name)) !== null;
    yield { name, rows: [source], weight: isChain ? CHAIN_WEIGHT - 0.5 : 4.5 };
  }
}

/** A name at the foot, where taxis and Québec's restaurants print it. */
function* signatures(rows: Row[]): Generator<Candidate> {
  const head = letterhead(rows);
  const foot = rows.slice(-FOOT_ROWS).filter((row) => !head.includes(row));
  for (const [index, row] of foot.entries()) {
    const [name, below] = [nameIn(row), foot[index + 1]];
    if (!name || foot.slice(index).some(hasAmount)) continue;
    if (describes(name) || (below && isAddress(below))) yield { name, rows: [row], weight: 2 };
  }
}

/** Names elsewhere than in the heading, whose logo often can't be read. */
export const mentions = (rows: Row[]) => [
  ...greetings(rows),
  ...webNames(rows),
  ...signatures(rows),
];
