import { Refusal, REFUSAL_STATUS, type RefusalCode } from '@mileage/core/api/refusal';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { TooManyRequests } from './rate-limits';

function codeFor(error: Partial<FastifyError>): RefusalCode {
  if (error instanceof Refusal) return error.code;
  // Vendors' errors carry a status too, but only Fastify's own describe this request.
  const status = String(error.code).startsWith('FST_') ? (error.statusCode ?? 500) : 500;
  if (status === REFUSAL_STATUS['too-large']) return 'too-large';
  return status < 500 ? 'invalid-input' : 'server-error';
}

/** Logs an error if it is ours and sets the reply's status, leaving the body to the caller. */
export function beginRefusal(error: Error, request: FastifyRequest, reply: FastifyReply) {
  const code = codeFor(error);
  if (code === 'server-error') request.log.error({ err: error }, 'request failed');
  if (error instanceof TooManyRequests) reply.header('retry-after', error.retryAfterSeconds);
  reply.status(REFUSAL_STATUS[code]);
  return code;
}

/** Answers any error with `{ code }` and nothing more. */
export function refuse(error: Error, request: FastifyRequest, reply: FastifyReply) {
  reply.send({ code: beginRefusal(error, request, reply) });
}
