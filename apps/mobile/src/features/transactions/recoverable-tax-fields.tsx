import { useLingui } from '@lingui/react/macro';
import { cents } from '@mileage/core/money';
import {
  type CanadianSalesTax,
  NO_TAX,
  rateBehind,
  taxesWithin,
} from '@mileage/core/tax/canadian-sales-tax';
import { compact } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { AmountField, Chip, Row, SegmentedField, useFormat } from '../../ui';
import type { EntryForm } from './use-entry-form';
import { useTaxOptions } from './use-tax-options';

type TaxChoice = CanadianSalesTax | 'other';

interface TaxAmountProps {
  form: EntryForm;
  warning?: string;
}

export function CanadianTaxAmounts({ form, warning }: TaxAmountProps) {
  const { t } = useLingui();
  return (
    <>
      <AmountField label={t`GST or HST`} warning={warning} {...form.field('gstCents')} />
      <AmountField label={t`QST`} {...form.field('qstCents')} />
      <AmountField label={t`PST or other sales tax`} {...form.field('otherTaxCents')} />
    </>
  );
}

/** A registrant's taxes: one tap works out their own province's, which then follow the amount. */
export function RecoverableTaxFields({
  form,
  usual,
  warning,
}: TaxAmountProps & { usual: CanadianSalesTax }) {
  const { t } = useLingui();
  const format = useFormat();
  const taxes = useTaxOptions();
  const typed = (name: 'amountCents' | 'gstCents' | 'qstCents') => cents(form.values[name] || 0);
  const [total, gstCents, qstCents] = [typed('amountCents'), typed('gstCents'), typed('qstCents')];
  const [chosen, choose] = useState<TaxChoice>();
  const found = !form.values.otherTaxCents && rateBehind(total, { gstCents, qstCents });
  const shown = chosen ?? (found === usual || found === NO_TAX ? found : 'other');
  // Once in view, the amounts stay while they are retyped.
  if (shown === 'other' && !chosen) choose(shown);

  function fillIn(rate: CanadianSalesTax) {
    const within = taxesWithin(total, rate);
    form.field('gstCents').onChange(within.gstCents || null);
    form.field('qstCents').onChange(within.qstCents || null);
    form.field('otherTaxCents').onChange(null);
  }
  const followAmount = useEffectEvent(fillIn);
  useEffect(() => {
    if (chosen && chosen !== 'other') followAmount(chosen);
  }, [chosen, total]);

  const price = format.money(cents(total - gstCents - qstCents));
  const working = compact([
    t`${price} before tax`,
    `${usual.name === 'hst' ? t`HST` : t`GST`} ${format.money(gstCents)}`,
    qstCents > 0 && `${t`QST`} ${format.money(qstCents)}`,
  ]);
  return (
    <>
      <SegmentedField<TaxChoice>
        label={t`Tax in the amount`}
        options={[
          { value: NO_TAX, label: t({ message: 'None', context: 'tax' }) },
          { value: usual, label: taxes.name(usual) },
          { value: 'other', label: t({ message: 'Other', context: 'tax' }) },
        ]}
        hint={shown === usual && total > 0 ? working.join(' · ') : undefined}
        warning={warning}
        value={shown}
        onChange={choose}
      />
      {shown === 'other' && (
        <>
          <Row gap="sm" wrap>
            {taxes.options
              .filter(({ value }) => value !== usual && value !== NO_TAX)
              .map(({ value, label }) => (
                <Chip
                  key={label}
                  label={label}
                  selected={value === found}
                  onPress={() => fillIn(value)}
                />
              ))}
          </Row>
          <CanadianTaxAmounts form={form} />
        </>
      )}
    </>
  );
}
