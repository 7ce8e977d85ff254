import type { FeedbackError } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createMistakeDraft } from '@/domain/feedback/createMistakeDraft';
import { Panel } from '../common';
import { DisputeButton } from './DisputeButton';
import { FeedbackSection } from './FeedbackSection';
import { MistakeDetail } from './MistakeDetail';
import { SaveMistakeButton } from './SaveMistakeButton';

interface MistakeListProps {
  input: string;
  errors: readonly FeedbackError[];
  onDispute(error: FeedbackError): void;
}

/** Every mistake of one written sentence, taught in full without a tap. */
export function MistakeList({ input, errors, onDispute }: MistakeListProps): ReactNode {
  const { t } = useTranslation();
  if (errors.length === 0) return null;
  return (
    <FeedbackSection title={t('feedback.mistake.listTitle')}>
      {errors.map((error) => {
        const draft = createMistakeDraft(input, errors, error);
        return (
          <Panel key={error.start} style={styles.mistake}>
            <MistakeDetail input={input} error={error} draft={draft} />
            <View style={styles.buttons}>
              <SaveMistakeButton draft={draft} variant="tonal" />
              <DisputeButton label={t('feedback.dispute.correction')} onPress={() => onDispute(error)} />
            </View>
          </Panel>
        );
      })}
    </FeedbackSection>
  );
}

const styles = StyleSheet.create({
  mistake: { gap: 14, paddingBottom: 4 },
  buttons: { gap: 4 },
});
