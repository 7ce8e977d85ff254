import type { ReminderPermission } from '@/services/Reminders';

/** Records each call. `scheduledTimes` holds the notifications that would fire. */
export function createFakeReminders() {
  let tapListener: (() => void) | null = null;
  let hasUndeliveredTap = false;

  const reminders = {
    scheduledTimes: [] as Date[],
    permission: 'granted' as ReminderPermission,
    /** What the learner chooses in the system's permission prompt. */
    promptAnswer: 'granted' as ReminderPermission,

    schedule: jest.fn(async (time: Date): Promise<void> => {
      reminders.scheduledTimes.push(time);
    }),
    cancel: jest.fn(async (): Promise<void> => {
      reminders.scheduledTimes = [];
    }),
    getPermission: async (): Promise<ReminderPermission> => reminders.permission,
    requestPermission: jest.fn(async (): Promise<ReminderPermission> => {
      if (reminders.permission === 'undetermined') reminders.permission = reminders.promptAnswer;
      return reminders.permission;
    }),

    subscribeToTaps(listener: () => void) {
      tapListener = listener;
      if (hasUndeliveredTap) listener();
      hasUndeliveredTap = false;
      return () => void (tapListener = null);
    },

    /** Before the app is rendered, this stands for the tap that launches it. */
    tapReminder() {
      if (tapListener) tapListener();
      else hasUndeliveredTap = true;
    },
  };
  return reminders;
}
