import type { Card } from '@mynah/shared';
import { compareTimestamps } from '../timestamps';
import { isCardDue } from './isCardDue';

/** Returns the cards that are due at `now`, the longest overdue first. */
export function buildReviewQueue(cards: readonly Card[], now: Date): Card[] {
  return cards
    .filter((card) => isCardDue(card, now))
    .sort((first, second) => compareTimestamps(first.due, second.due));
}
