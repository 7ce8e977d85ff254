import type { Card } from '@mynah/shared';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import type { WordDraft } from '@/domain/review/createCard';
import { playHaptic } from '@/interaction/haptics';
import { showToast } from '@/interaction/toast';
import { useRunAction } from './useRunAction';
import { useRuntime } from './useRuntime';

interface CardActions {
  saveWord(draft: WordDraft): void;
  /** Deletes `card`, and offers to undo that. */
  deleteCard(card: Card): void;
}

export function useCardActions(): CardActions {
  const { t } = useTranslation();
  const { cardStore } = useRuntime();
  const runAction = useRunAction();

  return {
    saveWord: (draft) =>
      runAction(async () => {
        await cardStore.saveWord(draft);
        playHaptic();
        AccessibilityInfo.announceForAccessibility(t('dictionary.save.saved'));
      }),

    deleteCard: (card) =>
      runAction(async () => {
        await cardStore.deleteCard(card.id);
        showToast(
          card.type === 'word'
            ? t('saved.wordDeleted', { headword: card.headword })
            : t('saved.mistakeDeleted'),
          { label: t('common.undo'), onPress: () => runAction(() => cardStore.restoreCard(card.id)) },
        );
      }),
  };
}
