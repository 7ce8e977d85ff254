import type { Card } from '@mynah/shared';
import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database';
import { accounts } from '../../db/schema/auth';
import { cards } from '../../db/schema/sync';
import type { Account } from '../auth/queries';

type SyncState = Pick<Account, 'syncCursor' | 'profile'>;
type CardRow = typeof cards.$inferSelect;

export async function updateSyncState(
  transaction: Transaction,
  accountId: string,
  state: SyncState,
): Promise<void> {
  await transaction.update(accounts).set(state).where(eq(accounts.id, accountId));
}

export async function findCardsById(
  transaction: Transaction,
  accountId: string,
  cardIds: string[],
): Promise<Map<string, Card>> {
  const rows = await transaction
    .select()
    .from(cards)
    .where(and(eq(cards.accountId, accountId), inArray(cards.id, cardIds)));
  return new Map(rows.map((row) => [row.id, row.card]));
}

export async function upsertCards(transaction: Transaction, rows: CardRow[]): Promise<void> {
  if (rows.length === 0) return;
  await transaction
    .insert(cards)
    .values(rows)
    .onConflictDoUpdate({
      target: [cards.accountId, cards.id],
      set: { revision: sql`excluded.revision`, card: sql`excluded.card` },
    });
}

export function listCardsAfter(
  transaction: Transaction,
  accountId: string,
  cursor: number,
  limit: number,
): Promise<CardRow[]> {
  return transaction
    .select()
    .from(cards)
    .where(and(eq(cards.accountId, accountId), gt(cards.revision, cursor)))
    .orderBy(cards.revision)
    .limit(limit);
}
