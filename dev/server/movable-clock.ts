import type { Clock } from '@mileage/server/clock';

/** Runs with the real time, `offsetMs` ahead of it. */
export class MovableClock implements Clock {
  offsetMs = 0;

  now() {
    return Date.now() + this.offsetMs;
  }
}
