import { randomUUID } from 'node:crypto';
import { type Entitlement, NO_ENTITLEMENT, TRIAL_DURATION_HOURS } from '@mynah/shared';
import { addHours } from 'date-fns/addHours';
import type { Clock } from '../../src/clock';
import { ApiError } from '../../src/errors';
import type { ReceiptValidator } from '../../src/modules/billing/types';

const TOKEN_PATTERN = /^fake:(trial|active|none):(\d{1,14})$/;
const DURATION_HOURS = { trial: TRIAL_DURATION_HOURS, active: 30 * 24 };

function parsePurchaseToken(purchaseToken: string, now: Date): Entitlement {
  const [, status, startMs] = TOKEN_PATTERN.exec(purchaseToken) ?? [];
  if (status === 'none') return NO_ENTITLEMENT;
  if (status !== 'trial' && status !== 'active') {
    throw new ApiError('purchase_invalid', 'purchaseToken must be fake:<trial|active|none>:<epoch ms>');
  }
  const startedAt = new Date(Number(startMs));
  const expiresAt = addHours(startedAt, DURATION_HOURS[status]);
  return {
    status: now < expiresAt ? status : 'expired',
    trialStartedAt: status === 'trial' ? startedAt.toISOString() : null,
    expiresAt: expiresAt.toISOString(),
    productId: 'mynah.full.monthly',
    willRenew: false,
  };
}

/**
 * Accepts `fake:trial:<start>` (168 hours), `fake:active:<start>` (30 days) and `fake:none:0`, where `start`
 * is in epoch milliseconds. Each submission is a separate subscription that replaces the previous one.
 */
export function createFakeReceiptValidator(clock: Clock): ReceiptValidator {
  return {
    validatePurchase: async ({ store, purchaseToken }) => ({
      store,
      storeSubscriptionId: `${purchaseToken}#${randomUUID()}`,
      entitlement: parsePurchaseToken(purchaseToken, clock.getNow()),
      replacesSubscription: true,
    }),
    fetchEntitlement: async ({ storeSubscriptionId }) =>
      parsePurchaseToken(storeSubscriptionId.replace(/#.*/, ''), clock.getNow()),
  };
}
