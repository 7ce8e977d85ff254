import { type Entitlement, NO_ENTITLEMENT } from '@mynah/shared';
import { compareDesc } from 'date-fns/compareDesc';
import { differenceInHours } from 'date-fns/differenceInHours';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ApiDependencies } from '../../dependencies';
import { ApiError } from '../../errors';
import type { Session } from '../auth/types';
import { applyPeriodLimits, grantsAccess, hasPeriodEnded } from './entitlementRules';
import { listSubscriptions, type Subscription, updateSubscription } from './queries';

/** The longest that a refund goes unnoticed. */
const CHECK_INTERVAL_HOURS = 24;
/** During an outage, requests within the paid period do not each wait for the store's timeout. */
const RETRY_INTERVAL_MINUTES = 5;

function isCheckDue({ entitlement, checkedAt, checkFailedAt }: Subscription, now: Date): boolean {
  if (hasPeriodEnded(entitlement, now)) return true;
  if (checkFailedAt && differenceInMinutes(now, checkFailedAt) < RETRY_INTERVAL_MINUTES) return false;
  return now < checkedAt || differenceInHours(now, checkedAt) >= CHECK_INTERVAL_HOURS;
}

/** Queries the store and saves its answer. In an outage, returns the last answer. */
async function checkSubscription(
  { database, clock, logger, receiptValidator }: ApiDependencies,
  subscription: Subscription,
): Promise<Entitlement> {
  const now = clock.getNow();
  let entitlement: Entitlement;
  try {
    entitlement = applyPeriodLimits(await receiptValidator.fetchEntitlement(subscription), now);
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (error.code === 'store_unavailable') {
      logger.error({ cause: error.cause?.toString() }, error.message);
      await updateSubscription(database, subscription.id, { checkFailedAt: now });
      return subscription.entitlement;
    }
    // The store no longer recognizes the subscription.
    entitlement = { ...subscription.entitlement, status: 'expired', willRenew: false };
  }
  await updateSubscription(database, subscription.id, { entitlement, checkedAt: now, checkFailedAt: null });
  return entitlement;
}

/**
 * Returns the best entitlement of the session's installation and account.
 * Throws `store_unavailable` when a period is over and the store has confirmed neither renewal nor expiry.
 */
export async function getEntitlement(
  dependencies: ApiDependencies,
  session: Session | null,
): Promise<Entitlement> {
  if (!session) return NO_ENTITLEMENT;
  const now = dependencies.clock.getNow();
  const subscriptions = await listSubscriptions(dependencies.database, session);
  const entitlements = await Promise.all(
    subscriptions.map((subscription) =>
      isCheckDue(subscription, now)
        ? checkSubscription(dependencies, subscription)
        : subscription.entitlement,
    ),
  );
  entitlements.sort((first, second) => compareDesc(first.expiresAt ?? 0, second.expiresAt ?? 0));

  const entitlement = entitlements.find(grantsAccess) ?? entitlements[0] ?? NO_ENTITLEMENT;
  if (hasPeriodEnded(entitlement, now)) {
    throw new ApiError(
      'store_unavailable',
      `The store has not confirmed a renewal after ${entitlement.expiresAt}`,
    );
  }
  return entitlement;
}
