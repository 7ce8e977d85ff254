import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Attempt } from '@/domain/feedback/Attempt';
import type { AnswerControls } from '@/hooks/useAnswer';
import { useSheet } from '@/hooks/useSheet';
import { BottomBar, Button, ScrollBody, StateView } from '../common';
import { AnswerCard } from '../feedback/AnswerCard';
import { ConfirmSheet } from '../overlay/ConfirmSheet';

interface UncheckedAttemptProps {
  answer: AnswerControls;
  attempt: Attempt;
  onEdit(): void;
}

/** An earlier answer that got no feedback, which the learner can make the draft again. */
export function UncheckedAttempt({ answer, attempt, onEdit }: UncheckedAttemptProps): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useSheet();
  const { mode, input, audioDurationMs } = attempt;

  function replaceDraft(): void {
    answer.updateDraft({ text: input, isTranscript: audioDurationMs > 0, recording: null });
    onEdit();
  }

  function editAttempt(): void {
    if (answer.draft.text === input) return onEdit();
    if (!answer.hasUnsentAnswer) return replaceDraft();
    openSheet(
      <ConfirmSheet
        title={t('feedback.history.editTitle')}
        message={t('feedback.replacesDraft')}
        confirmLabel={t('feedback.history.replaceDraft')}
        onConfirm={replaceDraft}
      />,
    );
  }

  return (
    <>
      <ScrollBody>
        <AnswerCard mode={mode} input={input} />
        <View style={styles.state}>
          <StateView isInline illustration="thinking" title={t('feedback.history.uncheckedMessage')} />
        </View>
      </ScrollBody>
      <BottomBar>
        <Button label={t('feedback.history.edit')} onPress={editAttempt} />
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, justifyContent: 'center' },
});
