import { dayAt } from '@mileage/core/day';
import type { Detection } from '@mileage/core/drives/detector';
import type { Drive } from '@mileage/core/drives/drive';
import { encodeRoute } from '@mileage/core/geo';
import { derivedId, type Id } from '@mileage/core/id';
import { create, update } from '@mileage/core/records/changes';
import { Trip } from '@mileage/core/records/trip';
import { defaultVehicle } from '@mileage/core/records/vehicle';
import { z } from 'zod';
import { localSetting, type Writer } from '../../db/store';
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
  isDoubtful: true,
  isShift: true,
}).extend(Ending.shape);
type Measured = z.infer<typeof Measured>;

/** The latest drives as they were saved. Late fixes may yet show that one of them went on. */
const savedExtents = localSetting('tracking.saved', z.array(Extent), []);
const EXTENTS_KEPT = 5;

/** Off, a journey at a bicycle's pace is taken for a bicycle ride and left out. */
export const asksAboutSlowJourneys = localSetting('tracking.asks-about-slow', z.boolean(), true);

interface Destination {
  userId: Id;
  businessId: Id;
  /** The zone that the phone was in when `drive` began. */
  timeZoneOf: (drive: Drive) => string;
}

function measure(drive: Drive, isDoubtful: boolean, { userId, timeZoneOf }: Destination): Measured {
  const { startAt, endAt, path, isShift } = drive;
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
    isDoubtful,
    isShift,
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
  const isDoubtful = trip.isDoubtful && measured.isDoubtful;
  await writer.write([
    update('trips', trip.id, { ...Ending.parse(measured), endLabel: null, isDoubtful }),
  ]);
  await findAddressesLater(writer, trip.id);
}

/** Turns drives into trips. A drive can be saved any number of times, and makes one trip. */
export async function saveDrives(writer: Writer, { drives, doubtful }: Detection, to: Destination) {
  const asked = (await writer.local(asksAboutSlowJourneys)) ? doubtful : [];
  // In order, so that the one that was saved early is met while it is still remembered.
  for (const drive of [...drives, ...asked].sort((a, b) => a.startAt - b.startAt)) {
    const measured = measure(drive, asked.includes(drive), to);
    const extents = await writer.local(savedExtents);
    const saved = extents.find(({ id }) => id === measured.id);
    if (saved && isSameExtent(saved, measured)) continue;
    await writer.setLocal(savedExtents, [measured, ...extents].slice(0, EXTENTS_KEPT));
    await (saved ? extendTrip(writer, saved, measured) : addTrip(writer, to.businessId, measured));
  }
}
