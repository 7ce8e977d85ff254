import type { DailyRead, DailyReadWeek } from '@mynah/shared';
import { getPublicationDate, isWeekOver, listWeekDates } from './calendar';

export function findArticle(week: DailyReadWeek, date: string): DailyRead | undefined {
  return week.days.find((article) => getPublicationDate(article) === date);
}

/** A cached week has articles later than `today` after the phone moves to an earlier time zone. */
export function omitFutureArticles(week: DailyReadWeek, today: string): DailyReadWeek {
  return { ...week, days: week.days.filter((article) => getPublicationDate(article) <= today) };
}

export function listOpenedArticles(week: DailyReadWeek, openedDates: readonly string[]): DailyRead[] {
  return week.days.filter((article) => openedDates.includes(getPublicationDate(article)));
}

/** Returns the date at which a past week opens: its first unopened day, or else its Monday. */
export function selectResumeDate(weekStart: string, openedDates: readonly string[]): string {
  return listWeekDates(weekStart).find((date) => !openedDates.includes(date)) ?? weekStart;
}

/** Returns the latest article published by `today`; for a week that is over, the one at which it resumes. */
export function selectDefaultArticle(
  week: DailyReadWeek,
  today: string,
  openedDates: readonly string[],
): DailyRead | undefined {
  const latestArticle = omitFutureArticles(week, today).days.at(-1);
  if (!isWeekOver(week.weekStart, today)) return latestArticle;
  return findArticle(week, selectResumeDate(week.weekStart, openedDates)) ?? latestArticle;
}
