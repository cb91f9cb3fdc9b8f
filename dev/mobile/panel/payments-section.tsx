import type { Obstacle } from '@mileage/mobile/src/device/card-reader';
import { currentBusiness } from '@mileage/mobile/src/features/businesses/current';
import { useRuntime } from '@mileage/mobile/src/runtime';
import {
  Button,
  type Option,
  Row,
  Section,
  Segmented,
  showToast,
  space,
  Text,
} from '@mileage/mobile/src/ui';
import { delay } from 'es-toolkit';
import { useStore } from 'zustand';
import { PROCESSOR_CONTROLS } from '../../processor-controls';
import { callDevServer } from '../dev-server';
import { cardReaderState } from '../stand-ins/card-reader';

const PHONES: Option<Obstacle | null>[] = [
  { value: null, label: 'Has NFC' },
  { value: 'no-nfc', label: 'No NFC' },
  { value: 'old-system', label: 'Old OS' },
];

/** Usually long enough for the server's job to handle the processor's event. */
const EVENT_DELAY_MS = 500;

export function PaymentsSection() {
  const runtime = useRuntime();

  async function send(control: string) {
    const books = await runtime.books();
    const business = books && (await currentBusiness(books.store));
    if (!books || !business) return showToast({ message: 'Sign in and add a business first.' });
    const request = { control, userId: books.userId, businessId: business.id };
    showToast(await callDevServer<{ message: string }>('/dev/payments', request));
    await delay(EVENT_DELAY_MS);
    await books.sync.now();
  }

  return (
    <Section title="Payment processor" gap="sm">
      <Segmented
        label="This phone"
        options={PHONES}
        value={useStore(cardReaderState).obstacle}
        onChange={(obstacle) => cardReaderState.setState({ obstacle })}
      />
      <Text variant="small" tone="muted">
        Each acts on the latest payment that it can. Bank transfers and timed-out taps are pending.
      </Text>
      <Row wrap style={{ columnGap: space.xl }}>
        {Object.entries(PROCESSOR_CONTROLS).map(([control, label]) => (
          <Button key={control} variant="quiet" label={label} onPress={() => send(control)} />
        ))}
      </Row>
    </Section>
  );
}
