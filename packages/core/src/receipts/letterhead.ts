import { anyOf, fold } from '../words';
import { hasAmount } from './figures';
import { describes } from './name-candidate';
import { POSTAL_CODE, STATE_AND_ZIP } from './origin';
import type { Row } from './rows';

const MAX_ROWS = 14;
const MAX_NAME_WORDS = 7;

const STREET_KINDS = `ST|STREET|AVE?|AVENUE|B[LI]VD|BOULEVARD|RD|ROAD|DR|DRIVE|HWY|HIGHWAY|WAY|LN|LANE|PKWY|PARKWAY|PL|PLACE|CT|PIKE|ROUTE|RTE|BROADWAY|EXPRESSWAY|FWY|TRAIL|CIRCLE|PLAZA|SQUARE`;
const ADDRESS = [
  new RegExp(String.raw`\b\d+[A-Z]* (?:\w+ ){0,5}(?:${STREET_KINDS})\b`),
  /^\d{3,6} ?[A-Z]+ \w+/,
  /\b\d+ (?:RUE|BOUL|CHEMIN|CH|RANG|MONTEE|SAINTE?|STE)\b|\b(?:SUITE|UNIT|LEVEL|P ?O BOX) \d/,
  POSTAL_CODE,
  STATE_AND_ZIP,
];
const TOWN =
  /\p{L}, ?(?:[A-Z]{2}|[A-Z]\.[A-Z]|Ca|Qc|Qu[ée]bec|Ontario|California|Texas|Florida)\.?(?:\s+[\d-]+)?$/u;
const PHONE = /\(?\d{3}[)\]]?[ .-]{0,2}\d{3}[ .-]\d{4}/;

/** The 5th Street Grill ends in its trade, which no address does. */
export const isAddress = ({ text, words }: Pick<Row, 'text' | 'words'>) =>
  (ADDRESS.some((pattern) => pattern.test(words)) && !describes(words.split(' ').at(-1) ?? '')) ||
  TOWN.test(text) ||
  PHONE.test(text);

/** Words of the till and not of the business. */
const TILL_WORDS =
  anyOf(`RECEIPT, INVOICE, COPY, REPRINT, DUPLICATE, TRANSACTION, CUSTOMER, CASHIER,
  SERVER, SERVED, ORDERS?, CHECK, CHK, GUESTS?, ^TABLE, TICKET, TERMINAL, MERCHANT, REGISTER, DATE,
  ^STORE, ^SALE, PURCHASE, APPROVED, THANKS?, WELCOME, PLEASE, YOUR?, SURVEY, FEEDBACK, CHANCE, FOLLOW,
  VISIT, HOURS, ^OPEN, MANAGER, MGR, TE[LI], PHONE, FAX, DINE ?IN, TAKE ?OUT, ^TO ?GO, FOR HERE, QTY,
  ITEMS?, DESCRIPTION, TOTAL, SUBTOTAL, VISA, MASTERCARD, DEBIT, CREDIT, MEMBER, ^PAGE, BILL(?:ED)? TO,
  PAID, PAYMENT, NUMBER, GST, HST, UNITED STATES$, ^CANADA$, RECU, FACTURE, COPIE, RELEVE, CLIENT, MERCI,
  BIENVENUE, ADDITION, COMMANDE, CAISS\\w+, TPS, TVQ, X{4}\\w*`);
const NOT_A_NAME =
  /www\.|https?:|\.(?:com|ca|net|org)\b|\S@|@\S|\d[:/.]\d\d\b|\p{L} ?:|\b20\d\d\b/iu;

/** What follows a greeting is the name. */
export const GREETING = new RegExp(
  String.raw`(?:we ?[l1i] ?co[mn]e\s*to|bienvenue\s+(?:chez|au|[àa])|receipt\s+from|sold\s+by:?|merci\s+d.avoir\s+(?:choisi|magasin[ée]\s+chez)|` +
    String.raw`for\s+(?:choosing|visiting|(?:shopping|dining|eating|staying|riding|parking)(?:\s+(?:at|with))?))(?:\s+|$)(?!(?:at|with)\b)`,
  'i',
);

/** Drops ornaments, a store's number, and any long run of digits, which might be a card's. */
export const trimmed = (text: string) =>
  text
    .replace(PHONE, '')
    .replace(/\s*(?:(?:store\s*)?#|@|\d{5}|(?:\d[ -]?){8}).*$|\s\s\d\d+$/i, '')
    .replace(/(?<=\p{L})1+(?=\p{Ll})|(?<=\p{Ll})1+\b/gu, (ones) => 'l'.repeat(ones.length))
    .replace(/(?<=\p{Lu}{2})0(?!\d)|(?<=\p{Lu})0(?=\p{Lu})/gu, 'O')
    .replace(/^[^\p{L}\d]+|[^\p{L}\d]+$/gu, '')
    .replace(/(?<=\p{L}{3}) ?& ?/u, ' & ')
    .replace(/\s+/g, ' ');

export function couldBeName(text: string, words = fold(text)): boolean {
  const letters = words.replace(/[^A-Z]/g, '').length;
  return (
    (letters >= 3 || /\w ?& ?\w/.test(text)) &&
    letters >= words.length / 2.5 &&
    words.split(' ').length <= MAX_NAME_WORDS &&
    !/^(?:US|OUR|HERE|THE$)\b/.test(words) &&
    !TILL_WORDS.test(words) &&
    !NOT_A_NAME.test(text) &&
    !isAddress({ text, words })
  );
}

/** The rows above the first price. */
export function letterhead(rows: Row[]): Row[] {
  const end = rows.findIndex((row, index) => index > 1 && hasAmount(row));
  return rows.slice(0, end < 0 ? MAX_ROWS : Math.min(end, MAX_ROWS));
}

/** The part of a row that could name the business: all of it, or one of its columns. */
export function nameIn(row: Row): string | undefined {
  if (hasAmount(row)) return undefined;
  const [left, right] = [row.boxes[0], row.boxes.at(-1)];
  const hasColumns =
    left && right && right.x - left.x - (left.width + right.width) / 2 > 2 * row.height;
  const columns = [...row.boxes].sort((a, b) => b.width - a.width).map((box) => box.text);
  const parts = hasColumns && row.boxes.length === 2 ? columns : [row.text];
  return parts
    .filter((part) => !part.endsWith(':'))
    .map((part) => trimmed(part.split(GREETING).at(-1) ?? ''))
    .find((name) => couldBeName(name, fold(name) === fold(row.text) ? row.words : undefined));
}
