import type { PublishedRate } from '@mileage/core/tax/rates-table';
import type { Clock } from './clock';
import type { Database, DatabaseTransaction } from './db/database';
import type { Auth } from './features/accounts/auth';
import type { EmailVault } from './features/accounts/email-vault';
import type { AdvisorModel } from './features/advisor/advisor-model';
import type { PushService } from './features/alerts/push-service';
import type { BankFeed } from './features/bank/bank-feed';
import type { PaymentProcessor } from './features/payments/processor';
import type { PassIssuer } from './features/card/pass-issuer';
import type { Billing } from './features/premium/billing';
import type { MediaStore } from './features/media/media-store';
import type { ReceiptReader } from './features/receipts/receipt-reader';
import type { Books } from './features/sync/books';
import type { WriteHooks } from './features/sync/save-records';
import type { Limiter, RateLimits } from './http/rate-limits';
import type { Keyring } from './keyring';
import type { Log } from './log';
import type { Mailer } from './mail/mailer';

export interface Keys {
  /** Signs sessions and hashes codes. Changing it signs everyone out. */
  sessionSecret: string;
  /** For the keyring, newest first. */
  encryption: Uint8Array[];
}

/** Everything that an entry point hands in. */
export interface ServerOptions {
  databaseUrl: string;
  /** Where this server is reached from outside, with no slash at the end. */
  publicUrl: string;
  /** Where mailed links lead, with no slash at the end. */
  appUrl: string;
  /** The browser origins that may call the API. */
  allowedOrigins?: string[];
  /** The proxies whose `X-Forwarded-For` is believed. */
  trustedProxies?: string[];
  rateLimits?: Partial<RateLimits>;
  /** Mileage rates that the operator lays over the built-in table. */
  rateUpdates?: PublishedRate[];
  keys: Keys;
  clock: Clock;
  log: Log;
  mailer: Mailer;
  push: PushService;
  /** Without a vendor, its feature is off. */
  bank?: BankFeed;
  billing?: Billing;
  model?: AdvisorModel;
  /** How long the advisor may take over an answer. */
  answerDeadlineMs?: number;
  payments?: PaymentProcessor;
  passes: PassIssuer;
  /** Where users' files are kept. */
  mediaFolder: string;
  receiptReader: ReceiptReader;
}

/** Removes what foreign keys can't reach: files, and links at vendors. */
export interface Erasure {
  eraseBusiness: (
    tx: DatabaseTransaction,
    business: { userId: string; businessId: string },
  ) => Promise<void>;
  eraseUser: (tx: DatabaseTransaction, userId: string) => Promise<void>;
}

/** What a feature is built from. */
export interface Services extends ServerOptions {
  db: Database;
  keyring: Keyring;
  limiter: Limiter;
  auth: Auth;
  emails: EmailVault;
  media: MediaStore;
  /** Tells every feature. Call it in the transaction that deletes the rows, before they go. */
  erasure: Erasure;
  books: Books;
  /** For sync, which tells every feature through them. */
  writeHooks: WriteHooks;
}
