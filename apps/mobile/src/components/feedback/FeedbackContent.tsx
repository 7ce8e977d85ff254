import type { Feedback, Lesson } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Attempt } from '@/domain/feedback/Attempt';
import { useSheet } from '@/hooks/useSheet';
import { AnswerCard } from './AnswerCard';
import { AttemptAudioChip } from './AttemptAudioChip';
import { FeedbackSection } from './FeedbackSection';
import { MistakeList } from './MistakeList';
import { MistakeSheet } from './MistakeSheet';
import { PhraseChips } from './PhraseChips';
import { UpgradeCard } from './UpgradeCard';
import { useDisputes } from './useDisputes';
import { Verdict } from './Verdict';

interface FeedbackContentProps {
  lesson: Lesson;
  attempt: Attempt;
  feedback: Feedback;
  /** An offer of help, placed under the answer. */
  offer?: ReactNode;
  onChange(attempt: Attempt, feedback: Feedback): Promise<void>;
}

/** Verified feedback on a spoken or written answer, as children of a `ScrollBody`. */
export function FeedbackContent({
  lesson,
  attempt,
  feedback,
  offer,
  onChange,
}: FeedbackContentProps): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useSheet();
  const { mode, input } = attempt;
  const { errors, phrasesUsed, upgrade } = feedback;
  // One written sentence is not expected to hold every phrase.
  const phrasesMissed = mode === 'speak' ? feedback.phrasesMissed : [];

  const { disputeError, disputeUpgrade } = useDisputes(input, feedback, (remainingFeedback) =>
    onChange(attempt, remainingFeedback),
  );
  const openMistake = (index: number): void =>
    openSheet(<MistakeSheet input={input} errors={errors} initialIndex={index} onDispute={disputeError} />);

  return (
    <>
      <AnswerCard
        mode={mode}
        input={input}
        errors={errors}
        onErrorPress={openMistake}
        accessory={<AttemptAudioChip attempt={attempt} />}
      />
      <Verdict feedback={feedback} />
      {offer}
      {mode === 'write' && <MistakeList input={input} errors={errors} onDispute={disputeError} />}
      {phrasesUsed.length + phrasesMissed.length > 0 && (
        <FeedbackSection title={t('feedback.phrases.title')}>
          <PhraseChips
            label={t('feedback.phrases.used')}
            lesson={lesson}
            phrases={phrasesUsed}
            variant="success"
            icon="check"
          />
          <PhraseChips
            label={t('feedback.phrases.missed')}
            lesson={lesson}
            phrases={phrasesMissed}
            variant="outline"
          />
        </FeedbackSection>
      )}
      {upgrade && <UpgradeCard mode={mode} upgrade={upgrade} onDispute={disputeUpgrade} />}
    </>
  );
}
