import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorState, Header, Screen, Skeleton, SkeletonBlock, StateView } from '@/components/common';
import { usePastWeeks } from '@/hooks/queries/usePastWeeks';
import { useIsOnline } from '@/hooks/useDevice';
import { useRuntime } from '@/hooks/useRuntime';
import type { ScreenProps } from '@/navigation/routes';
import { listCachedWeekStarts } from '@/storage/weekCache';
import { RADII } from '@/theme';
import { COVER_HEIGHT, styles } from './styles';
import { WeekCard } from './WeekCard';

export function PastWeeksScreen({ navigation }: ScreenProps<'PastWeeks'>): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { responseCache } = useRuntime();
  const { data: weeks, error, refetch } = usePastWeeks();
  const isOnline = useIsOnline();

  function renderBody(): ReactNode {
    if (error)
      return <ErrorState error={error} onRetry={refetch} offlineMessage={t('daily.pastWeeks.offline')} />;
    if (!weeks) {
      return (
        <Skeleton style={styles.card}>
          <SkeletonBlock height={COVER_HEIGHT} radius={RADII.hero} />
          <SkeletonBlock height={COVER_HEIGHT} radius={RADII.hero} />
        </Skeleton>
      );
    }
    if (weeks.length === 0) {
      return (
        <StateView
          illustration="calendar"
          title={t('daily.pastWeeks.emptyTitle')}
          message={t('daily.pastWeeks.emptyMessage')}
          action={{ label: t('daily.readToday'), onPress: () => navigation.popTo('DailyRead') }}
        />
      );
    }
    const cachedWeekStarts = listCachedWeekStarts(responseCache);
    return (
      <FlashList
        data={weeks}
        keyExtractor={(week) => week.weekStart}
        renderItem={({ item }) => (
          <WeekCard week={item} needsConnection={!isOnline && !cachedWeekStarts.includes(item.weekStart)} />
        )}
        contentContainerStyle={{ paddingBottom: insets.bottom }}
      />
    );
  }

  return (
    <Screen>
      <Header title={t('daily.pastWeeks.title')} />
      {renderBody()}
    </Screen>
  );
}
