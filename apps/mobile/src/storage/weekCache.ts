import { type DailyReadWeek, dailyReadWeekSchema } from '@mynah/shared';
import type { ResponseCache } from './responseCache';

const KEY_PREFIX = 'week-';

/** Returns the Mondays of the cached Daily Read weeks, oldest first. */
export function listCachedWeekStarts(cache: ResponseCache): string[] {
  return cache
    .listKeys()
    .filter((key) => key.startsWith(KEY_PREFIX))
    .map((key) => key.slice(KEY_PREFIX.length))
    .sort();
}

/** Reads the latest cached week that has started by `date`, which is how the API selects one. */
export async function readCachedWeek(cache: ResponseCache, date: string): Promise<DailyReadWeek | null> {
  const latestWeekStart = listCachedWeekStarts(cache).findLast((weekStart) => weekStart <= date);
  return latestWeekStart ? cache.readResponse(KEY_PREFIX + latestWeekStart, dailyReadWeekSchema) : null;
}

export function writeCachedWeek(cache: ResponseCache, week: DailyReadWeek): Promise<void> {
  return cache.writeResponse(KEY_PREFIX + week.weekStart, week);
}
