import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useBusiness, useLive } from '../../runtime';
import { IconButton, Loaded, Row } from '../../ui';
import { TabScreen } from '../shell/tab-screen';
import { useTripsFilter } from './filter';
import { getTripsPage, PAGE_SIZE } from './queries';
import { SelectionBar } from './selection-bar';
import { TripList } from './trip-list';
import { useSelection } from './use-selection';

const addTrip = () => router.navigate('/trip/new');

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
  const selection = useSelection(query.data?.trips);

  const actions = (
    <Row gap="xs">
      <IconButton
        icon={MapPin}
        label={t`Places and work hours`}
        onPress={() => router.navigate('/places')}
      />
      <IconButton variant="primary" icon={Plus} label={t`Add a trip`} onPress={addTrip} />
    </Row>
  );
  return (
    <TabScreen
      title={t`Trips`}
      scroll={false}
      actions={actions}
      footer={selection.trips.length > 0 && <SelectionBar selection={selection} />}
    >
      <Loaded query={query}>
        {(page) => (
          <TripList
            page={page}
            selection={selection}
            onAdd={addTrip}
            onMore={() => setPaged({ list, limit: page.trips.length + PAGE_SIZE })}
          />
        )}
      </Loaded>
    </TabScreen>
  );
}
