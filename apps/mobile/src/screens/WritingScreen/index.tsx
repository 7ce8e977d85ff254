import type { Lesson } from '@mynah/shared';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AnswerForm } from '@/components/answer/AnswerForm';
import { AnswerResultView } from '@/components/answer/AnswerResultView';
import { AttemptHistory } from '@/components/answer/AttemptHistory';
import { Prompt } from '@/components/answer/Prompt';
import { StepHeader } from '@/components/answer/StepHeader';
import { StepSkeleton } from '@/components/answer/StepSkeleton';
import { TargetPhrases } from '@/components/answer/TargetPhrases';
import { Screen } from '@/components/common';
import { LessonGate } from '@/components/lesson/LessonGate';
import type { Attempt } from '@/domain/feedback/Attempt';
import { useAnswer } from '@/hooks/useAnswer';
import type { ScreenProps } from '@/navigation/routes';

function LessonWriting({ lesson, onContinue }: { lesson: Lesson; onContinue(): void }): ReactNode {
  const { t } = useTranslation();
  const answer = useAnswer(lesson.id, 'write');

  /** Restores `input` to the draft for correction, unless `feedback.isCorrect` is true. */
  function startNextAttempt({ input, feedback }: Attempt): void {
    if (!feedback?.isCorrect) answer.updateDraft({ text: input });
    answer.closeResult();
  }

  if (answer.result) {
    return (
      <AnswerResultView
        lesson={lesson}
        answer={answer}
        result={answer.result}
        onEdit={answer.closeResult}
        onTryAgain={startNextAttempt}
        onContinue={onContinue}
      />
    );
  }
  return (
    <Screen avoidsKeyboard>
      <StepHeader title={t('writing.title')} onSkip={onContinue} />
      <AnswerForm
        answer={answer}
        kind="write"
        label={t('writing.answerLabel')}
        placeholder={t('writing.placeholder')}
        submitLabel={t('writing.submit')}
        header={<Prompt text={lesson.writingPrompt} />}
        footer={
          <>
            <TargetPhrases lesson={lesson} />
            <AttemptHistory answer={answer} />
          </>
        }
      />
    </Screen>
  );
}

export function WritingScreen({ navigation, route }: ScreenProps<'Writing'>): ReactNode {
  const { t } = useTranslation();
  const { lessonId } = route.params;
  return (
    <LessonGate lessonId={lessonId} title={t('writing.title')} dismissal="close" skeleton={<StepSkeleton />}>
      {(lesson) => (
        <LessonWriting lesson={lesson} onContinue={() => navigation.popTo('LessonSummary', { lessonId })} />
      )}
    </LessonGate>
  );
}
