import type { Entitlement, PurchaseRequest } from '@mynah/shared';

export const BILLING_PERIOD_UNITS = ['day', 'week', 'month', 'year'] as const;

/** The subscription, as the store sells it to this store account. */
export interface Offer {
  store: PurchaseRequest['store'];
  /** Formatted by the store, in the account's currency. */
  price: string;
  period: { unit: (typeof BILLING_PERIOD_UNITS)[number]; count: number };
  isTrialEligible: boolean;
}

/** `completed`: the store has answered, and the entitlement that results is stored. */
export type PurchaseOutcome = 'completed' | 'pending' | 'cancelled' | 'failed';

/**
 * Validates `receipt` with the API and stores the entitlement. With null, it stores the entitlement that the
 * installation or its account already has.
 */
export type ValidateReceipt = (receipt: PurchaseRequest | null) => Promise<Entitlement>;

/**
 * The app store's billing. A transaction is finished only after `validateReceipt` resolves. If that rejects, so
 * does the method, and the store delivers the transaction again later.
 */
export interface Purchases {
  /** Rejects when the store is unavailable. */
  getOffer(): Promise<Offer>;
  /** Validates the store account's current purchase, without any prompt. */
  getEntitlement(validateReceipt: ValidateReceipt): Promise<Entitlement>;
  startTrial(validateReceipt: ValidateReceipt): Promise<PurchaseOutcome>;
  subscribe(validateReceipt: ValidateReceipt): Promise<PurchaseOutcome>;
  /** May prompt for the store password, so call it only from a button. */
  restore(validateReceipt: ValidateReceipt): Promise<PurchaseOutcome>;
  /** Validates purchases that arrive unrequested, such as renewals. Returns a function that stops this. */
  watchPurchases(validateReceipt: ValidateReceipt): () => void;
  /** Opens the store's page for changing or cancelling the subscription. */
  openManagementPage(): Promise<void>;
}
