import type { Profile } from '@mynah/shared';
import { bigint, boolean, index, integer, jsonb, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const accounts = pgTable('accounts', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  createdAt: timestamp({ withTimezone: true }).notNull(),
  profile: jsonb().$type<Profile>(),
  /** The highest `revision` among the account's cards. */
  syncCursor: bigint({ mode: 'number' }).notNull().default(0),
});

/** An installation has one bearer token. Deleting the row revokes it. */
export const installations = pgTable(
  'installations',
  {
    id: uuid().primaryKey().defaultRandom(),
    tokenHash: text().notNull().unique('installations_token_hash_unique'),
    tokenIssuedAt: timestamp({ withTimezone: true }).notNull(),
    accountId: uuid().references(() => accounts.id, { onDelete: 'cascade' }),
  },
  (table) => [index().on(table.accountId)],
);

/** The latest code of an address, and the address's failures across its codes. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    email: text().primaryKey(),
    codeHash: text().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
    isUsed: boolean().notNull(),
    attemptCount: integer().notNull(),
    failureCount: integer().notNull().default(0),
    /** The row, and with it `failureCount`, is discarded at this time. */
    retainedUntil: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.retainedUntil)],
);
