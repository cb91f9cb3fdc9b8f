import { z } from 'zod';
import type { Instant } from '../day';
import type { Drive } from './drive';
import { type Fix, isSamePlace } from './fix';
import { coast, creep, driveOf, endedBefore, Journey, madeBy, rollOn, setOut } from './journey';
import { MIN_DRIVE_METERS, PARKED_MS } from './limits';
import { measurePace } from './pace';
import { addLeg, isForgotten, Shift } from './shift';
import { isUnderWay, latestRun, seenPart, Step, stepTo, TRAIL_LENGTH } from './trail';
import { release, Sieve, sift } from './wild-fixes';

/** All that the detector remembers between fixes: plain JSON, of a bounded size. */
export const DetectorState = z.object({
  sieve: Sieve,
  trail: z.array(Step).max(TRAIL_LENGTH),
  journey: Journey.nullable(),
  shift: Shift.nullable(),
});
export type DetectorState = z.infer<typeof DetectorState>;

export const INITIAL_STATE: DetectorState = {
  sieve: { passed: null, held: null },
  trail: [],
  journey: null,
  shift: null,
};

export interface Detection {
  state: DetectorState;
  /** The drives that have just ended. */
  drives: Drive[];
  /** Journeys at a bicycle's pace. Only the owner knows whether they were slow drives. */
  doubtful: Drive[];
}

/** A working copy, so that the caller's state is never changed. */
const resume = (state: DetectorState): Detection => ({
  state: { ...state, sieve: { ...state.sieve } },
  drives: [],
  doubtful: [],
});

function endJourney({ state, drives, doubtful }: Detection) {
  if (!state.journey) return;
  const { journey } = state;
  const [drive, means] = [driveOf(journey), madeBy(journey)];
  state.journey = null;
  if (means === 'none') return;
  // The way back may follow the same road, which must not look like old Wi-Fi positions.
  state.trail = state.trail.filter((step) => step.t >= journey.rolledTo.t);
  if (state.shift && drive.endAt > state.shift.since) {
    state.shift = addLeg(state.shift, drive);
  } else if (drive.meters >= MIN_DRIVE_METERS) {
    (means === 'car' ? drives : doubtful).push(drive);
  }
}

function endShift({ state, drives }: Detection) {
  const drive = state.shift?.drive;
  if (drive && drive.meters >= MIN_DRIVE_METERS) drives.push({ ...drive, isShift: true });
  state.shift = null;
}

function takeStep(state: DetectorState, fix: Fix) {
  const from = state.trail.at(-1);
  if (from && isSamePlace(from, fix)) return;
  const to = stepTo(state.trail, fix);
  state.trail = [...state.trail, to].slice(-TRAIL_LENGTH);
  if (!from) return;

  const run = latestRun(state.trail);
  let { journey } = state;
  if (journey) {
    journey = (isUnderWay(run, to) ? rollOn : creep)(journey, from, to);
  } else if (isUnderWay(run, to)) {
    const seen = seenPart(run);
    journey = setOut(state.trail.at(-seen.length - 1), seen, to);
  }
  state.journey = journey && { ...journey, pace: measurePace(journey.pace, run, from, to) };
}

/** Takes in `fix`, which the sieve has let through after `previous`. */
function follow(detection: Detection, previous: Fix | null, fix: Fix | null) {
  if (!fix) return;
  const { state } = detection;
  if (state.journey && previous && endedBefore(state.journey, previous, fix)) endJourney(detection);
  if (!state.journey && isForgotten(state.shift, fix.t)) endShift(detection);
  takeStep(state, fix);
  state.journey &&= coast(state.journey, previous, fix);
}

/**
 * Feeds fixes to the detector, oldest first. It has no clock and skips what it has already seen, so
 * the drives are the same however the fixes are batched, delayed or repeated.
 */
export function detect(state: DetectorState, fixes: readonly Fix[]): Detection {
  const detection = resume(state);
  const { sieve } = detection.state;
  for (const fix of fixes) follow(detection, sieve.passed, sift(sieve, fix));
  return detection;
}

function finishJourney(state: DetectorState): Detection {
  const detection = resume(state);
  const { sieve } = detection.state;
  follow(detection, sieve.passed, release(sieve));
  endJourney(detection);
  return detection;
}

/** Ends whatever is open, a shift included, at its last movement. */
export function finish(state: DetectorState): Detection {
  const detection = finishJourney(state);
  endShift(detection);
  // If the car is still moving, the next drive must not reach back into this one.
  const here = latestFix(state);
  detection.state.trail = here ? [stepTo([], here)] : [];
  return detection;
}

export const latestFix = ({ sieve }: DetectorState) => sieve.held ?? sieve.passed;

/** The start of the drive that is being followed, if there is one. */
export const openSince = ({ shift, journey }: DetectorState) =>
  (shift?.drive ?? journey?.drive)?.startAt ?? null;

/** Whether a journey has made headway in the last five minutes. */
export const isMoving = ({ journey }: DetectorState, now: Instant) =>
  !!journey && now - journey.stay.t < PARKED_MS;

/**
 * The drives that look over by `now`, though no fix has come to end them. The fixes may only be
 * late, so the state stays as it was: they would then carry the same drive on, from the same start.
 */
export function settle(state: DetectorState, now: Instant): Detection {
  if (isMoving(state, now)) return { ...resume(state), state };
  const detection = finishJourney(state);
  return isForgotten(detection.state.shift, now) ? finish(state) : { ...detection, state };
}

export const shiftMeters = (state: DetectorState) =>
  finishJourney(state).state.shift?.drive?.meters ?? 0;

/** Whether distance has been driven that is in no trip yet. */
export const hasOpenDrive = (state: DetectorState, now: Instant) =>
  isMoving(state, now) || shiftMeters(state) > 0;

/** From now until `finish`, every leg joins one drive, however long the waits between them. */
export function startShift(state: DetectorState, now: Instant): Detection {
  const detection = state.shift ? resume(state) : finish(state);
  detection.state.shift ??= { since: now, drive: null };
  return detection;
}

/** The drives in a whole recording. */
export function findDrives(fixes: readonly Fix[]): Drive[] {
  const { state, drives } = detect(INITIAL_STATE, fixes);
  return [...drives, ...finish(state).drives];
}
