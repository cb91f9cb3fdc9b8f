import { lt, sql } from 'drizzle-orm';
import type { Feature } from '../feature';
import { undoMailHandler } from './address-change';
import { linkPage } from './link-page';
import { accountMailHandler } from './mail-job';
import { sessionRoutes } from './session-routes';
import { signInRoutes } from './sign-in-routes';
import { addressChanges, sessions, verifications } from './tables';

export const accounts: Feature = (services) => ({
  routes(router) {
    signInRoutes(router, services);
    sessionRoutes(router, services);
    linkPage(router);
  },
  jobs: [accountMailHandler(services), undoMailHandler(services)],
  periodicJobs: [
    {
      name: 'forget-sessions',
      cron: '17 8 * * *',
      async run() {
        for (const table of [sessions, verifications, addressChanges]) {
          await services.db.delete(table).where(lt(table.expiresAt, sql`now()`));
        }
      },
    },
  ],
});
