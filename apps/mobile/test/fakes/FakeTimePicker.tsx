import { TextInput } from 'react-native';
import { formatTimeOfDay, setTimeOfDay } from '@/domain/reminders/timeOfDay';
import type { TimePickerProps } from '@/services/TimePicker';

/** A test picks a time with `typeText('Time', '07:30')`. */
export function FakeTimePicker({ value, onChange }: TimePickerProps) {
  return (
    <TextInput
      aria-label="Time"
      value={formatTimeOfDay(value)}
      onChangeText={(timeOfDay) => onChange(setTimeOfDay(value, timeOfDay))}
    />
  );
}
