import { useLingui } from '@lingui/react/macro';
import { isSale } from '@mileage/core/books/category-role';
import type { Business } from '@mileage/core/records/business';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactNode, useState } from 'react';
import { AmountField, Button, Column, Section, TextField } from '../../ui';
import { CanadianTaxAmounts, OtherTaxField } from './tax-amounts';
import type { EntryForm } from './use-entry-form';

/** True from the first time that `isNeeded` is, so a field doesn't vanish while it is retyped. */
function useOnceNeeded(isNeeded: boolean) {
  const [wasNeeded, setWasNeeded] = useState(isNeeded);
  if (isNeeded && !wasNeeded) setWasNeeded(true);
  return [wasNeeded, () => setWasNeeded(true)] as const;
}

/** A section that most entries do without. It is a button until it is needed. */
function Extra({
  title,
  isNeeded,
  children,
}: {
  title: string;
  isNeeded: boolean;
  children: ReactNode;
}) {
  const [isOpen, open] = useOnceNeeded(isNeeded);
  return isOpen ? (
    <Section title={title} gap="lg">
      {children}
    </Section>
  ) : (
    <Column align="flex-start">
      <Button variant="quiet" icon={Plus} label={title} onPress={open} />
    </Column>
  );
}

export function TaxFields({
  form,
  business,
  warning,
}: {
  form: EntryForm;
  business: Business;
  warning?: string;
}) {
  const { t } = useLingui();
  const { gstCents, qstCents, otherTaxCents } = form.values;
  const hasCanadianTax = gstCents !== null || qstCents !== null;
  const [isCanadian] = useOnceNeeded(business.country === 'CA' || hasCanadianTax);
  if (!isCanadian && isSale(form.values.categoryKey) && otherTaxCents === null) return null;
  return (
    <Extra title={t`Tax in the amount`} isNeeded={hasCanadianTax || otherTaxCents !== null}>
      {isCanadian ? (
        <CanadianTaxAmounts form={form} warning={warning} />
      ) : (
        <OtherTaxField form={form} label={t`Sales tax`} warning={warning} />
      )}
    </Extra>
  );
}

export function ForeignFields({ form }: { form: EntryForm }) {
  const { t } = useLingui();
  return (
    <Extra title={t`Foreign currency`} isNeeded={form.values.originalCents !== null}>
      <AmountField
        label={t`Total on the receipt`}
        hint={t`Your books use what the bank charged you.`}
        leading={null}
        trailing={null}
        {...form.field('originalCents')}
      />
      <TextField
        label={t`Currency`}
        placeholder="EUR"
        maxLength={3}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.field('originalCurrency')}
      />
    </Extra>
  );
}
