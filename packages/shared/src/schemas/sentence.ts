import { z } from 'zod';
import { partOfSpeechSchema, spanSchema } from './primitives';

/** A tappable word. `lemma` is its dictionary headword; a proper name has `pos: 'name'` and no entry. */
const tokenSchema = spanSchema.extend({
  lemma: z.string(),
  pos: z.union([partOfSpeechSchema, z.literal('name')]),
  /** The definition of the word's sense. Present only where an editor named the sense. */
  def: z.string().optional(),
});
export type Token = z.infer<typeof tokenSchema>;

/** A contiguous run of a phrase's words. A separated phrase ("picked my son up") has one span per run. */
const phraseSpanSchema = spanSchema.extend({ phrase: z.string() });
export type PhraseSpan = z.infer<typeof phraseSpanSchema>;

export const WAVEFORM_BAR_COUNT = 40;

/** Without narration, both timings are 0 and `waveform` is empty. */
export const sentenceSchema = z.object({
  idx: z.int().nonnegative(),
  text: z.string(),
  speaker: z.string().nullable(),
  tokens: z.array(tokenSchema),
  phraseSpans: z.array(phraseSpanSchema),
  audioStartMs: z.int().nonnegative(),
  audioEndMs: z.int().nonnegative(),
  /** Loudness, 0 to 100, of `WAVEFORM_BAR_COUNT` equal slices of the sentence's audio. */
  waveform: z.array(z.int()),
});
export type Sentence = z.infer<typeof sentenceSchema>;
