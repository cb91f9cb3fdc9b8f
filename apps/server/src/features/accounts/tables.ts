import { LANGUAGES } from '@mileage/core/language';
import { sql } from 'drizzle-orm';
import { boolean, check, index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, sealed, sealedAsText } from '../../db/columns';

/** Keys that the server makes for itself. */
export const secrets = pgTable('secrets', {
  name: text().primaryKey(),
  sealed: sealed().notNull(),
});

// The next four tables have the columns that better-auth expects, also those that we leave empty.

const identity = () => ({
  id: uuid().primaryKey().defaultRandom(),
  createdAt: instant().notNull().defaultNow(),
  updatedAt: instant().notNull().defaultNow(),
});

export const users = pgTable(
  'users',
  {
    ...identity(),
    /** Not the address, but its alias from `EmailVault`. */
    email: text().notNull().unique(),
    sealedEmail: sealedAsText(),
    emailVerified: boolean().notNull().default(false),
    language: text({ enum: LANGUAGES }).notNull(),
    name: text().notNull().default(''),
    image: text(),
  },
  (table) => [check('users_email_is_sealed', sql`${table.sealedEmail} is not null`)],
);

/** The column for a row that belongs to a user and is deleted with them. */
export const ownerId = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  {
    ...identity(),
    userId: ownerId(),
    /** Useless without its signature, which only the app holds. */
    token: text().notNull().unique(),
    expiresAt: instant().notNull(),
    ipAddress: text(),
    userAgent: text(),
  },
  (table) => [index().on(table.userId)],
);

export const credentials = pgTable(
  'credentials',
  {
    ...identity(),
    userId: ownerId(),
    accountId: text().notNull(),
    providerId: text().notNull(),
    /** A salted scrypt hash. */
    password: text(),
    accessToken: text(),
    accessTokenExpiresAt: instant(),
    refreshToken: text(),
    refreshTokenExpiresAt: instant(),
    idToken: text(),
    scope: text(),
  },
  (table) => [index().on(table.userId)],
);

/** The hashes of sign-in codes and reset tokens. */
export const verifications = pgTable(
  'verifications',
  {
    ...identity(),
    identifier: text().notNull(),
    value: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.identifier)],
);

/** The changes that a link mailed to the old address can still undo. */
export const addressChanges = pgTable(
  'address_changes',
  {
    /** Useless outside a link, which is sealed. */
    id: text().primaryKey(),
    userId: ownerId(),
    oldAlias: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.oldAlias)],
);
