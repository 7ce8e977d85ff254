import type { Level, Sentence, Track } from '@mynah/shared';
import { boolean, integer, jsonb, pgTable, text } from 'drizzle-orm/pg-core';
import type { Narration, SentenceAudio } from '../../modules/speech/types';

export type SentenceText = Omit<Sentence, keyof SentenceAudio>;

/** The columns that lessons and Daily Read articles share. */
export const narratedTextColumns = {
  title: text().notNull(),
  sentences: jsonb().$type<SentenceText[]>().notNull(),
  wordCount: integer().notNull(),
  /** Identifies the version of the text. Only narration with this key may be attached. */
  narrationKey: text().notNull(),
  narration: jsonb().$type<Narration>(),
};

export const courses = pgTable('courses', {
  id: text().primaryKey(),
  track: text().$type<Track>().notNull(),
  level: text().$type<Level>().notNull(),
  title: text().notNull(),
  description: text().notNull(),
  coverFile: text().notNull(),
  order: integer().notNull(),
});
export type CourseRow = typeof courses.$inferSelect;

export const lessons = pgTable('lessons', {
  id: text().primaryKey(),
  courseId: text()
    .notNull()
    .references(() => courses.id, { onDelete: 'cascade' }),
  order: integer().notNull(),
  free: boolean().notNull(),
  coverFile: text().notNull(),
  note: text(),
  targetPhrases: text().array().notNull(),
  speakingPrompt: text().notNull(),
  writingPrompt: text().notNull(),
  frames: text().array().notNull(),
  ...narratedTextColumns,
});
export type LessonRow = typeof lessons.$inferSelect;

/** One row, incremented by every transaction that changes courses, lessons or Daily Reads. */
export const contentVersion = pgTable('content_version', {
  id: integer().primaryKey().default(1),
  version: integer().notNull(),
});
