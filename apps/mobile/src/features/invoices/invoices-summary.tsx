import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { useBusiness, useLive } from '../../runtime';
import { Amount, ListRow, Text, useFormat } from '../../ui';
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

export function InvoicesRow() {
  const { t } = useLingui();
  const unpaidCents = useReceivables()?.unpaidCents;
  return (
    <ListRow
      icon={FileText}
      title={unpaidCents ? t`Unpaid invoices` : t`All invoices`}
      detail={<OverdueLine />}
      trailing={unpaidCents ? <Amount cents={unpaidCents} /> : null}
      href="/payments/invoices"
    />
  );
}
