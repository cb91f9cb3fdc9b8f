import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { ArchiveTooLarge } from '@mileage/core/export/archive/zip';
import type { WritePdf } from '@mileage/core/export/pdf/document';
import { useEffect, useRef, useState } from 'react';
import { useApi, useDevice, useStore } from '../../runtime';
import { showError, showToast, useFormat } from '../../ui';
import { fetchReceiptFile } from '../receipts/files';
import { archiveFile } from './archive-file';
import { paced } from '../../runtime/paced';
import { reportFile, type ReportRequest } from './report-file';

export interface ExportChoice extends Omit<ReportRequest, 'kind' | 'language' | 'createdAt'> {
  kind: ReportRequest['kind'] | 'archive';
}

// pdfkit and its fonts are large, so they load with the first PDF.
const writePdf: WritePdf = async (document, output) =>
  (await import('./pdf/pdf-writer')).writePdf(document, output);

/** Makes a file and opens the share sheet. Leaving the screen cancels it. */
export function useExport() {
  const { t } = useLingui();
  const store = useStore();
  const api = useApi();
  const { clock, files } = useDevice();
  const { language } = useFormat();
  const [progress, setProgress] = useState<number | null>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  function reportMissing(count: number) {
    const message = t`${plural(count, {
      one: '# receipt is still on another phone. The archive lists it as missing.',
      other: '# receipts are still on another phone. The archive lists them as missing.',
    })}`;
    showToast({ message, isError: true });
  }

  function reportFailure(error: unknown) {
    if (!(error instanceof ArchiveTooLarge)) return showError(error);
    const message = t`An archive holds at most 4 GB or 65,000 receipts. Export the reports by themselves.`;
    showToast({ message, isError: true });
  }

  async function share({ kind, ...choice }: ExportChoice, signal: AbortSignal) {
    const request = { ...choice, language, createdAt: clock.now() };
    const tools = { reader: store, writePdf, progress: paced(setProgress, signal) };
    if (kind !== 'archive') return files.share(reportFile({ ...request, kind }, tools));

    let missingCount = 0;
    const archive = archiveFile(request, {
      ...tools,
      fetchReceipt: (id) => fetchReceiptFile({ store, api }, id, { signal }),
      onMissing: (count) => (missingCount = count),
    });
    await files.share(archive);
    // Only now, or the share sheet would cover the message.
    if (missingCount > 0) reportMissing(missingCount);
  }

  async function start(choice: ExportChoice) {
    running.current = new AbortController();
    const { signal } = running.current;
    setProgress(0);
    await share(choice, signal).catch((error: unknown) => signal.aborted || reportFailure(error));
    setProgress(null);
  }

  return { start, progress, cancel: () => running.current?.abort() };
}
