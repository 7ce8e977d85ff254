import { z } from 'zod';
import { MAX_STORY_WORD_COUNT, MIN_STORY_WORD_COUNT } from '../limits';
import { definitionSchema, headwordSchema } from './dictionary';
import { levelSchema, mediaUrlSchema, spanSchema } from './primitives';

/** `POST /story` */
export const storyRequestSchema = z.object({
  headwords: z.array(headwordSchema).min(MIN_STORY_WORD_COUNT).max(MAX_STORY_WORD_COUNT),
  /** The definition of the saved sense of each of `headwords`, in the same order. An unknown one is ignored. */
  definitions: z.array(definitionSchema).max(MAX_STORY_WORD_COUNT).optional(),
  level: levelSchema,
  /** The titles of the learner's latest stories, newest first. The new story avoids their plots. */
  recentTitles: z.array(z.string().max(100)).max(20).optional(),
});
export type StoryRequest = z.infer<typeof storyRequestSchema>;

export const storySchema = z.object({
  title: z.string(),
  /** The complete story. Paragraphs are separated by a blank line. */
  text: z.string(),
  /** One span of `text` per headword, in text order. A span may hold an inflected form. */
  blanks: z.array(spanSchema.extend({ headword: z.string() })),
  audioUrl: mediaUrlSchema,
});
export type Story = z.infer<typeof storySchema>;
