import type { DailyRead, DailyReadWeek } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Notice, Screen } from '@/components/common';
import { CompactControls } from '@/components/reader/CompactControls';
import { Reader } from '@/components/reader/Reader';
import { getPublicationDate } from '@/domain/dailyRead/calendar';
import { estimateReadingMinutes } from '@/domain/duration';
import { curlQuotes } from '@/domain/reading/curlQuotes';
import { ArticleFooter } from './ArticleFooter';
import { KeyPhrases } from './KeyPhrases';
import { styles } from './styles';
import { TopBar, useTopBar } from './TopBar';
import { useArticle } from './useArticle';
import { useCurrentWeek } from './useCurrentWeek';
import { WeekHeader } from './WeekHeader';

interface ArticleViewProps {
  week: DailyReadWeek;
  article: DailyRead;
  onSelectDate(date: string): void;
}

export function ArticleView({ week, article, onSelectDate }: ArticleViewProps): ReactNode {
  const { t } = useTranslation();
  const topBar = useTopBar();
  const { reading, seenPhrases, openPhrase } = useArticle(week, article);
  const { todayArticle, fallbackReason } = useCurrentWeek(week, onSelectDate);
  const details = [
    t('daily.day', { day: article.dayIdx }),
    t(`daily.perspectives.${article.perspective}`),
    t('common.minutes', { count: estimateReadingMinutes(article.wordCount) }),
  ];

  const header = (
    <>
      <WeekHeader week={week} date={getPublicationDate(article)} onSelectDate={onSelectDate} />
      <View style={styles.intro}>
        {fallbackReason && (
          <Notice
            icon={fallbackReason === 'notLoaded' ? 'cloud-off' : 'event'}
            message={t(`daily.fallback.${fallbackReason}`)}
          />
        )}
        <View style={styles.titles}>
          <AppText variant="label" color="primary">
            {details.join(' · ')}
          </AppText>
          <AppText role="heading" variant="studyTitle" accessibilityLanguage="en">
            {curlQuotes(article.title)}
          </AppText>
          <KeyPhrases phrases={article.keyPhrases} seenPhrases={seenPhrases} onPhrasePress={openPhrase} />
        </View>
      </View>
    </>
  );

  return (
    <Screen isFullBleed>
      <TopBar title={article.title} isOpaque={topBar.isOpaque} />
      <Reader
        reading={reading}
        header={header}
        footer={
          <ArticleFooter
            week={week}
            article={article}
            todayArticle={todayArticle}
            onSelectDate={onSelectDate}
          />
        }
        topInset={topBar.height}
        onPhrasePress={openPhrase}
        onScrollOffsetChange={topBar.handleScroll}
      />
      <CompactControls reading={reading} />
    </Screen>
  );
}
