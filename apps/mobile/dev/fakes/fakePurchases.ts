import { Platform } from 'react-native';
import { showToast } from '@/interaction/toast';
import type { Clock } from '@/services/Clock';
import type { Purchases } from '@/services/Purchases';
import { devSettings } from '../devSettings';
import { createFakeStore } from './fakeStore';

/** Makes the Paywall's loading state visible, as it is with a real store. */
const OFFER_LATENCY_MS = 1200;

/** The fake store, driven by the dev menu. */
export function createFakePurchases(clock: Clock): Purchases {
  const fakeStore = createFakeStore({
    store: Platform.OS === 'android' ? 'google' : 'apple',
    clock,
    settings: devSettings,
    openManagementPage: async () =>
      showToast('In a release build, this opens the store’s subscription page.'),
  });
  return {
    ...fakeStore,
    async getOffer() {
      await new Promise((resolve) => setTimeout(resolve, OFFER_LATENCY_MS));
      return fakeStore.getOffer();
    },
  };
}
