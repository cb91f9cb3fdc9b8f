import { z } from 'zod';
import { APPLE_SETTINGS, GOOGLE_SETTINGS } from './adapters/wallets/settings';
import { RateUpdates } from './features/rates/setting';
import { ModelSettings } from './model-settings';
import {
  DatabaseUrl,
  EncryptionKeys,
  Proxies,
  PublicUrl,
  Sender,
  SessionSecret,
  SmtpUrl,
  WritableFolder,
} from './setting-types';
import { SetupProblem } from './setup-problem';

/** The production server's environment. docs/settings.md describes each line. */
const Settings = z.object({
  DATABASE_URL: DatabaseUrl,
  PUBLIC_URL: PublicUrl,
  SESSION_SECRET: SessionSecret,
  ENCRYPTION_KEYS: EncryptionKeys,
  SMTP_URL: SmtpUrl,
  MAIL_FROM: Sender,
  ...ModelSettings.shape,
  EXPO_ACCESS_TOKEN: z.string().optional(),
  MEDIA_FOLDER: WritableFolder,
  RECEIPT_MODEL_FOLDER: z.string().optional(),
  RECEIPT_READERS: z.coerce.number('must be a number').int().min(1).max(4).default(1),
  HOST: z.string().default('localhost'),
  PORT: z.coerce.number('must be a port number').int().min(1).max(65_535).default(3000),
  TRUSTED_PROXIES: Proxies.default(['loopback']),
  MILEAGE_RATES: RateUpdates.default([]),
  ...APPLE_SETTINGS.partial().shape,
  ...GOOGLE_SETTINGS.partial().shape,
  PLAID_ENV: z.enum(['sandbox', 'production'], 'must be sandbox or production').optional(),
  PLAID_CLIENT_ID: z.string().optional(),
  PLAID_SECRET: z.string().optional(),
  PLAID_REDIRECT_URI: z
    .url({ protocol: /^https$/, error: 'must be an https:// address' })
    .optional(),
  ANDROID_PACKAGE: z.string().default('com.mileagebookkeeping.app'),
  REVENUECAT_SECRET_KEY: z.string().optional(),
  REVENUECAT_WEBHOOK_AUTHORIZATION: SessionSecret.optional(),
  STRIPE_SECRET_KEY: z
    .string()
    .regex(/^[sr]k_(live|test)_/, 'must be a secret key')
    .optional(),
  STRIPE_WEBHOOK_SECRET: z.string().startsWith('whsec_', 'must start with whsec_').optional(),
  LOG_LEVEL: z.enum(['error', 'warn', 'info'], 'must be error, warn or info').default('info'),
});
export type Settings = z.infer<typeof Settings>;

/** Each vendor's settings are given together, or not at all. */
const VENDOR_SETTINGS: (keyof Settings)[][] = [
  APPLE_SETTINGS.keyof().options,
  GOOGLE_SETTINGS.keyof().options,
  ['PLAID_ENV', 'PLAID_CLIENT_ID', 'PLAID_SECRET', 'PLAID_REDIRECT_URI'],
  ['STRIPE_SECRET_KEY', 'STRIPE_WEBHOOK_SECRET'],
  ['REVENUECAT_SECRET_KEY', 'REVENUECAT_WEBHOOK_AUTHORIZATION'],
];

/** Names every problem at once, and never quotes a value. An empty setting counts as unset. */
export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const { data: settings, error } = Settings.safeParse(given);
  const lacking = VENDOR_SETTINGS.filter((names) => names.some((name) => name in given))
    .flat()
    .filter((name) => !(name in given));
  if (!error && lacking.length === 0) return settings;
  const problems = [
    ...(error?.issues ?? []).map(({ path, message }) => {
      const name = String(path[0]);
      return `  ${name} ${name in given ? message : 'is not set'}`;
    }),
    ...lacking.map((name) => `  ${name} is not set, though its vendor's other settings are`),
  ];
  throw new SetupProblem(
    ["The server can't start (see docs/settings.md):", ...new Set(problems)].join('\n'),
  );
}
