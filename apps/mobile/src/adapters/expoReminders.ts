import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { i18n } from '@/locales/i18n';
import type { ReminderPermission, Reminders } from '@/services/Reminders';

const CHANNEL_ID = 'review-reminders';

function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): ReminderPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** Creates Android's channel, or renames it to the interface language. */
async function upsertChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('reminders.title'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/**
 * Uses local notifications only: the push token functions throw in Expo Go on Android.
 * No notification handler is set, so nothing is shown while the app is in the foreground.
 */
export function createExpoReminders(): Reminders {
  return {
    cancel: () => Notifications.cancelAllScheduledNotificationsAsync(),
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      // Android 13 shows no prompt until a channel exists.
      await upsertChannel();
      const request = { ios: { allowAlert: true, allowSound: true }, android: {} };
      return toPermission(await Notifications.requestPermissionsAsync(request));
    },

    async schedule(time) {
      await upsertChannel();
      await Notifications.scheduleNotificationAsync({
        content: {
          title: i18n.t('reminders.notification.title'),
          body: i18n.t('reminders.notification.body'),
        },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: time, channelId: CHANNEL_ID },
      });
    },

    subscribeToTaps(listener) {
      function handleTap(): void {
        // The response is kept until it is cleared, and a later subscriber would receive it again.
        Notifications.clearLastNotificationResponse();
        listener();
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
      if (Notifications.getLastNotificationResponse()) handleTap();
      return () => subscription.remove();
    },
  };
}
