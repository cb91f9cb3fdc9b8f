import { useLingui } from '@lingui/react/macro';
import { update } from '@mileage/core/records/changes';
import { Transaction } from '@mileage/core/records/transaction';
import Lock from 'lucide-react-native/icons/lock';
import { useEdit } from '../../runtime';
import {
  Amount,
  Button,
  Figure,
  ListRow,
  Notice,
  Screen,
  Text,
  TextField,
  useForm,
  useFormat,
  useLeave,
} from '../../ui';
import { paymentHref } from '../payments/links';

const NoteOnly = Transaction.pick({ note: true });

/** An entry that a payment booked. It has to go on agreeing with the processor. */
export function PaymentEntry({ entry }: { entry: Transaction }) {
  const { t } = useLingui();
  const format = useFormat();
  const edit = useEdit();
  const form = useForm(NoteOnly, { note: entry.note });
  const leave = useLeave(form.isDirty);

  const save = () =>
    form.submit(async (fields) => {
      await edit([update('transactions', entry.id, fields)], t`Transaction saved`);
      leave();
    });

  return (
    <Screen title={t`Transaction`} footer={<Button label={t`Save`} onPress={save} />}>
      <Figure label={format.category(entry.categoryKey)}>
        <Amount signed variant="figure" cents={entry.amountCents} />
        <Text tone="muted">
          {[format.day(entry.date), entry.merchant].filter(Boolean).join(' · ')}
        </Text>
      </Figure>
      <Notice
        icon={Lock}
        message={t`A payment booked this transaction, so only its note can change. To reverse it, refund the payment.`}
      />
      {entry.paymentId && (
        <ListRow title={t`See the payment`} href={paymentHref(entry.paymentId)} />
      )}
      <TextField label={t`Note`} multiline {...form.field('note')} />
    </Screen>
  );
}
