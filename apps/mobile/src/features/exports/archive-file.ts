import { Refusal, type RefusalCode } from '@mileage/core/api/refusal';
import { writeArchive } from '@mileage/core/export/archive/write-archive';
import { stage } from '@mileage/core/progress';
import { reportFileName } from '@mileage/core/export/report';
import { APPENDIX_WORDS } from '@mileage/core/export/year/appendix-words';
import type { Id } from '@mileage/core/id';
import { retry } from 'es-toolkit';
import { Unreachable } from '../../api/client';
import type { SharedFile } from '../../device/file-sharer';
import { reportName } from './report-file';
import { type ExportRequest, readMileageReport, readYearReport, type ReportTools } from './reports';
import type { Making } from './use-file-sharing';

const RETRY_DELAY_MS = 1000;
/** The server limits requests by the minute, and a year of receipts can reach that limit. */
const RETRIES_WHEN_LIMITED = 70;
const RETRIES_WHEN_UNREACHABLE = 1;

interface ArchiveTools extends ReportTools, Pick<Making, 'onMissing'> {
  fetchReceipt: (id: Id) => Promise<Uint8Array>;
}

const isRefusal = (error: unknown, code: RefusalCode) =>
  error instanceof Refusal && error.code === code;

/** One dropped request among thousands shouldn't cost the whole archive. */
export async function fetchPatiently(fetchFile: () => Promise<Uint8Array>) {
  try {
    return await retry(fetchFile, {
      delay: RETRY_DELAY_MS,
      retries: RETRIES_WHEN_LIMITED,
      shouldRetry: (error, attempt) =>
        isRefusal(error, 'too-many-requests') ||
        (error instanceof Unreachable && attempt < RETRIES_WHEN_UNREACHABLE),
    });
  } catch (error) {
    if (isRefusal(error, 'not-found')) return null;
    throw error;
  }
}

/** Both reports in both formats, and every receipt, as one ZIP. */
export const archiveFile = (request: ExportRequest, tools: ArchiveTools): SharedFile => ({
  name: reportFileName(request, APPENDIX_WORDS[request.language].archive, 'zip'),
  mimeType: 'application/zip',
  async fill(write) {
    const read = {
      year: await readYearReport(request, { ...tools, progress: stage(tools.progress, 0, 0.02) }),
      mileage: await readMileageReport(request, {
        ...tools,
        progress: stage(tools.progress, 0.02, 0.04),
      }),
    };
    const reports = (['year', 'mileage'] as const).flatMap((kind) =>
      (['pdf', 'csv'] as const).map((format) => ({
        name: reportName({ ...request, kind, format }),
        write: read[kind][format],
      })),
    );
    const fetchReceipt = (id: Id) => fetchPatiently(() => tools.fetchReceipt(id));
    const { missingCount } = await writeArchive(
      { books: read.year.books, reports, fetchReceipt },
      { write, progress: stage(tools.progress, 0.04, 1) },
    );
    await tools.onMissing(missingCount);
  },
});
