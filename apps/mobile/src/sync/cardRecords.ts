import { type Card, selectNewest } from '@mynah/shared';
import isEqual from 'fast-deep-equal';
import type { CardRecord, CardRepository } from '@/storage/cardRepository';

export function markAllCardsDirty(repository: CardRepository): Promise<void> {
  return repository.writeRecords(() =>
    repository
      .listRecords()
      .filter(({ isDirty }) => !isDirty)
      .map(({ card }) => ({ card, isDirty: true })),
  );
}

/**
 * Stores versions that the API accepted or sent; of two with one id, the later in `serverCards` counts.
 * A card is clean only if it equals that version, so an edit made during the request stays dirty.
 */
export function storeServerCards(repository: CardRepository, serverCards: readonly Card[]): Promise<void> {
  const serverCardsById = new Map(serverCards.map((card) => [card.id, card]));
  return repository.writeRecords(() =>
    [...serverCardsById.values()].flatMap((serverCard): CardRecord[] => {
      const storedRecord = repository.findRecord(serverCard.id);
      const card = storedRecord ? selectNewest(storedRecord.card, serverCard) : serverCard;
      const record = { card, isDirty: !isEqual(card, serverCard) };
      return isEqual(record, storedRecord) ? [] : [record];
    }),
  );
}
