import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { createPhraseDraft, type PhraseOccurrence } from '@/domain/dailyRead/keyPhrases';
import { useRunAction } from '@/hooks/useRunAction';
import { useRuntime } from '@/hooks/useRuntime';
import { playHaptic } from '@/interaction/haptics';
import { showToast } from '@/interaction/toast';

interface PhraseSaving {
  unsavedCount: number;
  /** Saves the phrases that have no card yet, each with its sentence. */
  savePhrases(): void;
}

export function usePhraseSaving(occurrences: readonly PhraseOccurrence[]): PhraseSaving {
  const { t } = useTranslation();
  const { cardStore } = useRuntime();
  const runAction = useRunAction();
  const listUnsaved = (): PhraseOccurrence[] =>
    occurrences.filter(({ phrase }) => !cardStore.findWordCard(phrase));

  return {
    unsavedCount: useSyncExternalStore(cardStore.subscribe, () => listUnsaved().length),
    savePhrases: () =>
      runAction(async () => {
        const drafts = listUnsaved().map(createPhraseDraft);
        await Promise.all(drafts.map(cardStore.saveWord));
        playHaptic();
        showToast(t('daily.recap.saved', { count: drafts.length }));
      }),
  };
}
