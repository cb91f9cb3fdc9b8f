import { type CsvDialect, writeCsv } from '@mileage/core/export/csv';
import { mileageCsv } from '@mileage/core/export/mileage/mileage-csv';
import { mileageDocument } from '@mileage/core/export/mileage/mileage-document';
import { mileageLog } from '@mileage/core/export/mileage/mileage-log';
import { MILEAGE_WORDS } from '@mileage/core/export/mileage/words';
import type { Output } from '@mileage/core/export/output';
import type { WritePdf } from '@mileage/core/export/pdf/document';
import { type Progress, stage } from '@mileage/core/progress';
import { reportFileName, type ReportHead } from '@mileage/core/export/report';
import { YEAR_WORDS } from '@mileage/core/export/year/words';
import { yearCsv } from '@mileage/core/export/year/year-csv';
import { yearDocument } from '@mileage/core/export/year/year-document';
import { yearRecords } from '@mileage/core/export/year/year-records';
import type { Reader } from '../../db/store';
import type { SharedFile } from '../../device/file-sharer';
import { getMileageYear } from '../mileage-year/queries';
import { getYearBooks } from './queries';

export interface ReportRequest extends ReportHead {
  kind: 'year' | 'mileage';
  format: 'pdf' | 'csv';
  dialect: CsvDialect;
}

export interface ReportTools {
  reader: Reader;
  writePdf: WritePdf;
  progress: Progress;
}

/** How much of the work is reading the books. Typesetting takes far longer than writing a CSV. */
const READING_SHARE = { csv: 0.5, pdf: 0.05 };

const MIME_TYPES = { csv: 'text/csv', pdf: 'application/pdf' };
const WORDS = { year: YEAR_WORDS, mileage: MILEAGE_WORDS };

async function writeYearRecords(request: ReportRequest, tools: ReportTools, output: Output) {
  const books = await getYearBooks(tools.reader, request, stage(tools.progress, 0, 0.6));
  const records = await yearRecords(books, stage(tools.progress, 0.6, 1));
  if (request.format === 'csv') await writeCsv(yearCsv(records), request.dialect, output);
  else await tools.writePdf(yearDocument(records), output);
}

async function writeMileageLog(request: ReportRequest, tools: ReportTools, output: Output) {
  const { reader, progress } = tools;
  const trips = await getMileageYear(
    reader,
    request.business,
    request.year,
    stage(progress, 0, 0.8),
  );
  await progress(0.9);
  const log = mileageLog(request, trips);
  if (request.format === 'csv') await writeCsv(mileageCsv(log), request.dialect, output);
  else await tools.writePdf(mileageDocument(log), output);
}

/** A report as a file, made from the phone's own books when it is filled. */
export function reportFile(request: ReportRequest, tools: ReportTools): SharedFile {
  const { kind, format, language } = request;
  const writeReport = kind === 'year' ? writeYearRecords : writeMileageLog;
  const reading = stage(tools.progress, 0, READING_SHARE[format]);
  const writing = stage(tools.progress, READING_SHARE[format], 1);
  return {
    name: reportFileName(request, WORDS[kind][language].title, format),
    mimeType: MIME_TYPES[format],
    fill: (write) =>
      writeReport(request, { ...tools, progress: reading }, { write, progress: writing }),
  };
}
