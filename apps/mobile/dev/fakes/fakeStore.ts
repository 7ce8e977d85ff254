import type { PurchaseRequest } from '@mynah/shared';
import type { Clock } from '@/services/Clock';
import type { PurchaseOutcome, Purchases, ValidateReceipt } from '@/services/Purchases';
import type { DevSettings } from '../devSettingsFormat';

export type StoreSettings = Pick<
  DevSettings,
  'isOffline' | 'purchaseToken' | 'isTrialUsed' | 'purchaseOutcome'
>;

interface FakeStoreOptions extends Pick<Purchases, 'openManagementPage'> {
  store: PurchaseRequest['store'];
  clock: Clock;
  settings: { getState(): StoreSettings; setState(changes: Partial<StoreSettings>): void };
}

/** An app store that issues the purchase tokens that the dev API's fake receipt validator accepts. */
export function createFakeStore({ store, clock, settings, openManagementPage }: FakeStoreOptions): Purchases {
  function isAvailable(): boolean {
    const { isOffline, purchaseOutcome } = settings.getState();
    return !isOffline && purchaseOutcome !== 'unavailable';
  }

  const getEntitlement: Purchases['getEntitlement'] = (validateReceipt) => {
    const { purchaseToken } = settings.getState();
    return validateReceipt(purchaseToken ? { store, purchaseToken } : null);
  };

  async function makePurchase(
    status: 'trial' | 'active',
    validateReceipt: ValidateReceipt,
  ): Promise<PurchaseOutcome> {
    const { purchaseOutcome } = settings.getState();
    if (!isAvailable() || purchaseOutcome === 'failed') return 'failed';
    if (purchaseOutcome === 'pending' || purchaseOutcome === 'cancelled') return purchaseOutcome;
    settings.setState({ purchaseToken: `fake:${status}:${clock.getNow().getTime()}`, isTrialUsed: true });
    await getEntitlement(validateReceipt);
    return 'completed';
  }

  return {
    getEntitlement,
    openManagementPage,
    startTrial: (validateReceipt) => makePurchase('trial', validateReceipt),
    subscribe: (validateReceipt) => makePurchase('active', validateReceipt),
    watchPurchases: () => () => undefined,

    async getOffer() {
      if (!isAvailable()) throw new Error('The fake store is offline, or purchaseOutcome is "unavailable"');
      const isTrialEligible = !settings.getState().isTrialUsed;
      return { store, price: '$6.99', period: { unit: 'month', count: 1 }, isTrialEligible };
    },

    async restore(validateReceipt) {
      if (!isAvailable()) return 'failed';
      await getEntitlement(validateReceipt);
      return 'completed';
    },
  };
}
