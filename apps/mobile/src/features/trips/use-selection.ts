import type { Id } from '@mileage/core/id';
import { difference, union } from 'es-toolkit';
import { useMemo, useState } from 'react';
import type { ListedTrip } from './queries';

/** The trips ticked in the list. One that leaves the list is never acted on unseen. */
export function useSelection(listed: readonly ListedTrip[] | undefined) {
  const [ticked, setTicked] = useState<Id[]>([]);
  return useMemo(() => {
    const trips = listed?.filter(({ trip }) => ticked.includes(trip.id)) ?? [];
    const shownIds = trips.map(({ trip }) => trip.id);
    const has = (id: Id) => shownIds.includes(id);
    return {
      trips,
      has,
      /** Ticks them all, or unticks them if they all were. */
      toggle: (ids: Id[]) => setTicked((ids.every(has) ? difference : union)(shownIds, ids)),
      clear: () => setTicked([]),
    };
  }, [listed, ticked]);
}

export type Selection = ReturnType<typeof useSelection>;
