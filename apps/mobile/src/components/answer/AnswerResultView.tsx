import type { Lesson } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Attempt } from '@/domain/feedback/Attempt';
import type { AnswerControls, AnswerResult } from '@/hooks/useAnswer';
import { BottomBar, Button, Header, Screen, ScrollBody } from '../common';
import { FeedbackContent } from '../feedback/FeedbackContent';
import { CheckingState } from './CheckingState';
import { NoFeedbackState } from './NoFeedbackState';
import { ReopenedAttempt } from './ReopenedAttempt';

interface AnswerResultViewProps {
  lesson: Lesson;
  answer: AnswerControls;
  result: AnswerResult;
  /** An offer of help, shown whether or not feedback arrived. */
  offer?: ReactNode;
  /** Leaves the result for the draft's text field. */
  onEdit(): void;
  onTryAgain(attempt: Attempt): void;
  /** Opens the lesson's next step. */
  onContinue(): void;
}

function ResultBody({
  lesson,
  answer,
  result,
  offer,
  onEdit,
  onTryAgain,
  onContinue,
}: AnswerResultViewProps): ReactNode {
  const { t } = useTranslation();
  if (result.status === 'checking')
    return <CheckingState mode={answer.mode} input={result.input} onCancel={onEdit} />;

  const { attempt } = result;
  const { feedback } = attempt;
  if (!feedback) {
    const error = result.status === 'failed' ? result.error : null;
    return (
      <NoFeedbackState
        lessonId={lesson.id}
        error={error}
        offer={offer}
        onEdit={onEdit}
        onRetry={answer.checkAnswer}
        onContinue={onContinue}
      />
    );
  }
  return (
    <>
      <ScrollBody>
        <FeedbackContent
          lesson={lesson}
          attempt={attempt}
          feedback={feedback}
          offer={offer}
          onChange={answer.replaceFeedback}
        />
      </ScrollBody>
      <BottomBar isRaised style={styles.buttons}>
        <Button
          label={t('common.retry')}
          variant="tonal"
          onPress={() => onTryAgain(attempt)}
          style={styles.button}
        />
        <Button label={t('common.continue')} onPress={onContinue} style={styles.button} />
      </BottomBar>
    </>
  );
}

/** The whole screen from sending an answer onwards: waiting, its feedback, or why there is none. */
export function AnswerResultView(props: AnswerResultViewProps): ReactNode {
  const { t } = useTranslation();
  const { lesson, answer, result, onEdit } = props;
  if (result.status === 'reopened')
    return <ReopenedAttempt lesson={lesson} answer={answer} attempt={result.attempt} onEdit={onEdit} />;
  return (
    <Screen>
      <Header title={t('feedback.title')} dismissal="close" />
      <ResultBody {...props} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: 12 },
  button: { flex: 1 },
});
