import { z } from 'zod';
import { Instant } from '../day';
import { Point, simplifyPath } from '../geo';
import { Meters } from '../records/fields';

/** Keeps the detector's state small however long the drive. */
const MAX_PATH_POINTS = 400;

export const Path = z.array(Point).max(MAX_PATH_POINTS);

export const Drive = z.object({ startAt: Instant, endAt: Instant, meters: Meters, path: Path });
export type Drive = z.infer<typeof Drive> & { isShift?: true };

export function extendPath(path: readonly Point[], more: readonly Point[]): Point[] {
  const joined = [...path, ...more.map(({ lat, lng }) => ({ lat, lng }))];
  return joined.length > MAX_PATH_POINTS ? simplifyPath(joined, MAX_PATH_POINTS / 2) : joined;
}

export const joinDrives = (first: Drive, next: Omit<Drive, 'startAt'>): Drive => ({
  startAt: first.startAt,
  endAt: next.endAt,
  meters: first.meters + next.meters,
  path: extendPath(first.path, next.path),
});
