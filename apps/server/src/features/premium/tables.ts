import { bigint, boolean, pgTable } from 'drizzle-orm/pg-core';
import { ownerId } from '../accounts/tables';

/** The billing service's last answer. A user who never subscribed has no row. */
export const subscriptions = pgTable('subscriptions', {
  userId: ownerId().primaryKey(),
  expiresAt: bigint({ mode: 'number' }),
  willRenew: boolean().notNull(),
  hasBillingIssue: boolean().notNull(),
  isSandbox: boolean().notNull(),
  checkedAt: bigint({ mode: 'number' }).notNull(),
});
