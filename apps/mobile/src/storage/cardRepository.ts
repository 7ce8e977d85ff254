import { type Card, cardSchema, normalizeHeadword, type WordCard } from '@mynah/shared';
import { z } from 'zod';
import type { AppStorage } from './appStorage';

const SHARD_KEY_PREFIX = 'cards/';
/** A fixed capacity keeps a write's cost independent of the card count, and a row under Android's 2 MB. */
const SHARD_CAPACITY = 32;

/** `isDirty` means that the server has not acknowledged this version. It is written with the card, atomically. */
const cardRecordSchema = z.object({ card: cardSchema, isDirty: z.boolean() });
export type CardRecord = z.infer<typeof cardRecordSchema>;

/** Every card, tombstones included, held in memory and stored in shards. */
export interface CardRepository {
  findRecord(cardId: string): CardRecord | undefined;
  listRecords(): CardRecord[];
  countRecords(): number;
  /** Its cost does not depend on the count of clean cards. */
  listDirtyCards(): Card[];
  /** Returns the word cards for `headword`, tombstones included. */
  findWordCards(headword: string): WordCard[];
  /**
   * Stores the records that `computeRecords` returns. It runs in the write queue, so it reads current data.
   * A record becomes visible only once its shard is stored.
   */
  writeRecords(computeRecords: () => readonly CardRecord[]): Promise<void>;
  /** Removes every record, and leaves no tombstones. */
  clearRecords(): Promise<void>;
  /** Calls `listener` with the records of each write. Returns a function that unsubscribes. */
  subscribe(listener: (records: readonly CardRecord[]) => void): () => void;
}

type Shard = Map<string, CardRecord>;

export async function openCardRepository(storage: AppStorage): Promise<CardRepository> {
  const shards = new Map<number, Shard>();
  const shardIndexByCardId = new Map<string, number>();
  const wordCardsByHeadword = new Map<string, WordCard[]>();
  const dirtyCardsById = new Map<string, Card>();
  const listeners = new Set<(records: readonly CardRecord[]) => void>();
  let lastShardIndex = 0;

  const findWordCards = (headword: string): WordCard[] =>
    wordCardsByHeadword.get(normalizeHeadword(headword)) ?? [];

  const findOtherCards = (card: WordCard): WordCard[] =>
    findWordCards(card.headword).filter(({ id }) => id !== card.id);

  function indexRecord({ card, isDirty }: CardRecord, shardIndex: number): void {
    shardIndexByCardId.set(card.id, shardIndex);
    if (isDirty) dirtyCardsById.set(card.id, card);
    else dirtyCardsById.delete(card.id);
    if (card.type !== 'word') return;
    wordCardsByHeadword.set(normalizeHeadword(card.headword), [...findOtherCards(card), card]);
  }

  function unindexRecord({ card }: CardRecord): void {
    shardIndexByCardId.delete(card.id);
    dirtyCardsById.delete(card.id);
    if (card.type !== 'word') return;
    wordCardsByHeadword.set(normalizeHeadword(card.headword), findOtherCards(card));
  }

  /** Replaces a shard in memory, and returns its records that changed. */
  function commitShard(shardIndex: number, shard: Shard): CardRecord[] {
    const previousShard = shards.get(shardIndex);
    const changedRecords = [...shard.values()].filter(
      (record) => record !== previousShard?.get(record.card.id),
    );
    for (const record of changedRecords) indexRecord(record, shardIndex);
    shards.set(shardIndex, shard);
    lastShardIndex = Math.max(lastShardIndex, shardIndex);
    return changedRecords;
  }

  /** Returns copies of the shards that `records` change. New cards fill the last shard, then new ones. */
  function buildChangedShards(records: readonly CardRecord[]): Map<number, Shard> {
    const changedShards = new Map<number, Shard>();
    let openShardIndex = lastShardIndex;
    for (const [cardId, record] of new Map(records.map((item) => [item.card.id, item]))) {
      const openShard = changedShards.get(openShardIndex) ?? shards.get(openShardIndex);
      if (openShard && openShard.size >= SHARD_CAPACITY) openShardIndex += 1;
      const shardIndex = shardIndexByCardId.get(cardId) ?? openShardIndex;
      const shard = changedShards.get(shardIndex) ?? new Map(shards.get(shardIndex));
      changedShards.set(shardIndex, shard.set(cardId, record));
    }
    return changedShards;
  }

  const shardKeys = (await storage.listKeys()).filter((key) => key.startsWith(SHARD_KEY_PREFIX));
  for (const [key, records] of await storage.readValues(shardKeys, z.array(cardRecordSchema))) {
    const shardIndex = Number(key.slice(SHARD_KEY_PREFIX.length));
    commitShard(shardIndex, new Map(records.map((record) => [record.card.id, record])));
  }

  return {
    findWordCards,
    findRecord: (cardId) => shards.get(shardIndexByCardId.get(cardId) ?? -1)?.get(cardId),
    listRecords: () => [...shards.values()].flatMap((shard) => [...shard.values()]),
    countRecords: () => shardIndexByCardId.size,
    listDirtyCards: () => [...dirtyCardsById.values()],

    writeRecords: (computeRecords) =>
      storage.enqueueWrite(async (writeValue) => {
        const storedRecords: CardRecord[] = [];
        try {
          for (const [shardIndex, shard] of buildChangedShards(computeRecords())) {
            await writeValue(SHARD_KEY_PREFIX + shardIndex, [...shard.values()]);
            storedRecords.push(...commitShard(shardIndex, shard));
          }
        } finally {
          if (storedRecords.length > 0) listeners.forEach((listener) => listener(storedRecords));
        }
      }),

    clearRecords: () =>
      storage.enqueueWrite(async (writeValue) => {
        try {
          for (const [shardIndex, shard] of [...shards]) {
            await writeValue(SHARD_KEY_PREFIX + shardIndex, []);
            shards.delete(shardIndex);
            shard.forEach(unindexRecord);
          }
        } finally {
          listeners.forEach((listener) => listener([]));
        }
      }),

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
