import { compact, without, zip } from 'es-toolkit';
import type { DistanceUnit } from '../distance';
import { anyOf, fold } from '../words';
import { areLikeDistances, bareFiguresAmong } from './bare-figures';
import { readMinute } from './date-cell';
import { guessAdditions } from './guess-distances';
import { isTotalOf, totalsAmong } from './guess-total';
import {
  BUSINESS_HEADER,
  ODOMETER_HEADER,
  ONE_WAY_HEADER,
  rankAs,
  SELLER_HEADER,
  TRIP_COUNT_HEADER,
} from './headings';
import { readDistance } from './number-cell';
import { type Column, holding, named, shareOf, weekdaysAmong, wordiestOf } from './profile';
import { type Sheet, titlesOf } from './sheet';
import { classColumnOf, tripClassOf } from './trip-class';

const NO_PLACE = anyOf(
  'DRIVER, DAY, WEEKDAY, STATUS, TYPE, ID, UNITS?, ROUND TRIP, DURATION, APP, PLATFORM',
);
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
function areReadings(start: Column, end: Column) {
  const figures = ({ cells, mark }: Column) =>
    cells.map((cell) => readDistance(cell, mark)?.distance);
  const isTrip = ([from = NaN, to = NaN]: (number | undefined)[]) =>
    from >= 1000 && to > from && to < from * 1.25;
  return shareOf(zip(figures(start), figures(end)), isTrip) >= 0.7;
}

const BARE_READING = /^\d{2,3},?\d{3}(?:\.\d)?$/;

function odometersOf(numbers: Column[]) {
  const candidates = numbers.filter(
    ({ header, filled }) =>
      ODOMETER_HEADER.test(header) ||
      (/^(?:OUT|FROM)?$/.test(header) && filled.every((cell) => BARE_READING.test(cell))),
  );
  for (const startOdometer of candidates) {
    const endOdometer = numbers[numbers.indexOf(startOdometer) + 1];
    if (endOdometer && areReadings(startOdometer, endOdometer))
      return { startOdometer, endOdometer };
  }
  return {
    startOdometer: named('startOdometer', numbers),
    endOdometer: named('endOdometer', numbers),
  };
}

/** Miles times a rate are dollars, even under a header such as Mileage. */
const mayAddToDistance = ({ header }: Column) =>
  rankAs('distance', header) >= 0 ||
  rankAs('personalDistance', header) >= 0 ||
  header === 'TOTAL' ||
  TRIP_COUNT_HEADER.test(header);

function distanceColumnOf(lengths: Column[]) {
  const whole = lengths.filter(({ header }) => !ONE_WAY_HEADER.test(header));
  const namesUnit = ({ filled, mark }: Column) =>
    filled.every((cell) => ['mi', 'km'].includes(readDistance(cell, mark)?.unit ?? ''));
  const totals = totalsAmong(lengths.filter(mayAddToDistance));
  const headed = named('distance', [...totals, ...whole]) ?? named('distance', lengths);
  const bareTotal = totals.find(({ header }) => header === 'TOTAL');
  return (
    (headed && !BUSINESS_HEADER.test(headed.header) ? bareTotal : undefined) ??
    headed ??
    lengths.find((column) => !ODOMETER_HEADER.test(column.header) && namesUnit(column))
  );
}

/** An `m` may stand for miles, but not over figures in the thousands. */
const isInMetres = ({ header, filled }: Column) =>
  /\bM$/.test(header) && shareOf(filled, (cell) => /^\d{4,}\b/.test(cell)) > 0.5;

/** Whatever it is called, the column with the most to say tells where a trip went. */
function wordingColumns(text: Column[]) {
  const [from, to, purpose, vehicle, detail] = (
    ['from', 'to', 'purpose', 'vehicle', 'detail'] as const
  ).map((role) => named(role, text));
  const unclaimed = without(text, ...compact([from, purpose, vehicle, detail])).filter(
    ({ header, filled }) => new Set(filled).size > 1 && !NO_PLACE.test(header),
  );
  return { from, to: to ?? wordiestOf(unclaimed)[0], purpose, vehicle, detail };
}

/** The columns that hold distances or, where nothing names the figures, that may. */
function distancesAmong(columns: Column[], sheet: Sheet) {
  const numbers = holding(columns, 'numbers');
  const odometers = odometersOf(numbers);
  const lengths = numbers.filter((column) => !Object.values(odometers).includes(column));
  // Beside odometer readings, a column called just Business holds distances.
  const ofClass = (wanted: string) =>
    odometers.endOdometer &&
    lengths.find(({ header }) => !/COMMUT/.test(header) && tripClassOf(header) === wanted);
  const headed = distanceColumnOf(lengths) ?? ofClass('business');
  const personalDistance = named('personalDistance', lengths) ?? ofClass('personal');
  const distances = { distance: headed, personalDistance, ...odometers };
  const days = weekdaysAmong(columns);
  const isTitled = rankAs('distance', fold(titlesOf(sheet))) >= 0;
  // Beside a week's miles, its days may hold hours.
  const weekdays = (headed ? isTotalOf(days, headed) : isTitled) ? days : [];
  if (headed ?? weekdays[0] ?? (odometers.startOdometer && odometers.endOdometer))
    return { distances, weekdays, isSure: true, isLikely: true };

  const [distance] = bareFiguresAmong(columns, sheet);
  const isLikely = isTitled || (days.length > 0 && areLikeDistances(days));
  return (
    distance && { distances: { ...distances, distance }, weekdays: days, isSure: false, isLikely }
  );
}

/** The columns and unit of a mileage log, or null if no column may hold distances. */
export function guessLog(sheet: Sheet, columns: Column[]) {
  const tripClass = classColumnOf(columns);
  const others = columns.filter((column) => column !== tripClass);
  const numbers = holding(others, 'numbers');
  const found = distancesAmong(others, sheet);
  if (!found || sheet.declared) return null;
  const { distances, weekdays, isSure, isLikely } = found;
  const { distance: whole, startOdometer, endOdometer } = distances;
  const distance = weekdays.length > 0 ? undefined : whole;

  const text = holding(others, 'text');
  const journey = wordingColumns(text);
  const hasEnds = journey.from ?? text.find(({ header }) => rankAs('to', header) === 0);
  const isJourney = hasEnds ?? tripClass ?? journey.purpose ?? journey.vehicle;
  if (!isJourney && isRewardMiles(whole, numbers)) return null;
  // A fuel card's statement gives the distance between fills.
  const hasSeller = text.some(({ header }) => SELLER_HEADER.test(header));
  if (!hasEnds && hasSeller && named('amount', numbers)) return null;

  const timed = holding(columns, 'times', 'dates').filter(({ filled }) =>
    filled.some((cell) => readMinute(cell) !== null),
  );
  const unit = unitIn([
    whole && isInMetres(whole) ? 'km' : '',
    whole?.filled[0] ?? '',
    text.find(({ header }) => /\bUNITE?S?\b/.test(header))?.filled[0] ?? '',
    ...Object.values(distances).map((column) => column?.header ?? ''),
    sheet.headers.join(' '),
    titlesOf(sheet),
  ]);
  // Odometer readings already hold all that was driven.
  const { questions, ...additions } = guessAdditions(
    startOdometer && endOdometer ? undefined : distance,
    others.filter(({ header }) => (unitIn([header]) ?? unit) === unit),
  );
  if (!unit) questions.push({ topic: 'unit' });
  const parking = named('parking', numbers);
  return {
    isSure,
    isLikely,
    columns: {
      ...distances,
      distance,
      ...journey,
      class: tripClass,
      startTime: named('startTime', timed),
      endTime: named('endTime', timed),
      parking,
      tolls: named('tolls', without(numbers, ...compact([parking]))),
    },
    settings: {
      moreDistances: weekdays.map(({ index }) => index),
      ...additions,
      ...(unit && { unit }),
    },
    questions,
  };
}
