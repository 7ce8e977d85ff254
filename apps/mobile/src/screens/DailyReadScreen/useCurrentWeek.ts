import type { DailyRead, DailyReadWeek } from '@mynah/shared';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findArticle } from '@/domain/dailyRead/articles';
import { useWeek } from '@/hooks/queries/useWeek';
import { useToday } from '@/hooks/useToday';
import { showToast } from '@/interaction/toast';

interface CurrentWeekState {
  todayArticle: DailyRead | undefined;
  /** Why the shown week is the latest one although it has no article for today. */
  fallbackReason: 'notLoaded' | 'notPublished' | null;
}

/** Relates `shownWeek` to the current week, and announces an article that is published while it is shown. */
export function useCurrentWeek(
  shownWeek: DailyReadWeek,
  onSelectDate: (date: string) => void,
): CurrentWeekState {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const today = useToday();
  const [initialDate] = useState(today);
  const { week, isPending, error } = useWeek(today);
  const todayArticle = week && findArticle(week, today);

  const newArticleDate = todayArticle && today > initialDate ? today : null;
  const announceArticle = useEffectEvent((date: string) => {
    if (isFocused)
      showToast(t('daily.newArticle.message'), {
        label: t('daily.newArticle.action'),
        onPress: () => onSelectDate(date),
      });
  });
  useEffect(() => {
    if (newArticleDate) announceArticle(newArticleDate);
  }, [newArticleDate]);

  const isFallback = !todayArticle && !isPending && week?.weekStart === shownWeek.weekStart;
  if (!isFallback) return { todayArticle, fallbackReason: null };
  return { todayArticle, fallbackReason: error ? 'notLoaded' : 'notPublished' };
}
