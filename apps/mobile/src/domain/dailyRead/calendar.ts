import { calendarDateSchema, type DailyRead } from '@mynah/shared';
import { addDays } from 'date-fns/addDays';
import { daysInWeek } from 'date-fns/constants';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

// Dates are `YYYY-MM-DD` strings in the phone's time zone, which compare in calendar order.

export function getLocalDate(instant: Date): string {
  return formatISO(instant, { representation: 'date' });
}

/** Returns undefined for a `value` that is not a calendar date, as a deep link's parameter may be. */
export function parseCalendarDate(value: unknown): string | undefined {
  return calendarDateSchema.safeParse(value).data;
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date: string): string {
  return getLocalDate(startOfISOWeek(parseISO(date)));
}

export function getPublicationDate({ weekStart, dayIdx }: Pick<DailyRead, 'weekStart' | 'dayIdx'>): string {
  return getLocalDate(addDays(parseISO(weekStart), dayIdx - 1));
}

export function getWeekEnd(weekStart: string): string {
  return getPublicationDate({ weekStart, dayIdx: daysInWeek });
}

export function isWeekOver(weekStart: string, today: string): boolean {
  return getWeekEnd(weekStart) < today;
}

/** Returns the dates from Monday to Sunday. */
export function listWeekDates(weekStart: string): string[] {
  return Array.from({ length: daysInWeek }, (_, index) =>
    getPublicationDate({ weekStart, dayIdx: index + 1 }),
  );
}
