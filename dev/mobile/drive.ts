import { MINUTE_MS } from '@mileage/core/day';
import type { Fix } from '@mileage/core/drives/fix';
import type { Books } from '@mileage/mobile/src/runtime/books';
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

/** Plays `fixes` as if they had just happened. False if tracking is off. */
export async function replay({ tracking }: Books, fixes: readonly Fix[]) {
  // A recording reaches back before the fixes that came earlier, and may end in mid-drive.
  await tracking.recorder.cutOff();
  const wasHeard = await location.deliver(shiftedToEnd(fixes, movableClock.now()));
  await tracking.recorder.cutOff();
  return wasHeard;
}

/** Drives 3 km, out or back by turns, and stops for 6 minutes. False if tracking is off. */
export async function takeDrive() {
  const { isAway, parkedUntil } = car.getState();
  const out = new Outing(0).go(600, 35).wait(0.5).go(1400, 55, 'east').go(1000, 45).wait(6);
  const back = new Outing(0, 5, out.latest)
    .go(1000, 45, 'south')
    .go(1400, 55, 'west')
    .wait(0.5)
    .go(600, 35, 'south')
    .wait(6);
  const { fixes, latest } = isAway ? back : out;

  // One car can't make two drives at once, so the clock moves on as far as it must.
  const overlap = parkedUntil + MINUTE_MS + latest.t - movableClock.now();
  if (overlap > 0) await setClockOffset(clockState.getState().offsetMs + overlap);

  car.setState({ isAway: !isAway, parkedUntil: movableClock.now() });
  return location.deliver(shiftedToEnd(fixes, movableClock.now()));
}
