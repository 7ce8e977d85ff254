import { set } from 'date-fns/set';

/** Returns `day` at the local time `timeOfDay`, which is `HH:mm`. */
export function setTimeOfDay(day: Date, timeOfDay: string): Date {
  const [hours, minutes] = timeOfDay.split(':').map(Number);
  return set(day, { hours, minutes, seconds: 0, milliseconds: 0 });
}

/** Returns the local time of `date` as `HH:mm`. */
export function formatTimeOfDay(date: Date): string {
  return [date.getHours(), date.getMinutes()].map((value) => String(value).padStart(2, '0')).join(':');
}
