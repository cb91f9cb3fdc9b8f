import type { Id } from '@mileage/core/id';
import { update } from '@mileage/core/records/changes';
import type { Trip } from '@mileage/core/records/trip';
import { missingTrip } from '@mileage/core/trips/missing-trip';
import { Q } from '@nozbe/watermelondb';
import { keyBy, uniqBy } from 'es-toolkit';
import type { Reader } from '../../db/store';

export interface Gap {
  /** The trip that ended elsewhere. */
  previousId: Id;
  nextId: Id;
  /** Not saved: only offered. */
  trip: Trip;
}

/** With two phones, the trip that started last need not be the one that ended last. */
const CANDIDATE_PREDECESSORS = 8;
/** Under a kilometre anywhere. It only spares core the pairs that plainly join up. */
const JOINED_DEGREES = 0.008;

/** Another business's trip within this range may be where the owner last stopped. */
const SAME_REGION_DEGREES = 5;

const jumpFrom = (trip: string) =>
  `ifnull(abs(${trip}.endLat - next.startLat) + abs(${trip}.endLng - next.startLng), 0)`;

/**
 * The drives that seem to be missing just before these trips. A recording that the owner deleted
 * still tells where they were, so it isn't offered back.
 */
export async function listGaps(reader: Reader, tripIds: Id[]): Promise<Gap[]> {
  const pairs = await reader.sql<{ previousId: Id; nextId: Id }>(
    ['trips'],
    `select previous.id as previousId, next.id as nextId
     from json_each(?) cross join trips next on next.id = value
     cross join trips previous on previous.rowid = (
       select position from (
         select rowid as position, endAt, deletedAt from trips earlier
         where startAt < next.startAt and (deletedAt is null or source = 'auto')
           and (businessId = next.businessId or ${jumpFrom('earlier')} < ${SAME_REGION_DEGREES})
         order by startAt desc limit ${CANDIDATE_PREDECESSORS}
       ) order by endAt desc, deletedAt limit 1)
     where ${jumpFrom('previous')} > ${JOINED_DEGREES}`,
    [JSON.stringify(tripIds)],
  );
  if (pairs.length === 0) return [];
  const ids = pairs.flatMap(({ previousId, nextId }) => [previousId, nextId]);
  const trips = keyBy(
    await reader.listWithDeleted('trips', Q.where('id', Q.oneOf(ids))),
    (trip) => trip.id,
  );
  const gaps = pairs.flatMap(({ previousId, nextId }) => {
    const [previous, next] = [trips[previousId], trips[nextId]];
    const missing = previous && next && missingTrip(previous, next);
    return missing ? { previousId, nextId, trip: missing } : [];
  });
  return uniqBy(gaps, (gap) => gap.previousId);
}

export const dismissGap = (gap: Gap) => update('trips', gap.previousId, { isGapDismissed: true });
