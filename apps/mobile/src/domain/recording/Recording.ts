import { z } from 'zod';

export const recordingSchema = z.object({
  /** A path in the file store. */
  path: z.string(),
  durationMs: z.number().nonnegative(),
  /** On the scale of `Sentence.waveform`. */
  waveform: z.array(z.int()),
});
export type Recording = z.infer<typeof recordingSchema>;
