import type { User } from '@mileage/core/accounts/api';
import { Refusal } from '@mileage/core/api/refusal';
import type { Route } from '@mileage/core/api/route';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';

export interface SignedInUser extends Omit<User, 'email' | 'hasPassword'> {
  sessionId: string;
  /** When this session began, by the system's clock. */
  signedInAt: Date;
}

declare module 'fastify' {
  interface FastifyContextConfig {
    /** A route needs a session unless it sets this. */
    isPublic?: boolean;
    /** Frees a public route from the limit for each IP address: for probes and webhooks. */
    isUnlimited?: boolean;
  }
  interface FastifyRequest {
    user: SignedInUser | null;
  }
}

export function userOf(request: FastifyRequest): SignedInUser {
  if (!request.user) throw new Refusal('signed-out');
  return request.user;
}

/** An answer that is JSON already. It is sent as it is, unchecked. */
export class JsonBytes {
  constructor(
    readonly bytes: Buffer,
    readonly headers: Record<string, string>,
  ) {}
}

type Serve<Caller> = <Input extends z.ZodType, Output extends z.ZodType>(
  route: Route<Input, Output>,
  handle: (
    call: Caller & { input: z.output<Input>; request: FastifyRequest },
  ) => z.output<Output> | Promise<z.output<Output> | JsonBytes>,
  options?: { bodyLimit?: number },
) => void;

export interface Router {
  /** Serves a route to signed-in users. */
  serve: Serve<{ user: SignedInUser }>;
  /** Serves a route to anyone. */
  servePublic: Serve<object>;
  /** For what isn't JSON: files, pages and webhooks. */
  app: FastifyInstance;
}

export function createRouter(app: FastifyInstance): Router {
  const serving =
    <Caller>(isPublic: boolean, callerOf: (request: FastifyRequest) => Caller): Serve<Caller> =>
    ({ method, path, input, output }, handle, options) => {
      const schema: FastifySchema = {
        [method === 'GET' ? 'querystring' : 'body']: z.compile(input),
        response: { 200: output },
        security: isPublic ? [] : [{ session: [] }],
      };
      app.route({
        method,
        url: path,
        config: { isPublic },
        schema,
        handler: async (request, reply) => {
          const parsed = (method === 'GET' ? request.query : request.body) as z.output<
            typeof input
          >;
          const answer = await handle({ ...callerOf(request), input: parsed, request });
          return answer instanceof JsonBytes
            ? reply.headers(answer.headers).type('application/json').send(answer.bytes)
            : answer;
        },
        ...options,
      });
    };

  return {
    serve: serving(false, (request) => ({ user: userOf(request) })),
    servePublic: serving(true, () => ({})),
    app,
  };
}
