import { minBy, sum, sumBy } from 'es-toolkit';
import { Day, daysBetween } from '../day';
import { anyOf, fold, listed } from '../words';
import { type Figure, withRole } from './figures';
import type { Origin } from './origin';
import type { Found } from './reading';
import type { Row } from './rows';
import { Tally } from './tally';

const MONTHS = listed(`JAN(?:UARY|VIER|V)?, FEB(?:RUARY)?|FEV(?:RIER|R)?, MAR(?:CH|S)?,
  APR(?:IL)?|AVR(?:IL)?, MAY|MAI, JUNE?|JUIN, JULY?|JUIL(?:LET|L)?, AUG(?:UST)?|AOU?T?,
  SEP(?:TEMBER|TEMBRE|T)?, [O0]CT(?:OBER|OBRE)?, N[O0]V(?:EMBER|EMBRE)?, DEC(?:EMBER|EMBRE)?`);
const MONTH_NAMES = MONTHS.map((month) => new RegExp(`^(?:${month})$`));

const MONTH = String.raw`(?<![A-Z])(${MONTHS.join('|')})(?![A-Z])`;
const DAY = String.raw`(?<![\d:#])(\d\d?)(?:ST|ND|RD|TH|ER)?`;
/** A time may follow with no space, but "Jun 26 15:04" has no year. */
const END = String.raw`(?=\d\d?:\d\d|[^\d:]|$)`;
const YEAR = String.raw`(20\d\d|\d\d)${END}`;
const GAP = String.raw`[\s.,'’/-]{0,4}`;

type Order = 'YMD' | 'MDY' | 'DMY';
type Odds = Partial<Record<Order, number>>;

const shape = (pattern: string, odds?: Odds) => ({ pattern: new RegExp(pattern, 'g'), odds });

/** A shape without odds is read by the customs of the receipt's country. */
const SHAPES = [
  shape(String.raw`${MONTH}${GAP}${DAY}(?:[\s.,'’/-]{1,4}|(?=20\d\d))${YEAR}`, { MDY: 1.2 }),
  shape(`${DAY}${GAP}${MONTH}${GAP}${YEAR}(?!,? ?20\\d\\d\\b|[.,'’]\\d)`, { DMY: 0.9, YMD: 0.1 }),
  shape(String.raw`\b(20\d\d)${GAP}${MONTH}${GAP}(\d\d?)${END}`, { YMD: 1.2 }),
  shape(String.raw`(?<!\d)(20\d\d) ?[/.-] ?(\d\d?) ?[/.-] ?(\d\d?)${END}`, { YMD: 1.2 }),
  shape(String.raw`(?<![\d/])(\d\d?) ?/ ?(\d\d?) ?/ ?${YEAR}`),
  shape(String.raw`(?<!\d|\d-)(\d\d?)-(\d\d?)-${YEAR}(?!-\d)`),
  shape(String.raw`(?<![\d.$])(\d\d?)\.(\d\d?)\.${YEAR}(?!\.\d)`),
  // A date that ran into a number beside it, lost its apostrophe, or had a slash read as a digit.
  shape(String.raw`(?<!\d)(\d\d?)/(\d\d?)/(20\d\d)(?=\d{3}|:)`, { MDY: 0.4 }),
  shape(String.raw`${MONTH}(\d\d)(\d\d)(?=\s*\d\d?:\d\d)`, { MDY: 0.4 }),
  shape(String.raw`(?<=\d)(?<!\b20)(\d\d)/(\d\d)/${YEAR}`, { MDY: 0.4 }),
  shape(String.raw`\b(\d\d?)(?:[17](?=\d\d/)|/(?=\d\d[17]))(\d\d)[/17](20\d\d)\b`, { MDY: 0.4 }),
];

function customs({ country, currency, isFrench }: Origin): Odds {
  if (currency === 'EUR' || currency === 'GBP') return { DMY: 0.9, MDY: 0.1 };
  if (country === 'US') return { MDY: 0.9, DMY: 0.06, YMD: 0.04 };
  return isFrench ? { YMD: 0.38, DMY: 0.35, MDY: 0.27 } : { MDY: 0.4, YMD: 0.33, DMY: 0.27 };
}

function toDay(parts: string[], order: Order): Day | undefined {
  const [year = '', month = '', day = ''] = [...'YMD'].map((part) => parts[order.indexOf(part)]);
  const monthNumber = MONTH_NAMES.findIndex((name) => name.test(month)) + 1 || month;
  const twoDigits = (part: string | number) => String(part).padStart(2, '0');
  return Day.safeParse(`${year.padStart(4, '20')}-${twoDigits(monthNumber)}-${twoDigits(day)}`)
    .data;
}

const TIME = /\d[:h]\d\d/;
const LABEL = anyOf('DATE, PAID, ISSUED?, PLACED, DEPART\\w*, CHECK ?OUT, PAYE');
const OWN_HEADING = anyOf('INVOICE, RECEIPT, PAID, ISSUED?, DEPART\\w*, FACTUR\\w+');
const ANOTHER_DAY =
  anyOf(`EXP, EXPIR\\w+, VALIDE?, UNTIL, (?<!DRIVE )THRU, THROUGH, BEFORE, ENDS?, RETURNS?, REFUND,
  EXCHANGE, POLICY, OFFER, COUPON, CONTEST, DUE, RENEWS?, NEXT, SINCE, PERIOD, ARRIV\\w+, CHECK ?IN, DOB,
  BORN, IF PAID, PAY(?:ABLE)? BY, JUSQU\\w*, AVANT, TERMINE, ECHEANCE, RETOURS?, CONCOURS`);

/** How much a row looks like the stamp of the sale, and not a deadline. */
function standing(row: Row, above?: Row, below?: Row): number {
  if (TIME.test(row.text)) return ANOTHER_DAY.test(row.words) ? 1 : 3;
  if (ANOTHER_DAY.test(row.words)) return 0;
  if (LABEL.test(row.words)) return 3;
  if (TIME.test(`${above?.text} ${below?.text}`)) return 2;
  return ANOTHER_DAY.test(above?.words ?? '') ? 0.3 : 1;
}

/** An invoice may set several dates side by side, each under its heading. */
function columnsOf(row: Row, above?: Row) {
  const isHeading = above && above.boxes.length > 1 && /^\D*\bDATE\b\D*$/.test(above.words);
  if (!isHeading || row.boxes.length < 2) return undefined;
  return row.boxes.map(({ text, x }) => {
    const heading = fold(minBy(above.boxes, (box) => Math.abs(box.x - x))?.text ?? '');
    return { text, weight: ANOTHER_DAY.test(heading) ? 0 : OWN_HEADING.test(heading) ? 3 : 1 };
  });
}

/** Most receipts are scanned within weeks. Tomorrow is allowed for, as time zones differ. */
function freshness(day: Day, today: Day): number {
  const age = daysBetween(day, today);
  if (age < -1) return 0;
  return age < 45 ? 1.4 : 0.96 ** (age / 365);
}

/** The days that a printed date could mean. The odds of impossible ones go to the others. */
function meanings(parts: string[], odds: Odds, today: Day) {
  const days = Object.entries(odds).flatMap(([order, chance]) => {
    const day = toDay(parts, order as Order);
    const share = day && chance * freshness(day, today);
    return share ? [{ day, share }] : [];
  });
  const scale = sum(Object.values(odds)) / sumBy(days, ({ share }) => share);
  return days.map(({ day, share }) => ({ day, share: share * scale }));
}

const mended = (text: string) =>
  text
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .toUpperCase()
    .replace(/\b(?:MON|TUE|WED|THU|FRI|SAT|SUN|LUN|MER|JEU|VEN|SAM|DIM|DATE)(?=[A-Z]{3})/, '$& ')
    .replace(/(?<=JUI?)1/, 'L')
    // Some tills print the time between the day and the year.
    .replace(/(?<=[A-Z]{3} *\d\d?) +(\d\d?:\d\d(?::\d\d)?)[A-Z ]{1,8}(20\d\d)\b/, ' $2 $1')
    .replace(/(?<=[\d/])O(?=[\d/-])|\bO(?=\d[/-])/g, '0')
    .replace(/(?<=[\d/])[IL](?=[\d/])|\b[IL](?=\d\/)/g, '1')
    // A slashed or dotted zero reads as an 8 or a 6.
    .replace(/(?<=\d[/-]\d\d?[/-])2[68](?=\d\d(?![\d:]))|\b2[68](?=\d\d[/-]\d\d[/-]\d\d\b)/g, '20');

const daysIn = (text: string, origin: Origin, today: Day) =>
  SHAPES.flatMap(({ pattern, odds = customs(origin) }) =>
    [...text.matchAll(pattern)].flatMap(([, ...parts]) => meanings(parts, odds, today)),
  );

/** Each printed date votes for every day it could mean, so one plain date settles the others. */
export function findDate(
  rows: Row[],
  figures: Figure[],
  origin: Origin,
  today: Day,
): Found<Day> | null {
  // A hotel dates every night's charges, so together they get one vote.
  const charges = withRole(figures, 'item', 'gst', 'qst', 'tax').flatMap(({ row, isNegative }) =>
    !isNegative && daysIn(mended(row.text), origin, today).length > 0 ? [row] : [],
  );
  const tally = new Tally<Day>();
  rows.forEach((row, index) => {
    const [above, below] = [rows[index - 1], rows[index + 1]];
    const whole = { text: row.text, weight: standing(row, above, below) };
    const vote = row.confidence / (charges.includes(row) ? charges.length : 1);
    for (const { text, weight } of columnsOf(row, above) ?? [whole]) {
      for (const { day, share } of daysIn(mended(text), origin, today)) {
        tally.add(day, vote * weight * share);
      }
    }
  });
  const [best, second] = tally.ranked();
  if (!best || best.weight < 0.25) return null;
  return { value: best.value, isSure: best.weight > Math.max(0.9, 1.6 * (second?.weight ?? 0)) };
}
