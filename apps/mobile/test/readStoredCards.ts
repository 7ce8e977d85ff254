import { createAppStorage } from '@/storage/appStorage';
import { openCardRepository } from '@/storage/cardRepository';
import type { TestServices } from './createTestServices';

/** Returns the cards that the next launch would read, tombstones included. */
export async function readStoredCards({ keyValueStore }: TestServices) {
  const repository = await openCardRepository(createAppStorage(keyValueStore));
  return repository.listRecords().map(({ card }) => card);
}
