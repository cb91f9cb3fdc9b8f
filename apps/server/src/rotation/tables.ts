import { pgTable, text } from 'drizzle-orm/pg-core';

/** The ids, in hex, of the keys that stored values may be sealed with. */
export const keysInUse = pgTable('keys_in_use', { id: text().primaryKey() });
