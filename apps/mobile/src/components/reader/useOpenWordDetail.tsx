import type { Sentence, Span, Token } from '@mynah/shared';
import { useCallback } from 'react';
import { useRuntime } from '@/hooks/useRuntime';
import { useSheet } from '@/hooks/useSheet';
import { WordDetailSheet } from '../word/WordDetailSheet';

/** Where a word or phrase stands in the text. */
interface Occurrence extends Span, Partial<Pick<Token, 'pos'>> {
  sentence: Sentence;
}

/** Returns a function that pauses the narration and opens Word Detail. `title` is the reading's. */
export function useOpenWordDetail(title: string): (headwords: string[], occurrence: Occurrence) => void {
  const { playbackStore } = useRuntime();
  const { openSheet } = useSheet();
  return useCallback(
    (headwords, { sentence, start, end, pos }) => {
      playbackStore.pauseAll();
      const source = { sentence: sentence.text, title, start, end };
      openSheet(<WordDetailSheet headwords={headwords} pos={pos} source={source} />);
    },
    [playbackStore, openSheet, title],
  );
}
