import { dayAt } from '@mileage/core/day';
import { Id } from '@mileage/core/id';
import { type Patch, update } from '@mileage/core/records/changes';
import { z } from 'zod';
import type { Database } from '../../db/database';
import { countWaiting, defineJob, enqueue, handleJob } from '../../jobs/job';
import type { Services } from '../../services';
import { fileKey, findReceipt, pictureKey } from './files';

const readReceipt = defineJob({
  name: 'read-receipt',
  payload: z.object({ userId: z.string(), receiptId: Id }),
  maxAttempts: 2,
});

/**
 * An owner's receipts are read one at a time, and each ranks by its place in their pile. So
 * anyone's first receipt goes before anyone's second, and mail goes before them all.
 */
export async function queueReading(tx: Database, userId: string, receiptId: Id) {
  const queue = `receipts:${userId}`;
  const priority = 1 + Math.min(await countWaiting(tx, queue), 1000);
  await enqueue(tx, { ...readReceipt, priority }, { userId, receiptId }, { queue });
}

export const readingJob = ({ books, media, receiptReader, clock }: Services) =>
  handleJob(readReceipt, async ({ userId, receiptId }, { isLast }) => {
    const receipt = await findReceipt(books.read(userId), receiptId);
    const business = receipt && (await books.read(userId).find('businesses', receipt.businessId));
    if (!business || receipt.ocrStatus !== 'queued') return;

    const finish = (outcome: Patch<'receipts'>, picture?: Uint8Array) =>
      books.edit(userId, async (writer) => {
        const current = await findReceipt(writer, receiptId);
        if (!current) return;
        if (picture) await media.put(pictureKey(userId, current), picture);
        await writer.write([update('receipts', receiptId, outcome)]);
      });

    try {
      const { reading, picture } = await receiptReader.read({
        file: await media.get(fileKey(userId, receipt)),
        country: business.country,
        today: dayAt(clock.now(), business.timeZone),
      });
      await finish({ ocrStatus: 'done', extracted: reading }, picture);
    } catch (error) {
      if (isLast) await finish({ ocrStatus: 'failed' });
      throw error;
    }
  });
