import { useLingui } from '@lingui/react/macro';
import { Day } from '@mileage/core/day';
import { magnitude, negate } from '@mileage/core/money';
import type { Business } from '@mileage/core/records/business';
import { update } from '@mileage/core/records/changes';
import { UnsignedCents } from '@mileage/core/records/fields';
import { z } from 'zod';
import { useBusiness, useEdit, useToday } from '../../runtime';
import { AmountField, Button, DateField, Sheet, SwitchField, Text, useForm } from '../../ui';

const BalanceForm = z.object({ amountCents: UnsignedCents, isOverdrawn: z.boolean(), day: Day });

export function BalanceSheet({ onClose }: { onClose: () => void }) {
  const { t } = useLingui();
  const edit = useEdit();
  const today = useToday();
  const { id, cashBalance: current } = useBusiness();
  const form = useForm(
    BalanceForm.refine(({ day }) => day <= today, {
      path: ['day'],
      error: t`Choose today or an earlier day.`,
    }),
    {
      amountCents: current && magnitude(current.amountCents),
      isOverdrawn: current !== null && current.amountCents < 0,
      day: current?.day ?? today,
    },
  );
  const amount = form.field('amountCents');

  const finish = (cashBalance: Business['cashBalance'], message: string) =>
    edit([update('businesses', id, { cashBalance })], message).then(onClose);
  const save = () =>
    form.submit(({ day, amountCents, isOverdrawn }) =>
      finish(
        { day, amountCents: isOverdrawn ? negate(amountCents) : amountCents },
        t`Balance saved`,
      ),
    );

  const footer = (
    <>
      <Button label={t`Save`} onPress={save} />
      {current && (
        <Button
          variant="secondary"
          label={t`Remove the balance`}
          onPress={() => finish(null, t`Balance removed`)}
        />
      )}
    </>
  );
  return (
    <Sheet title={t`Cash balance`} onClose={onClose} footer={footer}>
      <Text>{t`Add up the business’s bank accounts and cash, less what is owed on its cards and in sales tax. Later transactions keep the figure up to date.`}</Text>
      <AmountField
        autoFocus
        label={t`Balance`}
        {...amount}
        onChange={(value) => {
          amount.onChange(value);
          // Left at the old date, a fresh balance would count every later entry twice.
          form.prefill({ day: today });
        }}
      />
      <DateField label={t`At the end of`} {...form.field('day')} />
      <SwitchField label={t`The balance is below zero`} {...form.field('isOverdrawn')} />
    </Sheet>
  );
}
