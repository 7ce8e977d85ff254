import type { DailyReadWeek } from '@mynah/shared';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { fetchWeek } from '@/api/dailyRead';
import { hasErrorCode } from '@/api/RequestError';
import { omitFutureArticles } from '@/domain/dailyRead/articles';
import { getWeekEnd, getWeekStart } from '@/domain/dailyRead/calendar';
import { listKeyPhrases } from '@/domain/dailyRead/keyPhrases';
import { readCachedWeek, writeCachedWeek } from '@/storage/weekCache';
import { useRuntime } from '../useRuntime';
import { useToday } from '../useToday';
import { STALE_TIME_MS } from './createQueryClient';

export interface WeekQuery {
  /** While `isPending` or after an `error`, a cached copy that may lack the latest articles. */
  week: DailyReadWeek | undefined;
  isPending: boolean;
  error: Error | null;
  refetch(): void;
}

/**
 * Loads the Daily Read week that contains `date`: the cached copy at once, then the API's, and again at
 * midnight. For the current week, the result is the latest past week if no newer one is available.
 */
export function useWeek(date: string): WeekQuery {
  const { api, dictionaryStore, responseCache } = useRuntime();
  const queryClient = useQueryClient();
  const today = useToday();
  const isPastWeek = date < getWeekStart(today);
  const requestDate = isPastWeek ? getWeekEnd(getWeekStart(date)) : today;
  const weekStart = getWeekStart(requestDate);
  const storedQueryKey = ['week', 'stored', weekStart];

  const storedQuery = useQuery({
    queryKey: storedQueryKey,
    queryFn: () => readCachedWeek(responseCache, weekStart),
  });
  const remoteQuery = useQuery({
    queryKey: ['week', 'remote', requestDate],
    queryFn: async () => {
      const week = await fetchWeek(api, requestDate);
      await writeCachedWeek(responseCache, week);
      // At midnight this query restarts without data, and the stored one keeps the week on screen.
      queryClient.setQueryData(storedQueryKey, week);
      // A phrase whose entry is still missing is fetched when the learner opens it.
      dictionaryStore.downloadEntries(listKeyPhrases(week.days)).catch(() => undefined);
      return week;
    },
    // Narration is attached after publication, so a week without it is fetched again on the next mount.
    staleTime: ({ state }) =>
      state.data?.days.every(({ audioUrl }) => audioUrl !== null) ? STALE_TIME_MS : 0,
  });

  const isUnpublished = hasErrorCode(remoteQuery.error, 'not_found');
  const storedWeek = isPastWeek && storedQuery.data?.weekStart !== weekStart ? null : storedQuery.data;
  const week = isUnpublished ? null : (remoteQuery.data ?? storedWeek);
  const isPending = remoteQuery.isPending || (!week && storedQuery.isPending);
  return {
    week: week ? omitFutureArticles(week, today) : undefined,
    isPending,
    error: isPending ? null : remoteQuery.error,
    refetch: () => void remoteQuery.refetch(),
  };
}
