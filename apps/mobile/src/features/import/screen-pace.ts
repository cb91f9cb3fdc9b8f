import type { Pace } from '@mileage/core/pace';
import { delay } from 'es-toolkit';

const LONGEST_TURN_MS = 40;

/** Lets the screen draw and answer taps during long work. An aborted `signal` ends the work. */
export function screenPace(options: { onProgress?: (done: number) => void; signal?: AbortSignal }): Pace {
  let turnStart = performance.now();
  return async (done) => {
    if (performance.now() - turnStart < LONGEST_TURN_MS) return;
    options.onProgress?.(done);
    await delay(0, { signal: options.signal });
    turnStart = performance.now();
  };
}
