import type { Progress } from '@mileage/core/progress';
import { useState } from 'react';
import { Column, ProgressBar, Row, Text, useFormat } from '../../ui';
import { paced } from '../../runtime/paced';

/** Runs long work at a pace that the screen can follow. `bar` is null when nothing runs. */
export function useProgress() {
  const format = useFormat();
  const [progress, setProgress] = useState<{ label: string; done: number } | null>(null);

  async function track<Result>(label: string, work: (progress: Progress) => Promise<Result>) {
    setProgress({ label, done: 0 });
    // Drawing only at each whole percent leaves the time to the work.
    const onProgress = (share: number) => {
      const done = Math.floor(share * 100) / 100;
      setProgress((shown) => (shown?.done === done ? shown : { label, done }));
    };
    try {
      return await work(paced(onProgress));
    } finally {
      setProgress(null);
    }
  }

  const bar = progress && (
    <Column gap="sm">
      <Row justify="space-between" gap="md">
        <Text variant="strong">{progress.label}</Text>
        <Text tone="muted" tabular>
          {format.percent(progress.done)}
        </Text>
      </Row>
      <ProgressBar label={progress.label} value={progress.done} />
    </Column>
  );
  return { bar, track };
}
