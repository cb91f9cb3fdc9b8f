import { z } from 'zod';
import { Day, Instant } from '../day';
import { DistanceUnit } from '../distance';
import { derivedId, Id } from '../id';
import { businessRecordFields, Meters, Name, optional, Year } from './fields';

export const Vehicle = z.object({
  ...businessRecordFields,
  name: Name,
  unit: DistanceUnit,
  /** The day that it was first used for the business. */
  inServiceOn: optional(Day),
  /** When it was last made the default. The latest wins, so no merge can leave two defaults. */
  defaultSince: Instant.default(0),
});
export type Vehicle = z.infer<typeof Vehicle>;

export const defaultVehicle = (vehicles: readonly Vehicle[]): Vehicle | undefined =>
  [...vehicles].sort((a, b) => b.defaultSince - a.defaultSince || a.createdAt - b.createdAt)[0];

export const VehicleYear = z.object({
  ...businessRecordFields,
  vehicleId: Id,
  year: Year,
  startOdometerMeters: optional(Meters),
  endOdometerMeters: optional(Meters),
  /** US only. Canada always claims actual costs. */
  method: z.enum(['mileage', 'actual']).default('mileage'),
  /** The owner's answers to Schedule C's questions 45 and 46. */
  isAvailableOffDuty: optional(z.boolean()),
  hasOtherVehicle: optional(z.boolean()),
});
export type VehicleYear = z.infer<typeof VehicleYear>;

export const vehicleYearId = (vehicleId: Id, year: number) =>
  derivedId('vehicleYears', vehicleId, year);
