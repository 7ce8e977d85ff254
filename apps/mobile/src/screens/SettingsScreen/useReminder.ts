import { useQuery } from '@tanstack/react-query';
import { formatTimeOfDay, setTimeOfDay } from '@/domain/reminders/timeOfDay';
import { useProfile } from '@/hooks/useProfile';
import { useRunAction } from '@/hooks/useRunAction';
import { useRuntime } from '@/hooks/useRuntime';
import type { ReminderPermission } from '@/services/Reminders';

const DEFAULT_TIME_OF_DAY = '20:00';

export interface Reminder {
  isEnabled: boolean;
  /** The reminder's time today, or the suggested time while the reminder is off. */
  time: Date;
  /** Why an enabled reminder cannot appear; null if it can. */
  missingPermission: Exclude<ReminderPermission, 'granted'> | null;
  enableReminder(time: Date): void;
  disableReminder(): void;
  /** Shows the system's prompt, or its settings once it no longer prompts. */
  askForPermission(): void;
}

export function useReminder(): Reminder {
  const { profileStore, services } = useRuntime();
  const { clock, reminders, systemLinks } = services;
  const { reminderTime } = useProfile();
  const runAction = useRunAction();
  // Always stale, so that it is read again on return from the system settings.
  const { data: permission = 'granted', refetch } = useQuery({
    queryKey: ['reminderPermission'],
    queryFn: () => reminders.getPermission(),
    staleTime: 0,
  });

  async function requestPermission(): Promise<void> {
    await reminders.requestPermission();
    await refetch();
  }

  return {
    isEnabled: reminderTime !== null,
    time: setTimeOfDay(clock.getNow(), reminderTime ?? DEFAULT_TIME_OF_DAY),
    missingPermission: reminderTime !== null && permission !== 'granted' ? permission : null,
    enableReminder: (time) =>
      runAction(async () => {
        await requestPermission();
        await profileStore.editProfile({ reminderTime: formatTimeOfDay(time) });
      }),
    disableReminder: () => runAction(() => profileStore.editProfile({ reminderTime: null })),
    askForPermission: () => runAction(permission === 'denied' ? systemLinks.openSettings : requestPermission),
  };
}
