import {
  contentIdSchema,
  countWords,
  createTextSchema,
  FRAME_BLANK,
  levelSchema,
  normalizeQuotes,
  perspectiveSchema,
  trackSchema,
} from '@mynah/shared';
import { daysInWeek } from 'date-fns/constants';
import { z } from 'zod';
import { VOICES } from '../../modules/speech/types';

// Every YAML scalar is read as a string, so that "title: 1984" and "- No" stay text.

const MAX_TEXT_LENGTH = 1000;
const MAX_SENTENCE_COUNT = 500;

const textSchema = createTextSchema(MAX_TEXT_LENGTH)
  .overwrite((text) => normalizeQuotes(text).replace(/\s+/g, ' ').trim())
  .min(1, 'Must not be empty');
const keywordSchema = z.string().toLowerCase();
const integerSchema = z
  .string()
  .regex(/^\d{1,6}$/, 'Must be a whole number')
  .transform(Number);
const phrasesSchema = z
  .array(textSchema)
  .min(1)
  .refine((phrases) => new Set(phrases).size === phrases.length, 'Must not list a phrase twice');

const spokenTextSchema = textSchema.refine(
  (text) => text === '' || countWords(text) > 0,
  'Must contain a word',
);
const sentenceSchema = z.preprocess(
  (sentence, context) => {
    if (typeof sentence === 'string') return { text: sentence };
    if (!Object.hasOwn(sentence ?? {}, 'text')) {
      context.addIssue('Must be a sentence, or have the field "text". Quote a sentence that contains ": ".');
    }
    return sentence;
  },
  z.strictObject({
    text: spokenTextSchema,
    speaker: textSchema.optional(),
    spokenText: spokenTextSchema.optional(),
    lemmas: z.record(textSchema, textSchema).optional(),
    senses: z.record(textSchema, textSchema).optional(),
  }),
);
export type SentenceSource = z.infer<typeof sentenceSchema>;

const bodySchema = z.object({
  names: z.array(textSchema).default([]),
  speakers: z.record(textSchema, keywordSchema.pipe(z.enum(VOICES))).default({}),
  sentences: z.array(sentenceSchema).min(1).max(MAX_SENTENCE_COUNT),
  recording: z.strictObject({ audio: z.string(), timings: z.string() }).optional(),
});
export type BodySource = z.infer<typeof bodySchema>;

// The next three schemas each read one part of a file, so that it is checked even if another is invalid.
export const coverPartSchema = z.object({ cover: contentIdSchema });
export const lessonBodySchema = bodySchema.extend({ targetPhrases: phrasesSchema });
export const dayBodySchema = bodySchema.extend({
  day: integerSchema.pipe(z.number().min(1).max(daysInWeek)),
  keyPhrases: phrasesSchema,
});

export const courseFileSchema = z.strictObject({
  ...coverPartSchema.shape,
  track: keywordSchema.pipe(trackSchema),
  level: z.string().toUpperCase().pipe(levelSchema),
  title: textSchema,
  description: textSchema,
  order: integerSchema,
  lessons: z.array(contentIdSchema).min(1),
});

export const lessonFileSchema = z.strictObject({
  ...coverPartSchema.shape,
  ...lessonBodySchema.shape,
  title: textSchema,
  free: z.stringbool('Must be true or false'),
  note: textSchema.optional(),
  speakingPrompt: textSchema,
  writingPrompt: textSchema.refine(
    (prompt) => !/\bsentences\b/i.test(prompt),
    'Must ask for one sentence, because Writing refuses two',
  ),
  frames: z
    .array(
      textSchema
        .overwrite((frame) => frame.replace(/_{2,}/g, FRAME_BLANK))
        .includes(FRAME_BLANK, `Must contain a blank (${FRAME_BLANK})`),
    )
    .min(1),
});

export const weekFileSchema = z.strictObject({
  ...coverPartSchema.shape,
  question: textSchema,
  days: z.array(
    z.strictObject({
      ...dayBodySchema.shape,
      title: textSchema,
      perspective: keywordSchema.pipe(perspectiveSchema),
    }),
  ),
});
