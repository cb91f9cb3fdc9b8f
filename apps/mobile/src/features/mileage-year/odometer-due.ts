import { Day, daysBetween, isWithin, monthPeriod, yearOf, yearPeriod } from '@mileage/core/day';
import type { Id } from '@mileage/core/id';
import type { Vehicle } from '@mileage/core/records/vehicle';
import { odometerOf } from '@mileage/core/trips/vehicle-distances';
import { Q } from '@nozbe/watermelondb';
import { localSetting, type Reader } from '../../db/store';
import { listVehicles } from '../vehicles/queries';

export const ODOMETER_SNOOZED_ON = localSetting('odometerSnoozedOn', Day.nullable(), null);
const SNOOZE_DAYS = 7;

export interface DueReading {
  vehicle: Vehicle;
  year: number;
  /** An odometer never runs backwards. */
  leastMeters: number;
}

/** In January, the first vehicle that has no reading for New Year. */
export async function getDueReading(
  reader: Reader,
  businessId: Id,
  today: Day,
): Promise<DueReading | null> {
  const year = yearOf(today);
  if (!isWithin(today, monthPeriod(yearPeriod(year).from))) return null;
  const snoozedOn = await reader.local(ODOMETER_SNOOZED_ON);
  if (snoozedOn && daysBetween(snoozedOn, today) < SNOOZE_DAYS) return null;
  for (const vehicle of await listVehicles(reader, businessId)) {
    const years = await reader.list('vehicleYears', Q.where('vehicleId', vehicle.id));
    if (odometerOf(years, year).startOdometerMeters === null) {
      return { vehicle, year, leastMeters: odometerOf(years, year - 1).startOdometerMeters ?? 0 };
    }
  }
  return null;
}
