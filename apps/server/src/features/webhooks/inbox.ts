import { and, eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { withRawBodies } from '../../http/raw-bodies';
import { defineJob, enqueue, handleJob } from '../../jobs/job';
import type { Services } from '../../services';
import type { Delivery, VerifyWebhook } from './delivery';
import { webhookEvents } from './tables';

const BODY_LIMIT_BYTES = 1024 * 1024;

interface Webhook<Event> {
  /** The vendor posts to `/webhooks/<source>`. */
  source: string;
  event: z.ZodType<Event>;
  verify: VerifyWebhook<Event>;
  /** Events come late, twice or out of order, so this reads the vendor's current state. */
  handle: (event: Event) => Promise<unknown>;
}

/** A route that verifies a delivery, stores it once and answers, and the job that handles it. */
export function createWebhook<Event>(
  { db, keyring }: Services,
  { source, event: schema, verify, handle }: Webhook<Event>,
) {
  const job = defineJob({ name: `webhook-${source}`, payload: z.object({ id: z.string() }) });
  const sealContext = (id: string) => `webhook_events:${source}:${id}`;

  async function receive(delivery: Delivery) {
    const verified = await verify(delivery);
    if (!verified) return;
    const { id, event } = verified;
    const sealedEvent = keyring.seal(JSON.stringify(event), sealContext(id));
    await db.transaction(async (tx) => {
      const { rowCount } = await tx
        .insert(webhookEvents)
        .values({ source, id, sealedEvent })
        .onConflictDoNothing();
      if (rowCount) await enqueue(tx, job, { id });
    });
  }

  return {
    route: (app: FastifyInstance) =>
      withRawBodies(app, '*', (scope) => {
        scope.post<{ Body: Buffer | undefined }>(
          `/webhooks/${source}`,
          { config: { isPublic: true, isUnlimited: true }, bodyLimit: BODY_LIMIT_BYTES },
          async ({ body = Buffer.alloc(0), headers }) => {
            await receive({ body, headers });
            return {};
          },
        );
      }),

    job: handleJob(job, async ({ id }) => {
      const isThisEvent = and(eq(webhookEvents.source, source), eq(webhookEvents.id, id));
      const [stored] = await db.select().from(webhookEvents).where(isThisEvent);
      if (!stored?.sealedEvent) return;
      const json = keyring.open(stored.sealedEvent, sealContext(id)).toString();
      await handle(schema.parse(JSON.parse(json)));
      await db.update(webhookEvents).set({ sealedEvent: null }).where(isThisEvent);
    }),
  };
}
