import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatTimeOfDay, setTimeOfDay } from '@/domain/reminders/timeOfDay';
import type { TimePickerProps } from '@/services/TimePicker';
import { FONTS, RADII, useTheme } from '@/theme';

export function BrowserTimePicker({ value, onChange }: TimePickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  return (
    <input
      type="time"
      aria-label={t('reminders.timeLabel')}
      defaultValue={formatTimeOfDay(value)}
      onChange={({ target }) => target.value && onChange(setTimeOfDay(value, target.value))}
      style={{
        alignSelf: 'center',
        padding: '16px 28px',
        border: 'none',
        borderRadius: RADII.card,
        font: `32px ${FONTS.bold}`,
        color: colors.primary,
        backgroundColor: colors.primaryContainer,
        colorScheme: isDark ? 'dark' : 'light',
      }}
    />
  );
}
