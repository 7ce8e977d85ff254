import { daysInWeek } from 'date-fns/constants';
import type { WeekRow } from '../../db/schema/dailyRead';
import { OperatorError } from '../../errors';
import { addCalendarDays, getWeekStart } from '../../modules/dailyRead/calendar';
import type { WeekDraft } from '../content/types';

/** Returns the Monday after the last published week, or this week's if that is later. */
function findNextFreeMonday(publishedWeeks: readonly WeekRow[], today: string): string {
  return publishedWeeks
    .map((week) => addCalendarDays(week.weekStart, daysInWeek))
    .reduce((latest, monday) => (monday > latest ? monday : latest), getWeekStart(today));
}

/**
 * With `firstMonday`, schedules every draft consecutively from that date. Without it, a published week
 * keeps its date and new weeks follow the last one.
 */
export function scheduleWeeks(
  drafts: readonly WeekDraft[],
  publishedWeeks: readonly WeekRow[],
  { today, firstMonday }: { today: string; firstMonday?: string },
): WeekRow[] {
  const weeks: WeekRow[] = [];
  let nextMonday = firstMonday ?? findNextFreeMonday(publishedWeeks, today);
  for (const draft of drafts) {
    const publishedWeek = firstMonday ? undefined : publishedWeeks.find(({ id }) => id === draft.id);
    weeks.push({ ...draft, weekStart: publishedWeek?.weekStart ?? nextMonday });
    if (!publishedWeek) nextMonday = addCalendarDays(nextMonday, daysInWeek);
  }

  const weeksWithoutFile = publishedWeeks.filter((week) => !drafts.some(({ id }) => id === week.id));
  for (const { id, weekStart } of weeksWithoutFile) {
    const conflictingWeek = weeks.find((week) => week.weekStart === weekStart);
    if (!conflictingWeek) continue;
    throw new OperatorError(
      `Cannot schedule the week "${conflictingWeek.id}" on ${weekStart}: "${id}" is published on that date and has no file. Unpublish it first.`,
    );
  }
  return weeks;
}
