import closeWithGrace from 'close-with-grace';
import { createExpoPush } from './adapters/expo-push';
import { createOcrReader } from './adapters/ocr/ocr-reader';
import { createPlaidFeed } from './adapters/plaid/plaid-feed';
import { createRevenueCatBilling } from './adapters/revenuecat-billing';
import { createSmtpMailer } from './adapters/smtp-mailer';
import { createStripeProcessor } from './adapters/stripe/stripe-processor';
import { passIssuerFrom } from './adapters/wallets/pass-issuer';
import { systemClock } from './clock';
import { createServer } from './create-server';
import { modelFrom } from './model-settings';
import { createLog } from './log';
import type { ServerOptions } from './services';
import { readSettings, type Settings } from './settings';
import { checkPortIsFree, exitOnSetupProblem } from './setup-problem';

const SHUTDOWN_DEADLINE_MS = 25_000;

function plaidFrom(settings: Settings) {
  const { PLAID_ENV: environment, PLAID_CLIENT_ID: clientId, PLAID_SECRET: secret } = settings;
  const { PLAID_REDIRECT_URI: redirectUri, ANDROID_PACKAGE: androidPackage } = settings;
  if (!environment || !clientId || !secret || !redirectUri) return undefined;
  const webhookUrl = `${settings.PUBLIC_URL}/webhooks/bank`;
  return createPlaidFeed({
    environment,
    clientId,
    secret,
    webhookUrl,
    redirectUri,
    androidPackage,
  });
}

function revenueCatFrom(settings: Settings) {
  const { REVENUECAT_SECRET_KEY: secretKey } = settings;
  const { REVENUECAT_WEBHOOK_AUTHORIZATION: webhookAuthorization } = settings;
  if (!secretKey || !webhookAuthorization) return undefined;
  return createRevenueCatBilling({ secretKey, webhookAuthorization });
}

function stripeFrom(settings: Settings) {
  const { STRIPE_SECRET_KEY: secretKey, STRIPE_WEBHOOK_SECRET: webhookSecret } = settings;
  if (!secretKey || !webhookSecret) return undefined;
  return createStripeProcessor({ secretKey, webhookSecret, log: createLog(settings.LOG_LEVEL) });
}

const productionOptions = (settings: Settings): ServerOptions => ({
  databaseUrl: settings.DATABASE_URL,
  publicUrl: settings.PUBLIC_URL,
  // The server's own /link page passes a mailed link on to the phone app.
  appUrl: settings.PUBLIC_URL,
  trustedProxies: settings.TRUSTED_PROXIES,
  rateUpdates: settings.MILEAGE_RATES,
  keys: { sessionSecret: settings.SESSION_SECRET, encryption: settings.ENCRYPTION_KEYS },
  clock: systemClock,
  log: createLog(settings.LOG_LEVEL),
  mailer: createSmtpMailer({ url: settings.SMTP_URL, from: settings.MAIL_FROM }),
  passes: passIssuerFrom(settings),
  bank: plaidFrom(settings),
  billing: revenueCatFrom(settings),
  payments: stripeFrom(settings),
  model: modelFrom(settings),
  push: createExpoPush({ accessToken: settings.EXPO_ACCESS_TOKEN }),
  mediaFolder: settings.MEDIA_FOLDER,
  receiptReader: createOcrReader({
    modelFolder: settings.RECEIPT_MODEL_FOLDER,
    processes: settings.RECEIPT_READERS,
  }),
});

async function main() {
  const settings = readSettings(process.env);
  const address = { host: settings.HOST, port: settings.PORT };
  await checkPortIsFree(address, 'PORT');
  const server = await createServer(productionOptions(settings));
  const { log } = server.services;

  closeWithGrace({ delay: SHUTDOWN_DEADLINE_MS, logger: false }, async ({ err, signal }) => {
    if (err) log.fatal({ err }, 'stopping after an error');
    else log.info({ signal }, 'stopping');
    await server.close();
  });

  await server.worker.start();
  await server.app.listen(address);
}

await main().catch(exitOnSetupProblem);
