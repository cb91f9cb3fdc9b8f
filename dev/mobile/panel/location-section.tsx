import { useRuntime } from '@mileage/mobile/src/runtime';
import { Section, SegmentedField, SwitchField } from '@mileage/mobile/src/ui';
import { useStore } from 'zustand';
import { locationState } from '../drive';
import type { LocationState } from '../stand-ins/location';

const PERMISSIONS = [
  { value: 'always', label: 'Always' },
  { value: 'while-using', label: 'In use' },
  { value: 'never', label: 'Never' },
] as const;

/** The system's location settings. */
export function LocationSection() {
  const runtime = useRuntime();
  const { answer, permission, canAsk, isEnabled, isPrecise, isBlocked } = useStore(locationState);

  function change(settings: Partial<LocationState>) {
    locationState.setState(settings);
    runtime.wake();
  }

  return (
    <Section title="Location settings">
      <SegmentedField
        label={canAsk ? 'Answer when the app asks' : 'Permission'}
        options={PERMISSIONS}
        value={canAsk ? answer : permission}
        onChange={(chosen) => change(canAsk ? { answer: chosen } : { permission: chosen })}
      />
      <SwitchField
        label="Location services"
        value={isEnabled}
        onChange={(isOn) => change({ isEnabled: isOn })}
      />
      <SwitchField
        label="Precise location"
        value={isPrecise}
        onChange={(isOn) => change({ isPrecise: isOn })}
      />
      <SwitchField
        label="Background activity"
        value={!isBlocked}
        onChange={(isOn) => change({ isBlocked: !isOn })}
      />
    </Section>
  );
}
