import { type FeedbackError, sliceSpan } from '@mynah/shared';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { createMistakeDraft } from '@/domain/feedback/createMistakeDraft';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useScrollOverflow } from '@/hooks/useScrollOverflow';
import { BUTTON_HEIGHT, GUTTER } from '@/theme';
import { AppText, BottomBar, IconButton, ScrollBody } from '../common';
import { DisputeButton } from './DisputeButton';
import { MistakeDetail } from './MistakeDetail';
import { SaveMistakeButton } from './SaveMistakeButton';

interface MistakeSheetProps {
  input: string;
  errors: readonly FeedbackError[];
  initialIndex: number;
  onDispute(error: FeedbackError): void;
}

export function MistakeSheet({ input, errors, initialIndex, onDispute }: MistakeSheetProps): ReactNode {
  const { t } = useTranslation();
  const [index, setIndex] = useState(initialIndex);
  const { isOverflowing, scrollProps } = useScrollOverflow();
  const error = errors[index];
  useAnnouncement(
    error && t('feedback.mistake.change', { wrong: sliceSpan(input, error), correct: error.suggestion }),
  );
  if (!error) return null;
  const draft = createMistakeDraft(input, errors, error);
  const hasMultipleErrors = errors.length > 1;

  const renderStepButton = (step: -1 | 1): ReactNode => (
    <IconButton
      icon={step < 0 ? 'chevron-left' : 'chevron-right'}
      label={t(step < 0 ? 'feedback.mistake.previous' : 'feedback.mistake.next')}
      variant="tonal"
      size={BUTTON_HEIGHT}
      isRepeatable
      disabled={!errors[index + step]}
      onPress={() => setIndex(index + step)}
    />
  );

  return (
    <>
      {hasMultipleErrors && (
        <AppText variant="label" color="textSecondary" style={styles.position}>
          {t('common.position', { current: index + 1, total: errors.length })}
        </AppText>
      )}
      {/* The key starts each mistake at the top, while the buttons keep a screen reader's focus. */}
      <ScrollBody
        key={index}
        {...scrollProps}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <MistakeDetail input={input} error={error} draft={draft} />
        <DisputeButton label={t('feedback.dispute.correction')} onPress={() => onDispute(error)} />
      </ScrollBody>
      <BottomBar isRaised={isOverflowing} style={styles.buttons}>
        {hasMultipleErrors && renderStepButton(-1)}
        <SaveMistakeButton draft={draft} style={styles.saveButton} />
        {hasMultipleErrors && renderStepButton(1)}
      </BottomBar>
    </>
  );
}

const styles = StyleSheet.create({
  position: { paddingHorizontal: GUTTER },
  content: { paddingBottom: 0 },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  saveButton: { flex: 1, paddingHorizontal: 8 },
});
