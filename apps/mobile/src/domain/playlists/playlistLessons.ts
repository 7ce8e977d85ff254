import type { Course, LessonSummary, Level } from '@mynah/shared';
import { millisecondsInMinute } from 'date-fns/constants';
import { sumBy } from 'es-toolkit/math';
import { estimateReadingMinutes } from '../duration';

/** Returns the lessons of `lessonIds` in order, without those that are no longer published. */
export function findLessons(
  lessonIds: readonly string[],
  lessonsById: ReadonlyMap<string, LessonSummary>,
): LessonSummary[] {
  return lessonIds.flatMap((lessonId) => lessonsById.get(lessonId) ?? []);
}

/** Returns the total length in whole minutes. A lesson whose narration is pending counts as its reading time. */
export function sumMinutes(lessons: readonly LessonSummary[]): number {
  const totalMs = sumBy(
    lessons,
    ({ durationMs, wordCount }) => durationMs ?? estimateReadingMinutes(wordCount) * millisecondsInMinute,
  );
  return Math.max(1, Math.round(totalMs / millisecondsInMinute));
}

export function listStarterLessons(courses: readonly Course[], level: Level): LessonSummary[] {
  return courses.flatMap(({ lessons }) => lessons).filter((lesson) => lesson.free && lesson.level === level);
}
