import { isDeepStrictEqual } from 'node:util';
import { type Card, MAX_SYNC_BATCH_SIZE, type Profile, selectNewest } from '@mynah/shared';
import { type Database, runTransaction } from '../../db/database';
import { lockAccount } from '../auth/queries';
import { findCardsById, listCardsAfter, updateSyncState, upsertCards } from './queries';

interface SyncBatch {
  cursor: number;
  cards: Card[];
  profile: Profile | null;
}

/**
 * Returns the newest version of each card that was pushed in a version other than the stored one.
 * That includes a stored card that wins: its new revision delivers it to the client that lost.
 */
function mergeCards(storedCards: Map<string, Card>, pushedCards: Card[]): Card[] {
  const mergedCards = new Map<string, Card>();
  for (const pushedCard of pushedCards) {
    const currentCard = mergedCards.get(pushedCard.id) ?? storedCards.get(pushedCard.id);
    if (isDeepStrictEqual(currentCard, pushedCard)) continue;
    mergedCards.set(pushedCard.id, currentCard ? selectNewest(currentCard, pushedCard) : pushedCard);
  }
  return [...mergedCards.values()];
}

function mergeProfiles(storedProfile: Profile | null, pushedProfile: Profile | null): Profile | null {
  if (storedProfile && pushedProfile) return selectNewest(storedProfile, pushedProfile);
  return storedProfile ?? pushedProfile;
}

/** Merges `push` into the account, and returns the first page of changes after its cursor. */
export function syncAccount(
  database: Database,
  accountId: string,
  push: SyncBatch,
): Promise<SyncBatch & { hasMore: boolean }> {
  return runTransaction(database, async (transaction) => {
    // The lock makes revisions commit in order, so a cursor never passes an uncommitted one.
    const account = await lockAccount(transaction, accountId);

    const pushedIds = push.cards.map((card) => card.id);
    const storedCards = await findCardsById(transaction, accountId, pushedIds);
    const changedRows = mergeCards(storedCards, push.cards).map((card, index) => ({
      accountId,
      id: card.id,
      revision: account.syncCursor + index + 1,
      card,
    }));
    const syncCursor = account.syncCursor + changedRows.length;
    const profile = mergeProfiles(account.profile, push.profile);
    await upsertCards(transaction, changedRows);
    await updateSyncState(transaction, accountId, { syncCursor, profile });

    // A cursor beyond the account's, as after a database restore, restarts the pull.
    const startCursor = push.cursor > account.syncCursor ? 0 : push.cursor;
    const pageRows = await listCardsAfter(transaction, accountId, startCursor, MAX_SYNC_BATCH_SIZE);
    const cursor = pageRows.at(-1)?.revision ?? syncCursor;
    return { cursor, cards: pageRows.map((row) => row.card), profile, hasMore: cursor < syncCursor };
  });
}
