import type { Day } from '@mileage/core/day';
import type { LoggedTrip } from '@mileage/core/trips/mileage-year';
import { isInQuestion } from '@mileage/core/trips/standing';
import { groupBy, orderBy } from 'es-toolkit';
import type { Gap } from './gaps';
import type { ListedTrip, TripsPage } from './queries';

export interface DayItem {
  kind: 'day';
  day: Day;
  /** Those that count: no offers, and none in question. */
  trips: LoggedTrip[];
}

type RowItem = ({ kind: 'gap' } & Gap) | ({ kind: 'trip' } & ListedTrip);
export type ListItem = DayItem | RowItem;

export const keyOf = (item: ListItem) =>
  item.kind + (item.kind === 'day' ? item.day : item.trip.id);

/** The page as one flat list, newest first, with a heading before each day. */
export function listItems({ trips, gaps }: TripsPage): ListItem[] {
  const rows = orderBy<RowItem>(
    [
      ...trips.map((listed) => ({ kind: 'trip' as const, ...listed })),
      ...gaps.map((gap) => ({ kind: 'gap' as const, ...gap })),
    ],
    [(row) => row.trip.day, (row) => row.trip.startAt],
    ['desc'],
  );
  const days = Object.entries(groupBy(rows, (row) => row.trip.day)) as [Day, RowItem[]][];
  return days.flatMap(([day, ofDay]): ListItem[] => {
    const counted = ofDay.flatMap((row) =>
      row.kind === 'trip' && !isInQuestion(row.trip.standing) ? row.trip : [],
    );
    return [{ kind: 'day', day, trips: counted }, ...ofDay];
  });
}
