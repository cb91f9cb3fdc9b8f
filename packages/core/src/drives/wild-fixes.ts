import { z } from 'zod';
import { metersBetween, pathMeters } from '../geo';
import {
  accuracyOf,
  Fix,
  isDrivable,
  isLeap,
  isLongAfter,
  isSamePlace,
  reportedSpeed,
  secondsBetween,
} from './fix';
import { MIN_STEP_METERS } from './limits';

/** Anything vaguer comes from a cell tower, and can't tell one street from the next. */
const WORST_ACCURACY_METERS = 200;

/** Each fix is held until the next one shows whether it was wild. */
export const Sieve = z.object({ passed: Fix.nullable(), held: Fix.nullable() });
export type Sieve = z.infer<typeof Sieve>;

/** After a long silence the phone may be anywhere: it may have flown. */
const canReach = (from: Fix, to: Fix) => isLongAfter(from, to) || isDrivable(from, to);

/** A move out and back, which the measured speed doesn't account for as it would a U-turn. */
function isSpike(before: Fix, fix: Fix, after: Fix): boolean {
  const driven = reportedSpeed(fix) * secondsBetween(before, after);
  const explained = Math.max(metersBetween(before, after), driven, MIN_STEP_METERS);
  return pathMeters([before, fix, after]) > 2 * explained;
}

/** A wrong position is often repeated, so for a while a repeat proves nothing. */
const repeatsLeap = (before: Fix, leap: Fix, fix: Fix) =>
  isLeap(before, leap) && isSamePlace(leap, fix) && !isLongAfter(leap, fix);

/** Takes the next fix, and returns the one before it if that has proved sound. */
export function sift(sieve: Sieve, fix: Fix): Fix | null {
  const { passed, held } = sieve;
  const latest = held ?? passed;
  if (accuracyOf(fix) > WORST_ACCURACY_METERS || (latest && fix.t <= latest.t)) return null;
  if (passed && !canReach(passed, fix)) return null;
  if (passed && held && repeatsLeap(passed, held, fix)) return null;

  const isSound = held && canReach(held, fix) && !(passed && isSpike(passed, held, fix));
  const released = isSound ? release(sieve) : null;
  sieve.held = fix;
  return released;
}

/** Lets the held fix through. */
export function release(sieve: Sieve): Fix | null {
  const { held } = sieve;
  sieve.passed = held ?? sieve.passed;
  sieve.held = null;
  return held;
}
