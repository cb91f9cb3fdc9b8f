import { useLingui } from '@lingui/react/macro';
import {
  afterKey,
  canCharge,
  MAX_CHARGE,
  type Sale,
  saleTotals,
} from '@mileage/core/payments/amounts';
import { router } from 'expo-router';
import { useBusiness } from '../../runtime';
import {
  Amount,
  Button,
  Column,
  Figure,
  ListRow,
  Screen,
  SwitchField,
  Text,
  useFormat,
} from '../../ui';
import { Keypad } from './keypad';
import { useChargeLimits } from './use-charge-limits';

interface AmountStepProps {
  sale: Sale;
  onAmount: (change: (amount: Sale['saleCents']) => Sale['saleCents']) => void;
  onTaxed: (isTaxed: boolean) => void;
  onNext: () => void;
}

export function AmountStep({ sale, onAmount, onTaxed, onNext }: AmountStepProps) {
  const { t } = useLingui();
  const format = useFormat();
  const limits = useChargeLimits();
  const business = useBusiness();
  const { taxCents, grossCents } = saleTotals(sale);
  const rate = format.rate(business.salesTaxPercent);

  const footer = (
    <>
      {grossCents > MAX_CHARGE && (
        <Text role="alert" variant="small" tone="danger">
          {limits}
        </Text>
      )}
      <Button label={t`Continue`} disabled={!canCharge(grossCents)} onPress={onNext} />
    </>
  );
  return (
    <Screen title={t`Tap to Pay`} footer={footer}>
      <Column>
        <Figure label={t`Sale, before tax`}>
          <Amount aria-live="polite" variant="figure" cents={sale.saleCents} />
        </Figure>
        {business.salesTaxPercent > 0 ? (
          <SwitchField
            label={t`Sales tax (${rate})`}
            hint={format.money(taxCents)}
            value={sale.taxPercent > 0}
            onChange={onTaxed}
          />
        ) : (
          <ListRow
            title={t`No sales tax`}
            trailing={
              <Button
                variant="quiet"
                label={t`Set a rate`}
                onPress={() => router.push(`/settings/business/${business.id}`)}
              />
            }
          />
        )}
        <Keypad onKey={(key) => onAmount((amount) => afterKey(amount, key))} />
      </Column>
    </Screen>
  );
}
