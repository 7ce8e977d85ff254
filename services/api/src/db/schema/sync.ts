import type { Card } from '@mynah/shared';
import { bigint, jsonb, pgTable, primaryKey, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { accounts } from './auth';

export const cards = pgTable(
  'cards',
  {
    accountId: uuid()
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    /** Text, so that ids compare as they do in the app: the `uuid` type ignores case. */
    id: text().notNull(),
    /** The account's `syncCursor` at the card's last write. */
    revision: bigint({ mode: 'number' }).notNull(),
    card: jsonb().$type<Card>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.id] }),
    uniqueIndex().on(table.accountId, table.revision),
  ],
);
