import { getCalendars } from 'expo-localization';
import type { Clock } from './clock';

export const expoClock: Clock = {
  now: Date.now,
  timeZone: () => getCalendars()[0].timeZone ?? 'UTC',
};
