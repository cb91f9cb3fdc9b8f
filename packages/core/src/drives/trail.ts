import { z } from 'zod';
import { metersBetween } from '../geo';
import { doubtBetween, Fix, isLongAfter, isSamePlace, reportedSpeed, speedBetween } from './fix';
import { MIN_STEP_METERS, ROLLING_SPEED, WHEELED_SPEED } from './limits';

/** Enough of the shortest steps to hold a sprint. */
export const TRAIL_LENGTH = 24;

/** Farther than a dash across the street, or a stumble of the GPS. */
const UNDER_WAY_METERS = 25;
/** More than a desk has Wi-Fi positions to hop to. */
const HEADWAY_STEPS = 4;

/** A place that the phone has clearly moved to. Distance is counted from one step to the next. */
export const Step = Fix.extend({
  /** None of the steps before it was here, or the phone is going back along its road. */
  isNewGround: z.boolean(),
  /** It came here faster than on foot. */
  isRolling: z.boolean(),
});
export type Step = z.infer<typeof Step>;

/** Whether `fix` ends several steps that each led farther off, as hops among routers don't. */
function makesHeadway(trail: readonly Step[], fix: Fix) {
  const [origin, ...steps] = [...trail.slice(-HEADWAY_STEPS), fix];
  if (steps.length < HEADWAY_STEPS) return false;
  const reaches = steps.map((step) => metersBetween(origin, step));
  return reaches.every((reach, index) => reach - (reaches[index - 1] ?? 0) >= MIN_STEP_METERS);
}

export function stepTo(trail: readonly Step[], fix: Fix): Step {
  const last = trail.at(-1);
  const isNewGround = !trail.some((step) => isSamePlace(step, fix)) || makesHeadway(trail, fix);
  // A phone on a desk also looks fast as it hops, but among the same few Wi-Fi positions.
  const looksFast = !!last && isNewGround && speedBetween(last, fix) >= ROLLING_SPEED;
  return { ...fix, isNewGround, isRolling: looksFast || reportedSpeed(fix) >= ROLLING_SPEED };
}

/** The latest steps made without a stop, beginning with the place that they left from. */
export function latestRun(trail: readonly Step[]): Step[] {
  const run = trail.slice(-1);
  for (const before of trail.slice(0, -1).reverse()) {
    const [first] = run;
    if (!first?.isRolling) break;
    run.unshift(before);
    if (isLongAfter(before, first)) break;
  }
  return run;
}

/** Whether the run that ends at `latest` is surely on wheels. */
export const isUnderWay = (run: readonly Step[], latest: Step) =>
  reportedSpeed(latest) >= WHEELED_SPEED ||
  run.some((step) => metersBetween(step, latest) - doubtBetween(step, latest) >= UNDER_WAY_METERS);

/** The part of a run that was seen: without its first step, if a long silence followed that. */
export function seenPart(run: readonly Step[]): readonly Step[] {
  const [first, second] = run;
  return first && second && isLongAfter(first, second) ? run.slice(1) : run;
}
