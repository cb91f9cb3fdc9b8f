import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Nfc from 'lucide-react-native/icons/nfc';
import Plus from 'lucide-react-native/icons/plus';
import { useBusiness, usePaged } from '../../runtime';
import { Button, Column, Loaded, Notice, Screen, Section, Text, VirtualList } from '../../ui';
import { UnverifiedNotice } from '../accounts/account-section';
import { InvoicesRow, openNewInvoice } from '../invoices/invoices-summary';
import { AccountGate } from './account-gate';
import { PayoutsRow, SalesTaxRow } from './money-rows';
import { PaymentRow } from './payment-row';
import { listPayments } from './queries';
import { Takings } from './takings';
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
      {obstacle ? <Notice {...obstacle} /> : <UnverifiedNotice />}
    </Column>
  );
}

/** Past payments and invoices stay in view without Premium, and offline. */
export function PaymentsScreen() {
  const { t } = useLingui();
  const { query, loadMore } = usePaged(listPayments, useBusiness().id);
  const payments = query.data ?? [];
  const hasHistory = payments.length > 0;

  const header = (
    <Column gap="xl">
      {hasHistory && <Takings />}
      <Column gap="sm">
        <AccountGate>
          <TapButton />
        </AccountGate>
        <Button variant="secondary" icon={Plus} label={t`New invoice`} onPress={openNewInvoice} />
        <Column>
          <InvoicesRow />
          {hasHistory && <PayoutsRow />}
          <SalesTaxRow />
        </Column>
      </Column>
      <Section title={t`History`}>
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
