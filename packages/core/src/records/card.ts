import { z } from 'zod';
import { derivedId, Id } from '../id';
import { businessRecordFields, Name, optional, WebAddress } from './fields';

const MAX_LINE_LENGTH = 80;

export const CardTheme = z.enum(['bold', 'classic', 'column', 'wave', 'night']);
export type CardTheme = z.infer<typeof CardTheme>;

export const Card = z.object({
  ...businessRecordFields,
  name: Name.max(MAX_LINE_LENGTH),
  title: optional(Name.max(MAX_LINE_LENGTH)),
  /** As in a `tel:` link: `+15125550142` or `+15125550142;ext=12`. */
  phone: optional(z.string().regex(/^\+\d{4,20}(;ext=\d{1,20})?$/)),
  email: optional(z.email().max(254)),
  website: optional(WebAddress),
  theme: CardTheme.default('bold'),
  color: z
    .string()
    .regex(/^#[0-9A-F]{6}$/)
    .default('#1238E0'),
  /** The picture itself doesn't sync: it is uploaded, and fetched when wanted. */
  logoId: optional(Id),
  /** Kept while unpublished, so that printed codes work again once the card is back. */
  publicSlug: optional(z.string()),
  isPublished: z.boolean().default(false),
});
export type Card = z.infer<typeof Card>;

/** A business has one card, whichever phone makes it. */
export const cardIdOf = (businessId: Id) => derivedId('card', businessId);
