import { type Entitlement, entitlementSchema, type PurchaseRequest } from '@mynah/shared';
import type { AxiosInstance } from 'axios';
import type { ApiClient } from './apiClient';

const ENTITLEMENT_URL = '/entitlement';
const PURCHASES_URL = '/purchases';

export function fetchEntitlement(api: ApiClient): Promise<Entitlement> {
  return api.request({ url: ENTITLEMENT_URL, schema: entitlementSchema });
}

export function submitPurchase(api: ApiClient, receipt: PurchaseRequest): Promise<Entitlement> {
  return api.request({
    method: 'POST',
    url: PURCHASES_URL,
    data: receipt,
    schema: entitlementSchema,
    requires: 'installation',
  });
}

/**
 * Calls `listener` with the `Date` header of each billing response; other responses may come from a cache.
 * Returns a function that unsubscribes.
 */
export function subscribeToServerTime(
  { interceptors }: AxiosInstance,
  listener: (serverTimeMs: number) => void,
): () => void {
  const interceptorId = interceptors.response.use((response) => {
    const { url } = response.config;
    const serverTimeMs = Date.parse(response.headers.date);
    if ((url === ENTITLEMENT_URL || url === PURCHASES_URL) && serverTimeMs) listener(serverTimeMs);
    return response;
  });
  return () => interceptors.response.eject(interceptorId);
}
