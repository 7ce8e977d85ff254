import type { PurchaseRequest } from '@mynah/shared';
import { z } from 'zod';
import { type Environment, parseEnvironment } from '../../config/parseEnvironment';
import { ApiError } from '../../errors';
import { grantsAccess } from '../../modules/billing/entitlementRules';
import type { ReceiptValidator } from '../../modules/billing/types';
import { createAppStoreClient } from './createAppStoreClient';
import { createGooglePlayClient } from './createGooglePlayClient';
import type { StoreClient } from './storeClient';

const billingConfigSchema = z.object({
  APP_BUNDLE_ID: z.string().default('app.mynah.english'),
  SUBSCRIPTION_PRODUCT_ID: z.string().default('mynah.full.monthly'),
});

/** Returns a validator for the stores that have credentials in `environment`. It refuses the others. */
export function createReceiptValidator(
  environment: Environment,
  fetchImplementation = fetch,
): ReceiptValidator {
  const config = parseEnvironment(billingConfigSchema, environment);
  const settings = {
    bundleId: config.APP_BUNDLE_ID,
    productId: config.SUBSCRIPTION_PRODUCT_ID,
    fetchImplementation,
  };
  const clientByStore = {
    apple: createAppStoreClient(environment, settings),
    google: createGooglePlayClient(environment, settings),
  };

  async function queryStore<T>(
    store: PurchaseRequest['store'],
    runQuery: (client: StoreClient) => Promise<T>,
  ): Promise<T> {
    const client = clientByStore[store];
    if (!client)
      throw new ApiError('store_unavailable', `The server has no credentials for store "${store}"`);
    return runQuery(client).catch((cause: unknown) => {
      if (cause instanceof ApiError) throw cause;
      throw new ApiError('store_unavailable', `The query to store "${store}" failed`, { cause });
    });
  }

  return {
    validatePurchase: ({ store, purchaseToken }) =>
      queryStore(store, async (client) => {
        const storeSubscriptionId = await client.getSubscriptionId(purchaseToken);
        const entitlement = await client.fetchEntitlement(storeSubscriptionId);
        return { store, storeSubscriptionId, entitlement, replacesSubscription: grantsAccess(entitlement) };
      }),
    fetchEntitlement: ({ store, storeSubscriptionId }) =>
      queryStore(store, (client) => client.fetchEntitlement(storeSubscriptionId)),
  };
}
