import { useLingui } from '@lingui/react/macro';
import { yearOf } from '@mileage/core/day';
import { isInQuestion } from '@mileage/core/trips/standing';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useToday } from '../../runtime';
import { EmptyState, VirtualList } from '../../ui';
import { DayHeading } from './day-heading';
import { keyOf, type ListItem, listItems } from './list-items';
import { GapRow, QuestionRow, SelectableRow } from './other-rows';
import type { TripsPage } from './queries';
import { TripRow } from './trip-row';
import { TripsHeader } from './trips-header';
import type { Selection } from './use-selection';

interface TripListProps {
  page: TripsPage;
  selection: Selection;
  onAdd: () => void;
  onMore: () => void;
}

function NoTrips({ year, onAdd }: { year: number; onAdd: () => void }) {
  const { t } = useLingui();
  const advice =
    year < yearOf(useToday())
      ? {
          message: t`Bring in the log that you kept, or tap + to add each trip.`,
          action: { label: t`Import a mileage log`, onPress: () => router.navigate('/import') },
        }
      : {
          message: t`Take a drive, or add one that you’ve made.`,
          action: { label: t`Enter a trip`, onPress: onAdd },
        };
  return <EmptyState title={t`No trips in ${year}`} {...advice} />;
}

export function TripList({ page, selection, onAdd, onMore }: TripListProps) {
  const items = useMemo(() => listItems(page), [page]);
  const { year, unit } = page.summary;

  function renderItem(item: ListItem) {
    if (item.kind === 'day') return <DayHeading item={item} unit={unit} selection={selection} />;
    if (item.kind === 'gap') return <GapRow gap={item} page={page} />;
    if (isInQuestion(item.trip.standing)) return <QuestionRow listed={item} />;
    if (selection.trips.length > 0) return <SelectableRow listed={item} selection={selection} />;
    return (
      <TripRow
        listed={item}
        isQueue={page.isQueue}
        onSelect={() => selection.toggle([item.trip.id])}
      />
    );
  }

  return (
    <VirtualList
      data={items}
      extraData={selection}
      keyExtractor={keyOf}
      getItemType={(item) => item.kind}
      estimatedItemSize={120}
      renderItem={renderItem}
      onEndReached={() => page.hasMore && onMore()}
      header={<TripsHeader page={page} />}
      empty={<NoTrips year={year} onAdd={onAdd} />}
    />
  );
}
