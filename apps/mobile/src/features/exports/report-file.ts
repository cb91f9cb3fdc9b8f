import { MILEAGE_WORDS } from '@mileage/core/export/mileage/words';
import { stage } from '@mileage/core/progress';
import { reportFileName } from '@mileage/core/export/report';
import { YEAR_WORDS } from '@mileage/core/export/year/words';
import type { SharedFile } from '../../device/file-sharer';
import { type ExportRequest, readMileageReport, readYearReport, type ReportTools } from './reports';

const KINDS = {
  year: { words: YEAR_WORDS, read: readYearReport },
  mileage: { words: MILEAGE_WORDS, read: readMileageReport },
};

// Reading the books is half the work of a CSV, but little beside typesetting.
const FORMATS = {
  csv: { mimeType: 'text/csv', readingShare: 0.5 },
  pdf: { mimeType: 'application/pdf', readingShare: 0.05 },
};

export interface ReportRequest extends ExportRequest {
  kind: keyof typeof KINDS;
  format: keyof typeof FORMATS;
}

export const reportName = ({ kind, format, ...head }: ReportRequest) =>
  reportFileName(head, KINDS[kind].words[head.language].title, format);

/** A report as a file, made from the phone's own books when it is filled. */
export function reportFile(request: ReportRequest, tools: ReportTools): SharedFile {
  const { mimeType, readingShare } = FORMATS[request.format];
  return {
    name: reportName(request),
    mimeType,
    async fill(write) {
      const progress = stage(tools.progress, 0, readingShare);
      const report = await KINDS[request.kind].read(request, { ...tools, progress });
      await report[request.format]({ write, progress: stage(tools.progress, readingShare, 1) });
    },
  };
}
