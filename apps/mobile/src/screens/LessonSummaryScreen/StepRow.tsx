import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip, ListRow } from '@/components/common';
import { STEP_ICONS } from '@/components/lesson/stepIcons';
import { SpanText } from '@/components/word/SpanText';
import type { Attempt } from '@/domain/feedback/Attempt';
import type { LessonStep } from '@/domain/lessonSteps';
import { useDescribeFeedback } from '@/hooks/useDescribeFeedback';
import { styles } from './styles';

interface StepRowProps {
  step: LessonStep;
  isDone: boolean;
  latestAttempt: Attempt | undefined;
  onPress(): void;
}

/** A step that was done, with the learner's latest answer, or one that can still be done. */
export function StepRow({ step, isDone, latestAttempt, onPress }: StepRowProps): ReactNode {
  const { t } = useTranslation();
  const describeFeedback = useDescribeFeedback();
  if (!isDone) {
    return (
      <ListRow
        icon={STEP_ICONS[step]}
        tone="info"
        title={t(`summary.steps.${step}.todo`)}
        accessory={
          <View style={styles.stepAction}>
            <Chip variant="primary">{t('summary.doStep')}</Chip>
          </View>
        }
        onPress={onPress}
      />
    );
  }

  return (
    <View>
      <ListRow
        icon="check"
        tone="success"
        title={t(`summary.steps.${step}.done`)}
        subtitle={latestAttempt && describeFeedback(latestAttempt.feedback)}
        onPress={onPress}
      />
      {latestAttempt && (
        <SpanText
          text={latestAttempt.input}
          spans={latestAttempt.feedback?.errors ?? []}
          emphasis="mistake"
          variant="study"
          accessibilityLanguage="en"
          numberOfLines={4}
          style={styles.answer}
        />
      )}
    </View>
  );
}
