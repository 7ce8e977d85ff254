import * as ExpoIap from 'expo-iap';
import { buildEntitlement } from '@test/billingBuilders';
import { BASE_PLAN, GOOGLE_PLAY_PRODUCT } from '@test/storeProducts';
import { createStorePurchases } from './storePurchases';

jest.mock('expo-iap');

const { ErrorCode } = ExpoIap;
const iap = jest.mocked(ExpoIap);
const PURCHASE: ExpoIap.Purchase = {
  id: 'GPA.1234',
  productId: 'mynah.full.monthly',
  purchaseState: 'purchased',
  purchaseToken: 'purchase-token',
  store: 'google',
  isAutoRenewing: true,
  quantity: 1,
  transactionDate: 0,
};
const RECEIPT = { store: 'google', purchaseToken: 'purchase-token' };

const purchases = createStorePurchases();
const validateReceipt = jest.fn();
const purchaseListeners = new Set<(purchase: ExpoIap.Purchase) => void>();
const errorListeners = new Set<(error: ExpoIap.ExpoPurchaseError) => void>();

function addListener<T>(listeners: Set<T>, listener: T) {
  listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
}

const buildStoreError = (code: ExpoIap.ErrorCode) => Object.assign(new Error(code), { code });
const emitPurchase = (purchase = PURCHASE) => purchaseListeners.forEach((listener) => listener(purchase));
const emitError = (code: ExpoIap.ErrorCode) =>
  errorListeners.forEach((listener) => listener(buildStoreError(code)));

function mockPaymentSheet(emitResult: () => void) {
  iap.requestPurchase.mockImplementation(async () => {
    emitResult();
    return [];
  });
}

beforeEach(() => {
  purchaseListeners.clear();
  iap.purchaseUpdatedListener.mockImplementation((listener) => addListener(purchaseListeners, listener));
  iap.purchaseErrorListener.mockImplementation((listener) => addListener(errorListeners, listener));
  iap.fetchProducts.mockResolvedValue([GOOGLE_PLAY_PRODUCT]);
  iap.getAvailablePurchases.mockResolvedValue([PURCHASE]);
  iap.finishTransaction.mockResolvedValue();
  validateReceipt.mockResolvedValue(buildEntitlement('active'));
  mockPaymentSheet(emitPurchase);
});

describe('a purchase', () => {
  it.each([
    ['startTrial', 'trial-token'],
    ['subscribe', 'base-token'],
  ] as const)('by %s requests the offer token %s', async (method, offerToken) => {
    await purchases[method](validateReceipt);

    const sku = 'mynah.full.monthly';
    expect(iap.requestPurchase).toHaveBeenCalledWith({
      type: 'subs',
      request: { apple: { sku }, google: { skus: [sku], subscriptionOffers: [{ sku, offerToken }] } },
    });
  });

  it('is not requested as a trial for an ineligible store account', async () => {
    iap.fetchProducts.mockResolvedValue([{ ...GOOGLE_PLAY_PRODUCT, subscriptionOffers: [BASE_PLAN] }]);

    await purchases.startTrial(validateReceipt);

    expect(iap.requestPurchase).not.toHaveBeenCalled();
  });

  it('is validated once, although the launch listener also receives it', async () => {
    purchases.watchPurchases(validateReceipt);

    await purchases.subscribe(validateReceipt);

    expect(validateReceipt.mock.calls).toEqual([[RECEIPT]]);
  });

  it('is finished after validation', async () => {
    await purchases.subscribe(validateReceipt);

    expect(iap.finishTransaction).toHaveBeenCalledWith({ purchase: PURCHASE, isConsumable: false });
  });

  it('stays unfinished when validation fails', async () => {
    validateReceipt.mockRejectedValue(new Error('Network Error'));

    await expect(purchases.subscribe(validateReceipt)).rejects.toThrow('Network Error');

    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });

  it('completes when iOS returns the transaction without an event', async () => {
    iap.requestPurchase.mockResolvedValue({
      ...PURCHASE,
      store: 'apple',
      purchaseToken: 'signed-transaction',
    });

    await purchases.subscribe(validateReceipt);

    expect(validateReceipt).toHaveBeenCalledWith({ store: 'apple', purchaseToken: 'signed-transaction' });
  });

  it('is not validated while its payment is pending', async () => {
    mockPaymentSheet(() => emitPurchase({ ...PURCHASE, purchaseState: 'pending' }));

    expect(await purchases.subscribe(validateReceipt)).toBe('pending');
    expect(validateReceipt).not.toHaveBeenCalled();
  });

  it.each([
    [ErrorCode.UserCancelled, 'cancelled'],
    [ErrorCode.DeferredPayment, 'pending'],
    [ErrorCode.NetworkError, 'failed'],
  ])('with the error %s has the outcome %s', async (code, expectedOutcome) => {
    mockPaymentSheet(() => emitError(code));

    expect(await purchases.subscribe(validateReceipt)).toBe(expectedOutcome);
  });

  it('of a subscription that the store account owns validates the existing purchase', async () => {
    mockPaymentSheet(() => emitError(ErrorCode.AlreadyOwned));

    await purchases.subscribe(validateReceipt);

    expect(validateReceipt).toHaveBeenCalledWith(RECEIPT);
  });

  it('that arrives unrequested is finished too', async () => {
    purchases.watchPurchases(validateReceipt);

    emitPurchase();
    await jest.advanceTimersByTimeAsync(0);

    expect(iap.finishTransaction).toHaveBeenCalledTimes(1);
  });
});

describe('the entitlement check', () => {
  it('finishes a transaction that an earlier launch left unfinished', async () => {
    await purchases.getEntitlement(validateReceipt);

    expect(iap.finishTransaction).toHaveBeenCalledTimes(1);
  });

  it('does not finish an acknowledged purchase again', async () => {
    iap.getAvailablePurchases.mockResolvedValue([{ ...PURCHASE, isAcknowledgedAndroid: true }]);

    await purchases.getEntitlement(validateReceipt);

    expect(iap.finishTransaction).not.toHaveBeenCalled();
  });

  it('does not prompt for the store password', async () => {
    await purchases.getEntitlement(validateReceipt);

    expect(iap.restorePurchases).not.toHaveBeenCalled();
  });

  it('asks the API alone when the store is unavailable', async () => {
    iap.initConnection.mockRejectedValueOnce(buildStoreError(ErrorCode.InitConnection));

    await purchases.getEntitlement(validateReceipt);

    expect(validateReceipt).toHaveBeenCalledWith(null);
  });
});

describe('a restore', () => {
  it('validates the restored purchase', async () => {
    await purchases.restore(validateReceipt);

    expect(validateReceipt).toHaveBeenCalledWith(RECEIPT);
  });

  it('is cancelled when the password prompt is dismissed', async () => {
    iap.restorePurchases.mockRejectedValueOnce(buildStoreError(ErrorCode.UserCancelled));

    expect(await purchases.restore(validateReceipt)).toBe('cancelled');
  });
});

it('opens the management page of this app’s subscription', async () => {
  await purchases.openManagementPage();

  expect(iap.deepLinkToSubscriptions).toHaveBeenCalledWith({
    skuAndroid: 'mynah.full.monthly',
    packageNameAndroid: 'app.mynah.english',
  });
});
