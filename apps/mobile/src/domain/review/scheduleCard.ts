import { MAX_INTERVAL_DAYS, type WordCard } from '@mynah/shared';
import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

export const RATINGS = ['again', 'hard', 'good', 'easy'] as const;
export type Rating = (typeof RATINGS)[number];

const FIRST_STEP_DAYS = 1;
const SECOND_STEP_DAYS = 3;

// Factors are integer percentages: in floating point, 25 × 2.2 rounds up to 56.
const HARD_PERCENT = 120;
const EASY_BONUS_PERCENT = 130;
const MIN_EASE_PERCENT = 130;
const EASE_PERCENT_CHANGES: Record<Rating, number> = { again: -20, hard: 0, good: 0, easy: 15 };

/** Returns the start of the local calendar day that is `dayCount` days after `now`. */
export function getDueTimestamp(now: Date, dayCount: number): string {
  return startOfDay(addDays(now, dayCount)).toISOString();
}

/** Returns each rating's interval in days, before the cap. A better rating never has a shorter one. */
function computeIntervals(card: WordCard, easePercent: number): Record<Rating, number> {
  const baseDays = Math.max(card.intervalDays, 1);
  const isOnSteps = card.state === 'learning' && card.intervalDays < SECOND_STEP_DAYS;
  const stepDays = card.reps === 0 ? FIRST_STEP_DAYS : SECOND_STEP_DAYS;
  const good = isOnSteps ? stepDays : Math.ceil((baseDays * easePercent) / 100);
  const hard = Math.ceil((baseDays * HARD_PERCENT) / 100);
  const easy = Math.ceil((baseDays * easePercent * EASY_BONUS_PERCENT) / (100 * 100));
  return { again: FIRST_STEP_DAYS, hard: Math.min(hard, good), good, easy: Math.max(easy, good) };
}

/** Returns `card` after `rating` at `now`. The rating buttons call it too, for their previews. */
export function scheduleCard(card: WordCard, rating: Rating, now: Date): WordCard {
  const easePercent = Math.round(card.ease * 100);
  const intervalDays = Math.min(computeIntervals(card, easePercent)[rating], MAX_INTERVAL_DAYS);
  const repsByRating = { again: 0, hard: card.reps, good: card.reps + 1, easy: card.reps + 1 };
  return {
    ...card,
    intervalDays,
    due: getDueTimestamp(now, intervalDays),
    ease: Math.max(easePercent + EASE_PERCENT_CHANGES[rating], MIN_EASE_PERCENT) / 100,
    reps: repsByRating[rating],
    lapses: rating === 'again' ? card.lapses + 1 : card.lapses,
    state: intervalDays >= SECOND_STEP_DAYS ? 'review' : card.state,
  };
}
