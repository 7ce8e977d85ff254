import type { LessonSummary } from '@mynah/shared';
import { findNextStep, type LessonStep } from '../lessonSteps';

export interface SuggestionContext {
  stepsByLessonId: Readonly<Record<string, readonly LessonStep[]>>;
  isLocked(lesson: LessonSummary): boolean;
}

export function isLessonComplete(
  { id }: LessonSummary,
  { stepsByLessonId }: Pick<SuggestionContext, 'stepsByLessonId'>,
): boolean {
  return findNextStep(stepsByLessonId[id] ?? []) === null;
}

/** Puts the lessons that the learner can do now first, then locked ones, then complete ones. The sort is stable. */
export function rankLessons(lessons: readonly LessonSummary[], context: SuggestionContext): LessonSummary[] {
  const unfinishedLessons = lessons.filter((lesson) => !isLessonComplete(lesson, context));
  return [
    ...unfinishedLessons.filter((lesson) => !context.isLocked(lesson)),
    ...unfinishedLessons.filter(context.isLocked),
    ...lessons.filter((lesson) => isLessonComplete(lesson, context)),
  ];
}

/** Returns the unfinished lesson of the same level that follows `lesson`, wrapping round. Prefers an unlocked one. */
export function findNextLesson(
  lessons: readonly LessonSummary[],
  lesson: LessonSummary,
  context: SuggestionContext,
): LessonSummary | undefined {
  const nextIndex = lessons.findIndex(({ id }) => id === lesson.id) + 1;
  const candidates = [...lessons.slice(nextIndex), ...lessons.slice(0, nextIndex)].filter(
    (candidate) =>
      candidate.id !== lesson.id && candidate.level === lesson.level && !isLessonComplete(candidate, context),
  );
  return rankLessons(candidates, context)[0];
}
