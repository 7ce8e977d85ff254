import type { Sentence } from '@mynah/shared';
import { useMemo } from 'react';
import { type Segment, splitSentences } from '@/domain/reading/splitSentences';
import { useCards } from '@/hooks/useCards';
import { useRuntime } from '@/hooks/useRuntime';

/** Returns each sentence's segments. They keep their identity until a card changes. */
export function useSegments(sentences: readonly Sentence[]): Segment[][] {
  const { cardStore } = useRuntime();
  const cards = useCards();
  return useMemo(
    () =>
      splitSentences(sentences, {
        isSaved: (headword) => cardStore.findWordCard(headword) !== undefined,
        phrases: cards.flatMap(({ headword }) => (headword?.includes(' ') ? headword : [])),
      }),
    [sentences, cards, cardStore],
  );
}
