import { fileURLToPath } from 'node:url';
import { daysInWeek } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';
import type { Content } from '../src/admin/content/loadContent';
import type { NarratedDraft } from '../src/admin/content/types';
import { addCalendarDays, getWeekStart } from '../src/modules/dailyRead/calendar';

const PAST_WEEK_COUNT = 2;

export const CONTENT_DIRECTORY = fileURLToPath(new URL('../../../content', import.meta.url));

/** Returns the Monday from which two Daily Read weeks lie in the past, and the third is current locally. */
export function getDevFirstMonday(now: Date): string {
  return addCalendarDays(getWeekStart(lightFormat(now, 'yyyy-MM-dd')), -PAST_WEEK_COUNT * daysInWeek);
}

/** The current and past weeks come first, because a request for a week waits for one of its days alone. */
export function listDraftsByUrgency({ articles, lessons }: Content): NarratedDraft[] {
  const openArticleCount = (PAST_WEEK_COUNT + 1) * daysInWeek;
  return [...articles.slice(0, openArticleCount).reverse(), ...lessons, ...articles.slice(openArticleCount)];
}

/** Returns the ids of a week's first `dayCount` articles, the latest first. */
export function listOpenArticleIds({ articles }: Content, weekId: string, dayCount: number): string[] {
  return articles
    .filter((article) => article.weekId === weekId && article.dayIdx <= dayCount)
    .sort((first, second) => second.dayIdx - first.dayIdx)
    .map(({ id }) => id);
}
