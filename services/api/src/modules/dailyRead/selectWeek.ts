import { calendarDateSchema } from '@mynah/shared';
import { daysInWeek } from 'date-fns/constants';
import { z } from 'zod';
import type { WeekRow } from '../../db/schema/dailyRead';
import { ApiError } from '../../errors';
import { parseRequest } from '../../middleware/parseRequest';
import { addCalendarDays, getCalendarDate, getDayIndex } from './calendar';

const MIN_UTC_OFFSET_HOURS = -12;
const MAX_UTC_OFFSET_HOURS = 14;

const dateQuerySchema = z.object({ date: calendarDateSchema.optional() });

/** Returns the query's `date`, by default today in UTC. Refuses a date that has not begun in any time zone. */
export function parseLearnerDate(query: unknown, now: Date): string {
  const { date = getCalendarDate(now) } = parseRequest(dateQuerySchema, query);
  const maxDate = getCalendarDate(now, MAX_UTC_OFFSET_HOURS);
  if (date > maxDate)
    throw new ApiError('invalid_request', `date (${date}) must be no later than ${maxDate}`);
  return date;
}

/** Returns the weeks that have started by `date`, newest first. */
export function listStartedWeeks(weeks: readonly WeekRow[], date: string): WeekRow[] {
  return weeks
    .filter((week) => week.weekStart <= date)
    .sort((first, second) => second.weekStart.localeCompare(first.weekStart));
}

/** Returns the latest week that has started by `date`, and how many of its days are open. */
export function selectWeek(
  weeks: readonly WeekRow[],
  date: string,
  now: Date,
): { week: WeekRow; dayCount: number } {
  const [week] = listStartedWeeks(weeks, date);
  if (!week) throw new ApiError('not_found', `No Daily Read week starts on or before ${date}`);

  // A date that is over in every time zone is no learner's today: it only selects the week to browse.
  const isPastDate = date < getCalendarDate(now, MIN_UTC_OFFSET_HOURS);
  const today = isPastDate ? getCalendarDate(now, MAX_UTC_OFFSET_HOURS) : date;
  const isWeekOver = today >= addCalendarDays(week.weekStart, daysInWeek);
  return { week, dayCount: isWeekOver ? daysInWeek : getDayIndex(date) };
}
