import { z } from 'zod';
import { levelSchema, mediaUrlSchema } from './primitives';
import { sentenceSchema } from './sentence';

export const TRACKS = ['general', 'toeic', 'ielts', 'grammar'] as const;
export const trackSchema = z.enum(TRACKS);
export type Track = z.infer<typeof trackSchema>;

/** The id of a course, lesson or Daily Read week. */
export const contentIdSchema = z
  .string()
  .max(80)
  .regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'Must be lower-case letters and digits, separated by hyphens');

const lessonSummarySchema = z.object({
  id: contentIdSchema,
  courseId: contentIdSchema,
  track: trackSchema,
  level: levelSchema,
  title: z.string(),
  free: z.boolean(),
  coverUrl: mediaUrlSchema,
  wordCount: z.int(),
  phraseCount: z.int(),
  /** Null until narration is attached. */
  durationMs: z.int().nullable(),
});
export type LessonSummary = z.infer<typeof lessonSummarySchema>;

export const lessonSchema = lessonSummarySchema.extend({
  /** A Grammar lesson's note on its structure. */
  note: z.string().nullable(),
  sentences: z.array(sentenceSchema),
  targetPhrases: z.array(z.string()),
  speakingPrompt: z.string(),
  writingPrompt: z.string(),
  /** Sentence frames; `FRAME_BLANK` marks each blank. */
  frames: z.array(z.string()),
  /** Null without narration. */
  audioUrl: mediaUrlSchema.nullable(),
  /** When a paid lesson's signed `audioUrl` expires; null if it does not. */
  audioExpiresAt: z.iso.datetime().nullable(),
});
export type Lesson = z.infer<typeof lessonSchema>;

export const FRAME_BLANK = '___';

const courseSchema = z.object({
  id: contentIdSchema,
  track: trackSchema,
  level: levelSchema,
  title: z.string(),
  description: z.string(),
  coverUrl: mediaUrlSchema,
  /** True when every lesson is free. */
  free: z.boolean(),
  order: z.int(),
  lessons: z.array(lessonSummarySchema),
});
export type Course = z.infer<typeof courseSchema>;

/** `GET /courses` */
export const coursesResponseSchema = z.object({ courses: z.array(courseSchema) });
export type CoursesResponse = z.infer<typeof coursesResponseSchema>;
