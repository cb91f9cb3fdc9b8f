import type { Trip } from '../records/trip';

/** How a trip enters the year. The first three are final; the others wait for the owner. */
export type Standing =
  'business' | 'commute' | 'personal' | 'unclassified' | 'estimate' | 'duplicate';

export type Classification = Pick<Trip, 'class' | 'isCommute'>;

/** What the owner can say that a trip was for. */
export const USES = {
  business: { class: 'business', isCommute: false },
  personal: { class: 'personal', isCommute: false },
  commute: { class: 'personal', isCommute: true },
  unclassified: { class: 'unclassified', isCommute: false },
} as const satisfies Record<string, Classification>;
export type Use = keyof typeof USES;

/** If sync merges a commute mark with the business class, the trip earns no deduction. */
export const tripUse = (trip: Classification): Use =>
  trip.isCommute && trip.class !== 'unclassified' ? 'commute' : trip.class;

export function standingOf(
  trip: Classification & Pick<Trip, 'isEstimate'>,
  isDuplicate = false,
): Standing {
  if (isDuplicate) return 'duplicate';
  return trip.isEstimate ? 'estimate' : tripUse(trip);
}

export const isFinal = (standing: Standing) =>
  standing === 'business' || standing === 'commute' || standing === 'personal';
