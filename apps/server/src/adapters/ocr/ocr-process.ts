// What the reader's child process runs. It is built as an entry point of its own.
import { isPicture } from '@mileage/core/receipts/api';
import { extractReading } from '@mileage/core/receipts/extract';
import sharp from 'sharp';
import type { ReadRequest, ReadResult } from '../../features/receipts/receipt-reader';
import type { ModelFiles } from './model-files';
import { loadModels, type Models } from './models';
import { readPage } from './read-page';
import { readPdf } from './read-pdf';

// No picture comes twice, and one receipt gets one core.
sharp.cache(false);
sharp.concurrency(1);

export interface OcrTask extends ReadRequest {
  modelFiles: ModelFiles;
}

let models: Models | undefined;

export async function readReceipt({ file, modelFiles, ...context }: OcrTask): Promise<ReadResult> {
  const readPicture = async (picture: Uint8Array) =>
    readPage((models ??= await loadModels(modelFiles)), picture);

  if (isPicture(file)) return { reading: extractReading(await readPicture(file), context) };
  const { boxes, picture } = await readPdf(file, readPicture);
  return { reading: extractReading(boxes, context), picture };
}

export { cleanPdf } from '../../features/media/clean-pdf';
