import { useLingui } from '@lingui/react/macro';
import { TAXES } from '@mileage/core/books/entry-form';
import { taxedAmount } from '@mileage/core/books/sharing';
import { cents } from '@mileage/core/money';
import {
  type CanadianSalesTax,
  NO_TAX,
  rateBehind,
  taxesWithin,
} from '@mileage/core/tax/canadian-sales-tax';
import { compact } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { Button, Chip, Row, SegmentedField, space, useFormat } from '../../ui';
import { CanadianTaxAmounts, type TaxAmountProps } from './tax-amounts';
import { useTaxOptions } from './use-tax-options';

type TaxChoice = CanadianSalesTax | 'other';

/** A registrant's taxes: one tap works out their own province's, which then follow the amount. */
export function RecoverableTaxFields({
  form,
  usual,
  warning,
}: TaxAmountProps & { usual: CanadianSalesTax }) {
  const { t } = useLingui();
  const format = useFormat();
  const taxes = useTaxOptions();
  const typed = (amount: number | null) => cents(amount || 0);
  const { values } = form;
  const total = taxedAmount(typed(values.amountCents), values.parts ?? []);
  const otherCents = typed(values.otherTaxCents);
  const [gstCents, qstCents] = [typed(values.gstCents), typed(values.qstCents)];
  const [chosen, choose] = useState<TaxChoice>();
  const found = otherCents === 0 && rateBehind(total, { gstCents, qstCents });
  const shown = chosen ?? (found === usual || found === NO_TAX ? found : 'other');
  const priceCents = cents(total - gstCents - qstCents - otherCents);
  const error = TAXES.map((name) => form.field(name).error).find(Boolean);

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

  const price = format.money(priceCents);
  const working = compact([
    priceCents > 0 && t`${price} before tax`,
    gstCents > 0 && `${qstCents > 0 ? t`GST` : t`GST or HST`} ${format.money(gstCents)}`,
    qstCents > 0 && `${t`QST`} ${format.money(qstCents)}`,
    otherCents > 0 && `${t`PST or other sales tax`} ${format.money(otherCents)}`,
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
        hint={priceCents !== total ? working.join(' · ') : undefined}
        error={chosen === 'other' ? undefined : error}
        warning={warning}
        value={shown}
        onChange={choose}
      />
      {shown === 'other' && !chosen && (
        <Row style={{ marginVertical: -space.md }}>
          <Button variant="quiet" label={t`Edit the taxes`} onPress={() => choose('other')} />
        </Row>
      )}
      {chosen === 'other' && (
        <>
          <Row wrap style={{ columnGap: space.sm }}>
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
