import { MINUTE_MS } from '@mileage/core/day';
import type { Fix } from '@mileage/core/drives/fix';
import { detectorState } from '@mileage/mobile/src/features/tracking/recorder';
import type { Runtime } from '@mileage/mobile/src/runtime/runtime';
import { Outing } from '../drives/outing';
import { shiftedToEnd } from '../drives/recording';
import { setClockOffset } from './dev-server';
import { clockState, movableClock } from './stand-ins/clock';
import { NEW_PHONE_LOCATION, replayedLocation } from './stand-ins/location';
import { networkState } from './stand-ins/network';
import { remembered } from './stand-ins/remembered';

export const locationState = remembered('location', NEW_PHONE_LOCATION);
export const location = replayedLocation(locationState, () => networkState.getState().isOnline);

const car = remembered('car', { isAway: false, parkedUntil: 0 });

async function recording(runtime: Runtime) {
  const books = await runtime.books();
  if (!books) throw new Error('Sign in first.');
  return { tracking: books.tracking, shift: (await books.store.local(detectorState)).shift };
}

/** One car can't make two drives at once, so the clock moves on until `fixes` fit in. */
async function makeTimeFor(fixes: readonly Fix[], notBefore = 0) {
  const now = movableClock.now();
  const freeFrom = Math.min(now, Math.max(notBefore, car.getState().parkedUntil)) + MINUTE_MS;
  const overlap = freeFrom - (shiftedToEnd(fixes, now)[0]?.t ?? now);
  if (overlap > 0) await setClockOffset(clockState.getState().offsetMs + overlap);
}

async function play(fixes: readonly Fix[]) {
  car.setState({ parkedUntil: movableClock.now() });
  const wasHeard = await location.deliver(shiftedToEnd(fixes, movableClock.now()));
  if (!wasHeard) throw new Error('Tracking is off, so the app missed that drive.');
}

/** Plays a recording as if it had just happened. During a shift, it becomes part of the shift. */
export async function replay(runtime: Runtime, fixes: readonly Fix[]) {
  const { tracking, shift } = await recording(runtime);
  await makeTimeFor(fixes, shift?.since);
  if (shift) return play(fixes);
  // It may begin far from where the last one ended, and may end in mid-drive.
  await tracking.cutOff();
  await play(fixes);
  await tracking.cutOff();
}

/** Drives 3 km, out or back by turns, and stops for 6 minutes. */
export async function takeDrive(runtime: Runtime) {
  const { shift } = await recording(runtime);
  const out = new Outing(0).go(600, 35).wait(0.5).go(1400, 55, 'east').go(1000, 45);
  const back = new Outing(0, 5, out.latest)
    .go(1000, 45, 'south')
    .go(1400, 55, 'west')
    .go(600, 35, 'south');
  const { isAway } = car.getState();
  const { fixes } = (isAway ? back : out).wait(6);
  car.setState({ isAway: !isAway });
  await makeTimeFor(fixes, shift?.since);
  await play(fixes);
}
