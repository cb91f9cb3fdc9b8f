import type { WritePdf } from '@mileage/core/export/pdf/document';
import { useEffect, useRef, useState } from 'react';
import { useDevice, useStore } from '../../runtime';
import { useFormat } from '../../ui';
import { paced } from '../../runtime/paced';
import { reportFile, type ReportRequest } from './report-file';

export type ExportChoice = Omit<ReportRequest, 'language' | 'createdAt'>;

// pdfkit and its fonts are large, so they load with the first PDF.
const writePdf: WritePdf = async (document, output) =>
  (await import('./pdf/pdf-writer')).writePdf(document, output);

/** Makes a file and opens the share sheet. Leaving the screen cancels it. */
export function useExport() {
  const store = useStore();
  const { clock, files } = useDevice();
  const { language } = useFormat();
  const [progress, setProgress] = useState<number | null>(null);
  const running = useRef<AbortController>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function start(choice: ExportChoice) {
    const { signal } = (running.current = new AbortController());
    const request = { ...choice, language, createdAt: clock.now() };
    const tools = { reader: store, writePdf, progress: paced(setProgress, signal) };
    setProgress(0);
    try {
      await files.share(reportFile(request, tools));
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      setProgress(null);
    }
  }

  return { start, progress, cancel: () => running.current?.abort() };
}
