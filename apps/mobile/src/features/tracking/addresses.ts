import { MINUTE_MS } from '@mileage/core/day';
import { metersBetween, Point } from '@mileage/core/geo';
import { Id } from '@mileage/core/id';
import { update } from '@mileage/core/records/changes';
import { MAX_NAME_LENGTH, Name } from '@mileage/core/records/fields';
import type { Trip } from '@mileage/core/records/trip';
import { z } from 'zod';
import { localQueue, localSetting, type Queued, type Store } from '../../db/store';
import type { Device } from '../../device/device';

const TripEnd = z.object({ tripId: Id, side: z.enum(['start', 'end']), blanks: z.int() });
type TripEnd = z.infer<typeof TripEnd>;

export const unnamedEnds = localQueue('tracking.unnamed-ends', TripEnd);

/** The most recently used first. */
const knownAddresses = localSetting(
  'tracking.addresses',
  z.array(Point.extend({ label: Name })),
  [],
);
const ADDRESSES_KEPT = 200;
const SAME_ADDRESS_METERS = 25;

/** A busy geocoder may answer "no address" too, so that is believed only after a few times. */
const MAX_BLANKS = 3;
/** The system allows about 50 look-ups a minute. */
const ENDS_PER_ROUND = 20;
const RETRY_MS = 5 * MINUTE_MS;

/** Where this end of the trip is, as long as it still lacks a name. */
function unnamedPoint(trip: Trip | null, side: TripEnd['side']) {
  if (!trip || trip[`${side}Label`] !== null) return undefined;
  return Point.safeParse({ lat: trip[`${side}Lat`], lng: trip[`${side}Lng`] }).data;
}

/** Names the ends of trips after they are saved, so that no trip waits for an address. */
export function createAddressFinder(
  store: Store,
  { clock, location }: Pick<Device, 'clock' | 'location'>,
  closed: AbortSignal,
) {
  let round: Promise<void> | null = null;
  let retryAt = 0;

  async function lookUp(point: Point) {
    const known = await store.local(knownAddresses);
    const near = known.find((address) => metersBetween(address, point) < SAME_ADDRESS_METERS);
    const label =
      near?.label ?? (await location.addressAt(point))?.trim().slice(0, MAX_NAME_LENGTH);
    if (!label || closed.aborted) return null;
    const others = known.filter((address) => address !== near);
    await store.setLocal(
      knownAddresses,
      [near ?? { ...point, label }, ...others].slice(0, ADDRESSES_KEPT),
    );
    return label;
  }

  /** Returns the end again if it must be tried later. */
  async function name(end: TripEnd): Promise<TripEnd | null> {
    const { tripId, side, blanks } = end;
    const point = unnamedPoint(await store.find('trips', tripId), side);
    if (!point) return null;
    const label = await lookUp(point);
    if (!label) return blanks + 1 < MAX_BLANKS ? { ...end, blanks: blanks + 1 } : null;

    await store.transaction(async (writer) => {
      // Meanwhile the owner may have named this end, or the trip may have gone on.
      const current = unnamedPoint(await writer.find('trips', tripId), side);
      if (!current || metersBetween(current, point) > 0) return;
      await writer.write([update('trips', tripId, { [`${side}Label`]: label })]);
    });
    return null;
  }

  async function attempt({ id, item }: Queued<TripEnd>) {
    const again = await name(item).catch(() => item);
    if (closed.aborted) return;
    if (again) retryAt = clock.now() + RETRY_MS;
    // To the back of the queue, so that one hopeless place holds up no other.
    await store.transaction(async (writer) => {
      await writer.dequeue(unnamedEnds, [id]);
      if (again) await writer.enqueue(unnamedEnds, [again]);
    });
  }

  async function nameEnds() {
    retryAt = 0;
    for (const end of await store.queued(unnamedEnds, ENDS_PER_ROUND)) {
      if (!closed.aborted) await attempt(end);
    }
  }

  function tryNow() {
    round ??= nameEnds()
      .catch(console.warn)
      .finally(() => (round = null));
  }

  return {
    tryNow,
    tryIfDue() {
      if (clock.now() >= retryAt) tryNow();
    },
  };
}
