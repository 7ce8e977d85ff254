import { type Entitlement, TRIAL_DURATION_HOURS } from '@mynah/shared';
import { addHours } from 'date-fns/addHours';
import { isBefore } from 'date-fns/isBefore';
import { min } from 'date-fns/min';

export function grantsAccess({ status }: Entitlement): boolean {
  return status === 'trial' || status === 'active';
}

/** Whether `entitlement` grants access for a period that is over at `now`. */
export function hasPeriodEnded(entitlement: Entitlement, now: Date): boolean {
  return grantsAccess(entitlement) && !isBefore(now, entitlement.expiresAt ?? now);
}

/** Ends a trial no later than `TRIAL_DURATION_HOURS` after its start. */
function capTrialDuration(entitlement: Entitlement): Entitlement {
  const { status, trialStartedAt, expiresAt } = entitlement;
  if (status !== 'trial' || !trialStartedAt || !expiresAt) return entitlement;
  const trialEnd = min([expiresAt, addHours(trialStartedAt, TRIAL_DURATION_HOURS)]);
  return { ...entitlement, expiresAt: trialEnd.toISOString() };
}

/** Applies the trial limit to a store's current answer, and expires an ended period that will not renew. */
export function applyPeriodLimits(storeEntitlement: Entitlement, now: Date): Entitlement {
  const entitlement = capTrialDuration(storeEntitlement);
  const isExpired = hasPeriodEnded(entitlement, now) && !entitlement.willRenew;
  return isExpired ? { ...entitlement, status: 'expired' } : entitlement;
}
