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

const Extent = Trip.pick({ id: true, endAt: true, meters: true });
type Extent = z.infer<typeof Extent>;

/** The latest trips as they were saved. Late fixes may yet show that one of them went on. */
const savedExtents = localSetting('tracking.saved', z.array(Extent), []);
const EXTENTS_KEPT = 5;

export interface Destination {
  userId: Id;
  businessId: Id;
  /** The zone that the phone was in when `drive` began. */
  timeZoneOf: (drive: Drive) => string;
}

const endOf = ({ endAt, meters, path }: Drive) => ({
  endAt,
  endLat: path.at(-1)?.lat,
  endLng: path.at(-1)?.lng,
  endLabel: null,
  route: encodeRoute(path),
  meters: Math.round(meters),
});

const isSameExtent = (a: Extent, b: Extent) => a.endAt === b.endAt && a.meters === b.meters;

async function addTrip(
  writer: Writer,
  businessId: Id,
  { id, drive, timeZone }: { id: Id; drive: Drive; timeZone: string },
) {
  const vehicle = defaultVehicle(await listVehicles(writer, businessId));
  await writer.write([
    create('trips', {
      id,
      businessId,
      vehicleId: vehicle?.id,
      source: 'auto',
      day: dayAt(drive.startAt, timeZone),
      timeZone,
      startAt: drive.startAt,
      startLat: drive.path[0]?.lat,
      startLng: drive.path[0]?.lng,
      ...endOf(drive),
    }),
  ]);
}

async function extendTrip(writer: Writer, saved: Extent, drive: Drive) {
  const trip = await writer.find('trips', saved.id);
  // The owner's own corrections stand.
  if (!trip || !isSameExtent(trip, saved)) return;
  await writer.write([update('trips', trip.id, endOf(drive))]);
}

/** Turns drives into trips. A drive can be saved any number of times, and makes one trip. */
export async function saveDrives(writer: Writer, { drives }: Detection, to: Destination) {
  for (const drive of drives) {
    const id = derivedId('trips', to.userId, drive.startAt, JSON.stringify(drive.path[0]));
    const extent = { id, endAt: drive.endAt, meters: Math.round(drive.meters) };
    const extents = await writer.local(savedExtents);
    const saved = extents.find((other) => other.id === id);
    if (saved && isSameExtent(saved, extent)) continue;

    if (saved) await extendTrip(writer, saved, drive);
    else await addTrip(writer, to.businessId, { id, drive, timeZone: to.timeZoneOf(drive) });
    await writer.setLocal(savedExtents, [extent, ...extents].slice(0, EXTENTS_KEPT));
  }
}
