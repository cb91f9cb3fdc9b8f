import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import type { LoadFont } from '@mileage/core/export/pdf/fonts';
import { pdfWriter } from '@mileage/core/export/pdf/write-pdf';
import type { Reader } from '../../apps/mobile/src/db/store';
import type { SharedFile } from '../../apps/mobile/src/device/file-sharer';
import { reportFile, type ReportRequest } from '../../apps/mobile/src/features/exports/report-file';

const { resolve } = createRequire(new URL('../../apps/mobile/', import.meta.url));

const FONT_FILES = {
  regular: '@expo-google-fonts/archivo/400Regular/Archivo_400Regular.ttf',
  semibold: '@expo-google-fonts/archivo/600SemiBold/Archivo_600SemiBold.ttf',
  extrabold: '@expo-google-fonts/archivo/800ExtraBold/Archivo_800ExtraBold.ttf',
  extended: 'dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf',
  chinese: '@expo-google-fonts/noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
};

/** The app's own fonts, read from their packages. */
export const loadFont: LoadFont = (name) => readFile(resolve(FONT_FILES[name]));

export const reportTools = (reader: Reader) => ({
  reader,
  writePdf: pdfWriter(loadFont),
  progress: async () => {},
});

export async function bytesOf(file: SharedFile) {
  const chunks: Uint8Array[] = [];
  await file.fill((chunk) => chunks.push(chunk));
  return Buffer.concat(chunks);
}

type Request = Partial<ReportRequest> & Pick<ReportRequest, 'business'>;

/** The year records of 2026 as an English CSV, unless `request` says otherwise. */
export const reportRequest = (request: Request): ReportRequest => ({
  year: 2026,
  kind: 'year',
  format: 'csv',
  dialect: 'standard',
  language: 'en',
  createdAt: Date.UTC(2027, 0, 15, 17),
  ...request,
});

export const exportReport = (reader: Reader, request: Request) =>
  bytesOf(reportFile(reportRequest(request), reportTools(reader)));
