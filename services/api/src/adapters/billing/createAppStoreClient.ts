import {
  APIError as AppleErrorCode,
  APIException,
  AutoRenewStatus,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
  OfferDiscountType,
  Status,
  VerificationException,
  VerificationStatus,
} from '@apple/app-store-server-library';
import type { Entitlement } from '@mynah/shared';
import { type Environment, parseEnvironment } from '../../config/parseEnvironment';
import { ApiError } from '../../errors';
import { appStoreConfigSchema, connectAppStore, storeEnvironmentSchema } from './connectAppStore';
import { requireProduct, type StoreClient, type StoreSettings } from './storeClient';

const UNKNOWN_PURCHASE_CODES = new Set<number | null>([
  AppleErrorCode.ACCOUNT_NOT_FOUND,
  AppleErrorCode.TRANSACTION_ID_NOT_FOUND,
  AppleErrorCode.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
]);

function rethrowApiException(error: unknown): never {
  if (!(error instanceof APIException)) throw error;
  const message = `The App Store answered status ${error.httpStatusCode}, errorCode ${error.apiError}`;
  throw UNKNOWN_PURCHASE_CODES.has(error.apiError)
    ? new ApiError('purchase_invalid', message)
    : new Error(message);
}

function formatTimestamp(epochMs: number | undefined): string | null {
  return epochMs === undefined ? null : new Date(epochMs).toISOString();
}

function convertStatus(status: number | undefined, isFreeTrial: boolean): Entitlement['status'] {
  if (status === Status.ACTIVE) return isFreeTrial ? 'trial' : 'active';
  return status === Status.BILLING_GRACE_PERIOD ? 'active' : 'expired';
}

function convertSubscription(
  status: number | undefined,
  transaction: JWSTransactionDecodedPayload,
  renewal: JWSRenewalInfoDecodedPayload,
): Entitlement {
  const isFreeTrial = transaction.offerDiscountType === OfferDiscountType.FREE_TRIAL;
  const periodEnd =
    status === Status.BILLING_GRACE_PERIOD ? renewal.gracePeriodExpiresDate : transaction.expiresDate;
  const entitlementStatus = convertStatus(status, isFreeTrial);
  return {
    status: entitlementStatus,
    trialStartedAt: isFreeTrial ? formatTimestamp(transaction.purchaseDate) : null,
    expiresAt: formatTimestamp(transaction.revocationDate ?? periodEnd),
    productId: transaction.productId ?? null,
    willRenew: entitlementStatus !== 'expired' && renewal.autoRenewStatus === AutoRenewStatus.ON,
  };
}

/**
 * Returns null when no `APP_STORE_*` variable is set. A subscription's id is
 * `<environment>:<originalTransactionId>`: App Review and TestFlight buy in Sandbox from the production API.
 */
export function createAppStoreClient(environment: Environment, settings: StoreSettings): StoreClient | null {
  if (!Object.keys(appStoreConfigSchema.shape).some((name) => environment[name])) return null;
  const config = parseEnvironment(appStoreConfigSchema, environment);

  async function verifyTransaction(signedTransaction: string): Promise<JWSTransactionDecodedPayload> {
    for (const storeEnvironment of storeEnvironmentSchema.values) {
      const { verifier } = connectAppStore(config, settings, storeEnvironment);
      try {
        return await verifier.verifyAndDecodeTransaction(signedTransaction);
      } catch (error) {
        if (!(error instanceof VerificationException)) throw error;
        if (error.status === VerificationStatus.INVALID_ENVIRONMENT) continue;
        throw new ApiError(
          'purchase_invalid',
          `purchaseToken failed verification: ${VerificationStatus[error.status]}`,
        );
      }
    }
    throw new ApiError('purchase_invalid', 'purchaseToken is from neither Production nor Sandbox');
  }

  return {
    async getSubscriptionId(purchaseToken) {
      const transaction = await verifyTransaction(purchaseToken);
      requireProduct(transaction.productId, settings);
      return `${transaction.environment}:${transaction.originalTransactionId}`;
    },

    async fetchEntitlement(storeSubscriptionId) {
      const [storeEnvironment, transactionId = ''] = storeSubscriptionId.split(':');
      const { apiClient, verifier } = connectAppStore(
        config,
        settings,
        storeEnvironmentSchema.parse(storeEnvironment),
      );
      const { data: groups = [] } = await apiClient
        .getAllSubscriptionStatuses(transactionId)
        .catch(rethrowApiException);
      const latest = groups
        .flatMap((group) => group.lastTransactions ?? [])
        .find((item) => item.originalTransactionId === transactionId);
      if (!latest?.signedTransactionInfo || !latest.signedRenewalInfo) {
        throw new Error('The status response omits the requested originalTransactionId');
      }
      const transaction = await verifier.verifyAndDecodeTransaction(latest.signedTransactionInfo);
      const renewal = await verifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo);
      requireProduct(transaction.productId, settings);
      return convertSubscription(latest.status, transaction, renewal);
    },
  };
}
