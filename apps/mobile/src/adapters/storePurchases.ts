import type { Entitlement } from '@mynah/shared';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  type ExpoPurchaseError,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
} from 'expo-iap';
import type { PurchaseOutcome, Purchases, ValidateReceipt } from '@/services/Purchases';
import { fetchStoreOffer, type Plan, PRODUCT_ID } from './storeOffer';

const PACKAGE_NAME = 'app.mynah.english';

function getFailureOutcome({ code }: ExpoPurchaseError): PurchaseOutcome {
  if (code === ErrorCode.UserCancelled) return 'cancelled';
  return code === ErrorCode.DeferredPayment || code === ErrorCode.Pending ? 'pending' : 'failed';
}

async function findCurrentPurchase(): Promise<Purchase | undefined> {
  await initConnection();
  return (await getAvailablePurchases()).find(({ productId }) => productId === PRODUCT_ID);
}

async function findRestoredPurchase(): Promise<Purchase | undefined> {
  await initConnection();
  await restorePurchases();
  return findCurrentPurchase();
}

/** Shows the store's payment sheet. Its result arrives as an event. */
function showPaymentSheet(offerToken: string | null | undefined): Promise<Purchase> {
  const subscriptionOffers = offerToken ? [{ sku: PRODUCT_ID, offerToken }] : [];
  const request = { apple: { sku: PRODUCT_ID }, google: { skus: [PRODUCT_ID], subscriptionOffers } };
  const listeners: { remove(): void }[] = [];
  return new Promise<Purchase>((resolve, reject) => {
    listeners.push(purchaseUpdatedListener(resolve), purchaseErrorListener(reject));
    requestPurchase({ type: 'subs', request }).then((result) => {
      // iOS emits no event for a transaction that it has already delivered.
      const [purchase] = [result].flat();
      if (purchase) resolve(purchase);
    }, reject);
  }).finally(() => listeners.forEach((listener) => listener.remove()));
}

async function purchasePlan(plan: Plan): Promise<Purchase | undefined> {
  await initConnection();
  const { isTrialEligible, offerTokens } = await fetchStoreOffer();
  // The store would charge at once a learner who asked for a free trial.
  if (plan === 'trial' && !isTrialEligible)
    throw new Error('The store account is not eligible for the trial');
  return showPaymentSheet(offerTokens[plan]).catch((error: ExpoPurchaseError) => {
    if (error.code === ErrorCode.AlreadyOwned) return findCurrentPurchase();
    throw error;
  });
}

/** Validates and then finishes a paid transaction. Google Play refunds one that is unfinished after 3 days. */
async function deliverPurchase(
  purchase: Purchase | undefined,
  validateReceipt: ValidateReceipt,
): Promise<Entitlement> {
  if (purchase?.purchaseState !== 'purchased' || !purchase.purchaseToken) return validateReceipt(null);
  const store = purchase.store === 'apple' ? 'apple' : 'google';
  const entitlement = await validateReceipt({ store, purchaseToken: purchase.purchaseToken });
  const isFinished = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
  // The learner has access even if this fails, and the next entitlement check tries again.
  if (!isFinished) await finishTransaction({ purchase, isConsumable: false }).catch(() => undefined);
  return entitlement;
}

export function createStorePurchases(): Purchases {
  let isRequestInProgress = false;

  async function runRequest(
    requestFromStore: () => Promise<Purchase | undefined>,
    validateReceipt: ValidateReceipt,
  ): Promise<PurchaseOutcome> {
    let purchase: Purchase | undefined;
    isRequestInProgress = true;
    try {
      purchase = await requestFromStore();
    } catch (error) {
      return getFailureOutcome(error as ExpoPurchaseError);
    } finally {
      isRequestInProgress = false;
    }
    if (purchase?.purchaseState === 'pending') return 'pending';
    await deliverPurchase(purchase, validateReceipt);
    return 'completed';
  }

  return {
    startTrial: (validateReceipt) => runRequest(() => purchasePlan('trial'), validateReceipt),
    subscribe: (validateReceipt) => runRequest(() => purchasePlan('base'), validateReceipt),
    restore: (validateReceipt) => runRequest(findRestoredPurchase, validateReceipt),

    async getOffer() {
      await initConnection();
      return fetchStoreOffer();
    },

    async getEntitlement(validateReceipt) {
      // A phone with no working store can still have access through the learner's account.
      const purchase = await findCurrentPurchase().catch(() => undefined);
      return deliverPurchase(purchase, validateReceipt);
    },

    watchPurchases(validateReceipt) {
      const listener = purchaseUpdatedListener((purchase) => {
        // After a failure the transaction stays unfinished, and the next entitlement check delivers it.
        if (!isRequestInProgress) deliverPurchase(purchase, validateReceipt).catch(() => undefined);
      });
      return () => listener.remove();
    },

    async openManagementPage() {
      await initConnection();
      await deepLinkToSubscriptions({ skuAndroid: PRODUCT_ID, packageNameAndroid: PACKAGE_NAME });
    },
  };
}
