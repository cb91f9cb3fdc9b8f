import { at } from 'es-toolkit';
import type { Day } from '../day';
import { toMeters } from '../distance';
import { type Cents, cents, ZERO } from '../money';
import { MAX_NAME_LENGTH } from '../records/fields';
import type { Trip, TripClass } from '../records/trip';
import { USES } from '../trips/standing';
import { anyOf } from '../words';
import { readMinute } from './date-cell';
import { readFlag } from './flag-cell';
import {
  BUSINESS_HEADER,
  CLAIMED_HEADER,
  foldHeader,
  ONE_WAY_HEADER,
  ROUND_TRIP_HEADER,
  ROUTE_HEADER,
  TRIP_COUNT_HEADER,
} from './headings';
import type { Mapping, Role } from './mapping';
import { readAmount, readDistance } from './number-cell';
import type { Progress } from '../progress';
import { isBlank } from './profile';
import { readRows } from './read-rows';
import { cellAt, foldedHeaderAt, type Sheet, type SheetRow } from './sheet';
import { classReader, tripClassOf } from './trip-class';
import { dayInWeek, weekdaysOf } from './weekday';

export interface LogRow extends Pick<
  Trip,
  'meters' | 'startLabel' | 'endLabel' | 'class' | 'isCommute' | 'purpose'
> {
  line: number;
  date: Day;
  /** Less any personal distance, and before a round trip doubles it or a commute is taken from it. */
  writtenMeters: number;
  /** The distance was multiplied by the mapping's `repeatsColumn`. */
  isRepeated: boolean;
  /** Minutes after midnight, if the log has times. */
  startMinute: number | null;
  endMinute: number | null;
  vehicleName: string | null;
  /** Parking and tolls paid, unsigned. */
  parkingCents: Cents;
  tollsCents: Cents;
}

/** Longer than any drive, so a figure past it is an odometer reading or a slip. */
const LONGEST_TRIP_METERS = 10_000_000;

const COMMUTING_HEADER = /^COMMUT\w+ (?:MILES|MILEAGE|MI|KMS?|DISTANCE)$/;
const ROUTE = /^(.+?) (?:to|→|-?>) (.+)$/;
/** Mileage apps fill an empty purpose with the class, which tells an auditor nothing. */
const NO_PURPOSE = /^(?:business|work|personal|unclassified|affaires|personnel)$/i;

/** Reads a row's own distance, and the personal, commuting and other ones beside it. NaN is unreadable. */
function distanceReader(
  { headers }: Sheet,
  { columns, decimalMark, moreDistances, repeatsColumn, unit }: Mapping,
  isTotal: boolean,
) {
  const folded = headers.map(foldHeader);
  const namesMonday = weekdaysOf(folded).includes(1);
  const inMetres = anyOf(unit === 'km' && !namesMonday ? 'METERS, METRES, M$' : 'METERS, METRES');
  const commuting = folded.findIndex(
    (header, at) => COMMUTING_HEADER.test(header) && !Object.values(columns).includes(at),
  );
  const distanceHeader = folded[columns.distance ?? -1] ?? '';
  const isAfterCommute = CLAIMED_HEADER.test(distanceHeader);
  const isOneWay = ONE_WAY_HEADER.test(distanceHeader);
  const repeats =
    repeatsColumn ??
    (isOneWay
      ? folded.findIndex(
          (header, at) => ROUND_TRIP_HEADER.test(header) && !moreDistances.includes(at),
        )
      : -1);
  const repeatsHeader = folded[repeatsColumn ?? -1] ?? '';
  const legsPerTrip = isOneWay && /\bROUND\b/.test(repeatsHeader) ? 2 : 1;
  function legsIn(cell: string) {
    const isCount = TRIP_COUNT_HEADER.test(repeatsHeader) && /\d/.test(cell);
    return isCount ? legsPerTrip * Number(cell) : readFlag(cell) ? 2 : 1;
  }

  function metersAt(row: SheetRow, column = -1) {
    const cell = cellAt(row, column);
    if (isBlank(cell)) return null;
    const written = readDistance(cell, decimalMark);
    if (!written) return NaN;
    // In a log of miles, an m could stand for either.
    if (written.unit === 'm') return unit === 'km' ? written.distance : NaN;
    if (!written.unit && inMetres.test(folded[column] ?? '')) return written.distance;
    return toMeters(written.distance, written.unit ?? unit);
  }

  return (row: SheetRow) => {
    const [personal, commute] = [metersAt(row, columns.personalDistance), metersAt(row, commuting)];
    const byOdometer =
      (metersAt(row, columns.endOdometer) ?? NaN) - (metersAt(row, columns.startOdometer) ?? NaN);
    const more = moreDistances.map((column) => metersAt(row, column));
    const hasOther = [personal, commute, ...more].some((meters) => meters !== null);
    const legs = legsIn(cellAt(row, repeats));
    const written = legs * (metersAt(row, columns.distance) ?? (hasOther ? 0 : byOdometer / legs));
    const beside = { personal: personal ?? 0, commute: commute ?? 0 };
    const within = isTotal && written ? beside : { personal: 0, commute: 0 };
    return {
      ...beside,
      more: more.map((meters) => meters ?? 0),
      written: Math.max(written / legs - beside.personal, 0),
      main: written - within.personal - (isAfterCommute ? 0 : within.commute),
    };
  };
}

const metersOf = ({ meters }: LogRow) => meters;

export function readLog(sheet: Sheet, mapping: Mapping, progress: Progress) {
  const { columns, decimalMark } = mapping;
  const dateHeader = foldedHeaderAt(sheet, columns.date);
  // Beside a personal distance, a column that isn't the business's own is the total of both.
  const isTotal = !BUSINESS_HEADER.test(foldedHeaderAt(sheet, columns.distance));
  const usualClass: TripClass = isTotal ? 'unclassified' : 'business';
  const distancesOf = distanceReader(sheet, mapping, isTotal);
  const classOf = classReader(sheet, columns.class);
  const hasRoutes =
    columns.from === undefined && ROUTE_HEADER.test(foldedHeaderAt(sheet, columns.to));
  const weekdays = at(weekdaysOf(sheet.headers.map(foldHeader)), mapping.moreDistances);

  return readRows(sheet, mapping, progress, metersOf, (row, date) => {
    const distances = distancesOf(row);
    const all = Object.values(distances).flat();
    if (!all.every((meters) => meters >= 0 && meters <= LONGEST_TRIP_METERS)) return 'distance';

    const cell = (role: Role) => cellAt(row, columns[role]);
    const name = (role: Role) =>
      isBlank(cell(role)) ? null : cell(role).replace(/\s+/g, ' ').slice(0, MAX_NAME_LENGTH);
    const paid = (role: Role) => cents(Math.abs(readAmount(cell(role), decimalMark)?.cents ?? 0));
    const route = hasRoutes ? ROUTE.exec(name('to') ?? '') : null;
    const tripClass = classOf(row) ?? tripClassOf(cell('purpose')) ?? usualClass;
    const trip: LogRow = {
      line: row.line,
      date,
      meters: distances.main,
      writtenMeters: distances.written,
      isRepeated: false,
      startMinute: readMinute(cell('startTime')) ?? readMinute(cell('date')),
      endMinute: readMinute(cell('endTime')),
      startLabel: route?.[1] ?? name('from'),
      endLabel: route?.[2] ?? name('to'),
      class: tripClass,
      isCommute: tripClass === 'personal' && /commut/i.test(cell('class') + cell('purpose')),
      purpose: (NO_PURPOSE.test(cell('purpose')) ? null : name('purpose')) ?? name('detail'),
      vehicleName: name('vehicle'),
      parkingCents: ZERO,
      tollsCents: ZERO,
    };
    const [first, ...rest] = [
      { ...trip, isRepeated: mapping.repeatsColumn !== null },
      ...distances.more.map((meters, index) => ({
        ...trip,
        date: weekdays[index] ? dayInWeek(date, dateHeader, weekdays[index]) : date,
        meters,
        writtenMeters: meters,
      })),
      {
        ...trip,
        class: 'personal' as const,
        meters: distances.personal,
        writtenMeters: distances.personal,
      },
      { ...trip, ...USES.commute, meters: distances.commute },
    ].filter(({ meters }) => meters > 0);
    return first
      ? [{ ...first, parkingCents: paid('parking'), tollsCents: paid('tolls') }, ...rest]
      : 'no-entry';
  });
}
