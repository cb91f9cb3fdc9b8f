import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useBusiness, useLive } from '../../runtime';
import { EmptyState, IconButton, Loaded, VirtualList } from '../../ui';
import { TabScreen } from '../shell/tab-screen';
import { DayHeading } from './day-heading';
import { useTripsFilter } from './filter';
import { listItems } from './list-items';
import { getTripsPage, type TripsPage } from './queries';
import { TripRow } from './trip-row';
import { TripsHeader } from './trips-header';

const PAGE_SIZE = 40;

const addTrip = () => router.navigate('/trip/new');

function TripList({ page, onMore }: { page: TripsPage; onMore: () => void }) {
  const { t } = useLingui();
  const items = useMemo(() => listItems(page), [page]);
  const { year, unit } = page.summary;
  return (
    <VirtualList
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.kind}
      estimatedItemSize={120}
      renderItem={(item) =>
        item.kind === 'day' ? (
          <DayHeading item={item} unit={unit} />
        ) : (
          <TripRow listed={item} isQueue={page.isQueue} />
        )
      }
      onEndReached={() => page.hasMore && onMore()}
      header={<TripsHeader page={page} />}
      empty={
        <EmptyState
          title={t`No trips in ${year}`}
          message={t`Take a drive, or add one that you’ve made.`}
          action={{ label: t`Enter a trip`, onPress: addTrip }}
        />
      }
    />
  );
}

export function TripsScreen() {
  const { t } = useLingui();
  const business = useBusiness();
  const filter = useTripsFilter();
  // Another list starts again from one page.
  const list = [business.id, filter.wantsAll && filter.year].join();
  const [paged, setPaged] = useState({ list, limit: PAGE_SIZE });
  const query = useLive(
    getTripsPage,
    business,
    filter,
    paged.list === list ? paged.limit : PAGE_SIZE,
  );
  return (
    <TabScreen
      title={t`Trips`}
      scroll={false}
      actions={<IconButton variant="primary" icon={Plus} label={t`Add a trip`} onPress={addTrip} />}
    >
      <Loaded query={query}>
        {(page) => (
          <TripList
            page={page}
            onMore={() => setPaged({ list, limit: page.trips.length + PAGE_SIZE })}
          />
        )}
      </Loaded>
    </TabScreen>
  );
}
