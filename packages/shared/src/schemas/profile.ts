import { z } from 'zod';
import { createTextSchema, levelSchema, nativeLanguageSchema, timestampSchema } from './primitives';

export const profileSchema = z.object({
  id: z.uuid(),
  nativeLang: nativeLanguageSchema,
  level: levelSchema,
  englishOnly: z.boolean(),
  /** Local time, `HH:mm`. */
  reminderTime: z.iso.time({ precision: -1 }).nullable(),
  accountId: createTextSchema(80).nullable(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type Profile = z.infer<typeof profileSchema>;
