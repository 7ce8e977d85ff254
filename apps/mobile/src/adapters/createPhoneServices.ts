import { openSettings } from 'expo-linking';
import type { AppServices } from '@/services/AppServices';
import { expoFileExchange } from './expoFileExchange';
import { expoFileStore } from './expoFileStore';
import { createExpoReminders } from './expoReminders';
import { nativeSystemTheme } from './nativeSystemTheme';
import { NativeTimePicker } from './NativeTimePicker';
import { createNetInfoConnectivity } from './netInfoConnectivity';
import { secureTokenStore } from './secureTokenStore';

export type PhoneServices = Pick<
  AppServices,
  | 'connectivity'
  | 'tokenStore'
  | 'fileStore'
  | 'fileExchange'
  | 'reminders'
  | 'systemLinks'
  | 'systemTheme'
  | 'TimePicker'
>;

/** Builds the services that the phone's operating system provides. */
export function createPhoneServices(apiUrl: string): PhoneServices {
  return {
    connectivity: createNetInfoConnectivity(apiUrl),
    tokenStore: secureTokenStore,
    fileStore: expoFileStore,
    fileExchange: expoFileExchange,
    reminders: createExpoReminders(),
    systemLinks: { openSettings },
    systemTheme: nativeSystemTheme,
    TimePicker: NativeTimePicker,
  };
}
