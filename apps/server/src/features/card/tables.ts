import { pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { ownerId } from '../accounts/tables';

/** Leads from a public link to its card. The link itself is only in the sealed record. */
export const cardLinks = pgTable(
  'card_links',
  { slugHash: text().primaryKey(), userId: ownerId(), businessId: uuid().notNull() },
  ({ userId, businessId }) => [unique('card_links_business').on(userId, businessId)],
);
