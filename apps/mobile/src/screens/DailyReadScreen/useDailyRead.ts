import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { selectDefaultArticle } from '@/domain/dailyRead/articles';
import { getPublicationDate, getWeekStart } from '@/domain/dailyRead/calendar';
import { useWeek, type WeekQuery } from '@/hooks/queries/useWeek';
import { useRuntime } from '@/hooks/useRuntime';
import { useToday } from '@/hooks/useToday';
import type { ScreenProps } from '@/navigation/routes';

interface DailyReadState {
  query: WeekQuery;
  /** The selected date, within the loaded week. Its article may be unpublished or not cached. */
  date: string | undefined;
  selectDate(date: string): void;
}

/** Returns undefined while the API may still return a newer article than the cached one. */
function resolveDefaultDate(
  { week, isPending }: WeekQuery,
  today: string,
  openedDates: readonly string[],
): string | undefined {
  const article = week && selectDefaultArticle(week, today, openedDates);
  const date = article && getPublicationDate(article);
  return isPending && date !== today ? undefined : date;
}

export function useDailyRead(routeDate: string | undefined): DailyReadState {
  const navigation = useNavigation<ScreenProps<'DailyRead'>['navigation']>();
  const { dailyReadStore, playbackStore } = useRuntime();
  const [initialDate] = useState(useToday());
  const query = useWeek(routeDate ?? initialDate);
  const isInWeek = (date: string | undefined): boolean =>
    date !== undefined && getWeekStart(date) === query.week?.weekStart;

  // Set once per week, so that neither midnight nor a reconnection replaces the article being read.
  const [defaultDate, setDefaultDate] = useState<string>();
  const candidateDate = resolveDefaultDate(query, initialDate, dailyReadStore.getState().openedDates);
  if (isInWeek(candidateDate) && !isInWeek(defaultDate)) setDefaultDate(candidateDate);

  return {
    query,
    date: [routeDate, defaultDate].find(isInWeek),
    selectDate(date) {
      // The controls move to the selected article, so the previous one could no longer be paused.
      const { reading } = playbackStore.getState();
      if (reading?.kind === 'dailyRead' && reading.date !== date) playbackStore.pauseAll();
      navigation.setParams({ date });
    },
  };
}
