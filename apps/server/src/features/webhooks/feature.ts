import { lt, sql } from 'drizzle-orm';
import type { Feature } from '../feature';
import { webhookEvents } from './tables';

export const webhooks: Feature = ({ db }) => ({
  periodicJobs: [
    {
      name: 'forget-webhooks',
      cron: '40 7 * * *',
      // No vendor repeats a delivery, and no job is retried, for this long.
      run: async () =>
        db
          .delete(webhookEvents)
          .where(lt(webhookEvents.receivedAt, sql`now() - interval '30 days'`)),
    },
  ],
});
