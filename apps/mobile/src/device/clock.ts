import type { Instant } from '@mileage/core/day';

export interface Clock {
  now: () => Instant;
  /** The IANA name of the zone that the phone is set to at this moment. */
  timeZone: () => string;
}
