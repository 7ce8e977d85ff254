import type { Entitlement } from '@mynah/shared';
import { addHours } from 'date-fns/addHours';
import type { EntitlementCheck } from '@/domain/access/decideAccess';
import { NOW } from './builders';

const DURATION_HOURS = { trial: 168, active: 30 * 24 };

/** A 168-hour trial or a 30-day subscription that does not renew. */
export function buildEntitlement(status: 'trial' | 'active', startedAt = NOW): Entitlement {
  return {
    status,
    trialStartedAt: status === 'trial' ? startedAt.toISOString() : null,
    expiresAt: addHours(startedAt, DURATION_HOURS[status]).toISOString(),
    productId: 'mynah.full.monthly',
    willRenew: false,
  };
}

export function buildEntitlementCheck(entitlement: Entitlement, checkedAt = NOW): EntitlementCheck {
  const checkedAtMs = checkedAt.getTime();
  return { entitlement, checkedAtMs, latestTimeMs: checkedAtMs, clockOffsetMs: 0 };
}
