import { daysInWeek, millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

// Dates are `YYYY-MM-DD` strings, which compare in calendar order. The arithmetic is in UTC, so the
// server's time zone has no effect.

/** Returns the calendar date at `instant` in the time zone `utcOffsetHours` ahead of UTC. */
export function getCalendarDate(instant: Date, utcOffsetHours = 0): string {
  return new Date(instant.getTime() + utcOffsetHours * millisecondsInHour).toISOString().slice(0, 10);
}

export function addCalendarDays(date: string, dayCount: number): string {
  return getCalendarDate(new Date(Date.parse(date) + dayCount * millisecondsInDay));
}

/** Monday is 1 and Sunday is 7. */
export function getDayIndex(date: string): number {
  return new Date(date).getUTCDay() || daysInWeek;
}

export function getWeekStart(date: string): string {
  return addCalendarDays(date, 1 - getDayIndex(date));
}
