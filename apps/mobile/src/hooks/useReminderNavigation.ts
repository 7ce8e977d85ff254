import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRuntime } from './useRuntime';
import { useSheet } from './useSheet';

/** Opens Review when the learner taps a reminder. */
export function useReminderNavigation(): void {
  const { reminders } = useRuntime().services;
  const navigation = useNavigation();
  const { closeSheet } = useSheet();

  useEffect(
    () =>
      reminders.subscribeToTaps(() => {
        closeSheet();
        navigation.dispatch(CommonActions.navigate('Review', undefined, { pop: true }));
      }),
    [reminders, navigation, closeSheet],
  );
}
