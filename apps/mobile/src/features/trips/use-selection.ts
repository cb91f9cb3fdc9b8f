import type { Id } from '@mileage/core/id';
import { isInQuestion } from '@mileage/core/trips/standing';
import { difference, union } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { hideToast } from '../../ui';
import type { ListedTrip } from './queries';

/** The trips ticked in the list. One that leaves the list is never acted on unseen. */
export function useSelection(listed: readonly ListedTrip[] | undefined) {
  const [ticked, setTicked] = useState<Id[]>([]);
  return useMemo(() => {
    const selectable = listed?.filter(({ trip }) => !isInQuestion(trip.standing)) ?? [];
    const trips = selectable.filter(({ trip }) => ticked.includes(trip.id));
    const shownIds = trips.map(({ trip }) => trip.id);
    const has = (id: Id) => shownIds.includes(id);
    return {
      trips,
      has,
      /** Ticks them all, or unticks them if they all were. */
      toggle(ids: Id[]) {
        // The last swipe's toast would lie over the selection's buttons.
        hideToast();
        setTicked((ids.every(has) ? difference : union)(shownIds, ids));
      },
      selectAll: () => setTicked(selectable.map(({ trip }) => trip.id)),
      clear: () => setTicked([]),
    };
  }, [listed, ticked]);
}

export type Selection = ReturnType<typeof useSelection>;
