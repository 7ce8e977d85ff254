import type { Lesson } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AnswerResultView } from '@/components/answer/AnswerResultView';
import { StepHeader } from '@/components/answer/StepHeader';
import { StepSkeleton } from '@/components/answer/StepSkeleton';
import { Screen } from '@/components/common';
import { LessonGate } from '@/components/lesson/LessonGate';
import type { ScreenProps } from '@/navigation/routes';
import { EditorView } from './EditorView';
import { FramesOffer } from './FramesOffer';
import { RecorderView } from './RecorderView';
import { TranscribingView } from './TranscribingView';
import { type Speaking, useSpeaking } from './useSpeaking';

function ComposerView({ speaking }: { speaking: Speaking }): ReactNode {
  if (speaking.transcription.isPending) return <TranscribingView speaking={speaking} />;
  return speaking.isEditing ? <EditorView speaking={speaking} /> : <RecorderView speaking={speaking} />;
}

function LessonSpeaking({ lesson, onContinue }: { lesson: Lesson; onContinue(): void }): ReactNode {
  const { t } = useTranslation();
  const speaking = useSpeaking(lesson);
  const { answer } = speaking;

  function acceptFrames(): void {
    speaking.showFrames();
    speaking.startNextAttempt();
  }

  if (answer.result) {
    return (
      <AnswerResultView
        lesson={lesson}
        answer={answer}
        result={answer.result}
        offer={speaking.areFramesOffered && <FramesOffer onAccept={acceptFrames} />}
        onEdit={speaking.editAnswer}
        onTryAgain={speaking.startNextAttempt}
        onContinue={onContinue}
      />
    );
  }
  return (
    <Screen avoidsKeyboard>
      <StepHeader title={t('speaking.title')} onSkip={onContinue} />
      <ComposerView speaking={speaking} />
    </Screen>
  );
}

export function SpeakingScreen({ navigation, route }: ScreenProps<'Speaking'>): ReactNode {
  const { t } = useTranslation();
  const { lessonId } = route.params;
  return (
    <LessonGate lessonId={lessonId} title={t('speaking.title')} dismissal="close" skeleton={<StepSkeleton />}>
      {(lesson) => (
        <LessonSpeaking lesson={lesson} onContinue={() => navigation.replace('Writing', { lessonId })} />
      )}
    </LessonGate>
  );
}
