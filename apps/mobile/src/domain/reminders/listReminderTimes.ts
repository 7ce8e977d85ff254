import type { Card } from '@mynah/shared';
import { addDays } from 'date-fns/addDays';
import { findNextDueCard } from '../review/findNextDueCard';
import { isCardDue } from '../review/isCardDue';
import { setTimeOfDay } from './timeOfDay';

const SCHEDULED_DAY_COUNT = 14;

/** Returns those of the next 14 occurrences of `timeOfDay` at which a card will be due. */
export function listReminderTimes(cards: readonly Card[], timeOfDay: string, now: Date): Date[] {
  const firstDay = setTimeOfDay(now, timeOfDay) > now ? now : addDays(now, 1);
  const times = Array.from({ length: SCHEDULED_DAY_COUNT }, (_, dayIndex) =>
    setTimeOfDay(addDays(firstDay, dayIndex), timeOfDay),
  );
  // A card stays due until it is rated, and a rating schedules the reminders again.
  const nextCard = findNextDueCard(cards);
  return nextCard ? times.filter((time) => isCardDue(nextCard, time)) : [];
}
