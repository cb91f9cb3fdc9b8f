import { z } from 'zod';
import { defineRoute } from '../api/route';
import { Id } from '../id';

export const Wallet = z.enum(['apple', 'google']);
export type Wallet = z.infer<typeof Wallet>;

export const LinkAction = z.enum(['publish', 'unpublish', 'replace']);
export type LinkAction = z.infer<typeof LinkAction>;

/** The server changes the card's record, which phones then pull. */
export const changeCardLink = defineRoute({
  method: 'POST',
  path: '/v1/card/link',
  input: z.object({ businessId: Id, action: LinkAction }),
  output: z.object({}),
});

/** The wallets that this server has keys for. */
export const listWallets = defineRoute({
  method: 'GET',
  path: '/v1/card/wallets',
  input: z.object({}),
  output: z.array(Wallet),
});

/** PUT sends a picture under a new id, once the business has synced. GET returns it as a PNG. */
export const logoPath = (businessId: string, logoId: string) =>
  `/v1/businesses/${businessId}/logos/${logoId}`;

/** The public page. Short, because a short address makes a coarse code that scans easily. */
export const cardPath = (slug: string) => `/c/${slug}`;

/** What lies under the public page's address. */
export const CARD_FILES = {
  logo: '/logo.png',
  icon: '/icon.png',
  contact: '/contact.vcf',
  apple: '/card.pkpass',
  google: '/google-wallet',
} as const;
