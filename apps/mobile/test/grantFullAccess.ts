import { encodeValue } from '@/storage/versionedJson';
import { buildEntitlement, buildEntitlementCheck } from './billingBuilders';
import type { TestServices } from './createTestServices';
import { mockBillingApi } from './mockBillingApi';

/**
 * Gives the phone a 30-day subscription, or a trial, that starts and is checked at `services.clock.now`.
 * Call it before `renderApp` or `openTestRuntime`. To expire it, advance the clock.
 */
export function grantFullAccess(services: TestServices, status: 'trial' | 'active' = 'active') {
  const { now } = services.clock;
  const check = buildEntitlementCheck(buildEntitlement(status, now), now);
  services.purchases.settings.setState({
    purchaseToken: `fake:${status}:${now.getTime()}`,
    isTrialUsed: true,
  });
  void services.keyValueStore.setItem('mynah/entitlement', encodeValue(check));
  mockBillingApi(services);
}
