import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Nfc from 'lucide-react-native/icons/nfc';
import { useBusiness, usePaged } from '../../runtime';
import { Button, Column, Loaded, Notice, Screen, Section, Text, VirtualList } from '../../ui';
import { InvoicesSummary } from '../invoices/invoices-summary';
import { AccountGate } from './account-gate';
import { openStripeDashboard } from './links';
import { PaymentRow } from './payment-row';
import { listPayments } from './queries';
import { useTapObstacle } from './tap-obstacles';

function TapButton() {
  const { t } = useLingui();
  const obstacle = useTapObstacle();
  return (
    <Column gap="sm">
      <Button
        icon={Nfc}
        label={t`Take a payment`}
        disabled={obstacle !== null}
        onPress={() => router.navigate('/payments/tap')}
      />
      {obstacle && <Notice {...obstacle} />}
    </Column>
  );
}

/** Past payments and invoices stay in view without Premium, and offline. */
export function PaymentsScreen() {
  const { t } = useLingui();
  const { query, loadMore } = usePaged(listPayments, useBusiness().id);
  const payments = query.data ?? [];
  const payouts = { label: t`Payouts`, onPress: openStripeDashboard };

  const header = (
    <Column gap="xl">
      <AccountGate>
        <TapButton />
      </AccountGate>
      <InvoicesSummary />
      <Section title={t`History`} action={payments.length > 0 ? payouts : undefined}>
        <Loaded query={query}>
          {({ length }) =>
            length === 0 && (
              <Text tone="muted">{t`Each payment will be listed here, and entered in your books for you.`}</Text>
            )
          }
        </Loaded>
      </Section>
    </Column>
  );
  return (
    <Screen title={t`Payments`} scroll={false}>
      <VirtualList
        data={payments}
        estimatedItemSize={68}
        keyExtractor={({ id }) => id}
        renderItem={(payment) => <PaymentRow payment={payment} />}
        onEndReached={loadMore}
        header={header}
      />
    </Screen>
  );
}
