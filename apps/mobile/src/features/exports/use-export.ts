import type { WritePdf } from '@mileage/core/export/pdf/document';
import { useApi, useDevice, useStore } from '../../runtime';
import { useFormat } from '../../ui';
import { fetchReceiptFile } from '../receipts/files';
import { archiveFile } from './archive-file';
import { loadMakers } from './pdf/load-makers';
import { reportFile, type ReportRequest } from './report-file';
import type { MakeFile } from './use-file-sharing';

export interface ExportChoice extends Omit<ReportRequest, 'kind' | 'language' | 'createdAt'> {
  kind: ReportRequest['kind'] | 'archive';
}

const writePdf: WritePdf = async (document, output) =>
  (await loadMakers()).writePdf(document, output);

export function useExport({ kind, ...choice }: ExportChoice): MakeFile {
  const store = useStore();
  const api = useApi();
  const { clock } = useDevice();
  const { language } = useFormat();

  return ({ progress, signal, onMissing }) => {
    const request = { ...choice, language, createdAt: clock.now() };
    const tools = { reader: store, writePdf, progress };
    if (kind !== 'archive') return reportFile({ ...request, kind }, tools);
    return archiveFile(request, {
      ...tools,
      fetchReceipt: (id) => fetchReceiptFile({ store, api }, id, { signal }),
      onMissing,
    });
  };
}
