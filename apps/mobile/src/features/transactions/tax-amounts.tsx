import { useLingui } from '@lingui/react/macro';
import { isSale } from '@mileage/core/books/category-role';
import { AmountField } from '../../ui';
import type { EntryForm } from './use-entry-form';

export interface TaxAmountProps {
  form: EntryForm;
  warning?: string;
}

/** Tax that stays in the amount. A sale has this field only if it was filled in before. */
export function OtherTaxField({ form, label, warning }: TaxAmountProps & { label: string }) {
  const { t } = useLingui();
  const field = form.field('otherTaxCents');
  const isOnSale = isSale(form.values.categoryKey);
  if (isOnSale && field.value === null) return null;
  const misplaced = t`Here it still counts as income. Clear it, and take the tax out as a part.`;
  return <AmountField label={label} warning={isOnSale ? misplaced : warning} {...field} />;
}

export function CanadianTaxAmounts({ form, warning }: TaxAmountProps) {
  const { t } = useLingui();
  return (
    <>
      <AmountField label={t`GST or HST`} warning={warning} {...form.field('gstCents')} />
      <AmountField label={t`QST`} {...form.field('qstCents')} />
      <OtherTaxField form={form} label={t`PST or other sales tax`} />
    </>
  );
}
