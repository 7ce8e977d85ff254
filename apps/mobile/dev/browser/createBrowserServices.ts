import { BackHandler } from 'react-native';
import type { PhoneServices } from '@/adapters/createPhoneServices';
import { showToast } from '@/interaction/toast';
import type { Connectivity } from '@/services/Connectivity';
import type { TokenStore } from '@/services/TokenStore';
import { browserFileExchange } from './browserFileExchange';
import { openBrowserFileStore } from './browserFileStore';
import { browserReminders } from './browserReminders';
import { BrowserTimePicker } from './BrowserTimePicker';

const TOKEN_KEY = 'devApiToken';
const CONNECTIVITY_EVENTS = ['online', 'offline'];

const tokenStore: TokenStore = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

const connectivity: Connectivity = {
  subscribe(listener) {
    const notifyListener = (): void => listener(navigator.onLine);
    notifyListener();
    CONNECTIVITY_EVENTS.forEach((eventName) => addEventListener(eventName, notifyListener));
    return () => CONNECTIVITY_EVENTS.forEach((eventName) => removeEventListener(eventName, notifyListener));
  },
};

/** Stand-ins, for the browser preview, for what a phone's operating system provides. */
export async function createBrowserServices(): Promise<PhoneServices> {
  // A browser has no hardware back button, and react-native-web logs an error for each listener.
  BackHandler.addEventListener = () => ({ remove: () => undefined });
  return {
    connectivity,
    tokenStore,
    fileStore: await openBrowserFileStore(),
    fileExchange: browserFileExchange,
    reminders: browserReminders,
    systemLinks: { openSettings: async () => showToast('On a phone, this opens the system settings.') },
    systemTheme: { setAppearance: () => undefined },
    TimePicker: BrowserTimePicker,
  };
}
