import { z } from 'zod';
import { HOUR_MS, Instant } from '../day';
import { Drive, joinDrives } from './drive';

/** Nobody waits this long for an order, and tomorrow's errands must not join today's work. */
const FORGOTTEN_SHIFT_HOURS = 3;

/** A stretch of work that the owner started by hand. Its legs make one drive. */
export const Shift = z.object({ since: Instant, drive: Drive.nullable() });
export type Shift = z.infer<typeof Shift>;

export const addLeg = ({ since, drive }: Shift, leg: Drive): Shift => ({
  since,
  drive: drive ? joinDrives(drive, leg) : leg,
});

export const isForgotten = (shift: Shift | null, now: Instant) =>
  !!shift && now - (shift.drive?.endAt ?? shift.since) >= FORGOTTEN_SHIFT_HOURS * HOUR_MS;
