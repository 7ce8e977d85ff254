import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useCalendars } from 'expo-localization';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { AppText, Icon, Panel } from '@/components/common';
import { useFormatDate } from '@/hooks/useFormatDate';
import type { TimePickerProps } from '@/services/TimePicker';
import { useTheme } from '@/theme';

function IosTimePicker({ value, onChange }: TimePickerProps): ReactNode {
  const { t } = useTranslation();
  return (
    <DateTimePicker
      mode="time"
      display="spinner"
      accessibilityLabel={t('reminders.timeLabel')}
      themeVariant={useTheme().isDark ? 'dark' : 'light'}
      value={value}
      onValueChange={(_event, time) => onChange(time)}
      style={styles.spinner}
    />
  );
}

/** Android's picker is a dialog, so this shows the time as a button that opens it. */
function AndroidTimePicker({ value, onChange }: TimePickerProps): ReactNode {
  const { t } = useTranslation();
  const formatDate = useFormatDate();
  const [calendar] = useCalendars();
  const formattedTime = formatDate(value, 'time');

  const openDialog = (): void =>
    DateTimePickerAndroid.open({
      mode: 'time',
      is24Hour: calendar.uses24hourClock ?? undefined,
      value,
      onValueChange: (_event, time) => onChange(time),
    });

  return (
    <Panel
      tone="primary"
      aria-label={t('reminders.timeLabel')}
      aria-valuetext={formattedTime}
      onPress={openDialog}
      style={styles.button}
    >
      <AppText variant="title" color="primary">
        {formattedTime}
      </AppText>
      <Icon name="edit" size={20} color="primary" />
    </Panel>
  );
}

export const NativeTimePicker = Platform.OS === 'android' ? AndroidTimePicker : IosTimePicker;

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 12, padding: 24 },
});
