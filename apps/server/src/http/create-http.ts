import accepts from '@fastify/accepts';
import cors from '@fastify/cors';
import swagger from '@fastify/swagger';
import { Refusal } from '@mileage/core/api/refusal';
import {
  fastify,
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyRequest,
} from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { networkOf, type Limiter } from './rate-limits';
import { refuse } from './refusals';
import { userOf, type SignedInUser } from './router';

const DEFAULT_BODY_LIMIT_BYTES = 64 * 1024;
/** Long enough to upload a receipt on a poor connection. */
const REQUEST_TIMEOUT_MS = 180_000;
const PREFLIGHT_CACHE_SECONDS = 7200;

interface HttpOptions {
  log: FastifyBaseLogger;
  limiter: Limiter;
  authenticate: (request: FastifyRequest) => Promise<SignedInUser | null>;
  allowedOrigins?: string[];
  trustedProxies?: string[];
}

export interface ServedRoute {
  method: string;
  path: string;
  isPublic: boolean;
}

/** Fastify with what every route shares, and the table that lists each route added to it. */
export async function createHttp(options: HttpOptions) {
  const app = fastify({
    loggerInstance: options.log,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: options.trustedProxies,
    frameworkErrors: refuse,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(refuse);

  // Fastify's own plugin would set Helmet up again for each request.
  const secure = helmet();
  app.addHook('onRequest', (request, reply, done) => secure(request.raw, reply.raw, () => done()));
  await app.register(accepts);
  await app.register(cors, {
    origin: options.allowedOrigins ?? [],
    methods: ['GET', 'POST', 'PUT'],
    maxAge: PREFLIGHT_CACHE_SECONDS,
  });

  const routes = listRoutes(app);
  guardRoutes(app, options);
  logRequests(app);
  await describeApi(app);
  return { app, routes };
}

function listRoutes(app: FastifyInstance): readonly ServedRoute[] {
  const routes: ServedRoute[] = [];
  app.addHook('onRoute', ({ method: methods, url: path, config }) => {
    for (const method of [methods].flat()) {
      if (method !== 'HEAD') routes.push({ method, path, isPublic: config?.isPublic ?? false });
    }
  });
  return routes;
}

/** Runs before the body is read, so a stranger's upload costs nothing. */
function guardRoutes(app: FastifyInstance, { limiter, authenticate }: HttpOptions) {
  app.decorateRequest('user', null);
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
    if (request.is404) throw new Refusal('not-found');
    const { isPublic, isUnlimited } = request.routeOptions.config;
    if (!isPublic) {
      request.user = await authenticate(request);
      await limiter.spend('requestsPerUser', userOf(request).id);
    } else if (!isUnlimited) {
      await limiter.spend('publicRequestsPerIp', networkOf(request.ip));
    }
  });
}

/** Names the route's pattern, because the address itself can hold a token. */
function logRequests(app: FastifyInstance) {
  app.addHook('onResponse', ({ log, method, routeOptions }, { statusCode, elapsedTime }, done) => {
    const ms = Math.round(elapsedTime);
    log.info({ method, route: routeOptions.url, status: statusCode, ms }, 'request');
    done();
  });
}

async function describeApi(app: FastifyInstance) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Mileage Bookkeeping', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { config: { isPublic: true } }, () => app.swagger());
}
