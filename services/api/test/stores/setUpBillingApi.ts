import type { PurchaseRequest } from '@mynah/shared';
import { vi } from 'vitest';
import { createReceiptValidator } from '../../src/adapters/billing/createReceiptValidator';
import { BEARER, createInstallationToken } from '../createTestTokens';
import { setUpTestApi } from '../setUpTestApi';
import { startMockGooglePlay } from './startMockGooglePlay';

/** Starts the API with the production receipt validator, on a mock of Google Play. */
export async function setUpBillingApi() {
  const api = await setUpTestApi();
  const store = await startMockGooglePlay();
  const fetchSpy = vi.fn(store.fetchMock);
  const client = api.createClient({ receiptValidator: createReceiptValidator(store.environment, fetchSpy) });

  const postPurchase = (token: string, purchase: PurchaseRequest) =>
    client.post('/purchases').auth(token, BEARER).send(purchase);

  /** Returns the token of a new installation that submitted `purchase`. */
  async function createBuyerToken(purchase: PurchaseRequest = store.putSubscription()) {
    const token = await createInstallationToken(client);
    await postPurchase(token, purchase).expect(200);
    return token;
  }

  /** Returns the entitlement's status, or the error code. */
  async function getStatus(token: string) {
    const { body } = await client.get('/entitlement').auth(token, BEARER);
    return body.status ?? body.error.code;
  }

  return { ...api, client, store, fetchSpy, postPurchase, createBuyerToken, getStatus };
}
