import { type Day, yearOf } from '../day';
import type { VehicleYear } from '../records/vehicle';
import { odometerOf } from '../trips/vehicle-distances';

/** Given one vehicle's years. The closing reading is asked for only once the year is over. */
export function lacksReading(vehicleYears: readonly VehicleYear[], year: number, today: Day) {
  const { startOdometerMeters, endOdometerMeters } = odometerOf(vehicleYears, year);
  return startOdometerMeters === null || (endOdometerMeters === null && yearOf(today) > year);
}
