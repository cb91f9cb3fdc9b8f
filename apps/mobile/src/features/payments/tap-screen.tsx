import { useLingui } from '@lingui/react/macro';
import { ZERO } from '@mileage/core/money';
import { saleTotals } from '@mileage/core/payments/amounts';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';
import { useBusiness } from '../../runtime';
import { Amount, Button, Column, Figure, goBack, Icon, Notice, Screen } from '../../ui';
import { AmountStep } from './amount-step';
import { ChargedLines } from './charged-lines';
import { ReceiptForm } from './receipt-form';
import { useTapObstacle } from './tap-obstacles';
import { TipStep } from './tip-step';
import { UnpaidStep } from './unpaid-step';
import { type OpenTap, useTap } from './use-tap';

function PaidStep({ tap }: { tap: OpenTap }) {
  const { t } = useLingui();
  const charged = saleTotals(tap.sale);
  return (
    <Screen title={t`Tap to Pay`} footer={<Button label={t`Done`} onPress={goBack} />}>
      <Column role="alert" gap="md">
        <Icon icon={CircleCheck} tone="income" size={44} />
        <Figure label={t`Payment received`}>
          <Amount variant="figure" tone="income" cents={charged.grossCents} />
        </Figure>
      </Column>
      <ChargedLines charged={charged} />
      <ReceiptForm paymentId={tap.paymentId} />
    </Screen>
  );
}

/** Amount, tip, tap and receipt. */
export function TapScreen() {
  const { t } = useLingui();
  const { salesTaxPercent } = useBusiness();
  const obstacle = useTapObstacle();
  const { tap, charge } = useTap();
  const [saleCents, setSaleCents] = useState(ZERO);
  const [isTaxed, setIsTaxed] = useState(true);
  const [isTipping, setIsTipping] = useState(false);
  const sale = { saleCents, taxPercent: isTaxed ? salesTaxPercent : 0, tipCents: ZERO };

  if (tap) return tap.outcome === 'approved' ? <PaidStep tap={tap} /> : <UnpaidStep tap={tap} />;
  if (isTipping)
    return <TipStep sale={sale} onBack={() => setIsTipping(false)} onCharge={charge} />;
  if (obstacle) {
    return (
      <Screen title={t`Tap to Pay`}>
        <Notice {...obstacle} />
      </Screen>
    );
  }
  return (
    <AmountStep
      sale={sale}
      onAmount={setSaleCents}
      onTaxed={setIsTaxed}
      onNext={() => setIsTipping(true)}
    />
  );
}
