import { memoize } from 'es-toolkit';
import { MAX_NAME_LENGTH } from '../records/fields';
import { either, wordsOf } from '../words';
import { chainOf, tradeIn } from './knowledge';

/** How the money moved, which banks and processors write before the name. */
const LEADS = [
  /^\[[A-Z]{2}\]\s*/,
  /^.*?ORIG CO NAME:\s*/i,
  /^(?:SQ|SQU|TST|SP|PP|PY|PAYPAL|IN|INT|FS|WPY|CKE|CLV|ZTL|IZ|SUMUP|LS|DD|BT|EB|GOOGLE PAY)\s?\*\s*/i,
  /^(?:achat|paiement|d[ée]p[ôo]t|retrait|virement|remboursement|loyer|assurance|salaire|frais).{0,40}?\s\/\s*(?!\s|(?:[àa]|de) \d)/i,
  /^(?:purchase|recurring payment|purchase return|money transfer) authorized on [\d/]+\s+/i,
  /^(?:zelle|venmo|(?:interac )?e-?transfer|virement interac|wire|transfer)(?: payment| transfer| sent| received| re[çc]u| envoy[ée])? (?:to|from|de|[àa])\s+/i,
  new RegExp(
    `^${either(`check ?card(?: purchase)?, (?:visa |pos )?debit(?: card)?(?: retail)?(?: purchase| payment)?,
      dbt crd, pos(?: purchase| withdrawal)?, point of sale, (?:recurring )?card purchase(?: with pin)?,
      (?:contactless )?(?:interac |idp |retail )?purchase, interac, recurring(?: payment)?, aplpay,
      apple pay, gpay, sp, ach(?: credit| debit| deposit| withdrawal| payment)?, direct dep(?:osit)?,
      (?:electronic|external) (?:deposit|withdrawal), pre-?auth(?:orized)?(?: debit| payment| credit)?,
      (?:online |misc |bill )+payment(?: to)?, e-?transfer (?:received|sent), refund, return, achat`)}[\\s:-]+(?:[\\d/]{4,}[\\s-]+)*`,
    'i',
  ),
  /^www\./i,
];

/** Where the name ends: at a reference, store number, phone number, date, web address or gap. */
const TAIL = new RegExp(
  either(String.raw`\s(?:DES|ID|INDN|SEC|ORIG ID|CO ENTRY DESCR|(?:PPD|CCD|WEB) ID):, \s?#, ;, \s\s(?!\s*\*),
    \s-\s, \sfor\s", \s(?:CONF|REF|INV|INVOICE|NO)\b[\s.#:]*(?:\d|#), \s\d\d?/\d\d,
    \s(?![A-Z]{3}[A-Z]*\d+\b)(?:[A-Z-]*\d){3}, \*\s?(?![A-Z]{3}[A-Z]*\d+\b)\w*\d, \s?\*\*, \d{4}, \s\S+\.(?:COM|CA|NET)\b,
    \s(?:MSP|BPY)\b`),
  'i',
);

const REGION = either(`A[BKLRZ], BC, C[AOT], D[CE], FL, GA, HI, I[ADLN], K[SY], LA, M[ABDEINOST],
  N[BCDEHJLMSTUVY], O[HKNR], P[AER], QC, RI, S[CDK], T[NX], UT, V[AT], W[AIVY], YT`);
const TOWN_LEAD =
  either(`SAN, SANTA, LOS, LAS, EL, NEW, FORT, FT, ST, STE, SAINT, PORT, MOUNT, NORTH,
  SOUTH, EAST, WEST, GRAND, SALT LAKE, DES, BATON, PALO, ANN, THUNDER, RED, CORPUS, LITTLE`);
const TOWN_TAIL = either('CITY, BEACH, SPRINGS, FALLS, HEIGHTS, HILLS?, VIEW, CREEK, RAPIDS');
const PLACE = new RegExp(
  String.raw`^(.+?)((?: ${TOWN_LEAD})? \S+(?: ${TOWN_TAIL})?),? ${REGION}(?: USA?| CAN?)?$`,
);

const LEGAL_FORM = /[\s,]+(?:INC|LLC|LLP|LTD|LT[ÉE]E|CORP|ENR)\b.*$/i;

function withoutLeads(text: string): string {
  for (const lead of LEADS) {
    const rest = text.replace(lead, '');
    if (rest !== text && /\p{L}/u.test(rest)) return withoutLeads(rest);
  }
  return text;
}

function withoutTail(text: string) {
  const end = text.slice(1).search(TAIL);
  return end < 0 ? text : text.slice(0, end + 1);
}

function withoutPlace(text: string) {
  const [, name, town] = PLACE.exec(text) ?? [];
  if (!name || !town) return text;
  // In "ELM LUMBER CO" and "ELM & CO", no town stands before what looks like Colorado.
  const townWords = wordsOf(town);
  return townWords.length === 0 || tradeIn(townWords) ? text : name;
}

/** A word without a vowel, and a few with one. */
const INITIALS = /^(?!(?:ST|MR|DR)$)(?:[^AEIOUYÀ-Ý]+|ATM|CRA|IRS|USA)$/;

const capitalized = (word: string) =>
  INITIALS.test(word) ? word : word.charAt(0) + word.slice(1).toLowerCase();

/** Only names in capitals are recased. */
const recased = (name: string) =>
  name === name.toUpperCase() ? name.replace(/\p{L}[\p{L}'’]*/gu, capitalized) : name;

const stemOf = (descriptor: string) =>
  withoutTail(withoutLeads(descriptor.trim().slice(0, MAX_NAME_LENGTH)));

function nameFrom(stem: string): string | null {
  const name = withoutPlace(stem)
    .replace(LEGAL_FORM, '')
    .replace(/[\s*_]+/g, ' ')
    .replace(/(?: ending(?: in)?| \.+|[ ,:/-])+$/i, '')
    .trim();
  return chainOf(wordsOf(name))?.name ?? (recased(name).slice(0, MAX_NAME_LENGTH) || null);
}

/** A name fit to show, from a bank's wording: `SQ *MOSS CAFE #12 AUSTIN TX` gives `Moss Cafe`. */
export const cleanMerchant = (descriptor: string) => nameFrom(stemOf(descriptor));

/** `cleanMerchant` for a whole statement, where the same merchants come again and again. */
export function merchantCleaner() {
  const remembered = memoize(nameFrom);
  return (descriptor: string) => remembered(stemOf(descriptor));
}

/** Equal for two spellings of one merchant's name. */
export const merchantKey = (name: string) =>
  wordsOf(name.replace(LEGAL_FORM, '').replace(/^the\s/i, '')).join('');

const SHORTEST_CUT_NAME = 5;

/** Banks cut names short, so a key also equals a longer one that begins with it. */
export function isSameMerchantKey(a: string, b: string) {
  const [shorter, longer] = a.length <= b.length ? [a, b] : [b, a];
  return shorter.length >= SHORTEST_CUT_NAME ? longer.startsWith(shorter) : a === b && a !== '';
}

/** A name as the business prints it, fit to show: `MCDONALDS RESTAURANT 4410` gives `McDonald’s Restaurant`. */
export function displayName(printed: string): string {
  const name = printed.replace(LEGAL_FORM, '').slice(0, MAX_NAME_LENGTH / 2);
  const chain = chainOf(wordsOf(name));
  if (!chain) return recased(name);
  const words = name.split(' ');
  const last = words.findIndex(
    (_, at) => merchantKey(words.slice(0, at + 1).join(' ')) === merchantKey(chain.name),
  );
  const rest =
    last < 0
      ? ''
      : words
          .slice(last + 1)
          .join(' ')
          .replace(/(?:\S*[\d/]|- ).*/, '');
  return `${chain.name} ${recased(rest.toUpperCase())}`.trim();
}
