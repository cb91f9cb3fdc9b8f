import { z } from 'zod';
import { Instant } from '../day';
import { metersBetween, Point } from '../geo';
import { IMPOSSIBLE_SPEED, MIN_STEP_METERS, PARKED_MS, ROLLING_SPEED } from './limits';

/** One position from the phone. */
export const Fix = Point.extend({
  t: Instant,
  /** The radius of doubt, in metres. */
  accuracy: z.number().min(0).optional(),
  /** Metres a second, as the satellites measured it. Android also gives 0 for "unknown". */
  speed: z.number().min(0).optional(),
});
export type Fix = z.infer<typeof Fix>;

/** What GPS manages in a street, for a recording that doesn't say. */
const USUAL_ACCURACY_METERS = 10;
/** About a city block. */
const LEAP_METERS = 150;

export const oldestFirst = (fixes: readonly Fix[]) => [...fixes].sort((a, b) => a.t - b.t);

export const accuracyOf = (fix: Fix) => fix.accuracy ?? USUAL_ACCURACY_METERS;

/** A reported speed is evidence of motion, but its absence is no evidence of rest. */
export const reportedSpeed = (fix: Fix) => fix.speed ?? 0;

export const secondsBetween = (from: Fix, to: Fix) => (to.t - from.t) / 1000;

/** How far apart two fixes can be though the phone never moved. */
export const doubtBetween = (a: Fix, b: Fix) => Math.hypot(accuracyOf(a), accuracyOf(b));

export const speedBetween = (from: Fix, to: Fix) =>
  metersBetween(from, to) / secondsBetween(from, to);

export const isSamePlace = (a: Fix, b: Fix) =>
  metersBetween(a, b) < Math.max(MIN_STEP_METERS, doubtBetween(a, b));

/** Long enough for the car to have been parked in between. */
export const isLongAfter = (from: Fix, to: Fix) => to.t - from.t >= PARKED_MS;

export const isDrivable = (from: Fix, to: Fix) =>
  metersBetween(from, to) - doubtBetween(from, to) < IMPOSSIBLE_SPEED * secondsBetween(from, to);

/** A long move that no measured speed backs up: sparse fixes, or a misplaced Wi-Fi router. */
export const isLeap = (from: Fix, to: Fix) =>
  reportedSpeed(to) < ROLLING_SPEED && metersBetween(from, to) >= LEAP_METERS;
