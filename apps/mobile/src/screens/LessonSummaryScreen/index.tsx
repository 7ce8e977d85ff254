import type { Lesson } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Cover,
  Header,
  Illustration,
  ListGroup,
  Screen,
  ScrollBody,
  SectionHeader,
  Skeleton,
  SkeletonBlock,
} from '@/components/common';
import { PhraseChips } from '@/components/feedback/PhraseChips';
import { LessonGate } from '@/components/lesson/LessonGate';
import { LessonRow } from '@/components/lesson/LessonRow';
import { CardRow } from '@/components/saved/CardRow';
import { findNextStep, LESSON_STEPS, type LessonStep } from '@/domain/lessonSteps';
import type { ScreenProps } from '@/navigation/routes';
import { RADII } from '@/theme';
import { NextActions } from './NextActions';
import { StepRow } from './StepRow';
import { PICTURE_HEIGHT, styles } from './styles';
import { useLessonSummary } from './useLessonSummary';

export function LessonSummaryScreen({ route }: ScreenProps<'LessonSummary'>): ReactNode {
  const { t } = useTranslation();
  const skeleton = (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={PICTURE_HEIGHT} radius={RADII.hero} />
      <SkeletonBlock height={26} width="62%" />
      <SkeletonBlock height={14} width="48%" />
      <SkeletonBlock height={232} radius={RADII.card} />
    </Skeleton>
  );
  return (
    <LessonGate
      lessonId={route.params.lessonId}
      title={t('summary.title')}
      dismissal="close"
      skeleton={skeleton}
    >
      {(lesson) => <SummaryView lesson={lesson} />}
    </LessonGate>
  );
}

function getCompletion(completedSteps: readonly LessonStep[]): 'notStarted' | 'partial' | 'complete' {
  if (completedSteps.length === 0) return 'notStarted';
  return findNextStep(completedSteps) ? 'partial' : 'complete';
}

function SummaryView({ lesson }: { lesson: Lesson }): ReactNode {
  const { t } = useTranslation();
  const summary = useLessonSummary(lesson);
  const { completedSteps, attempts, usedPhrases, savedCards, nextLesson } = summary;
  const completion = getCompletion(completedSteps);

  return (
    <Screen>
      <Header title={t('summary.title')} dismissal="close" onDismiss={summary.closeLesson} />
      <ScrollBody>
        {completion === 'complete' ? (
          <Illustration name="done" style={styles.picture} />
        ) : (
          <Cover url={lesson.coverUrl} style={styles.picture} />
        )}
        <View style={styles.titles}>
          <AppText role="heading" variant="title">
            {t(`summary.headings.${completion}`)}
          </AppText>
          <AppText color="textSecondary">
            {`${lesson.title} · ${t('lesson.stepsDone', { done: completedSteps.length, total: LESSON_STEPS.length })}`}
          </AppText>
        </View>
        <ListGroup>
          {LESSON_STEPS.map((step) => (
            <StepRow
              key={step}
              step={step}
              isDone={completedSteps.includes(step)}
              latestAttempt={attempts.find(({ mode }) => mode === step)}
              onPress={() => summary.openStep(step)}
            />
          ))}
        </ListGroup>
        <PhraseChips
          label={t('summary.usedPhrases')}
          lesson={lesson}
          phrases={usedPhrases}
          variant="success"
          icon="check"
        />
        <View>
          <SectionHeader title={t('summary.saved.title')} />
          {savedCards.map((card) => (
            <CardRow key={card.id} card={card} />
          ))}
          {savedCards.length === 0 && <AppText color="textSecondary">{t('summary.saved.empty')}</AppText>}
        </View>
        {nextLesson && (
          <View>
            <SectionHeader title={t('summary.upNext')} />
            <LessonRow lesson={nextLesson} onPress={summary.openNextLesson} />
          </View>
        )}
      </ScrollBody>
      <NextActions summary={summary} />
    </Screen>
  );
}
