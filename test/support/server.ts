import { randomUUID } from 'node:crypto';
import { signUp } from '@mileage/core/accounts/api';
import type { Language } from '@mileage/core/language';
import type { ServerOptions } from '@mileage/server/services';
import getPort from 'get-port';
import { createApi } from '../../apps/mobile/src/api/client';
import { createDevServer } from '../../dev/server/create-dev-server';
import { createTestDatabase } from './database';

export const TEST_PASSWORD = 'correct horse battery';
export const newEmail = () => `${randomUUID()}@example.test`;

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestClient = Awaited<ReturnType<TestServer['signUp']>>;

/**
 * The dev server on a free port and a throw-away database, or on `databaseUrl` to share another
 * server's. Jobs wait until the test runs them.
 */
export async function startTestServer(options: Partial<ServerOptions> = {}) {
  const database = options.databaseUrl
    ? { url: options.databaseUrl, drop: undefined }
    : await createTestDatabase();
  const host = '127.0.0.1';
  const port = await getPort({ host });
  const url = `http://${host}:${port}`;
  const server = await createDevServer({
    databaseUrl: database.url,
    publicUrl: url,
    appUrl: url,
    ...options,
  });
  await server.app.listen({ host, port });

  /** The app's own client. */
  const client = (token: string | null = null) =>
    createApi({ serverUrl: url, fetch, token: () => token });

  /** Runs the jobs that are due, or due within `aheadMs`, and throws what a failed one threw. */
  async function runJobs(aheadMs = 0) {
    const failures = await server.worker.runDue(aheadMs);
    if (failures.length > 0) throw failures[0];
  }

  return {
    ...server,
    url,
    databaseUrl: database.url,
    db: server.services.db,
    client,
    runJobs,

    /** A new user, and a client that is signed in as them. */
    async signUp({ email = newEmail(), language = 'en' as Language } = {}) {
      const session = await client().call(signUp, { email, password: TEST_PASSWORD, language });
      return { ...session, ...client(session.token) };
    },

    /** Moves the clock on, then runs the periodic jobs and all that has fallen due. */
    async passTime(ms: number) {
      server.clock.offsetMs += ms;
      await server.worker.runPeriodic();
      await runJobs(ms);
    },

    async close() {
      await server.close();
      await database.drop?.();
    },
  };
}
