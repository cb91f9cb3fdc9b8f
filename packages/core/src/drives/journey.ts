import { z } from 'zod';
import { HOUR_MS, type Instant } from '../day';
import { metersBetween, pathMeters } from '../geo';
import { Meters } from '../records/fields';
import { Drive, extendPath, joinDrives, Path } from './drive';
import { Fix, isDrivable, isLongAfter, speedBetween } from './fix';
import { kilometersAnHour, PARKED_MS, ROLLING_SPEED } from './limits';
import { meansOf, NO_PACE, Pace } from './pace';

/** A sleeping GPS wakes within this distance. From farther, who knows how the phone came. */
const MAX_WAKE_METERS = 5000;
/** Dates the unseen start or end of a drive. */
const TOWN_SPEED = kilometersAnHour(30);
/** Time to brake and pull in. */
const HALT_MS = 20_000;
/** A phone this near the car's last position is still with it, or back at it. */
const AT_THE_CAR_METERS = 75;
/** No crawl or loss of signal is waited out for longer. */
const LONGEST_HOLDUP_MS = HOUR_MS;

/** Movement faster than a walk, which may yet prove to be a drive. */
export const Journey = z.object({
  /** Up to `rolledTo`, the last step that was made under way. */
  drive: Drive,
  rolledTo: Fix,
  /** Where it came to rest after that. */
  halt: Fix,
  /** The slow steps since: a jam if it gets under way again, otherwise a walk from the car. */
  crawl: z.object({ meters: Meters, path: Path }),
  /** The first fix at the spot where the phone now is. */
  stay: Fix,
  pace: Pace,
});
export type Journey = z.infer<typeof Journey>;

const townMs = (from: Fix, to: Fix) => Math.round((1000 * metersBetween(from, to)) / TOWN_SPEED);

/** When the phone probably left `from`, if it wasn't seen again until `to`. */
const departure = (from: Fix, to: Fix): Instant => Math.max(from.t, to.t - townMs(from, to));

const underWay = (drive: Drive, at: Fix, pace: Pace): Journey => ({
  drive,
  rolledTo: at,
  halt: at,
  stay: at,
  crawl: { meters: 0, path: [] },
  pace,
});

/** Begins a journey that was first seen making `steps`, dated back to where it stood before. */
export function setOut(parked: Fix | undefined, steps: readonly Fix[], latest: Fix): Journey {
  const [first = latest] = steps;
  const origin = parked && metersBetween(parked, first) <= MAX_WAKE_METERS ? parked : first;
  const path = extendPath([], [origin, ...steps]);
  const startAt = departure(origin, first);
  return underWay({ startAt, endAt: latest.t, meters: pathMeters(path), path }, latest, NO_PACE);
}

export const creep = (journey: Journey, from: Fix, to: Fix): Journey => ({
  ...journey,
  crawl: {
    meters: journey.crawl.meters + metersBetween(from, to),
    path: extendPath(journey.crawl.path, [to]),
  },
  stay: metersBetween(journey.stay, to) > AT_THE_CAR_METERS ? to : journey.stay,
});

/** Adds a step made under way, and with it any crawl that came before. */
export function rollOn(journey: Journey, from: Fix, to: Fix): Journey {
  const { drive, crawl, pace } = creep(journey, from, to);
  return underWay(joinDrives(drive, { ...crawl, endAt: to.t }), to, pace);
}

/** Follows the last stretch, which is too short or too slow to count as under way, or unseen. */
export function coast(journey: Journey, previous: Fix | null, fix: Fix): Journey {
  const { rolledTo, halt } = journey;
  const isPullingIn = fix.t - rolledTo.t <= HALT_MS || previous?.t === rolledTo.t;
  if (!isPullingIn || metersBetween(rolledTo, fix) <= metersBetween(rolledTo, halt)) return journey;
  const arrival = rolledTo.t + Math.max(HALT_MS, townMs(rolledTo, fix));
  return { ...journey, halt: { ...fix, t: Math.min(fix.t, arrival) } };
}

/** Whether the journey was over before `fix`, the next after `previous`. */
export function endedBefore(journey: Journey, previous: Fix, fix: Fix): boolean {
  const { halt, stay } = journey;
  if (!isLongAfter(halt, fix)) return false;
  if (fix.t - halt.t > LONGEST_HOLDUP_MS || !isDrivable(previous, fix)) return true;

  const lostSignalMoving = previous.t - halt.t <= HALT_MS;
  if (lostSignalMoving && speedBetween(previous, fix) >= ROLLING_SPEED) return false;

  // In a jam the car creeps on. After parking, the phone settles somewhere or returns to the car.
  const isCreeping = madeBy(journey) === 'car' && metersBetween(halt, previous) > AT_THE_CAR_METERS;
  return departure(previous, fix) - (isCreeping ? stay : halt).t >= PARKED_MS;
}

export const madeBy = ({ pace, drive }: Journey) => meansOf(pace, drive.meters);

export const driveOf = ({ drive, rolledTo, halt }: Journey): Drive =>
  joinDrives(drive, { endAt: halt.t, meters: metersBetween(rolledTo, halt), path: [halt] });
