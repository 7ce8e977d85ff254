import type { Entitlement, PurchaseRequest } from '@mynah/shared';

interface SubscriptionKey {
  store: PurchaseRequest['store'];
  /** Identifies the subscription in its store. It is the same across renewals and devices. */
  storeSubscriptionId: string;
}

export interface ValidatedPurchase extends SubscriptionKey {
  entitlement: Entitlement;
  /** Whether it replaces the subscription that the buyer has. A stale receipt must not displace a live one. */
  replacesSubscription: boolean;
}

/** Both methods throw `purchase_invalid` when the store refuses, and `store_unavailable` in an outage. */
export interface ReceiptValidator {
  validatePurchase(purchase: PurchaseRequest): Promise<ValidatedPurchase>;
  fetchEntitlement(key: SubscriptionKey): Promise<Entitlement>;
}
