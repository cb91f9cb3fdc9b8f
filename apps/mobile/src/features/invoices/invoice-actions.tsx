import { useLingui } from '@lingui/react/macro';
import { addDays } from '@mileage/core/day';
import { closeInvoice, getInvoiceLink, remindInvoice } from '@mileage/core/invoices/api';
import { canClose, DEFAULT_DAYS_TO_PAY, invoiceStanding } from '@mileage/core/invoices/standing';
import { create } from '@mileage/core/records/changes';
import { type Invoice, InvoiceTerms } from '@mileage/core/records/invoice';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Share from 'lucide-react-native/icons/share';
import { useApi, useStore } from '../../runtime';
import { Button, Column, confirm, ListRow, Rule, showToast } from '../../ui';
import { invoiceHref } from '../payments/links';
import { useSyncedCall } from '../payments/use-synced-call';
import { shareLink } from './share-link';
import { useBusinessDay } from './use-business-day';

export function RemindButton({ invoice }: { invoice: Invoice }) {
  const { t } = useLingui();
  const call = useSyncedCall();
  const today = useBusinessDay();
  const isReminded = invoice.remindedOn === today;
  return (
    <Button
      grow
      variant={invoiceStanding(invoice, today) === 'overdue' ? 'primary' : 'secondary'}
      label={isReminded ? t`Reminder sent today` : t`Send a reminder`}
      disabled={isReminded}
      onPress={() => call(remindInvoice, { invoiceId: invoice.id })}
    />
  );
}

export function InvoiceActions({ invoice }: { invoice: Invoice }) {
  const { t } = useLingui();
  const api = useApi();
  const call = useSyncedCall();
  const store = useStore();
  const today = useBusinessDay();
  const { id: invoiceId, businessId, status } = invoice;
  const fetchLink = async () => (await api.call(getInvoiceLink, { invoiceId })).url;

  async function share() {
    if ((await shareLink(await fetchLink())) === 'copied') showToast({ message: t`Link copied` });
  }

  async function copy() {
    const id = store.newId();
    const terms = { ...InvoiceTerms.parse(invoice), dueDate: addDays(today, DEFAULT_DAYS_TO_PAY) };
    await store.write([create('invoices', { id, businessId, ...terms })]);
    router.push(invoiceHref(id));
  }

  async function makeVoid() {
    const isSure = await confirm({
      title: t`Void this invoice?`,
      message: t`The customer will no longer be able to pay it. It keeps its number, and this can’t be undone.`,
      confirmLabel: t`Void it`,
      cancelLabel: t`Keep the invoice`,
    });
    if (isSure) await call(closeInvoice, { invoiceId, as: 'void' });
  }

  return (
    <Column>
      <Rule heavy />
      {status === 'sent' && (
        <ListRow icon={Share} title={t`Share the payment link`} onPress={share} />
      )}
      {(status === 'sent' || status === 'paid') && (
        <ListRow
          icon={ExternalLink}
          title={t`See the customer’s page`}
          onPress={() => fetchLink().then(openURL)}
        />
      )}
      <ListRow icon={Copy} title={t`Copy to a new draft`} onPress={copy} />
      {canClose(invoice, 'void') && (
        <ListRow icon={Ban} tone="danger" title={t`Void the invoice`} onPress={makeVoid} />
      )}
    </Column>
  );
}
