import type { DailyRead, DailyReadWeek } from '@mynah/shared';
import { useNavigation } from '@react-navigation/native';
import { daysInWeek } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Illustration, ListGroup, ListRow, Panel } from '@/components/common';
import { findArticle } from '@/domain/dailyRead/articles';
import { getPublicationDate } from '@/domain/dailyRead/calendar';
import { listKeyPhrases } from '@/domain/dailyRead/keyPhrases';
import { usePastWeeks } from '@/hooks/queries/usePastWeeks';
import { useRuntime } from '@/hooks/useRuntime';
import { useToday } from '@/hooks/useToday';
import { styles } from './styles';

interface ArticleFooterProps {
  week: DailyReadWeek;
  article: DailyRead;
  todayArticle: DailyRead | undefined;
  onSelectDate(date: string): void;
}

function RecapPanel({ week }: Pick<ArticleFooterProps, 'week'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { playbackStore } = useRuntime();

  function openRecap(): void {
    playbackStore.pauseAll();
    navigation.navigate('WeekRecap', { weekStart: week.weekStart });
  }

  return (
    <Panel style={styles.recap}>
      <Illustration name="thinking" style={styles.recapPicture} />
      <View style={styles.titles}>
        <AppText role="heading" variant="section">
          {t('daily.recap.invitationTitle')}
        </AppText>
        <AppText color="textSecondary">
          {t('daily.recap.invitation', { count: listKeyPhrases(week.days).length })}
        </AppText>
      </View>
      <Button label={t('daily.recap.start')} onPress={openRecap} />
    </Panel>
  );
}

function NextDayRow({ week, article, onSelectDate }: Omit<ArticleFooterProps, 'todayArticle'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const nextDayIndex = article.dayIdx + 1;
  const nextDate = getPublicationDate({ weekStart: week.weekStart, dayIdx: nextDayIndex });

  if (nextDate > today) {
    return (
      <ListRow
        icon="wb-twilight"
        tone="accent"
        title={t('daily.next.tomorrow', { day: nextDayIndex })}
        subtitle={t('daily.next.tomorrowMessage')}
      />
    );
  }
  return (
    <ListRow
      icon="auto-stories"
      title={t('daily.readDay', { day: nextDayIndex })}
      subtitle={findArticle(week, nextDate)?.title}
      onPress={() => onSelectDate(nextDate)}
    />
  );
}

/** What follows an article: the next day or the week's recap, and links to the other weeks. */
export function ArticleFooter({ week, article, todayArticle, onSelectDate }: ArticleFooterProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pastWeekCount = usePastWeeks().data?.length;
  const isLastDay = article.dayIdx === daysInWeek;
  return (
    <View style={styles.footer}>
      {isLastDay && <RecapPanel week={week} />}
      <ListGroup>
        {!isLastDay && <NextDayRow week={week} article={article} onSelectDate={onSelectDate} />}
        {todayArticle && todayArticle.weekStart !== week.weekStart && (
          <ListRow
            icon="today"
            tone="accent"
            title={t('daily.thisWeek')}
            subtitle={todayArticle.question}
            onPress={() => onSelectDate(getPublicationDate(todayArticle))}
          />
        )}
        <ListRow
          icon="history"
          tone="info"
          title={t('daily.pastWeeks.browse')}
          subtitle={pastWeekCount ? t('daily.pastWeeks.count', { count: pastWeekCount }) : undefined}
          onPress={() => navigation.navigate('PastWeeks', undefined, { pop: true })}
        />
      </ListGroup>
    </View>
  );
}
