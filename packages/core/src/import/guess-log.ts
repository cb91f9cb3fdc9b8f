import { maxBy, zip } from 'es-toolkit';
import type { DistanceUnit } from '../distance';
import type { TripClass } from '../records/trip';
import { anyOf, fold } from '../words';
import { readMinute } from './date-cell';
import { ODOMETER_HEADER, SELLER_HEADER } from './headings';
import type { Question } from './mapping';
import { type DecimalMark, readDistance } from './number-cell';
import { type Column, holding, named, shareOf } from './profile';
import type { Sheet } from './sheet';

const CLASS_WORDS: [TripClass, RegExp][] = [
  [
    'business',
    /^(?:BUSINESS|WORK|AFFAIRES?|TRAVAIL|PROFESSIONNEL|NEGOCIOS?|TRABAJO|B|YES|Y|OUI|TRUE)$/,
  ],
  [
    'personal',
    /^(?:PERSON\w+|PRIV\w+|COMMUT\w+|MEDICAL|CHARITY|MOVING)(?: OTHER)?$|^(?:P|NO|N|NON|FALSE)$/,
  ],
  ['unclassified', /^(?:UNCLASSIFIED|UNCATEGORIZED|UNREVIEWED|NON CLASSE)$/],
];

export function tripClassOf(cell: string): TripClass | null {
  const word = fold(cell);
  return CLASS_WORDS.find(([, pattern]) => pattern.test(word))?.[0] ?? null;
}

function classColumnOf(text: Column[]) {
  // A yes or a no tells the class only under a header that asks about business.
  const candidates = text.filter(
    ({ header, filled }) =>
      /BUSINESS|AFFAIRES/.test(header) ||
      !/^(?:YES|NON?|Y|N|OUI|TRUE|FALSE)$/i.test(filled[0] ?? ''),
  );
  const best = maxBy(candidates, ({ filled }) => filled.filter(tripClassOf).length);
  return best && shareOf(best.filled, tripClassOf) >= 0.6 ? best : undefined;
}

const ONE_WAY = anyOf('ONE WAY, EACH WAY, ALLER(?! RETOUR)');
const KILOMETRES = anyOf('\\d*KMS?, KILOMET\\w+');
const MILES = anyOf('\\d*MI, MILES?, MILLES, MILLAS');

/** The first of these texts that names just one unit decides. */
function unitIn(texts: string[]): DistanceUnit | undefined {
  const telling = texts.map(fold).find((text) => KILOMETRES.test(text) !== MILES.test(text));
  return telling === undefined ? undefined : KILOMETRES.test(telling) ? 'km' : 'mi';
}

/** A travel card's statement has whole miles too, beside amounts that go both ways or a balance. */
const isRewardMiles = (miles: Column | undefined, numbers: Column[]) =>
  miles?.filled.every((cell) => /^-?[\d,]+$/.test(cell)) &&
  (named('balance', numbers) ??
    named('moneyOut', numbers) ??
    named('amount', numbers)?.filled.some((cell) => /[-(]/.test(cell)));

/** An odometer's readings are large, and a trip adds little to them. */
function areReadings(start: Column, end: Column, mark: DecimalMark) {
  const figures = ({ cells }: Column) => cells.map((cell) => readDistance(cell, mark)?.distance);
  const isTrip = ([from = NaN, to = NaN]: (number | undefined)[]) =>
    from >= 1000 && to > from && to < from * 1.25;
  return shareOf(zip(figures(start), figures(end)), isTrip) >= 0.7;
}

function odometersOf(numbers: Column[], mark: DecimalMark) {
  const candidates = numbers.filter(({ header }) => ODOMETER_HEADER.test(header));
  for (const startOdometer of candidates) {
    const endOdometer = numbers[numbers.indexOf(startOdometer) + 1];
    if (endOdometer && areReadings(startOdometer, endOdometer, mark))
      return { startOdometer, endOdometer };
  }
  return {
    startOdometer: named('startOdometer', numbers),
    endOdometer: named('endOdometer', numbers),
  };
}

function distanceColumnOf(lengths: Column[], mark: DecimalMark) {
  const whole = lengths.filter(({ header }) => !ONE_WAY.test(header));
  const namesUnit = (cell: string) => ['mi', 'km'].includes(readDistance(cell, mark)?.unit ?? '');
  return (
    named('distance', whole) ??
    named('distance', lengths) ??
    lengths.find(({ header, filled }) => !ODOMETER_HEADER.test(header) && filled.every(namesUnit))
  );
}

/** An `m` may stand for miles, but not over figures in the thousands. */
const isInMetres = ({ header, filled }: Column) =>
  /\bM$/.test(header) && shareOf(filled, (cell) => /^\d{4,}\b/.test(cell)) > 0.5;

/** The columns and unit of a mileage log, or null if no column holds distances. */
export function guessLog(sheet: Sheet, columns: Column[], mark: DecimalMark) {
  const numbers = holding(columns, 'numbers');
  const odometers = odometersOf(numbers, mark);
  const lengths = numbers.filter((column) => !Object.values(odometers).includes(column));
  const distances = {
    distance: distanceColumnOf(lengths, mark),
    personalDistance: named('personalDistance', lengths),
    ...odometers,
  };
  if (!distances.distance && !(distances.startOdometer && distances.endOdometer)) return null;

  const tripClass = classColumnOf(holding(columns, 'text'));
  const text = holding(columns, 'text').filter((column) => column !== tripClass);
  const journey = {
    class: tripClass,
    from: named('from', text),
    to: named('to', text),
    purpose: named('purpose', text),
    vehicle: named('vehicle', text),
  };
  if (!Object.values(journey).some(Boolean) && isRewardMiles(distances.distance, numbers))
    return null;
  // A fuel card's statement gives the distance between fills.
  if (
    !journey.from &&
    !journey.to &&
    text.some(({ header }) => SELLER_HEADER.test(header)) &&
    named('amount', numbers)
  )
    return null;

  const timed = holding(columns, 'times', 'dates').filter(({ filled }) =>
    filled.some((cell) => readMinute(cell) !== null),
  );
  const unit = unitIn([
    distances.distance && isInMetres(distances.distance) ? 'km' : '',
    distances.distance?.filled[0] ?? '',
    text.find(({ header }) => /\bUNITE?S?\b/.test(header))?.filled[0] ?? '',
    ...Object.values(distances).map((column) => column?.header ?? ''),
    sheet.headers.join(' '),
    sheet.preamble.flatMap(({ cells }) => cells).join(' '),
  ]);
  const questions: Question[] = unit ? [] : [{ topic: 'unit' }];
  return {
    columns: {
      ...distances,
      ...journey,
      detail: named('detail', text),
      startTime: named('startTime', timed),
      endTime: named('endTime', timed),
      parking: named('parking', numbers),
      tolls: named(
        'tolls',
        numbers.filter((column) => column !== named('parking', numbers)),
      ),
    },
    settings: unit && { unit },
    questions,
  };
}
