import type { ReminderPermission, Reminders } from '@/services/Reminders';

const PERMISSION_KEY = 'devReminderPermission';

/** To see the denied state, set the local storage key `devReminderPermission` to "denied". */
async function getPermission(): Promise<ReminderPermission> {
  return localStorage.getItem(PERMISSION_KEY) === 'denied' ? 'denied' : 'granted';
}

/** A browser cannot schedule notifications, so the preview logs them. */
export const browserReminders: Reminders = {
  schedule: async (time) => console.debug(`Reminder scheduled for ${time.toString()}`),
  cancel: async () => console.debug('Reminders cancelled'),
  getPermission,
  requestPermission: getPermission,
  subscribeToTaps: () => () => undefined,
};
