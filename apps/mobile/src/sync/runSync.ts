import { type Card, MAX_SYNC_BATCH_SIZE, type Profile, type SyncResponse } from '@mynah/shared';
import type { ApiClient } from '@/api/apiClient';
import { sendSyncBatch, type SyncBatch } from '@/api/sync';
import { type Account, isSignedIn } from '@/domain/account/Account';
import type { Clock } from '@/services/Clock';
import type { CardRepository } from '@/storage/cardRepository';
import { markAllCardsDirty, storeServerCards } from './cardRecords';
import { mergeDuplicateCards } from './mergeDuplicateCards';
import { findUnsentProfile, mergeServerProfile } from './profileRecord';

/** In UTF-16 code units, so at most 900 kB of UTF-8. The API accepts 4 MB. */
const MAX_BATCH_JSON_LENGTH = 300_000;

interface StoredValue<T> {
  getState(): T;
  updateState(computeState: (state: T) => T): Promise<void>;
}

interface SyncDependencies {
  api: ApiClient;
  clock: Clock;
  cardRepository: CardRepository;
  accountStore: StoredValue<Account | null>;
  profileStore: StoredValue<Profile | null>;
}

/** Everything else was synced. The rejected records stay unsent. */
export class RecordsRejectedError extends Error {
  constructor(readonly recordCount: number) {
    super(`POST /sync rejected ${recordCount} record(s) as invalid`);
  }
}

function selectBatchCards(cards: readonly Card[]): Card[] {
  const batchCards: Card[] = [];
  let jsonLength = 0;
  for (const card of cards.slice(0, MAX_SYNC_BATCH_SIZE)) {
    jsonLength += JSON.stringify(card).length;
    if (jsonLength > MAX_BATCH_JSON_LENGTH) break;
    batchCards.push(card);
  }
  return batchCards;
}

/** Writes the cursor last, so that an interruption repeats the page and never skips it. */
async function storeResponse(
  { accountStore, cardRepository, profileStore }: SyncDependencies,
  accountId: string,
  batch: SyncBatch,
  { cards, cursor, profile: serverProfile, rejectedIndexes }: SyncResponse,
): Promise<void> {
  // The cursor moves back only if the database was restored from a backup, which may lack acknowledged cards.
  if (cursor < batch.cursor) await markAllCardsDirty(cardRepository);
  const acceptedCards = batch.cards.filter((_, index) => !rejectedIndexes.includes(index));
  await storeServerCards(cardRepository, [...acceptedCards, ...cards]);
  await mergeDuplicateCards(cardRepository, cards);
  await profileStore.updateState(
    (profile) => profile && mergeServerProfile(profile, serverProfile, accountId),
  );
  const recordCount = cardRepository.countRecords();
  await accountStore.updateState((account) => account && { ...account, cursor, recordCount, serverProfile });
}

/** Pushes every unsent edit and pulls every page. Does nothing while signed out. Calls must not overlap. */
export async function runSync(dependencies: SyncDependencies): Promise<void> {
  const { accountStore, api, cardRepository, clock, profileStore } = dependencies;
  // Each version is sent once per call, so a record that the API rejects cannot keep the loop running.
  const sentRecords = new Set<Card | Profile | null>();
  let rejectedCount = 0;
  let hasMorePages = true;

  while (true) {
    const account = accountStore.getState();
    if (!isSignedIn(account)) return;
    const unsentProfile = findUnsentProfile(profileStore.getState(), account);
    const batch = {
      cursor: account.cursor,
      cards: selectBatchCards(cardRepository.listDirtyCards().filter((card) => !sentRecords.has(card))),
      profile: sentRecords.has(unsentProfile) ? null : unsentProfile,
    };
    if (!hasMorePages && batch.cards.length === 0 && !batch.profile) break;

    const response = await sendSyncBatch(api, batch);
    await storeResponse(dependencies, account.id, batch, response);
    for (const record of [...batch.cards, batch.profile]) sentRecords.add(record);
    rejectedCount += response.rejectedIndexes.length + (response.isProfileRejected ? 1 : 0);
    hasMorePages = response.hasMore;
  }

  if (rejectedCount > 0) throw new RecordsRejectedError(rejectedCount);
  const lastSyncedAt = clock.getNow().toISOString();
  await accountStore.updateState((account) => account && { ...account, lastSyncedAt });
}
