import type { DictEntry } from '@mynah/shared';
import { useEffect } from 'react';
import { expandSourceSpan } from '@/domain/dictionary/expandSourceSpan';
import type { WordDraft } from '@/domain/review/createCard';
import type { QueryState } from '@/hooks/queries/useCachedQuery';
import { useEntry } from '@/hooks/queries/useEntry';
import { useWordCard } from '@/hooks/useCards';
import { useRuntime } from '@/hooks/useRuntime';

interface WordDetailState extends QueryState<DictEntry | null> {
  /** What is shown, and what Save stores. `pos` and `source` default to those of the saved card. */
  draft: Required<WordDraft>;
  isSaveAvailable: boolean;
}

/** Loads the entry of `word`, pauses the lesson, and adds the word to the recent look-ups. */
export function useWordDetail(word: WordDraft): WordDetailState {
  const { dictionaryStore, playbackStore } = useRuntime();
  const query = useEntry(word.headword);
  const entry = query.data;
  const foundHeadword = entry?.headword;
  const headword = foundHeadword ?? word.headword;
  const card = useWordCard(headword);

  useEffect(() => playbackStore.pauseAll(), [playbackStore]);
  useEffect(() => {
    if (foundHeadword === undefined) return;
    // The learner did not ask for this write, so its failure is not shown.
    dictionaryStore.recentLookupStore.recordLookups([foundHeadword]).catch(() => undefined);
  }, [dictionaryStore, foundHeadword]);

  const tappedSource = word.source && entry ? expandSourceSpan(word.source, entry) : word.source;
  return {
    ...query,
    draft: { headword, pos: word.pos ?? card?.pos ?? null, source: tappedSource ?? card?.source ?? null },
    // A word from a text can be saved before its entry loads: the entry is then downloaded later.
    isSaveAvailable: Boolean(entry ?? card) || (entry === undefined && Boolean(tappedSource)),
  };
}
