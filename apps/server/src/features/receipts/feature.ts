import { Refusal } from '@mileage/core/api/refusal';
import { Id } from '@mileage/core/id';
import {
  MIME_TYPES,
  receiptFilePath,
  receiptFormatOf,
  receiptPicturePath,
} from '@mileage/core/receipts/api';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import { userOf } from '../../http/router';
import type { Feature } from '../feature';
import { serveUpload } from '../media/uploads';
import { cleanReceiptFile, fileKey, findReceipt, pictureKey } from './files';
import { olderPdfJobs, queueOlderPdfs } from './older-pdfs';
import { queueReading, readingJob } from './read-job';

const Params = z.object({ id: Id });

export const receipts: Feature = (services) => {
  const { books, media, limiter, receiptReader } = services;

  /** Another user's receipt is simply not found. */
  async function requested(request: FastifyRequest, reader = books.read(userOf(request).id)) {
    const id = Params.safeParse(request.params).data?.id;
    const receipt = id && (await findReceipt(reader, id));
    if (!receipt) throw new Refusal('not-found');
    return receipt;
  }

  async function receive(bytes: Buffer, request: FastifyRequest) {
    const userId = userOf(request).id;
    const format = receiptFormatOf(bytes);
    if (format !== (await requested(request)).format) throw new Refusal('unsupported-file');
    await limiter.spend('uploadsPerUser', userId);
    const file = await cleanReceiptFile(bytes, receiptReader);

    // With the books locked, the business can't be erased between the check and the write.
    await books.edit(userId, async (writer) => {
      const receipt = await requested(request, writer);
      const key = fileKey(userId, receipt);
      if (!(await media.has(key))) await media.put(key, file);
      if (receipt.ocrStatus === 'queued') await queueReading(writer.tx, userId, receipt.id);
    });
  }

  return {
    async routes({ app }) {
      await serveUpload(app, receiptFilePath(':id'), receive);
      app.get(receiptFilePath(':id'), async (request, reply) => {
        const receipt = await requested(request);
        const file = await media.get(fileKey(userOf(request).id, receipt));
        return reply.type(MIME_TYPES[receipt.format]).send(file);
      });
      app.get(receiptPicturePath(':id'), async (request, reply) => {
        const picture = await media.get(pictureKey(userOf(request).id, await requested(request)));
        return reply.type(MIME_TYPES.jpg).send(picture);
      });
    },
    start: () => queueOlderPdfs(services),
    jobs: [readingJob(services), ...olderPdfJobs(services)],
    close: () => receiptReader.close(),
  };
};
