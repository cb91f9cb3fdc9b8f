import { bigint, integer, pgTable, primaryKey, text, unique, uuid } from 'drizzle-orm/pg-core';
import { ownerId } from '../accounts/tables';

/** A business's account at the processor. */
export const paymentAccounts = pgTable(
  'payment_accounts',
  {
    account: text().primaryKey(),
    userId: ownerId(),
    businessId: uuid().notNull(),
    locationId: text(),
    /** Derived from the name and address that the location was made with. */
    locationKey: uuid(),
    lastInvoiceNumber: integer().notNull().default(0),
    sweptAt: bigint({ mode: 'number' }).notNull(),
  },
  (row) => [unique('payment_accounts_business').on(row.userId, row.businessId)],
);

/** Counts the readings of each payment and invoice, so that a slow one can't undo a later one. */
export const processorReadings = pgTable(
  'processor_readings',
  {
    account: text()
      .notNull()
      .references(() => paymentAccounts.account, { onDelete: 'cascade' }),
    processorId: text().notNull(),
    begun: integer().notNull().default(1),
    saved: integer().notNull().default(0),
  },
  (row) => [primaryKey({ columns: [row.account, row.processorId] })],
);
