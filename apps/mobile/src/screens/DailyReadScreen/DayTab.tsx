import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText, Icon, Touchable } from '@/components/common';
import { useRuntime } from '@/hooks/useRuntime';
import { useToday } from '@/hooks/useToday';
import { type ColorName, createStylesHook, MIN_TARGET_SIZE, RADII } from '@/theme';
import { DAY_SIZE } from './styles';

const FOREGROUND_COLORS = {
  selected: 'onPrimary',
  read: 'primary',
  unread: 'textPrimary',
  unpublished: 'textSecondary',
} satisfies Record<string, ColorName>;

interface DayTabProps {
  date: string;
  isSelected: boolean;
  onPress(): void;
}

/** One day of the week. A missed day looks like any other unread one, and a dot marks today. */
export function DayTab({ date, isSelected, onPress }: DayTabProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const today = useToday();
  const isRead = useStore(useRuntime().dailyReadStore, ({ openedDates }) => openedDates.includes(date));
  const dayIndex = getISODay(parseISO(date));

  function selectAppearance(): keyof typeof FOREGROUND_COLORS {
    if (isSelected) return 'selected';
    if (date > today) return 'unpublished';
    return isRead ? 'read' : 'unread';
  }

  const appearance = selectAppearance();
  const labelParts = [
    t('daily.day', { day: dayIndex }),
    date === today && t('daily.dayStatus.today'),
    date > today ? t('daily.dayStatus.unpublished') : isRead && t('daily.dayStatus.read'),
  ];

  return (
    <Touchable
      role="tab"
      aria-label={labelParts.filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <View style={[styles.circle, styles[appearance]]}>
        {appearance === 'read' ? (
          <Icon name="check" size={20} color={FOREGROUND_COLORS.read} />
        ) : (
          <AppText variant="bodyStrong" color={FOREGROUND_COLORS[appearance]} maxFontSizeMultiplier={1.5}>
            {dayIndex}
          </AppText>
        )}
      </View>
      <View style={[styles.dot, date === today && styles.selected]} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  tab: { flex: 1, minWidth: MIN_TARGET_SIZE, alignItems: 'center', gap: 4 },
  circle: {
    width: DAY_SIZE,
    height: DAY_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: DAY_SIZE / 2,
  },
  dot: { width: 5, height: 5, borderRadius: RADII.pill },
  selected: { backgroundColor: colors.primary },
  read: { backgroundColor: colors.primaryContainer },
  unread: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  unpublished: { borderWidth: 1.5, borderStyle: 'dashed', borderColor: colors.border },
}));
