import { Section, Text } from '@mileage/mobile/src/ui';
import { useStore } from 'zustand';
import { screenGuardState } from '../stand-ins/screen-guard';

export function ScreenshotSection() {
  const { isBlocked } = useStore(screenGuardState);
  return (
    <Section title="Screenshots">
      <Text variant="small" tone="muted">
        {`On a phone, a screenshot of this screen would be ${isBlocked ? 'blocked' : 'allowed'}.`}
      </Text>
    </Section>
  );
}
