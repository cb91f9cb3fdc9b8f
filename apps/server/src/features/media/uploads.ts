import { Refusal } from '@mileage/core/api/refusal';
import { MAX_FILE_BYTES, UPLOAD_TYPE } from '@mileage/core/receipts/api';
import { errorCodes, type FastifyInstance, type FastifyRequest } from 'fastify';
import { withRawBodies } from '../../http/raw-bodies';

/** Serves a PUT whose body is a file. One that is too large is refused before it is read. */
export async function serveUpload(
  app: FastifyInstance,
  path: string,
  receive: (bytes: Buffer, request: FastifyRequest) => Promise<void>,
) {
  await withRawBodies(app, UPLOAD_TYPE, (scope) => {
    scope.setErrorHandler((error) => {
      throw error instanceof errorCodes.FST_ERR_CTP_BODY_TOO_LARGE
        ? new Refusal('file-too-large')
        : error;
    });
    scope.put<{ Body?: Buffer }>(path, { bodyLimit: MAX_FILE_BYTES }, async (request, reply) => {
      await receive(request.body ?? Buffer.alloc(0), request);
      return reply.status(204).send();
    });
  });
}
