import { type Card, MIN_STORY_WORD_COUNT, type WordCard } from '@mynah/shared';
import { isCardDue } from '../review/isCardDue';
import { type Random, shuffleByRank } from './random';

export const MIN_GAME_WORD_COUNT = MIN_STORY_WORD_COUNT;

function listWordCards(cards: readonly Card[]): WordCard[] {
  return cards.filter((card): card is WordCard => card.type === 'word' && !card.deleted);
}

/** Returns how many more words must be saved to unlock the games. */
export function countMissingWords(cards: readonly Card[]): number {
  return Math.max(MIN_GAME_WORD_COUNT - listWordCards(cards).length, 0);
}

interface SelectionOptions {
  now: Date;
  /** The cards of the latest rounds. */
  recentCardIds: readonly string[];
  random: Random;
}

/** Returns the live word cards, due ones first. In each group, recently played cards come last. */
export function selectGameCards(
  cards: readonly Card[],
  { now, recentCardIds, random }: SelectionOptions,
): WordCard[] {
  const getRank = (card: WordCard): number =>
    (isCardDue(card, now) ? 0 : 2) + (recentCardIds.includes(card.id) ? 1 : 0);
  return shuffleByRank(listWordCards(cards), getRank, random);
}
