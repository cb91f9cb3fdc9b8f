import type { Clock } from '@mileage/mobile/src/device/clock';
import { expoClock } from '@mileage/mobile/src/device/expo-clock';
import { remembered } from './remembered';

export const clockState = remembered('clock', { offsetMs: 0 });

export const movableClock: Clock = {
  now: () => expoClock.now() + clockState.getState().offsetMs,
  timeZone: expoClock.timeZone,
};
