import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { ArchiveTooLarge } from '@mileage/core/export/archive/zip';
import type { Progress } from '@mileage/core/progress';
import { delay } from 'es-toolkit';
import { useEffect, useRef, useState } from 'react';
import type { SharedFile } from '../../device/file-sharer';
import { useDevice } from '../../runtime';
import { paced } from '../../runtime/paced';
import { confirm, showError, showToast } from '../../ui';

/** iOS would open its share sheet on ours, and close it with ours. */
const SHEET_CLOSING_MS = 300;

export interface Making {
  progress: Progress;
  signal: AbortSignal;
  /** Told how many receipts still wait on a phone. Rejects if the owner would rather wait for them. */
  onMissing: (count: number) => Promise<void>;
}

export type MakeFile = (making: Making) => SharedFile;

/** Makes a file and opens the share sheet. Leaving the screen cancels it. */
export function useFileSharing(makeFile: MakeFile) {
  const { t } = useLingui();
  const { files } = useDevice();
  const [progress, setProgress] = useState<number | null>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  const cancel = () => running.current?.abort();

  const confirmWithout = (count: number) =>
    confirm({
      title: t`Export with receipts missing?`,
      message: t`${plural(count, {
        one: '# receipt hasn’t reached the server. The archive lists it as missing.',
        other: '# receipts haven’t reached the server. The archive lists them as missing.',
      })}`,
      confirmLabel: t`Export anyway`,
      variant: 'primary',
    });

  function reportFailure(error: unknown) {
    if (!(error instanceof ArchiveTooLarge)) return showError(error);
    const message = t`An archive holds at most 4 GB or 65,000 receipts. Export the reports by themselves.`;
    showToast({ message, isError: true });
  }

  async function share(signal: AbortSignal) {
    async function onMissing(count: number) {
      if (count === 0) return;
      if (!(await confirmWithout(count))) cancel();
      await delay(SHEET_CLOSING_MS, { signal });
    }
    await files.share(makeFile({ progress: paced(setProgress, signal), signal, onMissing }));
  }

  async function start() {
    running.current = new AbortController();
    const { signal } = running.current;
    setProgress(0);
    await share(signal).catch((error: unknown) => signal.aborted || reportFailure(error));
    setProgress(null);
  }

  return { start, progress, cancel };
}
