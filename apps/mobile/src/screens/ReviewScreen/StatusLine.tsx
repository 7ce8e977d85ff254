import type { WordCard } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { AppText, Button, Icon } from '@/components/common';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useDueLabel } from '@/hooks/useDueLabel';
import { useRunAction } from '@/hooks/useRunAction';
import type { ReviewSession } from '@/stores/reviewSession';
import { useStyles } from './styles';

interface LastRatingProps {
  card: WordCard;
  /** True from the write until the card has left. */
  isNew: boolean;
  onUndo(): void;
}

function LastRating({ card, isNew, onUndo }: LastRatingProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const dueLabel = useDueLabel(card);
  useAnnouncement(isNew ? `${card.headword} · ${dueLabel}` : undefined);
  return (
    <>
      <Icon name="schedule" size={16} color="textSecondary" />
      <View accessible style={styles.lastRating}>
        <AppText variant="label">{card.headword}</AppText>
        <AppText variant="caption" color="textSecondary">
          {dueLabel}
        </AppText>
      </View>
      <Button
        label={t('common.undo')}
        icon="undo"
        variant="text"
        size="small"
        onPress={onUndo}
        style={styles.undoButton}
      />
    </>
  );
}

interface StatusLineProps {
  session: ReviewSession;
  /** Shown while there is no rating to undo. */
  hint?: string;
}

/** The line above the buttons: when the word that was just rated is next due, with Undo. */
export function StatusLine({ session, hint }: StatusLineProps): ReactNode {
  const styles = useStyles();
  const runAction = useRunAction();
  const { answers, queueIndex } = useStore(session);
  const answer = answers.at(-1);
  return (
    <View style={styles.statusLine}>
      {answer?.card.type === 'word' ? (
        <LastRating
          card={answer.card}
          isNew={answer.queueIndex === queueIndex}
          onUndo={() => runAction(session.undoRating)}
        />
      ) : (
        <AppText variant="caption" color="textSecondary" align="center" style={styles.fill}>
          {hint}
        </AppText>
      )}
    </View>
  );
}
