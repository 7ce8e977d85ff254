import { useCallback } from 'react';
import type { Occurrence } from '@/domain/reading/findPhraseOccurrence';
import { useSheet } from '@/hooks/useSheet';
import { WordDetailSheet } from '../word/WordDetailSheet';

/** Returns a function that opens Word Detail. `title` is the reading's. */
export function useOpenWordDetail(
  title: string,
): (headwords: string[], occurrence: Occurrence | null) => void {
  const { openSheet } = useSheet();
  return useCallback(
    (headwords, occurrence) => {
      const source = occurrence && {
        title,
        sentence: occurrence.sentence.text,
        start: occurrence.start,
        end: occurrence.end,
      };
      openSheet(
        <WordDetailSheet headwords={headwords} pos={occurrence?.pos} def={occurrence?.def} source={source} />,
      );
    },
    [openSheet, title],
  );
}
