import { pino, type DestinationStream, type Logger } from 'pino';

export type Log = Logger;

const MAX_CAUSES = 4;

/**
 * An error's kind and place, without its message or fields: database errors quote the values of
 * their query, mail errors the recipient, and vendors' errors their credentials.
 */
function describeError(error: unknown, depth = 0): object {
  if (!(error instanceof Error)) return { type: typeof error };
  const frames = error.stack?.replace(error.message, '').match(/(?<=^ {4}at ).+/gm);
  return {
    type: error.constructor.name,
    code: 'code' in error ? String(error.code) : undefined,
    frames,
    cause: error.cause && depth < MAX_CAUSES ? describeError(error.cause, depth + 1) : undefined,
  };
}

/** JSON lines, on standard output unless told otherwise. Log an error as `{ err }`. */
export const createLog = (level = 'info', destination?: DestinationStream): Log =>
  pino({ level, serializers: { err: describeError } }, destination);
