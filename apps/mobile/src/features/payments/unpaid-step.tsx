import { useLingui } from '@lingui/react/macro';
import { saleTotals } from '@mileage/core/payments/amounts';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import Nfc from 'lucide-react-native/icons/nfc';
import { useIsOnline } from '../../runtime';
import { Amount, Button, Figure, goBack, Notice, Screen, showError, showToast } from '../../ui';
import { ChargedLines } from './charged-lines';
import { OBSTACLES } from './tap-obstacles';
import type { OpenTap } from './use-tap';

function OutcomeNotice({ outcome }: Pick<OpenTap, 'outcome'>) {
  const { t } = useLingui();
  switch (outcome) {
    case 'approved':
      return null;
    case 'reading':
      return (
        <Notice
          icon={Nfc}
          message={t`Getting ready to read the card. The first time can take a minute.`}
        />
      );
    case 'unknown':
      return (
        <Notice
          tone="warning"
          title={t`Payment pending`}
          message={t`No answer came, so it may have gone through. It will be booked as soon as Stripe confirms it. Trying again here can’t charge twice.`}
        />
      );
    case 'declined':
      return (
        <Notice
          tone="danger"
          title={t`Card declined`}
          message={t`Nothing was charged. Try again, or ask for another card.`}
        />
      );
    case 'not-read':
      return <Notice tone="warning" message={t`No card was read, and nothing was charged.`} />;
    default:
      return <Notice tone="warning" message={t(OBSTACLES[outcome])} />;
  }
}

/** A tap that is under way, or that needs another try. */
export function UnpaidStep({ tap: { sale, outcome, retry, cancel } }: { tap: OpenTap }) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const charged = saleTotals(sale);
  const isReading = outcome === 'reading';
  const isPending = outcome === 'unknown';

  // Leaving cancels a payment that surely wasn't made. Offline, the server does so a little later.
  usePreventRemove(useIsOnline() && !isPending, ({ data }) => {
    void cancel()
      .catch(showError)
      .then((isCanceled) => isCanceled !== false && navigation.dispatch(data.action));
  });

  async function giveUp() {
    if (!isPending || (await cancel())) return goBack();
    showToast({ message: t`It’s too late to cancel this payment.` });
  }

  const footer = (
    <>
      <Button
        icon={Nfc}
        label={isReading ? t`Waiting for the card` : t`Try again`}
        busy={isReading}
        disabled={isReading}
        onPress={retry}
      />
      <Button variant="secondary" label={t`Cancel the payment`} onPress={giveUp} />
    </>
  );
  return (
    <Screen title={t`Tap to Pay`} footer={footer}>
      <Figure label={t`Total`}>
        <Amount variant="figure" cents={charged.grossCents} />
      </Figure>
      <OutcomeNotice outcome={outcome} />
      <ChargedLines charged={charged} />
    </Screen>
  );
}
