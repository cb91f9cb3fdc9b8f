import { useLingui } from '@lingui/react/macro';
import { roleOf } from '@mileage/core/books/category-role';
import { recoversTax } from '@mileage/core/books/ledger';
import { Day } from '@mileage/core/day';
import type { Id } from '@mileage/core/id';
import { salesTaxIn } from '@mileage/core/tax/canadian-sales-tax';
import { isVehicleCost } from '@mileage/core/tax/treatment';
import { useBusiness, useBusinesses, useLive, useToday } from '../../runtime';
import { AmountField, DateField, Segmented, SelectField, TextField } from '../../ui';
import { listAccounts } from '../import/queries';
import { listVehicles } from '../vehicles/queries';
import { CategoryField } from './category-field';
import { ForeignFields, TaxFields } from './detail-fields';
import { MerchantField } from './merchant-field';
import { RecoverableTaxFields } from './recoverable-tax-fields';
import { SharingFields } from './sharing-fields';
import type { EntryForm } from './use-entry-form';

export type Doubt = 'merchant' | 'amount' | 'date' | 'category' | 'taxes';

interface EntryFieldsProps {
  form: EntryForm;
  /** The fields that were read from a receipt without certainty. */
  doubtful?: readonly Doubt[];
  opensOnAmount?: boolean;
  /** Whether the entry may go into another business's books. */
  isMovable: boolean;
}

function TypeChoice({ form }: { form: EntryForm }) {
  const { t } = useLingui();
  const { categoryKey, direction } = form.values;
  const role = categoryKey && direction && roleOf(categoryKey, direction);
  const isNeither = role === 'outside' || role === 'refund';
  const options = [
    { value: 'out', label: isNeither ? t`Money out` : t`Expense` },
    {
      value: 'in',
      label: isNeither ? t`Money in` : t({ message: 'Income', context: 'one transaction' }),
    },
  ] as const;
  return <Segmented label={t`Type`} options={options} {...form.field('direction')} />;
}

const byName = (records: readonly { id: Id; name: string }[]) =>
  records.map(({ id, name }) => ({ value: id, label: name }));

function BusinessField({ form }: { form: EntryForm }) {
  const { t } = useLingui();
  const businesses = useBusinesses();
  const { value, onChange } = form.field('businessId');

  function move(businessId: Id) {
    if (businessId === value) return;
    onChange(businessId);
    form.field('accountId').onChange(null);
    form.field('vehicleId').onChange(null);
  }

  return (
    businesses.length > 1 && (
      <SelectField
        label={t`In the books of`}
        options={byName(businesses)}
        value={value}
        onChange={move}
      />
    )
  );
}

function LinkFields({ form, businessId }: { form: EntryForm; businessId: Id }) {
  const { t } = useLingui();
  const { data: accounts = [] } = useLive(listAccounts, businessId);
  const { data: vehicles = [] } = useLive(listVehicles, businessId);
  const { categoryKey } = form.values;
  const none = { value: null, label: t`Not specified` };
  return (
    <>
      {categoryKey && isVehicleCost(categoryKey) && vehicles.length > 1 && (
        <SelectField
          label={t`Vehicle`}
          options={[none, ...byName(vehicles)]}
          {...form.field('vehicleId')}
        />
      )}
      {accounts.length > 0 && (
        <SelectField
          label={t`Bank account or card`}
          options={[none, ...byName(accounts)]}
          {...form.field('accountId')}
        />
      )}
    </>
  );
}

export function EntryFields({ form, doubtful = [], opensOnAmount, isMovable }: EntryFieldsProps) {
  const { t } = useLingui();
  const today = useToday();
  const current = useBusiness();
  const business = useBusinesses().find(({ id }) => id === form.values.businessId) ?? current;
  const direction = form.values.direction ?? 'out';
  const doubtOn = (field: Doubt) =>
    doubtful.includes(field) ? t`Check this against the receipt.` : undefined;
  const day = Day.safeParse(form.values.date).data ?? today;
  const isRegistered = recoversTax(business, day);
  const { amountCents, originalCents, originalCurrency: currency } = form.values;
  const isUnconverted = currency !== null && amountCents !== null && amountCents === originalCents;
  return (
    <>
      <TypeChoice form={form} />
      <AmountField
        large
        label={t`Amount`}
        autoFocus={opensOnAmount}
        warning={
          isUnconverted
            ? t`This is still in ${currency}. Enter what your bank charged.`
            : doubtOn('amount')
        }
        {...form.field('amountCents')}
      />
      {isRegistered && (
        <RecoverableTaxFields
          key={business.id}
          form={form}
          usual={salesTaxIn(business.region, day)}
          warning={doubtOn('taxes')}
        />
      )}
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
        warning={day > today ? t`This date is in the future.` : doubtOn('date')}
        {...form.field('date')}
      />
      {isMovable && <BusinessField form={form} />}
      <LinkFields form={form} businessId={business.id} />
      <SharingFields form={form} business={business} direction={direction} />
      <TextField label={t`Note`} multiline {...form.field('note')} />

      {!isRegistered && <TaxFields form={form} business={business} warning={doubtOn('taxes')} />}
      <ForeignFields form={form} />
    </>
  );
}
