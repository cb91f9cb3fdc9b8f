import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../db/columns';

/** When each server's job runner was last known to be alive. */
export const jobRunners = pgTable('job_runners', {
  id: text().primaryKey(),
  seenAt: instant().notNull(),
});
