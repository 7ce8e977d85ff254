import { hash } from 'node:crypto';
import type { PurchaseRequest } from '@mynah/shared';
import { secondsInDay } from 'date-fns/constants';
import { runTransaction } from '../../db/database';
import type { ApiDependencies } from '../../dependencies';
import { consumeRateLimit } from '../../middleware/rateLimit';
import { lockAccount } from '../auth/queries';
import type { Session } from '../auth/types';
import { applyPeriodLimits } from './entitlementRules';
import {
  linkSubscriptionToAccount,
  linkSubscriptionToInstallation,
  listSubscriptions,
  unlinkAccountSubscriptions,
  upsertSubscription,
} from './queries';

/** A further installation displaces the one that submitted the receipt longest ago. */
const MAX_INSTALLATIONS_PER_SUBSCRIPTION = 5;
/** Keeps many installations from sharing one receipt by displacing each other. */
const NEW_LINK_LIMIT = { name: 'subscription-links', limit: 10, windowSeconds: secondsInDay };

/** Validates a purchase with its store, and links it to the session's installation and account. */
export async function recordPurchase(
  dependencies: ApiDependencies,
  { installationId, accountId }: Session,
  request: PurchaseRequest,
): Promise<void> {
  const { database, clock, receiptValidator } = dependencies;
  const purchase = await receiptValidator.validatePurchase(request);
  const [linkedSubscription] = await listSubscriptions(database, { installationId, accountId: null });
  if (linkedSubscription?.storeSubscriptionId !== purchase.storeSubscriptionId) {
    if (linkedSubscription && !purchase.replacesSubscription) return;
    // The count outlives account deletion, so it must not hold the store's id.
    const subject = hash('sha256', purchase.storeSubscriptionId);
    await consumeRateLimit(dependencies, { ...NEW_LINK_LIMIT, subject });
  }

  const now = clock.getNow();
  const entitlement = applyPeriodLimits(purchase.entitlement, now);
  await runTransaction(database, async (transaction) => {
    // Sign-in and account deletion also lock the account before its subscriptions, which prevents deadlocks.
    if (accountId) await lockAccount(transaction, accountId);
    const subscriptionId = await upsertSubscription(transaction, { ...purchase, entitlement }, now);
    const link = { installationId, subscriptionId, linkedAt: now };
    await linkSubscriptionToInstallation(transaction, link, MAX_INSTALLATIONS_PER_SUBSCRIPTION);
    if (accountId && purchase.replacesSubscription) {
      await unlinkAccountSubscriptions(transaction, accountId);
      await linkSubscriptionToAccount(transaction, installationId, accountId);
    }
  });
}
