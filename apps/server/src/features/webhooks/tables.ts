import { index, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant, sealed } from '../../db/columns';

export const webhookEvents = pgTable(
  'webhook_events',
  {
    source: text().notNull(),
    id: text().notNull(),
    /** Null once handled. The row stays, so that a repeat is recognised. */
    sealedEvent: sealed(),
    receivedAt: instant().notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.source, table.id] }),
    index('webhook_events_age').on(table.receivedAt),
  ],
);
