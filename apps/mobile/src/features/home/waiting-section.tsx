import { useLingui } from '@lingui/react/macro';
import Inbox from 'lucide-react-native/icons/inbox';
import Route from 'lucide-react-native/icons/route';
import { useBusiness, useLive } from '../../runtime';
import { ListRow, type ListRowProps, Section, Text, useFormat } from '../../ui';
import { reviewCount } from '../review/queries';
import { setTripsFilter } from '../trips/filter';
import { countUnclassifiedTrips } from '../trips/queries';

function CountRow({ count, ...row }: ListRowProps & { count: number | undefined }) {
  const format = useFormat();
  const figure = count !== undefined && (
    <Text variant="heading" tabular tone={count > 0 ? 'accent' : 'muted'}>
      {format.decimal(count)}
    </Text>
  );
  return <ListRow {...row} trailing={figure} />;
}

export function WaitingSection() {
  const { t } = useLingui();
  const { id } = useBusiness();
  const trips = useLive(countUnclassifiedTrips, id).data;
  const entries = useLive(reviewCount, id).data;
  return (
    <Section title={trips === 0 && entries === 0 ? t`All caught up` : t`Waiting for you`}>
      <CountRow
        icon={Route}
        title={t`Trips to classify`}
        count={trips}
        href="/trips"
        onPress={() => setTripsFilter({ wantsAll: false })}
      />
      <CountRow icon={Inbox} title={t`Items to review`} count={entries} href="/review" />
    </Section>
  );
}
