import type { Lesson } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StepHeader } from '@/components/answer/StepHeader';
import { AppText, IconButton, ProgressBar, Screen, ScrollBody } from '@/components/common';
import { LessonGate } from '@/components/lesson/LessonGate';
import { MarkedSentence } from '@/components/reader/MarkedSentence';
import { Dock } from '@/components/recording/Dock';
import { RecorderControls } from '@/components/recording/RecorderControls';
import { ShadowingTracks } from '@/components/recording/ShadowingTracks';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import type { ScreenProps } from '@/navigation/routes';
import { BUTTON_HEIGHT } from '@/theme';
import { FinishedState } from './FinishedState';
import { ShadowingSkeleton } from './ShadowingSkeleton';
import { styles } from './styles';
import { useLessonShadowing } from './useLessonShadowing';

const MAX_LARGE_SENTENCE_LENGTH = 100;

function LessonShadowing({ lesson, onContinue }: { lesson: Lesson; onContinue(): void }): ReactNode {
  const { t } = useTranslation();
  const { shadowing, isLastSentence, isFinished, goBack, goForward, restartLesson } =
    useLessonShadowing(lesson);
  const isShortWindow = useIsShortWindow();
  const { recorder, sentenceIndex, recordedSentenceCount } = shadowing;
  const sentence = lesson.sentences[sentenceIndex];
  const position = { current: sentenceIndex + 1, total: lesson.sentences.length };

  if (isFinished || !sentence) {
    return (
      <FinishedState
        recordedSentenceCount={recordedSentenceCount}
        onContinue={onContinue}
        onRestart={restartLesson}
      />
    );
  }
  const isSentenceLarge = !isShortWindow && sentence.text.length <= MAX_LARGE_SENTENCE_LENGTH;
  return (
    <Screen>
      <StepHeader title={t('shadowing.title')} onSkip={onContinue} />
      <View style={styles.progress}>
        <ProgressBar fraction={position.current / position.total} style={styles.progressBar} />
        <AppText variant="caption" color="textSecondary">
          {t('common.position', position)}
        </AppText>
      </View>
      <ScrollBody key={sentenceIndex}>
        <View style={styles.sentenceArea}>
          {sentence.speaker !== null && (
            <AppText variant="label" color="primary">
              {sentence.speaker}
            </AppText>
          )}
          <MarkedSentence
            sentence={sentence}
            style={isSentenceLarge ? styles.largeSentence : styles.compactSentence}
          />
        </View>
        <ShadowingTracks
          shadowing={shadowing}
          modelLabel={t('shadowing.lessonTrack')}
          modelWaveform={sentence.waveform}
        />
      </ScrollBody>
      <Dock>
        <RecorderControls
          recorder={recorder}
          purpose="shadowing"
          leadingButton={
            <IconButton
              icon="chevron-left"
              label={t('shadowing.previousSentence')}
              variant="neutral"
              size={BUTTON_HEIGHT}
              disabled={sentenceIndex === 0 || recorder.isRecording}
              isRepeatable
              onPress={goBack}
            />
          }
          trailingButton={
            <IconButton
              icon={isLastSentence ? 'check' : 'chevron-right'}
              label={t(isLastSentence ? 'shadowing.finish' : 'shadowing.nextSentence')}
              variant={shadowing.recording ? 'tonal' : 'neutral'}
              size={BUTTON_HEIGHT}
              disabled={recorder.isRecording}
              isRepeatable={!isLastSentence}
              onPress={goForward}
            />
          }
        />
      </Dock>
    </Screen>
  );
}

export function ShadowingScreen({ navigation, route }: ScreenProps<'Shadowing'>): ReactNode {
  const { t } = useTranslation();
  const { lessonId } = route.params;
  return (
    <LessonGate
      lessonId={lessonId}
      title={t('shadowing.title')}
      dismissal="close"
      skeleton={<ShadowingSkeleton />}
    >
      {(lesson) => (
        <LessonShadowing lesson={lesson} onContinue={() => navigation.replace('Speaking', { lessonId })} />
      )}
    </LessonGate>
  );
}
