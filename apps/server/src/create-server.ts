import { fileURLToPath } from 'node:url';
import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import { connectDatabase, type Database } from './db/database';
import { migrateDatabase } from './db/migrate';
import { createAuth } from './features/accounts/auth';
import { createAuthenticator } from './features/accounts/authenticate';
import { openEmailVault } from './features/accounts/email-vault';
import type { FeatureParts } from './features/feature';
import { FEATURES } from './features/features';
import { createMediaStore } from './features/media/media-store';
import { createBooks } from './features/sync/books';
import type { WriteHooks } from './features/sync/save-records';
import { createHttp, type ServedRoute } from './http/create-http';
import { createLimiter, RATE_LIMITS } from './http/rate-limits';
import { createRouter } from './http/router';
import { createWorker, type Worker } from './jobs/worker';
import { createKeyring } from './keyring';
import { registerKeyring } from './rotation/keys-in-use';
import type { ServerOptions, Services } from './services';

// The same path leads there from src and from the build in dist.
const MIGRATIONS_FOLDER = fileURLToPath(new URL('../migrations', import.meta.url));

export interface Server {
  app: FastifyInstance;
  worker: Worker;
  services: Services;
  routes: readonly ServedRoute[];
  /** Finishes the requests and jobs in hand, then lets go of the database. */
  close(): Promise<void>;
}

/** Migrates the database and builds the server. The caller then starts `app` and `worker`. */
export async function createServer(options: ServerOptions): Promise<Server> {
  const { db, pool } = connectDatabase(options.databaseUrl, options.log);
  return buildServer(options, db, pool).catch(async (error: unknown) => {
    await pool.end();
    throw error;
  });
}

async function buildServer(options: ServerOptions, db: Database, pool: Pool): Promise<Server> {
  const keyring = createKeyring(options.keys.encryption);
  await migrateDatabase(pool, MIGRATIONS_FOLDER);
  await registerKeyring(db, keyring);
  const emails = await openEmailVault(db, keyring);

  const { services, features } = createFeatures({ ...options, db, keyring, emails }, pool);
  for (const feature of features) await feature.start?.();
  const { app, routes } = await createHttp({
    ...services,
    authenticate: createAuthenticator(services),
  });
  const router = createRouter(app);
  for (const feature of features) await feature.routes?.(router);

  const worker = createWorker(
    pool,
    options.log,
    features.flatMap((feature) => feature.jobs ?? []),
    features.flatMap((feature) => feature.periodicJobs ?? []),
  );

  async function close() {
    await Promise.all([app.close(), worker.stop()]);
    for (const feature of features) await feature.close?.();
    await pool.end();
  }

  return { app, worker, services, routes, close };
}

function createFeatures(
  options: ServerOptions & Pick<Services, 'db' | 'keyring' | 'emails'>,
  pool: Pool,
) {
  const { keys, keyring, rateLimits } = options;
  const writeHooks: WriteHooks = {
    async afterWrite(tx, event) {
      for (const feature of features) await feature.afterWrite?.(tx, event);
    },
    async eraseBusiness(tx, business) {
      for (const feature of features) await feature.eraseBusiness?.(tx, business);
    },
  };
  const services: Services = {
    ...options,
    limiter: createLimiter(pool, keys.sessionSecret, { ...RATE_LIMITS, ...rateLimits }),
    auth: createAuth(options),
    books: createBooks({ ...options, writeHooks }),
    media: createMediaStore(options.mediaFolder, keyring),
    writeHooks,
    erasure: {
      eraseBusiness: writeHooks.eraseBusiness,
      async eraseUser(tx, userId) {
        for (const feature of features) await feature.eraseUser?.(tx, userId);
      },
    },
  };
  const features: FeatureParts[] = FEATURES.map((build) => build(services));
  return { services, features };
}
