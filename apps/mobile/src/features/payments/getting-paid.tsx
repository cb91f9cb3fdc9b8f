import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import { useBusiness, useLive } from '../../runtime';
import { Amount, ListRow, Section } from '../../ui';
import { InvoicesRow } from '../invoices/invoices-summary';
import { readEntitlement } from '../premium/entitlement';
import { paymentHref } from './links';
import { isSelling, listOpenDisputes } from './queries';

/** For Home: the till, what customers owe, and any dispute, which is lost if it goes unanswered. */
export function GettingPaid() {
  const { t } = useLingui();
  const { id } = useBusiness();
  const { data: disputes = [] } = useLive(listOpenDisputes, id);
  const isPremium = useLive(readEntitlement).data?.isPremium;
  if (!useLive(isSelling, id).data) return null;
  const till = { label: t`Take a payment`, onPress: () => router.navigate('/payments/tap') };
  return (
    <Section title={t`Getting paid`} action={isPremium ? till : undefined}>
      {disputes.map((payment) => (
        <ListRow
          key={payment.id}
          icon={OctagonAlert}
          tone="danger"
          title={t`Answer a dispute`}
          trailing={<Amount cents={payment.grossCents} />}
          href={paymentHref(payment.id)}
        />
      ))}
      <InvoicesRow />
    </Section>
  );
}
