import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { DEV_SETTINGS_KEY, type DevSettings } from './devSettingsFormat';

const DEFAULT_SETTINGS: DevSettings = {
  apiUrl: null,
  isMenuHidden: false,
  isOffline: false,
  isMicrophoneDenied: false,
  purchaseToken: null,
  isTrialUsed: false,
  purchaseOutcome: 'success',
};

export const devSettings = createStore<DevSettings>()(
  persist(() => DEFAULT_SETTINGS, {
    name: DEV_SETTINGS_KEY,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
