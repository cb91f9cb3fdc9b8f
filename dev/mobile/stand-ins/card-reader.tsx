import type { PaymentState } from '@mileage/core/payments/state';
import type {
  CardReader,
  Charge,
  Obstacle,
  TapOutcome,
} from '@mileage/mobile/src/device/card-reader';
import { Amount, Button, Column, Icon, Sheet, Text } from '@mileage/mobile/src/ui';
import Nfc from 'lucide-react-native/icons/nfc';
import { create } from 'zustand';
import { callDevServer } from '../dev-server';
import { remembered } from './remembered';

type Status = PaymentState['status'];

export const cardReaderState = remembered<{ obstacle: Obstacle | null }>('card-reader', {
  obstacle: null,
});

type Tap = Charge & { finish: (outcome: TapOutcome) => void };
const useTap = create<{ tap: Tap | null }>(() => ({ tap: null }));

const OUTCOMES: Partial<Record<Status, TapOutcome>> = {
  succeeded: 'approved',
  declined: 'declined',
};

/** Stands for the system's sheet and for the customer's card. */
function TapSheet() {
  const { tap } = useTap();
  if (!tap) return null;
  const { clientSecret, amountCents, finish } = tap;

  async function present(outcome: Status) {
    const tapped = { clientSecret, outcome };
    const { status } = await callDevServer<{ status: Status }>('/dev/payments/tap', tapped);
    finish(OUTCOMES[status] ?? 'unknown');
  }

  const footer = (
    <>
      <Button label="Approve" onPress={() => present('succeeded')} />
      <Button variant="secondary" label="Decline" onPress={() => present('declined')} />
      <Button variant="secondary" label="Time out" onPress={() => present('processing')} />
    </>
  );
  return (
    <Sheet title="Stand-in card reader" onClose={() => finish('not-read')} footer={footer}>
      <Column gap="sm">
        <Icon icon={Nfc} size={44} />
        <Amount variant="figure" cents={amountCents} />
        <Text tone="muted">
          Choose what the customer’s card does. After a time-out, settle or fail the payment in the
          dev panel.
        </Text>
      </Column>
    </Sheet>
  );
}

export const sheetCardReader: CardReader = {
  Host: TapSheet,
  async obstacle({ fetchToken }) {
    await fetchToken();
    return cardReaderState.getState().obstacle;
  },
  collect: (_seller, charge) =>
    new Promise((resolve) => {
      const { obstacle } = cardReaderState.getState();
      if (obstacle) return resolve(obstacle);
      function finish(outcome: TapOutcome) {
        useTap.setState({ tap: null });
        resolve(outcome);
      }
      useTap.setState({ tap: { ...charge, finish } });
    }),
};
