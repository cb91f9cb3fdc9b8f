import { useRuntime } from '@mileage/mobile/src/runtime';
import { Button, Section, Text } from '@mileage/mobile/src/ui';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { readRecording } from '../../drives/recording';
import { replay, takeDrive } from '../drive';

export function DriveSection() {
  const runtime = useRuntime();
  const picker = useRef<HTMLInputElement>(null);
  const { mutate, error, isPending, isSuccess } = useMutation({
    networkMode: 'always',
    mutationFn: async (file: File | null) =>
      file ? replay(runtime, await readRecording(file)) : takeDrive(runtime),
  });

  function replayPicked(input: HTMLInputElement) {
    const file = input.files?.[0];
    // So that the same file can be picked again.
    input.value = '';
    if (file) mutate(file);
  }

  const note = isSuccess
    ? 'Played. Any drives in it are under Trips.'
    : 'Each goes through the app’s recorder, shifted to end now.';
  return (
    <Section title="Drive" gap="sm">
      <Button
        variant="secondary"
        label="Drive 3 km and park"
        disabled={isPending}
        onPress={() => mutate(null)}
      />
      <Button
        variant="secondary"
        label="Replay a GPX or JSON file"
        disabled={isPending}
        onPress={() => picker.current?.click()}
      />
      <input
        ref={picker}
        type="file"
        hidden
        aria-label="Recording"
        accept=".gpx,.json"
        onChange={({ currentTarget }) => replayPicked(currentTarget)}
      />
      <Text aria-live="polite" variant="small" tone={error ? 'danger' : 'muted'}>
        {error?.message ?? note}
      </Text>
    </Section>
  );
}
