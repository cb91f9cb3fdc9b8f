import { eq, type SQL } from 'drizzle-orm';
import { handleJob } from '../../jobs/job';
import { required } from '../../vendor';
import type { Feature } from '../feature';
import { premiumBegan } from '../premium/refresh';
import { createWebhook } from '../webhooks/inbox';
import { BankEvent } from './bank-feed';
import { ofBusiness } from './held-lines';
import { linksOfBusiness, selectLinks } from './links';
import { bankRoutes } from './routes';
import { sweepLinks } from './sweep';
import { requestSync, setLogin, syncLinkJob } from './sync-link';
import { bankLines, bankLinks } from './tables';
import { deleteLink, removeItemJob } from './unlink';

export const bank: Feature = (services) => {
  const { db, keyring } = services;
  const linksWhere = (condition: SQL) => selectLinks(services, condition);

  const webhook = createWebhook(services, {
    source: 'bank',
    event: BankEvent,
    verify: (delivery) => required(services.bank).verifyWebhook(delivery),
    async handle({ itemId, kind }) {
      const [link] = await linksWhere(eq(bankLinks.itemId, itemId));
      if (!link) return;
      if (kind === 'changed') await requestSync(db, link);
      else await setLogin(services, link, kind === 'login-expiring' ? 'expiring' : 'good');
    },
  });

  const resumeLinks = handleJob(premiumBegan, async ({ userId }) => {
    for (const link of await linksWhere(eq(bankLinks.userId, userId))) await requestSync(db, link);
  });

  return {
    async routes(router) {
      bankRoutes(services, router);
      await webhook.route(router.app);
    },
    jobs: [webhook.job, resumeLinks, syncLinkJob(services), removeItemJob(services)],
    periodicJobs: [
      { name: 'sweep-bank-links', cron: '20 * * * *', run: () => sweepLinks(services) },
    ],

    async eraseBusiness(tx, business) {
      const vault = { db: tx, keyring };
      for (const link of await linksOfBusiness(vault, business)) await deleteLink(vault, link);
      await tx.delete(bankLines).where(ofBusiness(business));
    },

    async eraseUser(tx, userId) {
      const vault = { db: tx, keyring };
      const links = await selectLinks(vault, eq(bankLinks.userId, userId));
      for (const link of links) await deleteLink(vault, link);
    },
  };
};
