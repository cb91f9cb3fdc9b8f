import { lt, sql } from 'drizzle-orm';
import type { Feature } from '../feature';
import { linkPage } from './link-page';
import { accountMailHandler } from './mail-job';
import { sessionRoutes } from './session-routes';
import { signInRoutes } from './sign-in-routes';
import { sessions } from './tables';

export const accounts: Feature = (services) => ({
  routes(router) {
    signInRoutes(router, services);
    sessionRoutes(router, services);
    linkPage(router);
  },
  jobs: [accountMailHandler(services)],
  periodicJobs: [
    {
      name: 'forget-sessions',
      cron: '17 8 * * *',
      run: () => services.db.delete(sessions).where(lt(sessions.expiresAt, sql`now()`)),
    },
  ],
});
