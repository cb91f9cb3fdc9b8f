import { IANAZone } from 'luxon';
import type { Country } from './country';

/** From east to west. */
export const MAIN_TIME_ZONES = {
  US: [
    'America/Puerto_Rico',
    'America/New_York',
    'America/Chicago',
    'America/Denver',
    'America/Phoenix',
    'America/Los_Angeles',
    'America/Anchorage',
    'Pacific/Honolulu',
  ],
  CA: [
    'America/St_Johns',
    'America/Halifax',
    'America/Toronto',
    'America/Winnipeg',
    'America/Regina',
    'America/Edmonton',
    'America/Whitehorse',
    'America/Vancouver',
  ],
} as const satisfies Record<Country, string[]>;

export type MainTimeZone = (typeof MAIN_TIME_ZONES)[Country][number];

// Every trip names a zone, and checking one builds an `Intl` formatter, which is slow.
const knownZones = new Set<string>(Object.values(MAIN_TIME_ZONES).flat());

export function isTimeZone(zone: string) {
  if (!knownZones.has(zone) && IANAZone.isValidZone(zone)) knownZones.add(zone);
  return knownZones.has(zone);
}
