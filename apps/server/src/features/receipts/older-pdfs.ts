// Up to version 1.1.0, a photo in an encrypted, LZW or run-length PDF was stored with its tags.
import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { Id } from '@mileage/core/id';
import { z } from 'zod';
import { defineJob, enqueue, handleJob } from '../../jobs/job';
import type { Services } from '../../services';
import { users } from '../accounts/tables';
import { fileKey, findReceipt } from './files';

/** One at a time, and after every new receipt. */
const QUEUE = 'older-pdfs';
const LAST = 2000;

const findPdfs = defineJob({ name: 'find-older-pdfs', payload: z.object({}), priority: LAST });
const cleanPdf = defineJob({
  name: 'clean-older-pdf',
  payload: z.object({ userId: z.string(), receiptId: Id }),
  priority: LAST,
});

/** An empty folder beside the files, so that those of an older backup are cleaned once restored. */
const doneMark = (mediaFolder: string) => join(mediaFolder, 'pdfs-cleaned');

export async function queueOlderPdfs({ db, mediaFolder }: Services) {
  if (!existsSync(doneMark(mediaFolder))) await enqueue(db, findPdfs, {}, { key: 'all' });
}

export const olderPdfJobs = ({ db, books, media, mediaFolder, receiptReader }: Services) => [
  handleJob(findPdfs, async () => {
    for (const { userId } of await db.select({ userId: users.id }).from(users)) {
      const receipts = await books.read(userId).list('receipts', { withDeleted: true });
      for (const { id } of receipts.filter(({ format }) => format === 'pdf')) {
        await enqueue(db, cleanPdf, { userId, receiptId: id }, { queue: QUEUE });
      }
    }
    await mkdir(doneMark(mediaFolder), { recursive: true, mode: 0o700 });
  }),

  handleJob(cleanPdf, async ({ userId, receiptId }) => {
    const receipt = await findReceipt(books.read(userId), receiptId);
    const key = receipt && fileKey(userId, receipt);
    if (!key || !(await media.has(key))) return;
    const stored = await media.get(key);
    const clean = await receiptReader.cleanPdf(stored);
    // One that can't be cleaned stays, since there may be no other copy.
    if (!clean || stored.equals(clean)) return;
    await books.edit(userId, async (writer) => {
      if (await findReceipt(writer, receiptId)) await media.put(key, clean);
    });
  }),
];
