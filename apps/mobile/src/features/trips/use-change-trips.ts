import type { Patch } from '@mileage/core/records/changes';
import { changeTrip } from '@mileage/core/trips/edits';
import { useEdit, useStore } from '../../runtime';
import { setTripsFilter } from './filter';
import { listCosts, type ListedTrip } from './queries';

/** Changes trips of the list in one step, which one undo takes back. */
export function useChangeTrips() {
  const store = useStore();
  const edit = useEdit();
  return async (
    trips: ListedTrip[],
    fieldsFor: (listed: ListedTrip) => Patch<'trips'>,
    message: string,
  ) => {
    const costs = await listCosts(
      store,
      trips.map(({ trip }) => trip.id),
    );
    await edit(
      trips.flatMap((listed) => changeTrip(listed.trip, fieldsFor(listed), costs)),
      message,
    );
    // The figure above the list turns to the year that has just changed.
    if (trips[0]) setTripsFilter({ year: trips[0].year.year });
  };
}
