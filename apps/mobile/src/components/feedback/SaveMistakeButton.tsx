import { type ReactNode, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import type { MistakeDraft } from '@/domain/review/createCard';
import { useCardActions } from '@/hooks/useCardActions';
import { useRunAction } from '@/hooks/useRunAction';
import { useRuntime } from '@/hooks/useRuntime';
import { playHaptic } from '@/interaction/haptics';
import { Button, type ButtonProps } from '../common';

interface SaveMistakeButtonProps extends Pick<ButtonProps, 'variant' | 'style'> {
  draft: MistakeDraft;
}

/** Makes the mistake a review card. Pressed again, it deletes the card. */
export function SaveMistakeButton({ draft, variant, style }: SaveMistakeButtonProps): ReactNode {
  const { t } = useTranslation();
  const { cardStore } = useRuntime();
  const { deleteCard } = useCardActions();
  const runAction = useRunAction();
  const card = useSyncExternalStore(cardStore.subscribe, () => cardStore.findMistakeCard(draft));
  // A fixed mistake that is made again can be saved again.
  const isSaved = card !== undefined && card.state !== 'fixed';
  const saveMistake = (): void => runAction(() => cardStore.saveMistake(draft).then(playHaptic));

  return (
    <Button
      label={t(isSaved ? 'feedback.mistake.saved' : 'feedback.mistake.save')}
      icon={isSaved ? 'bookmark-added' : 'bookmark-border'}
      variant={isSaved ? 'tonal' : variant}
      onPress={isSaved ? () => deleteCard(card) : saveMistake}
      style={style}
    />
  );
}
