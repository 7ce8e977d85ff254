import { contentIdSchema, feedbackSchema, practiceModeSchema, timestampSchema } from '@mynah/shared';
import { z } from 'zod';

/** One answer that the learner sent for feedback. */
export const attemptSchema = z.object({
  id: z.uuid(),
  lessonId: contentIdSchema,
  mode: practiceModeSchema,
  input: z.string(),
  /** A path in the file store. The file can be gone, as after a restore to a new phone. */
  audioPath: z.string().nullable().default(null),
  audioDurationMs: z.number().nonnegative().default(0),
  /** Null unless `verified`. It omits what the learner dismissed. */
  feedback: feedbackSchema.nullable(),
  verified: z.boolean(),
  createdAt: timestampSchema,
});
export type Attempt = z.infer<typeof attemptSchema>;

/** Identifies the speaking or the writing exercise of a lesson. */
export type Exercise = Pick<Attempt, 'lessonId' | 'mode'>;
