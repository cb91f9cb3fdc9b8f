import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import { useBusiness, useLive } from '../../runtime';
import { ListRow, Section, Text, useFormat } from '../../ui';
import { invoiceHref } from '../payments/links';
import { getReceivables } from './queries';
import { useBusinessDay } from './use-business-day';

export const openNewInvoice = () => router.navigate(invoiceHref('new'));

export const useReceivables = () =>
  useLive(getReceivables, useBusiness().id, useBusinessDay()).data;

export function OverdueLine() {
  const { t } = useLingui();
  const format = useFormat();
  const overdueCents = useReceivables()?.overdueCents;
  if (!overdueCents) return null;
  const amount = format.money(overdueCents);
  return <Text variant="small" tone="danger">{t`${amount} overdue`}</Text>;
}

export function InvoicesSummary() {
  const { t } = useLingui();
  const format = useFormat();
  const unpaidCents = useReceivables()?.unpaidCents;
  const amount = unpaidCents ? format.money(unpaidCents) : null;
  return (
    <Section title={t`Invoices`} action={{ label: t`New invoice`, onPress: openNewInvoice }}>
      <ListRow
        title={amount ? t`${amount} unpaid` : t`All invoices`}
        detail={<OverdueLine />}
        href="/payments/invoices"
      />
    </Section>
  );
}
