import { Status } from '@apple/app-store-server-library';
import { describe, expect, it } from 'vitest';
import { createSigningChain } from '../../../test/stores/createSigningChain';
import { APP_STORE_HOST, startMockAppStore } from '../../../test/stores/startMockAppStore';
import { createReceiptValidator } from './createReceiptValidator';

const TRIAL_END = '2027-01-20T10:00:00.000Z';
const TRIAL = { offerType: 1, offerDiscountType: 'FREE_TRIAL', expiresDate: Date.parse(TRIAL_END) };

const { environment, fetchMock, putSubscription, setFault } = await startMockAppStore();
const { validatePurchase, fetchEntitlement } = createReceiptValidator(environment, fetchMock);

describe('subscription states', () => {
  it('reports a free trial', async () => {
    const { entitlement } = await validatePurchase(putSubscription({ transaction: TRIAL }));

    expect(entitlement).toEqual({
      status: 'trial',
      trialStartedAt: '2027-01-13T10:00:00.000Z',
      expiresAt: TRIAL_END,
      productId: 'mynah.full.monthly',
      willRenew: true,
    });
  });

  it('finds a renewal from the id of the first purchase', async () => {
    const trial = await validatePurchase(putSubscription({ originalTransactionId: '1', transaction: TRIAL }));
    putSubscription({ originalTransactionId: '1' });

    const entitlement = await fetchEntitlement(trial);

    expect(entitlement).toMatchObject({ status: 'active', expiresAt: '2027-02-12T10:00:00.000Z' });
  });

  it('grants a cancelled subscription until its expiry', async () => {
    const { entitlement } = await validatePurchase(putSubscription({ renewal: { autoRenewStatus: 0 } }));

    expect(entitlement).toMatchObject({ status: 'active', willRenew: false });
  });

  it('grants a grace period until its end', async () => {
    const expiresAt = '2027-02-05T10:00:00.000Z';
    const renewal = { gracePeriodExpiresDate: Date.parse(expiresAt) };
    const purchase = putSubscription({ status: Status.BILLING_GRACE_PERIOD, transaction: TRIAL, renewal });

    const { entitlement } = await validatePurchase(purchase);

    expect(entitlement).toMatchObject({ status: 'active', expiresAt });
  });

  it.each(['EXPIRED', 'BILLING_RETRY', 'REVOKED'] as const)('reports %s as expired', async (statusName) => {
    const { entitlement } = await validatePurchase(putSubscription({ status: Status[statusName] }));

    expect(entitlement).toMatchObject({ status: 'expired', willRenew: false });
  });

  it('grants nothing for a receipt replayed after its refund', async () => {
    const refundedAt = '2027-01-14T10:00:00.000Z';
    const purchase = putSubscription({ originalTransactionId: '2' });
    const transaction = { revocationDate: Date.parse(refundedAt) };
    putSubscription({ originalTransactionId: '2', status: Status.REVOKED, transaction });

    const { entitlement } = await validatePurchase(purchase);

    expect(entitlement).toMatchObject({ status: 'expired', expiresAt: refundedAt });
  });

  it('gives every receipt of a subscription the same id', async () => {
    const first = await validatePurchase(putSubscription({ originalTransactionId: '3' }));
    const second = await validatePurchase(putSubscription({ originalTransactionId: '3' }));

    expect(second.storeSubscriptionId).toBe(first.storeSubscriptionId);
  });

  it('queries the Sandbox host for a Sandbox purchase', async () => {
    const { entitlement } = await validatePurchase(putSubscription({ environment: 'Sandbox' }));

    expect(entitlement.status).toBe('active');
  });
});

describe('refusals', () => {
  async function expectRefusal(purchaseToken: string, expectedMessage: string) {
    await expect(validatePurchase({ store: 'apple', purchaseToken })).rejects.toMatchObject({
      code: 'purchase_invalid',
      message: expect.stringContaining(expectedMessage),
    });
  }

  it.each([
    ['another product', { transaction: { productId: 'mynah.other' } }, 'mynah.other'],
    ['another bundle', { transaction: { bundleId: 'app.other' } }, 'INVALID_APP_IDENTIFIER'],
    ['the Xcode environment', { environment: 'Xcode' }, 'neither Production nor Sandbox'],
    ['the LocalTesting environment', { environment: 'LocalTesting' }, 'neither Production nor Sandbox'],
  ])('refuses a receipt of %s', async (_name, subscription, expectedMessage) => {
    await expectRefusal(putSubscription(subscription).purchaseToken, expectedMessage);
  });

  it('refuses a payload that its signature does not cover', async () => {
    const [header, , signature] = putSubscription().purchaseToken.split('.');
    const [, otherPayload] = putSubscription().purchaseToken.split('.');

    await expectRefusal(`${header}.${otherPayload}.${signature}`, 'VERIFICATION_FAILURE');
  });

  it('refuses a certificate chain from another root', async () => {
    const [, encodedPayload] = putSubscription().purchaseToken.split('.');
    const payload = JSON.parse(Buffer.from(encodedPayload!, 'base64url').toString());

    await expectRefusal(createSigningChain().signPayload(payload), 'VERIFICATION_FAILURE');
  });

  it('refuses a token of the fake store', async () => {
    await expectRefusal('fake:active:1799834400000', 'failed verification');
  });

  it('refuses a transaction that the store does not know', async () => {
    setFault({ host: APP_STORE_HOST, status: 404, body: { errorCode: 4040010 } });

    await expectRefusal(putSubscription().purchaseToken, '4040010');
  });
});

it.each([
  ['a server error', { status: 500, body: { errorCode: 5000001 } }],
  ['a rate limit', { status: 429, body: { errorCode: 4290000 } }],
  ['a retryable not-found error', { status: 404, body: { errorCode: 4040006 } }],
  ['a revoked API key', { status: 401 }],
  ['an HTML page', { status: 200, body: '<html></html>' }],
  ['a reset connection', {}],
])('reports %s as store_unavailable', async (_name, fault) => {
  setFault({ host: APP_STORE_HOST, ...fault });

  await expect(validatePurchase(putSubscription())).rejects.toMatchObject({ code: 'store_unavailable' });
});
