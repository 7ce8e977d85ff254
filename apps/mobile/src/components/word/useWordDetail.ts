import type { DictEntry, Sense } from '@mynah/shared';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { expandSourceSpan } from '@/domain/dictionary/expandSourceSpan';
import type { SenseKey } from '@/domain/dictionary/selectSense';
import type { WordDraft } from '@/domain/review/createCard';
import type { QueryState } from '@/hooks/queries/useCachedQuery';
import { useEntry } from '@/hooks/queries/useEntry';
import { useWordCard } from '@/hooks/useCards';
import { useRunAction } from '@/hooks/useRunAction';
import { useRuntime } from '@/hooks/useRuntime';
import { showToast } from '@/interaction/toast';

interface WordDetailState extends QueryState<DictEntry | null> {
  /** What is shown, and what Save stores. The sense and `source` default to those of the saved card. */
  draft: Required<WordDraft>;
  isSaveAvailable: boolean;
  /** Saves the word with `sense`, which then leads the entry. */
  saveSense(sense: Sense): void;
}

/** Loads the entry of `word`, pauses the lesson, and adds the word to the recent look-ups. */
export function useWordDetail(word: WordDraft): WordDetailState {
  const { t } = useTranslation();
  const { cardStore, dictionaryStore, playbackStore } = useRuntime();
  const runAction = useRunAction();
  const [selectedSense, setSelectedSense] = useState<SenseKey | null>(null);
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
  const source = tappedSource ?? card?.source ?? null;
  const senseKey = selectedSense ?? (word.pos ? word : card);
  return {
    ...query,
    draft: { headword, pos: senseKey?.pos ?? null, def: senseKey?.def ?? null, source },
    saveSense: ({ pos, def }) =>
      runAction(async () => {
        await cardStore.saveWord({ headword, pos, def, source });
        setSelectedSense({ pos, def });
        showToast(t('dictionary.save.meaningSaved'));
      }),
    // A word from a text can be saved before its entry loads: the entry is then downloaded later.
    isSaveAvailable: Boolean(entry ?? card) || (entry === undefined && Boolean(tappedSource)),
  };
}
