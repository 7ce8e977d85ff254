import type { LessonSummary } from '@mynah/shared';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, IconButton, Panel, SectionHeader, StepBar } from '@/components/common';
import { LessonThumbnail } from '@/components/lesson/LessonThumbnail';
import { MediaRow } from '@/components/lesson/MediaRow';
import { STEP_ICONS } from '@/components/lesson/stepIcons';
import { findNextStep, LESSON_STEPS } from '@/domain/lessonSteps';
import { useOpenLesson } from '@/hooks/useOpenLesson';
import { useSuggestionContext } from '@/hooks/useSuggestionContext';
import { STEP_ROUTES } from '@/navigation/stepRoutes';
import { styles } from './styles';

interface CurrentLessonProps {
  lesson: LessonSummary;
  isOpened: boolean;
}

/** The row opens the lesson's text, and the round button opens its next step. */
export function CurrentLesson({ lesson, isOpened }: CurrentLessonProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openLesson = useOpenLesson();
  const { stepsByLessonId, isLocked } = useSuggestionContext();
  const completedSteps = stepsByLessonId[lesson.id] ?? [];
  const nextStep = findNextStep(completedSteps);
  const status = isLocked(lesson) ? t('lesson.locked') : t(`home.lesson.status.${nextStep ?? 'complete'}`);
  const progressText = t('lesson.stepsDone', { done: completedSteps.length, total: LESSON_STEPS.length });

  return (
    <View>
      <SectionHeader title={t(isOpened ? 'home.lesson.continue' : 'home.lesson.start')} />
      <Panel style={styles.lessonPanel}>
        <MediaRow
          aria-label={[lesson.title, status, progressText].join(', ')}
          picture={
            <LessonThumbnail
              url={lesson.coverUrl}
              badge={isLocked(lesson) ? { name: 'lock', color: 'textSecondary' } : undefined}
            />
          }
          title={lesson.title}
          onPress={() => openLesson(lesson)}
          accessory={
            !isLocked(lesson) && (
              <IconButton
                icon={nextStep ? STEP_ICONS[nextStep] : 'arrow-forward'}
                label={t(`home.lesson.actions.${nextStep ?? 'summary'}`)}
                variant="primary"
                onPress={() =>
                  navigation.navigate(nextStep ? STEP_ROUTES[nextStep] : 'LessonSummary', {
                    lessonId: lesson.id,
                  })
                }
                style={styles.stepButton}
              />
            )
          }
        >
          <AppText variant="caption" color="textSecondary">
            {status}
          </AppText>
          <View aria-hidden style={styles.stepBar}>
            <StepBar steps={LESSON_STEPS.map((step) => completedSteps.includes(step))} label={progressText} />
          </View>
        </MediaRow>
      </Panel>
    </View>
  );
}
