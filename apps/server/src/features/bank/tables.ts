import type { Day } from '@mileage/core/day';
import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { sealed } from '../../db/columns';
import { ownerId } from '../accounts/tables';

/** One for each user, kept after unlinking, so that relinking doesn't start it again. */
export const bankTrials = pgTable('bank_trials', {
  userId: ownerId().primaryKey(),
  startedAt: bigint({ mode: 'number' }).notNull(),
});

export const bankLinks = pgTable(
  'bank_links',
  {
    id: uuid().primaryKey(),
    userId: ownerId(),
    businessId: uuid().notNull(),
    itemId: text().notNull().unique(),
    /** The access token, the bank's name and its accounts. */
    sealedDetails: sealed().notNull(),
    cursor: text(),
    /** An expiring sign-in still syncs. */
    login: text({ enum: ['good', 'expiring', 'failed'] }).notNull(),
    /** The owner's choices have changed, so the next sync reads the whole history. */
    needsHistory: boolean().notNull(),
    /** Rises with every save. A sync that began on an older version starts again. */
    version: integer().notNull(),
    createdAt: bigint({ mode: 'number' }).notNull(),
    lastSyncedAt: bigint({ mode: 'number' }),
  },
  (link) => [index().on(link.userId)],
);

/** Which entry stands for each synced line. Rows outlive their link, to be claimed by the next. */
export const bankLines = pgTable(
  'bank_lines',
  {
    userId: ownerId(),
    entryId: uuid().notNull(),
    businessId: uuid().notNull(),
    linkId: uuid().notNull(),
    lineId: text().notNull(),
    day: text().$type<Day>().notNull(),
    sealedLine: sealed().notNull(),
  },
  (line) => [
    primaryKey({ columns: [line.userId, line.entryId] }),
    index().on(line.linkId, line.lineId),
    index().on(line.businessId, line.day),
  ],
);
