import { createOcrReader } from '@mileage/server/adapters/ocr/ocr-reader';

/** The real reader, run from its TypeScript source. */
export const createDevReader = () =>
  createOcrReader({
    modelFolder: process.env.RECEIPT_MODEL_FOLDER,
    nodeArguments: ['--import', 'tsx'],
  });
