import type { Entitlement, PurchaseRequest } from '@mynah/shared';
import { index, jsonb, pgTable, text, timestamp, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { accounts, installations } from './auth';

export const subscriptions = pgTable(
  'subscriptions',
  {
    id: uuid().primaryKey().defaultRandom(),
    store: text().$type<PurchaseRequest['store']>().notNull(),
    storeSubscriptionId: text().notNull(),
    /** What the store reported at `checkedAt`. */
    entitlement: jsonb().$type<Entitlement>().notNull(),
    checkedAt: timestamp({ withTimezone: true }).notNull(),
    /** The latest store query after `checkedAt` that got no answer. */
    checkFailedAt: timestamp({ withTimezone: true }),
    accountId: uuid().references(() => accounts.id, { onDelete: 'set null' }),
  },
  (table) => [uniqueIndex().on(table.store, table.storeSubscriptionId), index().on(table.accountId)],
);

export const subscriptionLinks = pgTable(
  'subscription_links',
  {
    installationId: uuid()
      .primaryKey()
      .references(() => installations.id, { onDelete: 'cascade' }),
    subscriptionId: uuid()
      .notNull()
      .references(() => subscriptions.id, { onDelete: 'cascade' }),
    linkedAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.subscriptionId)],
);
