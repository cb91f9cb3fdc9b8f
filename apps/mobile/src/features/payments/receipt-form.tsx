import { useLingui } from '@lingui/react/macro';
import type { Id } from '@mileage/core/id';
import { sendReceipt } from '@mileage/core/payments/api';
import { useLive } from '../../runtime';
import {
  Button,
  confirm,
  Notice,
  Section,
  TextField,
  useAction,
  useForm,
  useLeave,
} from '../../ui';
import { UnverifiedNotice } from '../accounts/account-section';
import { findPayment } from './queries';
import { useSyncedCall } from './use-synced-call';

const Recipient = sendReceipt.input.pick({ email: true });

/** For someone else's address, so the phone doesn't offer the owner's own. */
export const CUSTOMER_EMAIL_INPUT = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
} as const;

export function ReceiptForm({ paymentId }: { paymentId: Id }) {
  const { t } = useLingui();
  const call = useSyncedCall();
  const sentTo = useLive(findPayment, paymentId).data?.receiptEmail;
  const form = useForm(Recipient, { email: null });
  const send = useAction(() => form.submit(({ email }) => call(sendReceipt, { paymentId, email })));
  useLeave(form.isDirty && form.values.email?.trim() !== sentTo, () =>
    confirm({
      title: t`Leave without sending the receipt?`,
      message: t`The payment went through. You can still send its receipt from Payments.`,
      confirmLabel: t`Don’t send it`,
    }),
  );
  return (
    <Section title={t`Email a receipt`} gap="md">
      <UnverifiedNotice />
      {sentTo ? <Notice tone="income" message={t`Receipt sent to ${sentTo}`} /> : null}
      <TextField
        label={t`Customer’s email`}
        enterKeyHint="send"
        onSubmitEditing={send.run}
        {...CUSTOMER_EMAIL_INPUT}
        {...form.field('email')}
      />
      <Button
        variant="secondary"
        label={t`Send the receipt`}
        busy={send.isBusy}
        onPress={send.run}
      />
    </Section>
  );
}
