import type { ReactNode } from 'react';
import { Header, Screen } from '@/components/common';
import { WeekErrorState } from '@/components/dailyRead/WeekErrorState';
import { findArticle } from '@/domain/dailyRead/articles';
import { parseCalendarDate } from '@/domain/dailyRead/calendar';
import type { ScreenProps } from '@/navigation/routes';
import { ArticleView } from './ArticleView';
import { MissingArticleView } from './MissingArticleView';
import { WeekSkeleton } from './Skeletons';
import { useDailyRead } from './useDailyRead';

export function DailyReadScreen({ route }: ScreenProps<'DailyRead'>): ReactNode {
  const { query, date, selectDate } = useDailyRead(parseCalendarDate(route.params?.date));
  const { week, isPending, error, refetch } = query;

  if (week && date) {
    const article = findArticle(week, date);
    return article ? (
      <ArticleView key={date} week={week} article={article} onSelectDate={selectDate} />
    ) : (
      <MissingArticleView week={week} date={date} query={query} onSelectDate={selectDate} />
    );
  }
  if (isPending) return <WeekSkeleton />;
  return (
    <Screen>
      <Header />
      <WeekErrorState error={error} onRetry={refetch} />
    </Screen>
  );
}
