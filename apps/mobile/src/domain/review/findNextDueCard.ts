import type { Card } from '@mynah/shared';

/** Returns the card with the earliest `due`, or undefined if no card will be due again. */
export function findNextDueCard(cards: readonly Card[]): Card | undefined {
  let nextCard: Card | undefined;
  for (const card of cards) {
    if (card.deleted || card.state === 'fixed') continue;
    if (!nextCard || card.due < nextCard.due) nextCard = card;
  }
  return nextCard;
}
