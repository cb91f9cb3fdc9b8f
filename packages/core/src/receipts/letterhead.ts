import { anyOf, fold, listed } from '../words';
import { isAddress, PHONE } from './address';
import { hasAmount } from './figures';
import { isNameAndTrade } from './name-candidate';
import { STATE_AND_ZIP } from './origin';
import type { Row } from './rows';

const MAX_ROWS = 14;
const MAX_NAME_WORDS = 7;

/** Words of the till and not of the business. */
const TILL_WORDS =
  anyOf(`RECEIPT, INVOICE, REPRINT, DUPLICATE, ^ORIGINAL$, TRANSACTION, CUSTOMER, CASHIER, SERVER, SERVED,
  ORDERS?, CHECK, CHK, TICKET, REGISTER, DATE, ^STORE, ^SALE, SALE$, PURCHASE, APPROVED, THANKS?, WELCOME,
  PLEASE, SURVEY, FEEDBACK, FOLLOW, VISIT, HOURS, MANAGER, MGR, TE[LI], FAX, (?:DINE|EAT|WALK) ?IN,
  (?:TAKE|CARRY) ?OUT, DRIVE ?THRU, ^PICK ?UP$, VALID, ^DELIVERY$, ^TO ?GO, FOR HERE, ^CASH$,
  ON DASH\\w*, (?:SIDE|FACE) UP, QTY, ITEMS?, DESCRIPTION, SUBTOTAL, VISA, MASTERCARD, DEBIT, CREDIT,
  MEMBER, BILL(?:ED)? TO, PAID, PAYMENT, GST, HST, UNITED STATES$, ^CANADA$, RECU, FACTURE, COPIE, RELEVE,
  CLIENT, MERCI, BIENVENUE, ADDITION, COMMANDE, CAISS\\w+, EMPORTER, SUR PLACE, TPS, TVQ, X{4}\\w*`);
/** These are the till's too, except in a name such as Total Tire or Elm Guest House. */
const SHARED_WORDS =
  anyOf(`COPY, GUESTS?, ^TABLE, TERMINAL, MERCHANT, YOUR?, CHANCE, ^OPEN, PHONE, TOTAL, ^PAGE, NUMBER,
  ^US, ^OUR, ^HERE, ^THE$`);
const STAY = anyOf('ROOM (?:NO|\\d+), FOLIO, ARRIVAL, DEPARTURE');
const NOT_A_NAME =
  /www\.|https?:|\.(?:com|ca|net|org)\b|\S@|@\S|\d[:/.]\d\d\b|\p{L} ?:|\b20\d\d\b/iu;

const GREETINGS =
  listed(String.raw`we\s?[l1i]\s?co[mn]e\s*to, (?:receipt|order) from, sold by:?, merchant(?: name)?:,
  for \w+(?: with)? us at, for (?:choosing|visiting|coming to),
  for (?:shopp|din|eat|stay|rid|park|stopp|fuell?)ing(?: at| with| by)?,
  \b(?:d/?b/?a|o/a):?, b[il]envenue (?:chez|au|[àa]), merci d.avoir choisi, merci .* chez`);

/** What follows a greeting, or "doing business as", is the name. */
export const GREETING = new RegExp(
  String.raw`(?:${GREETINGS.join('|').replaceAll(' ', '\\s+')})(?:\s+|$)(?!\s*(?:at|with|by)\b)`,
  'i',
);

/** What may follow a name on its line: a street, a town, a phone number, or what the paper is. */
const AFTER_NAME = /(?:,|\s[-–•·|])\s|\s(?=(?:tel|ph|phone|receipt|invoice|take.?out)\b)/i;

/** Drops ornaments, a store's number, and any long run of digits, which might be a card's. */
export const trimmed = (text: string) =>
  text
    .replace(PHONE, '')
    .replace(/^(?:store\s*)?#\s?\d{3,6} (?=\p{L})/iu, '')
    .replace(/\s*(?:(?:store\s*)?#|@|\d{5}|(?:\d[ -]?){8}).*$|\s\s\d\d+$/i, '')
    .replace(/(?<=\p{L})1+(?=\p{Ll})|(?<=\p{Ll})1+\b/gu, (ones) => 'l'.repeat(ones.length))
    .replace(/(?<=\p{Lu}{2})0(?!\d)|(?<=\p{Lu})0(?=\p{Lu})|\b0(?=['’]?\p{L}{3})/gu, 'O')
    .replace(/^[^\p{L}\d]+|[^\p{L}\d]+$/gu, '')
    .replace(/^(?:\p{L} +){3,}\p{L}$/u, (spacedOut) => spacedOut.replace(/(?<! ) /g, ''))
    .replace(/(?<=\p{L}{3}) ?& ?/u, ' & ')
    .replace(/\s+/g, ' ');

export function couldBeName(text: string, words = fold(text)): boolean {
  const letters = words.replace(/[^A-Z]/g, '').length;
  return (
    (letters >= 3 || /\w ?& ?\w/.test(text)) &&
    letters >= words.length / 2.5 &&
    words.split(' ').length <= MAX_NAME_WORDS &&
    !TILL_WORDS.test(words) &&
    (!SHARED_WORDS.test(words) || isNameAndTrade(words)) &&
    !NOT_A_NAME.test(text) &&
    !isAddress({ text, words })
  );
}

/** The rows above the first price. */
export function letterhead(rows: Row[]): Row[] {
  const end = rows.findIndex((row, index) => index > 1 && hasAmount(row));
  return rows.slice(0, end < 0 ? MAX_ROWS : Math.min(end, MAX_ROWS));
}

/** The start of a longer line, if its trade or the street after it shows that it is a name. */
function leadingName(text: string): string[] {
  const [start = '', next = ''] = text.split(AFTER_NAME);
  const isBeforeStreet = /^\d+,? \p{L}/u.test(next) && !/\d/.test(start);
  return isBeforeStreet ? [start] : [start.replace(/ \d+ .*/, '')].filter(isNameAndTrade);
}

/** "Date:" and "Cab # 412" label something. */
const isLabel = (text: string) =>
  /:[\s\d-]*$|^(?:cab|med|reg|ref|lot|pump|lane|trans?|tab)\s?#/i.test(text);

/** The part of a row that could name the business: all of it, one of its columns, or its start. */
export function nameIn(row: Row): string | undefined {
  if (hasAmount(row)) return undefined;
  const [left, right] = [row.boxes[0], row.boxes.at(-1)];
  const hasColumns =
    left && right && right.x - left.x - (left.width + right.width) / 2 > 2 * row.height;
  const columns = [...row.boxes].sort((a, b) => b.width - a.width).map((box) => box.text);
  const parts = hasColumns && row.boxes.length === 2 ? columns : [row.text];
  // A hotel prints the guest's name beside the room and the dates.
  const isGuest = STAY.test(row.words);
  return [
    ...(isGuest ? [] : parts),
    ...leadingName(row.text),
    ...(hasColumns ? columns.filter(isNameAndTrade) : []),
  ]
    .filter((part) => !isLabel(part) && !STATE_AND_ZIP.test(part))
    .map((part) => trimmed(part.split(GREETING).at(-1) ?? ''))
    .find((name) => couldBeName(name, fold(name) === fold(row.text) ? row.words : undefined));
}
