import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type LayoutChangeEvent, View } from 'react-native';
import { Button } from '@/components/common';
import { STEP_ICONS } from '@/components/lesson/stepIcons';
import { findNextStep, type LessonStep } from '@/domain/lessonSteps';
import { styles } from './styles';
import type { PracticeStep } from './useLessonReader';

const STEPS: PracticeStep[] = ['shadow', 'speak', 'write'];

interface StepButtonsProps {
  completedSteps: readonly LessonStep[];
  onStepPress(step: PracticeStep): void;
}

/** Leads to Shadowing, Speaking and Writing. The first one not yet done is the primary button. */
export function StepButtons({ completedSteps, onStepPress }: StepButtonsProps): ReactNode {
  const { t } = useTranslation();
  const nextStep = findNextStep(['read', ...completedSteps]);
  // A second row of buttons would take room from the text, so the icons are dropped first.
  const [hasIcons, setHasIcons] = useState(true);
  const dropIconsIfWrapped = ({ nativeEvent }: LayoutChangeEvent): void => {
    if (nativeEvent.layout.y > 0) setHasIcons(false);
  };

  return (
    <View style={styles.steps}>
      {STEPS.map((step) => {
        const label = t(`reader.steps.${step}`);
        const isDone = completedSteps.includes(step);
        const stateIcon = isDone ? 'check' : STEP_ICONS[step];
        return (
          <Button
            key={step}
            label={label}
            aria-valuetext={isDone ? t('common.done') : undefined}
            icon={hasIcons ? stateIcon : undefined}
            size="small"
            variant={step === nextStep ? 'primary' : 'tonal'}
            onPress={() => onStepPress(step)}
            onLayout={dropIconsIfWrapped}
            style={styles.stepButton}
          />
        );
      })}
    </View>
  );
}
