import { DAY_MS } from '@mileage/core/day';
import type { DerivedTable } from './derived';

const TALLY_KEY = 'businessId, class, day, vehicleId, isCommute, isEstimate, isDoubtful';

const tallyKeyOf = (trip: 'old' | 'new') =>
  `${trip}.businessId, ${trip}.class, ${trip}.day, ifnull(${trip}.vehicleId, ''), ${trip}.isCommute, ${trip}.isEstimate, ${trip}.isDoubtful`;

/** Each day's trips, summed by vehicle and standing. */
export const TRIP_TALLIES: DerivedTable = {
  name: 'derived_trip_tallies',
  columns: `${TALLY_KEY}, meters, count, primary key (${TALLY_KEY})`,
  source: 'trips',
  watched: [...TALLY_KEY.split(', '), 'meters', 'deletedAt'],
  add: `
    insert into derived_trip_tallies select ${tallyKeyOf('new')}, new.meters, 1 where new.deletedAt is null
    on conflict do update set meters = meters + new.meters, count = count + 1;`,
  subtract: `
    update derived_trip_tallies set meters = meters - old.meters, count = count - 1
    where old.deletedAt is null and (${TALLY_KEY}) = (${tallyKeyOf('old')});
    delete from derived_trip_tallies where count = 0 and (${TALLY_KEY}) = (${tallyKeyOf('old')});`,
};

/** How far back to look for a trip that is still under way. */
export const LONGEST_DRIVE_MS = 2 * DAY_MS;

const mayRepeat = (trip: string) =>
  `${trip}.source = 'auto' and ${trip}.isDistinct = 0 and ${trip}.deletedAt is null`;

const OVERLAPPED = `
  from trips other
  where ${mayRepeat('new')} and ${mayRepeat('other')} and other.endAt > new.startAt
    and other.startAt >= new.startAt - ${LONGEST_DRIVE_MS} and other.startAt < new.endAt and other.id <> new.id`;

/** The automatic trips that overlap another, or once did. Core decides which of them count. */
export const TRIP_OVERLAPS: DerivedTable = {
  name: 'derived_trip_overlaps',
  columns: 'startAt, id, primary key (startAt, id)',
  source: 'trips',
  watched: ['startAt', 'endAt', 'source', 'isDistinct', 'deletedAt'],
  add: `
    insert into derived_trip_overlaps
    select other.startAt, other.id ${OVERLAPPED}
    union all select new.startAt, new.id where exists (select 1 ${OVERLAPPED})
    on conflict do nothing;`,
  subtract: 'delete from derived_trip_overlaps where (startAt, id) = (old.startAt, old.id);',
};
