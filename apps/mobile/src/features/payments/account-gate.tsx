import { useLingui } from '@lingui/react/macro';
import { type AccountStatus, getPaymentAccount, startOnboarding } from '@mileage/core/payments/api';
import { useQuery } from '@tanstack/react-query';
import { openURL } from 'expo-linking';
import { useIsFocused } from 'expo-router';
import Nfc from 'lucide-react-native/icons/nfc';
import type { ReactNode } from 'react';
import { useApi, useBooks, useBusiness } from '../../runtime';
import { EmptyState, Loaded, Notice } from '../../ui';
import { PremiumGate } from '../premium/premium-gate';
import { openStripeDashboard } from './links';

const WHILE_ONBOARDING_MS = 5000;

function useAccountStatus() {
  const api = useApi();
  const { sync } = useBooks();
  const businessId = useBusiness().id;
  return useQuery({
    queryKey: [getPaymentAccount.path, businessId],
    async queryFn() {
      // The server has to know the business, which may have been made a moment ago.
      await sync.now();
      return (await api.call(getPaymentAccount, { businessId })).status;
    },
    subscribed: useIsFocused(),
    networkMode: 'always',
    retry: false,
    refetchOnReconnect: true,
    refetchInterval: ({ state }) => state.data !== 'active' && WHILE_ONBOARDING_MS,
  });
}

function Onboarding({ status }: { status: Exclude<AccountStatus, 'active'> }) {
  const { t } = useLingui();
  const api = useApi();
  const businessId = useBusiness().id;
  // Stripe's pages refuse to run in a web view.
  const onPress = async () => openURL((await api.call(startOnboarding, { businessId })).url);

  switch (status) {
    case 'none':
      return (
        <EmptyState
          icon={Nfc}
          tone="accent"
          title={t`Get paid by card or bank transfer`}
          message={t`Stripe handles the money and pays it out to your bank. You pay Stripe’s fees, and we add none. Have your tax number and bank details at hand.`}
          action={{ label: t`Set up payments`, onPress }}
        />
      );
    case 'incomplete':
      return (
        <Notice
          tone="warning"
          title={t`Stripe needs more from you`}
          message={t`You can take payments once its questions are answered.`}
          actions={[{ label: t`Continue setting up`, onPress }]}
        />
      );
    case 'in-review':
      return (
        <Notice
          title={t`Stripe is checking your details`}
          message={t`It will email you if it needs anything. Meanwhile you can draft invoices.`}
        />
      );
    case 'rejected':
      return (
        <Notice
          tone="danger"
          title={t`Stripe can’t take payments for this business`}
          message={t`Your Stripe dashboard shows why, and what you can do.`}
          actions={[{ label: t`Open Stripe`, onPress: openStripeDashboard }]}
        />
      );
  }
}

function ActiveAccount({ children }: { children: ReactNode }) {
  return (
    <Loaded query={useAccountStatus()}>
      {(status) => (status === 'active' ? children : <Onboarding status={status} />)}
    </Loaded>
  );
}

/** Shows its children once the business can be paid, and the next step until then. */
export function AccountGate({ children }: { children: ReactNode }) {
  const { t } = useLingui();
  return (
    <PremiumGate
      feature="payments"
      pitch={t`Take cards on this phone and send invoices that are paid online. Each payment books itself.`}
    >
      <ActiveAccount>{children}</ActiveAccount>
    </PremiumGate>
  );
}
