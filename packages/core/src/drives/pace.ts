import { z } from 'zod';
import { metersBetween } from '../geo';
import { Meters } from '../records/fields';
import { isLeap, reportedSpeed, speedBetween } from './fix';
import { kilometersAnHour, WHEELED_SPEED } from './limits';
import { seenPart, type Step } from './trail';

/** A speed worked out from positions is taken over this far, so that their errors wash out. */
const SPRINT_METERS = 400;
/** Where the motor of an ordinary e-bike cuts out. */
const CAR_SPRINT_SPEED = kilometersAnHour(32);
/** A cyclist may pass that for a moment. */
const CAR_PEAK_SPEED = kilometersAnHour(36);
/** Positions alone prove little if they are this few: they could be those of nearby routers. */
const FEW_PLACES = 3;

/** What a journey has shown of how it is made. A background task gets no motion activity. */
export const Pace = z.object({
  /** The top speed that the satellites measured. */
  peak: z.number(),
  /** The top speed kept up over a sprint, going by positions. */
  sprint: z.number(),
  /** How many steps were onto new ground. */
  places: z.int(),
  /** Leaps back to where the phone has just been, which are Wi-Fi's doing. */
  hoppedMeters: Meters,
});
export type Pace = z.infer<typeof Pace>;

export const NO_PACE: Pace = { peak: 0, sprint: 0, places: 0, hoppedMeters: 0 };

/** Takes in the step `from` → `to`, which ends `run`. */
export function measurePace(pace: Pace, run: readonly Step[], from: Step, to: Step): Pace {
  // A car that pulls away averages half its final speed. A reading past that is a glitch.
  const peak = Math.min(reportedSpeed(to), 2 * speedBetween(from, to));
  // A single fast step can be a stale position catching up, so a sprint takes two or more.
  const sprints = seenPart(run)
    .slice(0, -2)
    .filter((step) => metersBetween(step, to) >= SPRINT_METERS)
    .map((step) => speedBetween(step, to));
  const isHop = !to.isNewGround && isLeap(from, to);
  return {
    peak: Math.max(pace.peak, peak),
    sprint: Math.max(pace.sprint, ...sprints),
    places: pace.places + (to.isNewGround ? 1 : 0),
    hoppedMeters: pace.hoppedMeters + (isHop ? metersBetween(from, to) : 0),
  };
}

/** `wheels` is a bicycle, or a car that never got up to speed. */
export function meansOf({ peak, sprint, places, hoppedMeters }: Pace, meters: number) {
  if (peak >= CAR_PEAK_SPEED) return 'car';
  const couldBeWifi = places <= FEW_PLACES || hoppedMeters >= meters / 3;
  if (couldBeWifi && peak < WHEELED_SPEED) return 'none';
  if (sprint >= CAR_SPRINT_SPEED) return 'car';
  return Math.max(peak, sprint) >= WHEELED_SPEED ? 'wheels' : 'none';
}
