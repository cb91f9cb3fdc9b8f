import { createHmac, randomUUID } from 'node:crypto';
import { DAY_MS } from '@mileage/core/day';
import { connectDatabase } from '@mileage/server/db/database';
import { openEmailVault } from '@mileage/server/features/accounts/email-vault';
import { createKeyring } from '@mileage/server/keyring';
import { sessions, users } from '@mileage/server/features/accounts/tables';
import { eq } from 'drizzle-orm';
import { pino } from 'pino';
import { DEV_KEYS } from '../../../dev/server/keys';
import { createTestDatabase } from '../../support/database';
import { bundleServer } from './bundle';
import { Server } from './server';

export type Cluster = Awaited<ReturnType<typeof startCluster>>;

/** Two servers on a throw-away database. Runs share them, each with an owner of its own. */
export async function startCluster() {
  const database = await createTestDatabase();
  const { db, pool } = connectDatabase(database.url, pino({ enabled: false }));
  const bundle = await bundleServer();
  const servers = ['server 1', 'server 2'].map(
    (name) => new Server(name, bundle.file, database.url),
  );

  async function close() {
    await Promise.all([pool.end(), ...servers.map((server) => server.kill())]);
    await Promise.all([database.drop(), bundle.remove()]);
  }

  try {
    await Promise.all(servers.map((server) => server.start()));
  } catch (error) {
    await close();
    throw error;
  }

  const emails = await openEmailVault(db, createKeyring(DEV_KEYS.encryption));

  // Users and sessions are written directly: hashing passwords would cost more than all the rest.
  return {
    servers,
    close,

    async addUser() {
      const id = randomUUID();
      const hidden = emails.hide(`${id}@example.test`);
      await db.insert(users).values({ id, ...hidden, emailVerified: true, language: 'en' });
      return id;
    },

    async addSession(userId: string) {
      const [id, token] = [randomUUID(), randomUUID()];
      const expiresAt = new Date(Date.now() + 365 * DAY_MS);
      await db.insert(sessions).values({ id, userId, token, expiresAt });
      const signature = createHmac('sha256', DEV_KEYS.sessionSecret).update(token).digest('base64');
      return { id, token: `${token}.${signature}`, isExpired: false };
    },

    async expire(session) {
      await db
        .update(sessions)
        .set({ expiresAt: new Date(0) })
        .where(eq(sessions.id, session.id));
      session.isExpired = true;
    },

    async isAnyoneBlocked() {
      const { rowCount } = await pool.query(
        `select from pg_stat_activity
         where datname = current_database() and wait_event = 'transactionid'`,
      );
      return rowCount > 0;
    },

    /** In production another server does this, a minute after one died with a job in hand. */
    releaseJobs: () =>
      pool.query(
        `select graphile_worker.force_unlock_workers(array_agg(locked_by))
         from graphile_worker.jobs where locked_by is not null`,
      ),

    /** So that no run meets what an earlier one left in the queue. */
    forgetJobs: () =>
      pool.query('select graphile_worker.complete_jobs(array_agg(id)) from graphile_worker.jobs'),
  };
}
