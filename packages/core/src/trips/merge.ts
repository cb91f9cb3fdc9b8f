import { HOUR_MS } from '../day';
import { encodeRoute } from '../geo';
import { type Change, remove, update } from '../records/changes';
import type { Transaction } from '../records/transaction';
import type { Trip } from '../records/trip';
import { costMark } from './edits';
import { isTimed } from './entry';
import { pathOf } from './route';
import { tripUse, type Use, USES } from './standing';
import { between, endOf, startOf } from './stops';

/** Two legs of one outing. Overlapping trips would add the same distance twice. */
export const canMerge = (first: Trip, second: Trip) =>
  first.businessId === second.businessId &&
  first.vehicleId === second.vehicleId &&
  first.endAt <= second.startAt &&
  (first.day === second.day || second.startAt - first.endAt <= HOUR_MS);

/** Legs that were classified differently go back to the owner. */
function mergedUse(first: Use, second: Use): Use {
  if (first === 'unclassified') return second;
  return second === first || second === 'unclassified' ? first : 'unclassified';
}

/** The first trip takes in the second, with its parking and tolls. */
export function mergeTrips(first: Trip, second: Trip, costs: readonly Transaction[]): Change[] {
  const use = mergedUse(tripUse(first), tripUse(second));
  const isRecorded = first.route !== null || second.route !== null;
  return [
    update('trips', first.id, {
      ...between(startOf(first), endOf(second)),
      ...USES[use],
      endAt: isTimed(first) || isTimed(second) ? second.endAt : first.endAt,
      meters: first.meters + second.meters,
      route: isRecorded ? encodeRoute([...pathOf(first), ...pathOf(second)]) : null,
      purpose: first.purpose ?? second.purpose,
      isEstimate: first.isEstimate || second.isEstimate,
      isDoubtful: first.isDoubtful && second.isDoubtful,
      isDistinct: first.isDistinct || second.isDistinct,
      isGapDismissed: second.isGapDismissed,
      // It stays automatic, or another phone's recording of either leg would begin to count.
      source: second.source === 'auto' ? 'auto' : first.source,
    }),
    remove('trips', second.id),
    ...costs.map((cost) => update('transactions', cost.id, { ...costMark(use), tripId: first.id })),
  ];
}
