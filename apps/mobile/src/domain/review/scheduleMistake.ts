import type { MistakeCard } from '@mynah/shared';
import { addHours } from 'date-fns/addHours';
import { getDueTimestamp } from './scheduleCard';

/** The minimum time between the two correct retypes that fix a mistake. */
const PAIR_INTERVAL_HOURS = 24;

export type MistakeResult = 'correct' | 'wrong' | 'revealed';

function scheduleCorrectRetype(card: MistakeCard, now: Date): MistakeCard {
  const reps = card.reps + 1;
  const firstCorrectAt = card.firstCorrectAt ?? now.toISOString();
  const secondRetypeTime = addHours(firstCorrectAt, PAIR_INTERVAL_HOURS);
  if (now >= secondRetypeTime) return { ...card, reps, state: 'fixed' };
  return { ...card, reps, firstCorrectAt, intervalDays: 1, due: secondRetypeTime.toISOString() };
}

/** Returns `card` after `result` at `now`. */
export function scheduleMistake(card: MistakeCard, result: MistakeResult, now: Date): MistakeCard {
  if (result === 'correct') return scheduleCorrectRetype(card, now);
  // The answer is shown next. If the card stayed due, a copy of that answer would count as correct.
  const postponedCard = { ...card, intervalDays: 1, due: getDueTimestamp(now, 1) };
  if (result === 'revealed') return postponedCard;
  return { ...postponedCard, firstCorrectAt: null, reps: 0, lapses: card.lapses + 1 };
}
