import type { DailyReadWeek } from '@mynah/shared';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Screen, ScrollBody, Skeleton, StateView } from '@/components/common';
import { WeekErrorState } from '@/components/dailyRead/WeekErrorState';
import type { WeekQuery } from '@/hooks/queries/useWeek';
import { useFormatDate } from '@/hooks/useFormatDate';
import { useToday } from '@/hooks/useToday';
import { ArticleBlocks } from './Skeletons';
import { styles } from './styles';
import { TopBar, useTopBar } from './TopBar';
import { WeekHeader } from './WeekHeader';

interface MissingArticleViewProps {
  week: DailyReadWeek;
  date: string;
  query: WeekQuery;
  onSelectDate(date: string): void;
}

/** A day of `week` whose article is not published yet, is loading, or failed to load. */
export function MissingArticleView({ week, date, query, onSelectDate }: MissingArticleViewProps): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const today = useToday();
  const topBar = useTopBar();

  function renderState(): ReactNode {
    if (date > today) {
      const publicationTime = parseISO(date);
      return (
        <StateView
          isInline
          illustration="calendar"
          title={t('daily.upcoming.title', {
            day: getISODay(publicationTime),
            weekday: formatDate(publicationTime, 'weekday'),
          })}
          message={t('daily.upcoming.message')}
          action={{ label: t('daily.readToday'), onPress: () => onSelectDate(today) }}
        />
      );
    }
    if (!query.isPending) return <WeekErrorState error={query.error} onRetry={query.refetch} isInline />;
    return (
      <Skeleton>
        <ArticleBlocks />
      </Skeleton>
    );
  }

  return (
    <Screen isFullBleed>
      <TopBar title={week.question} isOpaque={topBar.isOpaque} />
      <ScrollBody
        hasBottomInset
        contentContainerStyle={styles.fullBleedBody}
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => topBar.handleScroll(nativeEvent.contentOffset.y)}
      >
        <WeekHeader week={week} date={date} onSelectDate={onSelectDate} />
        <View style={styles.state}>{renderState()}</View>
      </ScrollBody>
    </Screen>
  );
}
