import { useLingui } from '@lingui/react/macro';
import type { Payout } from '@mileage/core/records/payout';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Landmark from 'lucide-react-native/icons/landmark';
import { useBusiness, usePaged } from '../../runtime';
import {
  Amount,
  Button,
  EmptyState,
  ListRow,
  Loaded,
  Screen,
  Text,
  useFormat,
  VirtualList,
} from '../../ui';
import { useBusinessDay } from '../invoices/use-business-day';
import { openStripeDashboard } from './links';
import { listPayouts } from './queries';

function PayoutRow({ payout: { date, amountCents } }: { payout: Payout }) {
  const { t } = useLingui();
  const arrival = date > useBusinessDay() ? t`On its way` : t`Sent to your bank`;
  return (
    <ListRow
      title={useFormat().day(date)}
      detail={amountCents < 0 ? t`Drawn from your bank` : arrival}
      trailing={<Amount cents={amountCents} />}
    />
  );
}

export function PayoutsScreen() {
  const { t } = useLingui();
  const { query, loadMore } = usePaged(listPayouts, useBusiness().id);
  const footer = (
    <Button
      variant="secondary"
      icon={ExternalLink}
      label={t`Open Stripe`}
      onPress={openStripeDashboard}
    />
  );
  return (
    <Screen title={t`Payouts`} scroll={false} footer={footer}>
      <VirtualList
        data={query.data ?? []}
        estimatedItemSize={68}
        keyExtractor={({ id }) => id}
        renderItem={(payout) => <PayoutRow payout={payout} />}
        onEndReached={loadMore}
        header={
          <Text tone="muted">{t`Stripe sends your payments to your bank, less fees and refunds. Their income is already in your books, so each deposit is a transfer.`}</Text>
        }
        empty={
          <Loaded query={query}>
            {() => <EmptyState icon={Landmark} title={t`No payouts yet`} />}
          </Loaded>
        }
      />
    </Screen>
  );
}
