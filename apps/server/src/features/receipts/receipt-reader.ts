import type { ReadingContext } from '@mileage/core/receipts/extract';
import type { Reading } from '@mileage/core/receipts/reading';

export interface ReadRequest extends ReadingContext {
  /** A photo or a PDF. */
  file: Uint8Array;
}

export interface ReadResult {
  reading: Reading;
  /** For a PDF, a JPEG of its first pages. */
  picture?: Uint8Array;
}

export interface ReceiptReader {
  /** Rejects if the file can't be opened, or takes too long. */
  read(request: ReadRequest): Promise<ReadResult>;
  /** The PDF without any location. Null if it is too damaged, or takes too long, to be sure of that. */
  cleanPdf(file: Uint8Array): Promise<Uint8Array | null>;
  close(): Promise<void>;
}
