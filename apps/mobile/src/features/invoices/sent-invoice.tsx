import { useLingui } from '@lingui/react/macro';
import { sendInvoice, termsFingerprint } from '@mileage/core/invoices/api';
import { paidElsewhere } from '@mileage/core/invoices/paid-elsewhere';
import { awaitsCustomer, invoiceNumber } from '@mileage/core/invoices/standing';
import { invoiceTotals } from '@mileage/core/invoices/totals';
import type { Invoice } from '@mileage/core/records/invoice';
import type { Payment } from '@mileage/core/records/payment';
import { useLive } from '../../runtime';
import { Amount, Figure, Notice, Row, Screen, Section, Text, useFormat } from '../../ui';
import { PaymentRow } from '../payments/payment-row';
import { useEagerSync, useSyncedCall } from '../payments/use-synced-call';
import { IncomeNotice } from './income-notice';
import { InvoiceActions, RemindButton } from './invoice-actions';
import { InvoiceLines } from './invoice-lines';
import { InvoiceTag } from './invoice-row';
import { listInvoicePayments } from './queries';

function InvoiceNotice({ invoice, payments }: { invoice: Invoice; payments: Payment[] }) {
  const { t } = useLingui();
  const call = useSyncedCall();
  if (invoice.status === 'unsent') {
    const retry = () =>
      call(sendInvoice, { invoiceId: invoice.id, fingerprint: termsFingerprint(invoice) });
    return (
      <Notice
        tone="danger"
        message={t`Stripe couldn’t send this invoice. Try again, or copy it to a new draft and void this one.`}
        actions={[{ label: t`Try again`, onPress: retry }]}
      />
    );
  }
  if (invoice.isBeingPaid) {
    return (
      <Notice
        tone="warning"
        message={t`A bank transfer takes up to four business days, and can still fail. It is booked when it arrives.`}
      />
    );
  }
  if (invoice.status === 'sent' && payments.at(-1)?.status === 'failed') {
    return (
      <Notice
        tone="warning"
        message={t`The customer’s payment failed. They can try again from the same link.`}
      />
    );
  }
  const unbooked = paidElsewhere(invoice, payments);
  return unbooked > 0 && <IncomeNotice invoice={invoice} amountCents={unbooked} />;
}

export function SentInvoice({ invoice }: { invoice: Invoice }) {
  const { t } = useLingui();
  const date = useFormat().day(invoice.dueDate);
  const { data: payments } = useLive(listInvoicePayments, invoice.id);
  useEagerSync(invoice.status === 'sending');
  return (
    <Screen
      title={invoice.number === null ? t`Invoice` : invoiceNumber(invoice.number)}
      footer={awaitsCustomer(invoice) && <RemindButton invoice={invoice} />}
    >
      <Figure label={invoice.customerName}>
        <Amount variant="figure" cents={invoiceTotals(invoice).totalCents} />
        <Text tone="muted">{invoice.customerEmail}</Text>
        <Row gap="sm" wrap>
          <Text tone="muted">{t`Due ${date}`}</Text>
          <InvoiceTag invoice={invoice} />
        </Row>
      </Figure>
      {payments && <InvoiceNotice invoice={invoice} payments={payments} />}
      <Section title={t`Items`} gap="lg">
        <InvoiceLines terms={invoice} />
        {invoice.message ? <Text tone="muted">{invoice.message}</Text> : null}
      </Section>
      {payments && payments.length > 0 && (
        <Section title={t`Payments`}>
          {payments.map((payment) => (
            <PaymentRow key={payment.id} payment={payment} />
          ))}
        </Section>
      )}
      <InvoiceActions invoice={invoice} />
    </Screen>
  );
}
