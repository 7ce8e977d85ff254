export const LESSON_STEPS = ['read', 'shadow', 'speak', 'write'] as const;
export type LessonStep = (typeof LESSON_STEPS)[number];

/** Returns the first step that the learner has not done, or null when the lesson is complete. */
export function findNextStep(completedSteps: readonly LessonStep[]): LessonStep | null {
  return LESSON_STEPS.find((step) => !completedSteps.includes(step)) ?? null;
}
