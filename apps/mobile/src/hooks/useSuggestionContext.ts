import { useStore } from 'zustand';
import type { SuggestionContext } from '@/domain/catalog/suggestLessons';
import { useAccess } from './useAccess';
import { useRuntime } from './useRuntime';

/** Returns the learner's progress and access, by which lessons are suggested. */
export function useSuggestionContext(): SuggestionContext {
  const getAccess = useAccess();
  return {
    stepsByLessonId: useStore(useRuntime().progressStore, (progress) => progress.stepsByLessonId),
    isLocked: (lesson) => getAccess(lesson) === 'locked',
  };
}
