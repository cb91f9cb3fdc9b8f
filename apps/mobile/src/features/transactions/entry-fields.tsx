import { useLingui } from '@lingui/react/macro';
import type { Id } from '@mileage/core/id';
import type { Business } from '@mileage/core/records/business';
import { isVehicleCost } from '@mileage/core/tax/treatment';
import { useLive, useToday } from '../../runtime';
import { AmountField, Column, DateField, Segmented, SelectField, TextField } from '../../ui';
import { roleOf } from '@mileage/core/books/category-role';
import { CategoryField } from './category-field';
import { ForeignFields, TaxFields } from './detail-fields';
import { MerchantField } from './merchant-field';
import { accountsAndVehicles } from './queries';
import { SharingFields } from './sharing-fields';
import type { EntryForm } from './use-entry-form';

export type Doubt = 'merchant' | 'amount' | 'date' | 'category' | 'taxes';

interface EntryFieldsProps {
  form: EntryForm;
  business: Business;
  /** The fields that were read from a receipt without certainty. */
  doubtful?: readonly Doubt[];
  opensOnAmount?: boolean;
}

function TypeChoice({ form }: { form: EntryForm }) {
  const { t } = useLingui();
  const { categoryKey, direction } = form.values;
  const role = categoryKey && direction && roleOf(categoryKey, direction);
  const isNeither = role === 'outside' || role === 'refund';
  const options = [
    { value: 'out', label: isNeither ? t`Money out` : t`Expense` },
    { value: 'in', label: isNeither ? t`Money in` : t`Income` },
  ] as const;
  return <Segmented label={t`Type`} options={options} {...form.field('direction')} />;
}

function LinkFields({ form, businessId }: { form: EntryForm; businessId: Id }) {
  const { t } = useLingui();
  const { accounts = [], vehicles = [] } = useLive(accountsAndVehicles, businessId).data ?? {};
  const { categoryKey } = form.values;
  const optionsOf = (records: { id: Id; name: string }[]) => [
    { value: null, label: t`Not specified` },
    ...records.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <>
      {categoryKey && isVehicleCost(categoryKey) && vehicles.length > 1 && (
        <SelectField
          label={t`Vehicle`}
          options={optionsOf(vehicles)}
          {...form.field('vehicleId')}
        />
      )}
      {accounts.length > 0 && (
        <SelectField
          label={t`Bank account or card`}
          options={optionsOf(accounts)}
          {...form.field('accountId')}
        />
      )}
    </>
  );
}

export function EntryFields({ form, business, doubtful = [], opensOnAmount }: EntryFieldsProps) {
  const { t } = useLingui();
  const today = useToday();
  const direction = form.values.direction ?? 'out';
  const doubtOn = (field: Doubt) =>
    doubtful.includes(field) ? t`Check this against the receipt.` : undefined;
  const isFuture = (form.values.date ?? today) > today;
  return (
    <>
      <TypeChoice form={form} />
      <AmountField
        large
        label={t`Amount`}
        autoFocus={opensOnAmount}
        warning={doubtOn('amount')}
        {...form.field('amountCents')}
      />
      <MerchantField
        label={direction === 'in' ? t`Received from` : t`Merchant`}
        businessId={business.id}
        warning={doubtOn('merchant')}
        {...form.field('merchant')}
      />
      <CategoryField
        label={t`Category`}
        direction={direction}
        warning={doubtOn('category')}
        {...form.field('categoryKey')}
      />
      <DateField
        label={t`Date`}
        warning={isFuture ? t`This date is in the future.` : doubtOn('date')}
        {...form.field('date')}
      />
      <LinkFields form={form} businessId={business.id} />
      <SharingFields form={form} direction={direction} />
      <TextField label={t`Note`} multiline {...form.field('note')} />
      <Column gap="sm">
        <TaxFields form={form} business={business} warning={doubtOn('taxes')} />
        <ForeignFields form={form} />
      </Column>
    </>
  );
}
