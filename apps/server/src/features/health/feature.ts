import { lt, sql } from 'drizzle-orm';
import { rateLimits } from '../../http/tables';
import { forgetFailedJobs, forgetIdleQueues } from '../../jobs/tidy';
import type { Feature } from '../feature';

export const health: Feature = ({ db }) => ({
  routes({ app }) {
    const probe = { config: { isPublic: true, isUnlimited: true }, logLevel: 'warn' } as const;

    app.get('/health', probe, () => ({ status: 'alive' }));

    app.get('/ready', probe, async (request, reply) => {
      try {
        await db.execute(sql`select 1`);
        return { status: 'ready' };
      } catch (err) {
        request.log.warn({ err }, 'database unreachable');
        return reply.status(503).send({ status: 'database-unreachable' });
      }
    });
  },

  periodicJobs: [
    {
      name: 'forget-rate-limits',
      cron: '7 * * * *',
      run: () => db.delete(rateLimits).where(lt(rateLimits.expire, Date.now())),
    },
    { name: 'forget-idle-queues', cron: '*/15 * * * *', run: () => forgetIdleQueues(db) },
    { name: 'forget-failed-jobs', cron: '27 8 * * *', run: () => forgetFailedJobs(db) },
  ],
});
