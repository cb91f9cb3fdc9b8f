import type { BankAccount, LinkPlatform } from '@mileage/core/bank/api';
import type { Country } from '@mileage/core/country';
import type { Day } from '@mileage/core/day';
import type { Language } from '@mileage/core/language';
import type { Cents } from '@mileage/core/money';
import type { CategoryKey } from '@mileage/core/tax/categories';
import { z } from 'zod';
import type { VerifyWebhook } from '../webhooks/delivery';

export interface FeedAccount extends Omit<BankAccount, 'key' | 'accountId'> {
  feedId: string;
}

export interface FeedItem {
  institutionId: string;
  institution: string;
  accounts: FeedAccount[];
}

export interface FeedLine {
  id: string;
  accountFeedId: string;
  /** The day of the purchase, where the bank tells it. */
  date: Day;
  postedOn: Day;
  /** Money in is positive. */
  amountCents: Cents;
  currency: string | null;
  merchant: string | null;
  descriptor: string;
  categoryKey: CategoryKey | null;
  /** When it posts, the bank removes this line and adds another, whose amount may differ. */
  isPending: boolean;
}

interface FeedPage {
  /** Added, then modified. */
  lines: FeedLine[];
  removedIds: string[];
  /** Null while the vendor has yet to fetch anything from the bank. */
  cursor: string | null;
  hasMore: boolean;
}

export const BankEvent = z.object({
  itemId: z.string(),
  kind: z.enum(['changed', 'login-expiring', 'login-repaired']),
});
export type BankEvent = z.infer<typeof BankEvent>;

/** Carries only the vendor's code: its own errors hold the access token and our secret. */
export class BankFeedError extends Error {
  override readonly name = 'BankFeedError';

  constructor(
    /** Only the owner can cure `login`. `gone` is final, and `unavailable` is worth retrying. */
    readonly reason: 'login' | 'gone' | 'unavailable',
    readonly code: string,
  ) {
    super(code);
  }
}

interface LinkRequest {
  userId: string;
  country: Country;
  language: Language;
  platform: LinkPlatform;
  /** To sign in to an existing item again. */
  accessToken?: string;
}

/** Read-only access to banks. An item is one sign-in at one bank. Calls throw `BankFeedError`. */
export interface BankFeed {
  createLinkToken: (request: LinkRequest) => Promise<string>;
  exchange: (publicToken: string) => Promise<{ itemId: string; accessToken: string }>;
  describe: (accessToken: string) => Promise<FeedItem>;
  changesAfter: (accessToken: string, cursor: string | null) => Promise<FeedPage>;
  /** Ends the access, and the vendor's charge for it. Safe to repeat. */
  remove: (accessToken: string) => Promise<void>;
  verifyWebhook: VerifyWebhook<BankEvent>;
}
