import { useLingui } from '@lingui/react/macro';
import { type Charged, saleWithin } from '@mileage/core/payments/amounts';
import { Column } from '../../ui';
import { AmountLine } from './amount-line';

export function ChargedLines({ charged }: { charged: Charged }) {
  const { t } = useLingui();
  return (
    <Column gap="xs">
      <AmountLine label={t`Sale`} cents={saleWithin(charged)} />
      <AmountLine label={t`Sales tax`} cents={charged.taxCents} />
      <AmountLine label={t`Tip`} cents={charged.tipCents} />
    </Column>
  );
}
