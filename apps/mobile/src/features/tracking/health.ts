import type { LocationStatus } from '../../device/location';

export type TrackingProblem =
  'paused' | 'location-off' | 'not-allowed' | 'only-while-using' | 'imprecise' | 'not-running';

/** What keeps drives from being logged: the first thing to put right, or null if all is well. */
export function problemOf(status: LocationStatus, isPaused: boolean): TrackingProblem | null {
  if (isPaused) return 'paused';
  if (!status.isEnabled) return 'location-off';
  if (status.permission === 'never') return 'not-allowed';
  if (status.permission === 'while-using') return 'only-while-using';
  if (!status.isPrecise) return 'imprecise';
  return status.isWatching ? null : 'not-running';
}
