import { profileSchema, timestampSchema } from '@mynah/shared';
import { z } from 'zod';

/** The account that this phone's cards belong to. It outlives the session, so that a switch can ask first. */
export const accountSchema = z.object({
  id: z.string(),
  email: z.string(),
  /** `revoked`: the API ended the session, not the learner. */
  status: z.enum(['signedIn', 'signedOut', 'revoked']),
  cursor: z.int().nonnegative(),
  /** The card records on this phone when `cursor` was stored. Tombstones are kept, so it never decreases. */
  recordCount: z.int().nonnegative(),
  /** The profile in the API's latest response. */
  serverProfile: profileSchema.nullable(),
  lastSyncedAt: timestampSchema.nullable(),
});
export type Account = z.infer<typeof accountSchema>;

export function isSignedIn(account: Account | null): account is Account & { status: 'signedIn' } {
  return account?.status === 'signedIn';
}
