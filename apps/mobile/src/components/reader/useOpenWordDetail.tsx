import { useCallback } from 'react';
import type { Occurrence } from '@/domain/reading/findPhraseOccurrence';
import { useRuntime } from '@/hooks/useRuntime';
import { useSheet } from '@/hooks/useSheet';
import { WordDetailSheet } from '../word/WordDetailSheet';

/** Returns a function that pauses the narration and opens Word Detail. `title` is the reading's. */
export function useOpenWordDetail(
  title: string,
): (headwords: string[], occurrence: Occurrence | null) => void {
  const { playbackStore } = useRuntime();
  const { openSheet } = useSheet();
  return useCallback(
    (headwords, occurrence) => {
      playbackStore.pauseAll();
      const source = occurrence && {
        title,
        sentence: occurrence.sentence.text,
        start: occurrence.start,
        end: occurrence.end,
      };
      openSheet(<WordDetailSheet headwords={headwords} pos={occurrence?.pos} source={source} />);
    },
    [playbackStore, openSheet, title],
  );
}
