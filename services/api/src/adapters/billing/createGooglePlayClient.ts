import { type Entitlement, NO_ENTITLEMENT, timestampSchema } from '@mynah/shared';
import { JWT } from 'google-auth-library';
import { z } from 'zod';
import { type Environment, parseEnvironment } from '../../config/parseEnvironment';
import { ApiError } from '../../errors';
import {
  createFileSchema,
  requireProduct,
  STORE_TIMEOUT_MS,
  type StoreClient,
  type StoreSettings,
  validatePrivateKey,
} from './storeClient';

const APPLICATIONS_URL = 'https://androidpublisher.googleapis.com/androidpublisher/v3/applications';
const OAUTH_SCOPE = 'https://www.googleapis.com/auth/androidpublisher';
/** A malformed token or one of another package; an unknown token; a token that expired over 60 days ago. */
const REFUSAL_STATUSES = [400, 404, 410];

const serviceAccountSchema = z.object({
  client_email: z.string(),
  private_key: z.string().transform(validatePrivateKey),
});

const googlePlayConfigSchema = z.object({
  GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: createFileSchema('a service account key', (json) =>
    serviceAccountSchema.parse(JSON.parse(json.toString())),
  ).optional(),
});

const lineItemSchema = z.object({
  productId: z.string(),
  expiryTime: timestampSchema.optional(),
  autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().optional() }).optional(),
  offerPhase: z.object({ freeTrial: z.object({}).optional() }).optional(),
});

/** The fields of `SubscriptionPurchaseV2` that decide access. Only add-ons have further line items. */
const subscriptionSchema = z.object({
  subscriptionState: z.string(),
  startTime: timestampSchema.optional(),
  lineItems: z.tuple([lineItemSchema], lineItemSchema),
});

function convertState(subscriptionState: string, isFreeTrial: boolean): Entitlement['status'] {
  switch (subscriptionState) {
    case 'SUBSCRIPTION_STATE_ACTIVE':
    case 'SUBSCRIPTION_STATE_CANCELED':
      return isFreeTrial ? 'trial' : 'active';
    case 'SUBSCRIPTION_STATE_IN_GRACE_PERIOD':
      return 'active';
    case 'SUBSCRIPTION_STATE_PENDING':
    case 'SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED':
      return 'none';
    default:
      return 'expired';
  }
}

function convertSubscription({
  subscriptionState,
  startTime,
  lineItems,
}: z.infer<typeof subscriptionSchema>): Entitlement {
  const [{ productId, expiryTime, autoRenewingPlan, offerPhase }] = lineItems;
  const isFreeTrial = offerPhase?.freeTrial !== undefined;
  const status = convertState(subscriptionState, isFreeTrial);
  if (status === 'none') return NO_ENTITLEMENT;
  return {
    status,
    trialStartedAt: isFreeTrial && startTime ? startTime : null,
    expiresAt: expiryTime ?? null,
    productId,
    willRenew: status !== 'expired' && autoRenewingPlan?.autoRenewEnabled === true,
  };
}

/** Returns null without `GOOGLE_PLAY_SERVICE_ACCOUNT_FILE`. A subscription's id is its purchase token. */
export function createGooglePlayClient(
  environment: Environment,
  settings: StoreSettings,
): StoreClient | null {
  const serviceAccount = parseEnvironment(
    googlePlayConfigSchema,
    environment,
  ).GOOGLE_PLAY_SERVICE_ACCOUNT_FILE;
  if (!serviceAccount) return null;
  const { bundleId, fetchImplementation } = settings;
  const authClient = new JWT({
    email: serviceAccount.client_email,
    key: serviceAccount.private_key,
    scopes: OAUTH_SCOPE,
    transporterOptions: { fetchImplementation, timeout: STORE_TIMEOUT_MS, retryConfig: { retry: 0 } },
  });

  return {
    getSubscriptionId: async (purchaseToken) => purchaseToken,

    async fetchEntitlement(purchaseToken) {
      const url = `${APPLICATIONS_URL}/${bundleId}/purchases/subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`;
      const headers = await authClient.getRequestHeaders();
      const response = await fetchImplementation(url, {
        headers,
        signal: AbortSignal.timeout(STORE_TIMEOUT_MS),
      });
      if (!response.ok) {
        const isUnknownPackage = (await response.text()).includes('applicationNotFound');
        if (isUnknownPackage) throw new Error(`Google Play has no app with APP_BUNDLE_ID "${bundleId}"`);
        const message = `Google Play answered status ${response.status} for purchaseToken`;
        throw REFUSAL_STATUSES.includes(response.status)
          ? new ApiError('purchase_invalid', message)
          : new Error(message);
      }
      const subscription = subscriptionSchema.parse(await response.json());
      requireProduct(subscription.lineItems[0].productId, settings);
      return convertSubscription(subscription);
    },
  };
}
