import { useLingui } from '@lingui/react/macro';
import { sendInvoice, termsFingerprint } from '@mileage/core/invoices/api';
import { paidElsewhere } from '@mileage/core/invoices/paid-elsewhere';
import { awaitsCustomer, invoiceNumber, issuedOn } from '@mileage/core/invoices/standing';
import { invoiceTotals } from '@mileage/core/invoices/totals';
import { ZERO } from '@mileage/core/money';
import type { Invoice } from '@mileage/core/records/invoice';
import type { Payment } from '@mileage/core/records/payment';
import { useState } from 'react';
import { useBusiness, useLive } from '../../runtime';
import { Amount, Button, Figure, Notice, Row, Screen, Section, Text, useFormat } from '../../ui';
import { PaymentRow } from '../payments/payment-row';
import { useEagerSync, useSyncedCall } from '../payments/use-synced-call';
import { DepositNotice, IncomeNotice } from './income-notice';
import { IncomeSheet } from './income-sheet';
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
  return null;
}

function InvoiceFigure({ invoice }: { invoice: Invoice }) {
  const { t } = useLingui();
  const format = useFormat();
  const { dueDate, remindedOn } = invoice;
  const issued = format.day(issuedOn(invoice, useBusiness().timeZone), 'short');
  const [date, reminded] = [format.day(dueDate), remindedOn && format.day(remindedOn, 'short')];
  return (
    <Figure label={invoice.customerName}>
      <Amount variant="figure" cents={invoiceTotals(invoice).totalCents} />
      <Row gap="sm" wrap>
        <Text>{t`Due ${date}`}</Text>
        <InvoiceTag invoice={invoice} />
      </Row>
      <Text variant="small" tone="muted">
        {reminded ? t`Issued ${issued} · Reminded ${reminded}` : t`Issued ${issued}`}
      </Text>
      <Text variant="small" tone="muted">
        {invoice.customerEmail}
      </Text>
    </Figure>
  );
}

export function SentInvoice({ invoice }: { invoice: Invoice }) {
  const { t } = useLingui();
  const { data: payments } = useLive(listInvoicePayments, invoice.id);
  const unbooked = payments ? paidElsewhere(invoice, payments) : ZERO;
  const [isRecording, setIsRecording] = useState(false);
  const record = () => setIsRecording(true);
  useEagerSync(invoice.status === 'sending');
  const footer = awaitsCustomer(invoice) && (
    <Row gap="sm" wrap>
      <Button grow variant="secondary" label={t`Mark as paid`} onPress={record} />
      <RemindButton invoice={invoice} />
    </Row>
  );
  return (
    <Screen
      title={invoice.number === null ? t`Invoice` : invoiceNumber(invoice.number)}
      footer={footer}
    >
      <InvoiceFigure invoice={invoice} />
      {payments && <InvoiceNotice invoice={invoice} payments={payments} />}
      {awaitsCustomer(invoice) && <DepositNotice invoice={invoice} amountCents={unbooked} />}
      {invoice.status === 'paid' && unbooked > 0 && !isRecording && (
        <IncomeNotice invoice={invoice} amountCents={unbooked} onEnter={record} />
      )}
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
      {isRecording && unbooked > 0 && (
        <IncomeSheet
          invoice={invoice}
          amountCents={unbooked}
          onClose={() => setIsRecording(false)}
        />
      )}
    </Screen>
  );
}
