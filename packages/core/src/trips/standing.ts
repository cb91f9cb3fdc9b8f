import type { Trip } from '../records/trip';

/** How a trip enters the year. The first three are final; the others wait for the owner. */
export type Standing =
  'business' | 'commute' | 'personal' | 'unclassified' | 'estimate' | 'doubtful' | 'duplicate';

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
  trip: Classification & Pick<Trip, 'isEstimate' | 'isDoubtful'>,
  isDuplicate = false,
): Standing {
  if (isDuplicate) return 'duplicate';
  // To classify a journey is to say that it was a drive.
  if (trip.isDoubtful && trip.class === 'unclassified') return 'doubtful';
  return trip.isEstimate ? 'estimate' : tripUse(trip);
}

/** It may be no drive of its own, so it is never classified along with others. */
export const isInQuestion = (standing: Standing) =>
  standing === 'doubtful' || standing === 'duplicate';

export const isFinal = (standing: Standing) =>
  standing === 'business' || standing === 'commute' || standing === 'personal';
