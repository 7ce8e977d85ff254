import type { Card } from '@mynah/shared';

/** The one due test that Home, Review, the games and reminders share. */
export function isCardDue(card: Card, now: Date): boolean {
  return !card.deleted && card.state !== 'fixed' && Date.parse(card.due) <= now.getTime();
}

export function countDueCards(cards: readonly Card[], now: Date): number {
  return cards.filter((card) => isCardDue(card, now)).length;
}
