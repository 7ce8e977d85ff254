import type { Entitlement } from '@mynah/shared';
import { decideAccess, type EntitlementCheck, getPeriodEnd } from './decideAccess';

export interface Subscription {
  /** `unconfirmed`: the entitlement needs a new check. */
  status: Entitlement['status'] | 'unconfirmed';
  /** When the period ends, or ended. Null if that is not known. */
  endsAt: Date | null;
  willRenew: boolean;
}

/** Returns the subscription as it stands at `now`, which may differ from the API's last answer. */
export function describeSubscription(check: EntitlementCheck | null, now: Date): Subscription {
  if (!check) return { status: 'none', endsAt: null, willRenew: false };
  const { status, willRenew } = check.entitlement;
  const endsAt = getPeriodEnd(check.entitlement);

  switch (decideAccess({ free: false }, check, now)) {
    case 'granted':
      return { status, endsAt, willRenew };
    case 'needsConnection':
      return { status: 'unconfirmed', endsAt: null, willRenew };
    case 'locked':
      // A refund ends access before the end of the period.
      return { status: 'expired', endsAt: endsAt && endsAt <= now ? endsAt : null, willRenew: false };
  }
}
