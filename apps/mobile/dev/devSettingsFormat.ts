export const DEV_SETTINGS_KEY = 'devSettings';

export const PURCHASE_OUTCOMES = ['success', 'pending', 'cancelled', 'failed', 'unavailable'] as const;

/** The dev menu's switches that live on the phone. */
export interface DevSettings {
  /** Null finds the API on the machine that serves the bundle. */
  apiUrl: string | null;
  isMenuHidden: boolean;
  isOffline: boolean;
  isMicrophoneDenied: boolean;
  /** The fake store account's purchase, as the dev API's fake receipt validator reads it. */
  purchaseToken: string | null;
  isTrialUsed: boolean;
  /** How the fake store answers. */
  purchaseOutcome: (typeof PURCHASE_OUTCOMES)[number];
}
