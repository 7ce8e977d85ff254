import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import '@/locales/i18n';
import { NOW } from '@test/builders';
import { NativeTimePicker } from './NativeTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Returns the options of the system's picker: an inline spinner on iOS, and a dialog on Android. */
function openSystemPicker() {
  if (Platform.OS === 'ios') return jest.mocked(DateTimePicker).mock.lastCall![0];
  fireEvent.press(screen.getByRole('button', { name: 'Reminder time' }));
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall![0];
}

it('opens the system’s time picker at the current value', () => {
  render(<NativeTimePicker value={NOW} onChange={jest.fn()} />);

  expect(openSystemPicker()).toMatchObject({ mode: 'time', value: NOW });
});

it('reports the chosen time', () => {
  const onChange = jest.fn();
  const chosenTime = new Date('2027-01-13T07:30+01:00');
  render(<NativeTimePicker value={NOW} onChange={onChange} />);

  openSystemPicker().onValueChange!(
    { nativeEvent: { timestamp: chosenTime.getTime(), utcOffset: 60 } },
    chosenTime,
  );

  expect(onChange).toHaveBeenCalledWith(chosenTime);
});
