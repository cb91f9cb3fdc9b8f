import { useLingui } from '@lingui/react/macro';
import { percentOf, ZERO } from '@mileage/core/money';
import { canCharge, Sale, saleTotals } from '@mileage/core/payments/amounts';
import { usePreventRemove } from 'expo-router/react-navigation';
import Nfc from 'lucide-react-native/icons/nfc';
import { useState } from 'react';
import { Platform } from 'react-native';
import { Amount, AmountField, Button, Figure, Notice, Screen, Section, useFormat } from '../../ui';
import { ChargedLines } from './charged-lines';
import { type TipChoice, TipTiles } from './tip-tiles';
import { useChargeLimits } from './use-charge-limits';

interface TipStepProps {
  sale: Sale;
  onBack: () => void;
  onCharge: (sale: Sale) => unknown;
}

/** The screen that the owner turns towards the customer. */
export function TipStep({ sale, onBack, onCharge }: TipStepProps) {
  const { t } = useLingui();
  const format = useFormat();
  const limits = useChargeLimits();
  const [percent, setPercent] = useState<TipChoice>(0);
  const [typed, setTyped] = useState<number | null>(null);
  usePreventRemove(true, onBack);

  const tip = percent === 'other' ? (typed ?? 0) : percentOf(sale.saleCents, percent);
  const { data: tipCents = ZERO, success: isTipValid } = Sale.shape.tipCents.safeParse(tip);
  const charged = saleTotals({ ...sale, tipCents });
  const total = format.money(charged.grossCents);
  const isValid = isTipValid && canCharge(charged.grossCents);
  const problem = Number.isNaN(tip) ? t`Enter a number, such as 12.50.` : limits;
  const howToTap =
    Platform.OS === 'android'
      ? t`When asked, hold the card or phone flat against the back of this phone until the check mark shows.`
      : t`When asked, hold the card or phone flat against the top of this phone until the check mark shows.`;

  const footer = (
    <Button
      icon={Nfc}
      label={t`Charge ${total}`}
      disabled={!isValid}
      onPress={() => onCharge({ ...sale, tipCents })}
    />
  );
  return (
    <Screen title={t`Tap to Pay`} footer={footer}>
      <Figure label={t`Total`}>
        <Amount aria-live="polite" variant="figure" cents={charged.grossCents} />
      </Figure>
      <Section title={t`Add a tip?`} gap="lg">
        <TipTiles saleCents={sale.saleCents} value={percent} onChange={setPercent} />
        {percent === 'other' && (
          <AmountField
            autoFocus
            label={t`Tip amount`}
            value={typed}
            onChange={setTyped}
            error={isValid ? undefined : problem}
          />
        )}
        <ChargedLines charged={charged} />
      </Section>
      <Notice icon={Nfc} message={howToTap} />
    </Screen>
  );
}
