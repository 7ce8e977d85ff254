import { z } from 'zod';
import { calendarDateSchema, mediaUrlSchema } from './primitives';
import { sentenceSchema } from './sentence';

export const perspectiveSchema = z.enum(['psychology', 'culture', 'history', 'reflection']);

const dailyReadSchema = z.object({
  id: z.string(),
  weekStart: calendarDateSchema,
  question: z.string(),
  /** Monday is 1. */
  dayIdx: z.int().min(1).max(7),
  title: z.string(),
  perspective: perspectiveSchema,
  body: z.array(sentenceSchema),
  keyPhrases: z.array(z.string()),
  wordCount: z.int(),
  audioUrl: mediaUrlSchema.nullable(),
  durationMs: z.int().nullable(),
});
export type DailyRead = z.infer<typeof dailyReadSchema>;

const weekSummarySchema = z.object({
  weekStart: calendarDateSchema,
  question: z.string(),
  coverUrl: mediaUrlSchema,
});
export type WeekSummary = z.infer<typeof weekSummarySchema>;

/** `GET /daily-read/current?date=`: the week's days that are already published. */
export const dailyReadWeekSchema = weekSummarySchema.extend({ days: z.array(dailyReadSchema) });
export type DailyReadWeek = z.infer<typeof dailyReadWeekSchema>;

/** `GET /daily-read/weeks?date=`: the weeks that have started by `date`, newest first. */
export const weeksResponseSchema = z.object({ weeks: z.array(weekSummarySchema) });
export type WeeksResponse = z.infer<typeof weeksResponseSchema>;
