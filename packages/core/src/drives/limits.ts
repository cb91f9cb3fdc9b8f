import { MINUTE_MS } from '../day';

/** Speeds are kept in metres a second. */
export const kilometersAnHour = (speed: number) => speed / 3.6;

/** Faster than anyone walks. */
export const ROLLING_SPEED = kilometersAnHour(10);
/** Faster than people jog. A journey that never reaches it is no drive. */
export const WHEELED_SPEED = kilometersAnHour(15);
/** Faster than anyone drives. */
export const IMPOSSIBLE_SPEED = kilometersAnHour(250);

/** A stop this long ends a drive. */
export const PARKED_MS = 5 * MINUTE_MS;
/** Shorter drives are discarded. */
export const MIN_DRIVE_METERS = 500;
/** Shorter moves are lost in the wander of even a good fix. */
export const MIN_STEP_METERS = 20;
