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
import { Header, IconButton, Screen, ScrollBody } from '../common';
import { FeedbackContent } from '../feedback/FeedbackContent';
import { ConfirmSheet } from '../overlay/ConfirmSheet';
import { UncheckedAttempt } from './UncheckedAttempt';

interface ReopenedAttemptProps {
  lesson: Lesson;
  answer: AnswerControls;
  attempt: Attempt;
  onEdit(): void;
}

export function ReopenedAttempt({ lesson, answer, attempt, onEdit }: ReopenedAttemptProps): ReactNode {
  const { t } = useTranslation();
  const { attemptStore } = useRuntime();
  const { openSheet } = useSheet();
  const runAction = useRunAction();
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
      {attempt.feedback ? (
        <ScrollBody hasBottomInset>
          <FeedbackContent
            lesson={lesson}
            attempt={attempt}
            feedback={attempt.feedback}
            onChange={answer.replaceFeedback}
          />
        </ScrollBody>
      ) : (
        <UncheckedAttempt answer={answer} attempt={attempt} onEdit={onEdit} />
      )}
    </Screen>
  );
}
