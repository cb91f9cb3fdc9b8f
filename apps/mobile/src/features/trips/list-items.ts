import type { Day } from '@mileage/core/day';
import { groupBy, sumBy } from 'es-toolkit';
import type { ListedTrip, TripsPage } from './queries';

export interface DayItem {
  kind: 'day';
  key: string;
  day: Day;
  /** Null while the rest of the day is still to be loaded. */
  meters: number | null;
}

export type ListItem = DayItem | ({ kind: 'trip'; key: string } & ListedTrip);

/** The page as one flat list, with a heading before each day. */
export function listItems({ trips, hasMore }: TripsPage): ListItem[] {
  const days = Object.entries(groupBy(trips, ({ trip }) => trip.day)) as [Day, ListedTrip[]][];
  return days.flatMap(([day, listed], index): ListItem[] => {
    const isWhole = !hasMore || index < days.length - 1;
    const meters = sumBy(listed, ({ trip }) => (trip.standing === 'duplicate' ? 0 : trip.meters));
    return [
      { kind: 'day', key: day, day, meters: isWhole ? meters : null },
      ...listed.map((each) => ({ kind: 'trip' as const, key: each.trip.id, ...each })),
    ];
  });
}
