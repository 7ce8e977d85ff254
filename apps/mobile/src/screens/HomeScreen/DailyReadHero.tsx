import type { DailyRead, DailyReadWeek } from '@mynah/shared';
import { useNavigation } from '@react-navigation/native';
import { parseISO } from 'date-fns/parseISO';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText, Icon, Skeleton, SkeletonBlock, Touchable } from '@/components/common';
import { CoverBadge } from '@/components/dailyRead/CoverBadge';
import { WeekCover } from '@/components/dailyRead/WeekCover';
import { selectDefaultArticle } from '@/domain/dailyRead/articles';
import { getPublicationDate } from '@/domain/dailyRead/calendar';
import { estimateReadingMinutes } from '@/domain/duration';
import { curlQuotes } from '@/domain/reading/curlQuotes';
import { useWeek } from '@/hooks/queries/useWeek';
import { useFormatDate } from '@/hooks/useFormatDate';
import { useRuntime } from '@/hooks/useRuntime';
import { useToday } from '@/hooks/useToday';
import { createStylesHook, MIN_TARGET_SIZE, RADII } from '@/theme';
import { HeroFallback } from './HeroFallback';
import { HERO_HEIGHT } from './styles';

const MAX_CAPTION_FONT_SCALE = 1.5;

interface ArticleHeroProps {
  week: DailyReadWeek;
  article: DailyRead;
  isRead: boolean;
}

function ArticleHero({ week, article, isRead }: ArticleHeroProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const formatDate = useFormatDate();
  const today = useToday();
  const date = getPublicationDate(article);
  // An earlier article carries its real date, so that it is not taken for today's.
  const dayText =
    date === today ? t('daily.day', { day: article.dayIdx }) : formatDate(parseISO(date), 'shortDay');
  const readingTime = t('common.minutes', { count: estimateReadingMinutes(article.wordCount) });
  const badgeText = [t('daily.title'), dayText, readingTime].join(' · ');
  const labelParts = [badgeText, week.question, article.title, isRead && t('daily.dayStatus.read')];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('DailyRead', { date })}
    >
      <WeekCover url={week.coverUrl} minHeight={HERO_HEIGHT} style={styles.cover}>
        <AppText variant="label" color="onImageAccent" maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}>
          {curlQuotes(week.question)}
        </AppText>
        <View style={styles.titleRow}>
          <AppText
            variant="studyTitle"
            color="onImage"
            maxFontSizeMultiplier={MAX_CAPTION_FONT_SCALE}
            style={styles.title}
          >
            {curlQuotes(article.title)}
          </AppText>
          <View style={styles.arrow}>
            <Icon name="arrow-forward" color="imageInk" />
          </View>
        </View>
      </WeekCover>
      <CoverBadge text={badgeText} icon={isRead ? 'check' : undefined} />
    </Touchable>
  );
}

/** Today's article, or the latest one on the phone. */
export function DailyReadHero(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const { week, isPending, error, refetch } = useWeek(today);
  const { openedDates } = useStore(useRuntime().dailyReadStore);
  const article = week && selectDefaultArticle(week, today, openedDates);

  // Home stays mounted, and a cached article has no retry button.
  useEffect(
    () => (error ? navigation.addListener('focus', refetch) : undefined),
    [error, navigation, refetch],
  );

  if (article)
    return (
      <ArticleHero week={week} article={article} isRead={openedDates.includes(getPublicationDate(article))} />
    );
  if (!isPending) return <HeroFallback error={error} onRetry={refetch} />;
  return (
    <Skeleton>
      <SkeletonBlock height={HERO_HEIGHT} radius={RADII.hero} />
    </Skeleton>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  cover: { borderRadius: RADII.hero },
  titleRow: { flexDirection: 'row', gap: 8, marginRight: -6 },
  title: { flex: 1 },
  arrow: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignSelf: 'flex-end',
    marginVertical: -2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.onImage,
  },
}));
