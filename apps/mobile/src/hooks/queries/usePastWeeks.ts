import { weeksResponseSchema, type WeekSummary } from '@mynah/shared';
import { fetchWeeks } from '@/api/dailyRead';
import { isWeekOver } from '@/domain/dailyRead/calendar';
import { useRuntime } from '../useRuntime';
import { useToday } from '../useToday';
import { type QueryState, useCachedQuery } from './useCachedQuery';

/** Loads the Daily Read weeks that are over, newest first. */
export function usePastWeeks(): QueryState<WeekSummary[]> {
  const { api } = useRuntime();
  const today = useToday();
  const query = useCachedQuery('weeks', weeksResponseSchema, () => fetchWeeks(api, today));
  return { ...query, data: query.data?.weeks.filter(({ weekStart }) => isWeekOver(weekStart, today)) };
}
