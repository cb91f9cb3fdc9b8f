import { Refusal } from '../api/refusal';
import type { Receipt } from '../records/receipt';

export const MAX_FILE_BYTES = 15 * 1024 * 1024;
export const MAX_PICTURE_PIXELS = 60_000_000;
/** Small print is still sharp at this size, so a larger picture is scaled down to it. */
const KEPT_PICTURE_PIXELS = 6_000_000;

/** PUT sends the bytes, once the receipt's record has synced; repeating it is safe. GET returns them. */
export const receiptFilePath = (receiptId: string) => `/v1/receipts/${receiptId}/file`;

/** GET returns a JPEG: the photo, or a PDF's first pages once it has been read. */
export const receiptPicturePath = (receiptId: string) => `/v1/receipts/${receiptId}/picture`;

export const UPLOAD_TYPE = 'application/octet-stream';

export const MIME_TYPES = { jpg: 'image/jpeg', pdf: 'application/pdf' } as const;

const startOf = (bytes: Uint8Array) => String.fromCharCode(...bytes.subarray(0, 1024));

/** A JPEG, PNG or WebP, by its first bytes. A name or a declared type can be wrong. */
export const isPicture = (bytes: Uint8Array) =>
  /^(?:\xff\xd8\xff|\x89PNG|RIFF[^]{4}WEBP)/.test(startOf(bytes));

export function checkFileSize(bytes: number) {
  if (bytes > MAX_FILE_BYTES) throw new Refusal('file-too-large');
}

/** What a file will be kept as. Refuses one that can't be a receipt. */
export function receiptFormatOf(bytes: Uint8Array): Receipt['format'] {
  checkFileSize(bytes.length);
  if (isPicture(bytes)) return 'jpg';
  if (startOf(bytes).includes('%PDF-')) return 'pdf';
  throw new Refusal('unsupported-file');
}

export interface Size {
  width: number;
  height: number;
}

export const scaleToFit = (pixels: number, { width, height }: Size) =>
  Math.sqrt(pixels / (width * height));

/** A picture that couldn't be opened has no size. */
export function checkPictureSize({ width, height }: Size) {
  if (width * height > MAX_PICTURE_PIXELS) throw new Refusal('picture-too-large');
  if (width < 1 || height < 1) throw new Refusal('unsupported-file');
}

export const keptWidth = (size: Size) =>
  Math.ceil(size.width * Math.min(1, scaleToFit(KEPT_PICTURE_PIXELS, size)));
