import type { MistakeCard } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Button } from '@/components/common';
import type { ReviewSession } from '@/stores/reviewSession';
import { ActionBar } from './ActionBar';
import { Deck } from './Deck';
import { FlipCard } from './FlipCard';
import { MistakeAnswer } from './MistakeAnswer';
import { RetypeForm } from './RetypeForm';
import { StatusLine } from './StatusLine';
import { useStyles } from './styles';
import { useRetype } from './useRetype';

interface MistakeReviewProps {
  session: ReviewSession;
  card: MistakeCard;
  hasNextCard: boolean;
}

/** A mistake card and its buttons. It is not swipeable: Swiper would capture the drags that select text. */
export function MistakeReview({ session, card, hasNextCard }: MistakeReviewProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const retype = useRetype(session, card);
  const { result } = retype;
  return (
    <>
      <Deck hasNextCard={hasNextCard}>
        <FlipCard
          front={<RetypeForm card={card} retype={retype} />}
          back={result && <MistakeAnswer card={card} result={result} retypedText={retype.field.value} />}
        />
      </Deck>
      {!isKeyboardVisible && !result && <StatusLine session={session} />}
      {result ? (
        <ActionBar key="back">
          <Button
            label={t('common.continue')}
            onPress={() => session.advancePastCard(card.id)}
            style={styles.fill}
          />
        </ActionBar>
      ) : (
        <ActionBar key="front">
          <Button
            label={t('review.showAnswer')}
            variant="tonal"
            onPress={retype.revealAnswer}
            style={styles.pairedButton}
          />
          <Button
            label={t('review.mistake.check')}
            onPress={retype.submitRetype}
            style={styles.pairedButton}
          />
        </ActionBar>
      )}
    </>
  );
}
