import { toBase64 } from '@exodus/bytes/base64.js';
import type { Id } from '@mileage/core/id';
import {
  isPicture,
  MIME_TYPES,
  receiptFilePath,
  receiptPicturePath,
} from '@mileage/core/receipts/api';
import type { Receipt } from '@mileage/core/records/receipt';
import type { Api, CallOptions } from '../../api/client';
import type { Reader } from '../../db/store';
import { findRefusal } from './queries';
import { readKeptFile } from './waiting';

interface Sources {
  store: Reader;
  api: Pick<Api, 'transfer'>;
}

/**
 * A receipt's file. A photo that waits on this phone comes from here. A PDF comes cleaned from the
 * server, which refuses with `not-found` until it has it. One that it will never take is the owner's
 * only copy, and is given back as it came.
 */
export async function fetchReceiptFile(
  { store, api }: Sources,
  receiptId: Id,
  options?: CallOptions,
) {
  const kept = await readKeptFile(store, receiptId);
  if (kept && (isPicture(kept) || (await findRefusal(store, receiptId)))) return kept;
  return api.transfer(receiptFilePath(receiptId), options);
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
