import { dayAt } from '@mileage/core/day';
import type { Detection } from '@mileage/core/drives/detector';
import type { Drive } from '@mileage/core/drives/drive';
import { encodeRoute } from '@mileage/core/geo';
import { derivedId, type Id } from '@mileage/core/id';
import { create, update } from '@mileage/core/records/changes';
import { Trip } from '@mileage/core/records/trip';
import { defaultVehicle } from '@mileage/core/records/vehicle';
import { z } from 'zod';
import { localSetting, type Store, type Writer } from '../../db/store';
import { listVehicles } from '../vehicles/queries';
import { unnamedEnds } from './addresses';

const Extent = Trip.pick({ id: true, endAt: true, meters: true });
type Extent = z.infer<typeof Extent>;

const Ending = Trip.pick({ endAt: true, endLat: true, endLng: true, route: true, meters: true });

/** The part of a trip that the phone measured. */
const Measured = Trip.pick({
  id: true,
  day: true,
  timeZone: true,
  startAt: true,
  startLat: true,
  startLng: true,
}).extend(Ending.shape);
export type Measured = z.infer<typeof Measured>;

/** The latest drives as they were saved. Late fixes may yet show that one of them went on. */
const savedExtents = localSetting('tracking.saved', z.array(Extent), []);
const EXTENTS_KEPT = 5;

/** Journeys at a bicycle's pace, newest first. They leave the phone only if the owner logs them. */
export const slowJourneys = localSetting('tracking.slow-journeys', z.array(Measured), []);
export const asksAboutSlowJourneys = localSetting('tracking.asks-about-slow', z.boolean(), true);
const SLOW_JOURNEYS_KEPT = 50;

export interface Destination {
  userId: Id;
  businessId: Id;
  /** The zone that the phone was in when `drive` began. */
  timeZoneOf: (drive: Drive) => string;
}

function measure(drive: Drive, { userId, timeZoneOf }: Destination): Measured {
  const { startAt, endAt, path } = drive;
  const [start, end, timeZone] = [path[0], path.at(-1), timeZoneOf(drive)];
  return Measured.parse({
    id: derivedId('trips', userId, startAt, JSON.stringify(start)),
    day: dayAt(startAt, timeZone),
    timeZone,
    startAt,
    startLat: start?.lat,
    startLng: start?.lng,
    endAt,
    endLat: end?.lat,
    endLng: end?.lng,
    route: encodeRoute(path),
    meters: Math.round(drive.meters),
  });
}

const isSameExtent = (a: Extent, b: Extent) => a.endAt === b.endAt && a.meters === b.meters;

const findAddressesLater = (writer: Writer, tripId: Id) =>
  writer.enqueue(unnamedEnds, [
    { tripId, side: 'start', blanks: 0 },
    { tripId, side: 'end', blanks: 0 },
  ]);

async function addTrip(writer: Writer, businessId: Id, measured: Measured) {
  const vehicleId = defaultVehicle(await listVehicles(writer, businessId))?.id;
  await writer.write([create('trips', { ...measured, businessId, vehicleId, source: 'auto' })]);
  await findAddressesLater(writer, measured.id);
}

async function extendTrip(writer: Writer, saved: Extent, measured: Measured) {
  const trip = await writer.find('trips', saved.id);
  // The owner's own corrections stand.
  if (!trip || !isSameExtent(trip, saved)) return;
  await writer.write([update('trips', trip.id, { ...Ending.parse(measured), endLabel: null })]);
  await findAddressesLater(writer, trip.id);
}

async function askAbout(writer: Writer, journey: Measured) {
  const journeys = [journey, ...(await writer.local(slowJourneys))];
  await writer.setLocal(slowJourneys, journeys.slice(0, SLOW_JOURNEYS_KEPT));
}

/** False if the owner was not being asked about it. */
async function stopAsking(writer: Writer, id: Id) {
  const journeys = await writer.local(slowJourneys);
  const others = journeys.filter((journey) => journey.id !== id);
  if (others.length === journeys.length) return false;
  await writer.setLocal(slowJourneys, others);
  return true;
}

/** Turns drives into trips. A drive can be saved any number of times, and makes one trip. */
export async function saveDrives(writer: Writer, { drives, doubtful }: Detection, to: Destination) {
  // In order, so that the one that was saved early is met while it is still remembered.
  for (const drive of [...drives, ...doubtful].sort((a, b) => a.startAt - b.startAt)) {
    const measured = measure(drive, to);
    const extents = await writer.local(savedExtents);
    const saved = extents.find(({ id }) => id === measured.id);
    if (saved && isSameExtent(saved, measured)) continue;
    await writer.setLocal(savedExtents, [measured, ...extents].slice(0, EXTENTS_KEPT));

    if (saved) await extendTrip(writer, saved, measured);
    const isUnanswered = !saved || (await stopAsking(writer, measured.id));
    if (drives.includes(drive)) await addTrip(writer, to.businessId, measured);
    else if (isUnanswered && (await writer.local(asksAboutSlowJourneys)))
      await askAbout(writer, measured);
  }
}

export const logSlowJourney = (store: Store, businessId: Id, journey: Measured) =>
  store.transaction(async (writer) => {
    await stopAsking(writer, journey.id);
    await addTrip(writer, businessId, journey);
  });

/** Returns how to undo it. */
export async function dismissSlowJourney(store: Store, journey: Measured) {
  await store.transaction((writer) => stopAsking(writer, journey.id));
  return () => store.transaction((writer) => askAbout(writer, journey));
}
