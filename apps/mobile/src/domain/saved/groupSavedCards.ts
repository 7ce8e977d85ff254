import type { Card } from '@mynah/shared';
import { isCardDue } from '../review/isCardDue';
import { compareTimestamps } from '../timestamps';

export interface CardSection {
  type: 'section';
  name: 'due' | 'later' | 'fixed';
  cards: readonly Card[];
}

/** Returns the non-empty sections: due cards (newest first), later ones (soonest first), then fixed mistakes. */
export function groupSavedCards(cards: readonly Card[], now: Date): CardSection[] {
  const newestFirst = [...cards].sort((first, second) =>
    compareTimestamps(second.createdAt, first.createdAt),
  );
  const laterCards = newestFirst
    .filter((card) => card.state !== 'fixed' && !isCardDue(card, now))
    .sort((first, second) => compareTimestamps(first.due, second.due));
  const sections: CardSection[] = [
    { type: 'section', name: 'due', cards: newestFirst.filter((card) => isCardDue(card, now)) },
    { type: 'section', name: 'later', cards: laterCards },
    { type: 'section', name: 'fixed', cards: newestFirst.filter((card) => card.state === 'fixed') },
  ];
  return sections.filter((section) => section.cards.length > 0);
}
