import type { DailyReadWeek } from '@mynah/shared';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { WeekCover } from '@/components/dailyRead/WeekCover';
import { WeekQuestion } from '@/components/dailyRead/WeekQuestion';
import { listWeekDates } from '@/domain/dailyRead/calendar';
import { DayTab } from './DayTab';
import { COVER_HEIGHT, styles } from './styles';

interface WeekHeaderProps {
  week: DailyReadWeek;
  date: string;
  onSelectDate(date: string): void;
}

/** The week's cover and question, above its seven days. */
export function WeekHeader({ week, date, onSelectDate }: WeekHeaderProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <>
      <WeekCover url={week.coverUrl} minHeight={insets.top + COVER_HEIGHT}>
        <WeekQuestion week={week} />
      </WeekCover>
      <View role="tablist" style={styles.days}>
        {listWeekDates(week.weekStart).map((tabDate) => (
          <DayTab
            key={tabDate}
            date={tabDate}
            isSelected={tabDate === date}
            onPress={() => onSelectDate(tabDate)}
          />
        ))}
      </View>
    </>
  );
}
