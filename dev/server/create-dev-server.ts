import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createSmtpMailer } from '@mileage/server/adapters/smtp-mailer';
import { createServer } from '@mileage/server/create-server';
import { PRODUCT_NAME } from '@mileage/server/mail/notice';
import type { ServerOptions } from '@mileage/server/services';
import { pino } from 'pino';
import { startInbox, type ReceivedMail } from './inbox';
import { DEV_KEYS } from './keys';
import { MovableClock } from './movable-clock';
import { addPanelRoutes } from './panel-routes';
import { devPassIssuer } from './pass-issuer';
import { addPremiumRoutes } from './premium-routes';
import { addModelRoute, createModelStandIn } from './stand-ins/advisor/model';
import { createBankStandIn } from './stand-ins/bank/bank';
import { addPaymentRoutes } from './payment-routes';
import { createBillingStandIn } from './stand-ins/billing';
import { createProcessorStandIn } from './stand-ins/payments/processor';
import { addPushRoute, createPushStandIn } from './stand-ins/push';
import { createStandInTable } from './stand-ins/state';
import type { Surroundings } from './stand-ins/surroundings';
import { createDevReader } from './receipt-reader';

// Every user of a dev server comes from the same address.
const PLENTY = { times: 1_000_000, minutes: 1 };

type DevServerOptions = Pick<ServerOptions, 'databaseUrl' | 'publicUrl' | 'appUrl'> &
  Partial<ServerOptions> & { onMail?: (mail: ReceivedMail) => void };

/** The real server with the stand-ins handed in. `npm run dev` and the tests both run this. */
export async function createDevServer({ onMail, ...options }: DevServerOptions) {
  const inbox = await startInbox(onMail);
  const clock = new MovableClock();
  const mailer = createSmtpMailer({
    url: inbox.smtpUrl,
    from: `${PRODUCT_NAME} <dev@mileage.test>`,
  });
  const surroundings: Surroundings = {
    clock,
    db: () => server.services.db,
    async deliverWebhook(source, { body, headers }) {
      await server.app.inject({ method: 'POST', url: `/webhooks/${source}`, body, headers });
    },
  };
  // Unless the caller names a folder, files last as long as the server.
  const mediaFolder = join(tmpdir(), `mileage-media-${randomUUID()}`);
  const standIns = {
    clock,
    push: createPushStandIn(),
    model: createModelStandIn(surroundings),
    bank: createBankStandIn(surroundings),
    billing: createBillingStandIn(surroundings),
    payments: createProcessorStandIn({ ...surroundings, mailer, publicUrl: options.publicUrl }),
  };

  const server = await createServer({
    keys: DEV_KEYS,
    // Unlike production's log, this one shows an error's message.
    log: pino({ level: 'error' }),
    mailer,
    mediaFolder,
    receiptReader: createDevReader(),
    passes: devPassIssuer,
    allowedOrigins: [new URL(options.appUrl).origin],
    rateLimits: { publicRequestsPerIp: PLENTY, accountRequestsPerIp: PLENTY, signUpsPerIp: PLENTY },
    ...standIns,
    ...options,
  });
  await createStandInTable(server.services.db);
  addPremiumRoutes(server, standIns);
  addPaymentRoutes(server, standIns);
  addModelRoute(server, standIns.model);
  addPushRoute(server, standIns.push);
  addPanelRoutes(server, inbox, standIns.clock);

  async function close() {
    await server.close();
    await inbox.close();
    await rm(mediaFolder, { recursive: true, force: true });
  }

  return { ...server, ...standIns, inbox, close };
}
