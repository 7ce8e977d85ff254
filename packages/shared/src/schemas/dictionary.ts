import { z } from 'zod';
import { MAX_HEADWORD_LENGTH, MAX_LOOKUP_BATCH_SIZE } from '../limits';
import { createTextSchema, mediaUrlSchema, partOfSpeechSchema, TRANSLATION_LANGUAGES } from './primitives';

export const headwordSchema = createTextSchema(MAX_HEADWORD_LENGTH).trim().min(1);

/** Identifies a sense of an entry by its `def`. */
export const definitionSchema = createTextSchema(2000);

const translationsSchema = z.partialRecord(z.enum(TRANSLATION_LANGUAGES), z.string());

const senseSchema = z.object({
  pos: partOfSpeechSchema,
  /** Without slashes; empty if unknown. Differs between the senses of a heteronym. */
  ipa: z.string(),
  def: z.string(),
  example: z.string().nullable(),
  collocations: z.array(z.string()),
  translations: translationsSchema,
});
export type Sense = z.infer<typeof senseSchema>;

/** One entry per headword. `ipa`, `pos` and `translations` are the first sense's; `collocations` are all senses'. */
export const dictEntrySchema = z.object({
  headword: z.string(),
  ipa: z.string(),
  audioUrl: mediaUrlSchema,
  pos: partOfSpeechSchema,
  senses: z.tuple([senseSchema], senseSchema),
  collocations: z.array(z.string()),
  translations: translationsSchema,
  /** Inflected forms, such as "went" for "go". */
  forms: z.array(z.string()),
  source: z.enum(['core', 'wordnet']),
});
export type DictEntry = z.infer<typeof dictEntrySchema>;

/** `GET /dictionary/completions?q=` (common words first) and `POST /dictionary/lookup`. */
export const entriesResponseSchema = z.object({ entries: z.array(dictEntrySchema) });
export type EntriesResponse = z.infer<typeof entriesResponseSchema>;

/** `GET /dictionary?q=`: the entries that `q` is the headword or a form of; with none, spelling suggestions. */
export const dictionaryResponseSchema = entriesResponseSchema.extend({ suggestions: z.array(z.string()) });
export type DictionaryResponse = z.infer<typeof dictionaryResponseSchema>;

/** `POST /dictionary/lookup`. The response omits unknown headwords. */
export const lookupRequestSchema = z.object({
  headwords: z.array(headwordSchema).max(MAX_LOOKUP_BATCH_SIZE),
});
