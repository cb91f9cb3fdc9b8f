import { DAY_MS, type Period } from '@mileage/core/day';
import type { Id } from '@mileage/core/id';
import type { Trip } from '@mileage/core/records/trip';
import { findDuplicates, type Recording } from '@mileage/core/trips/duplicates';
import { standingOf } from '@mileage/core/trips/standing';
import type { Tally } from '@mileage/core/trips/vehicle-distances';
import { LONGEST_DRIVE_MS } from '../../db/derived-trips';
import type { Reader } from '../../db/store';

/** The day covers any time zone's offset. */
const NEW_YEAR_MARGIN_MS = DAY_MS + LONGEST_DRIVE_MS;

/** Maps each trip of any business that doesn't count to the one that does. */
export async function getYearDuplicates(reader: Reader, year: number) {
  const overlapping = await reader.sql<Omit<Recording, 'isDistinct'>>(
    ['trips'],
    `select id, businessId, trips.startAt, endAt, startLat, startLng, meters, class, source,
       deletedAt
     from derived_trip_overlaps overlap cross join trips using (id)
     where overlap.startAt between ? and ?`,
    [Date.UTC(year, 0) - NEW_YEAR_MARGIN_MS, Date.UTC(year + 1, 0) + NEW_YEAR_MARGIN_MS],
  );
  return findDuplicates(overlapping.map((trip) => ({ ...trip, isDistinct: false })));
}

type TallyRow = Pick<Trip, 'vehicleId' | 'class' | 'meters'> &
  Record<'count' | 'isCommute' | 'isEstimate' | 'isDoubtful' | 'isDuplicate', number>;

/** Sums the days' tallies. Each duplicate is taken out of its own and put into one apart. */
export async function tallyPeriod(
  reader: Reader,
  businessId: Id,
  { from, to }: Period,
  duplicates: Id[],
) {
  const rows = await reader.sql<TallyRow>(
    ['trips'],
    `select vehicleId, class, isCommute, isEstimate, isDoubtful, isDuplicate,
       max(total(meters), 0) as meters, sum(count) as count
     from (
       select nullif(vehicleId, '') as vehicleId, class, isCommute, isEstimate, isDoubtful,
         false as isDuplicate, meters, count
       from derived_trip_tallies
       where businessId = ? and class in ('business', 'personal', 'unclassified')
         and day between ? and ?
       union all
       select vehicleId, class, isCommute, isEstimate, isDoubtful, sign > 0, sign * meters, sign
       from json_each(?) cross join trips on trips.id = value
         cross join (select 1 as sign union all select -1)
       where businessId = ? and day between ? and ?
     )
     group by vehicleId, class, isCommute, isEstimate, isDoubtful, isDuplicate
     having sum(count) > 0`,
    [businessId, from, to, JSON.stringify(duplicates), businessId, from, to],
  );
  return rows.map(({ vehicleId, meters, count, ...row }): Tally => {
    const marks = {
      class: row.class,
      isCommute: !!row.isCommute,
      isEstimate: !!row.isEstimate,
      isDoubtful: !!row.isDoubtful,
    };
    return { vehicleId, meters, count, day: from, standing: standingOf(marks, !!row.isDuplicate) };
  });
}
