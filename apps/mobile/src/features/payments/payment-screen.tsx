import { useLingui } from '@lingui/react/macro';
import { sumAmounts } from '@mileage/core/money';
import { refundable } from '@mileage/core/payments/amounts';
import { checkPayment } from '@mileage/core/payments/api';
import { payerOf } from '@mileage/core/payments/entries';
import type { Payment } from '@mileage/core/records/payment';
import { router, useLocalSearchParams } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useLive } from '../../runtime';
import {
  Amount,
  Button,
  Column,
  Figure,
  ListRow,
  Notice,
  RecordScreen,
  Row,
  Screen,
  Section,
  Text,
  useFormat,
} from '../../ui';
import { entryHref } from '../transactions/links';
import { AmountLine } from './amount-line';
import { ChargedLines } from './charged-lines';
import { invoiceHref, openStripeDashboard } from './links';
import { PaymentTag, usePaymentTime } from './payment-row';
import { findPayment, listPaymentEntries } from './queries';
import { ReceiptForm } from './receipt-form';
import { RefundSheet } from './refund-sheet';
import { useSyncedCall } from './use-synced-call';

function PaymentNotice({ payment }: { payment: Payment }) {
  const { t } = useLingui();
  const call = useSyncedCall();
  if (payment.status === 'pending') {
    const message =
      payment.kind === 'tap'
        ? t`Stripe hasn’t confirmed this payment. It will be booked if it went through, and canceled within half an hour if not.`
        : t`A bank transfer takes up to four business days, and can still fail. It is booked when it arrives.`;
    const check = () => call(checkPayment, { paymentId: payment.id });
    return (
      <Notice
        tone="warning"
        message={message}
        actions={[{ label: t`Check now`, onPress: check }]}
      />
    );
  }
  if (payment.status === 'failed') {
    return <Notice message={t`This payment didn’t go through, so nothing is in your books.`} />;
  }
  if (payment.dispute === 'open') {
    return (
      <Notice
        tone="danger"
        message={t`The customer’s bank is disputing this payment. Answer on Stripe before its deadline.`}
        actions={[{ label: t`Open Stripe`, onPress: openStripeDashboard }]}
      />
    );
  }
  if (payment.hasFailedRefund) {
    return (
      <Notice
        tone="warning"
        message={t`The last refund didn’t reach the customer, and the money is back with you. Repay them another way.`}
      />
    );
  }
  if (payment.feeCents !== null) return null;
  return <Notice message={t`Stripe’s fee will be booked once it is reported.`} />;
}

function Entries({ payment }: { payment: Payment }) {
  const { t } = useLingui();
  const format = useFormat();
  const { data: entries = [] } = useLive(listPaymentEntries, payment.id);
  return (
    <Section title={t`In your books`} gap="md">
      <Column>
        {entries.map(({ id, descriptor, categoryKey, date, amountCents }) => (
          <ListRow
            key={id}
            title={descriptor ?? format.category(categoryKey)}
            detail={`${format.day(date, 'short')} · ${format.category(categoryKey)}`}
            trailing={<Amount signed cents={amountCents} />}
            onPress={() => router.push(entryHref(id))}
          />
        ))}
      </Column>
      <AmountLine isTotal label={t`To your bank`} cents={sumAmounts(entries)} />
    </Section>
  );
}

function PaymentDetail({ payment }: { payment: Payment }) {
  const { t } = useLingui();
  const { language } = useFormat();
  const time = usePaymentTime(payment);
  const [isRefunding, setIsRefunding] = useState(false);
  const footer = refundable(payment) > 0 && (
    <Button
      variant="secondary"
      label={t`Refund this payment`}
      onPress={() => setIsRefunding(true)}
    />
  );
  return (
    <Screen title={t`Payment`} footer={footer}>
      <Figure label={payerOf(payment, language)}>
        <Amount variant="figure" cents={payment.grossCents} />
        <Row gap="sm" wrap>
          <Text tone="muted">{time}</Text>
          <PaymentTag payment={payment} />
        </Row>
      </Figure>
      <PaymentNotice payment={payment} />
      {payment.paidAt === null ? <ChargedLines charged={payment} /> : <Entries payment={payment} />}
      {payment.invoiceId && (
        <ListRow icon={FileText} title={t`See the invoice`} href={invoiceHref(payment.invoiceId)} />
      )}
      {payment.paidAt !== null && <ReceiptForm paymentId={payment.id} />}
      {isRefunding && <RefundSheet payment={payment} onClose={() => setIsRefunding(false)} />}
    </Screen>
  );
}

export function PaymentScreen() {
  const { t } = useLingui();
  const query = useLive(findPayment, useLocalSearchParams<{ id: string }>().id);
  return (
    <RecordScreen
      query={query}
      title={t`Payment`}
      missing={t`This isn’t in this business’s books.`}
    >
      {(payment) => <PaymentDetail payment={payment} />}
    </RecordScreen>
  );
}
