import { useLingui } from '@lingui/react/macro';
import { dayAt, minuteAt } from '@mileage/core/day';
import { payerOf } from '@mileage/core/payments/entries';
import type { Payment } from '@mileage/core/records/payment';
import { router } from 'expo-router';
import { useBusiness } from '../../runtime';
import { Amount, Column, ListRow, Tag, useFormat } from '../../ui';
import { paymentHref } from './links';

/** Nothing for a payment that simply went through. */
export function PaymentTag({ payment: { status, dispute, refundedCents } }: { payment: Payment }) {
  const { t } = useLingui();
  if (status === 'pending') return <Tag tone="warning" label={t`Pending`} />;
  if (status === 'failed') return <Tag label={t`Not paid`} />;
  if (dispute === 'open') return <Tag tone="danger" label={t`Disputed`} />;
  if (dispute === 'lost') return <Tag label={t`Dispute lost`} />;
  if (status === 'refunded') return <Tag label={t`Refunded`} />;
  return refundedCents > 0 ? <Tag label={t`Partly refunded`} /> : null;
}

/** By the business's own clock, as its books are. */
export function usePaymentTime({ paidAt, createdAt }: Payment) {
  const format = useFormat();
  const { timeZone } = useBusiness();
  const at = paidAt ?? createdAt;
  return `${format.day(dayAt(at, timeZone))} · ${format.minute(minuteAt(at, timeZone))}`;
}

export function PaymentRow({ payment }: { payment: Payment }) {
  const { language } = useFormat();
  const figure = (
    <Column align="flex-end">
      <Amount
        cents={payment.grossCents}
        tone={payment.status === 'succeeded' ? 'income' : 'muted'}
      />
      <PaymentTag payment={payment} />
    </Column>
  );
  return (
    <ListRow
      title={payment.customerName ?? payment.receiptEmail ?? payerOf(payment, language)}
      detail={usePaymentTime(payment)}
      trailing={figure}
      onPress={() => router.push(paymentHref(payment.id))}
    />
  );
}
