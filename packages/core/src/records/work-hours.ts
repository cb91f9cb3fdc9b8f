import { z } from 'zod';
import { Minute } from './fields';

/** Hours that end at or before their start run into the next day, as a night shift does. */
export const WorkHours = z.object({
  /** The days on which work begins. 0 is Sunday. */
  weekdays: z.array(z.int().min(0).max(6)).max(7),
  fromMinute: Minute,
  toMinute: Minute,
});
export type WorkHours = z.infer<typeof WorkHours>;
