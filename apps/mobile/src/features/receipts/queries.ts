import type { Id } from '@mileage/core/id';
import { receiptEntryId } from '@mileage/core/receipts/entry';
import { Q } from '@nozbe/watermelondb';
import type { Reader } from '../../db/store';
import { keptRefusal, unreadQueue, unsentQueue } from './waiting';

export const findReceipt = async (reader: Reader, receiptId?: Id | null) =>
  receiptId ? reader.find('receipts', receiptId) : null;

export const findRefusal = (reader: Reader, receiptId: Id) => reader.local(keptRefusal(receiptId));

/** A scanned receipt, with its entry once it has one. */
export async function findScan(reader: Reader, receiptId: Id) {
  const receipt = await reader.find('receipts', receiptId);
  const business = receipt && (await reader.find('businesses', receipt.businessId));
  const entry = await reader.find('transactions', receiptEntryId(receiptId));
  return business && { receipt, business, entry };
}

export type Scan = NonNullable<Awaited<ReturnType<typeof findScan>>>;

/** The business's scans that this phone has yet to send, or to get a reading for. Oldest first. */
export async function listWaiting(reader: Reader, businessId: Id) {
  const idsIn = async (queue: typeof unsentQueue) =>
    (await reader.queued(queue)).flatMap(({ item }) => (item.scannedOn ? item.receiptId : []));
  const [unsent, unread] = [await idsIn(unsentQueue), await idsIn(unreadQueue)];
  const receipts = await reader.list('receipts', Q.where('id', Q.oneOf([...unsent, ...unread])));
  return receipts
    .filter((receipt) => receipt.businessId === businessId)
    .sort((a, b) => a.createdAt - b.createdAt)
    .map((receipt) => ({ ...receipt, isSent: unread.includes(receipt.id) }));
}
