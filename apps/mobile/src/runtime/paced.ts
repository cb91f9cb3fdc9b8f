import type { Progress } from '@mileage/core/progress';
import { delay } from 'es-toolkit';

/** Short enough that taps still feel answered, long enough that the pauses cost little. */
const WORK_SLICE_MS = 40;

/** Pauses long work often enough for the screen to draw, and stops it once `signal` aborts. */
export function paced(onProgress: (done: number) => void, signal?: AbortSignal): Progress {
  let resumedAt = performance.now();
  return async (done) => {
    if (!signal?.aborted && performance.now() - resumedAt < WORK_SLICE_MS) return;
    onProgress(done);
    await delay(0, { signal });
    resumedAt = performance.now();
  };
}
