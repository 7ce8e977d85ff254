import type { Sentence } from '@mynah/shared';
import { useMemo } from 'react';
import { createSavedWords, listFirstWordKeys } from '@/domain/reading/savedWords';
import { type Segment, splitSentences } from '@/domain/reading/splitSentences';
import { useSavedHeadwords } from '@/hooks/useCards';

/** Returns each sentence's segments. They keep their identity until one of their words is saved or unsaved. */
export function useSegments(sentences: readonly Sentence[]): Segment[][] {
  const firstWordKeys = useMemo(() => listFirstWordKeys(sentences), [sentences]);
  const headwords = useSavedHeadwords(firstWordKeys);
  return useMemo(() => splitSentences(sentences, createSavedWords(headwords)), [sentences, headwords]);
}
