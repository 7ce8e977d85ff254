import type { WeekSummary } from '@mynah/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Touchable } from '@/components/common';
import { CoverBadge } from '@/components/dailyRead/CoverBadge';
import { WeekCover } from '@/components/dailyRead/WeekCover';
import { WeekQuestion } from '@/components/dailyRead/WeekQuestion';
import { selectResumeDate } from '@/domain/dailyRead/articles';
import { listWeekDates } from '@/domain/dailyRead/calendar';
import { useRuntime } from '@/hooks/useRuntime';
import { COVER_HEIGHT, styles } from './styles';

interface WeekCardProps {
  week: WeekSummary;
  needsConnection: boolean;
}

export function WeekCard({ week, needsConnection }: WeekCardProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openedDates } = useStore(useRuntime().dailyReadStore);
  const { weekStart, coverUrl } = week;
  const readCount = listWeekDates(weekStart).filter((date) => openedDates.includes(date)).length;
  const openWeek = (): void =>
    navigation.navigate('DailyRead', { date: selectResumeDate(weekStart, openedDates) });

  return (
    <View style={styles.card}>
      <Touchable onPress={openWeek}>
        <WeekCover url={coverUrl} minHeight={COVER_HEIGHT} style={styles.cover}>
          <WeekQuestion week={week} />
        </WeekCover>
        {needsConnection ? (
          <CoverBadge icon="cloud-off" text={t('daily.pastWeeks.needsConnection')} />
        ) : (
          readCount > 0 && (
            <CoverBadge icon="check" text={t('daily.pastWeeks.readCount', { count: readCount })} />
          )
        )}
      </Touchable>
    </View>
  );
}
