import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import type { Id } from '@mileage/core/id';
import { MIME_TYPES, receiptFilePath, receiptPicturePath } from '@mileage/core/receipts/api';
import type { Receipt } from '@mileage/core/records/receipt';
import type { Api, CallOptions } from '../../api/client';
import type { Reader } from '../../db/store';
import { keptFile } from './waiting';

interface Sources {
  store: Reader;
  api: Pick<Api, 'transfer'>;
}

/**
 * A receipt's photo or PDF: from this phone while it waits here, otherwise from the server, which
 * refuses with `not-found` until another phone has sent it.
 */
export async function fetchReceiptFile(
  { store, api }: Sources,
  receiptId: Id,
  options?: CallOptions,
) {
  const kept = await store.local(keptFile(receiptId));
  return kept ? fromBase64(kept) : api.transfer(receiptFilePath(receiptId), options);
}

/** An address that holds the picture itself, so that no image cache writes it to disk. */
export async function fetchPictureUri(
  sources: Sources,
  { id, format }: Receipt,
  options?: CallOptions,
) {
  const picture =
    format === 'pdf'
      ? await sources.api.transfer(receiptPicturePath(id), options)
      : await fetchReceiptFile(sources, id, options);
  return `data:${MIME_TYPES.jpg};base64,${toBase64(picture)}`;
}
