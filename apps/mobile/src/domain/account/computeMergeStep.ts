import { type Card, selectNewest } from '@mynah/shared';
import isEqual from 'fast-deep-equal';
import { compareTimestamps, getNextUpdatedAt } from '../timestamps';

/** A merge is not an edit, so it takes no time from the clock: a later edit on any device overrides it. */
function getMergeUpdatedAt(card: Card): string {
  return getNextUpdatedAt(card.updatedAt, new Date(0));
}

function selectEarliest<T extends Card>(first: T, second: T): T {
  if (first.createdAt === second.createdAt) return first.id < second.id ? first : second;
  return first.createdAt < second.createdAt ? first : second;
}

function selectMostAdvanced(first: Card, second: Card): Card {
  const order =
    first.intervalDays - second.intervalDays ||
    first.reps - second.reps ||
    compareTimestamps(first.due, second.due);
  if (order === 0) return selectNewest(first, second);
  return order > 0 ? first : second;
}

function combineCards(survivor: Card, duplicates: readonly Card[]): Card {
  // A mistake that is saved again starts again, so its newest version counts, not its most advanced.
  if (survivor.type === 'mistake') {
    return { ...duplicates.reduce(selectNewest), id: survivor.id, createdAt: survivor.createdAt };
  }
  const { ease, intervalDays, reps, lapses, due, state } = duplicates.reduce(selectMostAdvanced);
  const cardsWithDef = duplicates.filter((card) => card.type === 'word').filter(({ def }) => def !== null);
  const { pos, def, source } = cardsWithDef.length > 0 ? cardsWithDef.reduce(selectEarliest) : survivor;
  return { ...survivor, ease, intervalDays, reps, lapses, due, state, pos, def, source };
}

/**
 * Returns the next cards to store in merging two or more live cards of one word or mistake: first the updated
 * survivor, and on the next call the tombstones of the others. An interruption between them loses nothing.
 */
export function computeMergeStep(duplicates: readonly Card[]): Card[] {
  const survivor = duplicates.reduce(selectEarliest);
  const otherCards = duplicates.filter((card) => card !== survivor);
  const combinedCard = combineCards(survivor, duplicates);
  const isSurvivorCurrent =
    isEqual(combinedCard, survivor) && otherCards.every((card) => card.updatedAt < survivor.updatedAt);

  return isSurvivorCurrent
    ? otherCards.map((card) => ({ ...card, deleted: true, updatedAt: getMergeUpdatedAt(card) }))
    : [{ ...combinedCard, updatedAt: getMergeUpdatedAt(duplicates.reduce(selectNewest)) }];
}
