import type { Lesson } from '@mynah/shared';
import { useState } from 'react';
import { useRunAction } from '@/hooks/useRunAction';
import { useRuntime } from '@/hooks/useRuntime';
import { type Shadowing, useShadowing } from '@/hooks/useShadowing';

interface LessonShadowing {
  shadowing: Shadowing;
  isLastSentence: boolean;
  isFinished: boolean;
  goBack(): void;
  goForward(): void;
  restartLesson(): void;
}

export function useLessonShadowing({ id, sentences, audioUrl }: Lesson): LessonShadowing {
  const { progressStore } = useRuntime();
  const runAction = useRunAction();
  const [isFinished, setIsFinished] = useState(false);
  const clips = sentences.map(({ audioStartMs, audioEndMs }) =>
    audioUrl === null ? null : { url: audioUrl, startMs: audioStartMs, endMs: audioEndMs },
  );
  const shadowing = useShadowing(clips, () => runAction(() => progressStore.recordStep(id, 'shadow')));
  const { sentenceIndex, selectSentence, player } = shadowing;
  const isLastSentence = sentenceIndex === sentences.length - 1;

  return {
    shadowing,
    isLastSentence,
    isFinished,
    goBack: () => selectSentence(sentenceIndex - 1),

    goForward() {
      if (!isLastSentence) return selectSentence(sentenceIndex + 1);
      player.stopClips();
      setIsFinished(true);
    },

    restartLesson() {
      setIsFinished(false);
      selectSentence(0);
    },
  };
}
