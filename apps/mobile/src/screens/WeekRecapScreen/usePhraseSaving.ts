import { useTranslation } from 'react-i18next';
import { createPhraseDraft, type PhraseOccurrence } from '@/domain/dailyRead/keyPhrases';
import { useCards } from '@/hooks/useCards';
import { useRunAction } from '@/hooks/useRunAction';
import { useRuntime } from '@/hooks/useRuntime';
import { playHaptic } from '@/interaction/haptics';
import { showToast } from '@/interaction/toast';

interface PhraseSaving {
  countUnsaved(occurrences: readonly PhraseOccurrence[]): number;
  /** Saves the phrases that have no card yet, each with its sentence. */
  savePhrases(occurrences: readonly PhraseOccurrence[]): void;
}

export function usePhraseSaving(): PhraseSaving {
  const { t } = useTranslation();
  const { cardStore } = useRuntime();
  const runAction = useRunAction();
  // Subscribes to the cards that `findWordCard` reads.
  useCards();
  const listUnsaved = (occurrences: readonly PhraseOccurrence[]): PhraseOccurrence[] =>
    occurrences.filter(({ phrase }) => !cardStore.findWordCard(phrase));

  return {
    countUnsaved: (occurrences) => listUnsaved(occurrences).length,
    savePhrases: (occurrences) =>
      runAction(async () => {
        const drafts = listUnsaved(occurrences).map(createPhraseDraft);
        await Promise.all(drafts.map(cardStore.saveWord));
        playHaptic();
        showToast(t('daily.recap.saved', { count: drafts.length }));
      }),
  };
}
