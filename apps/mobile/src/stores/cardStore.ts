import { type Card, cardSchema, type MistakeCard, type WordCard } from '@mynah/shared';
import { getFirstWordKey } from '@/domain/reading/savedWords';
import {
  createMistakeCard,
  createWordCard,
  type MistakeDraft,
  type WordDraft,
} from '@/domain/review/createCard';
import { type MistakeKey, serializeMistakeKey } from '@/domain/review/mistakeKey';
import { compareTimestamps, getNextUpdatedAt } from '@/domain/timestamps';
import type { AppServices } from '@/services/AppServices';
import type { CardRepository } from '@/storage/cardRepository';
import { createCardIndex } from './cardIndex';

/** The learner's cards. Reads omit deleted cards; each write resolves once it is stored. */
export interface CardStore {
  subscribe(listener: () => void): () => void;
  /** Returns the same array until a card changes. */
  listCards(): readonly Card[];
  findCard(cardId: string): Card | undefined;
  findWordCard(headword: string): WordCard | undefined;
  /** Returns the saved headwords whose `getFirstWordKey` is among `firstWordKeys`. */
  findHeadwords(firstWordKeys: readonly string[]): string[];
  findMistakeCard(mistake: MistakeKey): MistakeCard | undefined;
  /** A word saved before keeps its review history, and takes the sense of `draft`, if that has a `pos`. */
  saveWord(draft: WordDraft): Promise<void>;
  /** Saving twice makes one card. A mistake that was fixed or deleted starts again. */
  saveMistake(draft: MistakeDraft): Promise<void>;
  /** Stores an edit of the card's current version, and sets its `updatedAt`. */
  editCard(cardId: string, computeCard: (card: Card) => Card): Promise<void>;
  deleteCard(cardId: string): Promise<void>;
  restoreCard(cardId: string): Promise<void>;
}

export function createCardStore(
  repository: CardRepository,
  { clock, createUuid }: Pick<AppServices, 'clock' | 'createUuid'>,
): CardStore {
  let liveCards: Card[] | null = null;
  repository.subscribe(() => (liveCards = null));

  const listAllCards = (): Card[] => repository.listRecords().map(({ card }) => card);
  const listCards = (): Card[] => (liveCards ??= listAllCards().filter((card) => !card.deleted));
  const findWordCard = (headword: string): WordCard | undefined =>
    repository.findWordCards(headword).find((card) => !card.deleted);

  // Screens repeat these look-ups after every write, so they must not depend on the card count.
  const findByFirstWord = createCardIndex(repository, (card) =>
    card.type === 'word' ? getFirstWordKey(card.headword) : null,
  );
  const findByMistake = createCardIndex(repository, (card) =>
    card.type === 'mistake' ? serializeMistakeKey(card) : null,
  );
  const findMistakeCards = (mistake: MistakeKey): MistakeCard[] =>
    findByMistake(serializeMistakeKey(mistake)).filter((card) => card.type === 'mistake');
  const findMistakeCard = (mistake: MistakeKey): MistakeCard | undefined =>
    findMistakeCards(mistake).find((card) => !card.deleted);

  /** Stores the card that `computeCard` returns, if any, as a local edit. */
  function writeCard(computeCard: (now: Date) => Card | undefined): Promise<void> {
    return repository.writeRecords(() => {
      const now = clock.getNow();
      const card = computeCard(now);
      if (!card) return [];
      const previousCard = repository.findRecord(card.id)?.card;
      const updatedAt = previousCard ? getNextUpdatedAt(previousCard.updatedAt, now) : card.updatedAt;
      // An invalid card would make its whole shard unreadable at the next launch.
      return [{ card: cardSchema.parse({ ...card, updatedAt }), isDirty: true }];
    });
  }

  const editCard: CardStore['editCard'] = (cardId, computeCard) =>
    writeCard(() => {
      const record = repository.findRecord(cardId);
      return record && computeCard(record.card);
    });

  return {
    subscribe: repository.subscribe,
    listCards,
    findWordCard,
    findMistakeCard,
    editCard,
    deleteCard: (cardId) => editCard(cardId, (card) => ({ ...card, deleted: true })),
    restoreCard: (cardId) => editCard(cardId, (card) => ({ ...card, deleted: false })),

    findCard(cardId) {
      const card = repository.findRecord(cardId)?.card;
      return card?.deleted ? undefined : card;
    },

    findHeadwords: (firstWordKeys) =>
      firstWordKeys
        .flatMap(findByFirstWord)
        .flatMap((card) => (card.type === 'word' && !card.deleted ? card.headword : [])),

    saveWord: (draft) =>
      writeCard((now) => {
        const [newestCard] = [...repository.findWordCards(draft.headword)].sort((first, second) =>
          compareTimestamps(second.updatedAt, first.updatedAt),
        );
        const card = findWordCard(draft.headword) ?? newestCard;
        if (!card) return createWordCard(draft, createUuid(), now);
        const { pos, def = null, source = null } = draft;
        if (pos && (pos !== card.pos || def !== card.def))
          return { ...card, pos, def, source, deleted: false };
        return card.deleted ? { ...card, deleted: false } : undefined;
      }),

    saveMistake: (draft) =>
      writeCard((now) => {
        const card = findMistakeCard(draft) ?? findMistakeCards(draft)[0];
        if (card && !card.deleted && card.state !== 'fixed') return undefined;
        return createMistakeCard(draft, card?.id ?? createUuid(), now);
      }),
  };
}
