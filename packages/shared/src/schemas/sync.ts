import { z } from 'zod';
import { MAX_SYNC_BATCH_SIZE } from '../limits';
import { cardSchema } from './card';
import { profileSchema } from './profile';

/** `POST /sync`. The API validates each record separately, so that an invalid one does not block the rest. */
export const syncRequestSchema = z.object({
  cursor: z.int().nonnegative(),
  cards: z.array(z.unknown()).max(MAX_SYNC_BATCH_SIZE),
  profile: z.unknown().default(null),
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

export const syncResponseSchema = z.object({
  cursor: z.int().nonnegative(),
  /** Cards that changed after the request's cursor. */
  cards: z.array(cardSchema),
  /** The account's current profile. */
  profile: profileSchema.nullable(),
  hasMore: z.boolean(),
  /** Indexes into the request's `cards` of the records that failed validation and were not stored. */
  rejectedIndexes: z.array(z.int()),
  /** The request's `profile` failed validation and was not stored. */
  isProfileRejected: z.boolean().optional(),
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;
