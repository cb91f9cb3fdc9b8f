import { afterEach, expect, test, vi } from 'vitest';
import { paced } from './paced';

afterEach(() => vi.useRealTimers());

test('work pauses and reports only once it has held the screen for a while', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  const onProgress = vi.fn();
  const progress = paced(onProgress, new AbortController().signal);
  await progress(0.1);
  vi.advanceTimersByTime(50);
  await progress(0.2);
  await progress(0.3);
  expect(onProgress.mock.calls).toEqual([[0.2]]);
});

test('cancelled work stops at its next step', async () => {
  await expect(paced(() => {}, AbortSignal.abort())(0.1)).rejects.toThrow();
});
