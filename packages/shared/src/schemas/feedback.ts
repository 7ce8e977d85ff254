import { z } from 'zod';
import { MAX_TRANSCRIPT_LENGTH, MAX_TYPED_ANSWER_LENGTH, MAX_WRITING_LENGTH } from '../limits';
import { findSentenceSpans } from '../text/sentences';
import { contentIdSchema } from './catalog';
import {
  createTextSchema,
  levelSchema,
  mediaUrlSchema,
  nativeLanguageSchema,
  spanSchema,
} from './primitives';

export const practiceModeSchema = z.enum(['speak', 'write']);
export type PracticeMode = z.infer<typeof practiceModeSchema>;

export const MAX_ANSWER_LENGTHS = {
  write: MAX_WRITING_LENGTH,
  typed: MAX_TYPED_ANSWER_LENGTH,
  transcript: MAX_TRANSCRIPT_LENGTH,
};
export type AnswerKind = keyof typeof MAX_ANSWER_LENGTHS;
export type AnswerViolation = 'empty' | 'tooLong' | 'multipleSentences';

/** Returns the input rule that `answer` violates, or null. The app's forms and the API share it. */
export function findAnswerViolation(answer: string, kind: AnswerKind): AnswerViolation | null {
  if (answer.trim() === '') return 'empty';
  if (answer.length > MAX_ANSWER_LENGTHS[kind]) return 'tooLong';
  if (kind === 'write' && findSentenceSpans(answer).length > 1) return 'multipleSentences';
  return null;
}

/** `POST /feedback`. `input` is never trimmed or normalized: the response's spans index into it. */
export const feedbackRequestSchema = z
  .object({
    lessonId: contentIdSchema,
    mode: practiceModeSchema,
    input: createTextSchema(MAX_TRANSCRIPT_LENGTH),
    nativeLang: nativeLanguageSchema,
    level: levelSchema,
  })
  .superRefine(({ input, mode }, context) => {
    const kind = mode === 'write' ? 'write' : 'transcript';
    const violation = findAnswerViolation(input, kind);
    const messages = {
      empty: 'Must not be blank',
      tooLong: `Must be at most ${MAX_ANSWER_LENGTHS[kind]} characters in mode "${mode}"`,
      multipleSentences: 'Must be one sentence in mode "write"',
    };
    if (violation) context.addIssue({ code: 'custom', path: ['input'], message: messages[violation] });
  });
export type FeedbackRequest = z.infer<typeof feedbackRequestSchema>;

const feedbackErrorSchema = spanSchema.extend({
  /** Replaces the span. Never empty: the span of a missing or extra word includes a neighbouring word. */
  suggestion: z.string(),
  explanation: z.string(),
  tip: z.string(),
  example: z.string(),
  exampleAudioUrl: mediaUrlSchema,
  /**
   * The part of the input, around this error, that the verifier confirmed is correct once the errors are
   * fixed: the whole sentence, or only a few words. A mistake card drills this part alone.
   */
  context: spanSchema,
});
export type FeedbackError = z.infer<typeof feedbackErrorSchema>;

/** `original` is a corrected sentence of the answer. `improved` equals it when no rewrite applies. */
const upgradeSchema = z.object({ original: z.string(), improved: z.string(), audioUrl: mediaUrlSchema });
export type Upgrade = z.infer<typeof upgradeSchema>;

export const feedbackSchema = z.object({
  /** In input order, never overlapping. */
  errors: z.array(feedbackErrorSchema),
  phrasesUsed: z.array(z.string()),
  phrasesMissed: z.array(z.string()),
  upgrade: upgradeSchema.nullable(),
  /** The verifier judged the whole answer correct. An empty `errors` list alone does not mean that. */
  isCorrect: z.boolean(),
  /** The verifier confirmed only the listed errors and phrases; the rest was not checked. */
  isPartial: z.boolean(),
});
export type Feedback = z.infer<typeof feedbackSchema>;

export const feedbackResponseSchema = z.discriminatedUnion('verified', [
  z.object({ verified: z.literal(true), feedback: feedbackSchema }),
  z.object({ verified: z.literal(false), feedback: z.null() }),
]);
export type FeedbackResponse = z.infer<typeof feedbackResponseSchema>;

/** `POST /transcribe` */
export const transcriptResponseSchema = z.object({ text: z.string() });
export type TranscriptResponse = z.infer<typeof transcriptResponseSchema>;

/** `POST /reports`: generated content that a learner says is wrong or inappropriate. */
export const reportRequestSchema = z.object({
  kind: z.enum(['correction', 'upgrade', 'story']),
  /** The learner's text; for a story, its headwords. */
  input: createTextSchema(MAX_TRANSCRIPT_LENGTH),
  /** The generated text. */
  output: createTextSchema(4000).min(1),
});
export type ReportRequest = z.infer<typeof reportRequestSchema>;
