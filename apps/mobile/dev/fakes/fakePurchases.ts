import { Platform } from 'react-native';
import { showToast } from '@/interaction/toast';
import type { Clock } from '@/services/Clock';
import type { Purchases } from '@/services/Purchases';
import { devSettings } from '../devSettings';
import { createFakeStore } from './fakeStore';

/** The fake store, driven by the dev menu. */
export function createFakePurchases(clock: Clock): Purchases {
  return createFakeStore({
    store: Platform.OS === 'android' ? 'google' : 'apple',
    clock,
    settings: devSettings,
    openManagementPage: async () =>
      showToast('In a release build, this opens the store’s subscription page.'),
  });
}
