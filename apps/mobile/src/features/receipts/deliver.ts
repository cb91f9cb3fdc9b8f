import { Refusal } from '@mileage/core/api/refusal';
import type { Id } from '@mileage/core/id';
import { receiptFilePath, UPLOAD_TYPE } from '@mileage/core/receipts/api';
import { pendingEntryFor } from '@mileage/core/receipts/entry';
import { Q } from '@nozbe/watermelondb';
import type { Api } from '../../api/client';
import type { Queued, Reader, Store, Writer } from '../../db/store';
import {
  discardReceipt,
  FileRefusal,
  keptFile,
  keptRefusal,
  readKeptFile,
  unreadQueue,
  unsentQueue,
  type Waiting,
} from './waiting';

/** Enough for the largest file on a poor connection. */
const UPLOAD_TIMEOUT_MS = 180_000;

/** A deleted receipt is still sent, as the owner may undo that. An erased business takes its receipts along. */
async function isWanted(reader: Reader, receiptId: Id) {
  const [receipt] = await reader.listWithDeleted('receipts', Q.where('id', receiptId));
  return receipt !== undefined && (await reader.find('businesses', receipt.businessId)) !== null;
}

async function addEntry(writer: Writer, { receiptId, scannedOn }: Waiting) {
  const receipt = await writer.find('receipts', receiptId);
  const business = receipt && (await writer.find('businesses', receipt.businessId));
  if (business && scannedOn) await writer.write([pendingEntryFor(receipt, business, scannedOn)]);
}

/** Uploads one file. Throws if it must be tried again later. */
export async function send(
  store: Store,
  api: Pick<Api, 'transfer'>,
  { id, item }: Queued<Waiting>,
  signal: AbortSignal,
) {
  const { receiptId } = item;
  const file = await readKeptFile(store, receiptId);
  if (!file || !(await isWanted(store, receiptId))) {
    return store.transaction((writer) => discardReceipt(writer, receiptId));
  }
  const leaveQueue = (then: (writer: Writer) => Promise<unknown>) =>
    store.transaction(async (writer) => {
      await writer.dequeue(unsentQueue, [id]);
      await then(writer);
    });

  try {
    await api.transfer(receiptFilePath(receiptId), {
      method: 'PUT',
      contentType: UPLOAD_TYPE,
      body: file,
      timeoutMs: UPLOAD_TIMEOUT_MS,
      signal,
    });
  } catch (error) {
    const refusal = FileRefusal.safeParse(error instanceof Refusal && error.code).data;
    if (refusal) {
      return leaveQueue(async (writer) => {
        await writer.setLocal(keptRefusal(receiptId), refusal);
        await addEntry(writer, item);
      });
    }
    // It goes to the back, so that one troublesome file doesn't hold up the others.
    await leaveQueue((writer) => writer.enqueue(unsentQueue, [item]));
    throw error;
  }
  await leaveQueue(async (writer) => {
    await writer.clearLocal(keptFile(receiptId));
    await writer.enqueue(unreadQueue, [item]);
  });
}

/** Makes a pending entry of each receipt that the server has finished with. */
export const settle = (store: Store) =>
  store.transaction(async (writer) => {
    for (const { id, item } of await writer.queued(unreadQueue)) {
      if ((await writer.find('receipts', item.receiptId))?.ocrStatus === 'queued') continue;
      await addEntry(writer, item);
      await writer.dequeue(unreadQueue, [id]);
    }
  });
