import { NO_ENTITLEMENT } from '@mynah/shared';
import type { Clock } from '@/services/Clock';
import { buildEntitlement } from './billingBuilders';
import type { TestServices } from './createTestServices';

/** Makes the mock API accept the fake store's tokens, `fake:<trial|active>:<start in epoch ms>`. */
export function mockBillingApi({ mockApi, clock }: TestServices, serverClock: Clock = clock) {
  let entitlement = NO_ENTITLEMENT;

  function buildResponse(): [number, unknown, Record<string, string>] {
    const now = serverClock.getNow();
    const hasExpired = entitlement.expiresAt !== null && now >= new Date(entitlement.expiresAt);
    return [
      200,
      hasExpired ? { ...entitlement, status: 'expired' } : entitlement,
      { date: now.toUTCString() },
    ];
  }

  mockApi.onGet('/entitlement').reply(buildResponse);
  mockApi.onPost('/purchases').reply(({ data }) => {
    const [, status, startMs] = JSON.parse(data).purchaseToken.split(':');
    entitlement = buildEntitlement(status, new Date(Number(startMs)));
    return buildResponse();
  });
}
