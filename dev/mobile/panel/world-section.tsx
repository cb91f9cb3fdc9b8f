import { DAY_MS } from '@mileage/core/day';
import { useRuntime } from '@mileage/mobile/src/runtime';
import { Button, Row, Section, SwitchField, Text } from '@mileage/mobile/src/ui';
import { useStore } from 'zustand';
import { setClockOffset } from '../dev-server';
import { clockState } from '../stand-ins/clock';
import { networkState } from '../stand-ins/network';

export function WorldSection() {
  const runtime = useRuntime();
  const { isOnline } = useStore(networkState);
  const { offsetMs } = useStore(clockState);
  const moveClockTo = (offset: number) => setClockOffset(offset).then(runtime.wake);
  return (
    <Section title="Network and clock" gap="sm">
      <SwitchField
        label="Go offline"
        value={!isOnline}
        onChange={(isOffline) => networkState.setState({ isOnline: !isOffline })}
      />
      <Text variant="small" tone="muted">
        {offsetMs === 0
          ? 'The phone and the server keep real time.'
          : `The phone and the server are ${Math.round(offsetMs / DAY_MS)} days ahead.`}
      </Text>
      <Row gap="xl" wrap>
        <Button variant="quiet" label="+1 day" onPress={() => moveClockTo(offsetMs + DAY_MS)} />
        <Button
          variant="quiet"
          label="+8 days"
          onPress={() => moveClockTo(offsetMs + 8 * DAY_MS)}
        />
        <Button variant="quiet" label="Real time" onPress={() => moveClockTo(0)} />
      </Row>
    </Section>
  );
}
