import { z } from 'zod';
import { Day, Instant } from '../day';
import { Id } from '../id';
import { TimeZone } from './business';
import {
  businessRecordFields,
  importedFields,
  Latitude,
  Longitude,
  Meters,
  Name,
  optional,
} from './fields';

export const TripClass = z.enum(['unclassified', 'business', 'personal']);
export type TripClass = z.infer<typeof TripClass>;

export const Trip = z.object({
  ...businessRecordFields,
  vehicleId: optional(Id),
  /** The local day on which it began. This fixes its tax year and its rate. */
  day: Day,
  startAt: Instant,
  endAt: Instant,
  /** Where it was driven, so that its times read the same on every phone. */
  timeZone: TimeZone,
  startLabel: optional(Name),
  endLabel: optional(Name),
  startLat: optional(Latitude),
  startLng: optional(Longitude),
  endLat: optional(Latitude),
  endLng: optional(Longitude),
  /** The simplified path, as an encoded polyline. */
  route: optional(z.string().max(20_000)),
  meters: Meters,
  /** The distance is a guess that the owner has yet to confirm. */
  isEstimate: z.boolean().default(false),
  /** It never passed a bicycle's pace, and the owner has yet to say that it was a drive. */
  isDoubtful: z.boolean().default(false),
  /** The owner says that it is a drive of its own, although it overlaps another in time. */
  isDistinct: z.boolean().default(false),
  /** The owner wants no missing trip offered between this one and the next. */
  isGapDismissed: z.boolean().default(false),
  /** It was recorded during a shift that the owner started. */
  isShift: z.boolean().default(false),
  class: TripClass.default('unclassified'),
  isCommute: z.boolean().default(false),
  purpose: optional(Name),
  source: z.enum(['auto', 'manual', 'import']),
  ...importedFields,
});
export type Trip = z.infer<typeof Trip>;
