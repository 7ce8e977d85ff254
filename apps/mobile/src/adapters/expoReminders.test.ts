import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { NOW } from '@test/builders';
import { createExpoReminders } from './expoReminders';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const reminders = createExpoReminders();
const TAP = {} as Notifications.NotificationResponse;

function buildPermission(granted: boolean, canAskAgain: boolean) {
  return { granted, canAskAgain } as Notifications.NotificationPermissionsStatus;
}

it('schedules one notification with a date trigger', async () => {
  await reminders.schedule(NOW);

  expect(notifications.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ content: { title: 'Cards are ready to review' }, trigger: { type: 'date', date: NOW } }],
  ]);
});

it('creates the channel before it requests permission on Android', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  notifications.requestPermissionsAsync.mockImplementation(async () =>
    buildPermission(notifications.setNotificationChannelAsync.mock.calls.length > 0, true),
  );

  const permission = await reminders.requestPermission();

  platform.restore();
  expect(permission).toBe('granted');
});

it.each([
  ['granted', buildPermission(true, true)],
  ['undetermined', buildPermission(false, true)],
  ['denied', buildPermission(false, false)],
])('reports the permission %s for %j', async (expectedPermission, systemPermission) => {
  notifications.getPermissionsAsync.mockResolvedValue(systemPermission);

  expect(await reminders.getPermission()).toBe(expectedPermission);
});

it('delivers a tap while the app is running', () => {
  const listener = jest.fn();
  reminders.subscribeToTaps(listener);

  notifications.addNotificationResponseReceivedListener.mock.lastCall![0](TAP);

  expect(listener).toHaveBeenCalledTimes(1);
});

it('delivers the tap that launched the app to the first subscriber only', () => {
  notifications.getLastNotificationResponse.mockReturnValue(TAP);
  notifications.clearLastNotificationResponse.mockImplementation(() => {
    notifications.getLastNotificationResponse.mockReturnValue(null);
  });
  const listener = jest.fn();

  reminders.subscribeToTaps(listener);
  reminders.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});
