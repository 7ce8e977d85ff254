import type { Lesson } from '@mynah/shared';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import type { LessonStep } from '@/domain/lessonSteps';
import type { Reading } from '@/domain/reading/Reading';
import { useRunAction } from '@/hooks/useRunAction';
import { useRuntime } from '@/hooks/useRuntime';
import { STEP_ROUTES } from '@/navigation/stepRoutes';
import { createLessonReading } from '@/stores/playback/lessonSource';

export type PracticeStep = Exclude<LessonStep, 'read'>;

interface LessonReaderState {
  reading: Reading;
  completedSteps: readonly LessonStep[];
  hasLookupHint: boolean;
  recordRead(): void;
  openStep(step: PracticeStep): void;
}

export function useLessonReader(lesson: Lesson): LessonReaderState {
  const navigation = useNavigation();
  const { cardStore, playbackStore, progressStore } = useRuntime();
  const runAction = useRunAction();
  const lessonId = lesson.id;
  // Decided once, so that the text does not move when the first word is saved.
  const [hasLookupHint] = useState(() => cardStore.listCards().length === 0);

  useEffect(
    () => runAction(() => progressStore.recordLessonOpened(lessonId)),
    [lessonId, progressStore, runAction],
  );

  return {
    reading: useMemo(() => createLessonReading(lesson), [lesson]),
    completedSteps: useStore(progressStore, (progress) => progress.stepsByLessonId[lessonId]) ?? [],
    hasLookupHint,
    recordRead: () => runAction(() => progressStore.recordStep(lessonId, 'read')),
    openStep(step) {
      playbackStore.pauseAll();
      navigation.navigate(STEP_ROUTES[step], { lessonId });
    },
  };
}
