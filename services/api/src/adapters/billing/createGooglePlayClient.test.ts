import { NO_ENTITLEMENT } from '@mynah/shared';
import { describe, expect, it } from 'vitest';
import {
  buildGoogleError,
  GOOGLE_OAUTH_HOST,
  GOOGLE_PLAY_HOST,
  startMockGooglePlay,
  TRIAL_LINE_ITEM,
} from '../../../test/stores/startMockGooglePlay';
import { createReceiptValidator } from './createReceiptValidator';

const { environment, fetchMock, putSubscription, setFault } = await startMockGooglePlay();
const { validatePurchase, fetchEntitlement } = createReceiptValidator(environment, fetchMock);

describe('subscription states', () => {
  it('reports the free trial phase as a trial', async () => {
    const { entitlement } = await validatePurchase(putSubscription({ lineItem: TRIAL_LINE_ITEM }));

    expect(entitlement).toMatchObject({ status: 'trial', trialStartedAt: '2027-01-13T10:00:00.000Z' });
  });

  it('finds a renewal under the same purchase token', async () => {
    const trial = await validatePurchase(putSubscription({ lineItem: TRIAL_LINE_ITEM }));
    const lineItem = { expiryTime: '2027-02-20T10:00:00.123456789Z' };
    putSubscription({ purchaseToken: trial.storeSubscriptionId, lineItem });

    expect(await fetchEntitlement(trial)).toEqual({
      status: 'active',
      trialStartedAt: null,
      expiresAt: '2027-02-20T10:00:00.123Z',
      productId: 'mynah.full.monthly',
      willRenew: true,
    });
  });

  it('grants a cancelled subscription until its expiry', async () => {
    const purchase = putSubscription({ state: 'CANCELED', lineItem: { autoRenewingPlan: {} } });

    const { entitlement } = await validatePurchase(purchase);

    expect(entitlement).toMatchObject({ status: 'active', willRenew: false });
  });

  it.each([
    ['IN_GRACE_PERIOD', 'active'],
    ['ON_HOLD', 'expired'],
    ['PAUSED', 'expired'],
    ['EXPIRED', 'expired'],
  ])('reports %s as %s', async (state, expectedStatus) => {
    const { entitlement } = await validatePurchase(putSubscription({ state }));

    expect(entitlement.status).toBe(expectedStatus);
  });

  it.each(['PENDING', 'PENDING_PURCHASE_CANCELED'])('grants nothing for %s', async (state) => {
    const { entitlement } = await validatePurchase(
      putSubscription({ state, lineItem: { expiryTime: undefined } }),
    );

    expect(entitlement).toEqual(NO_ENTITLEMENT);
  });

  it('grants nothing for a token replayed after its refund', async () => {
    const purchase = putSubscription();
    await validatePurchase(purchase);
    putSubscription({ ...purchase, state: 'EXPIRED' });

    const { entitlement } = await validatePurchase(purchase);

    expect(entitlement.status).toBe('expired');
  });
});

describe('refusals', () => {
  const REFUSAL = { code: 'purchase_invalid' };

  it.each([
    ['another product', { lineItem: { productId: 'mynah.other' } }],
    ['another package', { packageName: 'app.other' }],
  ])('refuses a token of %s', async (_name, subscription) => {
    await expect(validatePurchase(putSubscription(subscription))).rejects.toMatchObject(REFUSAL);
  });

  it('refuses a token of the fake store', async () => {
    const validation = validatePurchase({ store: 'google', purchaseToken: 'fake:active:1799834400000' });

    await expect(validation).rejects.toMatchObject(REFUSAL);
  });

  it('refuses a valid token with a query string appended', async () => {
    const purchaseToken = `${putSubscription().purchaseToken}?copy=2`;

    await expect(validatePurchase({ store: 'google', purchaseToken })).rejects.toMatchObject(REFUSAL);
  });

  it('refuses a token that expired too long ago to query', async () => {
    const body = buildGoogleError(410, 'subscriptionPurchaseNoLongerAvailable');
    setFault({ host: GOOGLE_PLAY_HOST, status: 410, body });

    await expect(validatePurchase(putSubscription())).rejects.toMatchObject(REFUSAL);
  });
});

it.each([
  ['a server error', { status: 503, body: buildGoogleError(503, 'backendError') }],
  ['a missing permission', { status: 401, body: buildGoogleError(401, 'permissionDenied') }],
  ['an unknown package name', { status: 404, body: buildGoogleError(404, 'applicationNotFound') }],
  ['a revoked service account', { host: GOOGLE_OAUTH_HOST, status: 400, body: { error: 'invalid_grant' } }],
  ['an unexpected body', { status: 200, body: {} }],
  ['a reset connection', {}],
])('reports %s as store_unavailable', async (_name, fault) => {
  setFault({ host: GOOGLE_PLAY_HOST, ...fault });

  const validation = createReceiptValidator(environment, fetchMock).validatePurchase(putSubscription());

  await expect(validation).rejects.toMatchObject({ code: 'store_unavailable' });
});

it('takes the package name and product id from the environment', async () => {
  const overrides = { APP_BUNDLE_ID: 'app.other', SUBSCRIPTION_PRODUCT_ID: 'other.yearly' };
  const validator = createReceiptValidator({ ...environment, ...overrides }, fetchMock);
  const purchase = putSubscription({ packageName: 'app.other', lineItem: { productId: 'other.yearly' } });

  const { entitlement } = await validator.validatePurchase(purchase);

  expect(entitlement).toMatchObject({ status: 'active', productId: 'other.yearly' });
});
