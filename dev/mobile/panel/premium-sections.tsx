import { useRuntime } from '@mileage/mobile/src/runtime';
import { Button, Row, Section, space, Text } from '@mileage/mobile/src/ui';
import { delay } from 'es-toolkit';
import { useStore } from 'zustand';
import { callDevServer } from '../dev-server';

/** Time for the server to handle the stand-in's webhook. */
const WEBHOOK_MS = 700;

interface VendorSectionProps {
  title: string;
  about: string;
  path: `/dev/${string}`;
  /** Each button's label, by the action that it sends. */
  labels: Record<string, string>;
}

function VendorSection({ title, about, path, labels }: VendorSectionProps) {
  const runtime = useRuntime();
  const userId = useStore(runtime.account.state, ({ session }) => session?.user.id);
  if (!userId) return null;

  async function send(action: string) {
    await callDevServer(path, { action, userId });
    await delay(WEBHOOK_MS);
    runtime.wake();
  }

  return (
    <Section title={title} gap="sm">
      <Text variant="small" tone="muted">
        {about}
      </Text>
      <Row wrap style={{ columnGap: space.xl }}>
        {Object.entries(labels).map(([action, label]) => (
          <Button key={action} variant="quiet" label={label} onPress={() => send(action)} />
        ))}
      </Row>
    </Section>
  );
}

export const PremiumSection = () => (
  <VendorSection
    title="App store"
    about="What the store does to this owner’s subscription."
    path="/dev/billing"
    labels={{ subscribe: 'Make premium', failRenewal: 'Fail a renewal', expire: 'Expire now' }}
  />
);

export const BankSection = () => (
  <VendorSection
    title="Bank"
    about="What happens at the bank, once it is linked under More."
    path="/dev/bank"
    labels={{
      postSamples: 'Post 3 lines',
      changeLatest: 'Change the last',
      withdrawLatest: 'Remove the last',
      failLogin: 'Break the login',
      startOutage: 'Start an outage',
      endOutage: 'End the outage',
    }}
  />
);
