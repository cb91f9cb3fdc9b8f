import type { Trip } from '../records/trip';
import type { VehicleYear } from '../records/vehicle';
import type { Standing } from './standing';

/** One trip, or the sum of several that share a vehicle, a standing and a rate period. */
export interface Tally extends Pick<Trip, 'vehicleId' | 'day' | 'meters'> {
  standing: Standing;
  count: number;
}

type Odometer = Pick<VehicleYear, 'startOdometerMeters' | 'endOdometerMeters'>;

export interface VehicleDistances extends Odometer {
  businessMeters: number;
  commuteMeters: number;
  /** The rest of `totalMeters`: personal trips, unclassified ones and what was never logged. */
  otherMeters: number;
  totalMeters: number;
  /** The odometer, unless a reading is missing or the log holds more than the readings allow. */
  totalFrom: 'odometer' | 'log';
  /** From 0 to 1, or null if the vehicle wasn't driven. */
  businessShare: number | null;
}

export const metersOf = (
  standing: Standing,
  tallies: readonly Pick<Tally, 'standing' | 'meters'>[],
) => tallies.reduce((total, tally) => total + (tally.standing === standing ? tally.meters : 0), 0);

/** One vehicle's readings. The reading at New Year serves both years, whichever it was typed in. */
export function odometerOf(vehicleYears: readonly VehicleYear[], year: number): Odometer {
  const of = (wanted: number) => vehicleYears.find((each) => each.year === wanted);
  return {
    startOdometerMeters: of(year)?.startOdometerMeters ?? of(year - 1)?.endOdometerMeters ?? null,
    endOdometerMeters: of(year)?.endOdometerMeters ?? of(year + 1)?.startOdometerMeters ?? null,
  };
}

export function vehicleDistances(
  tallies: readonly Tally[],
  vehicleYears: readonly VehicleYear[],
  year: number,
): VehicleDistances {
  const odometer = odometerOf(vehicleYears, year);
  const { startOdometerMeters: start, endOdometerMeters: end } = odometer;
  const businessMeters = metersOf('business', tallies);
  const commuteMeters = metersOf('commute', tallies);
  const loggedOther = metersOf('personal', tallies) + metersOf('unclassified', tallies);
  const logged = businessMeters + commuteMeters + loggedOther;
  const unlogged = start === null || end === null ? null : end - start - logged;
  const otherMeters = loggedOther + Math.max(unlogged ?? 0, 0);
  const totalMeters = businessMeters + commuteMeters + otherMeters;
  return {
    ...odometer,
    businessMeters,
    commuteMeters,
    otherMeters,
    totalMeters,
    totalFrom: unlogged !== null && Math.round(unlogged) >= 0 ? 'odometer' : 'log',
    businessShare: totalMeters > 0 ? businessMeters / totalMeters : null,
  };
}
