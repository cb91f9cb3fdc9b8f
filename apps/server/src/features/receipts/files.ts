import { Refusal } from '@mileage/core/api/refusal';
import type { Id } from '@mileage/core/id';
import { receiptFormatOf } from '@mileage/core/receipts/api';
import type { Receipt } from '@mileage/core/records/receipt';
import { cleanPicture } from '../media/clean-picture';
import type { MediaKey } from '../media/media-store';
import type { BooksReader } from '../sync/books';
import type { ReceiptReader } from './receipt-reader';

/** An upload as it is kept and read. */
export async function cleanReceiptFile(bytes: Uint8Array, reader: ReceiptReader) {
  if (receiptFormatOf(bytes) !== 'pdf') return cleanPicture(bytes);
  const clean = await reader.cleanPdf(bytes);
  if (!clean) throw new Refusal('unsupported-file');
  return clean;
}

/** A deleted receipt counts, because the owner may yet undo that. */
export const findReceipt = async (books: BooksReader, id: Id) =>
  (await books.list('receipts', { ids: [id], withDeleted: true }))[0];

export const fileKey = (userId: string, { id, businessId }: Receipt): MediaKey => ({
  userId,
  businessId,
  name: `receipt-${id}`,
});

export const pictureKey = (userId: string, receipt: Receipt): MediaKey =>
  receipt.format === 'pdf'
    ? { ...fileKey(userId, receipt), name: `receipt-pages-${receipt.id}` }
    : fileKey(userId, receipt);
