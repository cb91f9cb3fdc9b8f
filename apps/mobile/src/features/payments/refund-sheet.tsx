import { useLingui } from '@lingui/react/macro';
import { refundable } from '@mileage/core/payments/amounts';
import { refundPayment } from '@mileage/core/payments/api';
import type { Payment } from '@mileage/core/records/payment';
import { useState } from 'react';
import { useStore } from '../../runtime';
import { AmountField, Button, Column, Sheet, showToast, Text, useForm, useFormat } from '../../ui';
import { useSyncedCall } from './use-synced-call';

const RefundFields = refundPayment.input.pick({ amountCents: true });

export function RefundSheet({ payment, onClose }: { payment: Payment; onClose: () => void }) {
  const { t } = useLingui();
  const format = useFormat();
  const call = useSyncedCall();
  // One id for as long as the sheet is open, so that trying again after a lost answer is safe.
  const [requestId] = useState(useStore().newId);
  const form = useForm(RefundFields, { amountCents: refundable(payment) });
  const most = format.money(refundable(payment));
  const limit = t`You can refund up to ${most}.`;

  const refund = () =>
    form.submit(async ({ amountCents }) => {
      if (amountCents > refundable(payment)) return form.setError('amountCents', limit);
      await call(refundPayment, { paymentId: payment.id, requestId, amountCents });
      onClose();
      const amount = format.money(amountCents);
      showToast({ message: t`${amount} is on its way back to the customer` });
    });

  const footer = <Button variant="danger" label={t`Send the refund`} onPress={refund} />;
  return (
    <Sheet title={t`Refund`} onClose={onClose} footer={footer}>
      <Column gap="lg">
        <AmountField
          large
          label={t`Amount to refund`}
          hint={limit}
          {...form.field('amountCents')}
        />
        <Text tone="muted">{t`A refund can’t be undone, and Stripe keeps its fee. The sale, tip and tax are reversed in proportion.`}</Text>
      </Column>
    </Sheet>
  );
}
