import type { Card } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';
import { AppText, ProgressBar } from '@/components/common';
import { useLatestCard } from '@/hooks/useCards';
import type { ReviewSession } from '@/stores/reviewSession';
import { MistakeReview } from './MistakeReview';
import { useStyles } from './styles';
import { WordReview } from './WordReview';

interface CurrentCardProps {
  session: ReviewSession;
  queuedCard: Card;
}

/** The session's progress, and the review of its current card. */
export function CurrentCard({ session, queuedCard }: CurrentCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const { queue, queueIndex, answers } = useStore(session);
  const latestCard = useLatestCard(queuedCard);
  const answer = answers.at(-1);
  // A rated word keeps its previous version while it leaves, so that the interval previews do not change.
  const card =
    answer?.queueIndex === queueIndex && latestCard.type === 'word' ? answer.previousCard : latestCard;
  const remainingCount = queue.length - queueIndex;
  const reviewProps = { session, hasNextCard: remainingCount > 1 };
  return (
    <>
      {!isKeyboardVisible && (
        <View style={styles.progressRow}>
          <ProgressBar
            fraction={queueIndex / queue.length}
            label={t('review.progress')}
            style={styles.fill}
          />
          <AppText variant="caption" color="textSecondary">
            {t('review.remaining', { count: remainingCount })}
          </AppText>
        </View>
      )}
      {card.type === 'word' ? (
        <WordReview card={card} {...reviewProps} />
      ) : (
        <MistakeReview card={card} {...reviewProps} />
      )}
    </>
  );
}
