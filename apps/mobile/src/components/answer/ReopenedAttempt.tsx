import type { Lesson } from '@mynah/shared';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Attempt } from '@/domain/feedback/Attempt';
import type { AnswerControls } from '@/hooks/useAnswer';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useRunAction } from '@/hooks/useRunAction';
import { useRuntime } from '@/hooks/useRuntime';
import { useSheet } from '@/hooks/useSheet';
import { Header, IconButton, Notice, Screen, ScrollBody } from '../common';
import { AnswerCard } from '../feedback/AnswerCard';
import { FeedbackContent } from '../feedback/FeedbackContent';
import { ConfirmSheet } from '../overlay/ConfirmSheet';

interface ReopenedAttemptProps {
  lesson: Lesson;
  answer: AnswerControls;
  attempt: Attempt;
}

export function ReopenedAttempt({ lesson, answer, attempt }: ReopenedAttemptProps): ReactNode {
  const { t } = useTranslation();
  const { attemptStore } = useRuntime();
  const { openSheet } = useSheet();
  const runAction = useRunAction();
  const { mode, input, feedback } = attempt;
  useHardwareBack(useIsFocused(), answer.closeResult);

  const confirmDeletion = (): void =>
    openSheet(
      <ConfirmSheet
        isDestructive
        title={t('feedback.history.deleteTitle')}
        message={t('feedback.history.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={() => runAction(() => attemptStore.deleteAttempt(attempt).then(answer.closeResult))}
      />,
    );

  return (
    <Screen>
      <Header title={t('feedback.history.attemptTitle')} onDismiss={answer.closeResult}>
        <IconButton icon="delete-outline" label={t('feedback.history.delete')} onPress={confirmDeletion} />
      </Header>
      <ScrollBody hasBottomInset>
        {feedback ? (
          <FeedbackContent
            lesson={lesson}
            attempt={attempt}
            feedback={feedback}
            onChange={answer.replaceFeedback}
          />
        ) : (
          <>
            <AnswerCard mode={mode} input={input} />
            <Notice icon="info-outline" tone="info" message={t('feedback.history.uncheckedMessage')} />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}
