import { z } from 'zod';

export const LEVELS = ['A1', 'A2', 'B1', 'B2', 'C1', 'C2'] as const;
export const levelSchema = z.enum(LEVELS);
export type Level = z.infer<typeof levelSchema>;

export const TRANSLATION_LANGUAGES = ['vi', 'es', 'pt', 'zh', 'ja', 'ko'] as const;
export type TranslationLanguage = (typeof TRANSLATION_LANGUAGES)[number];

/** `en` stands for "English or another language": plain-English explanations and no translations. */
export const NATIVE_LANGUAGES = [...TRANSLATION_LANGUAGES, 'en'] as const;
export const nativeLanguageSchema = z.enum(NATIVE_LANGUAGES);
export type NativeLanguage = z.infer<typeof nativeLanguageSchema>;

export const partOfSpeechSchema = z.enum([
  'noun',
  'verb',
  'adjective',
  'adverb',
  'pronoun',
  'determiner',
  'preposition',
  'conjunction',
  'interjection',
  'number',
  'modal',
  'contraction',
  'phrase',
]);
export type PartOfSpeech = z.infer<typeof partOfSpeechSchema>;

/** An instant, normalized to the `Date.toISOString()` format so that string order is time order. */
export const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((value) => new Date(value).toISOString());

/** A calendar date, `YYYY-MM-DD`. */
export const calendarDateSchema = z.iso.date();

/** A URL relative to the API's origin, such as `/media/<hash>.webp`. */
export const mediaUrlSchema = z.string();

/** UTF-16 offsets into a text; `end` is exclusive. */
export const spanSchema = z.object({ start: z.int().nonnegative(), end: z.int().nonnegative() });
export type Span = z.infer<typeof spanSchema>;

/** Returns a schema for user text. PostgreSQL rejects NUL, and JSONB rejects lone surrogates. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine((text) => !/[\0\p{Surrogate}]/u.test(text), 'Must not contain NUL or a lone surrogate');
}
