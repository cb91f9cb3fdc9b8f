import { changeCardLink, listWallets } from '@mileage/core/card/api';
import { handleJob } from '../../jobs/job';
import type { Feature } from '../feature';
import { changeLink, dropLinks, withdrawPass } from './links';
import { logoRoutes, sweepingJob, sweepLater } from './logos';
import { walletsOf } from './pass-issuer';
import { publicRoutes } from './public-routes';

export const card: Feature = (services) => ({
  async routes({ serve, app }) {
    serve(changeCardLink, async ({ input: { businessId, action }, user }) => {
      await changeLink(services, { userId: user.id, businessId }, action);
      return {};
    });
    serve(listWallets, () => walletsOf(services.passes));
    await logoRoutes(services, app);
    await app.register(publicRoutes(services));
  },

  jobs: [
    sweepingJob(services),
    handleJob(withdrawPass, async ({ serial }) => services.passes.google?.withdraw(serial)),
  ],

  async afterWrite(tx, { userId, written }) {
    for (const { table, before, row } of written) {
      if (table !== 'cards' || !before?.logoId || before.logoId === row.logoId) continue;
      await sweepLater(tx, { userId, businessId: before.businessId, logoId: before.logoId });
    }
  },

  eraseBusiness: dropLinks,
  eraseUser: (tx, userId) => dropLinks(tx, { userId }),
});
