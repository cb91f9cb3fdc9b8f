import { useLingui } from '@lingui/react/macro';
import { grossUpPayout } from '@mileage/core/categorize/payout';
import { UnsignedCents } from '@mileage/core/records/fields';
import type { Transaction } from '@mileage/core/records/transaction';
import { z } from 'zod';
import { useEdit } from '../../runtime';
import { AmountField, Button, Sheet, useForm } from '../../ui';

const Fee = z.object({ feeCents: UnsignedCents.check(z.positive()) });

export function FeeSheet({ payout, onClose }: { payout: Transaction; onClose: () => void }) {
  const { t } = useLingui();
  const edit = useEdit();
  const form = useForm(Fee, { feeCents: null });

  const save = () =>
    form.submit(async ({ feeCents }) => {
      await edit(grossUpPayout(payout, feeCents), t`Sales and fee booked`);
      onClose();
    });

  return (
    <Sheet
      title={t`Add the fee`}
      onClose={onClose}
      footer={<Button label={t`Book the sales and the fee`} onPress={save} />}
    >
      <AmountField
        large
        autoFocus
        label={t`Fee kept from this payout`}
        hint={t`Tax forms want sales before fees. The processor’s statement shows the fee.`}
        {...form.field('feeCents')}
      />
    </Sheet>
  );
}
