import { Refusal, REFUSAL_STATUS, type RefusalCode } from '@mileage/core/api/refusal';
import type { Route } from '@mileage/core/api/route';
import { z } from 'zod';

const DEFAULT_TIMEOUT_MS = 30_000;

/** No answer came. The server may or may not have acted on the request. */
export class Unreachable extends Error {
  override readonly name = 'Unreachable';
}

export interface CallOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
  /** Told of an answer's headers before its body is read. */
  onHeaders?: (headers: Headers) => void;
}

export interface RawRequest extends CallOptions {
  method?: 'GET' | 'POST' | 'PUT';
  contentType?: string;
  body?: string | Uint8Array<ArrayBuffer>;
}

export interface Api {
  call<Input extends z.ZodType, Output extends z.ZodType>(
    route: Route<Input, Output>,
    input: z.input<Input>,
    options?: CallOptions,
  ): Promise<z.output<Output>>;
  /** For files: sends and returns bytes. */
  transfer(path: string, request?: RawRequest): Promise<Uint8Array<ArrayBuffer>>;
}

interface Connection {
  serverUrl: string;
  fetch: typeof fetch;
  token: () => string | null;
  /** Told which token the server no longer accepts. */
  onSignedOut?: (token: string) => void;
}

// A proxy's error page, or a code from a newer server, reads as a plain server error.
const RefusalBody = z
  .object({ code: z.enum(Object.keys(REFUSAL_STATUS) as RefusalCode[]) })
  .catch({ code: 'server-error' });

export function createApi({ serverUrl, fetch, token, onSignedOut }: Connection): Api {
  async function exchange<Body>(
    path: string,
    { method, contentType, body, signal, onHeaders, timeoutMs = DEFAULT_TIMEOUT_MS }: RawRequest,
    read: (response: Response) => Promise<Body>,
  ): Promise<Body> {
    const bearer = token();
    const deadline = AbortSignal.timeout(timeoutMs);
    let code: RefusalCode;
    try {
      const response = await fetch(serverUrl + path, {
        method,
        body,
        // The server never redirects, and to be ready for it fetch would copy each request.
        redirect: 'error',
        headers: {
          ...(bearer && { authorization: `Bearer ${bearer}` }),
          ...(contentType && { 'content-type': contentType }),
        },
        signal: signal ? AbortSignal.any([signal, deadline]) : deadline,
      });
      onHeaders?.(response.headers);
      if (response.ok) return await read(response);
      ({ code } = RefusalBody.parse(await response.json().catch(() => null)));
    } catch (cause) {
      throw signal?.aborted ? cause : new Unreachable(path, { cause });
    }
    if (code === 'signed-out' && bearer) onSignedOut?.(bearer);
    throw new Refusal(code);
  }

  return {
    async call({ method, path, output }, input, options) {
      const readJson = (response: Response): Promise<unknown> => response.json();
      const query = () => new URLSearchParams(input as Record<string, string>).toString();
      const body = () => ({ contentType: 'application/json', body: JSON.stringify(input) });
      return output.parse(
        method === 'GET'
          ? await exchange(`${path}?${query()}`, { ...options, method }, readJson)
          : await exchange(path, { ...options, method, ...body() }, readJson),
      );
    },
    transfer: (path, request = {}) =>
      exchange(path, request, async (response) => new Uint8Array(await response.arrayBuffer())),
  };
}
