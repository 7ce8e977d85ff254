import { createStore } from 'zustand/vanilla';
import type { Clock } from '@/services/Clock';
import { createFakeStore, type StoreSettings } from '../../dev/fakes/fakeStore';

/** The dev entry's fake store. A test drives it through `settings`, and answers its tokens with `mockBillingApi`. */
export function createTestPurchases(clock: Clock) {
  const settings = createStore<StoreSettings>(() => ({
    isOffline: false,
    purchaseToken: null,
    isTrialUsed: false,
    purchaseOutcome: 'success',
  }));
  const openManagementPage = jest.fn(async () => undefined);
  return { ...createFakeStore({ store: 'apple', clock, settings, openManagementPage }), settings };
}
