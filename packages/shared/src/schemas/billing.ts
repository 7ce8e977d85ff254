import { z } from 'zod';
import { createTextSchema, timestampSchema } from './primitives';

/** `GET /entitlement`, and the response of `POST /purchases`. */
export const entitlementSchema = z.object({
  status: z.enum(['none', 'trial', 'active', 'expired']),
  trialStartedAt: timestampSchema.nullable(),
  expiresAt: timestampSchema.nullable(),
  productId: z.string().nullable(),
  /** The store expects to renew the subscription at `expiresAt`. */
  willRenew: z.boolean(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = {
  status: 'none',
  trialStartedAt: null,
  expiresAt: null,
  productId: null,
  willRenew: false,
};

/** `POST /purchases`. `purchaseToken` is a signed transaction (App Store) or a purchase token (Google Play). */
export const purchaseRequestSchema = z.object({
  store: z.enum(['apple', 'google']),
  purchaseToken: createTextSchema(20_000).min(1),
});
export type PurchaseRequest = z.infer<typeof purchaseRequestSchema>;
