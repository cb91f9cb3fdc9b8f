import type { Day } from '@mileage/core/day';
import { date, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { sealed } from '../../db/columns';
import { ownerId, sessions } from '../accounts/tables';

/** A phone that receives alerts. It goes with its session, so a signed-out phone gets none. */
export const pushTokens = pgTable('push_tokens', {
  sessionId: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: 'cascade' }),
  fingerprint: text().notNull().unique(),
  sealedToken: sealed().notNull(),
});

/** Its key is what allows only one alert for each rule and month. */
export const sentAlerts = pgTable(
  'sent_alerts',
  {
    userId: ownerId(),
    businessId: uuid().notNull(),
    /** The month's first day. */
    month: date().$type<Day>().notNull(),
    ruleId: uuid().notNull(),
  },
  (alert) => [primaryKey({ columns: [alert.userId, alert.businessId, alert.month, alert.ruleId] })],
);
