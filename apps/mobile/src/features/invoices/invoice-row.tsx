import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import {
  invoiceNumber,
  type InvoiceStanding,
  invoiceStanding,
} from '@mileage/core/invoices/standing';
import { invoiceTotals } from '@mileage/core/invoices/totals';
import type { Invoice } from '@mileage/core/records/invoice';
import { compact } from 'es-toolkit';
import { router } from 'expo-router';
import { Amount, Column, ListRow, type Signal, Tag } from '../../ui';
import { invoiceHref } from '../payments/links';
import { useBriefDay, useBusinessDay } from './use-business-day';

const TAGS: Record<InvoiceStanding, { label: MessageDescriptor; tone?: Signal }> = {
  draft: { label: msg`Draft` },
  sending: { label: msg`Sending`, tone: 'accent' },
  unsent: { label: msg`Not sent`, tone: 'danger' },
  sent: { label: msg({ message: 'Sent', context: 'invoice' }), tone: 'accent' },
  'being-paid': { label: msg`Transfer pending`, tone: 'warning' },
  overdue: { label: msg`Overdue`, tone: 'danger' },
  paid: { label: msg`Paid`, tone: 'income' },
  void: { label: msg`Void` },
};

export function InvoiceTag({ invoice }: { invoice: Invoice }) {
  const { t } = useLingui();
  const { label, tone } = TAGS[invoiceStanding(invoice, useBusinessDay())];
  return <Tag label={t(label)} tone={tone} />;
}

export function InvoiceRow({ invoice }: { invoice: Invoice }) {
  const { t } = useLingui();
  const date = useBriefDay()(invoice.dueDate);
  const figure = (
    <Column align="flex-end">
      <Amount cents={invoiceTotals(invoice).totalCents} />
      <InvoiceTag invoice={invoice} />
    </Column>
  );
  return (
    <ListRow
      title={invoice.customerName}
      detail={compact([invoice.number && invoiceNumber(invoice.number), t`Due ${date}`]).join(
        ' · ',
      )}
      trailing={figure}
      onPress={() => router.push(invoiceHref(invoice.id))}
    />
  );
}
