import { z } from 'zod';
import { editedFields } from '../books/edited-fields';
import { addDays, Day, instantAt, minuteAt } from '../day';
import type { Id } from '../id';
import type { Draft, Patch } from '../records/changes';
import { Meters, Minute } from '../records/fields';
import { Trip } from '../records/trip';
import { tripUse, type Use, USES } from './standing';

/** Further than across the continent. */
const MAX_TRIP_METERS = 10_000_000;
const EARLIEST_DAY = '2000-01-01';
const NOON = 720;

/** A trip that was entered without times starts and ends at the same moment. */
export const isTimed = (trip: Pick<Trip, 'startAt' | 'endAt'>) => trip.startAt !== trip.endAt;

const Fields = Trip.pick({
  vehicleId: true,
  startLabel: true,
  endLabel: true,
  purpose: true,
  isEstimate: true,
}).extend({
  use: z.enum(Object.keys(USES) as Use[]),
  day: Day,
  startMinute: Minute.nullable(),
  endMinute: Minute.nullable(),
  measure: z.enum(['distance', 'odometer']),
  meters: Meters.nullable(),
  startOdometerMeters: Meters.nullable(),
  endOdometerMeters: Meters.nullable(),
});
export type TripEntry = z.output<typeof Fields>;

const metersOf = (entry: TripEntry) =>
  entry.measure === 'distance'
    ? (entry.meters ?? 0)
    : (entry.endOdometerMeters ?? 0) - (entry.startOdometerMeters ?? 0);

type EntryProblem =
  'missing' | 'future' | 'too-old' | 'no-distance' | 'odometer-backwards' | 'too-far';

function* problemsOf(entry: TripEntry, latestDay: Day): Generator<[keyof TripEntry, EntryProblem]> {
  if (entry.day > latestDay) yield ['day', 'future'];
  if (entry.day < EARLIEST_DAY) yield ['day', 'too-old'];
  if (entry.startMinute === null && entry.endMinute !== null) yield ['startMinute', 'missing'];
  if (entry.startMinute !== null && entry.endMinute === null) yield ['endMinute', 'missing'];

  const isOdometer = entry.measure === 'odometer';
  const last = isOdometer ? 'endOdometerMeters' : 'meters';
  if (isOdometer && entry.startOdometerMeters === null) yield ['startOdometerMeters', 'missing'];
  else if (entry[last] === null) yield [last, 'missing'];
  else if (metersOf(entry) <= 0) yield [last, isOdometer ? 'odometer-backwards' : 'no-distance'];
  else if (metersOf(entry) > MAX_TRIP_METERS) yield [last, 'too-far'];
}

/** What the owner types to add or change a trip. The app supplies the words for each problem. */
export const tripEntrySchema = (latestDay: Day, words: Record<EntryProblem, string>) =>
  Fields.superRefine((entry, context) => {
    for (const [field, problem] of problemsOf(entry, latestDay)) {
      context.addIssue({ code: 'custom', path: [field], message: words[problem] });
    }
  });

export const blankEntry = (day: Day, vehicleId: Trip['vehicleId']): TripEntry => ({
  day,
  vehicleId,
  use: 'business',
  purpose: null,
  startLabel: null,
  endLabel: null,
  startMinute: null,
  endMinute: null,
  measure: 'distance',
  meters: null,
  isEstimate: false,
  startOdometerMeters: null,
  endOdometerMeters: null,
});

export function entryOf(trip: Trip): TripEntry {
  const { purpose, startLabel, endLabel, meters, isEstimate, timeZone } = trip;
  return {
    ...blankEntry(trip.day, trip.vehicleId),
    ...(isTimed(trip) && {
      startMinute: minuteAt(trip.startAt, timeZone),
      endMinute: minuteAt(trip.endAt, timeZone),
    }),
    use: tripUse(trip),
    purpose,
    startLabel,
    endLabel,
    meters,
    isEstimate,
  };
}

type Times = Pick<TripEntry, 'startMinute' | 'endMinute'>;

export const endsNextDay = ({ startMinute, endMinute }: Times) =>
  startMinute !== null && endMinute !== null && endMinute < startMinute;

function fieldsOf(entry: TripEntry, timeZone: string) {
  const { day, vehicleId, purpose, startLabel, endLabel, isEstimate } = entry;
  return {
    ...USES[entry.use],
    day,
    vehicleId,
    purpose,
    startLabel,
    endLabel,
    isEstimate,
    meters: metersOf(entry),
    startAt: instantAt(day, entry.startMinute ?? NOON, timeZone),
    endAt: instantAt(addDays(day, endsNextDay(entry) ? 1 : 0), entry.endMinute ?? NOON, timeZone),
  };
}

const NOWHERE = { startLat: null, startLng: null, endLat: null, endLng: null };

export const manualTrip = (entry: TripEntry, businessId: Id, timeZone: string) =>
  ({
    ...NOWHERE,
    ...fieldsOf(entry, timeZone),
    businessId,
    timeZone,
    source: 'manual',
  }) satisfies Draft<'trips'>;

/**
 * Only what the owner changed. The rest keeps its recorded precision, and whatever sync or the
 * address lookup wrote while the form was open.
 */
export const tripEdits = (opened: Trip, entry: TripEntry): Patch<'trips'> =>
  editedFields(fieldsOf(entryOf(opened), opened.timeZone), fieldsOf(entry, opened.timeZone));

/** The fields that a suggestion or a shared entry sets. A blank leaves the trip's own value. */
export const fieldsToSet = ({
  use,
  purpose,
  vehicleId,
}: Pick<Trip, 'purpose' | 'vehicleId'> & { use: Use | null }): Patch<'trips'> => ({
  ...(use && USES[use]),
  ...(purpose && { purpose }),
  ...(vehicleId && { vehicleId }),
});

/** What the owner types to change several trips at once. */
export const SharedEntry = Fields.pick({ purpose: true, vehicleId: true })
  .extend({ use: Fields.shape.use.nullable() })
  .transform(fieldsToSet);
