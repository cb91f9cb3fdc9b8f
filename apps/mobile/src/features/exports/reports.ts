import { type CsvDialect, writeCsv } from '@mileage/core/export/csv';
import { mileageCsv } from '@mileage/core/export/mileage/mileage-csv';
import { mileageDocument } from '@mileage/core/export/mileage/mileage-document';
import { mileageLog } from '@mileage/core/export/mileage/mileage-log';
import type { Output } from '@mileage/core/export/output';
import type { WritePdf } from '@mileage/core/export/pdf/document';
import { type Progress, stage } from '@mileage/core/progress';
import type { ReportHead } from '@mileage/core/export/report';
import { yearCsv } from '@mileage/core/export/year/year-csv';
import { yearDocument } from '@mileage/core/export/year/year-document';
import { yearRecords } from '@mileage/core/export/year/year-records';
import type { Reader } from '../../db/store';
import { getMileageYear } from '../mileage-year/queries';
import { listPlaces } from '../places/queries';
import { findDuplicatesAmong } from '../readiness/duplicates';
import { listYearEntries } from '../transactions/year-entries';
import { getYearBooks } from './queries';

export interface ExportRequest extends ReportHead {
  dialect: CsvDialect;
}

export interface ReportTools {
  reader: Reader;
  writePdf: WritePdf;
  progress: Progress;
}

// Each of these reads the books once, and can then write its report in either format.

export async function readYearReport(
  request: ExportRequest,
  { reader, writePdf, progress }: ReportTools,
) {
  const { business, year } = request;
  const entries = await listYearEntries(reader, business.id, year, stage(progress, 0, 0.6));
  const books = await getYearBooks(reader, request, entries);
  const records = await yearRecords(books, stage(progress, 0.6, 1));
  const duplicates = await findDuplicatesAmong(reader, request, entries, stage(progress, 1, 1));
  return {
    books,
    csv: (output: Output) => writeCsv(yearCsv(records, duplicates), request.dialect, output),
    pdf: (output: Output) => writePdf(yearDocument(records, duplicates), output),
  };
}

export async function readMileageReport(
  request: ExportRequest,
  { reader, writePdf, progress }: ReportTools,
) {
  const year = await getMileageYear(
    reader,
    request.business,
    request.year,
    stage(progress, 0, 0.8),
  );
  const places = await listPlaces(reader, request.business.id);
  const log = await mileageLog(request, year, places, stage(progress, 0.8, 1));
  return {
    csv: (output: Output) => writeCsv(mileageCsv(log), request.dialect, output),
    pdf: (output: Output) => writePdf(mileageDocument(log), output),
  };
}
