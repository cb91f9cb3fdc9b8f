import type { Day } from '../day';
import { toMeters } from '../distance';
import { type Cents, cents, ZERO } from '../money';
import { MAX_NAME_LENGTH } from '../records/fields';
import type { Trip, TripClass } from '../records/trip';
import { anyOf } from '../words';
import { readMinute } from './date-cell';
import { tripClassOf } from './guess-log';
import { foldHeader } from './headings';
import type { Mapping, Role } from './mapping';
import { readAmount, readDistance } from './number-cell';
import type { Progress } from '../progress';
import { isBlank } from './profile';
import { readRows } from './read-rows';
import { cellAt, type Sheet, type SheetRow } from './sheet';

export interface LogRow extends Pick<
  Trip,
  'meters' | 'startLabel' | 'endLabel' | 'class' | 'isCommute' | 'purpose'
> {
  line: number;
  date: Day;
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

function rowReader(
  row: SheetRow,
  { columns, decimalMark, unit }: Mapping,
  metreColumns: boolean[],
) {
  const cell = (role: Role) => cellAt(row, columns[role]);
  return {
    cell,
    name: (role: Role) =>
      isBlank(cell(role)) ? null : cell(role).replace(/\s+/g, ' ').slice(0, MAX_NAME_LENGTH),
    paid: (role: Role) => cents(Math.abs(readAmount(cell(role), decimalMark)?.cents ?? 0)),
    /** Null when blank, and NaN when unreadable. */
    meters(role: Role) {
      if (isBlank(cell(role))) return null;
      const written = readDistance(cell(role), decimalMark);
      if (!written) return NaN;
      // In a log of miles, an m could stand for either.
      if (written.unit === 'm') return unit === 'km' ? written.distance : NaN;
      if (!written.unit && metreColumns[columns[role] ?? -1]) return written.distance;
      return toMeters(written.distance, written.unit ?? unit);
    },
  };
}

export function readLog(sheet: Sheet, mapping: Mapping, progress: Progress) {
  const distanceHeader = sheet.headers[mapping.columns.distance ?? -1] ?? '';
  const usualClass: TripClass = /business|work|affaires/i.test(distanceHeader)
    ? 'business'
    : 'unclassified';
  const inMetres = anyOf(mapping.unit === 'km' ? 'METERS, METRES, M$' : 'METERS, METRES');
  const metreColumns = sheet.headers.map((header) => inMetres.test(foldHeader(header)));

  return readRows<LogRow>(sheet, mapping, progress, (row, date) => {
    const read = rowReader(row, mapping, metreColumns);
    const personal = read.meters('personalDistance');
    const byOdometer = (read.meters('endOdometer') ?? NaN) - (read.meters('startOdometer') ?? NaN);
    const written = read.meters('distance') ?? (personal === null ? byOdometer : 0);
    // Beside a personal distance, a column that isn't the business's own is the total of both.
    const main = usualClass === 'business' || !written ? written : written - (personal ?? 0);
    if (![main, personal ?? 0].every((meters) => meters >= 0 && meters <= LONGEST_TRIP_METERS)) {
      return 'distance';
    }

    const trip: LogRow = {
      line: row.line,
      date,
      meters: main,
      startMinute: readMinute(read.cell('startTime')) ?? readMinute(read.cell('date')),
      endMinute: readMinute(read.cell('endTime')),
      startLabel: read.name('from'),
      endLabel: read.name('to'),
      class: tripClassOf(read.cell('class')) ?? tripClassOf(read.cell('purpose')) ?? usualClass,
      isCommute: false,
      purpose: read.name('purpose') ?? read.name('detail'),
      vehicleName: read.name('vehicle'),
      parkingCents: read.paid('parking'),
      tollsCents: read.paid('tolls'),
    };
    trip.isCommute =
      trip.class === 'personal' && /commut/i.test(read.cell('class') + read.cell('purpose'));
    if (!personal) return main > 0 ? [trip] : 'no-entry';
    const personalPart: LogRow = { ...trip, meters: personal, class: 'personal' };
    return main > 0
      ? [trip, { ...personalPart, parkingCents: ZERO, tollsCents: ZERO }]
      : [personalPart];
  });
}
