import { z } from 'zod';
import { LESSON_STEPS, type LessonStep } from '@/domain/lessonSteps';
import type { AppStorage } from '@/storage/appStorage';
import { openPersistedStore, type PersistedStore } from './persistedStore';

export const progressSchema = z.object({
  lastLessonId: z.string().nullable(),
  /** Only the steps that the learner really did. */
  stepsByLessonId: z.record(z.string(), z.array(z.enum(LESSON_STEPS))),
});
type Progress = z.infer<typeof progressSchema>;

export interface ProgressStore extends PersistedStore<Progress> {
  recordLessonOpened(lessonId: string): Promise<void>;
  recordStep(lessonId: string, step: LessonStep): Promise<void>;
}

export async function openProgressStore(storage: AppStorage): Promise<ProgressStore> {
  const store = await openPersistedStore(storage, 'progress', progressSchema, {
    lastLessonId: null,
    stepsByLessonId: {},
  });
  return {
    ...store,

    recordLessonOpened: (lessonId) =>
      store.updateState((state) =>
        state.lastLessonId === lessonId ? state : { ...state, lastLessonId: lessonId },
      ),

    recordStep: (lessonId, step) =>
      store.updateState((state) => {
        const steps = state.stepsByLessonId[lessonId] ?? [];
        if (steps.includes(step)) return state;
        return { ...state, stepsByLessonId: { ...state.stepsByLessonId, [lessonId]: [...steps, step] } };
      }),
  };
}
