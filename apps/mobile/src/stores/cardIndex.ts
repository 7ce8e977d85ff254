import type { Card } from '@mynah/shared';
import type { CardRecord, CardRepository } from '@/storage/cardRepository';

/**
 * Returns a function that finds the cards with a key, tombstones included, without reading other cards.
 * `getKey` reads only fields that never change, and returns null for a card that is not indexed.
 */
export function createCardIndex(
  repository: CardRepository,
  getKey: (card: Card) => string | null,
): (key: string) => Card[] {
  const cardIdsByKey = new Map<string, Set<string>>();

  function indexRecords(records: readonly CardRecord[]): void {
    for (const { card } of records) {
      const key = getKey(card);
      if (key !== null) cardIdsByKey.set(key, (cardIdsByKey.get(key) ?? new Set<string>()).add(card.id));
    }
  }

  indexRecords(repository.listRecords());
  repository.subscribe(indexRecords);
  return (key) =>
    [...(cardIdsByKey.get(key) ?? [])].flatMap((cardId) => repository.findRecord(cardId)?.card ?? []);
}
