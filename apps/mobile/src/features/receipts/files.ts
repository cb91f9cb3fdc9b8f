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
 * A receipt's file, without any location. A photo that waits on this phone comes from here. A PDF is
 * cleaned by the server, which refuses with `not-found` until a phone has sent it.
 */
export async function fetchReceiptFile(
  { store, api }: Sources,
  receiptId: Id,
  options?: CallOptions,
) {
  const kept = await readKeptFile(store, receiptId);
  return kept && isPicture(kept) ? kept : api.transfer(receiptFilePath(receiptId), options);
}

/** A file that the server refused is given back as it came, since it has no other way off the phone. */
export async function fetchFileToShare(sources: Sources, receiptId: Id) {
  const isRefused = await findRefusal(sources.store, receiptId);
  const refused = isRefused && (await readKeptFile(sources.store, receiptId));
  return refused ?? fetchReceiptFile(sources, receiptId);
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
