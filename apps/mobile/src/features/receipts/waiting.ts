import { fromBase64, toBase64 } from '@exodus/bytes/base64.js';
import { Day } from '@mileage/core/day';
import { Id } from '@mileage/core/id';
import { receiptFormatOf } from '@mileage/core/receipts/api';
import { receiptEntryId } from '@mileage/core/receipts/entry';
import { create, remove, update } from '@mileage/core/records/changes';
import { z } from 'zod';
import { localQueue, localSetting, type Reader, type Store, type Writer } from '../../db/store';

const Waiting = z.object({
  receiptId: Id,
  /** Null for a receipt that was attached to an entry, and so makes none. */
  scannedOn: Day.nullable(),
});
export type Waiting = z.infer<typeof Waiting>;

/** Receipts whose only copy is on this phone. */
export const unsentQueue = localQueue('unsent-receipts', Waiting);

/** Receipts that the server has, and whose reading has yet to become an entry. */
export const unreadQueue = localQueue('unread-receipts', Waiting);

/** An unsent file, in base64. It lies in the encrypted store, as the books do. */
export const keptFile = (receiptId: Id) =>
  localSetting(`receipt-file.${receiptId}`, z.string().nullable(), null);

export async function readKeptFile(reader: Reader, receiptId: Id) {
  const kept = await reader.local(keptFile(receiptId));
  return kept ? fromBase64(kept) : null;
}

export const FileRefusal = z.enum(['unsupported-file', 'file-too-large', 'picture-too-large']);

/** Why the server will never take a file. The file then stays on this phone. */
export const keptRefusal = (receiptId: Id) =>
  localSetting(`receipt-refusal.${receiptId}`, FileRefusal.nullable(), null);

export type Destination = { businessId: Id } & ({ scannedOn: Day } | { entryId: Id });

/** Saves a photo or PDF with its record in one step. From then on, no kill can lose it. */
export async function keepReceipt(store: Store, file: Uint8Array, to: Destination): Promise<Id> {
  const format = receiptFormatOf(file);
  const receiptId = store.newId();
  await store.transaction(async (writer) => {
    await writer.write([
      create('receipts', { id: receiptId, businessId: to.businessId, format }),
      ...('entryId' in to ? [update('transactions', to.entryId, { receiptId })] : []),
    ]);
    await writer.setLocal(keptFile(receiptId), toBase64(file));
    await writer.enqueue(unsentQueue, [
      { receiptId, scannedOn: 'entryId' in to ? null : to.scannedOn },
    ]);
  });
  return receiptId;
}

/** Gives up a scan, and the entry that its reading may just have made. */
export async function discardReceipt(writer: Writer, receiptId: Id) {
  for (const queue of [unsentQueue, unreadQueue]) {
    const found = (await writer.queued(queue)).filter(({ item }) => item.receiptId === receiptId);
    await writer.dequeue(
      queue,
      found.map(({ id }) => id),
    );
  }
  await writer.clearLocal(keptFile(receiptId));
  await writer.write([
    remove('transactions', receiptEntryId(receiptId)),
    remove('receipts', receiptId),
  ]);
}

export const countUnsentReceipts = async (reader: Reader) =>
  (await reader.queued(unsentQueue)).length;
