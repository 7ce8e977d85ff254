import { eq, sql } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { type CourseRow, courses, type LessonRow, lessons } from '../../db/schema/catalog';
import { ApiError } from '../../errors';

export type LessonSummaryRow = Pick<
  LessonRow,
  'id' | 'courseId' | 'title' | 'free' | 'coverFile' | 'wordCount' | 'targetPhrases'
> & { durationMs: number | null };

export interface LessonWithCourse {
  lesson: LessonRow;
  course: CourseRow;
}

type LessonPractice = Pick<LessonRow, 'id' | 'free' | 'targetPhrases' | 'speakingPrompt' | 'writingPrompt'>;

export function createLessonNotFoundError(lessonId: string): ApiError {
  return new ApiError('not_found', `No lesson has the id "${lessonId}"`);
}

export function listCourses(database: Database): Promise<CourseRow[]> {
  return database.select().from(courses);
}

export function listLessonSummaries(database: Database): Promise<LessonSummaryRow[]> {
  const { id, courseId, title, free, coverFile, wordCount, targetPhrases } = lessons;
  const durationMs = sql<number | null>`${lessons.narration}->'durationMs'`;
  return database
    .select({ id, courseId, title, free, coverFile, wordCount, targetPhrases, durationMs })
    .from(lessons)
    .orderBy(lessons.order, id);
}

export async function getLesson(database: Database, lessonId: string): Promise<LessonWithCourse> {
  const [row] = await database
    .select({ lesson: lessons, course: courses })
    .from(lessons)
    .innerJoin(courses, eq(courses.id, lessons.courseId))
    .where(eq(lessons.id, lessonId));
  if (!row) throw createLessonNotFoundError(lessonId);
  return row;
}

/** Returns what speaking and writing practice need of a lesson. */
export async function getLessonPractice(database: Database, lessonId: string): Promise<LessonPractice> {
  const { id, free, targetPhrases, speakingPrompt, writingPrompt } = lessons;
  const [row] = await database
    .select({ id, free, targetPhrases, speakingPrompt, writingPrompt })
    .from(lessons)
    .where(eq(id, lessonId));
  if (!row) throw createLessonNotFoundError(lessonId);
  return row;
}
